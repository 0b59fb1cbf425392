import type { ManualPlace } from '@warranty-garage/domain';
import { mergePlaces, placeKey, supersedes } from '@warranty-garage/domain/manuals/places';

import { conflict } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedBy } from '../ownership';

/** For an account. As many removed ones are remembered, the latest first. */
export const MAX_BOOKMARKS = 5000;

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

async function pruneRemovedBookmarks(trx: Db, ownerId: string, places: ManualPlace[]): Promise<void> {
  const removed = places.filter(({ state }) => state === 'unbookmarked');
  if (removed.length <= MAX_BOOKMARKS) return;
  const oldest = mergePlaces(removed).slice(MAX_BOOKMARKS).map(placeKey);
  await trx.deleteFrom('manualPlaces').where(ownedBy('manualPlaces', ownerId)).where('key', 'in', oldest).execute();
}

const isBookmark = (place: ManualPlace | undefined) => place?.state === 'bookmarked';

/**
 * A change is dropped if a later one has arrived first, or if its manual is gone or is not the owner's.
 * Bookmarks past the limit are refused after the other changes have been stored.
 */
export async function changePlaces(db: Db, ownerId: string, changes: ManualPlace[]): Promise<void> {
  if (changes.length === 0) return;
  const manualIds = changes.map(({ manualId }) => manualId);
  const refused = await db.transaction().execute(async (trx) => {
    // Locks the account's row, so that its devices merge one at a time.
    await trx
      .updateTable('users')
      .set((eb) => ({ name: eb.ref('name') }))
      .where('id', '=', ownerId)
      .execute();
    const manuals = await readableManuals(trx, ownerId, manualIds);
    const known = new Map((await listPlaces(trx, ownerId)).map((place) => [placeKey(place), place]));
    let room = MAX_BOOKMARKS - [...known.values()].filter(isBookmark).length;
    // Removals go first, since they make room.
    for (const change of mergePlaces(changes).sort(
      (one, other) => Number(isBookmark(one)) - Number(isBookmark(other)),
    )) {
      const [key, manual] = [placeKey(change), manuals.get(change.manualId)];
      if (!manual || !supersedes(change, known.get(key))) continue;
      const added = Number(isBookmark(change)) - Number(isBookmark(known.get(key)));
      room -= added;
      if (added > 0 && room < 0) continue;
      known.set(key, change);
      await trx
        .insertInto('manualPlaces')
        .values({ ...change, ...manual, key, userId: ownerId })
        .onConflict((clash) => clash.columns(['userId', 'key']).doUpdateSet(change))
        .execute();
    }
    await pruneRemovedBookmarks(trx, ownerId, [...known.values()]);
    return room < 0;
  });
  if (refused) throw conflict('bookmark_limit', `An account keeps up to ${MAX_BOOKMARKS} bookmarks. Remove one first.`);
}
