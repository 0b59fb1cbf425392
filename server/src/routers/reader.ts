import staticFiles from '@fastify/static';

import { builtFile } from '../core/package-files';
import type { Router } from '../core/module';
import { sendPage } from '../pages/layout';
import { readerPage } from '../pages/reader';

/** A web worker takes its Content-Security-Policy from its own reply. This one compiles the image decoders. */
const WORKER_POLICY = "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'";

export const readerRoutes: Router = async (api) => {
  await api.register(staticFiles, { serve: false, preCompressed: true });

  api.get('/reader', (_request, reply) => sendPage(reply, readerPage));

  api.get<{ Params: { '*': string } }>(
    '/reader/*',
    { config: { rateLimit: false }, compress: false },
    (request, reply) =>
      reply.header('content-security-policy', WORKER_POLICY).sendFile(request.params['*'], builtFile('reader')),
  );
};
