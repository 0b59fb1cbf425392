import * as z from 'zod';

import type { Router } from '../core/module';
import { auditEntrySchema, auditQuerySchema, listAudit } from '../services/admin/audit';
import {
  adminKeySchema,
  confirmAdminKey,
  issueAdminKey,
  keyNameSchema,
  listAdminKeys,
  newAdminKeySchema,
  revokeAdminKey,
} from '../services/admin/keys';

const tags = ['Admin: keys and audit'];
const named = z.object({ name: keyNameSchema });

export const adminKeyRoutes: Router = (api, ctx) => {
  api.get('/keys', { schema: { tags, summary: 'List admin keys', response: { 200: z.array(adminKeySchema) } } }, () =>
    listAdminKeys(ctx),
  );

  api.post(
    '/keys',
    { schema: { tags, summary: 'Make a named key, shown once', body: named, response: { 201: newAdminKeySchema } } },
    async ({ adminName, body }, reply) => reply.status(201).send(await issueAdminKey(ctx, adminName, body.name)),
  );

  api.post(
    '/keys/:name/confirm',
    {
      schema: { tags, summary: 'Turn a key back on after a restore', params: named, response: { 200: adminKeySchema } },
    },
    ({ adminName, params }) => confirmAdminKey(ctx, adminName, params.name),
  );

  api.delete(
    '/keys/:name',
    { schema: { tags, summary: 'Revoke a key', params: named, response: { 200: adminKeySchema } } },
    ({ adminName, params }) => revokeAdminKey(ctx, adminName, params.name),
  );
};

export const auditRoutes: Router = (api, ctx) => {
  api.get(
    '/audit',
    {
      schema: {
        tags,
        summary: 'List who changed what, newest first',
        querystring: auditQuerySchema,
        response: { 200: z.array(auditEntrySchema) },
      },
    },
    ({ query }) => listAudit(ctx, query),
  );
};
