import { type Day, daysBetween, localDay, plusDays } from '../common';
import type { LimitKind } from '../limits';
import { lifetimeKmPerDay, recentKmPerDay } from '../readings/pace';
import type { OdometerPoint, Reading } from '../readings/schemas';
import { timeOf } from '../readings/status';
import type { RatedCoverage } from './badge';

/** A last reading older than this says too little about today. */
const OLDEST_READING_DAYS = 365;

export interface Pace {
  kmPerDay: number;
  basis: 'recent' | 'lifetime';
  /** The reading that the pace runs on from. */
  from: OdometerPoint;
}

/** The history, ending in the current reading. A cached history lags one that was just typed or corrected. */
export function endingInReading(history: OdometerPoint[], reading: Reading | null): OdometerPoint[] {
  const at = reading && timeOf(reading, 'odometer');
  const odometerKm = reading?.odometerKm ?? null;
  if (at === null || odometerKm === null) return [];
  const day = localDay(new Date(at));
  return [...history.filter((point) => point.day < day && point.odometerKm <= odometerKm), { day, odometerKm }];
}

/** How far the asset goes in a day: lately, else on average since it went into service. `history` is oldest first. */
export function drivingPace(history: OdometerPoint[], inServiceDate: Day | null, today: Day): Pace | null {
  const from = history.at(-1);
  if (!from || daysBetween(from.day, today) > OLDEST_READING_DAYS) return null;
  const recent = recentKmPerDay(history);
  if (recent !== undefined) return { kmPerDay: recent, basis: 'recent', from };
  const lifetime = lifetimeKmPerDay(from, inServiceDate);
  return lifetime === undefined ? null : { kmPerDay: lifetime, basis: 'lifetime', from };
}

export const projectedKm = ({ kmPerDay, from }: Pace, day: Day): number =>
  from.odometerKm + kmPerDay * daysBetween(from.day, day);

export interface CoverageForecast {
  limit: LimitKind;
  /** Before today when the last reading is old enough that the limit has probably been passed. */
  endDate: Day;
  /** How long before the time limit. */
  daysEarly: number;
}

/** Which limit of a running coverage comes first, and when. It is an estimate, and never changes the status. */
export function forecastCoverage(
  { status, endDate, distanceKm }: Pick<RatedCoverage, 'status' | 'endDate' | 'distanceKm'>,
  pace: Pace | null,
): CoverageForecast | null {
  if (pace === null || status === 'expired' || endDate === null || distanceKm === null) return null;
  const daysToTimeLimit = daysBetween(pace.from.day, endDate);
  const daysToDistanceLimit = Math.ceil((distanceKm - pace.from.odometerKm) / pace.kmPerDay);
  if (!(daysToDistanceLimit > 0)) return null;
  if (daysToDistanceLimit >= daysToTimeLimit) return { limit: 'time', endDate, daysEarly: 0 };
  return {
    limit: 'distance',
    endDate: plusDays(pace.from.day, daysToDistanceLimit),
    daysEarly: daysToTimeLimit - daysToDistanceLimit,
  };
}
