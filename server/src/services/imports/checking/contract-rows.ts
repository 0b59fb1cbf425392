import { type Day, roundToMetre } from '@warranty-garage/domain';
import {
  contractInputSchema,
  contractKey,
  contractNumberSchema,
  normalizeIdentifier,
  vinSchema,
} from '@warranty-garage/domain/schemas';

import { type ContractChange, planContract } from '../../contracts/plan';
import type { Cell } from '../../tables/source';
import { readIdentifier, readLastName, readName, readText, wordReader } from '../cells/text';
import { fitsCurrency } from '../cells/units';
import { Unreadable } from '../cells/unreadable';
import type { ImportOptions } from '../options';
import { checkContractColumns, CONTRACT_LAYOUT, type ContractField } from './contract-columns';
import type { Row, RowKind } from './row-reader';

type ContractRow = Row<ContractField>;

const changeSchema = contractInputSchema.extend({ contractNumber: contractNumberSchema.optional() });

const NO_LIMIT = /^(?:unlimited|unltd?\.?|unl|no limit|none|∞)(?: miles| mileage| km)?$/i;
/** Older systems fill the field with nines. 99,999 is left out, since some plans do end there. */
const NINES = /^9{6,}$/;

const readStatus = wordReader({
  pending: [],
  active: ['in force', 'effective'],
  expired: ['ended'],
  cancelled: ['canceled', 'cancel', 'flat cancel', 'void', 'voided'],
});

const readList = (cell: Cell) =>
  readText(cell)
    .split(/[;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

const LONGEST_HULL_NUMBER = 14;

/** No owner could link a contract whose VIN no asset can have. */
function readVin(cell: Cell): string {
  const vin = normalizeIdentifier(readIdentifier(cell));
  if (!/\d/.test(vin)) throw new Unreadable('This is no VIN or hull number. Leave it empty if there is none.');
  const [issue] = (vin.length > LONGEST_HULL_NUMBER && vinSchema.safeParse(vin).error?.issues) || [];
  if (issue) throw new Unreadable(issue.message);
  return vin;
}

function readNumber(row: ContractRow): string | undefined {
  const number = row.literal('contractNumber', readIdentifier);
  const suffix = row.value('suffix', readIdentifier);
  if (number === null) return row.refuse('contractNumber', 'Each row needs a contract number.');
  return number && suffix ? `${number}-${suffix}` : number;
}

/** Null is no limit. */
function readLimit(row: ContractRow, field: ContractField) {
  return row.value(field, (cell) => {
    if (NO_LIMIT.test(String(cell))) return null;
    const written = row.parsers.number(cell, field);
    if (NINES.test(String(written))) return null;
    if (written === 0) throw new Unreadable('Zero could mean no limit. If so, leave it empty or write "unlimited".');
    if (written < 0) throw new Unreadable('A limit can’t be negative.');
    return row.parsers.km(cell, field);
  });
}

/** Where cover ends on the odometer. A column that says so outright wins over a term. */
function readMaxOdometer(row: ContractRow, startKm: number | null | undefined, { mileage }: ImportOptions) {
  const absolute = readLimit(row, 'maxOdometerKm');
  if (typeof absolute === 'number') return absolute;
  const added = readLimit(row, 'addedDistance');
  const field = typeof added === 'number' ? 'addedDistance' : 'termDistance';
  const term = added ?? readLimit(row, 'termDistance');
  if (typeof term !== 'number') return [absolute, added, term].includes(null) ? null : undefined;

  const kind = field === 'addedDistance' ? 'added' : mileage;
  if (!kind) {
    const doubt = 'This could be the reading at which cover ends, or a distance added to the starting odometer.';
    return row.refuse(field, `${doubt} Give --mileage absolute or --mileage added.`, true);
  }
  if (kind === 'absolute') return term;
  if (typeof startKm === 'number') return roundToMetre(startKm + term);
  return row.errors.length > 0 ? undefined : row.refuse(field, 'An added distance needs the row’s starting odometer.');
}

function readState(row: ContractRow, today: Day) {
  const status = row.value('status', readStatus) ?? undefined;
  const cancelledOn = row.value('cancelDate', row.parsers.day);
  if (!cancelledOn || status === 'cancelled') return status;
  if (status) return row.refuse('cancelDate', `The row’s status is ${status}, not cancelled.`);
  if (cancelledOn > today) return row.refuse('cancelDate', 'This day has not come yet. Leave it empty until it has.');
  return 'cancelled';
}

function readDeductible(row: ContractRow) {
  const money = row.value('deductible', row.parsers.money);
  const code = row.value('currency', readName)?.toUpperCase();
  const mark = money?.currency;
  if (mark && code && !fitsCurrency(mark, code)) row.refuse('deductible', `The row’s currency is ${code}.`);
  return { deductible: money && money.amount, currency: code ?? (mark === '$' ? undefined : mark) };
}

/** A bad row never meets the stored contract, so what it contradicts in itself is found here. */
function addContradictions(row: ContractRow, fields: Partial<ContractChange>): void {
  const change = { ...fields, contractNumber: '', productCode: undefined };
  const plan = planContract(change, {
    stored: undefined,
    products: new Map(),
    now: new Date(0).toISOString(),
  });
  for (const { field, message } of plan.result === 'refused' ? plan.errors : []) {
    if (fields[field as keyof ContractChange] !== undefined) row.refuse(field as ContractField, message);
  }
}

/** An empty cell clears what a contract can do without, and otherwise leaves the stored value. */
function read(row: ContractRow, options: ImportOptions, today: Day): Partial<ContractChange> {
  const contractNumber = readNumber(row);
  const startOdometerKm = row.value('startOdometerKm', row.parsers.km);
  const benefits = row.value('benefits', readList);
  const change = row.checked(changeSchema, {
    contractNumber,
    lastName: row.literal('lastName', readLastName) ?? undefined,
    vin: row.value('vin', readVin),
    productName: row.value('productName', readName) ?? undefined,
    productCode: row.value('productCode', readIdentifier) ?? undefined,
    status: readState(row, today),
    startDate: row.value('startDate', row.parsers.day) ?? undefined,
    endDate: row.value('endDate', row.parsers.day) ?? undefined,
    startOdometerKm,
    maxOdometerKm: readMaxOdometer(row, startOdometerKm, options),
    benefits: benefits === null ? [] : benefits,
    ...readDeductible(row),
  });
  if (row.errors.length > 0) addContradictions(row, change);
  return change;
}

export const contractRows: RowKind<ContractField, Partial<ContractChange>> = {
  layout: CONTRACT_LAYOUT,
  checkColumns: checkContractColumns,
  dateFields: ['startDate', 'endDate', 'cancelDate'],
  numberFields: ['startOdometerKm', 'maxOdometerKm', 'addedDistance', 'termDistance', 'deductible'],
  keyField: 'contractNumber',
  keyOf: ({ contractNumber }) => contractNumber && contractKey(contractNumber),
  read,
};
