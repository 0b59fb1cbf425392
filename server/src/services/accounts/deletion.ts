import type { Context } from '../../core/context';
import { removeAssets } from '../asset-lifecycle/removal';
import { ownedAssets } from '../ownership';

/** Files and car links go afterwards, through the outbox, which retries until the store and the provider agree. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    // Adding an asset updates this row too, so none can slip in between the list and the deletion.
    await trx.updateTable('users').set({ passwordHash: '' }).where('id', '=', userId).execute();
    const assets = await ownedAssets(trx, userId).select('id').execute();
    const assetIds = assets.map(({ id }) => id);
    await removeAssets(ctx, trx, assetIds);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
  ctx.wakeOutbox();
}
