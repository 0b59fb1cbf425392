import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Column, Layout } from '../../tables/headings';
import { readTable, type Table, type TableRow } from '../../tables/read-table';
import { TableError } from '../../tables/source';
import type { ImportKind, ImportOptions } from '../options';
import { type Gauge, startStep } from '../progress';
import { addErrors, type ImportReport, MAX_LISTED_ERRORS, type RowError, shortened } from '../report';
import { duplicateFinder } from './duplicates';
import { type RowKind, rowReader } from './row-reader';

export interface CheckRequest {
  kind: ImportKind;
  file: string;
  /** Gets the good rows, each a line of JSON: `[row number, change]`. */
  spool: string;
  options: ImportOptions;
  gauge: Gauge;
}

export interface CheckedFile extends Omit<
  ImportReport,
  'outcome' | 'created' | 'changed' | 'unchanged' | 'linksSuspended'
> {
  /** The heading of each field of a change. */
  headings: Record<string, string>;
  /** Spooled rows that a later row contradicts. They count as skipped. */
  withdrawn: Set<number>;
  /** An option must settle something before any row can be trusted. */
  needsOption: boolean;
}

const SPOOL_CHUNK_CHARACTERS = 64 * 1024;

function emptyResult<Field extends string>(table: Table<Field>, layout: Layout<Field>): CheckedFile {
  const columns = Object.entries(table.columns) as [Field, Column][];
  return {
    rows: 0,
    skipped: 0,
    repeated: 0,
    columns: Object.fromEntries(columns.map(([field, { heading }]) => [layout.columns[field][0], heading])),
    headings: Object.fromEntries(columns.map(([field, { heading }]) => [field, heading])),
    ignoredColumns: table.ignored.map(shortened),
    ignoredRows: [],
    errors: [],
    withdrawn: new Set(),
    needsOption: false,
  };
}

/** Reads the file twice: first to learn how it writes dates and numbers, then to check each row. */
export async function checkFile<Field extends string, Change>(
  kind: RowKind<Field, Change>,
  { file, spool, options, gauge }: CheckRequest,
): Promise<CheckedFile> {
  const table = await readTable(file, kind.layout, { ...options, columns: options.column });
  const reader = rowReader(table, options);
  const result = emptyResult(table, kind.layout);
  const sight = duplicateFinder();
  const doubtedColumns = new Set<string>();

  async function survey() {
    const counted = startStep(gauge, 'reading', 0);
    for await (const row of table.rows()) {
      if (!row.skipped) counted(++result.rows);
      else if (result.ignoredRows.length < MAX_LISTED_ERRORS) result.ignoredRows.push(row.line);
      if (!row.problem) reader.observe(row, kind);
    }
    if (result.rows === 0) throw new TableError('The file has headings, but no rows under them.');
  }

  /** A doubt about the whole file is told once a column, with its first example. */
  function reject(errors: (RowError & { needsOption?: boolean })[]): null {
    result.skipped += 1;
    for (const { needsOption, ...error } of errors) {
      if (!needsOption) addErrors(result.errors, [error]);
      else if (!doubtedColumns.has(error.column)) result.errors.push(error);
      if (needsOption) doubtedColumns.add(error.column);
    }
    return null;
  }

  /** The row's line for the spool, or null if it isn't to be written. */
  function check(tableRow: TableRow<Field>): string | null {
    const { line, problem } = tableRow;
    if (problem) return reject([{ row: line, column: '', value: '', message: problem }]);
    const row = reader.open(tableRow);
    const change = kind.read(row, options);
    const [key, json] = [kind.keyOf(change), JSON.stringify(change)];
    const sighting = key ? sight(key, line, json, row.errors.length === 0) : null;
    if (sighting?.kind === 'conflict') {
      row.refuse(kind.keyField, `Row ${sighting.firstLine} has the same number and other values. Keep one of the two.`);
      if (sighting.firstWasGood) result.withdrawn.add(sighting.firstLine);
    }
    if (row.errors.length > 0) return reject(row.errors);
    if (sighting?.kind !== 'repeat') return `[${line},${json}]\n`;
    result.repeated += 1;
    return null;
  }

  async function* goodRows() {
    const checked = startStep(gauge, 'checking', result.rows);
    let [chunk, done] = ['', 0];
    for await (const row of table.rows()) {
      if (row.skipped) continue;
      chunk += check(row) ?? '';
      checked(++done);
      if (chunk.length < SPOOL_CHUNK_CHARACTERS) continue;
      yield chunk;
      chunk = '';
    }
    yield chunk;
  }

  await survey();
  await pipeline(goodRows, createWriteStream(spool, { mode: 0o600 }));
  return { ...result, skipped: result.skipped + result.withdrawn.size, needsOption: doubtedColumns.size > 0 };
}
