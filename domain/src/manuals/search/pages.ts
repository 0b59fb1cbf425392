import { type PlacedWord, placedWords } from '../../search/words';
import { looksLikeHeading } from '../paragraphs';
import type { ManualText } from '../schemas';
import type { Vocabulary } from './vocabulary';

export interface IndexedPage {
  manualId: string;
  /** From 1. */
  number: number;
  text: string;
  /** Its stretch of the vocabulary's sequence: its words, then those of its headings. */
  from: number;
  to: number;
  /** Worked out for the few pages that are shown. */
  words: () => (PlacedWord & { stem: string })[];
  headings: { title: string; stems: string[] }[];
  /** A table of contents or an index, which names every subject and explains none. */
  isListing: boolean;
}

const LISTING_ENTRIES = 5;

/** The title of the part of the manual that a page begins in, or of the first that begins on it. */
export function sectionAt({ outline }: ManualText, page: number): string | null {
  const opening = outline.filter((entry) => entry.page === page);
  const deepest = Math.max(...opening.map(({ depth }) => depth));
  const entry = opening.find(({ depth }) => depth === deepest) ?? outline.filter((each) => each.page < page).at(-1);
  return entry?.title ?? null;
}

function indexPage(text: string, titles: string[], vocabulary: Vocabulary) {
  const { sequence } = vocabulary;
  const from = sequence.length;
  vocabulary.add(text);
  const headings = titles.map((title) => {
    const start = sequence.length;
    vocabulary.add(title);
    return { title, stems: sequence.slice(start, -1) };
  });
  let words: ReturnType<IndexedPage['words']> | undefined;
  const withStem = (word: PlacedWord) => Object.assign(word, { stem: vocabulary.stemOfWritten(word.written) });
  return {
    text,
    from,
    to: sequence.length,
    words: () => (words ??= placedWords(text).map(withStem)),
    headings,
    isListing: text.split(' …').length > LISTING_ENTRIES,
  };
}

/** Adds a manual to the vocabulary, a page at each step. */
export function* indexPages(manualId: string, manual: ManualText, vocabulary: Vocabulary): Generator<IndexedPage> {
  const outlined = manual.pages.map((): string[] => []);
  for (const { page, title } of manual.outline) outlined[page - 1]?.push(title);
  for (const [at, text] of manual.pages.entries()) {
    const titles = manual.outline.length > 0 ? (outlined[at] ?? []) : text.split('\n').filter(looksLikeHeading);
    yield { manualId, number: at + 1, ...indexPage(text, titles, vocabulary) };
  }
}
