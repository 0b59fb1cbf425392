import { MINUTE_MS } from '@warranty-garage/domain';
import * as z from 'zod';

import { type CarProvider, type Grant, type ProviderCalls, ProviderError } from '../provider';
import type { SmartcarSettings } from '../settings';
import { consentUrl, readCallback } from './consent';
import { connectionsPageSchema, toGrant } from './grants';
import { type Call, parseReply, smartcarHttp, type SmartcarDependencies } from './http';
import { readSignals } from './signals';
import { readWebhook } from './webhook';

const BURST = 120;
const PAGE_SIZE = 25;
const MAX_PAGES = 50;

const signalsSchema = z.object({
  data: z.array(z.object({ attributes: z.looseObject({}).optional(), meta: z.unknown().optional() })),
});

function calls(settings: SmartcarSettings, send: (call: Call) => Promise<unknown>, now: () => Date): ProviderCalls {
  const base = `${settings.origins.vehicles}/v3`;
  return {
    async grants({ providerUserId, externalId, providerVehicleId }) {
      const query = new URLSearchParams({ 'filter[userId]': providerUserId, 'filter[vehicle.mode]': settings.mode });
      if (externalId) query.set('filter[user.externalId]', externalId);
      if (providerVehicleId) query.set('filter[vehicleId]', providerVehicleId);
      query.set('page[size]', String(PAGE_SIZE));

      const grants: Grant[] = [];
      for (let number = 1; number <= MAX_PAGES; number++) {
        query.set('page[number]', String(number));
        const page = parseReply(connectionsPageSchema, await send({ url: `${base}/connections?${query}` }));
        // The filter is documented and the field is not, so the field is checked only where it appears.
        const ours = page.data.filter(
          ({ attributes }) => !externalId || (attributes.user?.externalId ?? externalId) === externalId,
        );
        grants.push(...ours.map(toGrant));
        if (!page.links?.next) return grants;
      }
      throw new ProviderError('provider', 'Smartcar’s list of connections does not end.');
    },

    async read({ providerVehicleId, providerUserId }) {
      const askedAt = now();
      const url = `${base}/vehicles/${encodeURIComponent(providerVehicleId)}/signals`;
      const { data } = parseReply(signalsSchema, await send({ url, headers: { 'sc-user-id': providerUserId } }));
      return readSignals(
        data.map(({ attributes, meta }) => ({ ...attributes, meta })),
        askedAt,
      );
    },

    async subscribe({ providerVehicleId: vehicleId, providerUserId: userId }) {
      const { webhookId, origins } = settings;
      if (webhookId === null) return;
      await send({
        url: `${origins.management}/v3/subscriptions`,
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ data: { attributes: { webhookId, userId, vehicleId } } }),
        doneStatus: 409,
      });
    },

    async unlink(id) {
      await send({ url: `${base}/connections/${encodeURIComponent(id)}`, method: 'DELETE', doneStatus: 404 });
    },
  };
}

/** Smartcar's API, version 3, over plain HTTP: its SDK lacks the current token grant. */
export function smartcar(settings: SmartcarSettings, dependencies: SmartcarDependencies): CarProvider {
  const { requestsPerMinute, managementToken } = settings;
  const { now } = dependencies;
  const send = smartcarHttp(settings, dependencies);
  return {
    rateLimit: requestsPerMinute === null ? null : { burst: BURST, refillMs: MINUTE_MS / requestsPerMinute },
    consentUrl: (request) => consentUrl(settings, request),
    readCallback,
    readWebhook: (rawBody, headers) => readWebhook(managementToken, rawBody, headers['sc-signature'], now()),
    calls: (acquireToken) => calls(settings, (call) => send(call, acquireToken), now),
  };
}
