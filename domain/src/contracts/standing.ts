import { type Day, daysBetween, plusDays, roundToMetre } from '../common';
import { EXPIRING_DAYS, EXPIRING_KM } from '../warranty/standing';
import type { Contract, ContractStatus } from './schemas';
import { contractStatus } from './status';

/** What is left of a waiting period. Both parts must pass; a part that has passed is null. */
export interface Waiting {
  daysLeft: number | null;
  /** The odometer reading that ends it. */
  untilKm: number | null;
  /** Null too while the odometer is unknown. */
  kmLeft: number | null;
}

/** Why a contract has its status. Only `running` means that it would pay today. */
export type ContractReason =
  | { kind: 'running' | 'pending' | 'not_started' | 'past_end_date' | 'ended_early' | 'cancelled' }
  | { kind: 'past_limit'; limitKm: number }
  | ({ kind: 'waiting' } & Waiting);

export interface ContractStanding {
  status: ContractStatus;
  reason: ContractReason;
  /** Zero on its last day. */
  daysLeft: number;
  /** Null without a limit or an odometer. */
  kmLeft: number | null;
  /** Shares of the term, from 0 to 1. */
  timeUsed: number;
  distanceUsed: number | null;
  /** The limit that looks set to end it. */
  nearer: 'time' | 'distance';
  /** Running, and as near a limit as an expiring factory coverage. */
  endingSoon: boolean;
}

function waitingLeft(contract: Contract, odometerKm: number | null, today: Day): Waiting | null {
  const period = contract.product?.waitingPeriod;
  if (!period) return null;
  const days = daysBetween(today, plusDays(contract.startDate, period.days));
  // With no odometer on file for its start, all that is certain is that it started at zero or more.
  const startKm = contract.startOdometerKm ?? (odometerKm === null ? null : 0);
  const endKm = period.distanceKm > 0 && startKm !== null ? roundToMetre(startKm + period.distanceKm) : null;
  const untilKm = endKm !== null && (odometerKm === null || odometerKm < endKm) ? endKm : null;
  if (days <= 0 && untilKm === null) return null;
  const kmLeft = untilKm === null || odometerKm === null ? null : roundToMetre(untilKm - odometerKm);
  return { daysLeft: days > 0 ? days : null, untilKm, kmLeft };
}

function reasonFor(status: ContractStatus, contract: Contract, odometerKm: number | null, today: Day): ContractReason {
  if (status === 'cancelled' || status === 'pending') return { kind: status };
  if (status === 'expired') {
    const limitKm = contract.maxOdometerKm;
    if (today > contract.endDate) return { kind: 'past_end_date' };
    return limitKm !== null && (odometerKm ?? 0) > limitKm ? { kind: 'past_limit', limitKm } : { kind: 'ended_early' };
  }
  if (today < contract.startDate) return { kind: 'not_started' };
  const waiting = waitingLeft(contract, odometerKm, today);
  return waiting ? { kind: 'waiting', ...waiting } : { kind: 'running' };
}

const shareUsed = (left: number, whole: number) => Math.min(1, Math.max(0, whole > 0 ? 1 - left / whole : 1));

/** A contract's status on a day, with its reason and what is left. */
export function contractStanding(contract: Contract, odometerKm: number | null, today: Day): ContractStanding {
  const status = contractStatus({ ...contract, odometerKm, today });
  const reason = reasonFor(status, contract, odometerKm, today);
  const daysLeft = daysBetween(today, contract.endDate);
  const { maxOdometerKm } = contract;
  const kmLeft = maxOdometerKm === null || odometerKm === null ? null : roundToMetre(maxOdometerKm - odometerKm);
  const timeUsed = shareUsed(daysLeft, daysBetween(contract.startDate, contract.endDate));
  const distanceUsed =
    kmLeft === null ? null : shareUsed(kmLeft, (maxOdometerKm ?? 0) - (contract.startOdometerKm ?? 0));
  const fewDays = daysLeft <= EXPIRING_DAYS;
  const fewKm = kmLeft !== null && kmLeft <= EXPIRING_KM;
  const byDistance = fewKm === fewDays ? (distanceUsed ?? 0) > timeUsed : fewKm;
  return {
    status,
    reason,
    daysLeft,
    kmLeft,
    timeUsed,
    distanceUsed,
    nearer: byDistance ? 'distance' : 'time',
    endingSoon: reason.kind === 'running' && (fewDays || fewKm),
  };
}
