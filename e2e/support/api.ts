import { hash, randomBytes, randomUUID } from 'node:crypto';

/** Calls `/api` with one bearer token, gives the reply's body, and throws on a refusal. `FormData` goes as multipart. */
export function apiClient(serverUrl: string, token?: string) {
  const call =
    (method: string) =>
    async (path: string, body?: any, headers: Record<string, string> = {}): Promise<any> => {
      const json = body !== undefined && !(body instanceof FormData);
      const reply = await fetch(`${serverUrl}/api${path}`, {
        method,
        body: json ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(json && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
      return reply.headers.get('content-type')?.includes('json') ? reply.json() : Buffer.from(await reply.arrayBuffer());
    };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

export type ApiClient = ReturnType<typeof apiClient>;

export const newCredentials = (name = 'Dana Reyes') => ({
  name,
  email: `${randomUUID().slice(0, 8)}@example.com`,
  password: 'a long enough password',
});

const A_CAR = { type: 'vehicle', vin: '1HGCM82633A004352', nickname: 'Daily', year: 2024, make: 'Honda', model: 'Accord' };

/** Makes an account by posting the real create-account page. It uses miles and psi. */
export async function createOwner(serverUrl: string, name?: string) {
  const credentials = newCredentials(name);
  const codeVerifier = randomBytes(32).toString('hex');
  const redirectUri = `${serverUrl}/auth-callback`;
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
    state: randomUUID(),
    distanceUnit: 'mi',
    pressureUnit: 'psi',
  });
  const page = await fetch(`${serverUrl}/auth/create-account?${query}`, {
    method: 'POST',
    body: new URLSearchParams(credentials),
    redirect: 'manual',
  });
  if (page.status !== 303) throw new Error(`The create-account page answered ${page.status}.`);
  const code = new URL(page.headers.get('location')!).searchParams.get('code');
  const { token, user } = await apiClient(serverUrl).post('/auth/session', { code, codeVerifier, redirectUri });
  const api = apiClient(serverUrl, token);
  return {
    ...api,
    credentials,
    token,
    user,
    addAsset: (changes: object = {}) => api.post('/assets', { ...A_CAR, ...changes }),
  };
}

export type Owner = Awaited<ReturnType<typeof createOwner>>;

/** A browser's storage as the app leaves it after this owner signs in. */
export const signedInState = (origin: string, { token, user }: Pick<Owner, 'token' | 'user'>) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: 'session-token', value: token },
        { name: 'device/user', value: JSON.stringify(user) },
      ],
    },
  ],
});
