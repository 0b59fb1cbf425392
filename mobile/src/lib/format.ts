import {
  type Day,
  DAY_MS,
  type DistanceUnit,
  fromKm,
  fromKpa,
  HOUR_MS,
  localDate,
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

const dates = (options: Intl.DateTimeFormatOptions) => lazy(() => new Intl.DateTimeFormat(undefined, options));
const decimals = (digits: number) =>
  lazy(() => new Intl.NumberFormat(undefined, { minimumFractionDigits: digits, maximumFractionDigits: digits }));

const whole = decimals(0);
const tenths = decimals(1);
const days = dates({ year: 'numeric', month: 'short', day: 'numeric' });
const months = dates({ year: 'numeric', month: 'short' });
const instants = dates({ year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' });

export const formatNumber = (value: number): string => whole().format(value);

export const formatDay = (day: Day): string => days().format(localDate(day));

const formatMonth = (day: Day): string => months().format(localDate(day));

const formatInstant = (instant: string): string => instants().format(new Date(instant));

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

const formatFileSize = (bytes: number): string =>
  bytes < KB * KB ? `${formatNumber(Math.ceil(bytes / KB))} KB` : `${tenths().format(bytes / KB / KB)} MB`;

/** Everything that turns a stored value into text, in an owner's units. */
export function formatIn({ distanceUnit, pressureUnit }: Units) {
  const distanceFigure = (km: number) => formatNumber(fromKm(km, distanceUnit));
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
