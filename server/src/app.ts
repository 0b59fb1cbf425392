import { randomUUID } from 'node:crypto';

import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type onRequestAsyncHookHandler } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Context } from './core/context';
import { sendProblem } from './core/error-handler';
import { notFound } from './core/problems';
import type { Api, Router, Subject } from './core/subject';
import { adminGuard, ownerGuard } from './routers/guards';

const MAX_JSON_BYTES = 1024 * 1024;

export interface AppOptions {
  /** Checks each reply against its schema. Tests do; it is too slow for production. */
  checkReplies?: boolean;
}

/** The HTTP application, apart from its listener. */
export async function buildApp(
  ctx: Context,
  subjects: Subject[],
  { checkReplies = false }: AppOptions = {},
): Promise<Api> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    disableRequestLogging: true,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(checkReplies ? serializerCompiler : () => JSON.stringify);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound('route'), request, reply));
  for (const name of ['ownerId', 'sessionId', 'adminName']) app.decorateRequest(name, '');

  await app.register(multipart);

  const mount = (router: Router, prefix: string, guard?: onRequestAsyncHookHandler) =>
    app.register(
      async (scope) => {
        if (guard) scope.addHook('onRequest', guard);
        if (prefix === '') await scope.register(formBody);
        await router(scope.withTypeProvider<ZodTypeProvider>(), ctx);
      },
      { prefix },
    );

  for (const { owner = [], admin = [], open = [], pages = [] } of subjects) {
    for (const router of owner) await mount(router, '/api', ownerGuard(ctx));
    for (const router of admin) await mount(router, '/api/admin', adminGuard(ctx));
    for (const router of open) await mount(router, '/api');
    for (const router of pages) await mount(router, '');
  }
  return app;
}
