import {
  type ClaimRecord,
  type ClaimStatus,
  type ClaimUpdate,
  claimUpdateErrors,
  isShownToOwner,
  movesFrom,
  stepsOfMove,
  toMinorUnits,
  withPaidAmount,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, refuseIfAny } from '../../core/problems';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { recordBenefitUses } from './benefit-uses';
import { explainTakenNumber, setExternalNumber } from './external-numbers';
import { claimByNumber, lockClaim } from './records';

function stepsOf(
  { claimNumber, status: from }: ClaimRecord,
  { status: to, expectedStatus }: ClaimUpdate,
): ClaimStatus[] {
  if (expectedStatus && expectedStatus !== from) {
    throw conflict('claim_moved', `${claimNumber} is now ${from}, not ${expectedStatus}.`);
  }
  const steps = to ? stepsOfMove(from, to) : [from];
  if (steps) return steps;
  const allowed = movesFrom(from).join(' or ');
  const hint = allowed ? `It can move to ${allowed}.` : 'It can’t move any further.';
  throw conflict('invalid_move', `${claimNumber} is ${from}, so it can’t move to ${to}. ${hint}`);
}

/** Undefined leaves the column as it is. */
const minorOrSame = (amount: number | null | undefined) =>
  typeof amount === 'number' ? toMinorUnits(amount) : undefined;

/** `updateClaim`, inside the caller's transaction. */
export async function updateClaimWithin(
  trx: Db,
  now: Date,
  actor: string,
  claimNumber: string,
  given: ClaimUpdate,
): Promise<ClaimRecord> {
  const claim = await lockClaim(trx, claimNumber, now);
  const update = withPaidAmount(claim, given);
  const steps = stepsOf(claim, update);
  refuseIfAny(claimUpdateErrors(claim, update));
  if (update.externalNumber) await setExternalNumber(trx, claim.claimNumber, update.externalNumber);

  const status = update.status ?? claim.status;
  await trx
    .updateTable('claims')
    .set({
      status,
      approvedMinor: minorOrSame(update.approvedAmount),
      paidMinor: minorOrSame(update.paidAmount),
      authorizationNumber: update.authorizationNumber ?? undefined,
    })
    .where('id', '=', claim.id)
    .execute();
  if (update.benefits) await recordBenefitUses(trx, await claimByNumber(trx, claimNumber), update.benefits);
  const events = steps.map((step, at) => ({
    claimId: claim.id,
    position: claim.events.length + at,
    status: step,
    at: now.toISOString(),
    note: step === status ? (update.note ?? '') : '',
  }));
  if (isShownToOwner(update)) await trx.insertInto('claimEvents').values(events).execute();

  const action = update.status ? 'claim.moved' : 'claim.updated';
  await recordAudit(trx, now, { actor, action, target: claim.claimNumber, details: { from: claim.status, ...update } });
  return claimByNumber(trx, claim.claimNumber);
}

/** Of two people who make the same move, or opposite decisions, the second is refused. */
export function updateClaim(
  ctx: Context,
  actor: string,
  claimNumber: string,
  update: ClaimUpdate,
): Promise<ClaimRecord> {
  return ctx.db
    .transaction()
    .execute((trx) => updateClaimWithin(trx, ctx.now(), actor, claimNumber, update))
    .catch(explainTakenNumber);
}
