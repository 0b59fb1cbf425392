import { randomUUID } from 'node:crypto';

import { clientFor, request } from '../../server/test/client';
import { ADA, newAuthorization } from '../../server/test/sign-in';

export const newCredentials = () => ({ ...ADA, email: `${randomUUID().slice(0, 8)}@example.com` });

/** Makes an account, in miles and psi, by posting the real create-account page. Gives its API client. */
export async function createOwner(serverUrl: string) {
  const credentials = newCredentials();
  const authorization = newAuthorization({ distanceUnit: 'mi', pressureUnit: 'psi' });
  const page = await request(serverUrl, 'POST', authorization.page('create-account'), new URLSearchParams(credentials));
  const { body } = await clientFor(serverUrl, null).post(
    '/auth/session',
    authorization.exchange(page.headers.location),
  );
  return { ...clientFor(serverUrl, body.token), id: body.user.id as string, user: body.user, credentials };
}

export type Owner = Awaited<ReturnType<typeof createOwner>>;

/** A browser's storage as the app leaves it after this owner signs in. */
export const signedInState = (origin: string, { token, user }: Pick<Owner, 'token' | 'user'>) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: 'session-token', value: token! },
        { name: 'device/user', value: JSON.stringify(user) },
      ],
    },
  ],
});
