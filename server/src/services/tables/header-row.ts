import { headingMatcher, type Layout, type Matches } from './headings';
import { type RawRow, type ReadOptions, type Source, TableError } from './source';

/** Titles and notes may stand above the header row. */
const SEARCHED_ROWS = 100;

export interface HeaderRow<Field> extends RawRow {
  source: Source;
  matches: Matches<Field>;
}

async function topRows(source: Source): Promise<RawRow[]> {
  const rows: RawRow[] = [];
  try {
    for await (const row of source.rows()) if (rows.push(row) === SEARCHED_ROWS) break;
  } catch (error) {
    // The wrong separator can break quoting. With the right one, the full read reports it.
    if (!(error instanceof TableError)) throw error;
  }
  return rows;
}

const most = <Item>(items: Item[], score: (item: Item) => number): Item | undefined =>
  items.toSorted((a, b) => score(b) - score(a))[0];

/** The sheet, separator and row under which the most headings are recognized. */
export async function findHeaderRow<Field extends string>(
  sources: Source[],
  layout: Layout<Field>,
  options: ReadOptions,
): Promise<HeaderRow<Field>> {
  const { match, needed } = headingMatcher(layout, options.columns);
  const candidates: (HeaderRow<Field> & { score: number })[] = [];
  for (const source of sources) {
    const rows = await topRows(source);
    const { headings } = options;
    const scored = headings
      ? rows.map(({ cells }) => ({ source, line: 0, cells: headings, matches: match(headings), score: cells.length }))
      : rows
          .map((row) => ({ source, ...row, matches: match(row.cells) }))
          .map((r) => ({ ...r, score: r.matches.size }));
    const best = most(scored, ({ score }) => score);
    if (best) candidates.push(best);
  }

  const missingFrom = (row?: HeaderRow<Field>) => needed.filter((field) => !row?.matches.has(field));
  const usable = candidates.filter((row) => missingFrom(row).length === 0);
  const sheets = usable.flatMap(({ source }) => source.sheet ?? []);
  if (sheets.length > 1) {
    throw new TableError(`More than one sheet could be meant: ${sheets.join(', ')}. Choose with --sheet NAME.`);
  }
  const header = most(usable, ({ score }) => score);
  if (header) return header;
  if (candidates.length === 0) throw new TableError('The file has no rows that can be read.');

  const names = missingFrom(most(candidates, ({ score }) => score)).map((field) => layout.columns[field][0]);
  throw new TableError(
    `No column was found for ${names.join(', ')}. Name its heading with --column ${names[0]}=HEADING, ` +
      'or use --headings if the file has no header row.',
  );
}
