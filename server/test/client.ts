import type { FastifyInstance, InjectOptions } from 'fastify';

type Method = InjectOptions['method'];

/** An application in this process, or the address of a running server, or a function that picks one each time. */
export type Target = FastifyInstance | string | (() => string);

async function overHttp(url: string, method: Method, payload: any, headers: Record<string, string>) {
  const isJson = payload?.constructor === Object || Array.isArray(payload);
  const reply = await fetch(url, {
    method,
    headers: isJson ? { 'content-type': 'application/json', ...headers } : headers,
    body: isJson ? JSON.stringify(payload) : payload,
    redirect: 'manual',
  });
  const rawPayload = Buffer.from(await reply.arrayBuffer());
  return { statusCode: reply.status, headers: Object.fromEntries(reply.headers), rawPayload };
}

export async function request(
  target: Target,
  method: Method,
  url: string,
  payload?: any,
  headers: Record<string, string> = {},
) {
  const server = typeof target === 'function' ? target() : target;
  const reply =
    typeof server === 'string'
      ? await overHttp(server + url, method, payload, headers)
      : await server.inject({ method, url, payload, headers });
  const text = reply.rawPayload.toString();
  const body: any = text && String(reply.headers['content-type']).includes('json') ? JSON.parse(text) : text;
  return { status: reply.statusCode, headers: reply.headers, body, bytes: reply.rawPayload };
}

/** Calls `/api` with one bearer token. A `FormData` body goes as multipart. */
export function clientFor(target: Target, token: string | null) {
  const authorization = token === null ? undefined : { authorization: `Bearer ${token}` };
  const send = (method: Method, path: string, payload?: any, headers?: Record<string, string>) =>
    request(target, method, `/api${path}`, payload, { ...authorization, ...headers });
  const withBody = (method: Method) => (path: string, payload?: any, headers?: Record<string, string>) =>
    send(method, path, payload, headers);
  return {
    token,
    send,
    get: (path: string, headers?: Record<string, string>) => send('GET', path, undefined, headers),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
  };
}

export type Client = ReturnType<typeof clientFor>;
