import {
  benefitRenamer,
  type BenefitTerms,
  type BenefitUse,
  countedAmount,
  type LedgerEntry,
  matchUse,
  type ProductKind,
} from '@warranty-garage/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { ContractRow } from '../../models/contracts';
import type { Db, Tables } from '../../models/tables';
import { pickProducts, productIdsOf } from '../contracts/add-ons';
import { lockContracts } from '../contracts/records';
import { productsById } from '../products/revisions';
import { toAmount, toBenefitUse } from './records';

/** Each contract's benefits and caps, by its id. */
export async function benefitTermsOf(db: Db, contracts: ContractRow[]): Promise<Map<string, BenefitTerms>> {
  const products = await productsById(db, productIdsOf(contracts));
  return new Map(
    contracts.map((contract) => {
      const { id, startDate, endDate, benefits } = contract;
      return [
        id,
        { startDate, endDate, benefits: JSON.parse(benefits) as string[], ...pickProducts(contract, products) },
      ];
    }),
  );
}

/** Returns a function that gives what a benefit of an earlier revision may be called in this one. */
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
  const inOrder = [...revisions.values()].sort((a, b) => a.revision - b.revision);
  const rename = benefitRenamer(inOrder);
  // A cap on a whole add-on goes by the add-on's name.
  const productNames = inOrder.map(({ name }) => name);
  return (name: string) => [rename(name), ...(productNames.includes(name) ? productNames.slice(-1) : [])];
}

/** Restates uses that were recorded under an earlier revision in today's names and units. */
async function restate(db: Db, contract: ContractRow, terms: BenefitTerms, uses: BenefitUse[]): Promise<void> {
  const isOutdated = uses.some((use) => !matchUse(terms, use));
  const renamers = isOutdated ? await Promise.all(productIdsOf([contract]).map((id) => renamerFor(db, id))) : [];
  for (const use of uses) {
    const names = [use.benefit, ...renamers.flatMap((rename) => rename(use.benefit))];
    Object.assign(use, names.map((benefit) => matchUse(terms, { ...use, benefit })).find(Boolean));
  }
}

const hasEvent = (condition: RawBuilder<unknown>) =>
  sql<SqlBool>`exists (select 1 from "claimEvents" as event where event."claimId" = claims.id and ${condition})`;

const selectApproved = (db: Db, contractIds: string[]) =>
  db
    .selectFrom('claims')
    .leftJoin('benefitUses', 'benefitUses.claimId', 'claims.id')
    .select(['id', 'contractId', 'status', 'lossDate', 'approvedMinor', 'paidMinor'])
    .select(hasEvent(sql`"approvedMinor" = 0 and event.details like '%"kind":"withdrawal"%'`).as('withdrawn'))
    .selectAll('benefitUses')
    .where('contractId', 'in', contractIds)
    .where(hasEvent(sql`event.status = 'approved'`))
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
      const amount = countedAmount({ status, ...amounts });
      ledger.push({ claimId, lossDate, amount, withdrawn: !!row.withdrawn, uses: [] });
    }
    if (benefit !== null) ledger.at(-1)?.uses.push(toBenefitUse(row as Tables['benefitUses']));
  }

  const usesOf = ({ id }: ContractRow) => ledgers.get(id)?.flatMap(({ uses }) => uses) ?? [];
  const withUses = contracts.filter((contract) => usesOf(contract).length > 0);
  const termsById = await benefitTermsOf(db, withUses);
  for (const contract of withUses) {
    await restate(db, contract, termsById.get(contract.id) as BenefitTerms, usesOf(contract));
  }
  return ledgers;
}

/** All that is needed to check a claim against its contract's caps. */
export interface ContractLedger {
  contract: ContractRow;
  productKind: ProductKind | null;
  terms: BenefitTerms;
  entries: LedgerEntry[];
}

/** By contract id. */
export async function readLedgers(db: Db, contractIds: string[]): Promise<Map<string, ContractLedger>> {
  if (contractIds.length === 0) return new Map();
  const contracts = await db
    .selectFrom('contracts')
    .leftJoin('products', 'products.id', 'contracts.productId')
    .selectAll('contracts')
    .select('products.kind as productKind')
    .where('contracts.id', 'in', contractIds)
    .execute();
  const termsById = await benefitTermsOf(db, contracts);
  const entriesById = await ledgersOf(db, contracts);
  return new Map(
    contracts.map(({ productKind, ...contract }) => {
      const { id } = contract;
      return [
        id,
        { contract, productKind, terms: termsById.get(id) as BenefitTerms, entries: entriesById.get(id) ?? [] },
      ];
    }),
  );
}

/** `readLedgers`, holding the contracts until the transaction ends. Lock a contract before any of its claims. */
export async function lockLedgers(trx: Db, contractIds: string[]): Promise<Map<string, ContractLedger>> {
  if (contractIds.length === 0) return new Map();
  await lockContracts(trx, contractIds);
  return readLedgers(trx, contractIds);
}
