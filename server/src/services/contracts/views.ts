import {
  type AdminContract,
  type BenefitTotal,
  type Contract,
  type ContractSummary,
  fromMinorUnits,
  type Product,
  totalBenefitUses,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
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

/** Totals every claim on each contract, whoever made it: a cap is the contract's, not the holder's. */
async function benefitTotals(db: Db, contracts: ContractRow[]): Promise<(contract: ContractRow) => BenefitTotal[]> {
  const ids = contracts.map(({ id }) => id);
  const uses =
    ids.length === 0
      ? []
      : await db.selectFrom('benefitUses').selectAll().where('contractId', 'in', ids).orderBy('lossDate').execute();
  const byContract = new Map(ids.map((id) => [id, [] as typeof uses]));
  for (const use of uses) byContract.get(use.contractId)?.push(use);
  return ({ id, startDate }) =>
    totalBenefitUses(
      startDate,
      (byContract.get(id) ?? []).map((use) => ({ ...use, amount: fromMinorUnits(use.amountMinor) })),
    );
}

function splitFields(row: ContractRow, totals: BenefitTotal[], pdfUrl: string) {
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
      benefitTotals: totals,
      syncedAt: row.updatedAt,
    },
  };
}

async function toSummaries({ db, settings }: Context, rows: LinkedContract[]): Promise<ContractSummary[]> {
  const totalsOf = await benefitTotals(db, rows);
  const editions = await editionsById(
    db,
    rows.map(({ productId }) => productId),
  );
  return rows.map((row) => ({
    ...splitFields(asOwnerSeesIt(row), totalsOf(row), `${settings.publicUrl}/api/contracts/${row.id}/copy`).forAll,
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

export async function getAdminContract({ db, settings }: Context, contractNumber: string): Promise<AdminContract> {
  const row = await contractByNumber(db, contractNumber);
  const link = await db
    .selectFrom('contractLinks')
    .innerJoin('users', 'users.id', 'contractLinks.userId')
    .select(['linkedAt', 'suspendedAt', 'email'])
    .where('contractId', '=', row.id)
    .executeTakeFirst();
  const pdfUrl = `${settings.publicUrl}/api/admin/contracts/${encodeURIComponent(row.contractNumber)}/copy`;
  const { forAll, forStaff } = splitFields(row, (await benefitTotals(db, [row]))(row), pdfUrl);
  const [product = null] = (await productsById(db, [row.productId])).values();
  return {
    ...forAll,
    ...forStaff,
    product,
    copyWithheld: isCopyWithheld(row),
    link: link
      ? { status: link.suspendedAt ? 'suspended' : 'active', linkedAt: link.linkedAt, email: link.email }
      : null,
  };
}
