import { type Day, daysBetween, fromMinorUnits, toMinorUnits } from '../common';
import type { Contract } from './schemas';
import { contractStatus } from './status';

/** In days or km. */
export interface TermUsed {
  used: number;
  total: number;
}

export interface ProRata {
  days: TermUsed;
  /** Null if distance doesn't count, or isn't known. */
  distance: TermUsed | null;
  /** The part of the price that the larger of the two shares has used. */
  earned: number;
  claims: number;
  fee: number;
}

export interface RefundEstimate {
  amount: number;
  price: number;
  /** Null for a full refund. */
  proRata: ProRata | null;
  /** Distance counts and isn't known, so the refund may be less. */
  isUpperBound: boolean;
}

export const usedShare = ({ used, total }: TermUsed): number => (total > 0 ? used / total : 1);

function distanceUsed({ startOdometerKm, maxOdometerKm }: Contract, odometerKm: number | null): TermUsed | null {
  if (startOdometerKm === null || maxOdometerKm === null || odometerKm === null) return null;
  return { used: Math.max(0, odometerKm - startOdometerKm), total: maxOdometerKm - startOdometerKm };
}

/** What cancelling today would refund. Null without a price or a formula, and once the contract has ended. */
export function estimateRefund(contract: Contract, odometerKm: number | null, today: Day): RefundEstimate | null {
  const { startDate, endDate, maxOdometerKm, refundBasis, product } = contract;
  const rule = product?.refundRule;
  const status = contractStatus({ ...contract, odometerKm, today });
  if (!rule || !refundBasis || status === 'cancelled' || status === 'expired') return null;

  const { price, claimsPaid, hasClaims } = refundBasis;
  const days = { used: Math.max(0, daysBetween(startDate, today)), total: daysBetween(startDate, endDate) + 1 };
  if (rule.fullRefundDays > 0 && days.used <= rule.fullRefundDays && !hasClaims) {
    return { amount: price, price, proRata: null, isUpperBound: false };
  }

  const countsDistance = rule.byDistance && maxOdometerKm !== null;
  const distance = countsDistance ? distanceUsed(contract, odometerKm) : null;
  const earned = fromMinorUnits(toMinorUnits(price * Math.max(usedShare(days), distance ? usedShare(distance) : 0)));
  const claims = rule.lessClaims ? claimsPaid : 0;
  return {
    amount: Math.max(0, fromMinorUnits(toMinorUnits(price - earned - claims - rule.fee))),
    price,
    proRata: { days, distance, earned, claims, fee: rule.fee },
    isUpperBound: countsDistance && !distance,
  };
}
