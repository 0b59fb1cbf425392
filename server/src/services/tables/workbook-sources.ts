import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';

import { utcDay } from '@warranty-garage/domain';
import { type CellValue, readXlsx, type Sheet } from 'hucre/xlsx';
import yauzl from 'yauzl';

import { numberAsShown } from './number-formats';
import { type Cell, type RawRow, type ReadOptions, type Source, TableError } from './source';

export const MAX_WORKBOOK_MB = 40;
const MAX_PARTS = 10_000;

/** Stands for a formula whose result was not saved, so that it can't pass for an empty cell. */
const NOT_CALCULATED = '#NOT CALCULATED!';

/** A workbook is read whole, so its size is checked first. yauzl fails a part that is larger than it claims. */
async function checkUnpackedSize(file: string): Promise<void> {
  const zip = await yauzl.openPromise(file);
  let bytes = 0;
  for await (const part of zip.eachEntry()) {
    bytes += part.uncompressedSize;
    if (bytes > MAX_WORKBOOK_MB * 1024 * 1024 || zip.entryCount > MAX_PARTS) {
      throw new TableError(`The workbook unpacks to over ${MAX_WORKBOOK_MB} MB. Save it as CSV, or split it.`, true);
    }
    await finished((await zip.openReadStreamPromise(part)).resume());
  }
}

function cellOf(sheet: Sheet, value: CellValue, place: string): Cell {
  const details = sheet.cells?.get(place);
  if (value === null) return details?.formula && details.formulaResult === null ? NOT_CALCULATED : '';
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#DATE!' : utcDay(value);
  return typeof value === 'number' ? numberAsShown(value, details?.style?.numFmt) : String(value);
}

function* rowsOf(sheet: Sheet): Generator<RawRow> {
  // A merged cell shows its value in each of its rows.
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    const value = sheet.rows[startRow]?.[startCol] ?? null;
    for (const row of sheet.rows.slice(startRow + 1, endRow + 1)) row[startCol] = value;
  }
  for (const [row, values] of sheet.rows.entries()) {
    yield { line: row + 1, cells: values.map((value, column) => cellOf(sheet, value, `${row},${column}`)) };
  }
}

type SheetFilter = (sheet: Pick<Sheet, 'name' | 'hidden' | 'veryHidden'>) => boolean;

async function sheetsOf(file: string, isWanted: SheetFilter): Promise<Sheet[]> {
  try {
    await checkUnpackedSize(file);
    return (await readXlsx(await readFile(file), { readStyles: true, sheets: isWanted })).sheets;
  } catch (error) {
    if (error instanceof TableError) throw error;
    throw new TableError(
      'The workbook is damaged, or has a sheet that is no table, such as a chart. ' +
        'Choose the sheet with --sheet NAME, or save it again as XLSX or CSV.',
    );
  }
}

export async function workbookSources(file: string, { sheet: wanted }: ReadOptions): Promise<Source[]> {
  const names: string[] = [];
  const sheets = await sheetsOf(file, ({ name, hidden, veryHidden }) => {
    names.push(name);
    return wanted ? name.toLowerCase() === wanted.toLowerCase() : !hidden && !veryHidden;
  });
  if (wanted && sheets.length === 0) {
    throw new TableError(`There is no sheet "${wanted}". The sheets are: ${names.join(', ')}.`);
  }
  return sheets.map((sheet) => ({ sheet: sheet.name, rows: () => rowsOf(sheet) }));
}
