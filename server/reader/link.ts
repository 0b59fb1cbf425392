/** The address's part after `#`: the link's token, and optionally a `page` and words to `find`. */
export const hashParams = new URLSearchParams(location.hash.slice(1));

export const CONTENT_URL = '/api/linked-file/content';
export const headers = { authorization: `Bearer ${hashParams.get('link') ?? ''}` };

const TIMEOUT_MS = 15_000;

export class Refusal extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status}.`);
  }
}

/** Calls a route under `/api/linked-file`. */
export async function request<Body>(path: string, init: RequestInit = {}, timeoutMs = TIMEOUT_MS): Promise<Body> {
  const reply = await fetch(`/api/linked-file${path}`, {
    ...init,
    headers: { ...headers, ...init.headers },
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!reply.ok) throw new Refusal(reply.status);
  return (await reply.json()) as Body;
}
