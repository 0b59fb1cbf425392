import { FIGURES, figureTerm } from '../amounts';
import { headingsOn, paragraphsOf, titleOf } from '../sections';
import type { ManualText, StoredIndex } from '../text';
import { findListings } from './listings';
import { packPositions } from './postings';
import { createTokenizer } from './terms';

/** Raise it, with `TEXT_VERSION`, when the layout of a `StoredIndex` or the way that words become terms changes. */
export const INDEX_FORMAT = 1;

/** Marks where a procedure begins. */
export const STEP_TERM = '#step';

/** Left between paragraphs, so that no phrase runs from one into the next. */
const PARAGRAPH_GAP = 2;
/** The part of a heading that says which models it is for or which figure shows it, and not what it is about. */
const APPLICABILITY =
  /[\s(—–-]+(?:(?:if|where) (?:so )?(?:equipped|fitted|applicable|available|provided)|\((?:fig|optional|(?:up)?on request)|[(—–-]\s*(?:vehicles|models|excluding|except)\b).*$/i;

/** Straight under another heading, it only opens that heading's section. */
const INTRODUCTION = /^(?:brief )?(?:introduction|overview|description|general(?: \w+)?|summary of functions?)$/i;

function createWriter() {
  const tokenize = createTokenizer();
  const positions = new Map<string, number[]>();
  const words = new Set<string>();
  let next = 0;

  function post(term: string, position: number): void {
    const list = positions.get(term);
    if (list) list.push(position);
    else positions.set(term, [position]);
  }

  return {
    position: () => next,
    countWords: (text: string) => tokenize(text).length,
    write(paragraph: string): void {
      const tokens = tokenize(paragraph);
      for (const [kind, pattern] of /[\d(]/.test(paragraph) ? Object.entries(FIGURES) : []) {
        const offset = paragraph.search(pattern);
        if (offset >= 0) post(figureTerm(kind), next + tokens.filter(({ end }) => end <= offset).length);
      }
      if (/^1[.)] /.test(paragraph)) post(STEP_TERM, next);
      for (const { word, term } of tokens) {
        post(term, next++);
        words.add(word);
      }
      next += PARAGRAPH_GAP;
    },
    finish() {
      const terms = [...positions.keys()].sort();
      const postings = terms.map((term) => packPositions(positions.get(term) ?? []));
      return { terms, postings, words: [...words].filter((word) => /\D/.test(word)).sort() };
    },
  };
}

/** Indexes a manual. It awaits `pause` after each page, so that a phone can draw meanwhile. */
export async function buildIndex(text: ManualText, pause?: () => Promise<void>): Promise<StoredIndex> {
  const listings = findListings(text);
  const writer = createWriter();
  const passages: StoredIndex['passages'] = { start: [], headingLength: [], parent: [], page: [], paragraph: [] };
  const open: { depth: number; passage: number }[] = [];
  function closeSections(depth: number): void {
    while ((open.at(-1)?.depth ?? -1) >= depth) open.pop();
  }

  for (let page = 1; page <= text.pages.length; page++) {
    const depths = new Map(headingsOn(text, page).map(({ paragraph, depth }) => [paragraph, depth]));
    if (listings.pages.has(page)) {
      depths.forEach(closeSections);
      continue;
    }
    paragraphsOf(text, page).forEach((paragraph, at) => {
      const depth = depths.has(at - 1) && INTRODUCTION.test(paragraph) ? undefined : depths.get(at);
      if (at === 0 || depth !== undefined) {
        if (depth !== undefined) closeSections(depth);
        passages.headingLength.push(
          depth === undefined ? 0 : writer.countWords(titleOf(paragraph).replace(APPLICABILITY, '')),
        );
        passages.parent.push(open.at(-1)?.passage ?? -1);
        passages.page.push(page);
        passages.paragraph.push(at);
        const passage = passages.start.push(writer.position()) - 1;
        if (depth !== undefined) open.push({ depth, passage });
      }
      writer.write(paragraph);
    });
    await pause?.();
  }
  passages.start.push(writer.position());

  const pointers = { start: [writer.position()], page: listings.pointers.map(({ page }) => page) };
  for (const { title } of listings.pointers) {
    writer.write(title.replace(APPLICABILITY, ''));
    pointers.start.push(writer.position());
  }
  return { format: INDEX_FORMAT, ...writer.finish(), passages, pointers };
}

/** How many words a pointer has. */
export const pointerLength = ({ pointers: { start } }: StoredIndex, pointer: number): number =>
  (start[pointer + 1] ?? 0) - (start[pointer] ?? 0) - PARAGRAPH_GAP;
