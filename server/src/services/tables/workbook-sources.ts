import { buffer } from 'node:stream/consumers';

import { utcDay } from '@warranty-garage/domain';
import { zipSync } from 'fflate';
import { type Cell as SheetCell, readXlsx, type Sheet } from 'hucre/xlsx';
import yauzl from 'yauzl';

import { numberAsShown } from './number-formats';
import { type Cell, type RawRow, type ReadOptions, type Source, TableError } from './source';

export const MAX_WORKBOOK_MB = 40;
const MAX_PARTS = 10_000;

/** Stands for a formula whose result was not saved, so that it can't pass for an empty cell. */
const NOT_CALCULATED = '#NOT CALCULATED!';

/** A cell's plain text before its first formatted run. hucre drops it, so it is made a run of its own. */
const TEXT_BEFORE_RUN = /(<(\w+:)?(?:si|is)>\s*)(<\2t\b[^<>]*>[^<]*<\/\2t>)(?=\s*<\2r>)/g;

/** A workbook is read whole, so its size is checked first. yauzl fails a part that is larger than it claims. */
async function unpacked(file: string): Promise<Uint8Array> {
  const zip = await yauzl.openPromise(file);
  const parts: Record<string, Uint8Array> = {};
  let bytes = 0;
  for await (const part of zip.eachEntry()) {
    bytes += part.uncompressedSize;
    if (bytes > MAX_WORKBOOK_MB * 1024 * 1024 || zip.entryCount > MAX_PARTS) {
      throw new TableError(`The workbook unpacks to over ${MAX_WORKBOOK_MB} MB. Save it as CSV, or split it.`, true);
    }
    const content = (await buffer(await zip.openReadStreamPromise(part))).toString('latin1');
    parts[part.fileName] = Buffer.from(content.replace(TEXT_BEFORE_RUN, '$1<$2r>$3</$2r>'), 'latin1');
  }
  return zipSync(parts, { level: 0 });
}

function cellOf({ value, formula, formulaResult, style }: SheetCell): Cell {
  if (value === null) return formula !== undefined && formulaResult !== '' ? NOT_CALCULATED : '';
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#DATE!' : utcDay(value);
  return typeof value === 'number' ? numberAsShown(value, style?.numFmt) : String(value);
}

/** The rows that hold a value. An empty cell takes no room, however far out it is formatted. */
function rowsOf(sheet: Sheet): RawRow[] {
  const grid: Cell[][] = [];
  for (const [place, stored] of sheet.cells ?? []) {
    const [row = 0, column = 0] = place.split(',').map(Number);
    const cell = cellOf(stored);
    if (cell !== '') (grid[row] ??= [])[column] = cell;
  }
  // A merged cell shows its value in each of its rows.
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    const value = grid[startRow]?.[startCol] ?? '';
    grid.slice(startRow + 1, endRow + 1).forEach((cells) => (cells[startCol] = value));
  }
  return grid.flatMap((cells, row) => ({ line: row + 1, cells }));
}

type SheetFilter = (sheet: Pick<Sheet, 'name' | 'hidden' | 'veryHidden'>) => boolean;

async function sheetsOf(file: string, isWanted: SheetFilter): Promise<Sheet[]> {
  try {
    return (await readXlsx(await unpacked(file), { readStyles: true, sparse: true, sheets: isWanted })).sheets;
  } catch (error) {
    if (error instanceof TableError) throw error;
    throw new TableError('The workbook is damaged. Save it again as XLSX or CSV.');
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
  return sheets.map((sheet) => {
    const rows = rowsOf(sheet);
    return { sheet: sheet.name, rows: () => rows };
  });
}
