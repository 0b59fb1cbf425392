import { MINUTE_MS } from '../common';
import type { Reading, Signal, TirePosition } from './schemas';
import { SIGNALS, TIRE_POSITIONS } from './signals';

const LOW_TIRE_KPA = 200;
const STALE_AFTER_MS = 15 * MINUTE_MS;
const CLOCK_DRIFT_MS = 2 * MINUTE_MS;

/** A missing value is unknown, never low; a reported zero is a flat tire. */
export const isLowTire = (kPa: number | null): boolean => kPa !== null && kPa < LOW_TIRE_KPA;

export const lowTires = (reading: Reading): TirePosition[] =>
  TIRE_POSITIONS.filter((at) => isLowTire(reading.tires[at]));

export const isStale = (at: string, now: Date): boolean => now.getTime() - Date.parse(at) > STALE_AFTER_MS;

/** Only a wrong clock gives such a time. */
export const isInFuture = (at: string, now: Date): boolean => Date.parse(at) - now.getTime() > CLOCK_DRIFT_MS;

export const emptyReading = (assetId: string): Reading => ({
  assetId,
  status: null,
  odometerKm: null,
  fuelPct: null,
  batteryPct: null,
  charging: null,
  tires: { fl: null, fr: null, rl: null, rr: null },
  recordedAt: null,
});

function hasValue({ odometerKm, fuelPct, batteryPct, charging, notCharging, tires }: Reading, signal: Signal): boolean {
  if (signal === 'tires') return TIRE_POSITIONS.some((at) => tires[at] !== null);
  if (signal === 'charging' && notCharging) return true;
  return { odometer: odometerKm, fuel: fuelPct, battery: batteryPct, charging }[signal] !== null;
}

/** When the car reported a value, or the owner typed it. */
export const timeOf = (reading: Reading, signal: Signal): string | null =>
  hasValue(reading, signal) ? (reading.earlier?.[signal] ?? reading.recordedAt) : null;

export const newest = (times: (string | null | undefined)[]): string | null =>
  times.reduce<string | null>((latest, at) => (at && (latest === null || at > latest) ? at : latest), null);

/** A typed odometer says nothing of whether the car is reporting. */
export const lastReportedAt = (reading: Reading): string | null =>
  newest(
    SIGNALS.filter((signal) => signal !== 'odometer' || reading.odometerSource !== 'typed').map((signal) =>
      timeOf(reading, signal),
    ),
  );

/** Folds the times into their compact form: the newest once, and only the others by name. */
export function withTimes(reading: Reading, timeFor: (signal: Signal) => string | null | undefined): Reading {
  const recordedAt = newest(SIGNALS.map(timeFor));
  const older = SIGNALS.map((signal) => [signal, timeFor(signal)]).filter(([, at]) => at && at !== recordedAt);
  return { ...reading, recordedAt, earlier: older.length > 0 ? Object.fromEntries(older) : undefined };
}

/** What the reading becomes once a typed odometer arrives, so the app can show one that is still queued. */
export function withTypedOdometer(reading: Reading, odometerKm: number, typedAt: string, now: Date): Reading {
  const knownAt = timeOf(reading, 'odometer');
  if (knownAt !== null && typedAt < knownAt && !isInFuture(knownAt, now)) return reading;
  return withTimes({ ...reading, odometerKm, odometerSource: 'typed' }, (signal) =>
    signal === 'odometer' ? typedAt : timeOf(reading, signal),
  );
}
