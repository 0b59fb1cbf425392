import type { ManualPlace } from '@warranty-garage/domain';
import { mergePlaces, placeKey, supersedes } from '@warranty-garage/domain/manuals/places';

import { conflict } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedBy } from '../ownership';

/** For an account, removed bookmarks included. */
const MAX_PLACES = 5000;

/** Removed bookmarks are listed too, so that a device can tell them from its own unsent ones. */
export function listPlaces(db: Db, ownerId: string, manualId?: string): Promise<ManualPlace[]> {
  const places = db
    .selectFrom('manualPlaces')
    .select(['manualId', 'version', 'page', 'section', 'state', 'changedAt'])
    .where(ownedBy('manualPlaces', ownerId))
    .orderBy('changedAt', 'desc')
    .orderBy('key');
  return (manualId ? places.where('manualId', '=', manualId) : places).execute();
}

async function readableManuals(trx: Db, ownerId: string, ids: string[]) {
  const catalog = await trx.selectFrom('manuals').select('id').where('id', 'in', ids).execute();
  const own = trx.selectFrom('documents').select('id').where(ownedBy('documents', ownerId)).where('id', 'in', ids);
  return new Map<string, { catalogId: string | null; documentId: string | null }>([
    ...catalog.map(({ id }) => [id, { catalogId: id, documentId: null }] as const),
    ...(await own.execute()).map(({ id }) => [id, { catalogId: null, documentId: id }] as const),
  ]);
}

/** A change is dropped if a later one has arrived first, or if its manual is gone or is not the owner's. */
export async function changePlaces(db: Db, ownerId: string, changes: ManualPlace[]): Promise<void> {
  if (changes.length === 0) return;
  const manualIds = changes.map(({ manualId }) => manualId);
  await db.transaction().execute(async (trx) => {
    // Locks the account's row, so that its devices merge one at a time.
    await trx
      .updateTable('users')
      .set((eb) => ({ name: eb.ref('name') }))
      .where('id', '=', ownerId)
      .execute();
    const manuals = await readableManuals(trx, ownerId, manualIds);
    const known = new Map((await listPlaces(trx, ownerId)).map((place) => [placeKey(place), place]));
    for (const change of mergePlaces(changes)) {
      const [key, manual] = [placeKey(change), manuals.get(change.manualId)];
      if (!manual || !supersedes(change, known.get(key))) continue;
      if (known.set(key, change).size > MAX_PLACES) {
        throw conflict('bookmark_limit', `An account keeps up to ${MAX_PLACES} bookmarks.`);
      }
      await trx
        .insertInto('manualPlaces')
        .values({ ...change, ...manual, key, userId: ownerId })
        .onConflict((clash) => clash.columns(['userId', 'key']).doUpdateSet(change))
        .execute();
    }
  });
}
