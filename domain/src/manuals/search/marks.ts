import type { Piece } from '../piece';
import type { IndexedPage } from './pages';

export type { Piece };

const WORDS_BEFORE = 5;
const SNIPPET_WORDS = 28;

/** The page's text from one offset to another, cut at each marked word. */
export function markedPieces(page: IndexedPage, stems: Set<string>, from = 0, to = page.text.length): Piece[] {
  const pieces: Piece[] = [];
  let done = from;
  for (const { stem, start, end } of page.words()) {
    if (start < from || end > to || !stems.has(stem)) continue;
    const [gap, last] = [page.text.slice(done, start), pieces.at(-1)];
    // Words that stand together get one mark.
    if (last && gap === ' ') last.text += page.text.slice(done, end);
    else pieces.push({ text: gap, marked: false }, { text: page.text.slice(start, end), marked: true });
    done = end;
  }
  return [...pieces, { text: page.text.slice(done, to), marked: false }].filter(({ text }) => text !== '');
}

/** A few lines around a word, from the start of its paragraph if that is near. */
export function snippetAt(page: IndexedPage, stems: Set<string>, word: number): Piece[] {
  const words = page.words();
  const first = Math.max(0, word - WORDS_BEFORE);
  const paragraphStart = page.text.lastIndexOf('\n', words[word]?.start ?? 0) + 1;
  const from = Math.max(paragraphStart, first === 0 ? 0 : (words[first]?.start ?? 0));
  const to = words[first + SNIPPET_WORDS]?.end ?? page.text.length;
  const ellipsis = (cut: boolean) => (cut ? [{ text: '…', marked: false }] : []);
  return [
    ...ellipsis(from > paragraphStart),
    ...markedPieces(page, stems, from, to).map((piece) => ({ ...piece, text: piece.text.replace(/\n/g, ' · ') })),
    ...ellipsis(to < page.text.length - 1),
  ].map((piece) => ({ ...piece, text: piece.text.replace(/([.:!?]) · /g, '$1 ') }));
}

/** The first word under a heading, or -1 if the page's text has no such line. */
export function wordUnder({ text, words }: IndexedPage, heading: string): number {
  const at = text.indexOf(`${heading}\n`);
  return at < 0 ? -1 : words().findIndex(({ start }) => start > at + heading.length);
}
