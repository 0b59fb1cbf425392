import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { MAX_MANUAL_BYTES } from '@warranty-garage/domain';
import type { PublishedEntry } from '@warranty-garage/domain/manuals/catalog';

import type { TableRow } from '../../services/tables/read-table';
import { type ReadOptions, TableError } from '../../services/tables/source';
import { type Desk, Failure, fileForm, table } from './frame';
import { toFailure } from './frame/failure';

const LAYOUT = {
  columns: {
    make: ['make', 'manufacturer', 'brand'],
    model: ['model'],
    yearFrom: ['yearFrom', 'from year', 'first year', 'start year', 'year', 'model year'],
    yearTo: ['yearTo', 'to year', 'last year', 'end year'],
    title: ['title', 'name'],
    kind: ['kind', 'type'],
    language: ['language', 'lang'],
    file: ['file', 'file name', 'filename', 'pdf', 'path'],
    link: ['url', 'link'],
  },
  required: ['make', 'model', 'yearFrom', 'title'],
} as const;

type Field = keyof typeof LAYOUT.columns;
export type ManualFields = Partial<Record<Field, string | number>>;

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

async function importRow({ api }: Desk, folder: string, { line, cells, problem }: TableRow<Field>): Promise<RowResult> {
  const fields: ManualFields = Object.fromEntries(Object.entries(cells).map(([field, cell]) => [field, String(cell)]));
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

export async function importManuals(desk: Desk, target: string, options: ReadOptions): Promise<void> {
  const index = await findIndex(target);
  const { records, ignored } = await readIndex(index, options);
  const results: RowResult[] = [];
  for (const row of records) results.push(await importRow(desk, path.dirname(index), row));

  const withOutcome = (outcome: RowResult['outcome']) => results.filter((result) => result.outcome === outcome);
  const outcomes = ['added', 'updated', 'unchanged', 'skipped'] as const;
  const skipped = withOutcome('skipped');
  const report = [
    `${outcomes.map((outcome) => `${withOutcome(outcome).length} ${outcome}`).join(', ')}.`,
    ignored.length > 0 && `Columns not read: ${ignored.join(', ')}.`,
    table(skipped, { line: (row) => row.line, title: (row) => row.title, 'skipped because': (row) => row.reason }, ''),
  ];
  desk.show({ rows: results, ignoredColumns: ignored }, report.filter(Boolean).join('\n'));
  if (skipped.length > 0) desk.exitAs('partial');
}
