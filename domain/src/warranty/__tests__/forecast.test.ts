import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { daysBetween, plusDays } from '../../common';
import { drivingPace, endingInReading, forecastCoverage } from '../forecast';

const today = '2027-01-06';
const inService = '2026-01-06';
const basic = { status: 'active', endDate: '2029-01-06', distanceKm: 58_000 } as const;

const readings = (...points: [daysAgo: number, odometerKm: number][]) =>
  points.map(([daysAgo, odometerKm]) => ({ day: plusDays(today, -daysAgo), odometerKm }));

/** One reading a day up to today, from each day's distance. */
function driven(dailyKm: number[]) {
  let odometerKm = 5000;
  return dailyKm.map((km, at) => ({ day: plusDays(today, at + 1 - dailyKm.length), odometerKm: (odometerKm += km) }));
}

function expectWithinTenPercent(history: ReturnType<typeof driven>, kmPerDay: number) {
  const distanceKm = history.at(-1)!.odometerKm + kmPerDay * 400;
  const forecast = forecastCoverage({ ...basic, distanceKm }, drivingPace(history, inService, today))!;
  expect(forecast.limit).toBe('distance');
  expect(Math.abs(daysBetween(today, forecast.endDate) - 400)).toBeLessThanOrEqual(40);
}

describe('the forecast lands within 10%', () => {
  const pace = fc.integer({ min: 5, max: 300 });
  /** Each day is from none to twice the usual distance. */
  const noise = fc.noBias(fc.array(fc.integer({ min: 0, max: 200 }), { minLength: 365, maxLength: 365 }));

  test('on steady driving', () => {
    fc.assert(
      fc.property(pace, fc.integer({ min: 30, max: 365 }), (km, days) =>
        expectWithinTenPercent(driven(Array(days).fill(km)), km),
      ),
      { numRuns: 30 },
    );
  });

  test('on noisy driving with idle weekends', () => {
    fc.assert(
      fc.property(pace, noise, (km, percents) => {
        const dailyKm = percents.map((percent, day) => (day % 7 < 5 ? km * (0.5 + percent / 200) * (7 / 5) : 0));
        expectWithinTenPercent(driven(dailyKm), km);
      }),
      { numRuns: 30 },
    );
  });

  test('on an odometer typed about once a month', () => {
    fc.assert(
      fc.property(pace, noise, (km, percents) => {
        const history = driven(percents.map((percent) => km * (0.5 + percent / 200)));
        expectWithinTenPercent(
          history.filter((_point, day) => day % 28 === 0),
          km,
        );
      }),
      { numRuns: 30 },
    );
  });

  test('after a new commute', () => {
    expectWithinTenPercent(driven([...Array(400).fill(20), ...Array(200).fill(100)]), 100);
  });
});

test('says how early the distance ends the cover', () => {
  const pace = drivingPace(readings([100, 38_000], [0, 48_000]), inService, today);
  expect(forecastCoverage(basic, pace)).toEqual({ limit: 'distance', endDate: '2027-04-16', daysEarly: 631 });
});

test('time comes first for a car that is driven little or not at all', () => {
  for (const odometerKm of [5100, 5000]) {
    const pace = drivingPace(readings([100, 5000], [0, odometerKm]), inService, today);
    expect(forecastCoverage(basic, pace)).toEqual({ limit: 'time', endDate: basic.endDate, daysEarly: 0 });
  }
});

test('uses the average since the in-service date when recent readings are too few or mistyped', () => {
  const average = { basis: 'lifetime', kmPerDay: 200 };
  expect(drivingPace(readings([3, 71_000], [0, 73_000]), inService, today)).toMatchObject(average);
  expect(drivingPace(readings([40, 7000], [0, 73_000]), inService, today)).toMatchObject(average);
});

test('shows nothing on too little data', () => {
  expect(drivingPace([], inService, today)).toBeNull();
  expect(drivingPace(readings([0, 900]), '2026-12-28', today)).toBeNull();
  expect(drivingPace(readings([5, 800], [0, 900]), null, today)).toBeNull();
  expect(drivingPace(readings([400, 9000]), '2024-01-01', today)).toBeNull();
});

test('has nothing to say about cover that has ended or has no distance limit', () => {
  const pace = drivingPace(readings([0, 20_000]), inService, today);
  expect(forecastCoverage({ ...basic, status: 'expired' }, pace)).toBeNull();
  expect(forecastCoverage({ ...basic, distanceKm: null }, pace)).toBeNull();
});

test('recovers at once when a mistyped odometer is corrected', () => {
  const cached = readings([60, 151_754], [1, 301_464]);
  const corrected: any = { odometerKm: 154_754, recordedAt: new Date(`${today}T12:00`).toISOString() };
  expect(drivingPace(endingInReading(cached, corrected), inService, today)).toMatchObject({ kmPerDay: 50 });
});
