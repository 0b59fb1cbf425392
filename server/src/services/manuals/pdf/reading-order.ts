import type { Box } from './paragraphs';
import type { Block } from './tables';

/** In points. */
const NARROWEST_GUTTER = 4;
const LONGEST_LABEL = 50;
const MOST_LABELS = 15;

/** Groups boxes that overlap along one axis, in order along it. */
function cut<Item>(items: Item[], extent: (item: Item) => [number, number], gap: number): Item[][] {
  const groups: Item[][] = [];
  let reach = -Infinity;
  for (const item of items.toSorted((one, other) => extent(one)[0] - extent(other)[0])) {
    const [start, end] = extent(item);
    if (start >= reach + gap) groups.push([item]);
    else groups.at(-1)?.push(item);
    reach = Math.max(reach, end);
  }
  return groups;
}

const columnsOf = <Item extends Box>(boxes: Item[]) => cut(boxes, ({ left, right }) => [left, right], NARROWEST_GUTTER);

const hasColumns = (boxes: Box[]) => columnsOf(boxes).length > 1;
const shareColumns = (one: Box[], other: Box[]) => [one, other].some(hasColumns) && hasColumns([...one, ...other]);

/** Cuts across the page only where its columns end, as at a wide heading or table. */
function bandsOf<Item extends Box>(boxes: Item[]): Item[][] {
  const bands: Item[][] = [];
  for (const strip of cut(boxes, ({ top, bottom }) => [top, bottom], 0)) {
    let band = strip;
    while (bands.length > 0 && shareColumns(bands.at(-1) ?? [], band)) band = [...(bands.pop() ?? []), ...band];
    bands.push(band);
  }
  return bands;
}

const isRunningText = (column: Block[]) =>
  column.length > MOST_LABELS ||
  column.some(({ paragraphs }) => paragraphs.some(({ text }) => text.length > LONGEST_LABEL || / [·…] /.test(text)));

/** A column that has only a few labels is part of the table or list beside it. */
function textColumnsOf(blocks: Block[]): Block[][] {
  const columns: Block[][] = [];
  let labels: Block[] = [];
  for (const column of columnsOf(blocks)) {
    labels = [...labels, ...column];
    if (isRunningText(column)) columns.push(labels.splice(0));
  }
  return [...columns.slice(0, -1), [...(columns.at(-1) ?? []), ...labels]];
}

/** Recursive XY-cut: columns from left to right, and each from top to bottom. */
export function inReadingOrder(blocks: Block[]): Block[] {
  if (blocks.length <= 1) return blocks;
  const columns = textColumnsOf(blocks);
  const parts = columns.length > 1 ? columns : bandsOf(columns.flat());
  return parts.length > 1 ? parts.flatMap(inReadingOrder) : parts.flat();
}
