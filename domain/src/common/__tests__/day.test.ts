import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { daysBetween, latestDayAnywhere, localDate, localDay, plusDays, plusMonths } from '../day';

const ZONES = ['Pacific/Honolulu', 'America/Chicago', 'America/Sao_Paulo', 'UTC', 'Asia/Kolkata', 'Pacific/Auckland'];

const days = fc
  .date({ min: new Date('1995-01-01'), max: new Date('2060-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

afterEach(() => vi.unstubAllEnvs());

describe.each(ZONES)('on a phone in %s', (zone) => {
  test('a day survives a date picker', () => {
    vi.stubEnv('TZ', zone);
    expect(localDate('2024-03-01').getDate()).toBe(1);
    fc.assert(fc.property(days, (day) => localDay(localDate(day)) === day));
  });

  test('adding days and counting them agree, across clock changes', () => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(
        days,
        fc.integer({ min: -4000, max: 4000 }),
        (day, count) => daysBetween(day, plusDays(day, count)) === count,
      ),
    );
  });

  test('adding months keeps the day of the month, or clamps to the month’s end', () => {
    vi.stubEnv('TZ', zone);
    expect(plusMonths('2024-02-29', 36)).toBe('2027-02-28');
    fc.assert(
      fc.property(days, fc.integer({ min: 1, max: 240 }), (day, months) => {
        const end = plusMonths(day, months);
        const monthNumber = (of: string) => Number(of.slice(0, 4)) * 12 + Number(of.slice(5, 7));
        expect(monthNumber(end) - monthNumber(day)).toBe(months);
        expect(end.slice(8) === day.slice(8) || plusDays(end, 1).endsWith('-01')).toBe(true);
      }),
    );
  });

  test('the server accepts the phone’s today', () => {
    vi.stubEnv('TZ', zone);
    const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
    fc.assert(fc.property(instants, (now) => localDay(now) <= latestDayAnywhere(now)));
  });
});

test('at 21:00 on May 1 in Chicago it is still May 1, though not in UTC', () => {
  vi.stubEnv('TZ', 'America/Chicago');
  expect(localDay(new Date('2026-05-02T02:00:00Z'))).toBe('2026-05-01');
});
