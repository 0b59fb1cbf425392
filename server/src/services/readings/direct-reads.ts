import { DAY_MS, HOUR_MS } from '@warranty-garage/domain';
import { type Telemetry, type Condition, emptyTelemetry } from '@warranty-garage/domain/readings/link';

import { type Context, fromNow } from '../../core/context';
import type { Sweep } from '../../core/outbox';
import type { ConnectionRow } from '../../models/readings';
import { type Failure, type ProviderCalls, ProviderError } from '../../providers/connected-car/provider';
import { ingestTelemetry } from './telemetry';
import { carProvider } from './provider';
import { isWithinRateLimit, type Priority, RateLimitExceeded, withProvider } from './rate-limit';

const SWEEP_MS = 5000;
/** Keeps a sweep short enough for a graceful shutdown, however large the rate limit. */
const READS_PER_SWEEP = 20;
/** Pull to refresh on one car can use at most half of the token bucket's refill rate. */
const REFILLS_BETWEEN_READS = 2;

const NOT_THE_CARS: Failure[] = ['refused', 'throttled', 'car_throttled', 'operator'];

export const conditionOfFailure = (failure: Failure) =>
  (NOT_THE_CARS.includes(failure) ? 'provider' : failure) as Condition;

/** An error alone is not proof. The link is revoked only if the provider no longer lists it. */
async function ask(calls: ProviderCalls, connection: ConnectionRow, askedAt: string): Promise<Telemetry> {
  try {
    return await calls.read(connection);
  } catch (error) {
    if (!(error instanceof ProviderError && error.failure === 'refused')) throw error;
    const { providerUserId, providerVehicleId } = connection;
    const grants = await calls.grants({ providerUserId, providerVehicleId });
    const grant = grants.find((listed) => listed.providerVehicleId === providerVehicleId);
    if (!grant) return emptyTelemetry('revoked', askedAt);
    return { condition: 'provider', report: { sentAt: askedAt, values: {}, missing: grant.missing } };
  }
}

/** A conditional update, so that only one server reads a car in each interval. */
async function reserveRead(ctx: Context, { id }: ConnectionRow): Promise<boolean> {
  const gapMs = (carProvider(ctx)?.rateLimit?.refillMs ?? 0) * REFILLS_BETWEEN_READS;
  const claim = await ctx.db
    .updateTable('connections')
    .set({ readAfter: fromNow(ctx, gapMs), wanted: 0 })
    .where('id', '=', id)
    .where('readAfter', '<=', ctx.now().toISOString())
    .executeTakeFirst();
  return claim.numUpdatedRows > 0n;
}

async function telemetryOfFailure(ctx: Context, { id }: ConnectionRow, error: ProviderError, askedAt: string) {
  ctx.log.warn({ connectionId: id, reason: error.message }, 'the provider did not give a reading');
  if (error.retryAfterMs > 0) {
    const readAfter = fromNow(ctx, Math.min(error.retryAfterMs, HOUR_MS));
    await ctx.db.updateTable('connections').set({ readAfter }).where('id', '=', id).execute();
  }
  return emptyTelemetry(conditionOfFailure(error.failure), askedAt);
}

/** Asks the provider for one car, if the rate limit and the car's minimum interval allow. */
export async function readCar(ctx: Context, connection: ConnectionRow, priority: Priority): Promise<void> {
  if (!(await isWithinRateLimit(ctx, priority)) || !(await reserveRead(ctx, connection))) return;
  const askedAt = ctx.now().toISOString();
  const telemetry = await withProvider(ctx, priority, (calls) => ask(calls, connection, askedAt)).catch(
    (error: unknown) => {
      if (error instanceof RateLimitExceeded) return undefined;
      if (error instanceof ProviderError) return telemetryOfFailure(ctx, connection, error, askedAt);
      throw error;
    },
  );
  if (telemetry) await ctx.db.transaction().execute((trx) => ingestTelemetry(ctx, trx, connection, telemetry));
}

/** Reads stale cars whose Dashboard is open, stalest first, at a lower priority than pull to refresh. */
export const readStaleCars: Sweep = {
  name: 'read_wanted_cars',
  everyMs: SWEEP_MS,
  async run(ctx) {
    if (!carProvider(ctx)) return;
    for (let reads = 0; reads < READS_PER_SWEEP && (await isWithinRateLimit(ctx, 'poll')); reads++) {
      const next = await ctx.db
        .selectFrom('connections')
        .selectAll()
        .where('wanted', '=', 1)
        .where('readAfter', '<=', ctx.now().toISOString())
        .orderBy('checkedAt')
        .limit(1)
        .executeTakeFirst();
      if (!next) return;
      const startedAt = ctx.now().getTime();
      await readCar(ctx, next, 'poll');
      if (ctx.now().getTime() - startedAt > SWEEP_MS) return;
    }
  },
};

/** No real wait lasts a day. One that a fast clock stored would block every direct read until its date came. */
export const resetFutureWaits: Sweep = {
  name: 'reset_future_waits',
  everyMs: HOUR_MS,
  async run(ctx) {
    const [now, tooLate] = [ctx.now().toISOString(), fromNow(ctx, DAY_MS)];
    for (const column of ['readAfter', 'checkedAt'] as const) {
      await ctx.db.updateTable('connections').set(column, now).where(column, '>', tooLate).execute();
    }
    await ctx.db
      .updateTable('providerRation')
      .set({ fullAt: Date.parse(now) })
      .where('fullAt', '>', Date.parse(tooLate))
      .execute();
  },
};
