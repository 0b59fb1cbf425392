import type { Cell } from '../../tables/source';
import type { ImportOptions } from '../options';
import { Unreadable } from './unreadable';

type Mark = '.' | ',';

const MARKS: Mark[] = ['.', ','];
const MAX_NUMBER_CHARACTERS = 40;

/** Each pattern is a number whose decimal mark is the key. Lakhs, as in 1,00,000, count as grouping. */
const WITH_DECIMAL: Record<Mark, RegExp> = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}([. '’])\d{3}(?:\2\d{3})*)(?:,(\d+))?$/,
};

const PARTS = /^([-(+]?) ?([\p{L}\p{Sc}]*)\.? ?([-(]?)([\d.,'’ ]*\d[.,]?)(-?) ?([\p{L}\p{Sc}]*)\.?\)?$/u;
/** How accounting formats show zero. */
const DASH_ZERO = /^(\p{Sc}) ?-$|^- ?(\p{Sc})$/u;
/** As statistics programs write 100000: `1e+05`. It has no grouping, so either mark is the decimal one. */
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]\d\d?$/i;

export interface Quantity {
  value: number;
  /** What stands before or after the digits, such as `$` or `mi`. */
  units: string[];
}

function split(cell: string) {
  if (cell.length > MAX_NUMBER_CHARACTERS) return null;
  const text = cell.replace(/\s+/g, ' ').replace(/[−–]/g, '-').replace(DASH_ZERO, '$1$20');
  const [, sign = '', before, innerSign, digits, trailingSign, after] = PARTS.exec(text) ?? [];
  if (digits === undefined) return null;
  // In "Fr.50" the point ends the abbreviation. It is a decimal point only in a bare ".50".
  const lostPoint = /^[-(+]? ?\p{Sc}?\.\d/u.test(text) ? '.' : '';
  const isNegative = /[-(]/.test(`${sign}${innerSign}${trailingSign}`) && !/[.,]-/.test(text);
  const units = [before, after].filter((unit): unit is string => !!unit);
  return { digits: lostPoint + digits.replace(/[.,]$/, '').trim(), isNegative, units };
}

function valueWith(mark: Mark, digits: string): number | undefined {
  const [, whole, , fraction = '0'] = WITH_DECIMAL[mark].exec(digits) ?? [];
  return whole === undefined ? undefined : Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
}

/**
 * Reads one file's numbers. Show it all of them first. 24.310 is thousands if the file's decimal mark is a comma,
 * and has decimals only if its own column proves it, since decimals are the less likely meaning.
 */
export function numberReader(given: ImportOptions['decimal'], separator: string | undefined) {
  const marksInFile = new Set<Mark>();
  const marksInColumn = new Map<string, Set<Mark>>();
  const givenMark: Mark | undefined = given && (given === 'point' ? '.' : ',');

  function observe(column: string, cell: Cell): void {
    const digits = typeof cell === 'string' && /[.,]/.test(cell) ? split(cell)?.digits : undefined;
    const [mark, other] = digits === undefined ? [] : MARKS.filter((each) => valueWith(each, digits) !== undefined);
    if (!mark || other) return;
    marksInFile.add(mark);
    marksInColumn.set(column, (marksInColumn.get(column) ?? new Set<Mark>()).add(mark));
  }

  /** For digits with one mark before exactly three more. */
  function decimalMark(column: string, digits: string): Mark {
    const [proven, contradicted] = marksInColumn.get(column) ?? [];
    if (proven && !contradicted) return proven;
    const [written, other]: [Mark, Mark] = digits.includes(',') ? [',', '.'] : ['.', ','];
    // Spreadsheets separate cells with commas only where the comma is not the decimal mark.
    if (!marksInFile.has(written) && (marksInFile.has(other) || separator === written)) return other;
    throw new Unreadable(
      `This could be ${valueWith(other, digits)} or ${valueWith(written, digits)}. ` +
        'Say which mark stands before decimals, with --decimal point or --decimal comma.',
      true,
    );
  }

  function read(column: string, cell: Cell): Quantity {
    // A workbook's formulas leave floating-point error, as in 100.10000000000001.
    if (typeof cell === 'number') return { value: Number(cell.toPrecision(14)), units: [] };
    if (EXPONENT.test(cell)) return { value: Number(cell.replace(',', '.')), units: [] };
    const parts = split(cell);
    const values = new Set(
      (givenMark ? [givenMark] : MARKS).flatMap((mark) => (parts && valueWith(mark, parts.digits)) ?? []),
    );
    const [first] = values;
    if (!parts || first === undefined)
      throw new Unreadable(`This is not a number${given ? ` with a decimal ${given}` : ''}.`);
    const value = values.size === 1 ? first : (valueWith(decimalMark(column, parts.digits), parts.digits) ?? first);
    return { value: parts.isNegative && value !== 0 ? -value : value, units: parts.units };
  }

  return { observe, read };
}
