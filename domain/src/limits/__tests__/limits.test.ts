import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aContract, TODAY } from '../../../test/contracts';
import {
  contractStanding,
  coverageLimits,
  emptyReading,
  estimatedDaysLeft,
  localDate,
  measureLimits,
  nearestFirst,
  outdatedContractOdometer,
  outdatedOdometer,
  plusDays,
  plusMonths,
  toKm,
} from '../..';

const spans = (daysGone: number, daysLeft: number, odometerKm: number | null, limitKm: number) => ({
  time: { start: plusDays(TODAY, -daysGone), end: plusDays(TODAY, daysLeft), current: TODAY },
  distance: { start: 0, end: limitKm, current: odometerKm },
});

describe('limits', () => {
  test('each has its share used, what is left, and whether it is close', () => {
    expect(measureLimits(spans(300, 100, 9000, 10_000), 'exclusive')).toMatchObject([
      { kind: 'time', used: 0.75, left: 100, endingSoon: false, reached: false },
      { kind: 'distance', used: 0.9, left: 1000, endingSoon: true, reached: false },
    ]);
  });

  test('a coverage and a contract differ only at the limit itself', () => {
    const near = fc.integer({ min: -3, max: 3 });
    fc.assert(
      fc.property(near, near, (days, km) => {
        const given = spans(100, days, 5000 - km, 5000);
        const inclusive = measureLimits(given, 'inclusive');
        const atLimit = { reached: true, endingSoon: false };
        expect(measureLimits(given, 'exclusive')).toEqual(
          inclusive.map((limit) => (limit.left === 0 ? { ...limit, ...atLimit } : limit)),
        );
      }),
    );
  });

  test.each([
    ['the most used', spans(100, 300, 30_000, 60_000), ['distance', 'time'], 100],
    ['one that is close, however little is used', spans(10, 60, 50_000, 60_000), ['time', 'distance'], 2],
    ['never one without a reading', spans(0, 300, null, 60_000), ['time'], 300],
  ])('the nearest is %s', (_name, given, kinds, daysLeft) => {
    const limits = measureLimits(given, 'exclusive');
    expect(nearestFirst(limits).map(({ kind }) => kind)).toEqual(kinds);
    expect(estimatedDaysLeft(limits)).toBe(daysLeft);
  });
});

describe('an outdated odometer', () => {
  const odometerKm = toKm(30_000, 'mi');
  const kmPerDay = toKm(2000, 'mi') / 30;

  function asset(ageDays: number, fields = {}) {
    const recordedAt = localDate(plusDays(TODAY, -ageDays)).toISOString();
    const reading = { ...emptyReading('a1'), odometerKm, recordedAt, kmPerDay, ...fields };
    return { inServiceDate: plusMonths(TODAY, -20), reading };
  }

  function outdated(ageDays: number, fields = {}, terms = {}) {
    const car = asset(ageDays, fields);
    const facts = { ...car, ...car.reading, months: 36, distanceKm: 57_936, today: TODAY, ...terms };
    return outdatedOdometer(car, coverageLimits(facts), TODAY);
  }

  test('30,000 mi, 150 days ago, at 2,000 mi a month is probably past 36,000 mi and not 60,000 mi', () => {
    const estimatedKm = expect.closeTo(toKm(40_000, 'mi'));
    expect(outdated(150)).toMatchObject({ ageDays: 150, estimatedKm, probablyPassed: true });
    expect(outdated(150, {}, { distanceKm: 96_560 })).toMatchObject({ ageDays: 150, probablyPassed: false });
  });

  test('without a recent pace it uses the lifetime average, however old the reading', () => {
    expect(outdated(400, { kmPerDay: undefined })?.probablyPassed).toBe(true);
  });

  test('is over 30 days old, or near enough to the limit to have passed it', () => {
    expect([outdated(30), outdated(31)?.probablyPassed]).toEqual([null, false]);
    expect(outdated(10, { odometerKm: 57_500 })?.probablyPassed).toBe(true);
    expect(outdated(10, { odometerKm: 57_500, status: 'active', odometerSource: 'car' })).toBeNull();
  });

  test('has no bearing on what has ended or has no distance limit', () => {
    expect([outdated(150, {}, { months: 12 }), outdated(150, {}, { distanceKm: null })]).toEqual([null, null]);
    const ofContract = (status: any) => {
      const standing = contractStanding(aContract({ status, maxOdometerKm: 50_000 }), odometerKm, TODAY);
      return outdatedContractOdometer(asset(150), standing, TODAY)?.probablyPassed;
    };
    expect(['active', 'cancelled', 'expired'].map(ofContract)).toEqual([true, undefined, undefined]);
  });
});
