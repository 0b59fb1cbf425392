import {
  type ContractInput,
  type FieldError,
  fromMinorUnits,
  latestDayAnywhere,
  localDay,
  looseKey,
  toMinorUnits,
} from '@warranty-garage/domain';
import { nameKeys } from '@warranty-garage/domain/contracts/name-keys';
import { contractKey } from '@warranty-garage/domain/schemas';
import { v7 as uuidv7 } from 'uuid';

import type { ContractRow, ProductRow } from '../../models/contracts';
import { addOnsOf } from './add-ons';

/** Fields that `contractInputSchema` has passed. */
export type ContractChange = ContractInput & { contractNumber: string };

type ProductHead = Pick<ProductRow, 'id' | 'name'>;
type Fields = { [Field in keyof ContractInput]-?: Exclude<ContractInput[Field], undefined> };

export type ContractPlan =
  | { result: 'refused'; errors: FieldError[] }
  | { result: 'unchanged' }
  | { result: 'created' | 'changed'; row: ContractRow; changed: ContractInput; was: ContractInput; renamed: boolean };

export interface PlanFacts {
  stored: ContractRow | undefined;
  /** The newest revision of each product, by code. */
  products: Map<string, ProductHead>;
  now: string;
  /** The change is a file's row, whose benefits were split out of one cell. */
  fromFile?: boolean;
}

const NEW_CONTRACT = {
  coBuyerLastName: null,
  vin: null,
  productCode: null,
  addOnCodes: [],
  status: 'active',
  cancelDate: null,
  startOdometerKm: null,
  maxOdometerKm: null,
  deductible: null,
  currency: 'USD',
  benefits: [],
  sellingDealer: null,
  retailPrice: null,
  lienholder: null,
} satisfies ContractInput;

const REQUIRED = ['lastName', 'productName', 'startDate', 'endDate'] as const;

/** A stored contract in the form that staff publish. */
export function publishedFields(row: ContractRow): Fields {
  return {
    lastName: row.lastName,
    coBuyerLastName: row.coBuyerLastName,
    vin: row.vin,
    productName: row.productName,
    productCode: row.productCode,
    addOnCodes: Object.keys(addOnsOf(row)).sort(),
    status: row.status,
    cancelDate: row.cancelDate,
    startDate: row.startDate,
    endDate: row.endDate,
    startOdometerKm: row.startOdometerKm,
    maxOdometerKm: row.maxOdometerKm,
    deductible: row.deductibleMinor === null ? null : fromMinorUnits(row.deductibleMinor),
    currency: row.currency,
    benefits: JSON.parse(row.benefits) as string[],
    sellingDealer: row.sellingDealer,
    retailPrice: row.retailPriceMinor === null ? null : fromMinorUnits(row.retailPriceMinor),
    lienholder: row.lienholder,
  };
}

