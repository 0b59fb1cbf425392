import { HOUR_MS, MINUTE_MS, type Reading } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { defer, type Sweep } from '../../core/outbox';
import { conflict, Problem } from '../../core/problems';
import { hashToken } from '../../core/tokens';
import type { ConnectAttemptRow } from '../../models/readings';
import type { Db } from '../../models/tables';
import { type Grant, type ProviderCalls, ProviderError } from '../../providers/connected-car/provider';
import { getAsset } from '../assets/garage';
import { type KeepReply, oncePerKey } from '../idempotency';
import { countAttempt } from '../throttle';
import { connectableAsset } from './connect';
import { addLink, unlinkCar } from './connections';
import { findCar } from './find-car';
import { carProvider } from './provider';
import { RateLimitExceeded, withProvider } from './rate-limit';

/** Each try spends the rate limit that all owners share. */
const TRIES_AN_HOUR = 15;
const SWEEP_MS = 10 * MINUTE_MS;
const ATTEMPTS_PER_SWEEP = 200;

const REFUSALS = {
  connect_unconfirmed: 'The provider did not confirm the link. Try again.',
  different_car: 'The car that you shared has a different VIN from this one.',
};

/** How the use of a code ended, for the asset with this id. */
interface Outcome {
  id: string;
  refusal: keyof typeof REFUSALS | null;
}

const expired = () => conflict('connect_expired', 'That took too long. Connect again.');

const isUnavailable = (error: unknown) => error instanceof ProviderError || error instanceof RateLimitExceeded;

function explainUnavailable(error: unknown): never {
  if (!isUnavailable(error)) throw error;
  const detail = 'The connected-car service is busy or not answering. Try again in a minute.';
  throw new Problem(503, 'provider_unavailable', detail, { retryAfterSeconds: 60, cause: error });
}

/** Confirms with the provider that a car was shared under this attempt's random reference. */
const grantsOf = async (calls: ProviderCalls, { providerUserId, externalId }: ConnectAttemptRow) =>
  providerUserId === null ? [] : calls.grants({ providerUserId, externalId });

/** Ends an attempt, and disconnects at the provider any of its cars that no asset uses. */
async function closeAttempt(ctx: Context, trx: Db, { stateHash }: ConnectAttemptRow, grants: Grant[]) {
  const closed = await trx.deleteFrom('connectAttempts').where('stateHash', '=', stateHash).executeTakeFirst();
  for (const { providerConnectionId } of grants) await defer(trx, unlinkCar, { providerConnectionId }, ctx.now());
  return closed.numDeletedRows > 0n;
}

/** If the provider doesn't answer, the code stays good, so the owner can retry without signing in to the maker again. */
async function redeemCode(
  ctx: Context,
  ownerId: string,
  assetId: string,
  code: string,
  keepOutcome: KeepReply<Outcome>,
): Promise<Outcome> {
  const asset = await connectableAsset(ctx.db, ownerId, assetId);
  const attempt = await ctx.db
    .selectFrom('connectAttempts')
    .selectAll()
    .where('assetId', '=', assetId)
    .where('codeHash', '=', hashToken(code))
    .where('expiresAt', '>', ctx.now().toISOString())
    .executeTakeFirst();
  if (!attempt) throw expired();
  await countAttempt(ctx, [{ key: `connect:owner:${ownerId}`, max: TRIES_AN_HOUR, windowMs: HOUR_MS }]);

  const { grants, car } = await withProvider(ctx, 'connect', async (calls) => {
    const listed = await grantsOf(calls, attempt);
    return { grants: listed, car: listed.length > 0 ? await findCar(ctx, calls, listed, asset) : undefined };
  }).catch(explainUnavailable);

  const outcome = await ctx.db.transaction().execute(async (trx) => {
    const { vin } = await connectableAsset(trx, ownerId, assetId);
    if (!(await closeAttempt(ctx, trx, attempt, grants)) || vin !== asset.vin) throw expired();
    if (car) await addLink(ctx, trx, asset, car.grant, car.telemetry);
    const refusal = grants.length === 0 ? 'connect_unconfirmed' : 'different_car';
    return keepOutcome(trx, { id: assetId, refusal: car ? null : refusal });
  });
  ctx.wakeOutbox();
  return outcome;
}

/** The code is its own idempotency key: a repeat gets the first outcome, and never links the car again. */
export async function finishConnect(ctx: Context, ownerId: string, assetId: string, code: string): Promise<Reading> {
  const request = { ownerId, key: `connect:${hashToken(`${assetId}:${code}`)}`, identity: 'connect' };
  const { refusal } = await oncePerKey<Outcome>(ctx.db, request, (keepOutcome) =>
    redeemCode(ctx, ownerId, assetId, code, keepOutcome),
  );
  if (refusal) throw conflict(refusal, REFUSALS[refusal]);
  const { reading, connectionId } = await getAsset(ctx.db, ownerId, assetId);
  if (reading === null || connectionId === null) throw expired();
  return reading;
}

/** An owner who consents and never comes back would otherwise leave a car shared, and billed, for nothing. */
export const closeAbandonedAttempts: Sweep = {
  name: 'close_abandoned_connects',
  everyMs: SWEEP_MS,
  async run(ctx) {
    if (!carProvider(ctx)) return;
    const attempts = await ctx.db
      .selectFrom('connectAttempts')
      .selectAll()
      .where('expiresAt', '<=', ctx.now().toISOString())
      .limit(ATTEMPTS_PER_SWEEP)
      .execute();
    try {
      for (const attempt of attempts) {
        const grants = await withProvider(ctx, 'upkeep', (calls) => grantsOf(calls, attempt));
        await ctx.db.transaction().execute((trx) => closeAttempt(ctx, trx, attempt, grants));
      }
    } catch (error) {
      if (!isUnavailable(error)) throw error;
    }
  },
};
