import { couldFollow, type Timed } from './odometer';

type Point = Timed<number>;

interface Run {
  point: Point;
  before: Run | undefined;
}

/** The longest run that never goes down, by patience sorting. Among equally long runs, later points win. */
function longestRise(points: Point[]): Run | undefined {
  const ends: Run[] = [];
  for (const point of points) {
    let [low, high] = [0, ends.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((ends[middle] as Run).point.value <= point.value) low = middle + 1;
      else high = middle;
    }
    ends[low] = { point, before: ends[low - 1] };
  }
  return ends.at(-1);
}

/**
 * Leaves out the points, given oldest first, that the latest one shows to be mistakes. Nothing is deleted for good,
 * so when the latest is itself a typo, correcting it brings the rest back.
 */
export function believableHistory(points: Point[]): Point[] {
  const latest = points.at(-1);
  if (!latest) return [];
  const kept: Point[] = [];
  for (let run = longestRise(points.filter(({ value }) => value <= latest.value)); run; run = run.before) {
    if (couldFollow(run.point, kept.at(-1) ?? latest)) kept.push(run.point);
  }
  return kept.reverse();
}
