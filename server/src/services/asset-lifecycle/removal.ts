import type { Context } from '../../core/context';
import type { Db } from '../../models/tables';
import { dropLinks } from '../contracts/links';
import { dropDocuments } from '../documents/removal';
import { dropConnections } from '../readings/connections';
import { ownedAsset } from '../ownership';

/** Removes assets with all that is the owner's on them. Call `ctx.wakeOutbox()` after the transaction commits. */
export async function removeAssets(ctx: Context, trx: Db, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  await dropConnections(ctx, trx, assetIds);
  await dropDocuments(ctx, trx, assetIds);
  await dropLinks(ctx, trx, assetIds);
  await trx.deleteFrom('assets').where('id', 'in', assetIds).execute();
}

export async function deleteAsset(ctx: Context, ownerId: string, assetId: string): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    // Writing the count first makes a second delete of the same asset wait, and then find nothing.
    await trx
      .updateTable('users')
      .set((eb) => ({ assetCount: eb('assetCount', '-', 1) }))
      .where('id', '=', ownerId)
      .execute();
    await ownedAsset(trx, ownerId, assetId);
    await removeAssets(ctx, trx, [assetId]);
  });
  ctx.wakeOutbox();
}
