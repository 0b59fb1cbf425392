import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aContract, TODAY } from '../../../test/contracts';
import { claimBill } from '../../claims';
import { benefitRenamer } from '../benefit-renames';
import { capBalances } from '../benefits';
import { benefitDeductible, isItCovered } from '../covered/answers';
import { isExtraBenefit } from '../extra-benefits';
import { countedUses, exceededCaps, ledgerTotals } from '../ledger';

const cap = (limit: number, per = 'term', unit = 'money') => ({ unit, limit, per });
const use = (benefit: string, amount: number, days = 0) => ({ benefit, amount, days, visits: 1 });
const entry = (claimId: string, amount: number | null, uses: any[] = [], lossDate = TODAY) => ({
  claimId,
  lossDate,
  amount,
  withdrawn: amount === 0,
  uses,
});
const cents = (amounts: number[]) => amounts.reduce((sum, amount) => sum + Math.round(amount * 100), 0);

describe('the ledger', () => {
  it('never counts more for the benefits than for the claim, or than was typed, and loses no cent', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(1e9), { maxLength: 6 }), fc.nat(1e9), (typed, amount) => {
        const uses = typed.map((each, at) => use(`${at}`, each / 100));
        const counted = countedUses({ amount: amount / 100, uses }).map((each) => each.amount);
        expect(cents(counted)).toBe(Math.min(amount, cents(uses.map((each) => each.amount))));
        counted.forEach((each, at) => expect(each >= 0 && each <= uses[at]!.amount).toBe(true));
      }),
    );
  });

  it('refuses exactly the changes that pass a cap, and leaves the limit less what was accepted', () => {
    const caps = [cap(800, 'year'), cap(1500), cap(4, 'term', 'visits')];
    const contract = aContract({}, { benefits: [{ name: 'Allowance', limitsAll: true, caps }] });
    const days = ['2026-03-16', '2026-03-17', TODAY];
    const changes = fc.array(fc.tuple(fc.nat(6), fc.oneof(fc.constant(0), fc.nat(90_000)), fc.nat(2)), {
      maxLength: 25,
    });
    fc.assert(
      fc.property(changes, (steps) => {
        let model = new Map<number, { amount: number; day: number }>();
        const ledger = () => [...model].map(([id, { amount, day }]) => entry(`${id}`, amount / 100, [], days[day]));
        const sum = (claims: typeof model, wanted: number[]) =>
          [...claims.values()].reduce((total, { amount, day }) => total + (wanted.includes(day) ? amount : 0), 0);
        const visits = (claims: typeof model) => [...claims.values()].filter(({ amount }) => amount > 0).length;

        for (const [id, amount, day] of steps) {
          const after = new Map(model).set(id, { amount, day });
          const fits =
            sum(after, day ? [1, 2] : [0]) <= 80_000 && sum(after, [0, 1, 2]) <= 150_000 && visits(after) <= 4;
          expect(exceededCaps(contract, ledger(), entry(`${id}`, amount / 100, [], days[day])).length === 0).toBe(fits);
          if (fits) model = after;
        }
        const balances = capBalances({ ...contract, ...ledgerTotals(contract.startDate, ledger()) }, TODAY);
        expect(balances.map(({ left }) => left)).toEqual([
          (80_000 - sum(model, [1, 2])) / 100,
          (150_000 - sum(model, [0, 1, 2])) / 100,
          4 - visits(model),
        ]);
      }),
    );
  });

  it('lets a claim that is already past a cap stay or shrink, but not grow', () => {
    const contract = aContract({}, { benefits: [{ name: 'Limit', limitsAll: true, caps: [cap(100)] }] });
    const exceeded = (amount: number) => exceededCaps(contract, [entry('a', 150)], entry('a', amount)).length;
    expect([120, 150, 151].map(exceeded)).toEqual([0, 0, 1]);
  });

  it('holds a benefit to its daily rate', () => {
    const contract = aContract({}, { benefits: [{ name: 'Rental', dailyRate: 35 }] });
    const exceeded = (amount: number) => exceededCaps(contract, [], entry('a', 500, [use('Rental', amount, 3)]));
    expect([105, 105.01].map(exceeded)).toMatchObject([[], [{ per: 'day', limit: 35 }]]);
  });
});

