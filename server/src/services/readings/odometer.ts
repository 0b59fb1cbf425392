import { ASSET_TRAITS, MINUTE_MS, type OdometerPoint, type Reading, type TypedOdometer } from '@warranty-garage/domain';
import { believableHistory } from '@warranty-garage/domain/readings/history';
import { type ReadingState, applyTypedOdometer } from '@warranty-garage/domain/readings/state';

import type { Context } from '../../core/context';
import { conflict } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedAsset } from '../ownership';
import { lockReading, saveReading } from './store';

type SourcedOdometer = NonNullable<ReadingState['odometer']>;

const SLOWEST_REQUEST_MS = MINUTE_MS;

const dayOf = (at: string) => at.slice(0, 'YYYY-MM-DD'.length);

/** The latest accepted odometer, typed or reported. */
export async function currentOdometerKm(db: Db, assetId: string): Promise<number | null> {
  const row = await db.selectFrom('readings').select('json').where('assetId', '=', assetId).executeTakeFirst();
  return row ? (JSON.parse(row.json) as Reading).odometerKm : null;
}

export async function recordPoint(trx: Db, assetId: string, { value, at, source }: SourcedOdometer): Promise<void> {
  await trx
    .insertInto('odometerPoints')
    .values({ assetId, day: dayOf(at), source, odometerKm: value, at })
    .onConflict((same) =>
      same
        .columns(['assetId', 'day', 'source'])
        .doUpdateSet({ odometerKm: value, at })
        .where('odometerPoints.at', '<=', at),
    )
    .execute();
}

/** Oldest first; at the same instant, the typed one last. */
const storedPoints = (db: Db, assetId: string): Promise<SourcedOdometer[]> =>
  db
    .selectFrom('odometerPoints')
    .select(['odometerKm as value', 'at', 'source'])
    .where('assetId', '=', assetId)
    .orderBy('at')
    .orderBy('source')
    .execute();

/** For a car that turns out not to be this asset: what is left is what the owner typed. */
export async function forgetCar(trx: Db, assetId: string): Promise<ReadingState> {
  await trx.deleteFrom('odometerPoints').where('assetId', '=', assetId).where('source', '=', 'car').execute();
  return { odometer: (await storedPoints(trx, assetId)).at(-1) };
}

/** By the server's clock. A phone's clock is trusted only for how long the figure waited. */
function timeTyped({ typedAt, sentAt }: TypedOdometer, now: number, { odometer }: ReadingState): number {
  if (!typedAt) return now;
  if (!sentAt) return Math.min(Date.parse(typedAt), now);
  const time = Math.max(0, now - Math.max(0, Date.parse(sentAt) - Date.parse(typedAt)));
  // That is late by the request's own travel, which must not put a typo after its correction.
  const known = odometer ? Date.parse(odometer.at) : 0;
  return known > time && known - time < SLOWEST_REQUEST_MS ? known : time;
}

export function typeOdometer(ctx: Context, ownerId: string, assetId: string, input: TypedOdometer): Promise<Reading> {
  return ctx.db.transaction().execute(async (trx) => {
    const { type } = await ownedAsset(trx, ownerId, assetId);
    if (!ASSET_TRAITS[type].hasOdometer) throw conflict('no_odometer', 'This kind of asset has no odometer.');
    const state = await lockReading(trx, assetId);
    const typed = { value: input.odometerKm, at: new Date(timeTyped(input, ctx.now().getTime(), state)).toISOString() };
    await recordPoint(trx, assetId, { ...typed, source: 'typed' });
    return saveReading(trx, assetId, applyTypedOdometer(state, typed));
  });
}

export async function odometerHistory(ctx: Context, ownerId: string, assetId: string): Promise<OdometerPoint[]> {
  await ownedAsset(ctx.db, ownerId, assetId);
  const lastOfEachDay = new Map((await storedPoints(ctx.db, assetId)).map((point) => [dayOf(point.at), point]));
  return believableHistory([...lastOfEachDay.values()]).map(({ value, at }) => ({ day: dayOf(at), odometerKm: value }));
}
