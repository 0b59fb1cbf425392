import type { Network, PostReply, PostRequest } from './phone';

const page = (status: number, retryAfter: string | null = null): PostReply => ({ status, body: '<html>', retryAfter });

export const problem = (status: number, retryAfter: string | null = null): PostReply => ({
  status,
  body: { type: 'about:blank', title: 'Error', status, code: 'error', detail: 'Try again.' },
  retryAfter,
});

interface Chance {
  /** True one time in `odds`, and counted under `name` when it is. */
  strikes(name: string, odds: number): boolean;
}

/** Spoils about four requests in ten, each in one of the ways that real networks and servers do. */
export function badNetwork(server: Network, { strikes }: Chance) {
  const delayed: PostRequest[] = [];
  const lose = () => Promise.reject(new Error('Network Error'));
  /** A request that the phone gave up on reaches the server at the same moment as a later one. */
  const releaseDelayed = () => Promise.all(delayed.splice(0).map(server));

  const network: Network = async (request) => {
    if (strikes('dropped requests', 14)) return lose();
    if (strikes('5xx before the server', 20)) return page(502);
    if (strikes('429', 25)) return problem(429, '30');
    if (strikes('sign-in portals', 30)) return page(200);
    if (strikes('delayed requests', 20)) {
      delayed.push(request);
      return lose();
    }
    const [reply] = await Promise.all([server(request), releaseDelayed()]);
    if (strikes('lost replies', 10)) return lose();
    return strikes('5xx after the work', 20) ? problem(500) : reply;
  };
  return { network, releaseDelayed };
}
