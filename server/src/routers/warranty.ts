import {
  coverageInputSchema,
  coverageSchema,
  decodedVinSchema,
  idSchema,
  typicalTermsSchema,
  vinSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { idempotencyHeaders } from '../services/idempotency';
import { addCoverage, deleteCoverage, listCoverages, updateCoverage } from '../services/warranty/coverages';
import { applyTypicalTerms, getTypicalTerms } from '../services/warranty/prefill';
import { decodeVin } from '../services/warranty/vin';
import { idParams, noContent } from './params';

const tags = ['Warranty'];
const coverageParams = idParams.extend({ coverageId: idSchema });

export const warrantyRoutes: Router = (api, ctx) => {
  api.get(
    '/vin/:vin/decode',
    {
      schema: {
        tags,
        summary: 'Decode a VIN from bundled NHTSA data',
        params: z.object({ vin: vinSchema }),
        response: { 200: decodedVinSchema },
      },
    },
    ({ params }) => decodeVin(ctx, params.vin),
  );

  api.get(
    '/assets/:id/warranty',
    {
      schema: {
        tags,
        summary: 'List coverages, broadest first',
        params: idParams,
        response: { 200: z.array(coverageSchema) },
      },
    },
    ({ ownerId, params }) => listCoverages(ctx, ownerId, params.id),
  );

  api.post(
    '/assets/:id/warranty',
    {
      schema: {
        tags,
        summary: 'Add a coverage; without a label it replaces the prefilled one of its kind',
        params: idParams,
        headers: idempotencyHeaders,
        body: coverageInputSchema,
        response: { 201: coverageSchema },
      },
    },
    async ({ ownerId, params, body, headers }, reply) =>
      reply.status(201).send(await addCoverage(ctx, ownerId, params.id, body, headers['idempotency-key'])),
  );

  api.route({
    method: ['PATCH', 'PUT'],
    url: '/assets/:id/warranty/:coverageId',
    schema: {
      tags,
      summary: 'Change any of the fields of a new coverage; omitted ones stay',
      params: coverageParams,
      body: z.looseObject({}),
      response: { 200: coverageSchema },
    },
    handler: ({ ownerId, params, body }) => updateCoverage(ctx, ownerId, params.id, params.coverageId, body),
  });

  api.delete(
    '/assets/:id/warranty/:coverageId',
    {
      schema: {
        tags,
        summary: 'Remove a coverage; a prefilled one comes back only if restored',
        params: coverageParams,
        response: noContent,
      },
    },
    async ({ ownerId, params }, reply) => {
      await deleteCoverage(ctx, ownerId, params.id, params.coverageId);
      return reply.status(204).send();
    },
  );

  api.get(
    '/assets/:id/typical-terms',
    {
      schema: {
        tags,
        summary: 'Get the typical US terms, and the questions that they depend on',
        params: idParams,
        response: { 200: typicalTermsSchema },
      },
    },
    ({ ownerId, params }) => getTypicalTerms(ctx, ownerId, params.id),
  );

  api.put(
    '/assets/:id/typical-terms',
    {
      schema: {
        tags,
        summary: 'Use the typical terms, optionally naming the trim or restoring removed ones',
        params: idParams,
        body: z.object({ trim: z.string().nullable().optional(), restore: z.boolean().optional() }),
        response: { 200: typicalTermsSchema },
      },
    },
    ({ ownerId, params, body }) => applyTypicalTerms(ctx, ownerId, params.id, body),
  );
};
