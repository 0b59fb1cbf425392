import type { Db } from '../../models/tables';
import { unowned } from '../ownership';

/**
 * Gives a new or confirmed link the claims that staff entered while no account held the contract.
 * `heldSince` is the instant that the contract became this holder's, or null for its first.
 */
export async function adoptPhonedClaims(
  trx: Db,
  { contractId, userId, assetId }: { contractId: string; userId: string; assetId: string },
  heldSince: string | null,
): Promise<void> {
  await trx
    .updateTable('claims')
    .set({ userId, assetId })
    .where('contractId', '=', contractId)
    .where('source', '=', 'phone')
    .where(unowned('claims'))
    .where((eb) => eb(eb.fn.coalesce('firstSubmittedAt', 'submittedAt'), '>', heldSince ?? ''))
    .execute();
}
