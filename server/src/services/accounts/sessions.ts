import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@warranty-garage/domain';

import { type Context, fromNow } from '../../core/context';
import type { Sweep } from '../../core/outbox';
import { prepared } from '../../core/prepared';
import { hashToken, newToken } from '../../core/tokens';
import type { Db } from '../../models/tables';
import { ownedBy } from '../ownership';
import { accountSuspended, lockUser } from './users';

/** Counted from the last use, give or take `RENEW_AFTER_MS`. */
const SESSION_MS = 180 * DAY_MS;
const RENEW_AFTER_MS = 7 * DAY_MS;

export async function startSession(ctx: Context, userId: string, token = newToken()): Promise<string> {
  await ctx.db.transaction().execute(async (trx) => {
    if ((await lockUser(trx, userId)).suspendedSince) throw accountSuspended(ctx);
    await trx
      .insertInto('sessions')
      .values({
        id: randomUUID(),
        tokenHash: hashToken(token),
        userId,
        createdAt: ctx.now().toISOString(),
        expiresAt: fromNow(ctx, SESSION_MS),
      })
      .execute();
  });
  return token;
}

/** A failure here, on a full disk say, must not stop the owner from reading. */
async function renew(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db
    .updateTable('sessions')
    .set({ expiresAt: fromNow(ctx, SESSION_MS) })
    .where('id', '=', sessionId)
    .execute()
    .catch((err: unknown) => ctx.log.warn({ err }, 'could not renew a session'));
}

const sessionsWith = prepared(['tokenHash'], (db, { tokenHash }) =>
  db.selectFrom('sessions').select(['id', 'userId', 'expiresAt']).where('tokenHash', '=', tokenHash),
);

export async function findSession(ctx: Context, token: string) {
  const [session] = await sessionsWith(ctx, { tokenHash: hashToken(token) });
  if (!session) return undefined;
  const leftMs = Date.parse(session.expiresAt) - ctx.now().getTime();
  if (leftMs <= 0) return undefined;
  if (leftMs < SESSION_MS - RENEW_AFTER_MS) await renew(ctx, session.id);
  return session;
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Every table whose rows let someone into an account. */
const CREDENTIAL_TABLES = ['sessions', 'signInCodes', 'passwordResets'] as const;

export async function revokeCredentials(trx: Db, userId: string): Promise<void> {
  for (const table of CREDENTIAL_TABLES) await trx.deleteFrom(table).where(ownedBy(table, userId)).execute();
}

/** A backup doesn't know which sessions and reset links ended after it. */
export async function revokeRestoredCredentials(trx: Db): Promise<void> {
  for (const table of CREDENTIAL_TABLES) await trx.deleteFrom(table).execute();
}

export const deleteExpiredCredentials: Sweep = {
  name: 'forget_expired_credentials',
  everyMs: 6 * HOUR_MS,
  async run({ db, now }) {
    for (const table of [...CREDENTIAL_TABLES, 'deletedAccountTokens'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', now().toISOString()).execute();
    }
  },
};
