import { claimRecordSchema, claimReportSchema, contractNumberSchema, idSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { claimDetails, claimDetailsSchema, claimFile } from '../services/claims-desk/details';
import { claimsAsCsv } from '../services/claims-desk/export';
import { claimFilterSchema, claimPageSchema, deskClaimSchema, findClaims } from '../services/claims-desk/search';
import { enterPhonedClaim } from '../services/claims/filing';
import { claimNumberParams } from './claims';
import { sendCsv, sendStoredFile } from './send-file';

const tags = ['Admin: claims'];

export const claimsDeskRoutes: Router = (api, ctx) => {
  api.get(
    '/claims',
    {
      schema: {
        tags,
        summary: 'List claims by status and age, oldest first',
        querystring: claimPageSchema,
        response: { 200: z.array(deskClaimSchema) },
      },
    },
    ({ query }) => findClaims(ctx, query),
  );

  api.get(
    '/claims.csv',
    { schema: { tags, summary: 'Export claims as CSV, with formulas neutralized', querystring: claimFilterSchema } },
    ({ query }, reply) => sendCsv(ctx, reply, 'claims.csv', claimsAsCsv(ctx, query)),
  );

  api.get(
    '/claims/:number',
    {
      schema: {
        tags,
        summary: 'Get a claim with its files and the benefits it used',
        params: claimNumberParams,
        response: { 200: claimDetailsSchema },
      },
    },
    ({ params }) => claimDetails(ctx, params.number),
  );

  api.get(
    '/claims/:number/files/:id',
    {
      schema: {
        tags,
        summary: 'Download a claim’s photo or document',
        params: claimNumberParams.extend({ id: idSchema }),
      },
    },
    async ({ params }, reply) => sendStoredFile(ctx, reply, await claimFile(ctx, params.number, params.id)),
  );

  api.post(
    '/contracts/:number/claims',
    {
      schema: {
        tags,
        summary: 'Enter a claim that was phoned in',
        params: z.object({ number: contractNumberSchema }),
        body: claimReportSchema,
        response: { 201: claimRecordSchema },
      },
    },
    async ({ adminName, params, body }, reply) =>
      reply.status(201).send(await enterPhonedClaim(ctx, adminName, params.number, body)),
  );
};
