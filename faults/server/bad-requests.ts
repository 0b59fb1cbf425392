import fc from 'fast-check';

import type { Client } from '../../server/test/client';
import { furnish, type Garage } from '../../server/test/furnished';
import type { TestServer } from '../../server/test/harness';
import { ACCOUNT_CALLS, type Call, methodOf, RECORD_CALLS } from '../../server/test/owner-calls';
import { adminCalls } from './admin-calls';

const AWKWARD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '../..', "'; drop table users; --", '__proto__', 'constructor', '😀', 'İ'],
  ...['0000-00-00', '2027-02-30', '9999-12-31', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1e999', '-1'],
  ...['x'.repeat(900), 'ß'.repeat(100), 'http://', 'https://[', 'javascript:x', 'a\r\nb'],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 0.001, 2 ** 31, 2 ** 53, 1e308, -1e308, 1e-320, 9_999_999];

const text = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD_TEXT), weight: 3 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const anyValue = fc.oneof(
  text,
  text,
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
  fc.array(text, { maxLength: 3 }),
);

/** A value that mostly follows a JSON schema, so that it gets past the first check. */
function near(schema: any): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(near));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'array') return fc.array(near(schema.items ?? {}), { maxLength: 3 });
  if (schema.type === 'string') return text;
  if (schema.type === 'number' || schema.type === 'integer') return fc.constantFrom(...AWKWARD_NUMBERS);
  if (!schema.properties) return anyValue;
  const fields = Object.entries(schema.properties).map(([name, field]) => [name, near(field)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [], noNullPrototype: true });
}

/** A good body with one field spoiled reaches the deepest code. */
function badBodies(good: object | undefined, schema: any): fc.Arbitrary<unknown> {
  const goodFields = good instanceof FormData ? Object.fromEntries(good) : { ...good };
  const names = Object.keys({ other: null, ...schema?.properties, ...goodFields });
  const oneSpoiled = fc
    .constantFrom(...names)
    .chain((name) =>
      fc.oneof(near(schema?.properties?.[name] ?? {}), anyValue).map((value) => ({ ...goodFields, [name]: value })),
    );
  if (!(good instanceof FormData)) {
    return fc
      .oneof({ arbitrary: oneSpoiled, weight: 6 }, near(schema ?? {}), anyValue)
      .map((body) => JSON.stringify(body));
  }
  const signature = fc.constantFrom(
    '',
    '%PDF-',
    '\xff\xd8\xff\xe0',
    '\x89PNG\r\n\x1a\n',
    'PK\x03\x04',
    '\0\0\0\x18ftypheic',
    'a,b\n"',
  );
  const damaged = fc.tuple(signature, fc.uint8Array({ maxLength: 200, size: 'max' })).map(([start, rest]) => ({
    ...goodFields,
    file: new Blob([Buffer.from(start, 'latin1'), rest]),
  }));
  return fc.oneof(oneSpoiled, damaged).map((fields) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
      form.set(name, value instanceof Blob ? value : JSON.stringify(value).replace(/^"(.*)"$/, () => value as string));
    return form;
  });
}

const inUrl = (value: string) => encodeURIComponent(value.toWellFormed());

/** The good path, with one of its parameters or its query spoiled. */
function badPaths(template: string, good: string, queryNames: string[]): fc.Arbitrary<string> {
  const withParameter = template
    .split('/')
    .flatMap((part, at) =>
      part.startsWith(':') ? [text.map((value) => good.split('/').with(at, inUrl(value)).join('/'))] : [],
    );
  const withQuery = queryNames.map((name) => text.map((value) => `${good}?${name}=${inUrl(value)}`));
  return fc.oneof(...withParameter, ...withQuery, fc.constant(`${good}?state=a&state=b&limit=%&a[b]=c`));
}

const badHeaders = fc.record(
  {
    'idempotency-key': fc.constantFrom('', 'k'.repeat(5000), 'claim', 'é'),
    range: fc.constantFrom('bytes=9-1', 'bytes=99999999-', 'bytes=-0', 'bytes=0-1,4-5', 'pages=1'),
    'content-type': fc.constantFrom(
      'text/plain',
      'application/xml',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      ';',
    ),
  },
  { requiredKeys: [] },
);

function goodCall(route: string, garage: Garage): Call {
  const known = RECORD_CALLS[route]?.(garage, garage)[0] ?? ACCOUNT_CALLS[route] ?? adminCalls(garage)[route];
  return known ?? [route.split(' ')[1]!.replaceAll(/:\w+/g, 'any')];
}

/** Every operation of the OpenAPI document, as `METHOD /path/:parameter`. */
async function operations(client: Client): Promise<[string, any][]> {
  const { paths } = (await client.get('/docs/json')).body;
  return Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]): [string, any] => [
      `${method.toUpperCase()} ${path.replace('/api', '').replaceAll(/\{(\w+)\}/g, ':$1')}`,
      operation,
    ]),
  );
}

function badRequests(route: string, operation: any, garage: Garage) {
  const [path, good] = goodCall(route, garage);
  const queryNames = (operation.parameters ?? []).filter((one: any) => one.in === 'query').map((one: any) => one.name);
  const headers = good instanceof FormData ? {} : { 'content-type': 'application/json' };
  const body = good instanceof FormData ? good : JSON.stringify(good ?? {});
  const sent = route.startsWith('GET') ? { path, headers: {}, body: undefined } : { path, headers, body };
  const schema = operation.requestBody?.content?.['application/json']?.schema;
  return fc.oneof(
    { arbitrary: badPaths(route.split(' ')[1]!, path, queryNames).map((bad) => ({ ...sent, path: bad })), weight: 2 },
    badHeaders.map((bad) => ({ ...sent, headers: { ...sent.headers, ...bad } })),
    { arbitrary: badBodies(good, schema).map((bad) => ({ ...sent, body: bad })), weight: sent.body ? 6 : 0 },
  );
}

/** Sends `count` generated requests to each route, and describes the first of each route's that got a 5xx. */
export async function serverErrors({ admin, anonymous, newOwner }: TestServer, count: number) {
  const failures: string[] = [];
  let owner = await newOwner();
  let garage = await furnish(admin, owner);
  const routes = await operations(anonymous);

  for (const [route, operation] of routes) {
    const caller = route.includes(' /admin/') ? admin : owner;
    for (const { path, body, headers } of fc.sample(badRequests(route, operation, garage), count)) {
      const reply = await caller.send(methodOf(route), path, body, headers);
      if (reply.status < 500) continue;
      failures.push(
        `${methodOf(route)} ${path} ${JSON.stringify([headers, body instanceof FormData ? [...body] : body])}`,
      );
      break;
    }
    if (!/^DELETE|\/(cancel|release|transfer)$|^PUT \/admin\/contracts/.test(route)) continue;
    owner = await newOwner();
    garage = await furnish(admin, owner);
  }
  return { routes: routes.length, failures };
}