describe('a renamed benefit', () => {
  const revision = (...benefits: object[]) => aContract({}, { benefits }).product!;
  const rental = { name: 'Rental', caps: [cap(700)] };
  const towing = { name: 'Towing', caps: [cap(300)] };

  it('is followed through several revisions, even when the order changes', () => {
    const second = revision({ ...towing, name: 'Tow' }, { ...rental, name: 'Loaner' });
    const third = revision({ ...towing, name: 'Tow' }, { name: 'Transport', caps: [cap(900)] });
    expect(['Rental', 'towing'].map(benefitRenamer([revision(rental, towing), second, third]))).toEqual([
      'Transport',
      'Tow',
    ]);
  });

  it.each([
    [{ name: 'Hotel', caps: [cap(3, 'year', 'days')] }, 'Rental'],
    [{ name: 'Hotel', caps: [cap(700)], formerNames: [] }, 'Rental'],
    [{ name: 'Transport', formerNames: ['rental'] }, 'Transport'],
  ])('is told from a new one: %j', (benefit, name) => {
    expect(benefitRenamer([revision(rental), revision(benefit)])('Rental')).toBe(name);
  });
});

describe('"Is it covered?"', () => {
  const terms = {
    covered: ['Lockout service'],
    systems: [
      { name: 'Engine', parts: ['Pistons'], caps: [cap(3500)] },
      { name: 'Electrical', parts: ['Alternator'], caps: [cap(600)] },
    ],
    benefits: [
      { name: 'Aggregate limit', limitsAll: true, caps: [cap(10_000)] },
      { name: 'Lockout', deductible: 0, caps: [cap(25, 'claim')] },
    ],
  };
  function ask(question: string, ...ledger: ReturnType<typeof entry>[]): any {
    const contract = aContract(ledgerTotals('2025-03-17', ledger), terms);
    const asset = { type: 'vehicle', coverages: [], inServiceDate: null, reading: null };
    return isItCovered(question, [contract], asset as any, TODAY).answers[0];
  }

  it('is used up for a system’s own parts, and for every part once the whole product is', () => {
    const verdicts = (spent: any) => ['pistons', 'alternator'].map((part) => ask(part, spent).verdict);
    expect(verdicts(entry('a', 3499, [use('Engine', 3500)]))).toEqual(['covered', 'covered']);
    expect(verdicts(entry('a', 3500, [use('Engine', 3500)]))).toEqual(['used_up', 'covered']);
    expect(verdicts(entry('a', 12_000))).toEqual(['used_up', 'used_up']);
  });

  it('gives a benefit’s own deductible', () => {
    expect(['locked out', 'pistons'].map((question) => benefitDeductible(ask(question)))).toEqual([0, undefined]);
  });
});

describe('the bill', () => {
  const approved: any = {
    status: 'approved',
    events: [{ status: 'approved' }],
    approvedAmount: 1015,
    paidAmount: null,
  };
  const benefits = [{ ...use('Rental car', 105), extra: true }, use('Engine', 910)];

  it.each([
    [{ repairTotal: 1460, benefits }, 910, 550],
    [{ repairTotal: 1460, benefits, paidAmount: 500 }, 910, 550],
    [{ repairTotal: 1460, status: 'paid', paidAmount: 900.1 }, 900.1, 559.9],
    [{ deductible: 100 }, 1015, null],
    [{ repairTotal: 1460, approvedAmount: null }, null, null],
  ])('of %j has the plan pay %s and the owner %s', (fields, planPays, ownerPays) => {
    expect(claimBill({ ...approved, ...fields })).toMatchObject({ planPays, ownerPays });
  });

  it('sets rental, towing and trips beside the repair, but not parts or a roadside plan’s own work', () => {
    const extras = ['Rental car', 'Towing', 'Trip interruption', 'Substitute Transportation', 'Rental Reimbursement'];
    const names = [...extras, 'Engine', 'Tire replacement', 'Oil change', 'Aggregate limit', 'Loan payoff'];
    expect(names.filter((name) => isExtraBenefit(use(name, 50), 'service_contract'))).toEqual(extras);
    expect(isExtraBenefit(use('Towing', 50), 'roadside')).toBe(false);
    expect(isExtraBenefit(use('Mobility allowance', 50, 2), 'service_contract')).toBe(true);
  });
});
