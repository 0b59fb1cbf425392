import { type Day, type DistanceUnit, fromKm, plusMonths, toKm } from '../common';
import { type Limit, limitOfKind, measureLimits } from '../limits/limits';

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

/** Without an in-service date, the time limit is left out. */
export function coverageLimits({ inServiceDate, months, distanceKm, odometerKm, today }: CoverageFacts): Limit[] {
  return measureLimits(
    {
      time:
        inServiceDate === null
          ? null
          : { start: inServiceDate, end: plusMonths(inServiceDate, months), current: today },
      distance: distanceKm === null ? null : { start: 0, end: distanceKm, current: odometerKm, roundedDown: true },
    },
    'exclusive',
  );
}

function statusOf(limits: Limit[]): CoverageStatus {
  if (limits.some(({ reached }) => reached)) return 'expired';
  if (!limitOfKind(limits, 'time')) return 'unknown';
  return limits.some(({ endingSoon }) => endingSoon) ? 'expiring' : 'active';
}

export function standingFromLimits(limits: Limit[]): CoverageStanding {
  const time = limitOfKind(limits, 'time');
  const kmLeft = limitOfKind(limits, 'distance')?.left ?? null;
  return { status: statusOf(limits), endDate: time?.end ?? null, daysLeft: time?.left ?? null, kmLeft };
}

/** What is left of one factory coverage. The first limit reached ends it. */
export const coverageStanding = (facts: CoverageFacts): CoverageStanding => standingFromLimits(coverageLimits(facts));

/** A limit is stored rounded down to whole km. This undoes that for showing it, so that 20,000 mi never reads 19,999. */
export function limitAsWrittenKm(distanceKm: number, unit: DistanceUnit): number {
  const nextWhole = toKm(Math.ceil(fromKm(distanceKm, unit)), unit);
  return Math.floor(nextWhole) === distanceKm ? nextWhole : distanceKm;
}
