import {
  claimUpdateSchema,
  contractNumberSchema,
  followUpSchema,
  idSchema,
  phonedClaimSchema,
  requiredText,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { cursorShape, feedQuerySchema } from '../services/admin/change-feed';
import { claimDetails, claimDetailsSchema, claimFile } from '../services/claims-desk/details';
import { claimsAsCsv } from '../services/claims-desk/export';
import {
  changedClaims,
  claimFilterSchema,
  claimPageSchema,
  deskClaimSchema,
  findClaims,
} from '../services/claims-desk/search';
import { enterPhonedClaim } from '../services/claims/filing';
import { openFollowUp } from '../services/claims/follow-ups';
import { updateClaim } from '../services/claims/updates';
import { sendCsv, sendStoredFile } from './send-file';

const tags = ['Admin: claims'];
const claimNumberParams = z.object({ number: requiredText(64).describe('The claim’s number, or its external one.') });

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
    '/changes/claims',
    {
      schema: {
        tags,
        summary: 'List the claims that changed since a cursor',
        querystring: feedQuerySchema,
        response: { 200: z.array(deskClaimSchema.extend(cursorShape)) },
      },
    },
    ({ query }) => changedClaims(ctx, query),
  );

  api.get(
    '/claims/:number',
    {
      schema: {
        tags,
        summary: 'Get a claim with its files, its private notes and its contract’s balances',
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
        body: phonedClaimSchema,
        response: { 201: claimDetailsSchema },
      },
    },
    async ({ adminName, params, body }, reply) => {
      const { claimNumber } = await enterPhonedClaim(ctx, adminName, params.number, body);
      return reply.status(201).send(await claimDetails(ctx, claimNumber));
    },
  );

  api.post(
    '/claims/:number/events',
    {
      schema: {
        tags,
        summary: 'Move a claim, or add a message, a request, a private note, amounts, benefits or a correction',
        params: claimNumberParams,
        body: claimUpdateSchema,
        response: { 200: claimDetailsSchema },
      },
    },
    async ({ adminName, params, body }) => claimDetails(ctx, await updateClaim(ctx, adminName, params.number, body)),
  );

  api.post(
    '/claims/:number/follow-up',
    {
      schema: {
        tags,
        summary: 'Open a new claim with a decided one’s details and files',
        params: claimNumberParams,
        body: followUpSchema,
        response: { 201: claimDetailsSchema },
      },
    },
    async ({ adminName, params, body }, reply) =>
      reply.status(201).send(await claimDetails(ctx, await openFollowUp(ctx, adminName, params.number, body.note))),
  );
};
