import {
  idSchema,
  odometerEntrySchema,
  odometerPointSchema,
  readingSchema,
  typedOdometerSchema,
} from '@warranty-garage/domain/schemas';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import type { Router } from '../core/module';
import {
  odometerEntries,
  odometerHistory,
  removeOdometerEntry,
  saveTypedOdometer,
} from '../services/readings/odometer';
import { readingJson, refreshedReadingJson } from '../services/readings/reading';
import { idParams } from './params';

const tags = ['Readings'];
const ofAsset = { tags, params: idParams, response: { 200: readingSchema } };

/** Fastify sends a string as it is once the type is set, which saves parsing and writing it again. */
const sendJson = (reply: FastifyReply, json: string) => reply.type('application/json').send(json);

export const readingRoutes: Router = (api, ctx) => {
  api.get(
    '/assets/:id/reading',
    { schema: { ...ofAsset, summary: 'Get the latest reading, without waiting for the car' } },
    async ({ ownerId, params }, reply) => sendJson(reply, await readingJson(ctx, ownerId, params.id)),
  );

  api.post(
    '/assets/:id/reading/refresh',
    { schema: { ...ofAsset, summary: 'Ask the provider for a reading, waiting two seconds at most' } },
    async ({ ownerId, params }, reply) => sendJson(reply, await refreshedReadingJson(ctx, ownerId, params.id)),
  );

  api.post(
    '/assets/:id/odometer',
    { schema: { ...ofAsset, summary: 'Type the odometer, or correct it', body: typedOdometerSchema } },
    ({ ownerId, params, body }) => saveTypedOdometer(ctx, ownerId, params.id, body),
  );

  api.get(
    '/assets/:id/odometer-entries',
    {
      schema: {
        ...ofAsset,
        summary: 'List every typed odometer and the car’s last of each day, newest first',
        response: { 200: z.array(odometerEntrySchema) },
      },
    },
    ({ ownerId, params }) => odometerEntries(ctx, ownerId, params.id),
  );

  api.delete(
    '/assets/:id/odometer-entries/:entryId',
    { schema: { tags, summary: 'Remove a past odometer reading', params: idParams.extend({ entryId: idSchema }) } },
    async ({ ownerId, params }, reply) => {
      await removeOdometerEntry(ctx, ownerId, params.id, params.entryId);
      return reply.code(204).send();
    },
  );

  api.get(
    '/assets/:id/odometer-history',
    {
      schema: {
        ...ofAsset,
        summary: 'List one odometer point a day, oldest first, without those that were corrected',
        response: { 200: z.array(odometerPointSchema) },
      },
    },
    ({ ownerId, params }) => odometerHistory(ctx, ownerId, params.id),
  );
};
