import {
  claimAdditionsSchema,
  claimInputSchema,
  claimMessageSchema,
  claimReadSchema,
  claimSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { submitClaim } from '../services/claims/filing';
import { listAssetClaims, listClaims, ownedClaim } from '../services/claims/owned';
import { markClaimRead } from '../services/claims/read-marks';
import { addClaimFiles, sendClaimMessage } from '../services/claims/replies';
import { idempotencyHeaders } from '../services/idempotency';
import { idParams, noContent } from './params';

const tags = ['Claims'];
const claimList = { 200: z.array(claimSchema) };

export const claimRoutes: Router = (api, ctx) => {
  api.post(
    '/contracts/:id/claims',
    {
      schema: {
        tags,
        summary: 'Submit a claim, with photos that were uploaded as `claim_photo` documents',
        params: idParams,
        headers: idempotencyHeaders,
        body: claimInputSchema,
        response: { 201: claimSchema },
      },
    },
    async ({ ownerId, params, body, headers }, reply) =>
      reply.status(201).send(await submitClaim(ctx, ownerId, params.id, body, headers['idempotency-key'])),
  );

  api.get(
    '/claims',
    { schema: { tags, summary: 'List the claims of every asset, newest first', response: claimList } },
    ({ ownerId }) => listClaims(ctx, ownerId),
  );

  api.get(
    '/assets/:id/claims',
    { schema: { tags, summary: 'List an asset’s claims, newest first', params: idParams, response: claimList } },
    ({ ownerId, params }) => listAssetClaims(ctx, ownerId, params.id),
  );

  api.get(
    '/claims/:id',
    { schema: { tags, summary: 'Get a claim with its timeline', params: idParams, response: { 200: claimSchema } } },
    ({ ownerId, params }) => ownedClaim(ctx.db, ownerId, params.id),
  );

  api.post(
    '/claims/:id/photos',
    {
      schema: {
        tags,
        summary: 'Add photos, PDFs or glovebox documents to an open claim; those that it already has are skipped',
        params: idParams,
        body: claimAdditionsSchema,
        response: { 200: claimSchema },
      },
    },
    ({ ownerId, params, body }) => addClaimFiles(ctx, ownerId, params.id, body),
  );

  api.post(
    '/claims/:id/messages',
    {
      schema: {
        tags,
        summary: 'Send staff a message on an open claim, with any photos, PDFs or glovebox documents',
        params: idParams,
        headers: idempotencyHeaders,
        body: claimMessageSchema,
        response: { 201: claimSchema },
      },
    },
    async ({ ownerId, params, body, headers }, reply) =>
      reply.status(201).send(await sendClaimMessage(ctx, ownerId, params.id, body, headers['idempotency-key'])),
  );

  api.put(
    '/claims/:id/read',
    {
      schema: {
        tags,
        summary: 'Record how many of a claim’s events the owner has read; the count never goes down',
        params: idParams,
        body: claimReadSchema,
        response: noContent,
      },
    },
    async ({ ownerId, params, body }, reply) => {
      await markClaimRead(ctx.db, ownerId, params.id, body.eventsRead);
      return reply.status(204).send();
    },
  );
};
