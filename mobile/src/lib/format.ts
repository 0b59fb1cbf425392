import {
  type Day,
  DAY_MS,
  type DistanceUnit,
  fromKm,
  fromKpa,
  HOUR_MS,
  MINUTE_MS,
  type PressureUnit,
} from '@warranty-garage/domain';

import { t } from '@/i18n';

export interface Units {
  distanceUnit: DistanceUnit;
  pressureUnit: PressureUnit;
}

/** Building an `Intl` formatter is slow, so each is built once, on first use. */
function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

/** A cached formatter keeps its time zone when the phone's changes, so a day is parsed and formatted in UTC. */
const dates = (options: Intl.DateTimeFormatOptions) =>
  lazy(() => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }));
const decimals = (digits: number) =>
  lazy(() => new Intl.NumberFormat(undefined, { minimumFractionDigits: digits, maximumFractionDigits: digits }));

const whole = decimals(0);
const tenths = decimals(1);
const days = dates({ year: 'numeric', month: 'short', day: 'numeric' });
const months = dates({ year: 'numeric', month: 'short' });

export const formatNumber = (value: number): string => whole().format(value);

export const formatDay = (day: Day): string => days().format(new Date(day));

const formatMonth = (day: Day): string => months().format(new Date(day));

const formatInstant = (instant: string): string =>
  new Date(instant).toLocaleString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

function formatAge(instant: string, now: Date): string {
  const elapsed = now.getTime() - Date.parse(instant);
  if (elapsed < MINUTE_MS) return t.common.age.now;
  if (elapsed < HOUR_MS) return t.common.age.minutes(Math.floor(elapsed / MINUTE_MS));
  if (elapsed < DAY_MS) return t.common.age.hours(Math.floor(elapsed / HOUR_MS));
  return t.common.age.days(Math.floor(elapsed / DAY_MS));
}

/** Whole amounts drop their cents: "$100", but "$1,234.50". */
function formatMoney(amount: number, currency: string): string {
  const digits = Number.isInteger(amount) ? 0 : 2;
  const options = { currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
  return amount.toLocaleString(undefined, { style: 'currency', ...options });
}

const KB = 1024;
const NO_BREAK_SPACE = '\u00a0';

/** Rounded up, so that a file over a limit never reads as the limit itself. */
const formatFileSize = (bytes: number): string =>
  bytes < KB * KB
    ? `${formatNumber(Math.ceil(bytes / KB))} KB`
    : `${tenths().format(Math.ceil((bytes * 10) / KB / KB) / 10)} MB`;

/** Everything that turns a stored value into text, in an owner's units. */
export function formatIn({ distanceUnit, pressureUnit }: Units) {
  const wholeUnits = (km: number) => Math.round(fromKm(km, distanceUnit));
  const distanceFigure = (km: number) => formatNumber(wholeUnits(km));
  // Rounded down, so that a low tire never reads as the limit itself: 199.9 kPa is 199 kPa and 28.9 psi.
  const pressureFigure = (kPa: number) =>
    pressureUnit === 'kPa'
      ? formatNumber(Math.floor(kPa))
      : tenths().format(Math.floor(fromKpa(kPa, 'psi') * 10 + 1e-6) / 10);

  return {
    distanceUnit,
    pressureUnit,
    distanceFigure,
    pressureFigure,
    distance: (km: number) => distanceFigure(km) + NO_BREAK_SPACE + distanceUnit,
    /** The difference of the two figures as they are shown, so that what is on screen adds up. */
    distanceBetween: (startKm: number, endKm: number) =>
      formatNumber(wholeUnits(endKm) - wholeUnits(startKm)) + NO_BREAK_SPACE + distanceUnit,
    pressure: (kPa: number) => pressureFigure(kPa) + NO_BREAK_SPACE + pressureUnit,
    number: formatNumber,
    day: formatDay,
    month: formatMonth,
    instant: formatInstant,
    age: formatAge,
    money: formatMoney,
    fileSize: formatFileSize,
  };
}

export type Format = ReturnType<typeof formatIn>;
