import type { FastifyInstance, InjectOptions } from 'fastify';

/** Calls `/api` with one bearer token. A `FormData` body goes as multipart. */
export function clientFor(app: FastifyInstance, token: string | null) {
  const send = async (
    method: InjectOptions['method'],
    path: string,
    payload?: any,
    headers: Record<string, string> = {},
  ) => {
    const authorization = token === null ? {} : { authorization: `Bearer ${token}` };
    const reply = await app.inject({ method, url: `/api${path}`, payload, headers: { ...authorization, ...headers } });
    const body: any = String(reply.headers['content-type']).includes('json') ? reply.json() : reply.body;
    return { status: reply.statusCode, headers: reply.headers, body, bytes: reply.rawPayload };
  };
  const withBody =
    (method: InjectOptions['method']) => (path: string, payload?: any, headers?: Record<string, string>) =>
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
