import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { coverageStanding, fromKm, leadingCoverage, limitAsWrittenKm, plusDays, toKm } from '../..';

const today = '2027-01-06';

test.each([
  ['35 of 36 months gone', '2024-02-06', 36, 58000, 40000, 'expiring', '2027-02-06', 31, 18000],
  ['60 days left', '2024-03-07', 36, 58000, 40000, 'expiring', '2027-03-07', 60, 18000],
  ['61 days left', '2024-03-08', 36, 58000, 40000, 'active', '2027-03-08', 61, 18000],
  ['ends today', '2024-01-06', 36, 58000, 40000, 'expired', '2027-01-06', 0, 18000],
  ['1,600 km left', '2026-01-06', 36, 58000, 56400, 'expiring', '2029-01-06', 731, 1600],
  ['just over 1,600 km left', '2026-01-06', 36, 58000, 56399.5, 'active', '2029-01-06', 731, 1600.5],
  ['at the distance limit', '2026-01-06', 36, 58000, 58000, 'expired', '2029-01-06', 731, 0],
  ['60,000 miles on a 60,000-mile limit', '2026-01-06', 60, 96560, 96560.64, 'expired', '2031-01-06', 1461, -0.64],
  ['an odometer of zero is a reading', '2026-01-06', 36, 58000, 0, 'active', '2029-01-06', 731, 58000],
  ['no odometer', '2026-01-06', 36, 58000, null, 'active', '2029-01-06', 731, null],
  ['no distance limit', '2026-01-06', 60, null, 400000, 'active', '2031-01-06', 1461, null],
  ['leap day start', '2024-02-29', 36, 58000, 100, 'expiring', '2027-02-28', 53, 57900],
  ['month end is clamped', '2025-08-31', 18, null, null, 'expiring', '2027-02-28', 53, null],
  ['no in-service date', null, 36, 58000, 100, 'unknown', null, null, 57900],
  ['no in-service date, distance used up', null, 36, 58000, 60000, 'expired', null, null, -2000],
])('%s', (_name, inServiceDate, months, distanceKm, odometerKm, status, endDate, daysLeft, kmLeft) => {
  expect(coverageStanding({ inServiceDate, months, distanceKm, odometerKm, today })).toEqual({
    status,
    endDate,
    daysLeft,
    kmLeft,
  });
});

describe('for any coverage', () => {
  const facts = fc.record({
    inServiceDate: fc.integer({ min: -4000, max: 0 }).map((days) => plusDays(today, days)),
    months: fc.integer({ min: 1, max: 144 }),
    distanceKm: fc.option(fc.integer({ min: 1, max: 250_000 })),
    odometerKm: fc.integer({ min: 0, max: 250_000 }),
    today: fc.constant(today),
  });
  const stage = (given: any) => ['active', 'expiring', 'expired'].indexOf(coverageStanding(given).status);

  test('more days and more distance never bring cover back', () => {
    fc.assert(
      fc.property(facts, fc.nat(2000), fc.nat(50_000), (now, days, km) => {
        const later = { ...now, today: plusDays(today, days), odometerKm: now.odometerKm + km };
        expect(stage(later)).toBeGreaterThanOrEqual(stage(now));
      }),
    );
  });

  test('the status is the worse of the time alone and the distance alone', () => {
    fc.assert(
      fc.property(facts, (given) => {
        expect(stage(given)).toBe(Math.max(stage({ ...given, odometerKm: null }), stage({ ...given, months: 600 })));
      }),
    );
  });
});

test('a limit reads as it was typed, though it is stored rounded down', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000 }), fc.constantFrom('mi', 'km'), (typed, unit) => {
      expect(Math.round(fromKm(limitAsWrittenKm(Math.floor(toKm(typed, unit)), unit), unit))).toBe(typed);
    }),
    {
      examples: [
        [20_000, 'mi'],
        [90_000, 'mi'],
      ],
    },
  );
});

describe('the leading coverage', () => {
  const leader = (inServiceDate: string | null, months: Record<string, number>) => {
    const coverages: any = Object.entries(months).map(([kind, months]) => ({ kind, months, distanceKm: null }));
    const coverage = leadingCoverage({ type: 'vehicle', coverages, inServiceDate, reading: null }, today);
    return coverage && [coverage.kind, coverage.status];
  };

  test('is one that is expiring, else the broadest active one', () => {
    expect(leader('2024-02-06', { basic: 60, corrosion: 36 })).toEqual(['corrosion', 'expiring']);
    expect(leader('2024-02-06', { corrosion: 60, powertrain: 60, basic: 12 })).toEqual(['powertrain', 'active']);
  });

  test('among equals is the one that ends first, by time or by distance', () => {
    const lead = (...terms: [string, number, number?][]) => {
      const coverages: any = terms.map(([label, months, distanceKm = null]) => ({
        kind: 'other',
        label,
        months,
        distanceKm,
      }));
      const reading: any = { odometerKm: 27_000 };
      return leadingCoverage({ type: 'rv', coverages, inServiceDate: '2024-04-06', reading }, today)?.label;
    };
    expect(lead(['Hull', 120], ['Canvas', 60], ['Engine', 36], ['Battery', 12])).toBe('Engine');
    expect(lead(['Awning', 48], ['Tires', 72, 30_000])).toBe('Tires');
  });

  test('has no distance limit on an asset without an odometer, whatever is stored', () => {
    const asset: any = {
      coverages: [{ kind: 'basic', months: 60, distanceKm: 8046 }],
      inServiceDate: '2024-04-06',
      reading: { odometerKm: 9000 },
    };
    expect(leadingCoverage({ ...asset, type: 'other' }, today)).toMatchObject({ status: 'active', distanceKm: null });
    expect(leadingCoverage({ ...asset, type: 'motorcycle' }, today)?.status).toBe('expired');
  });

  test('is otherwise unknown, expired or missing', () => {
    expect(leader(null, { basic: 36 })).toEqual(['basic', 'unknown']);
    expect(leader('2010-01-01', { basic: 36 })).toEqual(['basic', 'expired']);
    expect(leader('2024-02-06', {})).toBeNull();
  });
});
