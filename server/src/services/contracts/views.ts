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
import { pickProducts, productIdsOf } from './add-ons';
import { publishedFields } from './plan';
import {
  asOwnerSeesIt,
  contractByNumber,
  isCopyWithheld,
  type LinkedContract,
  ownedContract,
  selectLinked,
} from './records';
import { refundBases } from './refund-basis';

function splitFields(row: ContractRow, ledgers: Map<string, LedgerEntry[]>, pdfUrl: string) {
  const { lastName, coBuyerLastName, vin, productCode, addOnCodes, sellingDealer, retailPrice, lienholder, ...terms } =
    publishedFields(row);
  const copy = row.copyStorageId === null ? null : { id: row.copyStorageId, sizeBytes: row.copySizeBytes ?? 0 };
  return {
    forStaff: { lastName, coBuyerLastName, vin, productCode, addOnCodes, sellingDealer, retailPrice, lienholder },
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
  const bases = await refundBases(db, rows, ledgers);
  const editions = await editionsById(db, productIdsOf(rows));
  return rows.map((row) => {
    const { product, addOns } = pickProducts(row, editions);
    return {
      ...splitFields(asOwnerSeesIt(row), ledgers, `${settings.publicUrl}/api/contracts/${row.id}/copy`).forAll,
      assetId: row.assetId,
      productEdition: product?.edition,
      addOnEditions: addOns,
      refundBasis: bases.get(row.id) ?? null,
      sample: settings.mode === 'sandbox',
    };
  });
}

async function toContracts(ctx: Context, rows: LinkedContract[]): Promise<Contract[]> {
  const summaries = await toSummaries(ctx, rows);
  const products = await productsById(ctx.db, productIdsOf(rows));
  return rows.map((row, at) => ({ ...(summaries[at] as ContractSummary), ...pickProducts(row, products) }));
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
  const rows = await selectLinked(db, ownerId).select(['productId', 'addOns']).distinct().execute();
  return [...(await productsById(db, productIdsOf(rows))).values()];
}

export async function listAssetContracts(ctx: Context, ownerId: string, assetId: string): Promise<Contract[]> {
  await ownedAsset(ctx.db, ownerId, assetId);
  const rows = await selectOwned(ctx.db, ownerId).where('contractLinks.assetId', '=', assetId).execute();
  return toContracts(ctx, rows);
}

export async function getContract(ctx: Context, ownerId: string, contractId: string): Promise<Contract> {
  const row = await ownedContract(ctx.db, ownerId, contractId);
  const [contract] = await toContracts(ctx, [row]);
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
  const products = pickProducts(row, await productsById(db, productIdsOf([row])));
  return {
    ...forAll,
    ...forStaff,
    ...products,
    balances: capBalances({ ...forAll, ...products }, utcDay(now())),
    heldSince: row.heldSince,
    copyWithheld: isCopyWithheld(row),
    link: link
      ? { status: link.suspendedAt ? 'suspended' : 'active', linkedAt: link.linkedAt, email: link.email }
      : null,
  };
}
