import type { Context } from '../../core/context';
import { found } from '../../core/problems';
import { deferTextExtraction, storedText, textStateOf } from '../manuals/texts';
import { ownedContract } from './records';

/** The text of an owner's signed copy. It is read at the first request, since most copies are never searched. */
export async function copyText(ctx: Context, ownerId: string, contractId: string): Promise<string> {
  const storageId = found((await ownedContract(ctx.db, ownerId, contractId)).copyStorageId, 'copy');
  if ((await textStateOf(ctx.db, storageId)) === null) {
    await ctx.db.transaction().execute((trx) => deferTextExtraction(ctx, trx, storageId, ownerId));
    ctx.wakeOutbox();
  }
  return storedText(ctx.db, storageId);
}
