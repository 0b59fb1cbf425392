import { readFileSync } from 'node:fs';

import Ajv from 'ajv/dist/2020';

const { paths } = JSON.parse(readFileSync(process.env.OPENAPI_FILE!, 'utf8'));
const ajv = new Ajv({ strict: false, validateFormats: false, allErrors: true });

/** How a canned reply differs from what the real server's route declares. */
export function replyFaults(method: string, path: string, body: unknown): string[] {
  const route = Object.keys(paths).find((each) =>
    new RegExp(`^${each.replace(/\{\w+\}/g, '[^/]+')}$`).test(`/api${path}`),
  );
  const responses = paths[route!]?.[method.toLowerCase()]?.responses;
  const schema = (responses?.[200] ?? responses?.[201])?.content?.['application/json']?.schema;
  if (!schema || ajv.validate(schema, JSON.parse(JSON.stringify(body ?? null)))) return [];
  return ajv.errors!.map(
    ({ instancePath, message, params }) =>
      `${method} ${route} ${instancePath} ${message} ${params.additionalProperty ?? ''}`,
  );
}
