import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { fromKm, HOUR_MS, toKm } from '../../common';
import { plausibleHistory, isDoubtfulOdometer, usualKmPerDay } from '../history';
import { type CarOdometer, applyOdometerReport } from '../odometer';

const START = Date.parse('2027-01-06T00:00:00Z');
const point = (hour: number, value: number) => ({ value, at: new Date(START + hour * HOUR_MS).toISOString() });
const judged = (...reports: [number, number][]) =>
  reports.reduce<CarOdometer>((car, [hour, km]) => applyOdometerReport(car, point(hour, km)), {});

/** Reports of a car that is driven at up to 100 km/h. */
const drives = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 0, max: 100 })), { minLength: 3, maxLength: 25 })
  .map((legs) => {
    let [hour, km] = [0, 50_000];
    return legs.map(([hours, speed]): [number, number] => [(hour += hours), (km += hours * speed)]);
  });

describe('a car’s odometer report', () => {
  test.each([
    ['a rise', [1, 60_050], 60_050, undefined],
    ['the largest possible jump', [2, 61_400], 61_400, undefined],
    ['a jump one km larger', [2, 61_401], 60_000, 61_401],
    ['a decrease', [1, 59_999], 60_000, 59_999],
    ['zero', [1, 0], 60_000, undefined],
    ['more than an odometer can show', [1, 16_777_215], 60_000, undefined],
    ['a late report', [-1, 59_990], 60_000, undefined],
  ])('%s after 60,000', (_name, report, accepted, held) => {
    const car = judged([0, 60_000], report as [number, number]);
    expect([car.accepted?.value, car.held?.value]).toEqual([accepted, held]);
  });

  test('a doubtful figure counts once a report on another day agrees', () => {
    expect(judged([0, 60_000], [1, 12_000], [5, 12_020], [23, 12_030]).accepted?.value).toBe(60_000);
    expect(judged([0, 60_000], [1, 12_000], [5, 12_020], [25, 12_030])).toEqual({ accepted: point(25, 12_030) });
  });

  test('two doubtful figures that disagree, or are split by a good one, never count', () => {
    expect(judged([0, 60_000], [1, 900_000], [25, 12_000]).accepted?.value).toBe(60_000);
    expect(judged([0, 60_000], [1, 900_000], [2, 60_010], [25, 900_000]).accepted?.value).toBe(60_010);
  });

  test('zero never counts, first or for days on end', () => {
    expect(judged([0, 0])).toEqual({});
    expect(judged([0, 60_000], [1, 0], [25, 0], [49, 0]).accepted?.value).toBe(60_000);
  });

  test('one wild figure among true ones changes nothing', () => {
    const wild = fc.oneof(fc.integer({ min: 0, max: 49_999 }), fc.integer({ min: 500_000, max: 9_000_000 }));
    fc.assert(
      fc.property(drives, fc.nat(), wild, (reports, place, km) => {
        const before = reports.slice(0, 1 + (place % reports.length));
        const spiked = judged(...before, [before.at(-1)![0] + 0.5, km], ...reports.slice(before.length));
        expect(spiked.accepted).toEqual(judged(...reports).accepted);
      }),
    );
  });

  test('true reports give the newest figure in any order, with repeats', () => {
    const shuffled = drives.chain((reports) =>
      fc.tuple(fc.constant(reports), fc.shuffledSubarray([...reports, ...reports], { minLength: reports.length * 2 })),
    );
    fc.assert(
      fc.property(shuffled, ([reports, arrivals]) => {
        expect(judged(...arrivals)).toEqual({ accepted: point(...reports.at(-1)!) });
      }),
    );
  });
});

