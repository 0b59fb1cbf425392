import type { Context } from '../../core/context';
import { removeAssets } from '../assets/removal';

/** Files and car links go afterwards, through the outbox, which retries until the store and the provider agree. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    // Adding an asset updates this row too, so none can slip in between the list and the deletion.
    await trx.updateTable('users').set({ passwordHash: '' }).where('id', '=', userId).execute();
    const assets = await trx.selectFrom('assets').select('id').where('userId', '=', userId).execute();
    const assetIds = assets.map(({ id }) => id);
    await removeAssets(ctx, trx, assetIds);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
  ctx.wakeOutbox();
}
