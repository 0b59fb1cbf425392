import {
  ASSET_TRAITS,
  type OdometerEntry,
  type OdometerPoint,
  type Reading,
  type TypedOdometer,
} from '@warranty-garage/domain';
import { plausibleHistory, dailyHistory } from '@warranty-garage/domain/readings/history';
import { addTypedEntry } from '@warranty-garage/domain/readings/odometer-log';
import type { ReadingState } from '@warranty-garage/domain/readings/state';

import type { Context } from '../../core/context';
import { conflict, found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedAsset } from '../ownership';
import { changeLog, currentEntries, odometerState } from './odometer-log';
import { lockReading, saveReading } from './store';

/** The latest accepted odometer, typed or reported. */
export async function currentOdometerKm(db: Db, assetId: string): Promise<number | null> {
  const row = await db.selectFrom('readings').select('json').where('assetId', '=', assetId).executeTakeFirst();
  return row ? (JSON.parse(row.json) as Reading).odometerKm : null;
}

/** For a car that turns out not to be this asset. Only the owner's typed odometers remain. */
export async function removeCarReadings(trx: Db, assetId: string): Promise<ReadingState> {
  await trx.deleteFrom('odometerPoints').where('assetId', '=', assetId).where('source', '=', 'car').execute();
  return odometerState(await currentEntries(trx, assetId));
}

export function saveTypedOdometer(
  ctx: Context,
  ownerId: string,
  assetId: string,
  input: TypedOdometer,
): Promise<Reading> {
  return ctx.db.transaction().execute(async (trx) => {
    const { type } = await ownedAsset(trx, ownerId, assetId);
    if (!ASSET_TRAITS[type].hasOdometer) throw conflict('no_odometer', 'This kind of asset has no odometer.');
    const state = await lockReading(trx, assetId);
    const odometer = await changeLog(trx, assetId, (log) => addTypedEntry(log, input, ctx.now()));
    return saveReading(trx, assetId, { ...state, ...odometer });
  });
}

/** If it was the latest, the one before it counts again. Removing it twice changes nothing. */
export function removeOdometerEntry(ctx: Context, ownerId: string, assetId: string, entryId: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    await ownedAsset(trx, ownerId, assetId);
    const state = await lockReading(trx, assetId);
    const odometer = await changeLog(trx, assetId, (log) => {
      const target = found(
        log.find(({ id }) => id === entryId),
        'reading',
      );
      return log.map((entry) => (entry === target ? { ...entry, removed: true } : entry));
    });
    await saveReading(trx, assetId, { ...state, ...odometer });
  });
}

/** Newest first. */
export async function odometerEntries(ctx: Context, ownerId: string, assetId: string): Promise<OdometerEntry[]> {
  await ownedAsset(ctx.db, ownerId, assetId);
  const entries = await currentEntries(ctx.db, assetId);
  const believable = new Set(plausibleHistory(entries).map(({ id }) => id));
  return entries
    .map(({ id, value, at, source }) => ({
      id,
      odometerKm: value,
      recordedAt: at,
      source,
      outlier: !believable.has(id),
    }))
    .reverse();
}

export async function odometerHistory(ctx: Context, ownerId: string, assetId: string): Promise<OdometerPoint[]> {
  await ownedAsset(ctx.db, ownerId, assetId);
  return dailyHistory(await currentEntries(ctx.db, assetId));
}
