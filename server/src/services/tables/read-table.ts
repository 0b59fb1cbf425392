import { fileTypeFromFile } from 'file-type';

import { findHeaderRow, type HeaderRow } from './header-row';
import { type Column, type Layout, resolveColumns } from './headings';
import { type Cell, type ReadOptions, type Source, TableError } from './source';
import { textSource } from './text-source';
import { workbookSources } from './workbook-sources';

const MAX_TABLE_ROWS = 1_000_000;

export interface TableRow<Field extends string> {
  line: number;
  /** Trimmed. A field whose column the file lacks is absent; an empty cell is `''`. */
  cells: Partial<Record<Field, Cell>>;
  /** The cells under the table's `ignored` headings. */
  ignored: Cell[];
  /** Set if the cells can't be trusted to stand under their headings. */
  problem?: string;
  /** A row of totals or a repeated header, which holds no record. */
  skipped?: boolean;
}

export interface Table<Field extends string> {
  columns: Partial<Record<Field, Column>>;
  /** The headings of the columns that are not read. */
  ignored: string[];
  /** Absent for a workbook. */
  separator?: string;
  /** The rows under the header that aren't empty. Starts again from the top on each call. */
  rows(): AsyncGenerator<TableRow<Field>>;
}

const TOTALS = /^(?:(?:grand|sub|page|report)[ -]?)?(?:totals?|sum|summe|count)(?: [\p{L} ]+)?(?::.*| \(.*\))?$/iu;
const LINE_BREAK = /[\r\n]+/;
const RULE = /^[-=_*+ ]{3,}$/;
/** `="0041207"` and `'0041207` keep a spreadsheet from changing a value, and are no part of it. */
const TEXT_GUARD = /^="(.*)"$|^'([\d=+@-].*)$/s;
/** Zero-width marks and the end-of-file mark of DOS programs. */
const INVISIBLE = /[\u200b\u200e\u200f\u2060\ufeff\x1a]/g;

const tidy = (cell: Cell = ''): Cell =>
  typeof cell === 'number' || cell === '' ? cell : cell.replace(INVISIBLE, '').trim().replace(TEXT_GUARD, '$1$2');

const isFilled = (cell: Cell | undefined) => tidy(cell) !== '';

async function sourcesOf<Field extends string>(
  file: string,
  layout: Layout<Field>,
  options: ReadOptions,
): Promise<Source[]> {
  const type = (await fileTypeFromFile(file))?.ext;
  if (type && ['xlsx', 'xlsm', 'zip'].includes(type)) return workbookSources(file, options);
  if (type && ['cfb', 'ods', 'pdf', 'docx', 'gz', 'xml'].includes(type)) {
    const kind = type === 'cfb' ? 'an old or password-protected workbook' : `a file of type ${type.toUpperCase()}`;
    throw new TableError(`This is ${kind}. Save it as XLSX or CSV.`);
  }
  return [await textSource(file, layout, options)];
}

/** Two stray quotation marks in a column make one cell of the rest of a row, any rows between, and the start of another. */
function swallowsRows(cells: Cell[], separator: string): boolean {
  return cells.some((cell, index) => {
    if (!LINE_BREAK.test(String(cell))) return false;
    const counts = String(cell)
      .split(LINE_BREAK)
      .map((line) => line.split(separator).length);
    return counts[0] === cells.length - index && counts.at(-1) === index + 1;
  });
}

function shapeProblem(cells: Cell[], width: number, lastRead: number, separator: string): string | undefined {
  if (swallowsRows(cells, separator)) {
    return 'A quotation mark in this row is closed only in a later one, which joins them. Remove it, or save as XLSX.';
  }
  if (cells.slice(width).some(isFilled)) {
    return 'The row has more cells than there are headings. A value that holds the separator needs quotation marks.';
  }
  return cells.length <= lastRead ? 'The row has fewer cells than there are headings. Was it cut short?' : undefined;
}

async function* rowsUnder<Field extends string>(
  header: HeaderRow<Field>,
  columns: Table<Field>['columns'],
  unread: Column[],
  required: readonly Field[],
): AsyncGenerator<TableRow<Field>> {
  const read = Object.entries(columns) as [Field, Column][];
  const lastRead = Math.max(...read.map(([, { index }]) => index));
  const { separator } = header.source;
  let count = 0;
  for await (const { line, cells: raw } of header.source.rows()) {
    const first = line > header.line ? raw.find(isFilled) : undefined;
    if (first === undefined) continue;
    if (++count > MAX_TABLE_ROWS) throw new TableError('The file has over 1,000,000 rows. Split it.', true);

    const cells: TableRow<Field>['cells'] = {};
    for (const [field, { index }] of read) cells[field] = tidy(raw[index]);
    const label = String(tidy(first));
    // A customer may be named Sum, so a label counts only where the record's own number is missing or is the label.
    const hasNoNumber = required.some((field) => cells[field] === '' || cells[field] === label);
    const skipped =
      (hasNoNumber && (TOTALS.test(label) || RULE.test(label))) ||
      read.every(([field, { heading }]) => cells[field] === heading);
    const ignored = unread.map(({ index }) => tidy(raw[index]));
    yield skipped
      ? { line, cells: {}, ignored: [], skipped }
      : { line, cells, ignored, problem: separator && shapeProblem(raw, header.cells.length, lastRead, separator) };
  }
}

/** Opens a CSV or XLSX file as offices save them. A CSV is streamed. Throws a `TableError` that names the fix. */
export async function readTable<Field extends string>(
  file: string,
  layout: Layout<Field>,
  options: ReadOptions = {},
): Promise<Table<Field>> {
  const header = await findHeaderRow(await sourcesOf(file, layout, options), layout, options);
  const columns = resolveColumns(layout, header.matches);
  const used = new Set(Object.values<Column | undefined>(columns).map((column) => column?.index));
  const unread = header.cells.flatMap((cell, index) =>
    isFilled(cell) && !used.has(index) ? { index, heading: String(tidy(cell)) } : [],
  );
  return {
    columns,
    ignored: unread.map(({ heading }) => heading),
    separator: header.source.separator,
    rows: () => rowsUnder(header, columns, unread, layout.required),
  };
}
