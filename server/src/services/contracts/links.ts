import type { DeleteQueryBuilder, DeleteResult } from 'kysely';

import type { Context } from '../../core/context';
import type { Db, Tables } from '../../models/tables';
import { OWNER_ACTOR, recordAudit } from '../admin/audit';

type LinkDeletion = DeleteQueryBuilder<Tables, 'contractLinks', DeleteResult>;

/** Deletes links and records who held them. Unless the owner asked, they get a notice. Returns the contracts' ids. */
export async function endLinks(trx: Db, deletion: LinkDeletion, reason: Tables['endedLinks']['reason'], now: Date) {
  const links = await deletion
    .returning(['contractId', 'userId', 'assetId', 'holderName', 'linkedProductName'])
    .execute();
  for (const link of links) {
    const ended = { ...link, assetId: reason === 'unlinked' ? null : link.assetId, reason, endedAt: now.toISOString() };
    await trx.insertInto('endedLinks').values(ended).execute();
  }
  return links.map(({ contractId }) => contractId);
}

/** Deletes links at their owner's request, and notes it in each contract's history. */
export async function deleteOwnersLinks(ctx: Context, trx: Db, deletion: LinkDeletion): Promise<void> {
  for (const contractId of await endLinks(trx, deletion, 'unlinked', ctx.now())) {
    const contract = trx.selectFrom('contracts').select('contractNumber').where('id', '=', contractId);
    const { contractNumber: target } = await contract.executeTakeFirstOrThrow();
    await recordAudit(trx, ctx.now(), { actor: OWNER_ACTOR, action: 'contract.unlinked', target });
  }
}

/** The administrator keeps the contracts. */
export async function dropLinks(ctx: Context, trx: Db, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  await deleteOwnersLinks(ctx, trx, trx.deleteFrom('contractLinks').where('assetId', 'in', assetIds));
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

export async function dropTiedLinks(ctx: Context, trx: Db, assetId: string): Promise<void> {
  const tied = selectTied(trx, assetId).select('contracts.id');
  await deleteOwnersLinks(ctx, trx, trx.deleteFrom('contractLinks').where('contractId', 'in', tied));
}
