import type { Db } from '../../models/tables';
import { ownedClaim } from './owned';

/** The count only grows, so requests may repeat or arrive in any order. */
export async function markClaimRead(db: Db, ownerId: string, claimId: string, count: number): Promise<void> {
  const { events } = await ownedClaim(db, ownerId, claimId);
  const eventsRead = Math.min(count, events.length);
  await db
    .updateTable('claims')
    .set({ eventsRead })
    .where('id', '=', claimId)
    .where('eventsRead', '<', eventsRead)
    .execute();
}
