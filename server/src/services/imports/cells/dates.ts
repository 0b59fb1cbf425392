import { type Day, utcDay } from '@warranty-garage/domain';
import { type Component, strict as chrono } from 'chrono-node/en';
import { serialToDate } from 'hucre';
import { LRUCache } from 'lru-cache';

import type { Cell } from '../../tables/source';
import { DATE_ORDERS, type DateOrder } from '../options';
import { Unreadable } from './unreadable';

/** A date of digits alone, whose order a parser would guess: 3/7/25 or 03072025. */
const NUMERIC = /(?<=^\D*)(?:\d{8}|(\d{4}|\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d{4}|\d\d?)\.?)(?![\d:])/;
const MONTH_NAME = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i;
const SERIAL = /^[2-7]\d{4}(?:[.,]\d+)?$/;
const NO_DATE = /^0+(?:[-/.]0+[-/.]0+)?(?: 00:00:00)?$/;
/** What databases write for an empty date: their epoch. */
const ZERO_DAYS = ['1900-01-01', '1969-12-31', '1970-01-01'];

/** 69 is 2069, and 70 is 1970. */
const CENTURY_PIVOT = 70;
const MAX_DATE_CHARACTERS = 60;
const ANY_DAY = '2000-01-01';

function dayOf(year = '', month = '', day = ''): Day | undefined {
  if (year.length === 1 || day.length > 2) return undefined;
  const fullYear = Number(year) + (year.length > 2 ? 0 : Number(year) < CENTURY_PIVOT ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  return exists && fullYear >= 1900 && fullYear < 2200 ? utcDay(date) : undefined;
}

/** Empty unless the whole text is one date with its year. A weekday, time and zone may stand beside it. */
function parseDate(text: string): { day?: Day; isUtcInstant?: boolean } {
  // Without a month's name, the parser would guess an order or count from today.
  const [found] = text.includes(ANY_DAY) || MONTH_NAME.test(text) ? chrono.parse(text) : [];
  if (found?.text !== text || found.end || !found.start.isCertain('year') || !found.start.isCertain('day')) return {};
  const part = (name: Component) => String(found.start.get(name));
  const year = text.includes(part('year')) ? part('year') : part('year').slice(2);
  const isUtc = found.start.isCertain('timezoneOffset') && found.start.get('timezoneOffset') === 0;
  const isMidnight = part('hour') + part('minute') + part('second') === '000';
  return { day: dayOf(year, part('month'), part('day')), isUtcInstant: isUtc && !isMidnight };
}

/** A file repeats its dates, and parsing one costs more than the rest of its row. */
const parsedDates = new LRUCache<string, ReturnType<typeof parseDate>>({ max: 100_000, memoMethod: parseDate });

/** Either the day itself, or what it would be in each order. `pattern` groups the dates that share one order. */
type Readings = { day: Day | undefined } | { pattern: string; days: Record<DateOrder, Day | undefined> };

function numericReadings(text: string): Readings | undefined {
  const [digits, a, pattern, b, c] = NUMERIC.exec(text) ?? [];
  if (!digits) return SERIAL.test(text) ? { day: utcDay(serialToDate(parseInt(text))) } : undefined;
  if (!a || !pattern) {
    const [first, second, year] = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)];
    const ymd = dayOf(first + second, year.slice(0, 2), year.slice(2));
    return { pattern: '', days: { mdy: dayOf(year, first, second), dmy: dayOf(year, second, first), ymd } };
  }
  if (a.length === 4) return { day: dayOf(a, b, c) };
  const ymd = b?.length === 2 && c?.length === 2 ? dayOf(a, b, c) : undefined;
  return { pattern, days: { mdy: dayOf(c, a, b), dmy: dayOf(c, b, a), ymd } };
}

/** 31/04/30 is a real date only with the year first, but is far likelier a typo. */
const isOnlyYearFirst = (readings: Readings): boolean =>
  'days' in readings && readings.pattern !== '' && !!readings.days.ymd && !readings.days.mdy && !readings.days.dmy;

/**
 * Reads one file's dates. Show it all of them first: one 3/17/2025 proves that 3/7/2025 is in March.
 * Where the file proves nothing, or contradicts itself, a date with two meanings is refused.
 */
export function dateReader(given: DateOrder | undefined) {
  const possible = new Map<string, readonly DateOrder[]>();

  function observe(cell: Cell): void {
    const readings = String(cell).length > MAX_DATE_CHARACTERS ? null : numericReadings(String(cell));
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

  /** Null for placeholders such as `00/00/0000`. */
  function read(cell: Cell): Day | null {
    if (String(cell).length > MAX_DATE_CHARACTERS) throw new Unreadable('This is not a date.');
    if (NO_DATE.test(String(cell))) return null;
    const text = String(cell).replace(/\s+/g, ' ');
    // A fixed day stands in for the digits, so that the parser checks only what surrounds them.
    const { day: parsedDay, isUtcInstant } = parsedDates.memo(text.replace(SERIAL, ANY_DAY).replace(NUMERIC, ANY_DAY));
    if (isUtcInstant)
      throw new Unreadable('This is a time in UTC, whose day depends on the place. Write the day alone.');
    const readings = (parsedDay && numericReadings(text)) || { day: parsedDay };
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
