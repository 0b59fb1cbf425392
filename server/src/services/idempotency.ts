import { hash } from 'node:crypto';

import * as z from 'zod';

import { Problem } from '../core/problems';
import type { Db } from '../models/tables';
import { ownedBy } from './ownership';

/** The `headers` schema of a route whose requests may be sent again. */
export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[\x20-\x7e]{1,200}$/, 'Use 1 to 200 printable ASCII characters.')
    .optional()
    .describe('Sending the same request with the same key again returns the first reply and changes nothing.'),
});

export interface KeyedRequest {
  ownerId: string;
  /** Without one, every request does the work. */
  key: string | undefined;
  /** Whatever makes two requests the same: the route, its ids, the parsed body, a file's hash. */
  identity: unknown;
}

/** Uses up the key. Call it in the transaction that makes the record, so that both happen or neither does. */
export type KeepReply<Reply> = (trx: Db, reply: Reply) => Promise<Reply>;

/**
 * Does `work` once for each key of an account, across concurrent retries and servers.
 * Check every rule inside `work`: a replay is answered before any of them, and a refusal leaves the key unused.
 */
export async function oncePerKey<Reply extends { id: string }>(
  db: Db,
  { ownerId, key, identity }: KeyedRequest,
  work: (keepReply: KeepReply<Reply>) => Promise<Reply>,
): Promise<Reply> {
  if (key === undefined) return work((_trx, reply) => Promise.resolve(reply));
  const fingerprint = hash('sha256', JSON.stringify(identity), 'base64url');

  const replay = () => firstReply<Reply>(db, ownerId, key, fingerprint);
  const keepReply: KeepReply<Reply> = async (trx, reply) => {
    await trx
      .insertInto('idempotencyKeys')
      .values({ userId: ownerId, key, fingerprint, recordId: reply.id, reply: JSON.stringify(reply) })
      .execute();
    return reply;
  };

  const earlier = await replay();
  if (earlier) return earlier;
  try {
    return await work(keepReply);
  } catch (error) {
    // The loser of a race fails on the primary key, or sooner on a rule that the winner's record now breaks.
    const winner = await replay();
    if (winner) return winner;
    throw error;
  }
}

async function firstReply<Reply>(db: Db, ownerId: string, key: string, fingerprint: string) {
  const used = await db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'recordId', 'reply'])
    .where(ownedBy('idempotencyKeys', ownerId))
    .where('key', '=', key)
    .executeTakeFirst();
  if (!used) return undefined;
  if (used.fingerprint !== fingerprint) {
    const detail = 'This Idempotency-Key was already used for a different request.';
    throw new Problem(422, 'idempotency_key_reused', detail, { recordId: used.recordId });
  }
  return JSON.parse(used.reply) as Reply;
}

/** For records that the server removed unasked, so that sending one again makes it anew. */
export async function releaseKeys(trx: Db, recordIds: string[]): Promise<void> {
  if (recordIds.length > 0) await trx.deleteFrom('idempotencyKeys').where('recordId', 'in', recordIds).execute();
}
