import {
  applyUpdate,
  benefitUseErrors,
  billedAmount,
  billErrors,
  claimChanges,
  claimErrors,
  type ClaimEvent,
  type ClaimRecord,
  type ClaimStatus,
  type ClaimUpdate,
  claimUpdateErrors,
  countedAmount,
  denialOf,
  type ExceededCap,
  exceededCaps,
  type FieldError,
  isWithdrawal,
  latestDayAnywhere,
  type LedgerEntry,
  matchUse,
  movesFrom,
  stepsOfMove,
  wasApproved,
  withDefaults,
  withdrawalOf,
} from '@warranty-garage/domain';

import { conflict, refuseIfAny } from '../../core/problems';
import type { ContractLedger } from './ledger';
import { toClaimBenefits } from './records';

export const OVER_LIMIT = 'over_limit';

export interface UpdatePlan {
  update: ClaimUpdate;
  /** The claim as it will be. */
  next: ClaimRecord;
  /** The events to add. A private note or an external number alone adds none. */
  events: ClaimEvent[];
  /** Its new place in the ledger, once it is approved. */
  entry: LedgerEntry | undefined;
}

function stepsOf(
  { claimNumber, status: from }: ClaimRecord,
  { status: to, expectedStatus, waitingOn }: ClaimUpdate,
): ClaimStatus[] {
  if (expectedStatus && expectedStatus !== from) {
    throw conflict('claim_moved', `${claimNumber} is now ${from}, not ${expectedStatus}.`);
  }
  if (waitingOn === 'owner' && (to ?? from) === 'closed') {
    throw conflict('claim_closed', 'The owner can’t reply to a closed claim. Open a follow-up claim instead.');
  }
  const steps = to ? stepsOfMove(from, to) : [from];
  if (steps) return steps;
  const allowed = movesFrom(from).join(' or ');
  const hint = allowed ? `It can move to ${allowed}.` : 'It can’t move any further.';
  throw conflict('invalid_move', `${claimNumber} is ${from}, so it can’t move to ${to}. ${hint}`);
}

/** A corrected date or odometer must be within the term, unless the claim is denied, perhaps for that reason. */
function correctionErrors(
  next: ClaimRecord,
  update: ClaimUpdate,
  { contract }: ContractLedger,
  now: Date,
): FieldError[] {
  const today = latestDayAnywhere(now);
  const term = denialOf(next) ? { startDate: next.lossDate, endDate: today, maxOdometerKm: null } : contract;
  const corrected = (['lossDate', 'odometerKm'] as const).filter((field) => (update[field] ?? null) !== null);
  return claimErrors(next, { ...term, kind: null, hasOdometer: false, today }).filter(({ field }) =>
    corrected.some((name) => name === field),
  );
}

function describeExcess({ benefit, unit, per, limit, used }: ExceededCap, currency: string): string {
  const figure = (value: number) => (unit === 'money' ? `${value.toFixed(2)} ${currency}` : `${value} ${unit}`);
  return `${benefit} is limited to ${figure(limit)} per ${per}, and this would make it ${figure(used)}.`;
}

function ledgerEntry(
  next: ClaimRecord,
  update: ClaimUpdate,
  withdrawn: boolean,
  { terms, entries }: ContractLedger,
): LedgerEntry {
  const recorded = entries.find(({ claimId }) => claimId === next.id)?.uses ?? [];
  const uses = update.benefits?.map((use) => matchUse(terms, use) ?? use) ?? recorded;
  const entry = { claimId: next.id, lossDate: next.lossDate, amount: countedAmount(next), withdrawn, uses };
  const inFull = { ...entry, amount: billedAmount(next) };
  if (update.benefits) refuseIfAny(benefitUseErrors(terms, inFull));
  // A part payment doesn't let an approval past a cap.
  const exceeded = update.overLimit ? [] : exceededCaps(terms, entries, update.approvedAmount ? inFull : entry);
  if (exceeded.length === 0) return entry;
  const excesses = exceeded.map((cap) => describeExcess(cap, next.currency));
  throw conflict(OVER_LIMIT, `${excesses.join(' ')} Lower it, or allow it with --over-limit (overLimit in the API).`);
}

/** Checks an update against every rule, and works out its result. It writes nothing, and throws a refusal. */
export function planUpdate(claim: ClaimRecord, given: ClaimUpdate, ledger: ContractLedger, now: Date): UpdatePlan {
  const update = withDefaults(claim, given);
  const steps = stepsOf(claim, update).map((status) => ({ status, at: now.toISOString(), note: '' }));
  refuseIfAny(claimUpdateErrors(claim, update));

  const next = { ...applyUpdate(claim, update), events: [...claim.events, ...steps] };
  refuseIfAny(correctionErrors(next, update, ledger, now));
  const withdraws = isWithdrawal(claim, update);
  const entry = wasApproved(next) ? ledgerEntry(next, update, withdraws || !!withdrawalOf(next), ledger) : undefined;
  if (entry) next.benefits = toClaimBenefits({ ...entry, amount: billedAmount(next) }, ledger.productKind);
  if (!withdraws) refuseIfAny(billErrors(next));

  // A use that only shrank with the claim's amount is not listed as a change of its own.
  const changes = claimChanges(claim, update.benefits ? next : { ...next, benefits: claim.benefits });
  const content: Partial<ClaimEvent> = {
    note: update.note ?? '',
    ...(withdraws && { kind: 'withdrawal' }),
    ...(update.waitingOn === 'owner' && { asksOwner: true }),
    ...(changes.length > 0 && { changes }),
  };
  const startsWaiting = next.waitingOn === 'owner' && claim.waitingOn !== 'owner';
  const isShown = update.status || update.note || startsWaiting || changes.length > 0;
  const events = isShown ? steps.map((step) => (step.status === next.status ? { ...step, ...content } : step)) : [];
  return { update, next, events, entry };
}
