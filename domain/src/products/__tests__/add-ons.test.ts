import { expect, test } from 'vitest';

import { aContract, TODAY } from '../../../test/contracts';
import { capBalances } from '../benefits';
import { isItCovered } from '../covered/answers';
import { benefitUseErrors, exceededCaps } from '../ledger';

const car: any = { type: 'vehicle', coverages: [], inServiceDate: null, reading: null };
const money = (limit: number) => [{ unit: 'money', limit, per: 'term' }];

const GOLD = {
  systems: [{ name: 'Engine', parts: ['Oil pump', 'Timing chain'], caps: money(3500) }],
  excluded: ['Navigation system', 'Shock absorbers', 'Damage from a flood'],
  benefits: [{ name: 'Total limit', limitsAll: true, caps: money(10_000) }],
};
const ROADSIDE = {
  name: 'Roadside',
  kind: 'roadside',
  covered: ['Jump start'],
  benefits: [
    { name: 'Service calls', limitsAll: true, caps: [{ unit: 'visits', limit: 2, per: 'term' }] },
    { name: 'Lockout service' },
  ],
};

const withAddOn = (terms: object, fields = {}) =>
  aContract({ addOns: [aContract({}, { name: 'Extra', ...terms }).product!], ...fields }, GOLD);
const ask = (contract: any, typed: string): any => isItCovered(typed, [contract], car, TODAY).answers[0];
const visit = (benefit: string) => ({ benefit, year: 0, amount: 50, days: 0, visits: 1 });

test('an add-on covers what it names, under the contract’s other exclusions', () => {
  const contract = withAddOn({ covered: ['Navigation system'], systems: [{ name: 'Suspension' }] });
  expect(ask(aContract({}, GOLD), 'navigation').verdict).toBe('excluded');
  expect(ask(contract, 'navigation')).toMatchObject({ verdict: 'covered', contract: { productName: 'Gold + Extra' } });
  expect(ask(contract, 'timing chain')).toMatchObject({ verdict: 'covered', contract: { productName: 'Gold' } });
  expect(ask(contract, 'control arm').verdict).toBe('covered');
  expect(ask(contract, 'shock absorber').verdict).toBe('excluded');
  expect(ask(contract, 'control arm damaged by a flood').verdict).toBe('excluded');
});

test.each([
  [{ name: 'Modified Suspension' }, 'on my lifted truck'],
  [{ name: 'Work Pack', covered: ['Commercial use'] }, 'on my taxi'],
])('the add-on %j turns an excluded cause into a call to confirm', (terms, cause) => {
  const base = { covered: ['Transfer case'], excluded: ['Modifications', 'Commercial use', 'Flood', 'Brake pads'] };
  const contract = aContract({ addOns: [aContract({}, terms).product!] }, base);
  expect(ask(aContract({}, base), `transfer case ${cause}`).verdict).toBe('excluded');
  const parts = ['transfer case', 'brake pads', 'alternator', 'flood damage to the transfer case'];
  const verdicts = parts.map((part) => ask(contract, `${part} ${cause}`).verdict);
  expect(verdicts).toEqual(['unclear', 'excluded', 'excluded', 'excluded']);
});

test('an add-on keeps its own waiting period', () => {
  const contract = withAddOn({ covered: ['Alternator'], waitingPeriod: { days: 30 } }, { startDate: '2027-01-01' });
  expect([ask(contract, 'alternator').verdict, ask(contract, 'timing chain').verdict]).toEqual(['waiting', 'covered']);
});

test('a cap on a whole add-on counts its own benefits, and limits nothing else', () => {
  const contract = withAddOn(ROADSIDE, { benefitTotals: ['Roadside', 'Lockout service', 'Engine'].map(visit) });
  expect(capBalances(contract, TODAY)).toContainEqual(expect.objectContaining({ benefit: 'Roadside', used: 2 }));
  expect([ask(contract, 'jump start').verdict, ask(contract, 'timing chain').verdict]).toEqual(['used_up', 'covered']);
});

test('an add-on replaces a cap of the same name', () => {
  const benefits = [
    { name: 'Engine', caps: money(5000) },
    { name: 'Total limit', limitsAll: true, caps: money(12_000) },
  ];
  const limits = ask(withAddOn({ benefits }), 'timing chain').benefits.map(({ name, caps }: any) => [name, ...caps]);
  expect(limits).toMatchObject([
    ['Total limit', { limit: 12_000 }],
    ['Engine', { limit: 5000 }],
  ]);
});

test('a claim on one of an add-on’s benefits is held to the whole add-on’s caps', () => {
  const caps = [{ unit: 'money', limit: 100, per: 'claim' }, ...money(500)];
  const contract = withAddOn({ benefits: [{ name: 'Limit', limitsAll: true, caps }, { name: 'Lockout' }] });
  const claim = (amount: number) => ({
    claimId: 'a',
    lossDate: TODAY,
    amount: 150,
    uses: [{ ...visit('Lockout'), amount }],
  });
  expect(exceededCaps(contract, [], claim(100))).toEqual([]);
  expect(exceededCaps(contract, [], claim(150))).toMatchObject([{ benefit: 'Extra', per: 'claim' }]);
  expect(benefitUseErrors(contract, claim(0))).toMatchObject([{ field: 'benefits.0.amount' }]);
});
