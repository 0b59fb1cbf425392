import { type CarOdometer, applyOdometerReport, type Timed } from './odometer';
import type { ChargingState, MissingReason, OdometerSource, Reading, Signal, TirePosition } from './schemas';
import { SIGNALS, TIRE_POSITIONS } from './signals';
import { isInFuture, withTimes } from './status';

/** `not_charging` is from a car that doesn't say whether it is plugged in. */
export type ReportedCharging = ChargingState | 'not_charging';

type Gauge = 'fuel' | 'battery' | TirePosition;
type CarValues = Partial<Record<Gauge, Timed<number>> & { charging: Timed<ReportedCharging> }>;
type Missing = Partial<Record<Signal, MissingReason>>;

/** One message from a provider, in km, percent and kPa, before its plausibility is checked. */
export interface CarReport {
  /** When the provider sent it. Each value has the time that the car reported it. */
  sentAt: string;
  odometer?: Timed<number>;
  values: CarValues;
  missing: Missing;
}

/** Everything known of one asset's readings. It is stored as JSON. */
export interface ReadingState {
  /** The current odometer, typed or reported. */
  odometer?: Timed<number> & { source: OdometerSource };
  kmPerDay?: number;
  carOdometer?: CarOdometer;
  values?: CarValues;
  /** Dated by `sentAt`, since a value can be older than the message that makes it available again. */
  missing?: Partial<Record<Signal, Timed<MissingReason | null>>>;
}

/** Above any light truck's tire, and below the 699.9 that one maker sends for "no data". */
const MAX_TIRE_KPA = 650;
const MAX_PERCENT = 100;

const keepValues = <Values extends Partial<Record<keyof Values, Timed<unknown>>>>(
  values: Values | undefined,
  keep: (value: Timed<unknown>) => boolean,
) =>
  Object.fromEntries(
    Object.entries<Timed<unknown> | undefined>(values ?? {}).filter(([, value]) => value && keep(value)),
  ) as Values;

const later = <Entry extends { at: string }>(known: Entry | undefined, next: Entry): Entry =>
  known && known.at > next.at ? known : next;

/** Makers send zero for "no data". The signs are four zero tires, or a zero odometer with no tire above zero. */
function withoutPlaceholders({ odometer, values }: CarReport): CarValues {
  const tires = TIRE_POSITIONS.map((position) => values[position]?.value);
  const zeroIsNoData = tires.every((kPa) => kPa === 0) || (odometer?.value === 0 && !tires.some(Boolean));
  return zeroIsNoData ? keepValues(values, ({ value }) => value !== 0) : values;
}

function mergeValues(known: CarValues, reported: CarValues): CarValues {
  const values = { ...known };
  for (const gauge of ['fuel', 'battery', ...TIRE_POSITIONS] as const) {
    const next = reported[gauge];
    const max = gauge === 'fuel' || gauge === 'battery' ? MAX_PERCENT : MAX_TIRE_KPA;
    if (next && next.value >= 0 && next.value <= max) values[gauge] = later(known[gauge], next);
  }
  if (reported.charging) values.charging = later(known.charging, reported.charging);
  return values;
}

function mergeMissing(known: ReadingState['missing'], report: CarReport): ReadingState['missing'] {
  const { fuel, battery, charging, fl, fr, rl, rr } = report.values;
  const given = { odometer: report.odometer, fuel, battery, charging, tires: fl ?? fr ?? rl ?? rr };
  const missing = { ...known };
  for (const signal of SIGNALS) {
    const value = report.missing[signal] ?? null;
    if (value || given[signal]) missing[signal] = later(missing[signal], { value, at: report.sentAt });
  }
  return missing;
}

/** An implausible value never replaces a good one, nor an old value a newer one. */
export function applyReport(state: ReadingState, report: CarReport): ReadingState {
  const before = state.carOdometer ?? {};
  const carOdometer = report.odometer ? applyOdometerReport(before, report.odometer) : before;
  const accepted = carOdometer.accepted === before.accepted ? undefined : carOdometer.accepted;
  return {
    odometer: accepted ? later(state.odometer, { ...accepted, source: 'car' as const }) : state.odometer,
    kmPerDay: state.kmPerDay,
    carOdometer,
    values: mergeValues(state.values ?? {}, withoutPlaceholders(report)),
    missing: mergeMissing(state.missing, report),
  };
}

/** Drops the car's values that a fast server clock put in the future, where they would outrank every later report. */
export function withoutFutureValues(state: ReadingState, now: Date): ReadingState {
  const isPast = ({ at }: Timed<unknown>) => !isInFuture(at, now);
  return {
    ...state,
    carOdometer: keepValues(state.carOdometer, isPast),
    values: keepValues(state.values, isPast),
    missing: keepValues(state.missing, isPast),
  };
}

/** The odometer outlives the link, since warranty and contracts still need it. */
export const withoutLiveValues = ({ odometer, kmPerDay, carOdometer }: ReadingState): ReadingState => ({
  odometer,
  kmPerDay,
  carOdometer: { accepted: carOdometer?.accepted },
});

export function toReading(assetId: string, state: ReadingState, link: Pick<Reading, 'status' | 'trouble'>): Reading {
  const { odometer, values = {} } = state;
  const reasons = SIGNALS.map((signal) => [signal, state.missing?.[signal]?.value]).filter(([, reason]) => reason);
  const missing: Missing = Object.fromEntries(reasons);
  const shown = <Value>(signal: Signal, known: Timed<Value> | undefined) => (missing[signal] ? undefined : known);

  const fuel = shown('fuel', values.fuel);
  const battery = shown('battery', values.battery);
  const charging = shown('charging', values.charging);
  const [fl, fr, rl, rr] = TIRE_POSITIONS.map((at) => shown('tires', values[at]));
  const [oldestTire] = [fl, fr, rl, rr].flatMap((tire) => tire?.at ?? []).sort();
  const times = { odometer: odometer?.at, fuel: fuel?.at, battery: battery?.at, charging: charging?.at };

  const reading: Reading = {
    assetId,
    status: link.status,
    odometerKm: odometer?.value ?? null,
    fuelPct: fuel?.value ?? null,
    batteryPct: battery?.value ?? null,
    ...(charging?.value === 'not_charging'
      ? { charging: null, notCharging: true }
      : { charging: charging?.value ?? null }),
    tires: { fl: fl?.value ?? null, fr: fr?.value ?? null, rl: rl?.value ?? null, rr: rr?.value ?? null },
    recordedAt: null,
    odometerSource: odometer?.source,
    kmPerDay: state.kmPerDay,
    heldOdometerKm: state.carOdometer?.held?.value,
    missing: reasons.length > 0 ? missing : undefined,
    trouble: link.trouble,
  };
  return withTimes(reading, (signal) => (signal === 'tires' ? oldestTire : times[signal]));
}
