import type { Context } from '../../core/context';
import type { Db } from '../../models/tables';

/** The administrator keeps the contracts. */
export async function dropLinks(_ctx: Context, trx: Db, assetIds: string[]): Promise<void> {
  if (assetIds.length > 0) await trx.deleteFrom('contractLinks').where('assetId', 'in', assetIds).execute();
}

function selectTied(db: Db, assetId: string) {
  return db
    .selectFrom('contractLinks')
    .innerJoin('contracts', 'contracts.id', 'contractLinks.contractId')
    .where('contractLinks.assetId', '=', assetId)
    .where('contracts.vin', 'is not', null);
}

/** The asset's contracts that name a VIN or hull number, and so can't follow it to another. */
export function linksTiedToIdentifier(
  db: Db,
  assetId: string,
): Promise<{ contractId: string; contractNumber: string }[]> {
  return selectTied(db, assetId).select(['contractId', 'contractNumber']).orderBy('numberKey').execute();
}

export async function dropTiedLinks(_ctx: Context, trx: Db, assetId: string): Promise<void> {
  await trx
    .deleteFrom('contractLinks')
    .where('contractId', 'in', selectTied(trx, assetId).select('contracts.id'))
    .execute();
}
