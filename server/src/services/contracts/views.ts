import {
  type AdminContract,
  capBalances,
  type Contract,
  type ContractSummary,
  type LedgerEntry,
  ledgerTotals,
  type Product,
  utcDay,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { ledgersOf } from '../claims/ledger';
import { ownedAsset } from '../ownership';
import { editionsById, productsById } from '../products/revisions';
import { publishedFields } from './plan';
import {
  asOwnerSeesIt,
  contractByNumber,
  isCopyWithheld,
  type LinkedContract,
  ownedContract,
  selectLinked,
} from './records';

function splitFields(row: ContractRow, ledgers: Map<string, LedgerEntry[]>, pdfUrl: string) {
  const { lastName, coBuyerLastName, vin, productCode, sellingDealer, retailPrice, lienholder, ...terms } =
    publishedFields(row);
  const copy = row.copyStorageId === null ? null : { id: row.copyStorageId, sizeBytes: row.copySizeBytes ?? 0 };
  return {
    forStaff: { lastName, coBuyerLastName, vin, productCode, sellingDealer, retailPrice, lienholder },
    forAll: {
      id: row.id,
      contractNumber: row.contractNumber,
      ...terms,
      pdfUrl: copy && pdfUrl,
      copy,
      productId: row.productId,
      ...ledgerTotals(row.startDate, ledgers.get(row.id) ?? []),
      syncedAt: row.updatedAt,
    },
  };
}

async function toSummaries({ db, settings }: Context, rows: LinkedContract[]): Promise<ContractSummary[]> {
  const ledgers = await ledgersOf(db, rows);
  const editions = await editionsById(
    db,
    rows.map(({ productId }) => productId),
  );
  return rows.map((row) => ({
    ...splitFields(asOwnerSeesIt(row), ledgers, `${settings.publicUrl}/api/contracts/${row.id}/copy`).forAll,
    assetId: row.assetId,
    productEdition: editions.get(row.productId),
    sample: settings.mode === 'sandbox',
  }));
}

async function withProducts<Sold extends { productId: string | null }>(db: Db, contracts: Sold[]) {
  const products = await productsById(
    db,
    contracts.map(({ productId }) => productId),
  );
  return contracts.map((contract) => ({ ...contract, product: products.get(contract.productId ?? '') ?? null }));
}

const selectOwned = (db: Db, ownerId: string) =>
  selectLinked(db, ownerId)
    .selectAll('contracts')
    .select('contractLinks.assetId')
    .orderBy('contractLinks.linkedAt')
    .orderBy('numberKey');

export async function listAllContracts(ctx: Context, ownerId: string): Promise<ContractSummary[]> {
  return toSummaries(ctx, await selectOwned(ctx.db, ownerId).execute());
}

/** The terms of an owner's contracts, each revision once. */
export async function listOwnedProducts({ db }: Context, ownerId: string): Promise<Product[]> {
  const rows = await selectLinked(db, ownerId).select('productId').distinct().execute();
  const ids = rows.map(({ productId }) => productId);
  return [...(await productsById(db, ids)).values()];
}

export async function listAssetContracts(ctx: Context, ownerId: string, assetId: string): Promise<Contract[]> {
  await ownedAsset(ctx.db, ownerId, assetId);
  const rows = await selectOwned(ctx.db, ownerId).where('contractLinks.assetId', '=', assetId).execute();
  return withProducts(ctx.db, await toSummaries(ctx, rows));
}

export async function getContract(ctx: Context, ownerId: string, contractId: string): Promise<Contract> {
  const row = await ownedContract(ctx.db, ownerId, contractId);
  const [contract] = await withProducts(ctx.db, await toSummaries(ctx, [row]));
  return contract as Contract;
}

export async function getAdminContract({ db, now, settings }: Context, contractNumber: string): Promise<AdminContract> {
  const row = await contractByNumber(db, contractNumber);
  const link = await db
    .selectFrom('contractLinks')
    .innerJoin('users', 'users.id', 'contractLinks.userId')
    .select(['linkedAt', 'suspendedAt', 'email'])
    .where('contractId', '=', row.id)
    .executeTakeFirst();
  const pdfUrl = `${settings.publicUrl}/api/admin/contracts/${encodeURIComponent(row.contractNumber)}/copy`;
  const { forAll, forStaff } = splitFields(row, await ledgersOf(db, [row]), pdfUrl);
  const [product = null] = (await productsById(db, [row.productId])).values();
  return {
    ...forAll,
    ...forStaff,
    product,
    balances: capBalances({ ...forAll, product }, utcDay(now())),
    copyWithheld: isCopyWithheld(row),
    link: link
      ? { status: link.suspendedAt ? 'suspended' : 'active', linkedAt: link.linkedAt, email: link.email }
      : null,
  };
}
