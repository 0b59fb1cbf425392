import { sql } from 'kysely';

import type { Context } from '../../core/context';
import { type ProviderCalls, ProviderError } from '../../providers/connected-car/provider';
import { requiredProvider } from './provider';

/**
 * The share of the token bucket that each priority must leave for those above it.
 * Even the first leaves some, for servers whose clocks differ.
 */
const KEEP_BACK = { connect: 0.025, upkeep: 0.1, pull: 0.2, poll: 0.5 };

export type Priority = keyof typeof KEEP_BACK;

const ROW = 'application';

/** Our own rate limiter refused the call, so the provider was not asked. */
export class RateLimitExceeded extends Error {}

/** The latest `fullAt` at which a call of this priority may still go. */
function limitFor(ctx: Context, priority: Priority): number {
  const { rateLimit } = requiredProvider(ctx);
  if (!rateLimit) return Infinity;
  return ctx.now().getTime() + (rateLimit.burst * (1 - KEEP_BACK[priority]) - 1) * rateLimit.refillMs;
}

export async function isWithinRateLimit(ctx: Context, priority: Priority): Promise<boolean> {
  const row = await ctx.db.selectFrom('providerRation').select('fullAt').executeTakeFirst();
  return (row?.fullAt ?? 0) <= limitFor(ctx, priority);
}

const fullAtOrLater = (time: number) => {
  const fullAt = sql.ref<number>('providerRation.fullAt');
  return sql<number>`case when ${fullAt} > ${time} then ${fullAt} else ${time} end`;
};

/** A token bucket in one conditional write, so that servers can't overdraw it together. */
async function spend(ctx: Context, priority: Priority): Promise<void> {
  const { rateLimit } = requiredProvider(ctx);
  if (!rateLimit) return;
  const now = ctx.now().getTime();
  const paid = await ctx.db
    .insertInto('providerRation')
    .values({ id: ROW, fullAt: now + rateLimit.refillMs })
    .onConflict((row) =>
      row
        .column('id')
        .doUpdateSet({ fullAt: sql`${fullAtOrLater(now)} + ${rateLimit.refillMs}` })
        .where('providerRation.fullAt', '<=', limitFor(ctx, priority)),
    )
    .returning('id')
    .executeTakeFirst();
  if (!paid) throw new RateLimitExceeded('The provider’s rate limit is spent for now.');
}

/** The provider counts differently from us, so start again from an empty bucket. */
async function backOff(ctx: Context, waitMs: number): Promise<void> {
  const { rateLimit } = requiredProvider(ctx);
  if (!rateLimit) return;
  const emptyUntil = ctx.now().getTime() + waitMs + rateLimit.burst * rateLimit.refillMs;
  await ctx.db
    .updateTable('providerRation')
    .set({ fullAt: fullAtOrLater(emptyUntil) })
    .execute();
}

/** The only way to call the provider. Throws `RateLimitExceeded` or `ProviderError`. Never use it in a transaction. */
export async function withProvider<Result>(
  ctx: Context,
  priority: Priority,
  work: (calls: ProviderCalls) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(requiredProvider(ctx).calls(() => spend(ctx, priority)));
  } catch (err) {
    if (!(err instanceof ProviderError)) throw err;
    if (err.failure === 'operator') ctx.log.error({ err }, 'the connected-car account needs the operator’s attention');
    if (err.failure === 'throttled') await backOff(ctx, err.retryAfterMs);
    throw err;
  }
}
