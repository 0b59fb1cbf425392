import {
  fileLinkSchema,
  fileRefSchema,
  linkedFileSchema,
  manualPlaceSchema,
  placeChangesSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { changeLinkedPlaces, createFileLink, describeLinkedFile, linkedFile } from '../services/file-links/links';
import { storedText } from '../services/manuals/texts';
import { bearerToken } from './guards';
import { sendStoredFile } from './send-file';

const tags = ['File links'];
const description = 'The bearer token is the one after `#link=` in the link.';

export const fileLinkRoutes: Router = (api, ctx) => {
  api.post(
    '/file-links',
    {
      schema: {
        tags,
        summary: 'Make a link that opens one file in the reader, for 12 hours or until the session ends',
        body: fileRefSchema,
        response: { 201: fileLinkSchema },
      },
    },
    async ({ ownerId, sessionId, body }, reply) =>
      reply.status(201).send(await createFileLink(ctx, ownerId, sessionId, body)),
  );
};

export const linkedFileRoutes: Router = (api, ctx) => {
  api.get(
    '/linked-file',
    { schema: { tags, summary: 'Describe a link’s file', description, response: { 200: linkedFileSchema } } },
    (request) => describeLinkedFile(ctx, bearerToken(request)),
  );

  api.get(
    '/linked-file/text',
    { schema: { tags, summary: 'Get the text of a link’s file, as `/manuals/:id/text` gives it', description } },
    async (request, reply) => {
      const { storageId } = await linkedFile(ctx, bearerToken(request));
      return reply.type('application/json').send(await storedText(ctx.db, storageId));
    },
  );

  api.patch(
    '/linked-file/places',
    {
      schema: {
        tags,
        summary: 'Change the places in a link’s manual, as `PATCH /manual-places` does',
        description,
        body: placeChangesSchema,
        response: { 200: z.array(manualPlaceSchema) },
      },
    },
    (request) => changeLinkedPlaces(ctx, bearerToken(request), request.body.places),
  );

  api.get(
    '/linked-file/content',
    {
      schema: { tags, summary: 'Download a link’s file, whole or by range', description },
      // The reader asks for a long PDF in hundreds of pieces.
      config: { rateLimit: false },
    },
    async (request, reply) => sendStoredFile(ctx, reply, await linkedFile(ctx, bearerToken(request))),
  );
};
