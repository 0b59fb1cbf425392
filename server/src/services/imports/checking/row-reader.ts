import { type Day, fromMinorUnits, toKm } from '@warranty-garage/domain';
import type * as z from 'zod';

import type { Column, Layout } from '../../tables/headings';
import type { Table, TableRow } from '../../tables/read-table';
import type { Cell } from '../../tables/source';
import { dateReader } from '../cells/dates';
import { numberReader } from '../cells/numbers';
import { headingUnits, resolveCurrency, resolveDistanceUnit } from '../cells/units';
import { Unreadable } from '../cells/unreadable';
import type { ImportOptions } from '../options';
import { type RowError, shortened } from '../report';
import type { EssentialTerm } from './unread-columns';

/** What one kind of import makes of a file's rows. */
export interface RowKind<Field extends string, Change> {
  layout: Layout<Field>;
  /** Throws a `TableError` if the columns, taken together, could mean two things. */
  checkColumns?: (columns: Table<Field>['columns'], options: ImportOptions) => void;
  essentials: EssentialTerm<Field>[];
  dateFields: Field[];
  numberFields: Field[];
  /** The field that names the record, and the key under which two rows are the same record. */
  keyField: Field;
  keyOf: (change: Change) => string | undefined;
  /** Reports through the row. Its result counts only if the row has no errors. */
  read: (row: Row<Field>, options: ImportOptions, today: Day) => Change;
}

/** How databases and clerks write an empty cell. Names are exempt: Na and Null are real ones. */
const NOTHING = /^(?:n\/?a|n\.a\.|null|nil|nan|\\n|[-–—]+)$/i;

/** It could be a spreadsheet's date serial, or just as well a plan's mileage. */
const ROUND_THOUSANDS = /^[2-7]\d000$/;

const MAX_TERM_MONTHS = 360;

export type Row<Field extends string> = ReturnType<ReturnType<typeof rowReader<Field>>['open']>;

/** Turns a table's cells into values. `observe` must have seen every row before `open` reads one. */
export function rowReader<Field extends string>(table: Table<Field>, options: ImportOptions) {
  const dates = dateReader(options.dateOrder);
  const numbers = numberReader(options.decimal, table.separator);
  const columns = Object.entries(table.columns) as [Field, Column][];
  const unitsByField = new Map(columns.map(([field, { heading }]) => [field, headingUnits(heading)]));
  const unitsOf = (field: Field) => unitsByField.get(field) ?? headingUnits('');

  function observe({ cells }: TableRow<Field>, kind: Pick<RowKind<Field, never>, 'dateFields' | 'numberFields'>) {
    for (const field of kind.dateFields) if (cells[field]) dates.observe(cells[field]);
    for (const field of kind.numberFields) if (cells[field]) numbers.observe(field, cells[field]);
  }

  const parsers = {
    day(cell: Cell, field: Field): Day | null {
      if (unitsOf(field).saysDate || !ROUND_THOUSANDS.test(String(cell))) return dates.read(cell);
      throw new Unreadable('This could be a date or a distance. Add "date", "miles" or "km" to the heading.', true);
    },
    number: (cell: Cell, field: Field): number => numbers.read(field, cell).value,
    months(cell: Cell, field: Field): number {
      const { value, units } = numbers.read(field, cell);
      const isTerm = Number.isInteger(value) && value > 0 && value <= MAX_TERM_MONTHS;
      if (isTerm && units.every((unit) => /^m(?:os?|ths?|onths?)?$/i.test(unit))) return value;
      throw new Unreadable(`A term is 1 to ${MAX_TERM_MONTHS} whole months. For any other, give an end date.`);
    },
    km(cell: Cell, field: Field): number {
      const { value, units } = numbers.read(field, cell);
      return toKm(value, resolveDistanceUnit(unitsOf(field), units, options.distanceUnit));
    },
    money(cell: Cell, field: Field): { amount: number; currency: string | undefined } {
      const { value, units } = numbers.read(field, cell);
      const heading = unitsOf(field);
      return { amount: heading.inCents ? fromMinorUnits(value) : value, currency: resolveCurrency(heading, units) };
    },
  };

  function open({ line, cells }: TableRow<Field>) {
    const errors: (RowError & { needsOption: boolean })[] = [];

    function refuse(field: Field, message: string, needsOption = false): undefined {
      const value = shortened(String(cells[field] ?? ''));
      errors.push({ row: line, column: table.columns[field]?.heading ?? '', value, message, needsOption });
    }

    /** Undefined if the file lacks the column or the cell is bad, and null if the cell is empty. */
    function literal<Value>(field: Field, parse: (cell: Cell, field: Field) => Value): Value | null | undefined {
      const cell = cells[field];
      if (cell === undefined || cell === '') return cell === '' ? null : undefined;
      try {
        return parse(cell, field);
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        return refuse(field, error.message, error.needsOption);
      }
    }

    /** As `literal`, but "N/A" and its kin count as empty. */
    const value = <Value>(field: Field, parse: (cell: Cell, field: Field) => Value) =>
      NOTHING.test(String(cells[field])) ? null : literal(field, parse);

    /** Runs the API's own rules over what was read. Keeps what passes, so that later checks can still use it. */
    function checked<Schema extends z.ZodObject>(
      schema: Schema,
      fields: Record<string, unknown>,
    ): Partial<z.infer<Schema>> {
      const result = schema.safeParse(fields);
      if (result.success) return result.data;
      const refused = new Map(result.error.issues.toReversed().map(({ path, message }) => [path[0], message]));
      for (const [field, message] of refused) refuse(field as Field, message);
      return Object.fromEntries(Object.entries(fields).filter(([field]) => !refused.has(field))) as Partial<
        z.infer<Schema>
      >;
    }

    return { errors, parsers, refuse, literal, value, checked };
  }

  return { observe, open };
}
