import { instantSchema, requiredText } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { MAX_QUOTA_MB } from '../core/settings';
import {
  accountQuerySchema,
  accountSchema,
  deleteAccountAsStaff,
  getAccount,
  resumeAccount,
  searchAccounts,
  setQuota,
  suspendAccount,
} from '../services/accounts/management';
import { emailFormSchema, issueResetLink } from '../services/accounts/password-reset';

const tags = ['Admin: accounts'];
const oneAccount = {
  tags,
  params: z.object({ account: requiredText(254).describe('The account’s id or email.') }),
  response: { 200: accountSchema },
};

export const adminAccountRoutes: Router = (api, ctx) => {
  api.get(
    '/accounts',
    {
      schema: {
        tags,
        summary: 'Find accounts',
        querystring: accountQuerySchema,
        response: { 200: z.array(accountSchema) },
      },
    },
    ({ query }) => searchAccounts(ctx, query),
  );

  api.get('/accounts/:account', { schema: { ...oneAccount, summary: 'Get an account' } }, ({ params }) =>
    getAccount(ctx, params.account),
  );

  api.put(
    '/accounts/:account/quota',
    {
      schema: {
        ...oneAccount,
        summary: 'Set an account’s storage quota; null is the default',
        body: z.object({ quotaMb: z.int().min(0).max(MAX_QUOTA_MB).nullable() }),
      },
    },
    ({ adminName, params, body }) => setQuota(ctx, adminName, params.account, body.quotaMb),
  );

  api.post(
    '/accounts/:account/suspend',
    { schema: { ...oneAccount, summary: 'End an account’s sessions, and refuse its sign-ins' } },
    ({ adminName, params }) => suspendAccount(ctx, adminName, params.account),
  );

  api.post(
    '/accounts/:account/resume',
    { schema: { ...oneAccount, summary: 'Lift a suspension' } },
    ({ adminName, params }) => resumeAccount(ctx, adminName, params.account),
  );

  api.delete(
    '/accounts/:account',
    { schema: { ...oneAccount, summary: 'Delete an account, as its owner could' } },
    ({ adminName, params }) => deleteAccountAsStaff(ctx, adminName, params.account),
  );

  api.post(
    '/password-resets',
    {
      schema: {
        tags,
        summary: 'Issue a single-use link with which an owner chooses a new password',
        body: emailFormSchema,
        response: { 201: z.object({ url: z.string(), expiresAt: instantSchema }) },
      },
    },
    async ({ adminName, body }, reply) => reply.status(201).send(await issueResetLink(ctx, adminName, body.email)),
  );
};
