import { isDeepStrictEqual } from 'node:util';

import type { ProductInput } from '@warranty-garage/domain';
import { type ContactDetails, contactDetails } from '@warranty-garage/domain/products/tiers';

import type { ProductRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { tableColumns } from './coverage-tables';
import { tiersOf } from './tiers';

/** `edition` is the one that it replaces. */
export type Amendment = Pick<ProductRow, 'id' | 'edition' | 'terms'> & Partial<ProductRow>;

/** What gives these details to every revision of a product, and of the tiers that inherit them. */
export async function contactAmendments(
  db: Db,
  code: string,
  details: ContactDetails,
  bases: string[] = [],
): Promise<Amendment[]> {
  // Two products that were published at once can each build on the other.
  if (bases.includes(code)) return [];
  const amendments: Amendment[] = [];
  const revisions = db.selectFrom('products').select(['id', 'edition', 'terms']).where('code', '=', code);
  for (const row of await revisions.orderBy('revision').execute()) {
    const stored = JSON.parse(row.terms) as ProductInput;
    const fields = Object.keys(details) as (keyof ContactDetails)[];
    if (fields.every((field) => isDeepStrictEqual(stored[field], details[field]))) continue;
    const terms = { ...stored, ...details };
    // The table quotes claim steps by their place, so it changes with them.
    amendments.push({ ...row, terms: JSON.stringify(terms), ...(await tableColumns(terms)) });
  }
  for (const tier of await tiersOf(db, code)) {
    const ofTier = { ...details, ...contactDetails(tier.own) };
    amendments.push(...(await contactAmendments(db, tier.code, ofTier, [...bases, code])));
  }
  return amendments;
}
