import { writtenWords } from '../../search/words';
import type { ManualText } from '../schemas';
import type { Vocabulary } from './vocabulary';

export interface IndexedPage {
  manualId: string;
  /** From 1. */
  number: number;
  text: string;
  /** Its words in order, and where in the text each starts and ends. */
  stems: string[];
  starts: Uint32Array;
  ends: Uint32Array;
  headings: { title: string; stems: string[] }[];
  /** A table of contents or an index, which names every subject and explains none. */
  isListing: boolean;
}

const LONGEST_HEADING = 60;
const LISTING_ENTRIES = 5;

/** A short paragraph that isn't a sentence, a list item or a table's row. */
export const looksLikeHeading = (paragraph: string): boolean =>
  paragraph.length <= LONGEST_HEADING && /^\p{Lu}[^…·]*[\p{L}?]$/u.test(paragraph);

/** The title of the part of the manual that a page begins in, or of the first that begins on it. */
export function sectionAt({ outline }: ManualText, page: number): string | null {
  const opening = outline.filter((entry) => entry.page === page);
  const deepest = Math.max(...opening.map(({ depth }) => depth));
  const entry = opening.find(({ depth }) => depth === deepest) ?? outline.filter((each) => each.page < page).at(-1);
  return entry?.title ?? null;
}

function headingsOn({ outline, pages }: ManualText, number: number): string[] {
  if (outline.length === 0) return (pages[number - 1] ?? '').split('\n').filter(looksLikeHeading);
  return outline.filter(({ page }) => page === number).map(({ title }) => title);
}

export function indexPage(manualId: string, manual: ManualText, number: number, vocabulary: Vocabulary): IndexedPage {
  const text = manual.pages[number - 1] ?? '';
  const words = [...writtenWords(text)];
  const stemsOf = (found: RegExpMatchArray[]) => found.map(([written]) => vocabulary.add(written));
  return {
    manualId,
    number,
    text,
    stems: stemsOf(words),
    starts: Uint32Array.from(words, ({ index }) => index),
    ends: Uint32Array.from(words, (word) => word.index + word[0].length),
    headings: headingsOn(manual, number).map((title) => ({ title, stems: stemsOf([...writtenWords(title)]) })),
    isListing: text.split(' …').length > LISTING_ENTRIES,
  };
}
