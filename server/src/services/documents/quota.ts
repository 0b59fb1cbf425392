import type { DocumentCategory } from '@warranty-garage/domain';
import { MAX_DOCUMENTS_PER_ASSET } from '@warranty-garage/domain/schemas';

import { conflict } from '../../core/problems';
import type { Quota } from '../../models/documents';
import type { Db } from '../../models/tables';

const FULL: Record<Quota, string> = {
  glovebox: `A glovebox holds up to ${MAX_DOCUMENTS_PER_ASSET} documents. Delete one to add another.`,
  waiting_photos: 'Too many photos are waiting for a claim on this asset. Try again tomorrow.',
};

export const quotaOf = (category: DocumentCategory): Quota =>
  category === 'claim_photo' ? 'waiting_photos' : 'glovebox';

/** One conditional write, so concurrent uploads can't exceed the quota. */
export async function reserveQuota(trx: Db, assetId: string, allowance: Quota): Promise<void> {
  const taken = await trx
    .insertInto('documentCounts')
    .values({ assetId, allowance, used: 1 })
    .onConflict((clash) =>
      clash
        .columns(['assetId', 'allowance'])
        .doUpdateSet((eb) => ({ used: eb('documentCounts.used', '+', 1) }))
        .where('documentCounts.used', '<', MAX_DOCUMENTS_PER_ASSET),
    )
    .returning('used')
    .executeTakeFirst();
  if (!taken) throw conflict('document_limit', FULL[allowance]);
}

export async function releaseQuota(trx: Db, assetId: string, allowance: Quota, count: number): Promise<void> {
  await trx
    .updateTable('documentCounts')
    .set((eb) => ({ used: eb('used', '-', count) }))
    .where('assetId', '=', assetId)
    .where('allowance', '=', allowance)
    .execute();
}