describe('the odometer’s history', () => {
  const daily = (...kms: number[]) =>
    plausibleHistory(kms.map((km, day) => point(day * 24, km))).map(({ value }) => value);

  test.each([
    [[], []],
    [
      [154_600, 301_464, 154_754],
      [154_600, 154_754],
    ],
    [
      [154_500, 154_600, 15_470, 154_754],
      [154_500, 154_600, 154_754],
    ],
    [
      [154_600, 154_900, 154_700, 155_000],
      [154_600, 154_700, 155_000],
    ],
    [
      [500, 500, 500],
      [500, 500, 500],
    ],
  ])('%j reads as %j', (typed, believed) => expect(daily(...typed)).toEqual(believed));

  test.each([
    { 0: 20_000, 30: 2150, 60: 23_000, 90: 24_500 },
    { 0: 20_000, 30: 12_500, 60: 23_000, 90: 24_500 },
    { 0: 20_000, 30: 12_500, 60: 23_000 },
    { 0: 20_000, 30: 2150, 60: 2300, 90: 24_500 },
    { 0: 12_000, 4: 21_100, 34: 22_600 },
    { 0: 12_000, 30: 21_500, 60: 23_000 },
    { 0: 12_000, 25: 21_100, 55: 22_600, 85: 24_100 },
    { 0: 22_900, 1: 20_900, 31: 22_400, 61: 23_900 },
  ])('miles of %j by day are 1,520 a month, without the typos', (readings) => {
    const points = Object.entries(readings).map(([day, miles]) => point(Number(day) * 24, toKm(miles, 'mi')));
    const [lastDay, lastMiles] = Object.entries(readings).at(-1)!;
    const trueOnes = Object.entries(readings).filter(([day, miles]) => lastMiles - miles === 50 * (+lastDay - +day));
    expect(plausibleHistory(points).map(({ value }) => value)).toEqual(trueOnes.map(([, mi]) => toKm(mi, 'mi')));
    expect(fromKm(usualKmPerDay(points)!, 'mi') * 30.4).toBeCloseTo(1520, 0);
  });

  test('a courier’s 12,000 km a month is believed once a third reading agrees', () => {
    const monthly = (...kms: number[]) => usualKmPerDay(kms.map((km, month) => point(month * 30 * 24, km)));
    expect([monthly(20_000, 32_000), monthly(20_000, 32_000, 44_000)]).toEqual([undefined, 400]);
  });

  test('one typo anywhere among monthly readings moves the pace by under a fifth', () => {
    const months = fc.array(fc.integer({ min: 1700, max: 2300 }), { minLength: 4, maxLength: 12 });
    fc.assert(
      fc.property(
        months,
        fc.nat(),
        fc.oneof(fc.nat(25_000), fc.integer({ min: 60_000, max: 900_000 })),
        (driven, place, typo) => {
          let km = 30_000;
          const points = driven.map((more, month) => point(month * 30 * 24, (km += more)));
          points[place % (points.length - 1)]!.value = typo;
          expect(Math.abs(usualKmPerDay(points)! * 30 - 2000)).toBeLessThan(400);
        },
      ),
    );
  });

  test('it never goes down, and ends at the latest figure', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(20_000), { minLength: 1 }), (kms) => {
        const history = daily(...kms);
        expect(history).toEqual([...history].sort((one, other) => one - other));
        expect(history.at(-1)).toBe(kms.at(-1));
      }),
    );
  });

  test('a true history is kept whole', () => {
    fc.assert(
      fc.property(drives, (reports) => {
        const points = reports.map((report) => point(...report));
        expect(plausibleHistory(points)).toEqual(points);
      }),
    );
  });
});

test.each([
  [[], 2510, false],
  [[25_000], 25_100, false],
  [[25_000.4], 25_000, false],
  [[25_000], 2510, true],
  [[25_000], 251_000, true],
  [[25_000], 35_100, true],
  [[25_000, 2510], 25_100, false],
  [[25_000, 251_000, 2510], 25_100, false],
  [[25_000, 2510], 251_000, true],
  [[251_000, 25_100, 25_300], 251_200, true],
])('after weekly readings of %j, whether %d is questioned: %s', (known, typed, doubtful) => {
  const weekly = [...known, typed].map((km, week) => point(week * 7 * 24, km));
  expect(isDoubtfulOdometer(weekly.slice(0, -1), weekly.at(-1)!)).toBe(doubtful);
});
