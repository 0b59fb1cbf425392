import { type Day, plusMonths, roundToMetre } from '@warranty-garage/domain';
import {
  contractInputSchema,
  contractKey,
  contractNumberSchema,
  normalizeIdentifier,
  vinSchema,
} from '@warranty-garage/domain/schemas';

import { type ContractChange, planContract, splitList } from '../../contracts/plan';
import type { Cell } from '../../tables/source';
import { readIdentifier, readLastName, readName, readText, wordReader } from '../cells/text';
import { fitsCurrency } from '../cells/units';
import { Unreadable } from '../cells/unreadable';
import type { ImportOptions } from '../options';
import { checkContractColumns, CONTRACT_ESSENTIALS, CONTRACT_LAYOUT, type ContractField } from './contract-columns';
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
  const cancelDate = row.value('cancelDate', row.parsers.day);
  if (!cancelDate || (status === 'cancelled' && cancelDate > today)) return { status };
  if (status && status !== 'cancelled')
    return row.refuse('cancelDate', `The row’s status is ${status}, not cancelled.`);
  if (cancelDate > today) return row.refuse('cancelDate', 'This day has not come yet. Leave it empty until it has.');
  return { status: 'cancelled', cancelDate };
}

/** An end date wins over a term in months. */
function readTerm(row: ContractRow) {
  const startDate = row.value('startDate', row.parsers.day) ?? undefined;
  const endDate = row.value('endDate', row.parsers.day) ?? undefined;
  const months = endDate ? null : row.value('termMonths', row.parsers.months);
  if (months && startDate) return { startDate, endDate: plusMonths(startDate, months) };
  if (months && row.errors.length === 0) row.refuse('termMonths', 'A term needs the row’s start date.');
  return { startDate, endDate };
}

/** As a co-buyer, "None" would let anyone link the contract. */
const unlessNone =
  <Value>(parse: (cell: Cell) => Value) =>
  (cell: Cell) =>
    /^(?:none|no|unknown|not applicable|0)$/i.test(String(cell)) ? null : parse(cell);

function readAmounts(row: ContractRow, isCancelled: boolean) {
  const deductible = row.value('deductible', row.parsers.money);
  const retailPrice = row.value('retailPrice', row.parsers.money);
  const marks = { deductible: deductible?.currency, retailPrice: retailPrice?.currency };
  const currency =
    row.value('currency', readName)?.toUpperCase() ?? Object.values(marks).find((mark) => mark && mark !== '$');
  for (const [field, mark] of Object.entries(marks) as [ContractField, string?][]) {
    if (mark && currency && !fitsCurrency(mark, currency)) row.refuse(field, `The row’s currency is ${currency}.`);
  }
  // A dealer's report shows a cancellation's refund as a negative price.
  const isRefund = isCancelled && !!retailPrice && retailPrice.amount < 0;
  return {
    deductible: deductible && deductible.amount,
    retailPrice: isRefund ? undefined : retailPrice && retailPrice.amount,
    currency,
  };
}

/** A bad row never meets the stored contract, so what it contradicts in itself is found here. */
function addContradictions(row: ContractRow, fields: Partial<ContractChange>): void {
  const change = {
    ...fields,
    contractNumber: '',
    productCode: undefined,
    addOnCodes: undefined,
    cancelDate: undefined,
  };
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
  const benefits = row.value('benefits', (cell) => splitList(readText(cell)));
  const addOnCodes = row.value(
    'addOnCodes',
    unlessNone((cell) => splitList(readText(cell).replaceAll(',', ';'))),
  );
  const state = readState(row, today);
  const change = row.checked(changeSchema, {
    contractNumber,
    lastName: row.literal('lastName', readLastName) ?? undefined,
    coBuyerLastName: row.value('coBuyerLastName', unlessNone(readLastName)),
    vin: row.value('vin', readVin),
    productName: row.value('productName', readName) ?? undefined,
    productCode: row.value('productCode', readIdentifier) ?? undefined,
    addOnCodes: addOnCodes === null ? [] : addOnCodes,
    ...state,
    ...readTerm(row),
    startOdometerKm,
    maxOdometerKm: readMaxOdometer(row, startOdometerKm, options),
    benefits: benefits === null ? [] : benefits,
    sellingDealer: row.value('sellingDealer', readName),
    lienholder: row.value('lienholder', unlessNone(readName)),
    ...readAmounts(row, state?.status === 'cancelled'),
  });
  if (row.errors.length > 0) addContradictions(row, change);
  return change;
}

export const contractRows: RowKind<ContractField, Partial<ContractChange>> = {
  layout: CONTRACT_LAYOUT,
  checkColumns: checkContractColumns,
  essentials: CONTRACT_ESSENTIALS,
  dateFields: ['startDate', 'endDate', 'cancelDate'],
  numberFields: ['startOdometerKm', 'maxOdometerKm', 'addedDistance', 'termDistance', 'deductible', 'retailPrice'],
  keyField: 'contractNumber',
  keyOf: ({ contractNumber }) => contractNumber && contractKey(contractNumber),
  read,
};
