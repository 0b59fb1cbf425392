import type { Context } from '../../core/context';
import { hashToken } from '../../core/tokens';
import type { Db } from '../../models/tables';
import { removeAssets } from '../asset-lifecycle/removal';
import { ownedAssets, ownedBy } from '../ownership';

/** Files and car connections are removed afterwards through the outbox, which retries until that succeeds. */
export async function deleteAccount(
  ctx: Context,
  userId: string,
  alongside?: (trx: Db) => Promise<void>,
): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    // Adding an asset updates this row too, so none can slip in between the list and the deletion.
    await trx.updateTable('users').set({ passwordHash: '' }).where('id', '=', userId).execute();
    const assets = await ownedAssets(trx, userId).select('id').execute();
    const assetIds = assets.map(({ id }) => id);
    await removeAssets(ctx, trx, assetIds);
    await trx
      .insertInto('deletedAccountTokens')
      .columns(['tokenHash', 'expiresAt'])
      .expression(trx.selectFrom('sessions').select(['tokenHash', 'expiresAt']).where(ownedBy('sessions', userId)))
      .execute();
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await alongside?.(trx);
  });
  ctx.wakeOutbox();
}

/** True until the session would have expired. */
export async function isTokenOfDeletedAccount({ db }: Context, token: string): Promise<boolean> {
  const rows = db.selectFrom('deletedAccountTokens').select('tokenHash').where('tokenHash', '=', hashToken(token));
  return (await rows.executeTakeFirst()) !== undefined;
}
