import type { Piece } from './piece';

/** Parts the cells of a table's row in a page's text. */
export const CELL_BREAK = ' · ';
/** Parts the lines of one cell. */
export const CELL_LINE_BREAK = '\u2028';
/** A bullet, or the number of a step. */
export const LIST_MARKER = /^(?:[•●■▪◆]\s*|[–*-]\s+|(\d{1,2})[.)]\s+)(?:· )?/;

const LONGEST_HEADING = 60;
/** More columns than this don't fit a phone, and the row stays a line of text. */
const MAX_CELLS = 3;

export type Paragraph = { pieces: Piece[] } & (
  { kind: 'heading' | 'body' } | { kind: 'item'; step: string | null } | { kind: 'row'; cells: Piece[][] }
);

/** A short paragraph that isn't a sentence, a list item or a table's row. */
export const looksLikeHeading = (paragraph: string): boolean =>
  paragraph.length <= LONGEST_HEADING && /^(?:\d+(?:[.-]\d+)+\.? )?\p{Lu}[^…·]*[\p{L}?]$/u.test(paragraph);

function splitPieces(pieces: Piece[], separator: string): Piece[][] {
  const parts: Piece[][] = [[]];
  for (const { text, marked } of pieces) {
    text.split(separator).forEach((part, at) => {
      if (at > 0) parts.push([]);
      if (part) parts.at(-1)?.push({ text: part, marked });
    });
  }
  return parts.filter((part) => part.length > 0);
}

function withoutStart([first, ...rest]: Piece[], length: number): Piece[] {
  if (!first) return [];
  if (first.text.length <= length) return withoutStart(rest, length - first.text.length);
  return [{ ...first, text: first.text.slice(length) }, ...rest];
}

function toParagraph(pieces: Piece[]): Paragraph {
  const text = pieces.map((piece) => piece.text).join('');
  const marker = LIST_MARKER.exec(text);
  if (marker) return { kind: 'item', step: marker[1] ?? null, pieces: withoutStart(pieces, marker[0].length) };
  const cells = splitPieces(pieces, CELL_BREAK);
  if (cells.length > 1 && cells.length <= MAX_CELLS) return { kind: 'row', cells, pieces };
  return { kind: looksLikeHeading(text) ? 'heading' : 'body', pieces };
}

/** A page's text as the headings, steps and table rows that it was printed as. */
export const toParagraphs = (pieces: Piece[]): Paragraph[] =>
  splitPieces(pieces, '\n').map((paragraph) =>
    toParagraph(paragraph.map((piece) => ({ ...piece, text: piece.text.replaceAll(CELL_LINE_BREAK, '\n') }))),
  );