export const splitList = (cell: string): string[] =>
  cell
    .split(/[;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

function differences(before: ContractInput, given: ContractInput): ContractInput {
  const differs = ([field, value]: [string, unknown]) =>
    value !== undefined && JSON.stringify(value) !== JSON.stringify(before[field as keyof ContractInput]);
  return Object.fromEntries(Object.entries(given).filter(differs));
}

function termErrors(fields: ContractInput, now: string): FieldError[] {
  const { status, cancelDate, startDate, endDate, startOdometerKm, maxOdometerKm } = fields;
  const errors: FieldError[] = REQUIRED.filter((field) => fields[field] === undefined).map((field) => ({
    field,
    message: 'A new contract needs this.',
  }));
  if (startDate && endDate && endDate < startDate) {
    errors.push({ field: 'endDate', message: `The contract ends before it starts, on ${startDate}.` });
  }
  if (typeof maxOdometerKm === 'number' && maxOdometerKm < (startOdometerKm ?? 0)) {
    errors.push({ field: 'maxOdometerKm', message: 'The limit is below the starting odometer.' });
  }
  if (fields.productCode && fields.addOnCodes?.includes(fields.productCode)) {
    errors.push({ field: 'addOnCodes', message: `${fields.productCode} is the contract’s own product.` });
  }
  if (cancelDate && status !== 'cancelled') {
    errors.push({ field: 'cancelDate', message: 'Only a cancelled contract has one.' });
  } else if (cancelDate && cancelDate > latestDayAnywhere(new Date(now))) {
    errors.push({ field: 'cancelDate', message: 'This day has not come yet.' });
  }
  return errors;
}

export const isRenamed = (was: string | null, name: string | null | undefined) =>
  was !== null && name !== undefined && looseKey(was) !== looseKey(name ?? '');

function unknownProducts({ productCode, addOnCodes = [] }: ContractInput, { products }: PlanFacts): FieldError[] {
  return Object.entries({ productCode: productCode ? [productCode] : [], addOnCodes }).flatMap(([field, codes]) =>
    codes
      .filter((code) => !products.has(code))
      .map((code) => ({ field, message: `No product has the code ${code}. Publish the product first.` })),
  );
}

/** An add-on that the contract already has keeps its revision. */
function addOnsColumn(codes: string[], { stored, products }: PlanFacts): string {
  const sold = stored ? addOnsOf(stored) : {};
  return JSON.stringify(Object.fromEntries(codes.map((code) => [code, sold[code] ?? products.get(code)?.id])));
}

/** What publishing one change would do. A contract takes a product's newest terms only when its code changes. */
export function planContract({ contractNumber, ...given }: ContractChange, facts: PlanFacts): ContractPlan {
  const { stored, products, now } = facts;
  const before: ContractInput = stored ? publishedFields(stored) : NEW_CONTRACT;
  const changed = differences(before, given);
  // A benefit with a semicolon in it comes back from an export in pieces.
  const asExported = () => splitList(before.benefits?.join(';') ?? '').join(';');
  if (facts.fromFile && changed.benefits && changed.benefits.join(';') === asExported()) delete changed.benefits;
  if (stored && Object.keys(changed).length === 0) return { result: 'unchanged' };

  const unknown = unknownProducts(changed, facts);
  if (unknown.length > 0) return { result: 'refused', errors: unknown };
  const product = changed.productCode ? products.get(changed.productCode) : undefined;
  if (product && given.productName === undefined) changed.productName = product.name;
  // Otherwise a seller's co-buyer could link the buyer's contract.
  if (stored?.coBuyerLastName && given.coBuyerLastName === undefined && isRenamed(stored.lastName, given.lastName)) {
    changed.coBuyerLastName = null;
  }
  if (changed.status && before.cancelDate) changed.cancelDate ??= null;

  const merged = { ...before, ...changed };
  const errors = termErrors(merged, now);
  if (errors.length > 0) return { result: 'refused', errors };

  const { deductible, retailPrice, benefits, addOnCodes, ...fields } = merged as Fields;
  const row: ContractRow = {
    ...fields,
    id: stored?.id ?? uuidv7(),
    contractNumber: stored?.contractNumber ?? contractNumber,
    numberKey: contractKey(contractNumber),
    matchKey: looseKey(contractNumber),
    nameKeys: nameKeys(fields.lastName, fields.coBuyerLastName),
    heldSince: stored && isRenamed(stored.lastName, fields.lastName) ? now : (stored?.heldSince ?? null),
    // The day of a cancellation that gives none is no part of `changed`, so a later file may correct it.
    cancelDate: fields.cancelDate ?? (stored && changed.status === 'cancelled' ? localDay(new Date(now)) : null),
    addOns: addOnsColumn(addOnCodes, facts),
    productId: fields.productCode === null ? null : (product?.id ?? stored?.productId ?? null),
    deductibleMinor: deductible === null ? null : toMinorUnits(deductible),
    retailPriceMinor: retailPrice === null ? null : toMinorUnits(retailPrice),
    benefits: JSON.stringify(benefits),
    copyStorageId: null,
    copySizeBytes: null,
    copyLastName: null,
    copyPredatesTransfer: 0,
    version: (stored?.version ?? 0) + 1,
    updatedAt: now,
    changeSeq: null,
  };
  const renamed =
    !!stored && (isRenamed(stored.lastName, row.lastName) || isRenamed(stored.coBuyerLastName, row.coBuyerLastName));
  const was = stored ? differences(merged, before) : {};
  return { result: stored ? 'changed' : 'created', row, changed, was, renamed };
}
