import { type Day, fromMinorUnits, looseKey, plusMonths, toMinorUnits } from '../common';
import type { Benefit, BenefitCap, BenefitTotal, BenefitUse, Product } from './schemas';

export interface CapBalance extends BenefitCap {
  used: number;
  left: number;
  /** The day that a yearly cap starts afresh, if the contract runs that long. */
  renewsOn: Day | null;
}

export interface BenefitBalance extends Omit<Benefit, 'caps'> {
  caps: CapBalance[];
  /** One of its caps has nothing left. */
  usedUp: boolean;
}

interface Benefited {
  startDate: Day;
  endDate: Day;
  benefits: string[];
  benefitTotals: BenefitTotal[];
  product: Pick<Product, 'benefits'> | null;
}

const anniversary = (startDate: Day, year: number) => plusMonths(startDate, 12 * year);

/** The contract year that a day falls in, counted from 0. */
export function contractYear(startDate: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(startDate.slice(0, 4));
  return Math.max(0, anniversary(startDate, years) > day ? years - 1 : years);
}

const addMoney = (a: number, b: number) => fromMinorUnits(toMinorUnits(a) + toMinorUnits(b));

/** Sums claims' uses by benefit and contract year, so that a phone can work out any day's balance offline. */
export function totalBenefitUses(startDate: Day, uses: (BenefitUse & { lossDate: Day })[]): BenefitTotal[] {
  const totals = new Map<string, BenefitTotal>();
  for (const { benefit, lossDate, amount, days, visits } of uses) {
    const year = contractYear(startDate, lossDate);
    const key = `${year} ${benefit}`;
    const sum = totals.get(key) ?? { amount: 0, days: 0, visits: 0 };
    totals.set(key, {
      benefit,
      year,
      amount: addMoney(sum.amount, amount),
      days: sum.days + days,
      visits: sum.visits + visits,
    });
  }
  return [...totals.values()];
}

const FIELD_OF_UNIT = { money: 'amount', days: 'days', visits: 'visits' } as const;

/** The figures that a use leaves out although a running total needs them, which would overstate what is left. */
export function uncountedFields(use: BenefitUse, benefits: Benefit[]): ('amount' | 'days')[] {
  const caps = benefits.filter(({ name, limitsAll }) => limitsAll || name === use.benefit).flatMap(({ caps }) => caps);
  const isTotalled = (field: string) => caps.some(({ unit, per }) => per !== 'claim' && FIELD_OF_UNIT[unit] === field);
  return (['amount', 'days'] as const).filter((field) => use[field] === 0 && isTotalled(field));
}

function capBalance(cap: BenefitCap, totals: BenefitTotal[], contract: Benefited, today: Day): CapBalance {
  const year = contractYear(contract.startDate, today < contract.endDate ? today : contract.endDate);
  const counted = cap.per === 'claim' ? [] : totals.filter((total) => cap.per === 'term' || total.year === year);
  const used = counted.reduce((sum, total) => addMoney(sum, total[FIELD_OF_UNIT[cap.unit]]), 0);
  const renewal = anniversary(contract.startDate, year + 1);
  const renewsOn = cap.per === 'year' && renewal <= contract.endDate ? renewal : null;
  return { ...cap, used, left: Math.max(0, addMoney(cap.limit, -used)), renewsOn };
}

/** The product's benefits with what is left of each cap, then the contract's own plain ones. */
export function benefitBalances(contract: Benefited, today: Day): BenefitBalance[] {
  const ofProduct = contract.product?.benefits ?? [];
  const named = new Set(ofProduct.map(({ name }) => looseKey(name)));
  const plain = [...new Set(contract.benefits)]
    .filter((name) => !named.has(looseKey(name)))
    .map((name): Benefit => ({ name, description: null, caps: [], limitsAll: false }));
  return [...ofProduct, ...plain].map((benefit) => {
    const key = looseKey(benefit.name);
    const totals = contract.benefitTotals.filter((total) => benefit.limitsAll || looseKey(total.benefit) === key);
    const caps = benefit.caps.map((cap) => capBalance(cap, totals, contract, today));
    return { ...benefit, caps, usedUp: caps.some(({ left }) => left === 0) };
  });
}
