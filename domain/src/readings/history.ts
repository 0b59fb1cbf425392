import { DAY_MS } from '../common';
import { couldFollow, type Timed } from './odometer';
import { IMPLAUSIBLE_KM_PER_DAY, medianKmPerDay, recentKmPerDay } from './pace';
import type { OdometerPoint } from './schemas';

/** The most readings in a row that can be skipped as mistakes. It keeps the search linear. */
const MAX_SKIPPED = 400;
/** About 90,000 km a year. Few owners keep up more. */
const UNUSUAL_KM_PER_DAY = 250;
/** An odometer that is shown rounded, and typed back, can be this much lower. */
const ROUNDING_KM = 1;

/** The best sequence of readings that ends at one reading. */
interface Run<Point> {
  point: Point;
  day: number;
  length: number;
  /** How far its steps are from the usual pace, in km. */
  deviation: number;
  previous?: Run<Point>;
}

/** Whether an owner with this pace is likely to have driven from one figure to the other. */
const likelyFollows = (before: Timed<number>, { value, at }: Timed<number>, kmPerDay: number) =>
  couldFollow(before, { value: value + ROUNDING_KM, at }, Math.max(UNUSUAL_KM_PER_DAY, 2 * kmPerDay));

/** No earlier reading can show that the first is too low, so it is judged by the pace of those after it. */
function withoutDoubtfulFirst<Point extends Timed<number>>(points: Point[]): Point[] {
  const [first, second] = points;
  const last = points.at(-1);
  if (!first || !second || !last) return points;
  const days = (Date.parse(last.at) - Date.parse(second.at)) / DAY_MS;
  return likelyFollows(first, second, (last.value - second.value) / Math.max(1, days)) ? points : points.slice(1);
}

/**
 * The readings, given oldest first, without the likely mistakes: the longest sequence that a vehicle could have driven
 * and that ends at the latest. Of two as long, the one nearer the usual pace wins, then the one with later readings.
 */
export function plausibleHistory<Point extends Timed<number>>(points: Point[]): Point[] {
  const latestKm = points.at(-1)?.value ?? 0;
  const runs = points
    .filter(({ value }) => value <= latestKm)
    .map((point): Run<Point> => ({ point, day: Date.parse(point.at) / DAY_MS, length: 1, deviation: 0 }));
  const slopes = runs.flatMap((to, index) =>
    runs.slice(Math.max(0, index - 2), index).map((from) => (to.point.value - from.point.value) / (to.day - from.day)),
  );
  const kmPerDay = medianKmPerDay(slopes) ?? 0;

  runs.forEach((run, index) => {
    // A run that ends at `at` holds at most `at + 1` readings, so the search can stop early.
    for (let at = index - 1; at >= Math.max(0, index - 1 - MAX_SKIPPED, run.length - 2); at--) {
      const previous = runs[at] as Run<Point>;
      const length = previous.length + 1;
      if (length < run.length || !couldFollow(previous.point, run.point, IMPLAUSIBLE_KM_PER_DAY)) continue;
      const expectedKm = previous.point.value + kmPerDay * (run.day - previous.day);
      const deviation = previous.deviation + Math.abs(run.point.value - expectedKm);
      if (length > run.length || deviation < run.deviation) Object.assign(run, { length, deviation, previous });
    }
  });

  const kept: Point[] = [];
  for (let run = runs.at(-1); run; run = run.previous) kept.push(run.point);
  return withoutDoubtfulFirst(kept.reverse());
}

/** The last believable reading of each UTC day. */
export function dailyHistory(points: Timed<number>[]): OdometerPoint[] {
  const byDay = new Map(plausibleHistory(points).map(({ at, value }) => [at.slice(0, 'YYYY-MM-DD'.length), value]));
  return Array.from(byDay, ([day, odometerKm]) => ({ day, odometerKm }));
}

/** A reading's `kmPerDay`. */
export function usualKmPerDay(points: Timed<number>[]): number | undefined {
  const kmPerDay = recentKmPerDay(dailyHistory(points));
  return kmPerDay === undefined ? undefined : Math.round(kmPerDay * 100) / 100;
}

/**
 * Whether to question a typed figure: it is lower than the last reading, or further on than the owner usually drives.
 * A figure that corrects a doubtful reading is not questioned. `known` is oldest first.
 */
export function isDoubtfulOdometer(known: Timed<number>[], typed: Timed<number>, kmPerDay = 0): boolean {
  const follows = (before: Timed<number> | undefined, after: Timed<number>) =>
    !before || likelyFollows(before, after, kmPerDay);
  let trusted: Timed<number> | undefined;
  known.forEach((reading, index) => {
    if (follows(trusted, reading) || follows(known[index - 1], reading)) trusted = reading;
  });
  return !follows(trusted, typed) && !follows(known.at(-1), typed);
}
