import {
  type BenefitUse,
  type FieldError,
  fromMinorUnits,
  looseKey,
  toMinorUnits,
  uncountedFields,
} from '@warranty-garage/domain';

import { refuseIfAny } from '../../core/problems';
import type { Db } from '../../models/tables';
import { productsById } from '../products/revisions';

async function benefitsOf(db: Db, contractId: string) {
  const { productId, benefits } = await db
    .selectFrom('contracts')
    .select(['productId', 'benefits'])
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow();
  const [product] = (await productsById(db, [productId])).values();
  const capped = product?.benefits ?? [];
  return { capped, names: [...capped.map(({ name }) => name), ...(JSON.parse(benefits) as string[])] };
}

/** Replaces what a claim used. Each use must name one of the contract's benefits, in any case or spacing. */
export async function recordBenefitUses(
  trx: Db,
  claim: { id: string; contractId: string; lossDate: string },
  uses: BenefitUse[],
): Promise<void> {
  const { names, capped } = await benefitsOf(trx, claim.contractId);
  const errors: FieldError[] = [];
  const named = new Set<string>();
  const rows = uses.map(({ benefit: typed, amount, days, visits }, at) => {
    const benefit = names.find((name) => looseKey(name) === looseKey(typed)) ?? '';
    const field = `benefits.${at}.benefit`;
    if (!benefit)
      errors.push({ field, message: `Name one of the contract’s benefits: ${names.join('; ') || 'it has none'}.` });
    else if (named.has(benefit)) errors.push({ field, message: 'This benefit is named twice.' });
    named.add(benefit);
    for (const missing of uncountedFields({ benefit, amount, days, visits }, capped)) {
      errors.push({ field: `benefits.${at}.${missing}`, message: `Give the ${missing} used: a cap counts it.` });
    }
    const { id: claimId, contractId, lossDate } = claim;
    return { claimId, contractId, lossDate, benefit, amountMinor: toMinorUnits(amount), days, visits };
  });
  refuseIfAny(errors);
  await trx.deleteFrom('benefitUses').where('claimId', '=', claim.id).execute();
  if (rows.length > 0) await trx.insertInto('benefitUses').values(rows).execute();
}

export async function benefitUsesOfClaim(db: Db, claimId: string): Promise<BenefitUse[]> {
  const rows = await db
    .selectFrom('benefitUses')
    .selectAll()
    .where('claimId', '=', claimId)
    .orderBy('benefit')
    .execute();
  return rows.map(({ benefit, amountMinor, days, visits }) => ({
    benefit,
    amount: fromMinorUnits(amountMinor),
    days,
    visits,
  }));
}
