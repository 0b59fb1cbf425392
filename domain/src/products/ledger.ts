import { type Day, type FieldError, fromMinorUnits, looseKey, toMinorUnits } from '../common';
import type { BenefitCap, BenefitTotal, BenefitUse, ClaimTotal } from './benefit-schemas';
import {
  addMoney,
  type BenefitTerms,
  capUsed,
  type ContractBenefit,
  contractBenefits,
  contractYear,
  type LedgerTotals,
  type Quantities,
  rowsOfBenefit,
  sumInUnit,
} from './benefits';

/** An approved claim, as the caps count it. No other claim is in the ledger. */
export interface LedgerEntry {
  claimId: string;
  lossDate: Day;
  /** What was paid, else what was approved. Null if staff gave neither. */
  amount: number | null;
  /** Its approval was cut to nothing. */
  withdrawn?: boolean;
  /** As staff typed them. `countedUses` gives what they count for. */
  uses: BenefitUse[];
}

export interface ExceededCap extends Omit<BenefitCap, 'per'> {
  benefit: string;
  per: BenefitCap['per'] | 'day';
  used: number;
}

/** A claim's uses, cut to fit its amount. The largest is cut first, since that is usually the repair. */
export function countedUses({ amount, uses }: Pick<LedgerEntry, 'amount' | 'uses'>): BenefitUse[] {
  if (amount === null || sumInUnit(uses, 'money') <= amount) return uses;
  const counted = uses.map((use) => ({ ...use }));
  let left = amount;
  for (const use of [...counted].sort((a, b) => a.amount - b.amount || (a.benefit < b.benefit ? -1 : 1))) {
    use.amount = Math.min(use.amount, left);
    left = addMoney(left, -use.amount);
  }
  return counted;
}

/** What a claim counts against a cap on the whole product. */
function wholeClaim({ amount, uses, withdrawn }: LedgerEntry): Quantities {
  return {
    amount: amount ?? sumInUnit(uses, 'money'),
    days: sumInUnit(uses, 'days'),
    visits: withdrawn ? 0 : 1,
    tires: sumInUnit(uses, 'tires'),
  };
}

function addTo<Total extends Quantities>(totals: Map<string, Total>, key: string, row: Total): void {
  const { amount = 0, days = 0, visits = 0, tires = 0 }: Partial<Quantities> = totals.get(key) ?? {};
  totals.set(key, {
    ...row,
    amount: addMoney(amount, row.amount),
    days: days + row.days,
    visits: visits + row.visits,
    tires: tires + (row.tires ?? 0) || undefined,
  });
}

/** Sums the ledger by contract year, so that a phone can work out any day's balance offline. */
export function ledgerTotals(startDate: Day, ledger: LedgerEntry[]): Required<LedgerTotals> {
  const ofBenefits = new Map<string, BenefitTotal>();
  const ofClaims = new Map<string, ClaimTotal>();
  for (const entry of ledger) {
    const year = contractYear(startDate, entry.lossDate);
    addTo(ofClaims, `${year}`, { year, ...wholeClaim(entry) });
    for (const use of countedUses(entry)) addTo(ofBenefits, `${year} ${use.benefit}`, { year, ...use });
  }
  return { benefitTotals: [...ofBenefits.values()], claimTotals: [...ofClaims.values()] };
}

function usedByClaim(entry: LedgerEntry | undefined, benefit: ContractBenefit): Quantities[] {
  if (!entry) return [];
  return benefit.limitsAll ? [wholeClaim(entry)] : rowsOfBenefit(countedUses(entry), benefit);
}

/** Rounded up to the cent. Zero when no days are known. */
function amountPerDay(used: Quantities[]): number {
  const days = sumInUnit(used, 'days');
  return days && fromMinorUnits(Math.ceil(toMinorUnits(sumInUnit(used, 'money')) / days));
}

