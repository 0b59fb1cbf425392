import {
  benefitRenamer,
  type BenefitTerms,
  type BenefitUse,
  contractBenefits,
  countedAmount,
  fromMinorUnits,
  type LedgerEntry,
  looseKey,
} from '@warranty-garage/domain';

import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { productsById } from '../products/revisions';
import { toAmount } from './records';

/** Each contract's benefits and caps, by its id. */
export async function benefitTermsOf(db: Db, contracts: ContractRow[]): Promise<Map<string, BenefitTerms>> {
  const products = await productsById(
    db,
    contracts.map(({ productId }) => productId),
  );
  return new Map(
    contracts.map(({ id, startDate, endDate, benefits, productId }) => [
      id,
      {
        startDate,
        endDate,
        benefits: JSON.parse(benefits) as string[],
        product: products.get(productId ?? '') ?? null,
      },
    ]),
  );
}

async function renamerFor(db: Db, productId: string | null) {
  const rows = await db
    .selectFrom('products')
    .innerJoin('products as sold', 'sold.code', 'products.code')
    .select('products.id')
    .where('sold.id', '=', productId)
    .whereRef('products.revision', '<=', 'sold.revision')
    .execute();
  const revisions = await productsById(
    db,
    rows.map(({ id }) => id),
  );
  return benefitRenamer([...revisions.values()].sort((a, b) => a.revision - b.revision));
}

/** Restates uses that were recorded under an earlier revision in today's names and units. */
async function restate(db: Db, contract: ContractRow, terms: BenefitTerms, uses: BenefitUse[]): Promise<void> {
  const benefits = new Map(contractBenefits(terms).map((benefit) => [looseKey(benefit.name), benefit]));
  let rename: ((name: string) => string) | undefined;
  for (const use of uses) {
    let benefit = benefits.get(looseKey(use.benefit));
    if (!benefit) {
      rename ??= await renamerFor(db, contract.productId);
      benefit = benefits.get(looseKey(rename(use.benefit)));
    }
    use.benefit = benefit?.name ?? use.benefit;
    if (benefit?.caps.some(({ unit }) => unit === 'tires')) use.tires ??= use.visits;
  }
}

const selectApproved = (db: Db, contractIds: string[]) =>
  db
    .selectFrom('claims')
    .leftJoin('benefitUses', 'benefitUses.claimId', 'claims.id')
    .select(['id', 'contractId', 'status', 'lossDate', 'approvedMinor', 'paidMinor'])
    .select(['benefit', 'amountMinor', 'days', 'visits', 'tires'])
    .where('contractId', 'in', contractIds)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('claimEvents as event')
          .select('position')
          .whereRef('event.claimId', '=', 'claims.id')
          .where('event.status', '=', 'approved'),
      ),
    )
    .orderBy('lossDate')
    .orderBy('id')
    .orderBy('benefit');

/** Each contract's approved claims, by its id. An earlier holder's are among them: a cap is the contract's. */
export async function ledgersOf(db: Db, contracts: ContractRow[]): Promise<Map<string, LedgerEntry[]>> {
  const ledgers = new Map(contracts.map(({ id }) => [id, [] as LedgerEntry[]]));
  if (contracts.length === 0) return ledgers;
  for (const row of await selectApproved(db, [...ledgers.keys()]).execute()) {
    const { id: claimId, status, lossDate, benefit } = row;
    const ledger = ledgers.get(row.contractId) ?? [];
    if (ledger.at(-1)?.claimId !== claimId) {
      const amounts = { approvedAmount: toAmount(row.approvedMinor), paidAmount: toAmount(row.paidMinor) };
      ledger.push({ claimId, lossDate, amount: countedAmount({ status, ...amounts }), uses: [] });
    }
    if (benefit === null) continue;
    const use = { benefit, amount: fromMinorUnits(row.amountMinor ?? 0), days: row.days ?? 0, visits: row.visits ?? 0 };
    ledger.at(-1)?.uses.push(row.tires === null ? use : { ...use, tires: row.tires });
  }

  const usesOf = ({ id }: ContractRow) => ledgers.get(id)?.flatMap(({ uses }) => uses) ?? [];
  const withUses = contracts.filter((contract) => usesOf(contract).length > 0);
  const termsById = await benefitTermsOf(db, withUses);
  for (const contract of withUses) {
    await restate(db, contract, termsById.get(contract.id) as BenefitTerms, usesOf(contract));
  }
  return ledgers;
}

export async function ledgerOf(db: Db, contract: ContractRow): Promise<{ terms: BenefitTerms; ledger: LedgerEntry[] }> {
  return {
    terms: (await benefitTermsOf(db, [contract])).get(contract.id) as BenefitTerms,
    ledger: (await ledgersOf(db, [contract])).get(contract.id) ?? [],
  };
}
