import { fileLinkSchema, fileRefSchema, linkedFileSchema } from '@warranty-garage/domain/schemas';

import type { Router } from '../core/module';
import { createFileLink, linkedFile } from '../services/file-links/links';
import { textStateOf } from '../services/manuals/texts';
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
    async (request) => {
      const { title, mimeType, sizeBytes, storageId } = await linkedFile(ctx, bearerToken(request));
      return { title, mimeType, sizeBytes, textState: await textStateOf(ctx.db, storageId) };
    },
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
