import { MAX_DOCUMENT_BYTES } from '@warranty-garage/domain';
import { documentChangesSchema, documentInputSchema, documentSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { withUpload } from '../core/upload';
import { deleteDocument, listDocuments, updateDocument } from '../services/documents/glovebox';
import { addDocument } from '../services/documents/upload';
import { accessibleFile } from '../services/file-links/access';
import { idempotencyHeaders } from '../services/idempotency';
import { idParams, noContent } from './params';
import { sendStoredFile } from './send-file';

const tags = ['Documents'];

export const documentRoutes: Router = (api, ctx) => {
  api.post(
    '/assets/:id/documents',
    {
      schema: {
        tags,
        summary: 'Add a PDF, JPEG, PNG or HEIC file of up to 20 MB, or a manual’s link',
        description: 'Multipart, with the parts `title`, `category` and either `file` or `url`.',
        params: idParams,
        headers: idempotencyHeaders,
        response: { 201: documentSchema },
      },
    },
    async (request, reply) => {
      const { ownerId, params, headers } = request;
      const added = await withUpload(ctx, request, MAX_DOCUMENT_BYTES, ({ fields, file }) =>
        addDocument(ctx, ownerId, params.id, {
          ...documentInputSchema.parse(fields),
          file,
          idempotencyKey: headers['idempotency-key'],
        }),
      );
      return reply.status(201).send(added);
    },
  );

  api.get(
    '/assets/:id/documents',
    {
      schema: {
        tags,
        summary: 'List the glovebox, newest first',
        params: idParams,
        response: { 200: z.array(documentSchema) },
      },
    },
    ({ ownerId, params }) => listDocuments(ctx, ownerId, params.id),
  );

  api.get(
    '/documents/:id/file',
    { schema: { tags, summary: 'Download a document or a claim’s photo', params: idParams } },
    async ({ ownerId, params }, reply) =>
      sendStoredFile(ctx, reply, await accessibleFile(ctx.db, ownerId, { kind: 'document', id: params.id })),
  );

  api.patch(
    '/documents/:id',
    {
      schema: {
        tags,
        summary: 'Rename a document or change its category',
        params: idParams,
        body: documentChangesSchema,
        response: { 200: documentSchema },
      },
    },
    ({ ownerId, params, body }) => updateDocument(ctx, ownerId, params.id, body),
  );

  api.delete(
    '/documents/:id',
    { schema: { tags, summary: 'Delete a document and its file', params: idParams, response: noContent } },
    async ({ ownerId, params }, reply) => {
      await deleteDocument(ctx, ownerId, params.id);
      return reply.status(204).send();
    },
  );
};
