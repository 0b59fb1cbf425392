import {
  connectFinishSchema,
  connectStartedSchema,
  connectStartSchema,
  readingSchema,
} from '@warranty-garage/domain/schemas';

import type { Router } from '../core/module';
import { usedConnectLinkPage } from '../pages/connect';
import { sendPage } from '../pages/layout';
import { returnFromConsent, startConnect } from '../services/readings/connect';
import { disconnect } from '../services/readings/connections';
import { finishConnect } from '../services/readings/finish-connect';
import { receiveWebhook } from '../services/readings/webhooks';
import { idParams, noContent } from './params';

const tags = ['Connected cars'];
const ofAsset = { tags, params: idParams };

export const connectRoutes: Router = (api, ctx) => {
  api.post(
    '/assets/:id/connect',
    {
      schema: {
        ...ofAsset,
        summary: 'Start connecting a car: get the provider’s consent page',
        body: connectStartSchema.nullish(),
        response: { 200: connectStartedSchema },
      },
    },
    ({ ownerId, params, body }) => startConnect(ctx, ownerId, params.id, body?.returnTo),
  );

  api.post(
    '/assets/:id/connect/finish',
    {
      schema: {
        ...ofAsset,
        summary: 'Link the car, with the code that the browser brought back',
        body: connectFinishSchema,
        response: { 200: readingSchema },
      },
    },
    ({ ownerId, params, body }) => finishConnect(ctx, ownerId, params.id, body.code),
  );

  api.delete(
    '/assets/:id/connect',
    { schema: { ...ofAsset, summary: 'Disconnect the car; its odometer is kept', response: noContent } },
    async ({ ownerId, params }, reply) => {
      await disconnect(ctx, ownerId, params.id);
      return reply.status(204).send();
    },
  );
};

export const providerRoutes: Router = (api, ctx) => {
  api.get(
    '/connect/callback',
    { exposeHeadRoute: false, schema: { tags, summary: 'Where the provider sends the browser back' } },
    async ({ query }, reply) => {
      const appLink = await returnFromConsent(ctx, query);
      void reply.header('cache-control', 'no-store');
      return appLink ? reply.redirect(appLink, 303) : sendPage(reply.status(400), usedConnectLinkPage);
    },
  );

  // The signature is over the bytes as sent.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  api.post(
    '/webhooks/smartcar',
    { config: { rateLimit: false }, schema: { tags, summary: 'Take a signed event from the provider' } },
    ({ body, headers }) => receiveWebhook(ctx, Buffer.isBuffer(body) ? body : Buffer.alloc(0), headers),
  );
};
