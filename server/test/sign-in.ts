import { hash, randomBytes } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

export const ADA = { name: 'Ada Reyes', email: 'ada@example.com', password: 'correct horse' };

/** What the app makes up for one sign-in. */
export function newAuthorization(overrides: Record<string, string> = {}) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = {
    redirect_uri: 'warrantygarage://auth-callback',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
    state: 'state-1',
    ...overrides,
  };
  return {
    page: (name: string) => `/auth/${name}?${new URLSearchParams(query)}`,
    /** The body of `POST /auth/session`, given where the page redirected to. */
    exchange: (location: unknown) => ({
      code: new URL(String(location)).searchParams.get('code'),
      codeVerifier,
      redirectUri: query.redirect_uri,
    }),
  };
}

export const submitForm = (app: FastifyInstance, url: string, fields: Record<string, string>, remoteAddress?: string) =>
  app.inject({
    method: 'POST',
    url,
    remoteAddress,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });

/** Goes through a hosted page as the app does, and returns the session. */
export async function enterThrough(app: FastifyInstance, page: string, fields = ADA, overrides = {}) {
  const authorization = newAuthorization(overrides);
  const { headers } = await submitForm(app, authorization.page(page), fields);
  const payload = authorization.exchange(headers.location);
  return (await app.inject({ method: 'POST', url: '/api/auth/session', payload })).json();
}
