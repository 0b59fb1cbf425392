import type { FieldError } from '../common';
import { type BilledClaim, claimBill, withdrawalOf } from './bill';
import { TRACKED_FIELDS } from './fields';
import { wasApproved } from './progress';
import type { ClaimChange, ClaimRecord, ClaimUpdate } from './schemas';

type Settled = Pick<ClaimRecord, 'events' | 'approvedAmount' | 'paidAmount' | 'benefits'>;

const SETTLEMENT_FIELDS = ['approvedAmount', 'paidAmount', 'authorizationNumber', 'benefits'] as const;

/** These qualify an update, and are not one by themselves. */
const MODIFIERS = ['expectedStatus', 'overLimit'];

/** Whether an update cuts an approval to nothing. One that was for no money is cut by an empty list of benefits. */
export function isWithdrawal(claim: Settled, { approvedAmount, benefits }: ClaimUpdate): boolean {
  if (!wasApproved(claim) || approvedAmount !== 0 || benefits?.length) return false;
  return claim.approvedAmount !== 0 || (!!benefits && !withdrawalOf(claim));
}

/** A payment without an amount is of what was approved, unless one is recorded already. A withdrawal uses no benefit. */
export function withDefaults(claim: Settled, given: ClaimUpdate): ClaimUpdate {
  const update = isWithdrawal(claim, given) ? { ...given, benefits: [] } : given;
  if (update.status !== 'paid' || claim.paidAmount) return update;
  return { ...update, paidAmount: update.paidAmount ?? update.approvedAmount ?? claim.approvedAmount };
}

function missingNote(claim: Settled, update: ClaimUpdate): string | undefined {
  if (update.note) return undefined;
  if (update.status === 'denied') return 'A denial needs a reason.';
  return isWithdrawal(claim, update) ? 'Give the reason for cutting the approval to nothing.' : undefined;
}

/** What is wrong with an update whose move, if it has one, is allowed. */
export function claimUpdateErrors(claim: Settled, update: ClaimUpdate): FieldError[] {
  if (Object.entries(update).every(([field, value]) => MODIFIERS.includes(field) || (value ?? '') === '')) {
    return [{ field: 'status', message: 'Give a status, a note or an amount.' }];
  }
  const noteProblem = missingNote(claim, update);
  if (noteProblem) return [{ field: 'note', message: noteProblem }];
  if (update.status !== 'approved' && !wasApproved(claim)) {
    // An office's spreadsheet holds 0 where nothing was approved.
    const given = SETTLEMENT_FIELDS.filter((field) => update[field]);
    return given.map((field) => ({ field, message: 'Only an approved claim has this.' }));
  }
  const approved = update.approvedAmount ?? claim.approvedAmount ?? Infinity;
  const overpaid = (update.paidAmount ?? claim.paidAmount ?? 0) > approved;
  return overpaid ? [{ field: 'paidAmount', message: `This is more than the ${approved} that is approved.` }] : [];
}

/** Refuses a bill whose parts come to more than the repair. */
export function billErrors(claim: BilledClaim): FieldError[] {
  const bill = claimBill(claim);
  if (!bill || bill.ownerPays === null || bill.ownerPays >= (bill.deductible ?? 0)) return [];
  const parts = `The plan’s ${bill.planPays}${bill.deductible ? ` plus the deductible of ${bill.deductible}` : ''}`;
  return [{ field: 'repairTotal', message: `${parts} is more than the repair’s total of ${bill.repairTotal}.` }];
}

/** A request stands until the owner replies, or the claim is decided, paid or closed. */
function waitingAfter(claim: ClaimRecord, { status, waitingOn }: ClaimUpdate): ClaimRecord['waitingOn'] {
  if ((status ?? claim.status) === 'closed') return null;
  return waitingOn ?? (status && status !== 'in_review' ? 'staff' : claim.waitingOn);
}

/** The claim's own fields after an update. Its events and benefits are left as they were. */
export const applyUpdate = (claim: ClaimRecord, update: ClaimUpdate): ClaimRecord => ({
  ...claim,
  ...Object.fromEntries(TRACKED_FIELDS.map((field) => [field, update[field] ?? claim[field]])),
  status: update.status ?? claim.status,
  waitingOn: waitingAfter(claim, update),
});

export function claimChanges(before: ClaimRecord, after: ClaimRecord): ClaimChange[] {
  const amountOf = ({ benefits }: ClaimRecord, name: string) =>
    benefits?.find(({ benefit }) => benefit === name)?.amount || null;
  const names = new Set([before, after].flatMap(({ benefits = [] }) => benefits.map(({ benefit }) => benefit)));
  const pairs: ClaimChange[] = [
    ...TRACKED_FIELDS.map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null })),
    ...[...names].map((benefit) => ({
      field: 'benefit' as const,
      benefit,
      from: amountOf(before, benefit),
      to: amountOf(after, benefit),
    })),
  ];
  return pairs.filter(({ from, to }) => from !== to);
}
