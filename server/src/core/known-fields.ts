import type { FieldError } from '@warranty-garage/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { Problem, refuseIfAny } from './problems';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The fields of an admin upload, which has no `body` schema. They may come as JSON or as a multipart form. */
    form?: z.ZodObject;
    /** The query parameters of an admin write that parses them itself. */
    query?: z.ZodObject;
    /** A reply that may be sent back as the body. A PUT or PATCH defaults to its own reply. */
    resource?: z.ZodObject;
  }
}

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Fields = Record<string, unknown>;

const MAX_REPORTED = 20;
const MAX_NAME_LENGTH = 100;
const NO_FIELDS = z.object({});

const jsonSchemas = new WeakMap<z.ZodType, JsonSchema>();

function jsonSchemaOf(declared: unknown): JsonSchema {
  const schema = declared instanceof z.ZodType ? declared : NO_FIELDS;
  const json = jsonSchemas.get(schema) ?? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  jsonSchemas.set(schema, json);
  return json;
}

const alternatives = (schema: JsonSchema): JsonSchema[] =>
  (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.flatMap(alternatives) ?? [schema];

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The keys, at any depth, that none of the schemas declares. */
function unknownFields(value: unknown, schemas: unknown[], path = ''): FieldError[] {
  if (typeof value !== 'object' || value === null) return [];
  const options = (schemas.filter(isFields) as JsonSchema[]).flatMap(alternatives);
  if (Array.isArray(value)) {
    const items = options.map((option) => option.items);
    return value.flatMap((item, at) => unknownFields(item, items, `${path}${at}.`));
  }
  const shapes = options.flatMap(({ properties }) => (properties ? [properties] : []));
  // A record takes any key, and a value of the wrong type is left to validation.
  if (shapes.length === 0) return [];
  const names = [...new Set(shapes.flatMap(Object.keys))];
  const message = `Unknown field. ${names.length > 0 ? `Use one of: ${names.join(', ')}.` : 'None is expected here.'}`;
  return Object.entries(value).flatMap(([name, item]) => {
    if (!names.includes(name)) return { field: path + name.slice(0, MAX_NAME_LENGTH), message };
    const declared = shapes.map((shape) => shape[name]);
    return unknownFields(item, declared, `${path}${name}.`);
  });
}

const refuseUnknown = (value: unknown, schema: JsonSchema) =>
  refuseIfAny(unknownFields(value, [schema]).slice(0, MAX_REPORTED));

function resourceOf({ method, routeOptions: { config, schema } }: FastifyRequest): Map<string, z.ZodType> {
  const reply = ['PUT', 'PATCH'].includes(method) && (schema?.response as Fields | undefined)?.[200];
  const resource = config.resource ?? reply;
  return new Map(Object.entries(resource instanceof z.ZodObject ? resource.shape : {}));
}

/** Drops the read-only fields of a reply that was sent back, and refuses any other field that the route doesn't take. */
export function knownFields(request: FastifyRequest, sent: Fields): Fields {
  const { config, schema } = request.routeOptions;
  const body = jsonSchemaOf(config.form ?? schema?.body);
  const resource = resourceOf(request);
  // The type is compared too: `product: "Gold"` was typed, not sent back.
  const isReadOnly = ([name, value]: [string, unknown]) =>
    !body.properties?.[name] && resource.get(name)?.safeParse(value).success;
  const fields = Object.fromEntries(Object.entries(sent).filter((field) => !isReadOnly(field)));
  refuseUnknown(fields, body);
  return fields;
}

/** Runs before every admin route, so that no write ignores a misspelled field. `withUpload` checks a form's parts. */
export async function refuseUnknownFields(request: FastifyRequest): Promise<void> {
  if (request.method === 'GET' || request.method === 'HEAD') return;
  const { config, schema } = request.routeOptions;
  refuseUnknown(request.query, jsonSchemaOf(config.query ?? schema?.querystring));
  if (request.isMultipart() && !config.form) throw new Problem(415, 'unsupported_type', 'Send JSON, not a form.');
  if (isFields(request.body)) request.body = knownFields(request, request.body);
}
