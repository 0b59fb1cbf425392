import type { Reading } from '@warranty-garage/domain';
import { type ReadingState, toReading } from '@warranty-garage/domain/readings/state';

import type { Db } from '../../models/tables';

/**
 * Starts every change to an asset's readings or link. Writing the row makes other servers' changes wait for this
 * transaction, so `saveReading` must follow in it.
 */
export async function lockReading(trx: Db, assetId: string): Promise<ReadingState> {
  const { state } = await trx
    .insertInto('readings')
    .values({ assetId, connectionId: null, json: 'null', state: '{}' })
    .onConflict((conflict) => conflict.column('assetId').doUpdateSet({ assetId }))
    .returning('state')
    .executeTakeFirstOrThrow();
  return JSON.parse(state) as ReadingState;
}

export const findConnection = (db: Db, assetId: string) =>
  db.selectFrom('connections').selectAll().where('assetId', '=', assetId).executeTakeFirst();

/** Stores the state with the reply made from it and from the link as it now stands. */
export async function saveReading(trx: Db, assetId: string, state: ReadingState): Promise<Reading> {
  const link = await findConnection(trx, assetId);
  const reading = toReading(assetId, state, { status: link?.status ?? null, trouble: link?.trouble ?? undefined });
  await trx
    .updateTable('readings')
    .set({ connectionId: link?.id ?? null, json: JSON.stringify(reading), state: JSON.stringify(state) })
    .where('assetId', '=', assetId)
    .execute();
  return reading;
}
