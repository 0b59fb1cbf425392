import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';

import { type Context, fromNow } from '../core/context';
import type { Sweep } from '../core/outbox';
import { Problem } from '../core/problems';
import { hashToken } from '../core/tokens';

/** At most `max` tries under one key in each window. The key is stored only as a hash. */
export interface Limit {
  /** What is counted and for whom, such as `sign-in:address:203.0.113.7`. */
  key: string;
  max: number;
  windowMs: number;
}

/** One statement, so tries that arrive together, on any server, are all counted. */
function count(ctx: Context, { key, windowMs }: Limit) {
  const fresh = { tries: 1, resetAt: fromNow(ctx, windowMs) };
  return ctx.db
    .insertInto('throttles')
    .values({ keyHash: hashToken(key), ...fresh })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => {
        const ended = eb.case().when('throttles.resetAt', '<=', ctx.now().toISOString());
        return {
          tries: ended
            .then(1)
            .else(eb('throttles.tries', '+', 1))
            .end(),
          resetAt: ended.then(fresh.resetAt).else(eb.ref('throttles.resetAt')).end(),
        };
      }),
    )
    .returning(['tries', 'resetAt'])
    .executeTakeFirstOrThrow();
}

async function refund({ db }: Context, limits: Limit[]): Promise<void> {
  for (const { key } of limits) {
    await db
      .updateTable('throttles')
      .set((eb) => ({ tries: eb('tries', '-', 1) }))
      .where('keyHash', '=', hashToken(key))
      .where('tries', '>', 0)
      .execute();
  }
}

function tooManyTries(waitMs: number): Problem {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const detail = `Too many tries. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
  return new Problem(429, 'rate_limited', detail, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

/** Counts one try against every limit, or throws a 429 and counts none. Call it outside a transaction. */
export async function countAttempt(ctx: Context, limits: Limit[]): Promise<void> {
  for (const [index, limit] of limits.entries()) {
    const { tries, resetAt } = await count(ctx, limit);
    if (tries <= limit.max) continue;
    await refund(ctx, limits.slice(0, index + 1));
    throw tooManyTries(Date.parse(resetAt) - ctx.now().getTime());
  }
}

/** Throttles guessing. Only a miss, which is an empty result, uses up a try. Call it outside a transaction. */
export async function throttleMisses<Result>(
  ctx: Context,
  limits: Limit[],
  guess: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(ctx, limits);
  const result = await guess();
  if (result) await refund(ctx, limits);
  return result;
}

export const deleteExpiredThrottles: Sweep = {
  name: 'forget_old_tries',
  everyMs: HOUR_MS,
  async run({ db, now }) {
    await db.deleteFrom('throttles').where('resetAt', '<=', now().toISOString()).execute();
  },
};
