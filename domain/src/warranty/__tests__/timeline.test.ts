import fc from 'fast-check';
import { expect, test } from 'vitest';

import { plusDays } from '../../common';
import { coverSpans, periodsFrom, repairPeriods } from '../timeline';

const today = '2027-01-06';

const car = (odometerKm: number | null = null): any => ({
  type: 'vehicle',
  inServiceDate: '2025-01-01',
  reading: { odometerKm },
  coverages: [
    { id: 'basic', kind: 'basic', months: 36, distanceKm: 58_000 },
    { id: 'rust', kind: 'corrosion', months: 120, distanceKm: null },
  ],
});

const FULL = { kind: 'service_contract', scope: 'all_but_excluded' };

const contract = (startDate: string, endDate: string, fields = {}): any => ({
  id: 'contract',
  status: 'active',
  startDate,
  endDate,
  maxOdometerKm: null,
  product: FULL,
  ...fields,
});

const periods = (asset: any, contracts: any[], history: any[] = []) =>
  repairPeriods(coverSpans(asset, contracts, history, today)).map(({ start, kind }) => [start, kind]);

test('a contract that starts late leaves a gap, which rust cover does not close', () => {
  expect(periods(car(), [contract('2028-06-01', '2029-05-31')])).toEqual([
    ['2025-01-01', 'covered'],
    ['2028-01-01', 'gap'],
    ['2028-06-01', 'covered'],
    ['2029-06-01', 'gap'],
  ]);
});

test('a waiting period is a gap', () => {
  const product = { ...FULL, waitingPeriod: { days: 30 } };
  expect(periods(car(), [contract('2028-01-01', '2028-12-31', { product })]).slice(1, 3)).toEqual([
    ['2028-01-01', 'gap'],
    ['2028-01-31', 'covered'],
  ]);
});

test('a waiting distance is a gap until it is driven, at the pace if one is known', () => {
  const product = { ...FULL, waitingPeriod: { days: 30, distanceKm: 1600 } };
  const waiting = [contract('2026-10-01', '2028-12-31', { product, startOdometerKm: 47_700 })];
  const starts = (odometerKm: number, history: any[] = []) =>
    periods({ ...car(odometerKm), coverages: [] }, waiting, history)[0];
  const history = [
    { day: '2026-09-28', odometerKm: 38_000 },
    { day: today, odometerKm: 48_000 },
  ];
  expect(starts(48_000)).toEqual(['2027-01-07', 'covered']);
  expect(starts(48_000, history)).toEqual(['2027-01-19', 'covered']);
  expect(starts(49_300)).toEqual(['2026-10-31', 'covered']);
});

test('an owner’s own coverage closes no gap', () => {
  const coverages = [{ id: 'own', kind: 'other', label: 'Roadside assistance', months: 60, distanceKm: null }];
  expect(periods({ ...car(), coverages }, [])).toEqual([]);
});

test('powertrain cover and a contract for listed parts are partial', () => {
  const coverages = [...car().coverages, { id: 'engine', kind: 'powertrain', months: 60, distanceKm: null }];
  const listed = contract('2030-01-01', '2030-12-31', { product: { ...FULL, scope: 'listed' } });
  expect(periods({ ...car(), coverages }, [listed]).map(([, kind]) => kind)).toEqual([
    'covered',
    'partial',
    'partial',
    'gap',
  ]);
});

test('a contract that runs beside the factory’s cover overlaps it', () => {
  expect(periods(car(), [contract('2026-01-01', '2027-12-31')])).toEqual([
    ['2025-01-01', 'covered'],
    ['2026-01-01', 'overlap'],
    ['2028-01-01', 'gap'],
  ]);
});

test('cancelled, pending, key and unknown contracts cover no repairs', () => {
  const others = [{ status: 'cancelled' }, { status: 'pending' }, { product: { kind: 'key' } }, { product: null }];
  expect(
    periods(
      car(),
      others.map((fields) => contract('2026-01-01', '2030-01-01', fields)),
    ),
  ).toEqual(periods(car(), []));
});

test('distance ends cover when it was passed, or when the pace will pass it', () => {
  const basic = (history: any[]) => coverSpans(car(history.at(-1).odometerKm), [], history, today)[0];
  const earlier = { day: '2026-09-28', odometerKm: 38_000 };
  expect(basic([earlier, { day: '2026-12-24', odometerKm: 58_100 }])).toMatchObject({
    end: '2026-12-24',
    endsBy: 'distance',
  });
  expect(basic([earlier, { day: today, odometerKm: 48_000 }])).toMatchObject({ end: '2027-04-16', endsBy: 'forecast' });
});

test('on any day, the period names exactly the contracts that run', () => {
  const term = fc.tuple(fc.integer({ min: -300, max: 300 }), fc.nat(300));
  fc.assert(
    fc.property(fc.array(term, { maxLength: 6 }), fc.integer({ min: -300, max: 600 }), (terms, offset) => {
      const contracts = terms.map(([from, days]) => contract(plusDays(today, from), plusDays(today, from + days)));
      const day = plusDays(today, offset);
      const all = repairPeriods(coverSpans({ ...car(), coverages: [] }, contracts, [], today));
      const [period] = periodsFrom(all, day);
      const running = contracts.filter(({ startDate, endDate }) => startDate <= day && day <= endDate);
      expect(period!.spans.map((span) => span.contract)).toEqual(running);
    }),
  );
});
