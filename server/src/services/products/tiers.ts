import type { ProductInput } from '@warranty-garage/domain';
import { buildTier, unknownDrops } from '@warranty-garage/domain/products/tiers';
import { productInputSchema } from '@warranty-garage/domain/schemas';

import { invalid, refuseIfAny } from '../../core/problems';
import type { Db } from '../../models/tables';
import { newestRow, selectNewest } from './revisions';

/** `tiers` are the codes that would build on it. */
async function baseTerms(db: Db, code: string, tiers: string[]): Promise<ProductInput> {
  const refusal = (message: string) => invalid([{ field: 'basedOn', message }]);
  if (tiers.includes(code)) throw refusal(`${code} would build on itself.`);
  const row = await newestRow(db, code);
  if (!row) throw refusal(`No product has the code ${code}. Publish it first.`);
  const terms = JSON.parse(row.terms) as ProductInput;
  if (terms.basedOn) await baseTerms(db, terms.basedOn, [...tiers, code]);
  return terms;
}

/** A product's whole terms. A tier's include those of its base's newest revision. */
export async function wholeTerms(db: Db, code: string, input: ProductInput): Promise<ProductInput> {
  if (!input.basedOn) return input;
  const base = await baseTerms(db, input.basedOn, [code]);
  refuseIfAny(unknownDrops(base, input));
  return productInputSchema.parse(buildTier(base, input));
}

/** The products that build directly on one, each with its own part of the terms. */
export async function tiersOf(db: Db, baseCode: string): Promise<{ code: string; own: ProductInput }[]> {
  const rows = await selectNewest(db).select(['code', 'ownTerms']).where('basedOn', '=', baseCode).execute();
  return rows.map(({ code, ownTerms }) => ({ code, own: JSON.parse(ownTerms as string) as ProductInput }));
}
