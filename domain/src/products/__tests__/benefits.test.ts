import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aContract, TODAY } from '../../../test/contracts';
import { plusDays } from '../../common';
import { benefitBalances, contractYear } from '../benefits';
import { ledgerTotals } from '../ledger';
import { authorizationPhone } from '../traits';

const START = '2025-03-17';
const use = (lossDate: string, amount: number, benefit = 'Rental') => ({
  claimId: `${benefit} ${lossDate}`,
  lossDate,
  amount,
  uses: [{ benefit, amount, days: 2, visits: 1 }],
});

function rental(caps: object[], uses: ReturnType<typeof use>[], today = TODAY) {
  const contract = aContract(ledgerTotals(START, uses), { benefits: [{ name: 'Rental', caps }] });
  return benefitBalances(contract, today)[0]!;
}

describe('benefit balances', () => {
  it('count a year from the start date’s anniversary', () => {
    expect(['2025-03-17', '2026-03-16', '2026-03-17'].map((day) => contractYear(START, day))).toEqual([0, 0, 1]);
    expect(['2025-02-27', '2025-02-28'].map((day) => contractYear('2024-02-29', day))).toEqual([0, 1]);
  });

  it('take each cap over its own period', () => {
    const caps = [
      { unit: 'money', limit: 100, per: 'claim' },
      { unit: 'money', limit: 500, per: 'year' },
      { unit: 'days', limit: 10, per: 'term' },
    ];
    const uses = [
      use('2026-03-16', 90),
      use('2026-03-17', 0.1),
      use('2026-12-01', 0.2),
      use('2026-12-01', 50, 'Towing'),
    ];
    expect(rental(caps, uses).caps).toMatchObject([
      { used: 0, left: 100 },
      { used: 0.3, left: 499.7, renewsOn: '2027-03-17' },
      { used: 6, left: 4, renewsOn: null },
    ]);
  });

  it('start a yearly cap afresh with no word from the server', () => {
    const spent = (today: string) =>
      rental([{ unit: 'money', limit: 80, per: 'year' }], [use('2026-06-01', 90)], today);
    expect(spent('2027-03-16')).toMatchObject({ usedUp: true, caps: [{ left: 0 }] });
    expect(spent('2027-03-17')).toMatchObject({ usedUp: false, caps: [{ left: 80 }] });
  });

  it('list a plain benefit once', () => {
    const contract = aContract({ benefits: ['rental', 'Towing', 'Towing'] }, { benefits: [{ name: 'Rental' }] });
    expect(benefitBalances(contract, TODAY).map(({ name }) => name)).toEqual(['Rental', 'Towing']);
  });

  it('lose no cent, however the uses fall', () => {
    const cents = fc.array(fc.tuple(fc.nat(2000), fc.nat(50_000)), { maxLength: 20 });
    fc.assert(
      fc.property(cents, (spent) => {
        const uses = spent.map(([day, amount]) => use(plusDays(START, day), amount / 100));
        const total = spent.reduce((sum, [, amount]) => sum + amount, 0);
        const [cap] = rental([{ unit: 'money', limit: 2000, per: 'term' }], uses).caps;
        expect(cap).toMatchObject({ used: total / 100, left: Math.max(0, 200_000 - total) / 100 });
      }),
    );
  });
});

it('picks the line that authorizes work, else the administrator’s own', () => {
  const phones = ['roadside', 'service', 'authorization'].map((purpose, at) => ({ purpose, number: `555-010${at}` }));
  expect(authorizationPhone(aContract({}, { phones }), '1')).toBe('555-0102');
  expect(authorizationPhone(aContract({}, { phones, kind: 'roadside' }), '1')).toBe('555-0100');
  expect(authorizationPhone(aContract(), '1')).toBe('1');
});
