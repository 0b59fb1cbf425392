import { headingMatcher, type Layout, type Matches } from './headings';
import { type RawRow, type ReadOptions, type Source, TableError } from './source';

/** Titles and notes may stand above the header row. */
export const SEARCHED_ROWS = 100;

export interface HeaderRow<Field> extends RawRow {
  source: Source;
  matches: Matches<Field>;
}

export const withMostMatches = <Row extends { matches: Matches<unknown> }>(rows: Row[]): Row | undefined =>
  rows.toSorted((a, b) => b.matches.size - a.matches.size)[0];

async function topRows(source: Source): Promise<RawRow[]> {
  const rows: RawRow[] = [];
  for await (const row of source.rows()) if (rows.push(row) === SEARCHED_ROWS) break;
  return rows;
}

/** The sheet and row in which the most headings are recognized. */
export async function findHeaderRow<Field extends string>(
  sources: Source[],
  layout: Layout<Field>,
  options: ReadOptions,
): Promise<HeaderRow<Field>> {
  const { match, needed } = headingMatcher(layout, options);
  const candidates: HeaderRow<Field>[] = [];
  for (const source of sources) {
    const top = await topRows(source);
    const rows = options.headings && top.length > 0 ? [{ line: 0, cells: options.headings }] : top;
    const best = withMostMatches(rows.map((row) => ({ ...row, source, matches: match(row.cells) })));
    if (best) candidates.push(best);
  }
  if (candidates.length === 0) throw new TableError('The file has no rows that can be read.');

  const missingFrom = (row?: HeaderRow<Field>) => needed.filter((field) => !row?.matches.has(field));
  const usable = candidates.filter((row) => missingFrom(row).length === 0);
  if (usable.length > 1) {
    const sheets = usable.map(({ source }) => source.sheet).join(', ');
    throw new TableError(`More than one sheet could be meant: ${sheets}. Choose with --sheet NAME.`);
  }
  if (usable[0]) return usable[0];

  const names = missingFrom(withMostMatches(candidates)).map((field) => layout.columns[field][0]);
  throw new TableError(
    `No column was found for ${names.join(', ')}. Name its heading with --column ${names[0]}=HEADING, ` +
      'or use --headings if the file has no header row.',
  );
}
