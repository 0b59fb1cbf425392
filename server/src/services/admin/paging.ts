import { setImmediate } from 'node:timers/promises';

import { stringify } from 'csv-stringify/sync';
import * as z from 'zod';

export const pageLimitSchema = z.coerce.number().int().min(1).max(1000).default(100);

export type CsvColumns<Item> = Record<string, (item: Item) => string | number | null | undefined>;

const ROWS_PER_PAGE = 200;

/** A semicolon is quoted too, since some spreadsheets split at it and would find a formula after it. */
const CSV = { escape_formulas: true, quoted_match: /[;\t\r\n]/, record_delimiter: 'windows' } as const;

/** A whole list as CSV, yielding to the event loop between pages. The byte-order mark makes Excel read UTF-8. */
export async function* pagesAsCsv<Item>(
  columns: CsvColumns<Item>,
  pageAfter: (last: Item | undefined, limit: number) => Promise<Item[]>,
): AsyncGenerator<string> {
  yield stringify([Object.keys(columns)], { ...CSV, bom: true });
  const cells = Object.values(columns);
  for (let last: Item | undefined; ; await setImmediate()) {
    const page = await pageAfter(last, ROWS_PER_PAGE);
    if (page.length === 0) return;
    const rows = page.map((item) => cells.map((cell) => cell(item)));
    yield stringify(rows, CSV);
    last = page.at(-1);
  }
}
