import { looseKey } from '../common';
import { makeKey } from '../manuals/makes';
import type { DecodedVin } from '../warranty/decoded-vin';
import type { AssetType } from './traits';

export const DECODED_FIELDS = ['year', 'make', 'model', 'fuel'] as const;

export type DecodedField = (typeof DECODED_FIELDS)[number];
export type DecodedValues = Pick<DecodedVin, DecodedField>;

type Described = DecodedValues & { type: AssetType };

/** A motorhome's VIN names the van or truck that it is built on. */
export const isChassisVin = (type: AssetType, decoded: DecodedVin): boolean =>
  type === 'rv' && decoded.type === 'vehicle';

/**
 * The changes that a new VIN brings. Blank values are filled in, and values equal to the previous VIN's are replaced,
 * by null if the new VIN doesn't give them. Any other value was typed, and stays.
 */
export function followVin(asset: Described, previous: DecodedVin | null, next: DecodedVin): Partial<DecodedValues> {
  const fields = isChassisVin(asset.type, next) ? (['year'] as const) : DECODED_FIELDS;
  const isUntyped = (field: DecodedField) => !asset[field] || asset[field] === previous?.[field];
  const changed = fields.filter((field) => isUntyped(field) && next[field] !== (asset[field] || null));
  return Object.fromEntries(changed.map((field) => [field, next[field]]));
}

const AGREES: Record<DecodedField, (typed: string, decoded: string) => boolean> = {
  year: (typed, decoded) => typed === decoded,
  make: (typed, decoded) => makeKey(typed) === makeKey(decoded),
  // Either may carry a trim: "Camry SE", "ProMaster 3500".
  model: (typed, decoded) => looseKey(typed).includes(looseKey(decoded)) || looseKey(decoded).includes(looseKey(typed)),
  // A VIN seldom says whether a hybrid plugs in.
  fuel: (typed, decoded) => typed === decoded || (typed === 'phev' && decoded === 'hybrid'),
};

/** An RV's coach has a make, model and year of its own, and only a vehicle's form shows the fuel. */
const COMPARED_FIELDS: Partial<Record<AssetType, readonly DecodedField[]>> = {
  vehicle: DECODED_FIELDS,
  motorcycle: ['year', 'make', 'model'],
};

/** The fields whose value contradicts the VIN. */
export const vinMismatches = (asset: Described, decoded: DecodedVin): DecodedField[] =>
  (COMPARED_FIELDS[asset.type] ?? []).filter(
    (field) => asset[field] && decoded[field] && !AGREES[field](String(asset[field]), String(decoded[field])),
  );
