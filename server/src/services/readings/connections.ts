import { randomUUID } from 'node:crypto';

import type { Reading } from '@warranty-garage/domain';
import type { Telemetry } from '@warranty-garage/domain/readings/link';
import { applyReport, withoutLiveValues } from '@warranty-garage/domain/readings/state';

import type { Context } from '../../core/context';
import { defer, type Job } from '../../core/outbox';
import { found } from '../../core/problems';
import type { Db } from '../../models/tables';
import type { Grant } from '../../providers/connected-car/provider';
import { ownedAsset } from '../ownership';
import { ingestTelemetry } from './telemetry';
import { removeCarReadings } from './odometer';
import { withProvider } from './rate-limit';
import { findConnection, lockReading, saveReading } from './store';

/** Retried until the provider confirms. A connection that any asset uses, or uses again, is left alone. */
export const unlinkCar: Job<{ providerConnectionId: string }> = {
  kind: 'unlink_car',
  async run(ctx, { providerConnectionId }) {
    const inUse = await ctx.db
      .selectFrom('connections')
      .select('id')
      .where('providerConnectionId', '=', providerConnectionId)
      .executeTakeFirst();
    if (!inUse) await withProvider(ctx, 'upkeep', (calls) => calls.unlink(providerConnectionId));
  },
};

export const subscribeCar: Job<{ assetId: string }> = {
  kind: 'subscribe_car',
  async run(ctx, { assetId }) {
    const connection = await findConnection(ctx.db, assetId);
    if (connection && connection.status !== 'revoked') {
      await withProvider(ctx, 'upkeep', (calls) => calls.subscribe(connection));
    }
  },
};

/** Call it with the asset's reading locked. */
async function removeLink(ctx: Context, trx: Db, assetId: string): Promise<void> {
  const removed = await trx
    .deleteFrom('connections')
    .where('assetId', '=', assetId)
    .returning('providerConnectionId')
    .executeTakeFirst();
  if (removed) await defer(trx, unlinkCar, removed, ctx.now());
}

/** Links the asset to a car, in place of any earlier link, and ingests the car's first telemetry. */
export async function addLink(
  ctx: Context,
  trx: Db,
  { id: assetId, vin }: { id: string; vin: string },
  { providerConnectionId, providerVehicleId, providerUserId, missing }: Grant,
  telemetry: Telemetry,
): Promise<Reading> {
  const state = await lockReading(trx, assetId);
  await removeLink(ctx, trx, assetId);
  const { sentAt } = telemetry.report;
  const link = { id: randomUUID(), assetId, vin, providerConnectionId, providerVehicleId, providerUserId };
  const times = { statusAt: sentAt, linkedAt: sentAt, checkedAt: sentAt, readAfter: sentAt };
  await trx
    .insertInto('connections')
    .values({ ...link, ...times, status: 'active', trouble: null, wanted: 0 })
    .execute();
  await defer(trx, subscribeCar, { assetId }, ctx.now());
  await saveReading(trx, assetId, applyReport(withoutLiveValues(state), { sentAt, values: {}, missing }));
  return found(await ingestTelemetry(ctx, trx, link, telemetry), 'link');
}

/** Removes the link and the live values. The odometer and its history stay. */
export async function disconnectAsset(ctx: Context, trx: Db, assetId: string): Promise<void> {
  const state = await lockReading(trx, assetId);
  await removeLink(ctx, trx, assetId);
  await saveReading(trx, assetId, withoutLiveValues(state));
}

export async function disconnect(ctx: Context, ownerId: string, assetId: string): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    await ownedAsset(trx, ownerId, assetId);
    await disconnectAsset(ctx, trx, assetId);
  });
  ctx.wakeOutbox();
}

/** For assets that are being deleted or given another VIN: drops their links and all that their cars reported. */
export async function dropConnections(ctx: Context, trx: Db, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  const withReadings = await trx
    .selectFrom('readings')
    .select('assetId')
    .where('assetId', 'in', assetIds)
    .orderBy('assetId')
    .execute();
  for (const { assetId } of withReadings) {
    await lockReading(trx, assetId);
    await removeLink(ctx, trx, assetId);
    await saveReading(trx, assetId, await removeCarReadings(trx, assetId));
  }
}
