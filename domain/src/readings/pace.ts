import { type Day, daysBetween } from '../common';
import type { OdometerPoint } from './schemas';

const RECENT_DAYS = 180;
/** A shorter span reflects one trip rather than the usual pace. */
const SHORTEST_STRETCH_DAYS = 28;
/** A higher sustained pace can only come from a mistyped odometer. */
export const IMPLAUSIBLE_KM_PER_DAY = 1000;

const isPlausible = (kmPerDay: number) => kmPerDay >= 0 && kmPerDay < IMPLAUSIBLE_KM_PER_DAY;

/** Of two middle values it takes the lower, since a typo that fits the order of readings makes the pace look faster. */
export function medianKmPerDay(slopes: number[]): number | undefined {
  const sorted = new Float64Array(slopes.filter(isPlausible)).sort();
  return sorted[Math.floor((sorted.length - 1) / 2)];
}

/** The Theil-Sen slope of the last six months of readings, given oldest first. One road trip can't move it far. */
export function recentKmPerDay(history: OdometerPoint[]): number | undefined {
  const last = history.at(-1);
  if (!last) return undefined;
  const points = history
    .map(({ day, odometerKm }) => ({ at: daysBetween(last.day, day), odometerKm }))
    .filter(({ at }) => at >= -RECENT_DAYS);
  return medianKmPerDay(
    points.flatMap((a) =>
      points
        .filter((b) => b.at - a.at >= SHORTEST_STRETCH_DAYS)
        .map((b) => (b.odometerKm - a.odometerKm) / (b.at - a.at)),
    ),
  );
}

export function lifetimeKmPerDay({ day, odometerKm }: OdometerPoint, inServiceDate: Day | null): number | undefined {
  const days = inServiceDate === null ? 0 : daysBetween(inServiceDate, day);
  return days >= SHORTEST_STRETCH_DAYS && isPlausible(odometerKm / days) ? odometerKm / days : undefined;
}
