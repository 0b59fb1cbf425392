import { type Day, DAY_MS, foldText, utcDay } from '@warranty-garage/domain';

import type { Cell } from '../../tables/source';
import { DATE_ORDERS, type DateOrder } from '../options';
import { Unreadable } from './unreadable';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const TIME = /(?:t|,? +)(\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?:[ap]\.?m\.?)? ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;
const UTC = /^(?:z|utc|gmt|[+-]00:?0*)$/;
const NUMERIC = /^(\d{4}|\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d{4}|\d\d?)\.?$/;
const DAY_FIRST = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,})\.?,?[-/ ]?(\d{4}|\d\d)$/;
const MONTH_FIRST = /^([a-z]{3,})\.?[-/ ](\d\d?)(?:st|nd|rd|th)?(?:, ?|[-/ ])(\d{4}|\d\d)$/;
const YEAR_FIRST = /^(\d{4})[-/ ]([a-z]{3,})[-/ ](\d\d?)$/;
const COMPACT = /^\d{8}$/;
const SERIAL = /^[2-7]\d{4}(?:[.,]\d+)?$/;
const NO_DATE = /^0+(?:[-/.]0+[-/.]0+)?(?: 00:00:00)?$/;
/** What databases write for an empty date: the day that they count from. */
const ZERO_DAYS = ['1900-01-01', '1969-12-31', '1970-01-01'];

/** The day that spreadsheets count from. */
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
/** 69 is 2069, and 70 is 1970. */
const CENTURY_PIVOT = 70;

function dayOf(year = '', month = '', day = ''): Day | undefined {
  if (year.length === 1 || day.length > 2) return undefined;
  const fullYear = Number(year) + (year.length > 2 ? 0 : Number(year) < CENTURY_PIVOT ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  return exists && fullYear >= 1900 && fullYear < 2200 ? utcDay(date) : undefined;
}

const monthNumber = (name = '') => String(MONTHS.findIndex((month) => month.startsWith(name)) + 1);

/** Either the day itself, or what it would be in each order. `pattern` groups the dates that share one order. */
type Readings = { day: Day | undefined } | { pattern: string; days: Record<DateOrder, Day | undefined> };

function spelledOut(text: string): Day | undefined {
  if (SERIAL.test(text)) return utcDay(new Date(SERIAL_ZERO + parseInt(text) * DAY_MS));
  const [, d1, m1, y1] = DAY_FIRST.exec(text) ?? [];
  const [, m2, d2, y2] = MONTH_FIRST.exec(text) ?? [];
  const [, y3, m3, d3] = YEAR_FIRST.exec(text) ?? [];
  return dayOf(y1 ?? y2 ?? y3, monthNumber(m1 ?? m2 ?? m3), d1 ?? d2 ?? d3);
}

function readingsOf(text: string): Readings {
  if (COMPACT.test(text)) {
    const [a, b, year] = [text.slice(0, 2), text.slice(2, 4), text.slice(4)];
    const ymd = dayOf(a + b, year.slice(0, 2), year.slice(2));
    return { pattern: '', days: { mdy: dayOf(year, a, b), dmy: dayOf(year, b, a), ymd } };
  }
  const [, a, pattern, b, c] = NUMERIC.exec(text) ?? [];
  if (a === undefined || pattern === undefined) return { day: spelledOut(text) };
  if (a.length === 4) return { day: dayOf(a, b, c) };
  const ymd = b?.length === 2 && c?.length === 2 ? dayOf(a, b, c) : undefined;
  return { pattern, days: { mdy: dayOf(c, a, b), dmy: dayOf(c, b, a), ymd } };
}

/** 31/04/30 is a real date only with the year first, but is far likelier a slip. */
const isOnlyYearFirst = (readings: Readings): boolean =>
  'days' in readings && readings.pattern !== '' && !!readings.days.ymd && !readings.days.mdy && !readings.days.dmy;

/** The date without its weekday and time of day. */
function datePart(cell: Cell): { text: string; isUtcInstant: boolean } {
  const whole = foldText(String(cell)).replace(/\s+/g, ' ').replace(WEEKDAY, '');
  const [time = '', clock = '', zone = ''] = TIME.exec(whole) ?? [];
  return { text: whole.slice(0, whole.length - time.length), isUtcInstant: UTC.test(zone) && /[1-9]/.test(clock) };
}

const MAX_DATE_CHARACTERS = 60;

/**
 * Reads one file's dates. Show it all of them first: one 3/17/2025 proves that 3/7/2025 is in March.
 * Where the file proves nothing, or contradicts itself, a date with two meanings is refused.
 */
export function dateReader(given: DateOrder | undefined) {
  const possible = new Map<string, readonly DateOrder[]>();

  function observe(cell: Cell): void {
    const readings = String(cell).length > MAX_DATE_CHARACTERS ? null : readingsOf(datePart(cell).text);
    if (!readings || 'day' in readings || !DATE_ORDERS.some((order) => readings.days[order])) return;
    if (isOnlyYearFirst(readings)) return;
    const before = possible.get(readings.pattern) ?? DATE_ORDERS;
    possible.set(
      readings.pattern,
      before.filter((order) => readings.days[order]),
    );
  }

  function meanings(readings: Readings): Day[] {
    if ('day' in readings) return readings.day ? [readings.day] : [];
    const proven = possible.get(readings.pattern) ?? [];
    const isYearFirst = readings.pattern === '' && proven.join() === 'ymd';
    const orders = given && !isYearFirst ? [given] : proven.length > 0 ? proven : DATE_ORDERS;
    return [...new Set(orders.flatMap((order) => readings.days[order] ?? []))];
  }

  /** Null for `00/00/0000` and its kin. */
  function read(cell: Cell): Day | null {
    if (String(cell).length > MAX_DATE_CHARACTERS) throw new Unreadable('This is not a date.');
    if (NO_DATE.test(String(cell))) return null;
    const { text, isUtcInstant } = datePart(cell);
    if (isUtcInstant)
      throw new Unreadable('This is a time in UTC, whose day depends on the place. Write the day alone.');
    const readings = readingsOf(text);
    if (!given && isOnlyYearFirst(readings)) {
      throw new Unreadable('This is not a real date, unless the year comes first. If so, give --date-order ymd.', true);
    }
    const [day, ...others] = meanings(readings);
    if (!day) throw new Unreadable(`This is not a real date${given ? ` in the order ${given}` : ''}.`);
    if (others.length === 0) return ZERO_DAYS.includes(day) ? null : day;
    throw new Unreadable(
      `Day and month can’t be told apart: this could be ${[day, ...others].join(' or ')}. ` +
        'Give --date-order mdy (month first), dmy (day first) or ymd.',
      true,
    );
  }

  return { observe, read };
}
