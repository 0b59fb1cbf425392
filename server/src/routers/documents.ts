import multipart from '@fastify/multipart';
import {
  documentChangesSchema,
  documentInputSchema,
  documentSchema,
  MAX_DOCUMENT_BYTES,
} from '@warranty-garage/domain';
import * as z from 'zod';

import { found } from '../core/problems';
import type { Router } from '../core/subject';
import { deleteDocument, listDocuments, updateDocument } from '../services/documents/glovebox';
import { ownedDocument } from '../services/documents/ownership';
import { addDocument } from '../services/documents/upload';
import { idempotencyHeaders } from '../services/idempotency';
import { idParams, noContent } from './params';

const tags = ['Documents'];

export const documentRoutes: Router = async (api, ctx) => {
  await api.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_DOCUMENT_BYTES, files: 1, fields: 10 },
  });

  api.post(
    '/assets/:id/documents',
    {
      schema: {
        tags,
        summary: 'Add a PDF, JPEG, PNG or HEIC file of up to 20 MB, or a manual’s link',
        params: idParams,
        headers: idempotencyHeaders,
        body: documentInputSchema.extend({ file: z.instanceof(Buffer).nullable().default(null) }),
        response: { 201: documentSchema },
      },
    },
    async ({ ownerId, params, headers, body }, reply) =>
      reply
        .status(201)
        .send(await addDocument(ctx, ownerId, params.id, { ...body, idempotencyKey: headers['idempotency-key'] })),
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
    async ({ ownerId, params }, reply) => {
      const { storageId, mimeType } = await ownedDocument(ctx.db, ownerId, params.id);
      return reply.type(found(mimeType, 'file')).send(await ctx.files.read(found(storageId, 'file')));
    },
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
