import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@warranty-garage/domain';
import type { onRequestAsyncHookHandler } from 'fastify';

import { Problem } from '../../core/problems';
import type { Settings } from '../../core/settings';
import type { Api } from '../../core/module';

const REMEMBERED_ADDRESSES = 50_000;

/**
 * The general limit on each address, counted by each server on its own. A route opts out with `rateLimit: false`.
 * The plugin would run after the guards, so its check is returned as a hook to put before them.
 */
export async function requestLimit(app: Api, { requestsPerMinute }: Settings): Promise<onRequestAsyncHookHandler[]> {
  if (requestsPerMinute === 0) return [];
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    cache: REMEMBERED_ADDRESSES,
  });
  const count = app.createRateLimit();
  return [
    async (request) => {
      if (request.routeOptions.config.rateLimit === false) return;
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      throw new Problem(429, 'rate_limited', 'Too many requests. Try again in a minute.', {
        retryAfterSeconds: usage.ttlInSeconds,
      });
    },
  ];
}
