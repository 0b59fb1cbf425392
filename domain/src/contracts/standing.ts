import type { Asset } from '../assets/schemas';
import { type Day, daysBetween, plusDays, roundToMetre } from '../common';
import { type Limit, type OutdatedOdometer, outdatedOdometer } from '../limits';
import type { Contract, ContractStatus } from './schemas';
import { contractLimits, contractStatus } from './status';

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
  | { kind: 'past_limit'; limit: Limit }
  | ({ kind: 'waiting' } & Waiting);

export interface ContractStanding {
  status: ContractStatus;
  reason: ContractReason;
  limits: Limit[];
  /** Running, and as near a limit as an expiring factory coverage. */
  endingSoon: boolean;
}

export function waitingLeft(contract: Contract, odometerKm: number | null, today: Day): Waiting | null {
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

function whyExpired(limits: Limit[]): ContractReason {
  const limit = limits.find(({ reached }) => reached);
  if (!limit) return { kind: 'ended_early' };
  return limit.kind === 'time' ? { kind: 'past_end_date' } : { kind: 'past_limit', limit };
}

function activeReason(contract: Contract, odometerKm: number | null, today: Day): ContractReason {
  if (today < contract.startDate) return { kind: 'not_started' };
  const waiting = waitingLeft(contract, odometerKm, today);
  return waiting ? { kind: 'waiting', ...waiting } : { kind: 'running' };
}

/** A contract's status on a day, with its reason and what is left. */
export function contractStanding(contract: Contract, odometerKm: number | null, today: Day): ContractStanding {
  const facts = { ...contract, odometerKm, today };
  const status = contractStatus(facts);
  const limits = contractLimits(facts);
  if (status !== 'active') {
    return { status, reason: status === 'expired' ? whyExpired(limits) : { kind: status }, limits, endingSoon: false };
  }
  const reason = activeReason(contract, odometerKm, today);
  return { status, reason, limits, endingSoon: reason.kind === 'running' && limits.some((limit) => limit.endingSoon) };
}

/** `outdatedOdometer` for a contract. Only an active one's status rests on the odometer. */
export const outdatedContractOdometer = (
  asset: Pick<Asset, 'reading' | 'inServiceDate'>,
  { status, limits }: ContractStanding,
  today: Day,
): OutdatedOdometer | null => (status === 'active' ? outdatedOdometer(asset, limits, today) : null);
