import { type Day, daysBetween, type DistanceUnit, fromKm, plusMonths, roundToMetre, toKm } from '../common';

export const EXPIRING_DAYS = 60;
export const EXPIRING_KM = 1600;

export type CoverageStatus = 'active' | 'expiring' | 'expired' | 'unknown';

export interface CoverageFacts {
  inServiceDate: Day | null;
  months: number;
  distanceKm: number | null;
  odometerKm: number | null;
  today: Day;
}

export interface CoverageStanding {
  status: CoverageStatus;
  endDate: Day | null;
  daysLeft: number | null;
  kmLeft: number | null;
}

const within = (left: number | null, limit: number) => left !== null && left <= limit;

function statusOf(daysLeft: number | null, kmLeft: number | null): CoverageStatus {
  if (within(daysLeft, 0) || within(kmLeft, 0)) return 'expired';
  if (daysLeft === null) return 'unknown';
  return within(daysLeft, EXPIRING_DAYS) || within(kmLeft, EXPIRING_KM) ? 'expiring' : 'active';
}

/** What is left of one factory coverage. The first limit reached ends it. */
export function coverageStanding({
  inServiceDate,
  months,
  distanceKm,
  odometerKm,
  today,
}: CoverageFacts): CoverageStanding {
  const endDate = inServiceDate === null ? null : plusMonths(inServiceDate, months);
  const daysLeft = endDate === null ? null : daysBetween(today, endDate);
  const kmLeft = distanceKm === null || odometerKm === null ? null : roundToMetre(distanceKm - odometerKm);
  return { status: statusOf(daysLeft, kmLeft), endDate, daysLeft, kmLeft };
}

/** A limit is stored rounded down to whole km. This undoes that for showing it, so that 20,000 mi never reads 19,999. */
export function limitAsWrittenKm(distanceKm: number, unit: DistanceUnit): number {
  const nextWhole = toKm(Math.ceil(fromKm(distanceKm, unit)), unit);
  return Math.floor(nextWhole) === distanceKm ? nextWhole : distanceKm;
}
