import {
  productCodeSchema,
  productHeadingSchema,
  productInputSchema,
  productSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import {
  moveToNewestRevision,
  revisionMoveResultSchema,
  revisionMoveSchema,
} from '../services/contracts/revision-moves';
import { getProduct, getProductFile, listProducts, publishProduct } from '../services/products/catalog';

const tags = ['Admin: products'];
const params = z.object({ code: productCodeSchema });

export const adminProductRoutes: Router = (api, ctx) => {
  api.get(
    '/products',
    { schema: { tags, summary: 'List the catalog', response: { 200: z.array(productHeadingSchema) } } },
    () => listProducts(ctx),
  );

  api.get(
    '/products/:code',
    { schema: { tags, summary: 'Get a product’s newest terms', params, response: { 200: productSchema } } },
    ({ params }) => getProduct(ctx, params.code),
  );

  api.get(
    '/products/:code/file',
    {
      schema: {
        tags,
        summary: 'Get a product as it was published: a tier without its base’s terms',
        params,
        response: { 200: productInputSchema },
      },
    },
    ({ params }) => getProductFile(ctx, params.code),
  );

  api.post(
    '/products/:code/move-contracts',
    {
      schema: {
        tags,
        summary: 'Move contracts to a product’s newest revision',
        params,
        body: revisionMoveSchema,
        response: { 200: revisionMoveResultSchema },
      },
    },
    ({ adminName, params, body }) => moveToNewestRevision(ctx, adminName, params.code, body),
  );

  api.put(
    '/products/:code',
    {
      schema: {
        tags,
        summary: 'Publish a product, or revise it; contracts already sold keep their terms',
        params,
        body: productInputSchema,
        response: { 200: productSchema, 201: productSchema },
      },
    },
    async ({ adminName, params, body }, reply) => {
      const { created, product } = await publishProduct(ctx, adminName, params.code, body);
      return reply.status(created ? 201 : 200).send(product);
    },
  );
};
