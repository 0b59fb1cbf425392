import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aContract } from '../../../test/contracts';
import { plusDays, toKm } from '../../common';
import { estimateRefund } from '../refund';

/** $2,400 for 1,461 days and 60,000 miles. In full for 60 days, then less a $50 fee. */
function estimate(today: string, miles: number | null, { paid = 0, rule = {}, ...fields }: any = {}) {
  const contract = aContract(
    {
      startDate: '2025-01-01',
      endDate: '2028-12-31',
      startOdometerKm: toKm(20_000, 'mi'),
      maxOdometerKm: toKm(80_000, 'mi'),
      refundBasis: { price: 2400, lienholder: null, claimsPaid: paid, hasClaims: paid > 0 },
      ...fields,
    },
    { refundRule: rule === null ? undefined : { fullRefundDays: 60, fee: 50, ...rule } },
  );
  return estimateRefund(contract, miles === null ? null : toKm(miles, 'mi'), today);
}

// Each amount was worked out from the formula, as its title shows, and not by the code.
test.each([
  ['day 60, no claims: the price', '2025-03-02', 21_000, {}, 2400],
  ['day 61: 2400 × 1400/1461 − 50', '2025-03-03', 21_000, {}, 2249.79],
  ['day 10, a claim: 2400 × 1451/1461 − 300 − 50', '2025-01-11', 20_100, { paid: 300 }, 2033.57],
  ['days lead: 2400 × 731/1461 − 50', '2027-01-01', 35_000, {}, 1150.82],
  ['miles lead: 2400 × 15/60 − 50', '2027-01-01', 65_000, {}, 550],
  ['claims: 600 − 400.10 − 50', '2027-01-01', 65_000, { paid: 400.1 }, 149.9],
  ['claims past the unused share: nothing', '2027-01-01', 65_000, { paid: 900 }, 0],
  ['claims not deducted: 600 − 50', '2027-01-01', 65_000, { paid: 900, rule: { lessClaims: false } }, 550],
  ['by days alone: 2400 × 731/1461 − 50', '2027-01-01', 65_000, { rule: { byDistance: false } }, 1150.82],
  ['no free look, first day: 2400 − 50', '2025-01-01', 20_000, { rule: { fullRefundDays: 0 } }, 2350],
  ['last day, no fee: 2400 × 1/1461', '2028-12-31', 30_000, { rule: { fee: 0 } }, 1.64],
])('%s', (_, today, miles, options, amount) => {
  expect(estimate(today, miles, options)).toMatchObject({ amount, isUpperBound: false });
});

test('without either odometer, the figure by days is only an upper bound', () => {
  const atMost = { amount: 1150.82, isUpperBound: true };
  expect(estimate('2027-01-01', null)).toMatchObject(atMost);
  expect(estimate('2027-01-01', 65_000, { startOdometerKm: null })).toMatchObject(atMost);
});

test('there is no figure without a price or a formula, or once it has ended', () => {
  for (const options of [{ refundBasis: null }, { rule: null }, { status: 'cancelled' }, { endDate: '2026-12-31' }]) {
    expect(estimate('2027-01-01', 35_000, options)).toBeNull();
  }
});

test('a refund never rises with time, distance or claims, and stays within the price', () => {
  const pair = (max: number) => fc.tuple(fc.nat(max), fc.nat(max)).map((both) => both.sort((a, b) => a - b));
  fc.assert(
    fc.property(pair(1460), pair(60_000), pair(3000), (days, miles, paid) => {
      const [before, after] = [0, 1].map(
        (at) => estimate(plusDays('2025-01-01', days[at]!), 20_000 + miles[at]!, { paid: paid[at] })!.amount,
      );
      expect(0 <= after! && after! <= before! && before! <= 2400).toBe(true);
    }),
    { seed: 1 },
  );
});
