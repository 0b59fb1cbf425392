import { CELL_BREAK, CELL_LINE_BREAK } from './paragraphs';

/** Where a cell's text stands across the page, in points. */
export interface Extent {
  left: number;
  right: number;
}

export interface PlacedRow {
  text: string;
  /** None unless it is a table's row. */
  cells: Extent[];
}

const LEFT_TOLERANCE = 1.5;
const CENTER_TOLERANCE = 4;
/** The first cell of a row that tells the variants apart, even by numbers alone. */
const VARIANT_LABEL = /^(?:engine|gearbox|transmission|body|model|version|variant)/i;
/** A row of factory codes, which mean nothing to an owner. */
const CODE_LABEL = /^[^·]*\bcodes?\b/i;

const centerOf = ({ left, right }: Extent) => (left + right) / 2;

function isTitleRow({ text }: PlacedRow): boolean {
  const [label = '', ...values] = text.split(CELL_BREAK);
  return values.length > 0 && (VARIANT_LABEL.test(label) || values.every((value) => /^\p{L}[^)]/u.test(value)));
}

/** For each column, which title stands over it, if each has its own. */
function oneEach(titles: Extent[], columns: Extent[]): number[] | null {
  const owners = columns.map(({ left, right }) =>
    titles.findIndex((title) => title.left < right && title.right > left),
  );
  return titles.length === columns.length && owners.every((title, column) => title === column) ? owners : null;
}

/** The same, if each title starts at a column and runs to the next title. */
function leftAligned(titles: Extent[], columns: Extent[]): number[] | null {
  const starts = titles.map(({ left }) => columns.findIndex((column) => Math.abs(column.left - left) < LEFT_TOLERANCE));
  if (starts[0] !== 0 || starts.includes(-1)) return null;
  return columns.map((_, column) => starts.filter((start) => start <= column).length - 1);
}

/** The same, if each title is centered over its columns. */
function centered(titles: Extent[], columns: Extent[]): number[] | null {
  const owners: number[] = [];
  for (const [at, title] of titles.entries()) {
    const centers = columns.slice(owners.length).map(centerOf);
    const last = centers.findIndex(
      (center) => Math.abs(((centers[0] ?? 0) + center) / 2 - centerOf(title)) < CENTER_TOLERANCE,
    );
    if (last < 0) return null;
    owners.push(...Array<number>(last + 1).fill(at));
  }
  return owners.length === columns.length ? owners : null;
}

function titlesOver(columns: Extent[], { text, cells }: PlacedRow): string[] | null {
  const first = (cells[0]?.right ?? 0) < (columns[0]?.left ?? 0) ? 1 : 0;
  const titles = text.replaceAll(CELL_LINE_BREAK, ' ').split(CELL_BREAK).slice(first);
  const places = cells.slice(first);
  const owners = oneEach(places, columns) ?? centered(places, columns) ?? leftAligned(places, columns);
  return owners && owners.map((title) => titles[title] ?? '');
}

/**
 * One row with a title for each figure of `row`, from the nearest header `above` it that tells them all apart.
 * A title that spans several columns is repeated for each. Null if the layout leaves any doubt.
 */
export function columnTitles(row: PlacedRow, above: PlacedRow[]): string | null {
  const columns = row.cells.slice(1);
  const headers: PlacedRow[][] = [[]];
  for (const line of above) {
    if (!isTitleRow(line)) headers.unshift([]);
    else if (!CODE_LABEL.test(line.text)) headers[0]?.push(line);
  }
  for (const header of headers.filter(({ length }) => length > 0)) {
    const rows = header.map((line) => titlesOver(columns, line));
    if (rows.includes(null)) return null;
    const titles = columns.map((_, column) => rows.map((cells) => cells?.[column]).join(', '));
    if (new Set(titles).size === columns.length) return titles.join(CELL_BREAK);
  }
  return null;
}
