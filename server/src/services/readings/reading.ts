import { setTimeout as sleep } from 'node:timers/promises';

import { emptyReading, isStale } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { prepared } from '../../core/prepared';
import { found } from '../../core/problems';
import { ownedAsset, ownedAssets } from '../ownership';
import { readCar } from './direct-reads';
import { carProvider, detached } from './provider';
import { findConnection } from './store';

/** A read that takes longer still lands, and the next poll shows it. */
const PULL_WAIT_MS = 2000;

const selectReading = prepared(['ownerId', 'assetId'], (db, { ownerId, assetId }) =>
  ownedAssets(db, ownerId)
    .leftJoin('readings', 'readings.assetId', 'assets.id')
    .leftJoin('connections', 'connections.assetId', 'assets.id')
    .select(['json', 'status', 'wanted', 'checkedAt'])
    .where('assets.id', '=', assetId),
);

/**
 * The `Reading` as JSON text, from our own database. It never calls the provider:
 * a car with a stale reading is only queued for a direct read.
 */
export async function readingJson(ctx: Context, ownerId: string, assetId: string): Promise<string> {
  const [row] = await selectReading(ctx, { ownerId, assetId });
  const { json, status, wanted, checkedAt } = found(row, 'asset');
  if (wanted === 0 && status !== 'revoked' && checkedAt !== null && isStale(checkedAt, ctx.now())) {
    await ctx.db.updateTable('connections').set({ wanted: 1 }).where('assetId', '=', assetId).execute();
  }
  return json ?? JSON.stringify(emptyReading(assetId));
}

/** Pull to refresh: asks the provider first, if the rate limit allows. */
export async function refreshedReadingJson(ctx: Context, ownerId: string, assetId: string): Promise<string> {
  await ownedAsset(ctx.db, ownerId, assetId);
  const connection = await findConnection(ctx.db, assetId);
  if (connection && carProvider(ctx)) {
    await Promise.race([detached(ctx, readCar(ctx, connection, 'pull')), sleep(PULL_WAIT_MS, null, { ref: false })]);
  }
  return readingJson(ctx, ownerId, assetId);
}
