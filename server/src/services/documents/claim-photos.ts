import { DAY_MS, HOUR_MS } from '@warranty-garage/domain';

import type { Sweep } from '../../core/outbox';
import type { Db } from '../../models/tables';
import { releaseKeys } from '../idempotency';
import { freePlaces } from './allowance';
import { removeDocument } from './removal';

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
  await freePlaces(trx, assetId, 'waiting_photos', attached.length);
  return photoIds.filter((photoId) => !attached.some(({ id }) => id === photoId));
}

/** The phone keeps a claim's photos until the claim is acknowledged, so it can send swept ones again. */
export const sweepWaitingPhotos: Sweep = {
  name: 'waiting_photos',
  everyMs: HOUR_MS,
  async run(ctx) {
    const abandoned = await ctx.db
      .selectFrom('documents')
      .select('id')
      .where('category', '=', 'claim_photo')
      .where('onClaim', '=', 0)
      .where('uploadedAt', '<', new Date(ctx.now().getTime() - DAY_MS).toISOString())
      .execute();
    for (const { id } of abandoned) await removeDocument(ctx, id, (trx) => releaseKeys(trx, [id]));
  },
};
