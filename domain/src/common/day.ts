import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day, `YYYY-MM-DD`. It is never an instant, and days sort as text. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The Line Islands, at UTC+14, are the first to begin each day. */
const EARLIEST_ZONE_OFFSET_MS = 14 * HOUR_MS;

/** An instant's calendar day in this device's time zone. */
export const localDay = (instant: Date): Day => formatISO(instant, { representation: 'date' });

/** The start of a day on this device, for date pickers and `Intl`. */
export const localDate = (day: Day): Date => parseISO(day);

export const utcDay = (instant: Date): Day => instant.toISOString().slice(0, 10);

/** The latest day that has begun anywhere. The server accepts it, since it can't know the phone's zone. */
export const latestDayAnywhere = (now: Date): Day => utcDay(new Date(now.getTime() + EARLIEST_ZONE_OFFSET_MS));

/** The earliest day that has not ended everywhere: the last zone, UTC-12, is 26 hours behind the first. */
export const earliestDayAnywhere = (now: Date): Day => latestDayAnywhere(new Date(now.getTime() - 26 * HOUR_MS));

/** Clamps to the month's end: 31 August plus six months is the last day of February. */
export const plusMonths = (day: Day, months: number): Day => localDay(addMonths(localDate(day), months));

export const plusDays = (day: Day, days: number): Day => localDay(addDays(localDate(day), days));

/** Negative when `to` is before `from`. A day parses as midnight in UTC, which has no daylight saving. */
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;
