import { idSchema, manualSchema, manualSuggestionsSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { found } from '../core/problems';
import { accessibleFile } from '../services/file-links/access';
import { adoptManual, listManuals, suggestManuals, unadoptManual } from '../services/manuals/asset-manuals';
import { catalogRow } from '../services/manuals/catalog';
import { storedText } from '../services/manuals/texts';
import { fileVersionQuery, idParams, noContent } from './params';
import { sendStoredFile } from './send-file';

const tags = ['Manuals'];
const adoptionParams = idParams.extend({ manualId: idSchema });

const TEXT_REPLY =
  'Replies `{pages: string[], outline: [{title, page, depth}]}` with `headings`, `printedPages`, `facts` and the ' +
  'app’s search `index`, or a 409 whose code says why there is no text.';

export const manualRoutes: Router = (api, ctx) => {
  api.get(
    '/assets/:id/manuals',
    {
      schema: {
        tags,
        summary: 'List the manuals that match an asset, then those that its owner added or adopted',
        params: idParams,
        response: { 200: z.array(manualSchema) },
      },
    },
    ({ ownerId, params }) => listManuals(ctx, ownerId, params.id),
  );

  api.get(
    '/assets/:id/manuals/suggestions',
    {
      schema: {
        tags,
        summary: 'Get manuals of a nearby year or related model, and the maker’s own page',
        params: idParams,
        response: { 200: manualSuggestionsSchema },
      },
    },
    ({ ownerId, params }) => suggestManuals(ctx, ownerId, params.id),
  );

  api.put(
    '/assets/:id/manuals/:manualId',
    {
      schema: {
        tags,
        summary: 'Adopt a near match, which then stays in the asset’s list with its `differs`',
        params: adoptionParams,
        response: { 200: z.array(manualSchema) },
      },
    },
    ({ ownerId, params }) => adoptManual(ctx, ownerId, params.id, params.manualId),
  );

  api.delete(
    '/assets/:id/manuals/:manualId',
    { schema: { tags, summary: 'Stop using an adopted near match', params: adoptionParams, response: noContent } },
    async ({ ownerId, params }, reply) => {
      await unadoptManual(ctx, ownerId, params.id, params.manualId);
      return reply.status(204).send();
    },
  );

  api.get(
    '/manuals/:id/file',
    { schema: { tags, summary: 'Download a catalog manual’s PDF, whole or by range', params: idParams } },
    async ({ ownerId, params }, reply) =>
      sendStoredFile(ctx, reply, await accessibleFile(ctx.db, ownerId, { kind: 'manual', id: params.id })),
  );

  for (const [kind, summary] of [
    ['manual', 'Get the text of a catalog manual'],
    ['document', 'Get the text of a PDF filed as a manual in the glovebox'],
  ] as const) {
    api.get(
      `/${kind}s/:id/text`,
      { schema: { tags, summary, description: TEXT_REPLY, params: idParams, querystring: fileVersionQuery } },
      async ({ ownerId, params, query }, reply) => {
        const { storageId } = await accessibleFile(ctx.db, ownerId, { kind, ...params, ...query });
        return reply.type('application/json').send(await storedText(ctx.db, storageId));
      },
    );
  }
};

export const catalogTextRoutes: Router = (api, ctx) => {
  api.get(
    '/manuals/:id/text',
    {
      schema: {
        tags: ['Manual catalog'],
        summary: 'Get the text that phones search',
        description: TEXT_REPLY,
        params: idParams,
      },
    },
    async ({ params }, reply) => {
      const { storageId } = await catalogRow(ctx.db, params.id);
      return reply.type('application/json').send(await storedText(ctx.db, found(storageId, 'file')));
    },
  );
};
