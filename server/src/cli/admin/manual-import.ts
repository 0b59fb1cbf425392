import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { MAX_MANUAL_BYTES } from '@warranty-garage/domain/schemas';
import { catalogInputSchema, type PublishedEntry, settledEntry } from '@warranty-garage/domain/manuals/catalog';

import { readIdentifier, readText } from '../../services/imports/cells/text';
import { importOptionsSchema } from '../../services/imports/options';
import type { TableRow } from '../../services/tables/read-table';
import { type ReadOptions, TableError } from '../../services/tables/source';
import { type CommandContext, Failure, fileForm, table } from './frame';
import { toFailure } from './frame/failure';

const LAYOUT = {
  columns: {
    make: ['make', 'manufacturer', 'brand'],
    model: ['model'],
    yearFrom: ['yearFrom', 'from year', 'first year', 'start year', 'year', 'years', 'model year', 'model years'],
    yearTo: ['yearTo', 'to year', 'last year', 'end year'],
    title: ['title', 'name'],
    kind: ['kind', 'type'],
    language: ['language', 'lang'],
    file: ['file', 'file name', 'filename', 'pdf', 'path'],
    link: ['url', 'link'],
  },
  required: ['make', 'model', 'yearFrom', 'title'],
} as const;

const YEAR_RANGE = /^(\d{4})\s*(?:[-–]|to)\s*(\d{4})$/;

type Field = keyof typeof LAYOUT.columns;
export type ManualFields = Partial<Record<Field, string | number>>;

interface IndexRow {
  line: number;
  fields: ManualFields;
  problem?: string;
}

interface RowResult {
  line: number;
  title: string;
  outcome: PublishedEntry['outcome'] | 'skipped';
  reason?: string;
}

export const INDEX_HELP = `
The index has a row for each manual, under these headings:
  make, model, yearFrom, yearTo, title, kind, language, file, url
Give each row a file, which is a PDF inside the folder, or a url.
One column, years, may hold a range such as 2018-2022 instead.
`;

export async function manualBody({ file, link, ...details }: ManualFields): Promise<object> {
  const fields = { ...details, url: link };
  if (!file) return fields;
  if ((await stat(String(file))).size > MAX_MANUAL_BYTES) throw new Failure('refused', `${file} is over 200 MB.`);
  return fileForm(String(file), fields);
}

async function findIndex(target: string): Promise<string> {
  if (!(await stat(target)).isDirectory()) return target;
  const [name, another] = (await readdir(target)).filter((each) => /^index\.(csv|tsv|xlsx)$/i.test(each));
  if (!name) throw new Failure('usage', `${target} has no index.csv or index.xlsx.`);
  if (another) throw new Failure('usage', `${target} has both ${name} and ${another}. Name the one to read.`);
  return path.join(target, name);
}

/** Every owner can download a manual, so an index from elsewhere must not reach the clerk's other files. */
async function fileInside(folder: string, name: string): Promise<string> {
  const file = await realpath(path.resolve(folder, name.replaceAll('\\', '/')));
  const fromFolder = path.relative(await realpath(folder), file);
  if (fromFolder.split(path.sep)[0] === '..' || path.isAbsolute(fromFolder)) {
    throw new Failure('refused', `${name} is outside the index’s folder.`);
  }
  return file;
}

function toFields(cells: TableRow<Field>['cells']): ManualFields {
  const fields: ManualFields = Object.fromEntries(Object.entries(cells).map(([field, cell]) => [field, String(cell)]));
  const [, yearFrom, yearTo] = YEAR_RANGE.exec(String(fields.yearFrom)) ?? [];
  return yearTo && !fields.yearTo ? { ...fields, yearFrom, yearTo } : fields;
}

/** What a spreadsheet or a wrong encoding did to the words that owners will read. */
function damageIn({ make = '', model = '', title = '' }: TableRow<Field>['cells']): string | undefined {
  try {
    [make, title].forEach(readText);
    readIdentifier(String(model));
  } catch (unreadable) {
    return (unreadable as Error).message;
  }
}

/** A second row for one manual would replace the first one's file without a word. */
function toIndexRows(records: TableRow<Field>[]): IndexRow[] {
  const lineByIdentity = new Map<string, number>();
  return records.map(({ line, cells, problem = damageIn(cells) }) => {
    const fields = toFields(cells);
    const { data } = catalogInputSchema.safeParse(fields);
    if (problem || !data) return { line, fields, problem };
    const { identity } = settledEntry(data);
    const first = lineByIdentity.get(identity);
    if (first) return { line, fields, problem: `Line ${first} has the same make, model, years, language and title.` };
    lineByIdentity.set(identity, line);
    return { line, fields };
  });
}

async function importRow(
  { api }: CommandContext,
  folder: string,
  { line, fields, problem }: IndexRow,
): Promise<RowResult> {
  const title = String(fields.title);
  if (problem) return { line, title, outcome: 'skipped', reason: problem };
  try {
    const file = fields.file && (await fileInside(folder, String(fields.file)));
    const { outcome } = await api.post<PublishedEntry>('/manuals', await manualBody({ ...fields, file }));
    return { line, title, outcome };
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind === 'key' || failure.kind === 'server') throw failure;
    return { line, title, outcome: 'skipped', reason: failure.message };
  }
}

/** The whole index is read first, so that one that is unreadable halfway changes nothing. */
async function readIndex(index: string, options: ReadOptions) {
  const { readTable } = await import('../../services/tables/read-table');
  try {
    const { rows, ignored } = await readTable<Field>(index, LAYOUT, options);
    const records: TableRow<Field>[] = [];
    for await (const row of rows()) if (!row.skipped) records.push(row);
    return { records, ignored };
  } catch (error) {
    throw error instanceof TableError ? new Failure('refused', error.message) : error;
  }
}

export async function importManuals(context: CommandContext, target: string, typed: object): Promise<void> {
  const { data: options, error } = importOptionsSchema.strip().safeParse(typed);
  if (error) throw new Failure('usage', 'Write --column as name=heading.');
  const index = await findIndex(target);
  const { records, ignored } = await readIndex(index, { ...options, columns: options.column });
  const results: RowResult[] = [];
  for (const row of toIndexRows(records)) results.push(await importRow(context, path.dirname(index), row));

  const withOutcome = (outcome: RowResult['outcome']) => results.filter((result) => result.outcome === outcome);
  const outcomes = ['added', 'updated', 'unchanged', 'skipped'] as const;
  const skipped = withOutcome('skipped');
  const report = [
    `${outcomes.map((outcome) => `${withOutcome(outcome).length} ${outcome}`).join(', ')}.`,
    ignored.length > 0 && `Columns not read: ${ignored.join(', ')}.`,
    table(skipped, { line: (row) => row.line, title: (row) => row.title, 'skipped because': (row) => row.reason }, ''),
  ];
  context.show({ rows: results, ignoredColumns: ignored }, report.filter(Boolean).join('\n'));
  if (skipped.length > 0) context.exitAs('partial');
}
