import { DAY_MS, HOUR_MS } from '@warranty-garage/domain';

import type { Sweep } from '../../core/outbox';
import { releaseKeys } from '../idempotency';
import { removeDocument } from './removal';

/**
 * Removes photos that no claim took within a day; the phone keeps its own until the claim is acknowledged, and sends
 * them again. Also removes an upload that committed while its asset was being deleted.
 */
export const sweepAbandonedDocuments: Sweep = {
  name: 'abandoned_documents',
  everyMs: HOUR_MS,
  async run(ctx) {
    const dayAgo = new Date(ctx.now().getTime() - DAY_MS).toISOString();
    const unclaimed = ctx.db.selectFrom('documents').select('id').where('onClaim', '=', 0);
    const abandoned = await unclaimed
      .where('category', '=', 'claim_photo')
      .where('uploadedAt', '<', dayAgo)
      .union(unclaimed.where('assetId', 'is', null))
      .execute();
    for (const { id } of abandoned) await removeDocument(ctx, id, (trx) => releaseKeys(trx, [id]));
  },
};
