import { CELL_BREAK, LIST_MARKER } from '@warranty-garage/domain/manuals/paragraphs';

import { SOFT_HYPHEN } from './hyphens';
import type { Line } from './lines';
import { dominant } from './statistics';

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Paragraph extends Box {
  text: string;
  size: number;
  font: string;
  isUniform: boolean;
  lineCount: number;
  /** Of a table's row. */
  cells?: Box[];
}

// In ems.
const LINE_SPACING = 1.43;
const WIDEST_LINE_SPACING = 2;
const SIZE_CHANGE = 0.055;

const DOT_LEADER = /(?: ?[.·_…]){4,} ?/g;
const ENDS_IN_NUMBER = /\d$/;
/** With this share of its lines ending in a number, a page is a list of entries, one to a line. */
const LIST_PAGE_SHARE = 0.35;

export const boxAround = (boxes: Box[]): Box =>
  boxes.reduce(
    (all, box) => ({
      left: Math.min(all.left, box.left),
      right: Math.max(all.right, box.right),
      top: Math.min(all.top, box.top),
      bottom: Math.max(all.bottom, box.bottom),
    }),
    { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity },
  );

function continues(lines: Line[], line: Line, isListPage: boolean): boolean {
  const [first, above] = [lines[0], lines.at(-1)];
  if (!first || !above || line.left >= above.right || line.right <= above.left) return false;
  const spacing = (line.baseline - above.baseline) / line.size;
  if (spacing < 0.5 || spacing > WIDEST_LINE_SPACING || LIST_MARKER.test(line.text)) return false;
  if (ENDS_IN_NUMBER.test(above.text) && (isListPage || above.text.includes('...'))) return false;
  const sizeChange = Math.abs(above.size - line.size) / line.size;
  if (/^\p{Ll}/u.test(line.text) && !/[.:!?]$/.test(above.text)) return sizeChange < 3 * SIZE_CHANGE;
  const isOutdented = line.left < above.left - line.size / 2 && /\)$/.test(above.text);
  if (spacing > LINE_SPACING || sizeChange > SIZE_CHANGE || isOutdented) return false;

  const endsHeading = first.isUniform && above.isUniform && first.font === above.font && lines.length <= 3;
  if (endsHeading && ![line.font, line.firstFont].includes(above.font)) return false;
  if (line.isUniform && line.font !== above.font && /[.!?)]$/.test(above.text)) return false;
  // A line that had room for the next word was ended on purpose.
  const wordWidth = ((line.text.split(' ')[0]?.length ?? 0) / line.text.length) * (line.right - line.left);
  return above.right + wordWidth + 1.5 * line.size > Math.max(first.right, line.right);
}

function withEnding({ text }: { text: string }, next: { text: string } | undefined): string {
  if (!next) return text;
  const isHyphenated = /\p{L}[-\u00ad\u2010]$/u.test(text) && /^\p{L}/u.test(next.text);
  return isHyphenated ? text.slice(0, -1) + SOFT_HYPHEN : `${text} `;
}

function toParagraph(lines: Line[]): Paragraph {
  const font = dominant(lines, (line) => line.font) ?? '';
  const joined = lines.map((line, at) => withEnding(line, lines[at + 1])).join('');
  return {
    ...boxAround(
      lines.map((line) => ({
        ...line,
        top: line.baseline - 0.75 * line.size,
        bottom: line.baseline + 0.15 * line.size,
      })),
    ),
    text: joined.replace(DOT_LEADER, ' … ').replace(/ +/g, ' ').trim(),
    size: dominant(lines, (line) => line.size) ?? 0,
    font,
    isUniform: lines.every((line) => line.isUniform && line.font === font && !line.isRotated),
    lineCount: lines.length,
  };
}

/** Joins lines that were drawn one under another into paragraphs, which reflow on a phone. */
export function toParagraphs(lines: Line[]): Paragraph[] {
  const isListPage = lines.filter(({ text }) => ENDS_IN_NUMBER.test(text)).length > LIST_PAGE_SHARE * lines.length;
  const groups: Line[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && continues(group, line, isListPage)) group.push(line);
    else groups.push([line]);
  }
  return groups.map(toParagraph);
}

/** Joins a paragraph that ends a column in mid-sentence to its rest, at the top of the next. */
export function joinAcrossColumns(paragraphs: Paragraph[]): Paragraph[] {
  const joined: Paragraph[] = [];
  for (const next of paragraphs) {
    const last = joined.at(-1);
    const isRest = last && next.left >= last.right && next.top < last.top && /^\p{Ll}{2}/u.test(next.text);
    if (isRest && /[^.:!?]$/.test(last.text) && !(last.text + next.text).includes(CELL_BREAK))
      joined[joined.length - 1] = { ...last, text: withEnding(last, next) + next.text };
    else joined.push(next);
  }
  return joined;
}