/** The caps that adding or changing an entry would take past their limit, or further past it. */
export function exceededCaps(terms: BenefitTerms, ledger: LedgerEntry[], entry: LedgerEntry): ExceededCap[] {
  const year = contractYear(terms.startDate, entry.lossDate);
  const others = ledger.filter(({ claimId }) => claimId !== entry.claimId);
  const usageWith = (own: LedgerEntry | undefined): ExceededCap[] => {
    const totals = ledgerTotals(terms.startDate, own ? [...others, own] : others);
    return contractBenefits(terms).flatMap((benefit) => {
      const { name, caps, dailyRate } = benefit;
      const ofClaim = usedByClaim(own, benefit);
      const usage = caps.map((cap): ExceededCap => {
        const used = cap.per === 'claim' ? sumInUnit(ofClaim, cap.unit) : capUsed(totals, benefit, cap, year);
        return { benefit: name, ...cap, used };
      });
      if (!dailyRate) return usage;
      return [...usage, { benefit: name, unit: 'money', per: 'day', limit: dailyRate, used: amountPerDay(ofClaim) }];
    });
  };
  const before = usageWith(ledger.find(({ claimId }) => claimId === entry.claimId));
  return usageWith(entry).filter(({ used, limit }, at) => used > limit && used > (before[at]?.used ?? 0));
}

/** A use under its benefit's own spelling, if the contract has that benefit. Where tires are counted, a visit is one. */
export function matchUse(terms: BenefitTerms, use: BenefitUse): BenefitUse | undefined {
  const benefit = contractBenefits(terms).find(({ name }) => looseKey(name) === looseKey(use.benefit));
  if (!benefit) return undefined;
  const countsTires = benefit.caps.some(({ unit }) => unit === 'tires');
  return { ...use, benefit: benefit.name, ...(countsTires && { tires: use.tires ?? use.visits }) };
}

/** The figures that a use leaves out although a cap needs them, which would overstate what is left. */
function missingFigures(use: BenefitUse, benefit: ContractBenefit, all: ContractBenefit[]): string[] {
  // A cap on the whole product takes its money from the claim, and its days from the uses.
  const shared = all.filter(({ limitsAll }) => limitsAll).flatMap(({ caps }) => caps);
  const own = all
    .filter((each) => !each.limitsAll && rowsOfBenefit([use], each).length > 0)
    .flatMap(({ caps }) => caps);
  const caps = [...own, ...shared.filter(({ unit }) => unit !== 'money')];
  const isTotalled = (wanted: string) => caps.some(({ unit, per }) => unit === wanted && per !== 'claim');
  return [
    use.amount === 0 && isTotalled('money') ? 'amount' : [],
    use.days === 0 && (isTotalled('days') || benefit.dailyRate) ? 'days' : [],
  ].flat();
}

/** What is wrong with the uses that staff typed. Each must name one of `contractBenefits`, in any case or spacing. */
export function benefitUseErrors(terms: BenefitTerms, { amount, uses }: LedgerEntry): FieldError[] {
  const benefits = contractBenefits(terms);
  const keys = uses.map(({ benefit }) => looseKey(benefit));
  const errors = uses.flatMap((use, at): FieldError[] => {
    const field = `benefits.${at}.benefit`;
    const benefit = benefits.find(({ name }) => looseKey(name) === keys[at]);
    if (!benefit) {
      const names = benefits.map(({ name }) => name).join('; ') || 'it has none';
      return [{ field, message: `Name one of the contract’s benefits: ${names}.` }];
    }
    if (keys.indexOf(looseKey(use.benefit)) < at) return [{ field, message: 'This benefit is named twice.' }];
    return missingFigures(use, benefit, benefits).map((figure) => ({
      field: `benefits.${at}.${figure}`,
      message: `Give the ${figure} used of ${benefit.name}: a cap counts it.`,
    }));
  });
  const total = sumInUnit(uses, 'money');
  if (amount === null || total <= amount) return errors;
  return [
    ...errors,
    { field: 'benefits', message: `The benefits add up to ${total}, more than the claim’s ${amount}.` },
  ];
}
