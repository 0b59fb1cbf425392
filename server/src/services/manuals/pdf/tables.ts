import { CELL_BREAK, CELL_LINE_BREAK } from '@warranty-garage/domain/manuals/paragraphs';

import { type Box, boxAround, type Paragraph } from './paragraphs';
import { characterCount } from './statistics';

/** Paragraphs that are read together wherever they stand: a table's row, or one paragraph. */
export interface Block extends Box {
  paragraphs: Paragraph[];
}

type Cell = Paragraph[];

// In ems.
const CELL_PARAGRAPH_GAP = 1.3;
const ROW_GAP = 4;
/** The pen rises no more than this from one cell to the next. To the next column of a page it rises farther. */
const HIGHEST_RISE = 7;
/** A longer row with several paragraphs in a cell is running text in a frame. */
const LONGEST_ROW = 280;
const LONGEST_LABEL = 70;
const NEARBY_PARAGRAPHS = 6;

const isClearOf = (one: Box, other: Box) => one.left >= other.right || one.right <= other.left;

/** The paragraphs from `start` that stand one under another, to one side of the row so far. */
function cellFrom(paragraphs: Paragraph[], start: number, row: Box): Cell {
  const cell: Cell = [];
  for (let next = paragraphs[start]; next && isClearOf(next, row); next = paragraphs[start + cell.length]) {
    const above = cell.at(-1);
    const gap = above ? (next.top - above.bottom) / next.size : 0;
    if (above && (gap < -0.5 || gap > CELL_PARAGRAPH_GAP || isClearOf(next, above))) break;
    cell.push(next);
  }
  return cell;
}

function isBeside(row: Box, cell: Box, em: number): boolean {
  const isCentered = Math.abs(row.top + row.bottom - cell.top - cell.bottom) < 2 * em;
  return cell.top < row.bottom && cell.bottom > row.top && (isCentered || row.top - cell.top < HIGHEST_RISE * em);
}

/** A table is drawn row by row, so a row shows as the pen moving sideways without going back up the page. */
function toRows(paragraphs: Paragraph[]): Cell[][] {
  const rows: Cell[][] = [];
  let at = 0;
  for (let first = paragraphs[at]; first; first = paragraphs[at]) {
    const firstCell = [first];
    const row = [firstCell];
    let box: Box = first;
    at++;
    for (;;) {
      const cell = cellFrom(paragraphs, at, box);
      if (!isBeside(box, boxAround(cell), first.size)) break;
      row.push(cell);
      box = boxAround([box, ...cell]);
      at += cell.length;
    }
    // The first cell's earlier paragraphs were taken for rows of their own.
    const secondCell = boxAround(row[1] ?? []);
    while (row.length > 1 && rows.at(-1)?.length === 1) {
      const earlier = rows.at(-1)?.[0]?.[0];
      if (!earlier || earlier.bottom <= box.top || earlier.top >= first.top || !isClearOf(earlier, secondCell)) break;
      firstCell.unshift(earlier);
      rows.pop();
    }
    rows.push(row.sort((one, other) => boxAround(one).left - boxAround(other).left));
  }
  return rows;
}

const blockOf = (paragraphs: Paragraph[]): Block => ({ ...boxAround(paragraphs), paragraphs });

export function toBlocks(paragraphs: Paragraph[]): Block[] {
  return toRows(paragraphs).flatMap((row, at, rows) => {
    const all = row.flat();
    const [first] = all;
    if (!first || row.length === 1) return blockOf(all);
    const isOneLine = all.length === row.length && all.every(({ lineCount }) => lineCount === 1);
    const { top, bottom } = boxAround(all);
    const hasOtherRows = rows.slice(Math.max(0, at - 3), at + 4).some((other) => {
      const box = boxAround(other.flat());
      return other !== row && other.length > 1 && Math.max(box.top - bottom, top - box.bottom) < ROW_GAP * first.size;
    });
    const runsOn = row.slice(1).some(([start]) => start && start.lineCount > 2 && /^\p{Ll}{2}/u.test(start.text));
    if (runsOn || (!hasOtherRows && !isOneLine)) return all.map((paragraph) => blockOf([paragraph]));
    if (all.length > row.length && characterCount(all) > LONGEST_ROW) return blockOf(all);
    const text = row
      .map((cell) => cell.map((paragraph) => paragraph.text).join(CELL_LINE_BREAK))
      .join(CELL_BREAK)
      .replace(/^…( ·)? | (?:…|\.\.+)(?= · )/g, '');
    return blockOf([{ ...first, ...boxAround(all), text, isUniform: false, cells: row.map(boxAround) }]);
  });
}

const isProse = ({ text }: Paragraph) =>
  !text.includes(CELL_BREAK) &&
  (/(?:\p{Ll}|page \d+)[.:]$/u.test(text) || (text.length > LONGEST_LABEL && !/\d/.test(text)));

/** Whether a paragraph stands beside a row that it isn't part of, or the reverse, as where cells span several rows. */
export function isInBrokenTable(page: Paragraph[], at: number): boolean {
  const own = page[at];
  return page.slice(Math.max(0, at - NEARBY_PARAGRAPHS), at + NEARBY_PARAGRAPHS + 1).some((other) => {
    if (!own || other === own || !(own.text + other.text).includes(CELL_BREAK)) return false;
    return (
      ![own, other].some(isProse) &&
      isClearOf(own, other) &&
      other.top < own.bottom + own.size / 2 &&
      other.bottom > own.top - own.size / 2
    );
  });
}
