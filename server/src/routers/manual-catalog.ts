import { MAX_MANUAL_BYTES, webLinkSchema } from '@warranty-garage/domain/schemas';
import {
  catalogEntrySchema,
  catalogInputSchema,
  makerPageSchema,
  nameSchema,
  publishedEntrySchema,
} from '@warranty-garage/domain/manuals/catalog';
import * as z from 'zod';

import type { Router } from '../core/module';
import { withUpload } from '../core/upload';
import { listCatalog } from '../services/manuals/catalog';
import { listMakerPages, restoreMakerPage, setMakerPage } from '../services/manuals/maker-pages';
import { correctManual, publishManual, removeManual } from '../services/manuals/publishing';
import { idParams, noContent } from './params';

const tags = ['Manual catalog'];

const description =
  'Takes `make`, `model`, `yearFrom`, `yearTo`, `title`, `kind`, `language` and `url` as JSON, ' +
  'or as a multipart form with a PDF of up to 200 MB as the part `file` in place of `url`.';

const config = { form: catalogInputSchema, resource: publishedEntrySchema };

const makeParams = z.object({ make: nameSchema('make') });

export const catalogRoutes: Router = (api, ctx) => {
  api.get(
    '/manuals',
    {
      schema: {
        tags,
        summary: 'List the catalog',
        querystring: makeParams.partial(),
        response: { 200: z.array(catalogEntrySchema) },
      },
    },
    ({ query }) => listCatalog(ctx.db, query.make),
  );

  api.post(
    '/manuals',
    {
      config,
      schema: {
        tags,
        summary: 'Add a manual, or update the one with the same make, model, years, language and title',
        description,
        response: { 200: publishedEntrySchema, 201: publishedEntrySchema },
      },
    },
    async (request, reply) => {
      const entry = await withUpload(ctx, request, MAX_MANUAL_BYTES, (upload) =>
        publishManual(ctx, request.adminName, upload),
      );
      return reply.status(entry.outcome === 'added' ? 201 : 200).send(entry);
    },
  );

  api.patch(
    '/manuals/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Correct a manual; omitted fields stay',
        description,
        params: idParams,
        response: { 200: publishedEntrySchema },
      },
    },
    (request) =>
      withUpload(ctx, request, MAX_MANUAL_BYTES, (upload) =>
        correctManual(ctx, request.adminName, request.params.id, upload),
      ),
  );

  api.delete(
    '/manuals/:id',
    { schema: { tags, summary: 'Remove a manual, with its PDF and text', params: idParams, response: noContent } },
    async ({ adminName, params }, reply) => {
      await removeManual(ctx, adminName, params.id);
      return reply.status(204).send();
    },
  );
};

export const makerPageRoutes: Router = (api, ctx) => {
  api.get(
    '/maker-pages',
    { schema: { tags, summary: 'List the makers’ own manual pages', response: { 200: z.array(makerPageSchema) } } },
    () => listMakerPages(ctx.db),
  );

  api.put(
    '/maker-pages/:make',
    {
      schema: {
        tags,
        summary: 'Correct or add a maker’s page, or hide it with a null `url`',
        params: makeParams,
        body: z.object({ url: webLinkSchema.nullable() }),
        response: { 200: makerPageSchema },
      },
    },
    ({ adminName, params, body }) => setMakerPage(ctx, adminName, params.make, body.url),
  );

  api.delete(
    '/maker-pages/:make',
    { schema: { tags, summary: 'Go back to a maker’s bundled page', params: makeParams, response: noContent } },
    async ({ adminName, params }, reply) => {
      await restoreMakerPage(ctx, adminName, params.make);
      return reply.status(204).send();
    },
  );
};
