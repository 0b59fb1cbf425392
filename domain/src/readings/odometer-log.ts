import { MINUTE_MS, utcDay } from '../common';
import type { Timed } from './odometer';
import type { OdometerSource, TypedOdometer } from './schemas';
import { isInFuture } from './status';

/** One accepted odometer. A log is an asset's entries, oldest first, and the last one that isn't removed counts. */
export interface LogEntry extends Timed<number> {
  id: string;
  source: OdometerSource;
  /** By the phone's clock, while `at` is by the server's. */
  typedAt: string | null;
  /** It stays in the log, so that a late retry can't bring it back. */
  removed: boolean;
}

/** Twice as long as the app waits for a request. */
export const SLOWEST_REQUEST_MS = 2 * MINUTE_MS;
export const MAX_TYPED_ENTRIES = 5000;

const iso = (time: number | string) => new Date(time).toISOString();

/** Entries that a fast server clock put in the future take the phone's time if that has passed, else `fallback`. */
export function redateFutureEntries(log: LogEntry[], now: Date, fallback: string): LogEntry[] {
  const redated = log.map((entry) => {
    if (!isInFuture(entry.at, now)) return entry;
    return { ...entry, at: entry.typedAt !== null && entry.typedAt <= now.toISOString() ? entry.typedAt : fallback };
  });
  return redated.sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}

/** With `sentAt`, a phone's clock is trusted only for how long the figure waited. */
function estimateTimeTyped({ typedAt, sentAt }: TypedOdometer, now: number): string {
  if (!typedAt) return iso(now);
  const waitedMs = (sentAt ? Date.parse(sentAt) : now) - Date.parse(typedAt);
  return iso(Math.max(0, now - Math.max(0, waitedMs)));
}

/**
 * An estimated time is late by its request's travel, so it can't order figures that were typed close together.
 * Those are ordered by the phone's own clock, and the entry's time is moved to fit.
 */
function insertInOrder(log: LogEntry[], entry: LogEntry): LogEntry[] {
  const gaps = log.map(({ typedAt }) =>
    typedAt && entry.typedAt ? Date.parse(typedAt) - Date.parse(entry.typedAt) : Infinity,
  );
  const byTime = log.filter(({ at }) => at <= entry.at).length;
  const first = gaps.map((gap) => gap <= 0 && gap >= -SLOWEST_REQUEST_MS).lastIndexOf(true) + 1;
  const last = gaps.findIndex((gap) => gap > 0 && gap <= SLOWEST_REQUEST_MS);
  const index = Math.min(Math.max(byTime, first), last === -1 ? log.length : last);
  const neighbor = index === byTime ? undefined : log[index < byTime ? index : index - 1];
  return [...log.slice(0, index), { ...entry, at: neighbor?.at ?? entry.at }, ...log.slice(index)];
}

/** Adds a typed odometer. The figure typed last ends up last, in any order of arrival, and a repeat adds nothing. */
export function addTypedEntry(stored: LogEntry[], input: TypedOdometer, now: Date): LogEntry[] {
  const estimate = estimateTimeTyped(input, now.getTime());
  const log = redateFutureEntries(stored, now, estimate);
  const typedAt = input.typedAt ? iso(input.typedAt) : null;
  const id = `typed-${typedAt ? Date.parse(typedAt) : utcDay(now)}-${Math.round(input.odometerKm * 1000)}`;
  const others = log.filter((entry) => entry.id !== id);
  if (typedAt && others.length < log.length) return log;

  // Another server's clock may be a little ahead of this one's. A figure that was just typed still comes after.
  const latestAt = log.at(-1)?.at ?? estimate;
  const justTyped = now.getTime() - Date.parse(estimate) <= SLOWEST_REQUEST_MS;
  const at = justTyped && latestAt > now.toISOString() ? latestAt : estimate;
  const oldest = others.filter(({ source }) => source === 'typed').at(-MAX_TYPED_ENTRIES);
  return insertInOrder(
    others.filter((entry) => entry !== oldest),
    { id, value: input.odometerKm, at, source: 'typed', typedAt, removed: false },
  );
}
