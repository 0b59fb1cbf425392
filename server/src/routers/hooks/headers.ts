import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

import type { Settings } from '../../core/settings';

/** Helmet's headers never vary, so it runs once rather than for each request. */
function securityHeaders({ publicUrl }: Settings) {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    // Pages set their own policy. This one is for JSON and owners' files.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'self'"], scriptSrc: ["'none'"], frameAncestors: ["'self'"] },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    // Only obsolete browsers read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xDnsPrefetchControl: false,
  })(response.req, response, () => undefined);
  return response.getHeaders();
}

/** A route may replace any of these. */
export function standardHeaders(settings: Settings): onRequestHookHandler {
  const headers = { ...securityHeaders(settings), 'cache-control': 'no-store' };
  return (request, reply, done) => {
    void reply.headers(headers).header('x-request-id', request.id);
    done();
  };
}
