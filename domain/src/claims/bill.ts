import { addMoney, sumInUnit } from '../products/benefits';
import { wasApproved } from './progress';
import type { ClaimBenefit, ClaimEvent, ClaimRecord, Payee } from './schemas';

type Amounts = Pick<ClaimRecord, 'status' | 'approvedAmount' | 'paidAmount'>;

export type BilledClaim = Amounts & Pick<ClaimRecord, 'events' | 'repairTotal' | 'deductible' | 'payee' | 'benefits'>;

/** Who pays what. A figure that staff have not recorded is null, and is never estimated. */
export interface ClaimBill {
  repairTotal: number | null;
  /** Toward the repair, so without the extras. */
  planPays: number | null;
  ownerPays: number | null;
  deductible: number | null;
  payee: Payee | null;
  /** Rental, towing and the like. */
  extras: ClaimBenefit[];
  isPaid: boolean;
}

/** What a claim counts against a cap: what was paid, else what was approved. A zero before the payment is no payment. */
export function countedAmount({ status, approvedAmount, paidAmount }: Amounts): number | null {
  return (status === 'approved' ? paidAmount || null : paidAmount) ?? approvedAmount;
}

/** All that the plan pays. Until the claim is paid, a part payment doesn't lower it. */
export const billedAmount = (claim: Amounts): number | null =>
  (claim.status === 'approved' ? claim.approvedAmount : null) ?? countedAmount(claim);

/** The event that cut an approval to nothing, whose note is the reason. A new amount reinstates the approval. */
export const withdrawalOf = (claim: Pick<ClaimRecord, 'events' | 'approvedAmount'>): ClaimEvent | undefined =>
  claim.approvedAmount === 0 ? claim.events.filter(({ kind }) => kind === 'withdrawal').at(-1) : undefined;

/** Null unless the claim's approval stands. */
export function claimBill(claim: BilledClaim): ClaimBill | null {
  if (!wasApproved(claim) || withdrawalOf(claim)) return null;
  const { repairTotal = null, deductible = null, payee = null, benefits = [] } = claim;
  const isPaid = claim.status !== 'approved';
  const amount = billedAmount(claim);
  const extras = benefits.filter(({ extra }) => extra);
  const planPays = amount === null ? null : addMoney(amount, -sumInUnit(extras, 'money'));
  const ownerPays = repairTotal === null || planPays === null ? null : addMoney(repairTotal, -planPays);
  return { repairTotal, planPays, ownerPays, deductible, payee, extras, isPaid };
}
