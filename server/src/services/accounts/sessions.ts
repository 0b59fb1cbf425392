import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { hashToken, newToken } from '../../core/tokens';

const SESSION_MS = 180 * DAY_MS;

export async function startSession(ctx: Context, userId: string, token = newToken()): Promise<string> {
  const now = ctx.now();
  const expiresAt = new Date(now.getTime() + SESSION_MS).toISOString();
  await ctx.db
    .insertInto('sessions')
    .values({ id: randomUUID(), tokenHash: hashToken(token), userId, createdAt: now.toISOString(), expiresAt })
    .execute();
  return token;
}

export function findSession(ctx: Context, token: string) {
  return ctx.db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', ctx.now().toISOString())
    .executeTakeFirst();
}
