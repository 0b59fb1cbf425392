import { newMockXhr } from 'mock-xmlhttprequest';

import { replyFaults } from './reply-check';

export interface SeenRequest {
  method: string;
  /** Without `/api` or the query. */
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: any;
}

class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export const reply = (status: number, body?: unknown, headers?: Record<string, string>) =>
  new Reply(status, body, headers);

export const problem = (status: number, code: string, detail: string, errors?: { field: string; message: string }[]) =>
  reply(status, { type: 'about:blank', title: code, status, code, detail, errors });

/** A body to send with a 200, a `reply` or `problem`, undefined for a 204, or a function that gives one of those. */
export type Answer = ((request: SeenRequest) => unknown) | object | undefined;

let routes: [string, Answer][] = [];
let seen: SeenRequest[] = [];

const matches = (route: string, { method, path }: SeenRequest) =>
  new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);

/** Answers the app at the HTTP boundary. Routes read like `GET /assets/:id/reading`, and the latest one wins. */
export const server = {
  reachable: true,
  /** How the replies so far differ from the real server's schemas. Any fails the test. */
  faults: new Set<string>(),
  on(route: string, answer: Answer) {
    routes.unshift([route, answer]);
  },
  /** Answers only where a test has not. */
  byDefault(route: string, answer: Answer) {
    routes.push([route, answer]);
  },
  requests: (route: string) => seen.filter((request) => matches(route, request)),
  reset() {
    server.reachable = true;
    routes = [['HEAD /health/live', undefined]];
    seen = [];
    server.faults.clear();
  },
};

async function answer(request: SeenRequest): Promise<Reply> {
  const route = routes.find(([candidate]) => matches(candidate, request));
  if (!route) return problem(405, 'no_answer', `No answer is set for ${request.method} ${request.path}.`);
  const result = typeof route[1] === 'function' ? await route[1](request) : route[1];
  return result instanceof Reply ? result : reply(result === undefined ? 204 : 200, result);
}

const Xhr = newMockXhr();
Xhr.onSend = async (xhr) => {
  if (!server.reachable) return xhr.setNetworkError();
  const url = new URL(xhr.url);
  const request = {
    method: xhr.method,
    path: url.pathname.replace(/^\/api/, ''),
    query: Object.fromEntries(url.searchParams),
    headers: xhr.requestHeaders.getHash(),
    body: typeof xhr.body === 'string' ? JSON.parse(xhr.body) : xhr.body,
  };
  seen.push(request);
  const { status, body, headers } = await answer(request);
  if (status < 300 && typeof body !== 'string')
    replyFaults(request.method, request.path, body).forEach((fault) => server.faults.add(fault));
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  xhr.respond(status, { 'content-type': 'application/json', ...headers }, text);
};
globalThis.XMLHttpRequest = Xhr as any;
