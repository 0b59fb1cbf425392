import { deploymentSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { checkReady, describeDeployment } from '../services/deployment';
import { noContent } from './params';

const tags = ['Server'];
const config = { rateLimit: false as const };

export const healthRoutes: Router = (api, ctx) => {
  api.get(
    '/health',
    {
      config,
      schema: {
        tags,
        summary: 'Readiness: whether the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkReady(ctx),
  );

  // Declared first, so that Fastify doesn't derive it from the GET. Phones probe it to learn that they are online.
  api.head('/health/live', { config, schema: { hide: true, response: noContent } }, (_request, reply) =>
    reply.status(204).send(),
  );

  api.get(
    '/health/live',
    { config, schema: { tags, summary: 'Liveness', response: { 200: z.object({ status: z.literal('ok') }) } } },
    () => ({ status: 'ok' as const }),
  );
};

export const deploymentRoutes: Router = (api, ctx) => {
  api.get(
    '/deployment',
    { schema: { tags, summary: 'Who runs this server, and what is set up', response: { 200: deploymentSchema } } },
    () => describeDeployment(ctx),
  );
};
