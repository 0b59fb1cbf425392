import { ZodType } from 'zod';

import type { Api } from '../src/core/module';

/** The paths in `sent` that parsing dropped. */
function undeclaredKeys(sent: any, parsed: any, path = ''): string[] {
  if (typeof sent !== 'object' || sent === null || typeof parsed !== 'object' || parsed === null) return [];
  return Object.keys(sent).flatMap((key) =>
    key in parsed ? undeclaredKeys(sent[key], parsed[key], `${path}${key}.`) : [path + key],
  );
}

/** How a reply's JSON differs from its schema. A key that the schema does not declare counts. */
function replyFaults(schema: ZodType, json: string): string[] {
  const sent = JSON.parse(json);
  const { data, error } = schema.safeParse(sent);
  if (error) return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  return undeclaredKeys(sent, data).map((key) => `${key}: not in the schema`);
}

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
