import type { Asset } from '../assets/schemas';
import { type Day, daysBetween, localDay } from '../common';
import { lifetimeKmPerDay } from '../readings/pace';
import { timeOf } from '../readings/status';
import { type Limit, limitOfKind } from './limits';

const CURRENT_FOR_DAYS = 30;

export interface OutdatedOdometer {
  odometerKm: number;
  ageDays: number;
  limit: Limit<'distance'>;
  /** Today's odometer at the usual pace. Null when the pace is unknown. */
  estimatedKm: number | null;
  probablyPassed: boolean;
}

/**
 * Whether a running coverage's or contract's status rests on an outdated odometer: one that is over 30 days old, or
 * that the usual pace has since taken past the limit. Null if it does not. It never changes the status itself.
 */
export function outdatedOdometer(
  { reading, inServiceDate }: Pick<Asset, 'reading' | 'inServiceDate'>,
  limits: Limit[],
  today: Day,
): OutdatedOdometer | null {
  const limit = limitOfKind(limits, 'distance');
  const readAt = reading && timeOf(reading, 'odometer');
  if (!limit || limit.current === null || !readAt || limits.some(({ reached }) => reached)) return null;

  const last = { day: localDay(new Date(readAt)), odometerKm: limit.current };
  const ageDays = daysBetween(last.day, today);
  const kmPerDay = reading.kmPerDay ?? lifetimeKmPerDay(last, inServiceDate);
  const estimatedKm = kmPerDay === undefined ? null : last.odometerKm + kmPerDay * ageDays;
  const probablyPassed = estimatedKm !== null && estimatedKm > limit.end;
  // A connected car reports when it is driven, so a few quiet days mean that it is parked.
  const isReporting = reading.status === 'active' && reading.odometerSource !== 'typed';
  const isOutdated = ageDays > CURRENT_FOR_DAYS || (probablyPassed && !isReporting);
  return isOutdated ? { odometerKm: last.odometerKm, ageDays, limit, estimatedKm, probablyPassed } : null;
}

/** Of several coverages or contracts, the first whose limit has probably passed, else the first that is outdated. */
export function firstOutdated<Cover extends { limits: Limit[] }>(
  asset: Pick<Asset, 'reading' | 'inServiceDate'>,
  covers: Cover[],
  today: Day,
): (OutdatedOdometer & { cover: Cover }) | undefined {
  const all = covers.flatMap((cover) => {
    const outdated = outdatedOdometer(asset, cover.limits, today);
    return outdated ? { ...outdated, cover } : [];
  });
  return all.find(({ probablyPassed }) => probablyPassed) ?? all[0];
}
