import type { onResponseHookHandler } from 'fastify';

/** Logs the route's pattern, never the URL: paths and queries carry VINs, codes and signed links. */
export const logRequest: onResponseHookHandler = (request, reply, done) => {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      by: request.ownerId || request.adminName || undefined,
    },
    'request',
  );
  done();
};
