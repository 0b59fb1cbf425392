import { ZodType } from 'zod';

import { replyFaults } from '../../domain/test/reply-check';
import type { Api } from '../src/core/module';

/** Compares the bytes of each JSON reply with its route's schema, and collects the differences. */
export function watchReplies(app: Api): string[] {
  const faults: string[] = [];
  app.addHook('onSend', (request, reply, payload, done) => {
    const { url, schema } = request.routeOptions;
    const declared = (schema?.response as Record<number, unknown> | undefined)?.[reply.statusCode];
    const isJson = typeof payload === 'string' && String(reply.getHeader('content-type')).includes('application/json');
    if (isJson && declared instanceof ZodType)
      faults.push(...replyFaults(declared, payload).map((fault) => `${request.method} ${url} ${fault}`));
    done();
  });
  return faults;
}
