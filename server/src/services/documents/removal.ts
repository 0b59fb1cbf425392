import type { Context } from '../../core/context';
import { defer } from '../../core/outbox';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import { removeFiles } from '../stored-files';
import { quotaOf, releaseQuota } from './quota';

/** A photo on a claim belongs to the administrator's record, so nothing here deletes one. */
const removable = (trx: Db) =>
  trx.deleteFrom('documents').where('onClaim', '=', 0).returning(['assetId', 'category', 'storageId']);

async function forget(ctx: Context, trx: Db, gone: Pick<DocumentRow, 'storageId'>[]): Promise<void> {
  const storageIds = gone.flatMap(({ storageId }) => storageId ?? []);
  if (storageIds.length > 0) await defer(trx, removeFiles, { storageIds }, ctx.now());
}

/** For assets that are about to be deleted, in the same transaction. */
export async function dropDocuments(ctx: Context, trx: Db, assetIds: string[]): Promise<void> {
  if (assetIds.length > 0) await forget(ctx, trx, await removable(trx).where('assetId', 'in', assetIds).execute());
}

/** False when the document is on a claim, or already gone. */
export async function removeDocument(
  ctx: Context,
  documentId: string,
  alongside?: (trx: Db) => Promise<void>,
): Promise<boolean> {
  const removed = await ctx.db.transaction().execute(async (trx) => {
    const gone = await removable(trx).where('id', '=', documentId).executeTakeFirst();
    if (!gone) return false;
    if (gone.assetId !== null) await releaseQuota(trx, gone.assetId, quotaOf(gone.category), 1);
    await forget(ctx, trx, [gone]);
    await alongside?.(trx);
    return true;
  });
  ctx.wakeOutbox();
  return removed;
}
