import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { AxiosError, type AxiosAdapter } from 'axios';

import { createApi } from '../../mobile/src/services/api/http';
import type { Acknowledgement, QueuePorts } from '../../mobile/src/services/sync/ports';
import { createQueue } from '../../mobile/src/services/sync/queue';
import { TEST_START } from '../../server/test/harness';

export interface PostRequest {
  path: string;
  body: string | FormData;
  key: string;
}

/** A body that is text is an HTML page. */
export interface PostReply {
  status: number;
  body: unknown;
  retryAfter: string | null;
}

export type Network = (request: PostRequest) => Promise<PostReply>;

/** Real HTTP, as the account that `token` gives at the time. */
export const httpNetwork =
  (origin: string, token: () => string | null): Network =>
  async ({ path, body, key }) => {
    const headers = { authorization: `Bearer ${token()}`, 'idempotency-key': key };
    const type = typeof body === 'string' && { 'content-type': 'application/json' };
    const reply = await fetch(`${origin}/api${path}`, { method: 'POST', headers: { ...headers, ...type }, body });
    return { status: reply.status, body: await reply.json(), retryAfter: reply.headers.get('retry-after') };
  };

/** Puts the app's own API client on top of a network. */
function postOver(network: Network) {
  const adapter: AxiosAdapter = async (config) => {
    const request = { path: config.url!, body: config.data, key: String(config.headers['Idempotency-Key']) };
    const aborted = once(config.signal as AbortSignal, 'abort').then(() => Promise.reject(new Error('Aborted')));
    const { status, body, retryAfter } = await Promise.race([network(request), aborted]).catch((error) => {
      throw AxiosError.from(error);
    });
    const type = typeof body === 'string' ? 'text/html' : 'application/json';
    const headers = { 'content-type': type, ...(retryAfter && { 'retry-after': retryAfter }) };
    return { status, statusText: '', data: body, headers, config };
  };
  return createApi({ baseURL: '', adapter, token: () => undefined }).post;
}

const never = new Promise<never>(() => {});

/** A phone around the real queue. Its disk and clock outlive each run of the app. */
export function testPhone(network: Network) {
  const disk = { records: new Map<string, string>(), files: new Map<string, Uint8Array>() };
  const gallery = new Map<string, Uint8Array>();
  const timers = new Set<{ at: number; run: () => void }>();
  const busy = new Set<Promise<unknown>>();
  let time = Date.parse(TEST_START);

  function launch() {
    let alive = true;

    /** A killed app does nothing more and hears nothing more, though a request that has left still arrives. */
    const step =
      <Args extends unknown[], Result>(name: string, work: (...args: Args) => Result | Promise<Result>) =>
      async (...args: Args): Promise<Result> => {
        if (alive) phone.onStep(`before ${name}`, app);
        if (!alive) return never;
        const result = Promise.resolve().then(() => work(...args));
        busy.add(result);
        await Promise.allSettled([result]);
        busy.delete(result);
        if (alive) phone.onStep(`after ${name}`, app);
        return alive ? result : never;
      };

    function store<Value>(place: Map<string, Value>, id: string, value: Value) {
      if (phone.isDiskFull()) throw new Error('No space left on device');
      place.set(id, value);
    }

    const ports: QueuePorts = {
      records: {
        readAll: step('listing records', () => [...disk.records.values()]),
        read: step('reading a record', (id) => disk.records.get(id) ?? null),
        write: step('writing a record', (id, json) => store(disk.records, id, json)),
        remove: step('removing a record', (id) => void disk.records.delete(id)),
      },
      files: {
        keep: step('keeping a file', (id, uri) => store(disk.files, id, gallery.get(uri)!)),
        formPart: step('reading a file', ({ id }) =>
          disk.files.has(id) ? new Blob([new Uint8Array(disk.files.get(id)!)]) : null,
        ),
        remove: step('removing a file', (id) => void disk.files.delete(id)),
        list: step('listing files', () => [...disk.files.keys()]),
      },
      post: (path, body, config) =>
        step(body instanceof FormData ? 'an upload' : 'a request', postOver(phone.network))(path, body, config) as any,
      isOnline: () => phone.online,
      now: () => time + phone.clockErrorMs,
      setTimer(run, ms) {
        const timer = { at: time + ms, run };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
      random: () => 1,
      newId: randomUUID,
    };

    const queue = createQueue(ports);
    const app = {
      ...queue,
      isAlive: () => alive,
      entries: () => queue.getSnapshot().entries,
      kill: () => void (alive = false),
      signOut: () => {},
    };
    app.signOut = queue.open(step('updating the screen', (reply) => void phone.acknowledged.push(reply)));
    return app;
  }

  const phone = {
    disk,
    network,
    online: true,
    /** Setting the clock moves no timer. */
    clockErrorMs: 0,
    acknowledged: [] as Acknowledgement[],
    isDiskFull: () => false,
    onStep: (() => {}) as (name: string, app: { kill(): void }) => void,
    launch,

    /** A file as a picker hands it over. */
    pick(bytes: Uint8Array, name = 'photo.jpg', mimeType = 'image/jpeg') {
      const uri = randomUUID();
      gallery.set(uri, bytes);
      return { uri, name, mimeType, sizeBytes: bytes.length };
    },

    /** Resolves once nothing more happens without the clock moving. */
    async settle() {
      for (await setImmediate(); busy.size > 0; await setImmediate()) await Promise.allSettled(busy);
    },

    async advance(ms: number) {
      time += ms;
      for (const timer of [...timers]) if (timer.at <= time && timers.delete(timer)) timer.run();
      await phone.settle();
    },
  };
  return phone;
}

export type Phone = ReturnType<typeof testPhone>;
export type App = ReturnType<Phone['launch']>;
