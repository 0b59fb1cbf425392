import type { IndexedPage } from './pages';

/** A stretch of text, marked if it is a word that was searched for. */
export interface Piece {
  text: string;
  marked: boolean;
}

const WORDS_BEFORE = 5;
const SNIPPET_WORDS = 28;

/** The page's text from one offset to another, cut at each marked word. */
export function markedPieces(page: IndexedPage, stems: Set<string>, from = 0, to = page.text.length): Piece[] {
  const pieces: Piece[] = [];
  let done = from;
  page.stems.forEach((stem, word) => {
    const [start = 0, end = 0] = [page.starts[word], page.ends[word]];
    if (start < from || end > to || !stems.has(stem)) return;
    pieces.push(
      { text: page.text.slice(done, start), marked: false },
      { text: page.text.slice(start, end), marked: true },
    );
    done = end;
  });
  return [...pieces, { text: page.text.slice(done, to), marked: false }].filter(({ text }) => text !== '');
}

/** A few lines around a word, from the start of its paragraph if that is near. */
export function snippetAt(page: IndexedPage, stems: Set<string>, word: number): Piece[] {
  const first = Math.max(0, word - WORDS_BEFORE);
  const paragraphStart = page.text.lastIndexOf('\n', page.starts[word]) + 1;
  const from = Math.max(paragraphStart, first === 0 ? 0 : (page.starts[first] ?? 0));
  const to = page.ends[first + SNIPPET_WORDS] ?? page.text.length;
  const ellipsis = (cut: boolean) => (cut ? [{ text: '…', marked: false }] : []);
  return [
    ...ellipsis(from > paragraphStart),
    ...markedPieces(page, stems, from, to).map((piece) => ({ ...piece, text: piece.text.replace(/\n/g, ' · ') })),
    ...ellipsis(to < page.text.length - 1),
  ].map((piece) => ({ ...piece, text: piece.text.replace(/([.:!?]) · /g, '$1 ') }));
}

/** A hit already shows its heading, so a snippet that would repeat it starts with the text underneath. */
export function wordAfterHeading({ text, starts }: IndexedPage, heading: string, word: number): number {
  const lineEnd = text.indexOf('\n', starts[word]);
  const line = text.slice(text.lastIndexOf('\n', starts[word]) + 1, lineEnd);
  const next = starts.findIndex((start) => start > lineEnd);
  return lineEnd >= 0 && next >= 0 && line.endsWith(heading) ? next : word;
}

export function toParagraphs(pieces: Piece[]): Piece[][] {
  const paragraphs: Piece[][] = [[]];
  for (const { text, marked } of pieces) {
    text.split('\n').forEach((line, at) => {
      if (at > 0) paragraphs.push([]);
      if (line) paragraphs.at(-1)?.push({ text: line, marked });
    });
  }
  return paragraphs.filter((paragraph) => paragraph.length > 0);
}
