import { type Day, fromMinorUnits, looseKey, plusMonths, toMinorUnits } from '../common';
import type { Balance, Benefit, BenefitCap, BenefitTotal, ClaimTotal } from './benefit-schemas';

export type CapBalance = Omit<Balance, 'benefit'>;

/** A benefit, or a system that has caps of its own. */
export type ContractBenefit = Benefit & {
  isSystem?: true;
  /** For the cap on a whole add-on: the add-on's other benefits, which count against it too. */
  includes?: string[];
};

export interface BenefitBalance extends Omit<ContractBenefit, 'caps'> {
  caps: CapBalance[];
  /** One of its caps has nothing left. */
  usedUp: boolean;
}

export interface ProductBenefits {
  benefits: Benefit[];
  systems: { name: string; caps?: BenefitCap[] }[];
}

/** The parts of a contract that decide its caps. */
export interface BenefitTerms {
  startDate: Day;
  endDate: Day;
  benefits: string[];
  product: ProductBenefits | null;
  addOns?: (ProductBenefits & { name: string })[];
}

export interface LedgerTotals {
  benefitTotals: BenefitTotal[];
  /** Missing from a contract that 0.1.0 cached. */
  claimTotals?: ClaimTotal[];
}

export type Quantities = Omit<ClaimTotal, 'year'>;

const FIELD_OF_UNIT = { money: 'amount', days: 'days', visits: 'visits', tires: 'tires' } as const;

export const addMoney = (a: number, b: number): number => fromMinorUnits(toMinorUnits(a) + toMinorUnits(b));

export const sumInUnit = (rows: Quantities[], unit: BenefitCap['unit']): number =>
  rows.reduce((sum, row) => addMoney(sum, row[FIELD_OF_UNIT[unit]] ?? 0), 0);

const anniversary = (startDate: Day, year: number) => plusMonths(startDate, 12 * year);

/** The contract year that a day falls in, counted from 0. */
export function contractYear(startDate: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(startDate.slice(0, 4));
  return Math.max(0, anniversary(startDate, years) > day ? years - 1 : years);
}

const plain = (name: string): Benefit => ({ name, description: null, caps: [], limitsAll: false });

function productBenefits(product: ProductBenefits | null): ContractBenefit[] {
  const systems = (product?.systems ?? []).flatMap(({ name, caps }): ContractBenefit[] =>
    caps?.length ? [{ ...plain(name), caps, isSystem: true }] : [],
  );
  return [...(product?.benefits ?? []), ...systems];
}

function byName(benefits: ContractBenefit[]): Map<string, ContractBenefit> {
  const merged = new Map<string, ContractBenefit>();
  for (const benefit of benefits) {
    const first = merged.get(looseKey(benefit.name));
    merged.set(looseKey(benefit.name), first ? { ...first, caps: [...first.caps, ...benefit.caps] } : benefit);
  }
  return merged;
}

/**
 * Everything that a claim can name: the product's benefits and capped systems, the contract's plain benefits, then its
 * add-ons'. An add-on's replaces one of the same name. A cap on a whole add-on goes by the add-on's name.
 */
export function contractBenefits(terms: Pick<BenefitTerms, 'product' | 'addOns' | 'benefits'>): ContractBenefit[] {
  const all = byName([...productBenefits(terms.product), ...terms.benefits.map(plain)]);
  for (const addOn of terms.addOns ?? []) {
    const own = productBenefits(addOn);
    const includes = own.flatMap(({ name, limitsAll }) => (limitsAll ? [] : name));
    const scoped = own.map((benefit) =>
      benefit.limitsAll && !all.get(looseKey(benefit.name))?.limitsAll
        ? { ...benefit, name: addOn.name, limitsAll: false, includes }
        : benefit,
    );
    for (const [key, benefit] of byName(scoped)) {
      const replaced = all.get(key);
      all.set(key, { ...replaced, ...benefit, limitsAll: replaced?.limitsAll ?? false });
    }
  }
  return [...all.values()];
}

/** The uses or totals that count against a benefit's caps. */
export function rowsOfBenefit<Row extends { benefit: string }>(rows: Row[], { name, includes = [] }: ContractBenefit) {
  const keys = [name, ...includes].map(looseKey);
  return rows.filter(({ benefit }) => keys.includes(looseKey(benefit)));
}

/** What a yearly or term cap has counted, as of a contract year. */
export function capUsed(
  totals: LedgerTotals,
  benefit: ContractBenefit,
  { unit, per }: BenefitCap,
  year: number,
): number {
  const rows = benefit.limitsAll
    ? (totals.claimTotals ?? totals.benefitTotals)
    : rowsOfBenefit(totals.benefitTotals, benefit);
  const inPeriod = rows.filter((row) => per === 'term' || (per === 'year' && row.year === year));
  return sumInUnit(inPeriod, unit);
}

/** Each of `contractBenefits`, with what is left of its caps today. */
export function benefitBalances(contract: BenefitTerms & LedgerTotals, today: Day): BenefitBalance[] {
  const { startDate, endDate } = contract;
  const year = contractYear(startDate, today < endDate ? today : endDate);
  const renewal = anniversary(startDate, year + 1);
  return contractBenefits(contract).map((benefit) => {
    const caps = benefit.caps.map((cap): CapBalance => {
      const used = capUsed(contract, benefit, cap, year);
      const renewsOn = cap.per === 'year' && renewal <= endDate ? renewal : null;
      return { ...cap, used, left: Math.max(0, addMoney(cap.limit, -used)), renewsOn };
    });
    return { ...benefit, caps, usedUp: caps.some(({ left }) => left === 0) };
  });
}

/** One row for each cap. */
export const capBalances = (contract: BenefitTerms & LedgerTotals, today: Day): Balance[] =>
  benefitBalances(contract, today).flatMap(({ name, caps }) => caps.map((cap) => ({ benefit: name, ...cap })));
