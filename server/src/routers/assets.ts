import { assetInputSchema, assetSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { createAsset, updateAsset } from '../services/asset-lifecycle/changes';
import { getAsset, listAssets } from '../services/assets/garage';
import { deleteAsset } from '../services/asset-lifecycle/removal';
import { idempotencyHeaders } from '../services/idempotency';
import { idParams, noContent } from './params';

const tags = ['Assets'];

/** The changes are checked once merged with the stored asset, by the same schema as a new one. */
const changesSchema = z.looseObject({
  dropLinks: z
    .boolean()
    .optional()
    .describe('Confirms the losses that a 409 `links_would_drop` listed for a new type, VIN or hull number.'),
});

export const assetRoutes: Router = (api, ctx) => {
  api.get(
    '/assets',
    {
      schema: {
        tags,
        summary: 'List assets, oldest first, each with its reading and coverages',
        response: { 200: z.array(assetSchema) },
      },
    },
    ({ ownerId }) => listAssets(ctx, ownerId),
  );

  api.post(
    '/assets',
    {
      schema: {
        tags,
        summary: 'Add an asset',
        headers: idempotencyHeaders,
        body: assetInputSchema,
        response: { 201: assetSchema },
      },
    },
    async ({ ownerId, body, headers }, reply) =>
      reply.status(201).send(await createAsset(ctx, ownerId, body, headers['idempotency-key'])),
  );

  api.get(
    '/assets/:id',
    { schema: { tags, summary: 'Get an asset', params: idParams, response: { 200: assetSchema } } },
    ({ ownerId, params }) => getAsset(ctx.db, ownerId, params.id),
  );

  api.route({
    method: ['PATCH', 'PUT'],
    url: '/assets/:id',
    schema: {
      tags,
      summary: 'Change any of the fields of a new asset; omitted ones stay',
      description: 'Omitted values that came from the VIN follow a new one, and a blank nickname follows the model.',
      params: idParams,
      body: changesSchema,
      response: { 200: assetSchema },
    },
    handler: ({ ownerId, params, body }) => updateAsset(ctx, ownerId, params.id, body),
  });

  api.delete(
    '/assets/:id',
    {
      schema: { tags, summary: 'Delete an asset with its documents and links', params: idParams, response: noContent },
    },
    async ({ ownerId, params }, reply) => {
      await deleteAsset(ctx, ownerId, params.id);
      return reply.status(204).send();
    },
  );
};
