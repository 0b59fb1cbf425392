import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import type { Selectable } from 'kysely';

import type { Db, Tables } from '../models/tables';
import { type Context, fromNow } from './context';

/** Deferred work. It is retried until it returns, and may run twice, so it must be safe to repeat. */
export interface Job<Payload = never> {
  /** Stored in the database: never rename it. */
  kind: string;
  /** How many may run at once on one server, each from a different group. 1 unless given. */
  concurrency?: number;
  /** `attempt` counts from 1. */
  run: (ctx: Context, payload: Payload, attempt: number) => Promise<void>;
}

/** Housekeeping that every server runs now and then. */
export interface Sweep {
  name: string;
  everyMs: number;
  run: (ctx: Context) => Promise<void>;
}

/** A server that dies mid-job leaves it to the others after this long. */
const LEASE_MS = 10 * MINUTE_MS;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = HOUR_MS;

/** Write it in the transaction that makes the work necessary, then call `ctx.wakeOutbox()`. */
export async function defer<Payload>(
  trx: Db,
  job: Job<Payload>,
  payload: Payload,
  runAt: Date,
  groupId = '',
): Promise<void> {
  await trx
    .insertInto('outbox')
    .values({
      id: randomUUID(),
      kind: job.kind,
      payload: JSON.stringify(payload),
      runAt: runAt.toISOString(),
      attempts: 0,
      groupId,
    })
    .execute();
}

async function attempt(ctx: Context, job: Job, due: Selectable<Tables['outbox']>): Promise<void> {
  const { db } = ctx;
  const attempts = due.attempts + 1;
  const row = db.updateTable('outbox').where('id', '=', due.id);
  const lease = await row
    .where('attempts', '=', due.attempts)
    .set({ attempts, runAt: fromNow(ctx, LEASE_MS) })
    .executeTakeFirst();
  if (lease.numUpdatedRows === 0n) return;

  try {
    await job.run(ctx, JSON.parse(due.payload) as never, attempts);
    await db.deleteFrom('outbox').where('id', '=', due.id).execute();
  } catch (err) {
    ctx.log.warn({ err, kind: job.kind, attempts }, 'deferred work failed and will be retried');
    await row.set({ runAt: fromNow(ctx, Math.min(FIRST_RETRY_MS * 2 ** due.attempts, LONGEST_RETRY_MS)) }).execute();
  }
}

/**
 * Runs the due jobs of one kind, oldest first, until none is left or `stop` aborts.
 * Calls that share `busyGroups` never run two jobs of one group at once.
 */
export async function runDueJobs(ctx: Context, job: Job, stop: AbortSignal, busyGroups = new Set<string>()) {
  while (!stop.aborted) {
    const due = await ctx.db
      .selectFrom('outbox')
      .selectAll()
      .where('kind', '=', job.kind)
      .where('runAt', '<=', ctx.now().toISOString())
      .$if(busyGroups.size > 0, (query) => query.where('groupId', 'not in', [...busyGroups]))
      .orderBy('runAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return;
    if (busyGroups.has(due.groupId)) continue;
    busyGroups.add(due.groupId);
    await attempt(ctx, job, due).finally(() => busyGroups.delete(due.groupId));
  }
}
