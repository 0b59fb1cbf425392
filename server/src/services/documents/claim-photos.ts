import type { Db } from '../../models/tables';
import { releaseQuota } from './quota';

/**
 * Hands uploaded photos to a claim, after which they outlive the asset and the account.
 * Returns the ids that it could not attach: unknown, swept, another asset's or already on a claim.
 */
export async function attachPhotos(trx: Db, assetId: string, photoIds: string[]): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const attached = await trx
    .updateTable('documents')
    .set({ onClaim: 1 })
    .where('id', 'in', photoIds)
    .where('assetId', '=', assetId)
    .where('category', '=', 'claim_photo')
    .where('onClaim', '=', 0)
    .returning('id')
    .execute();
  await releaseQuota(trx, assetId, 'waiting_photos', attached.length);
  return photoIds.filter((photoId) => !attached.some(({ id }) => id === photoId));
}
