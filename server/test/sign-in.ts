import { hash, randomBytes } from 'node:crypto';

import { request, type Target } from './client';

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

/** `from` is the caller's address, as a trusted proxy would pass it on. */
export const submitForm = (target: Target, url: string, fields: Record<string, string>, from?: string) =>
  request(target, 'POST', url, new URLSearchParams(fields).toString(), {
    'content-type': 'application/x-www-form-urlencoded',
    ...(from && { 'x-forwarded-for': from }),
  });

export const resetTokenOf = (link: string) => new URLSearchParams(new URL(link).hash.slice(1)).get('token')!;

/** Goes through a hosted page as the app does, and returns the session. */
export async function enterThrough(target: Target, page: string, fields = ADA, overrides = {}) {
  const authorization = newAuthorization(overrides);
  const { headers } = await submitForm(target, authorization.page(page), fields);
  return (await request(target, 'POST', '/api/auth/session', authorization.exchange(headers.location))).body;
}
