import type { Day } from '@warranty-garage/domain';

import type { Column, Layout } from '../../tables/headings';
import { readTable, type Table, type TableRow } from '../../tables/read-table';
import { TableError } from '../../tables/source';
import type { ImportKind, ImportOptions } from '../options';
import { type ProgressCounter, startStep } from '../progress';
import { addErrors, type ImportReport, MAX_LISTED_ERRORS, type RowError, shortened } from '../report';
import { spoolWriter } from '../spool';
import { type RowKind, rowReader } from './row-reader';
import { unreadColumnCheck } from './unread-columns';

export interface CheckRequest {
  kind: ImportKind;
  file: string;
  /** Where to leave the checked rows. */
  spool: string;
  options: ImportOptions;
  /** The latest day that has begun anywhere. */
  today: Day;
  counter: ProgressCounter;
}

export interface CheckedFile extends Omit<
  ImportReport,
  'outcome' | 'created' | 'changed' | 'unchanged' | 'linksSuspended'
> {
  /** The heading of each field of a change. */
  headings: Record<string, string>;
  /** The file is ambiguous, and no row can be trusted until an option resolves that. */
  needsOption: boolean;
}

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
    needsOption: false,
  };
}

type Complaint = RowError & { needsOption?: boolean };

/** Returns a function that counts a bad row. A file-wide ambiguity is reported once a column, with an example. */
function rejecter(result: CheckedFile): (complaints: Complaint[]) => void {
  const doubtedColumns = new Set<string>();
  return (complaints) => {
    result.skipped += 1;
    for (const { needsOption, ...error } of complaints) {
      if (!needsOption) addErrors(result.errors, [error]);
      else if (!doubtedColumns.has(error.column)) {
        doubtedColumns.add(error.column);
        result.errors.push(error);
        result.needsOption = true;
      }
    }
  };
}

/** Reads the file twice: first to learn how it writes dates and numbers, then to check each row. */
export async function checkFile<Field extends string, Change>(
  kind: RowKind<Field, Change>,
  { file, spool: spoolFile, options, today, counter }: CheckRequest,
): Promise<CheckedFile> {
  const table = await readTable(file, kind.layout, { ...options, columns: options.column });
  kind.checkColumns?.(table.columns, options);
  const reader = rowReader(table, options);
  const unreadColumns = unreadColumnCheck(table, kind, options);
  const result = emptyResult(table, kind.layout);
  const reject = rejecter(result);

  const counted = startStep(counter, 'reading', 0);
  for await (const row of table.rows()) {
    if (!row.skipped) counted(++result.rows);
    else if (result.ignoredRows.length < MAX_LISTED_ERRORS) result.ignoredRows.push(row.line);
    if (row.problem) continue;
    reader.observe(row, kind);
    unreadColumns.observe(row);
  }
  if (result.rows === 0) throw new TableError('The file has headings, but no rows under them.');
  unreadColumns.refuseIfAny();

  function check(tableRow: TableRow<Field>): void {
    const { line, problem } = tableRow;
    if (problem) return reject([{ row: line, column: '', value: '', message: problem }]);
    const row = reader.open(tableRow);
    const change = kind.read(row, options, today);
    const key = kind.keyOf(change);
    const json = row.errors.length === 0 ? JSON.stringify(change) : null;
    const earlier = key ? spool.add(key, { line, json }) : undefined;
    if (key && earlier && earlier.json !== json) {
      row.refuse(kind.keyField, `Row ${earlier.line} has the same number and other values. Keep one of the two.`);
      if (spool.withdraw(key)) result.skipped += 1;
    }
    if (row.errors.length > 0) reject(row.errors);
    else if (earlier) result.repeated += 1;
  }

  const spool = spoolWriter(spoolFile);
  const checked = startStep(counter, 'checking', result.rows);
  let done = 0;
  try {
    for await (const row of table.rows()) {
      if (row.skipped) continue;
      check(row);
      checked(++done);
    }
  } finally {
    spool.close();
  }
  return result;
}
