import type { DocumentCategory } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedBy } from '../ownership';
import { lockUser } from './users';

const BYTES_PER_MB = 1024 * 1024;

/** A claim's files may pass the quota by a quarter, so that a full glovebox doesn't block a claim. */
const CLAIM_HEADROOM = 1.25;

/**
 * Refuses a file that would take the account past its quota. Call it first in the transaction that adds the file:
 * it locks the account's row, so concurrent uploads are summed one after another.
 */
export async function checkStorageQuota(
  { settings }: Context,
  trx: Db,
  ownerId: string,
  { category, sizeBytes }: { category: DocumentCategory; sizeBytes: number | null },
): Promise<void> {
  if (!sizeBytes) return;
  const quotaMb = (await lockUser(trx, ownerId)).quotaMb ?? settings.storageQuotaMb;
  const { used } = await trx
    .selectFrom('documents')
    .select((eb) => eb.fn.sum('sizeBytes').as('used'))
    .where(ownedBy('documents', ownerId))
    .executeTakeFirstOrThrow();
  if (Number(used) + sizeBytes <= quotaMb * BYTES_PER_MB * (category === 'claim_photo' ? CLAIM_HEADROOM : 1)) return;
  throw conflict(
    'storage_quota',
    `Your account’s ${quotaMb.toLocaleString('en-US')} MB of storage is full. ` +
      `Delete some documents, or ask ${settings.administratorName ?? 'your contract administrator'} for more.`,
  );
}
