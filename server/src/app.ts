import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import { MINUTE_MS } from '@warranty-garage/domain';
import Fastify, { type FastifyBaseLogger, LogController, type onRequestAsyncHookHandler } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Context } from './core/context';
import { sendProblem } from './core/error-handler';
import { refuseUnknownFields } from './core/known-fields';
import { notFound } from './core/problems';
import type { Api, Module } from './core/module';
import { registerApiDocs } from './routers/api-docs';
import { adminGuard, ownerGuard } from './routers/guards';
import { ignoreTypeOfEmptyBody, refuseDeepNesting } from './routers/hooks/body-checks';
import { standardHeaders } from './routers/hooks/headers';
import { requestLimit } from './routers/hooks/rate-limit';
import { logRequest } from './routers/hooks/request-log';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_PATH_PART = 1024;
/** For a request to arrive: long enough for a large upload on a poor signal. */
const ARRIVAL_TIMEOUT_MS = 30 * MINUTE_MS;
/** Smaller replies fit a few packets anyway. */
const COMPRESS_FROM_BYTES = 4096;

export type Audience = 'owner' | 'admin' | 'open' | 'pages';

export interface RouteEntry {
  method: string;
  url: string;
  audience: Audience;
}

function createFastify({ log, settings }: Context): Api {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: ARRIVAL_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PART },
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendProblem,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Replies are not filtered by their schemas, so a service names its columns. Tests fail on an undeclared key.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound('route'), request, reply));
  for (const name of ['ownerId', 'sessionId', 'adminName']) app.decorateRequest(name, '');

  app.addHook('onRequest', standardHeaders(settings));
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.addHook('preValidation', refuseDeepNesting);
  app.addHook('onResponse', logRequest);
  return app;
}

/** The HTTP application, apart from its listener, and the list of its modules' routes. */
export async function buildApp(ctx: Context, modules: Module[]) {
  const app = createFastify(ctx);
  await app.register(multipart);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
    respectNoTransform: true,
  });
  await registerApiDocs(app);

  const limit = await requestLimit(app, ctx.settings);
  const mounts: { audience: Audience; prefix: string; checks: onRequestAsyncHookHandler[] }[] = [
    { audience: 'owner', prefix: '/api', checks: [...limit, ownerGuard(ctx)] },
    { audience: 'admin', prefix: '/api/admin', checks: [adminGuard(ctx)] },
    { audience: 'open', prefix: '/api', checks: limit },
    { audience: 'pages', prefix: '', checks: limit },
  ];

  const routes: RouteEntry[] = [];
  for (const { audience, prefix, checks } of mounts) {
    for (const router of modules.flatMap((module) => module[audience] ?? [])) {
      await app.register(
        async (scope) => {
          for (const check of checks) scope.addHook('onRequest', check);
          scope.addHook('onRoute', (route) => {
            routes.push(...[route.method].flat().map((method) => ({ method, url: route.url, audience })));
            if (audience === 'owner' || audience === 'admin')
              route.schema = { security: [{ [audience]: [] }], ...route.schema };
          });
          if (audience === 'admin') scope.addHook('preValidation', refuseUnknownFields);
          if (audience === 'pages') await scope.register(formBody);
          await router(scope.withTypeProvider<ZodTypeProvider>(), ctx);
        },
        { prefix },
      );
    }
  }
  return { app, routes };
}
