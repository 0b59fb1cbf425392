import type { FastifyRequest } from 'fastify';

import type { Context } from '../core/context';
import { Problem } from '../core/problems';
import { isTokenOfDeletedAccount } from '../services/accounts/deletion';
import { findSession } from '../services/accounts/sessions';
import { findAdminKey } from '../services/admin/keys';

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export const ownerGuard = (ctx: Context) => async (request: FastifyRequest) => {
  const token = bearerToken(request);
  const session = await findSession(ctx, token);
  if (!session) {
    throw (await isTokenOfDeletedAccount(ctx, token))
      ? new Problem(401, 'account_deleted', 'This account was deleted.')
      : new Problem(401, 'unauthenticated', 'Sign in to continue.');
  }
  request.ownerId = session.userId;
  request.sessionId = session.id;
};

export const adminGuard = (ctx: Context) => async (request: FastifyRequest) => {
  const key = await findAdminKey(ctx, bearerToken(request));
  if (!key) throw new Problem(401, 'unauthenticated', 'This call needs a valid admin key.');
  request.adminName = key.name;
};
