import { DAY_MS, utcDay } from '../common';
import { MAX_ODOMETER_KM } from '../common/fields';

/** `at` is an ISO instant in UTC, so times compare as text. */
export interface Timed<Value> {
  value: Value;
  at: string;
}

/** The odometer that the car reported. Typed values are kept apart, so a typo never invalidates a report. */
export interface CarOdometer {
  accepted?: Timed<number>;
  /** The first of a run of doubtful reports. */
  held?: Timed<number>;
}

const JUMP_ALLOWANCE_KM = 1000;
/** 200 km an hour. */
const TOP_SPEED_KM_PER_DAY = 4800;
const ROAD_TRIP_KM = 3000;

/**
 * Whether a car could have been driven from one figure to a later one in the time between them.
 * `kmPerDay` is the most that it keeps up, apart from one road trip.
 */
export function couldFollow(before: Timed<number>, after: Timed<number>, kmPerDay = TOP_SPEED_KM_PER_DAY): boolean {
  const driven = after.value - before.value;
  if (driven <= JUMP_ALLOWANCE_KM) return driven >= 0;
  const days = (Date.parse(after.at) - Date.parse(before.at)) / DAY_MS;
  return driven <= Math.min(JUMP_ALLOWANCE_KM + TOP_SPEED_KM_PER_DAY * days, ROAD_TRIP_KM + kmPerDay * days);
}

/**
 * Accepts a report that could follow the last accepted one. Any other is held back until a report on a later day
 * agrees with it. Makers send zero for "no data", so zero never counts. A repeat or a late report changes nothing.
 */
export function applyOdometerReport(car: CarOdometer, report: Timed<number>): CarOdometer {
  const { accepted, held } = car;
  if (!(report.value > 0 && report.value <= MAX_ODOMETER_KM)) return car;
  if (!accepted) return { accepted: report };
  if (report.at < accepted.at || (report.at === accepted.at && report.value === accepted.value)) return car;

  const beforeHeld = held !== undefined && report.at < held.at;
  if (couldFollow(accepted, report)) return beforeHeld ? { accepted: report, held } : { accepted: report };
  if (beforeHeld) return car;
  if (!held || !couldFollow(held, report)) return { accepted, held: report };
  return utcDay(new Date(report.at)) > utcDay(new Date(held.at)) ? { accepted: report } : car;
}
