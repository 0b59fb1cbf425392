import * as z from 'zod';

/** Bad rows past this are still counted. */
export const MAX_LISTED_ERRORS = 10_000;

const rowErrorSchema = z.object({
  row: z.int().describe('As a spreadsheet numbers it.'),
  column: z.string().describe('The file’s own heading. Empty if the whole row is at fault.'),
  value: z.string(),
  message: z.string(),
});

export const importReportSchema = z.object({
  outcome: z.enum(['imported', 'dry_run', 'refused']),
  rows: z.int(),
  created: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  skipped: z.int().describe('Rows with errors.'),
  repeated: z.int().describe('Exact copies of an earlier row.'),
  linksSuspended: z.int(),
  columns: z.record(z.string(), z.string()).describe('The heading that each field was read from.'),
  ignoredColumns: z.array(z.string()),
  ignoredRows: z.array(z.int()).describe('Totals and repeated headers.'),
  errors: z.array(rowErrorSchema),
});

export type RowError = z.infer<typeof rowErrorSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;

const SHOWN_CHARACTERS = 80;

export const shortened = (value: string): string =>
  value.length > SHOWN_CHARACTERS ? `${value.slice(0, SHOWN_CHARACTERS)}…` : value;

export function addErrors(listed: RowError[], errors: RowError[]): void {
  if (listed.length < MAX_LISTED_ERRORS) listed.push(...errors);
}

export const describeError = ({ row, column, value, message }: RowError): string =>
  `${[`Row ${row}`, column, value && `"${value}"`].filter(Boolean).join(', ')}: ${message}`;
