import { type BenefitUse, type ClaimRecord, type ClaimUpdate, toMinorUnits } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { explainTakenNumber, setExternalNumber } from './external-numbers';
import { type ContractLedger, lockLedgers } from './ledger';
import { appendEvents, hasNumber, lockClaim } from './records';
import { planUpdate, type UpdatePlan } from './update-plan';

const toMinor = (amount: number | null = null) => (amount === null ? null : toMinorUnits(amount));

async function replaceBenefitUses(trx: Db, claimId: string, uses: BenefitUse[]): Promise<void> {
  const rows = uses.map(({ benefit, amount, days, visits, tires = null }) => ({
    claimId,
    benefit,
    amountMinor: toMinorUnits(amount),
    days,
    visits,
    tires,
  }));
  await trx.deleteFrom('benefitUses').where('claimId', '=', claimId).execute();
  if (rows.length > 0) await trx.insertInto('benefitUses').values(rows).execute();
}

const saveFields = (trx: Db, claim: ClaimRecord) =>
  trx
    .updateTable('claims')
    .set({
      status: claim.status,
      lossDate: claim.lossDate,
      odometerKm: claim.odometerKm,
      approvedMinor: toMinor(claim.approvedAmount),
      paidMinor: toMinor(claim.paidAmount),
      repairTotalMinor: toMinor(claim.repairTotal),
      deductibleMinor: toMinor(claim.deductible),
      payee: claim.payee,
      authorizationNumber: claim.authorizationNumber,
      waitingOnOwner: claim.waitingOn === 'owner' ? 1 : 0,
    })
    .where('id', '=', claim.id)
    .execute();

/** `updateClaim`, in a transaction that has locked the contract's ledger. A refusal comes before any write. */
export async function updateClaimWithin(
  trx: Db,
  { now, actor, ledger }: { now: Date; actor: string; ledger: ContractLedger },
  claimNumber: string,
  given: ClaimUpdate,
): Promise<UpdatePlan> {
  const claim = await lockClaim(trx, claimNumber);
  const plan = planUpdate(claim, given, ledger, now);
  const { update, next, events, entry } = plan;
  if (update.externalNumber) await setExternalNumber(trx, claim.claimNumber, update.externalNumber);
  if (update.benefits && entry) await replaceBenefitUses(trx, claim.id, entry.uses);
  await saveFields(trx, next);
  await appendEvents(trx, claim, events);

  // A private note is kept only here, in the audit trail, which no owner's route reads.
  const action = update.status ? 'claim.moved' : 'claim.updated';
  const details = { from: claim.status, ...update, ...(update.lossDate && { formerLossDate: claim.lossDate }) };
  await recordAudit(trx, now, { actor, action, target: claim.claimNumber, details });
  return plan;
}

/** Of two people who make the same move, or spend the same last dollar of a cap, the second is refused. */
export function updateClaim(ctx: Context, actor: string, claimNumber: string, update: ClaimUpdate): Promise<string> {
  const updated = ctx.db.transaction().execute(async (trx) => {
    const claim = trx.selectFrom('claims').select('contractId').where(hasNumber(claimNumber));
    const { contractId } = found(await claim.executeTakeFirst(), 'claim');
    const ledger = found((await lockLedgers(trx, [contractId])).get(contractId), 'contract');
    return (await updateClaimWithin(trx, { now: ctx.now(), actor, ledger }, claimNumber, update)).next.claimNumber;
  });
  return updated.catch(explainTakenNumber);
}
