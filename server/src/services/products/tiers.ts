import { isDeepStrictEqual } from 'node:util';

import type { ProductInput } from '@warranty-garage/domain';
import { buildTier, unknownDrops } from '@warranty-garage/domain/products/tiers';
import { productInputSchema } from '@warranty-garage/domain/schemas';

import { invalid, refuseIfAny } from '../../core/problems';
import type { ProductRow } from '../../models/contracts';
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

const withBase = (base: ProductInput, own: ProductInput) => productInputSchema.parse(buildTier(base, own));

/** A tier's whole terms may be sent back. A field that comes back unchanged stays inherited, if that gives the same terms. */
function withoutInherited(input: ProductInput, base: ProductInput, stored: ProductRow | undefined): ProductInput {
  if (!stored?.ownTerms) return input;
  const [whole, own] = [JSON.parse(stored.terms) as ProductInput, JSON.parse(stored.ownTerms) as ProductInput];
  const wanted = JSON.stringify(withBase(base, input));
  return (Object.keys(input) as (keyof ProductInput)[])
    .filter((field) => isDeepStrictEqual(input[field], whole[field]) && !isDeepStrictEqual(input[field], own[field]))
    .reduce((file, field) => {
      const inheriting = { ...file, [field]: own[field] };
      return JSON.stringify(withBase(base, inheriting)) === wanted ? inheriting : file;
    }, input);
}

/** A product's own terms, and its whole ones. A tier's whole terms include those of its base's newest revision. */
export async function termsToPublish(db: Db, code: string, input: ProductInput) {
  if (!input.basedOn) return { own: input, terms: input };
  const base = await baseTerms(db, input.basedOn, [code]);
  refuseIfAny(unknownDrops(base, input));
  return { own: withoutInherited(input, base, await newestRow(db, code)), terms: withBase(base, input) };
}

/** The products that build directly on one, each with its own part of the terms. */
export async function tiersOf(db: Db, baseCode: string): Promise<{ code: string; own: ProductInput }[]> {
  const rows = await selectNewest(db).select(['code', 'ownTerms']).where('basedOn', '=', baseCode).execute();
  return rows.map(({ code, ownTerms }) => ({ code, own: JSON.parse(ownTerms as string) as ProductInput }));
}
