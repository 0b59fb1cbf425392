import {
  type BenefitUse,
  benefitUseErrors,
  type ClaimRecord,
  contractBenefits,
  countedAmount,
  looseKey,
  toMinorUnits,
} from '@warranty-garage/domain';

import { refuseIfAny } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ledgerOf } from './ledger';

async function ledgerOfClaim(db: Db, { contractId }: ClaimRecord) {
  return ledgerOf(
    db,
    await db.selectFrom('contracts').selectAll().where('id', '=', contractId).executeTakeFirstOrThrow(),
  );
}

/** Replaces what a claim used. */
export async function recordBenefitUses(trx: Db, claim: ClaimRecord, uses: BenefitUse[]): Promise<void> {
  const { terms } = await ledgerOfClaim(trx, claim);
  refuseIfAny(benefitUseErrors(terms, { ...claim, claimId: claim.id, amount: countedAmount(claim), uses }));
  const names = new Map(contractBenefits(terms).map(({ name }) => [looseKey(name), name]));
  const rows = uses.map(({ benefit, amount, ...counts }) => ({
    ...counts,
    claimId: claim.id,
    benefit: names.get(looseKey(benefit)) ?? benefit,
    amountMinor: toMinorUnits(amount),
  }));
  await trx.deleteFrom('benefitUses').where('claimId', '=', claim.id).execute();
  if (rows.length > 0) await trx.insertInto('benefitUses').values(rows).execute();
}

export async function benefitUsesOfClaim(db: Db, claim: ClaimRecord): Promise<BenefitUse[]> {
  return (await ledgerOfClaim(db, claim)).ledger.find(({ claimId }) => claimId === claim.id)?.uses ?? [];
}
