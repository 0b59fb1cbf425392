import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aContract, TODAY } from '../../../test/contracts';
import { contractStanding, contractStatus, plusDays, toKm } from '../..';
import { CONTRACT_STATUSES } from '../schemas';

const LIMIT = toKm(100_000, 'mi');

describe('contractStatus', () => {
  it.each([
    ['on its last day', { endDate: TODAY }, 'active'],
    ['the day after', { endDate: '2027-01-05' }, 'expired'],
    ['at the limit', { odometerKm: LIMIT }, 'active'],
    ['past the limit', { odometerKm: 160_935 }, 'expired'],
    ['with no odometer', { odometerKm: null }, 'active'],
    ['with no limit', { maxOdometerKm: null, odometerKm: 900_000 }, 'active'],
    ['cancelled and past its end', { status: 'cancelled', endDate: '2026-01-01' }, 'cancelled'],
    ['pending', { status: 'pending' }, 'pending'],
    ['ended early by the administrator', { status: 'expired' }, 'expired'],
  ] as const)('%s: %o is %s', (_, facts, expected) => {
    const running = { status: 'active', endDate: '2029-01-01', maxOdometerKm: LIMIT, odometerKm: 100 } as const;
    expect(contractStatus({ ...running, today: TODAY, ...facts })).toBe(expected);
  });

  it('never comes back to life with more days or distance', () => {
    const km = fc.nat(300_000);
    fc.assert(
      fc.property(
        fc.constantFrom(...CONTRACT_STATUSES),
        fc.nat(3000),
        fc.nat(500),
        km,
        km,
        (status, day, later, odometerKm, more) => {
          const at = (days: number, reading: number) =>
            contractStatus({ ...aContract({ status }), odometerKm: reading, today: plusDays(TODAY, days) });
          const before = at(day, odometerKm);
          expect([before, before === 'cancelled' ? before : 'expired']).toContain(at(day + later, odometerKm + more));
        },
      ),
    );
  });
});

describe('contractStanding', () => {
  it.each([
    [{}, { kind: 'running' }],
    [{ status: 'pending' }, { kind: 'pending' }],
    [{ status: 'cancelled' }, { kind: 'cancelled' }],
    [{ status: 'expired' }, { kind: 'ended_early' }],
    [{ startDate: '2027-01-07' }, { kind: 'not_started' }],
    [{ endDate: '2027-01-05' }, { kind: 'past_end_date' }],
    [{ maxOdometerKm: 40_000 }, { kind: 'past_limit', limit: { kind: 'distance', end: 40_000 } }],
  ] as const)('explains %o', (fields, reason) => {
    expect(contractStanding(aContract(fields), 50_000, TODAY).reason).toMatchObject(reason);
  });

  it('waits for both the days and the distance', () => {
    const contract = aContract({ startDate: '2026-12-19' }, { waitingPeriod: { days: 30, distanceKm: 1000 } });
    const reason = (odometerKm: number | null, today: string) => contractStanding(contract, odometerKm, today).reason;
    expect(reason(20_400, TODAY)).toEqual({ kind: 'waiting', daysLeft: 12, untilKm: 21_000, kmLeft: 600 });
    expect(reason(21_000, '2027-01-17')).toEqual({ kind: 'waiting', daysLeft: 1, untilKm: null, kmLeft: null });
    expect(reason(20_999, '2027-01-18')).toEqual({ kind: 'waiting', daysLeft: null, untilKm: 21_000, kmLeft: 1 });
    expect(reason(null, '2027-01-18')).toEqual({ kind: 'waiting', daysLeft: null, untilKm: 21_000, kmLeft: null });
    expect(reason(21_000, '2027-01-18')).toEqual({ kind: 'running' });
  });

  it('without a starting odometer, waits at least until the odometer shows the distance', () => {
    const contract = aContract({ startOdometerKm: null }, { waitingPeriod: { distanceKm: 1000 } });
    const kinds = [999, 1000, null].map((odometerKm) => contractStanding(contract, odometerKm, TODAY).reason.kind);
    expect(kinds).toEqual(['waiting', 'running', 'running']);
  });

  it('says when a running contract is near either limit', () => {
    const soon = (endDate: string, odometerKm: number) =>
      contractStanding(aContract({ endDate }), odometerKm, TODAY).endingSoon;
    expect([soon('2027-03-07', 0), soon('2027-03-08', 0), soon('2030-01-01', LIMIT - 1600)]).toEqual([
      true,
      false,
      true,
    ]);
  });
});
