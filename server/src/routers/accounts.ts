import { sessionRequestSchema, sessionSchema, userChangesSchema, userSchema } from '@warranty-garage/domain/schemas';

import { sendProblem } from '../core/error-handler';
import type { Router } from '../core/module';
import { redeemCode } from '../services/accounts/codes';
import { deleteAccount } from '../services/accounts/deletion';
import { endSession } from '../services/accounts/sessions';
import { getUser, updateUser } from '../services/accounts/users';
import { noContent } from './params';

const tags = ['Account'];

export const sessionRoutes: Router = (api, ctx) => {
  api.post(
    '/auth/session',
    {
      schema: {
        tags,
        summary: 'Trade the sign-in page’s one-time code for a session token',
        body: sessionRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => redeemCode(ctx, body),
  );
};

export const accountRoutes: Router = (api, ctx) => {
  api.delete(
    '/auth/session',
    { schema: { tags, summary: 'Sign out', response: noContent } },
    async (request, reply) => {
      await endSession(ctx, request.sessionId);
      return reply.status(204).send();
    },
  );

  api.get('/me', { schema: { tags, summary: 'Get the owner', response: { 200: userSchema } } }, ({ ownerId }) =>
    getUser(ctx, ownerId),
  );

  api.patch(
    '/me',
    { schema: { tags, summary: 'Change the name or units', body: userChangesSchema, response: { 200: userSchema } } },
    ({ ownerId, body }) => updateUser(ctx, ownerId, body),
  );

  api.delete(
    '/me',
    {
      schema: { tags, summary: 'Delete the account with its assets, documents and links', response: noContent },
      // A repeat is stopped by the guard, and has still succeeded.
      errorHandler(error, request, reply) {
        if (error.code === 'account_deleted') void reply.status(204).send();
        else void sendProblem(error, request, reply);
      },
    },
    async ({ ownerId }, reply) => {
      await deleteAccount(ctx, ownerId);
      return reply.status(204).send();
    },
  );
};
