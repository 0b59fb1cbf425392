import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@warranty-garage/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createApi } from '../../../mobile/src/services/api/http';
import type { Client } from '../../../server/test/client';
import { everyRow, furnish, type Garage } from '../../../server/test/furnished';
import { bookmarkIn, publishManual } from '../../../server/test/manuals';
import { ACCOUNT_CALLS, type Call, methodOf, RECORD_CALLS } from '../../../server/test/owner-calls';
import { addAsset } from '../../../server/test/owners';
import { serverWithCars } from '../../../server/test/readings';

type Server = Awaited<ReturnType<typeof serverWithCars>>;

/** A repeat may add rows to these: counters, jobs that are safe to run twice, and links that expire. */
const BOOKKEEPING = ['throttles', 'providerRation', 'newFiles', 'outbox', 'fileLinks'];

/** The writes whose call in `owner-calls.ts` changes nothing on a furnished garage. */
const SET_UPS: Record<string, (server: Server, owner: Client, garage: Garage) => Promise<Call | void>> = {
  'POST /assets/:id/connect/finish': async (server, owner, { asset }) => [
    `/assets/${asset.id}/connect/finish`,
    await server.appQuery(await server.consent(owner, asset.id)),
  ],
  'DELETE /assets/:id/connect': async (server, owner, { asset }) => void (await server.connect(owner, asset.id)),
  'PUT /assets/:id/manuals/:manualId': async ({ admin }, _owner, { asset }) => [
    `/assets/${asset.id}/manuals/${(await publishManual(admin, { yearFrom: 2018, yearTo: 2018 })).id}`,
  ],
  'PATCH /manual-places': async (_server, _owner, { document }) => [
    '/manual-places',
    { places: [bookmarkIn(document)] },
  ],
  'POST /contracts/link': async (_server, owner, { contract }) =>
    void (await owner.delete(`/contracts/${contract.id}/link`)),
};

/** Copies that arrive together and whose replies are lost, then the waits before each retry. */
const faults = fc.record({
  copies: fc.integer({ min: 2, max: 3 }),
  waits: fc.array(fc.integer({ min: 0, max: 5 * MINUTE_MS }), { minLength: 1, maxLength: 2 }),
});

/** Sends one write through the app's own API client, and gives what the app would tell the owner. */
function sender(owner: Client, route: string, [path, body]: Call) {
  const method = methodOf(route);
  const key = { 'idempotency-key': randomUUID() };
  const api = createApi({
    baseURL: '',
    token: () => undefined,
    async adapter(config) {
      const { status, headers, body: data } = await owner.send(method, path, body, key);
      return { status, statusText: '', headers, data, config };
    },
  });
  return () =>
    api[method.toLowerCase()](path).then(
      () => 'done',
      // A 401 signs the phone out, which is what this write asked for.
      ({ status, code }) => (route === 'DELETE /auth/session' && status === 401 ? 'done' : code),
    );
}

async function prepareWrite(server: Server, route: string) {
  // Refills the provider's rate limit.
  server.advance(10 * MINUTE_MS);
  const owner = await server.newOwner();
  const garage = await furnish(server.admin, owner);
  const call =
    (await SET_UPS[route]?.(server, owner, garage)) ?? RECORD_CALLS[route]?.(garage, garage)[0] ?? ACCOUNT_CALLS[route];
  if (!call) throw new Error(`Add ${route} to server/test/owner-calls.ts.`);

  const before = await everyRow(server.ctx, BOOKKEEPING);
  const onAsset = ['documents', 'odometer-history'].map((list) => `/assets/${garage.asset.id}/${list}`);
  return {
    send: sender(owner, route, call),
    async addedRows() {
      const tables = Object.entries(await everyRow(server.ctx, BOOKKEEPING));
      return Object.fromEntries(tables.map(([table, rows]) => [table, rows.length - before[table]!.length]));
    },
    /** What the owner sees, apart from times and request ids. */
    async view() {
      const replies = await Promise.all(
        ['/me', '/assets', '/contracts', '/claims', ...onAsset].map((path) => owner.get(path)),
      );
      return replies.map(({ status, bytes }) => (status === 200 ? String(bytes).replaceAll(/T[\d:.]+Z/g, '') : status));
    },
  };
}

test('every owner’s write, repeated and with its reply lost, is done once and reported as done', async () => {
  const server = await serverWithCars();
  // Jobs would add rows at times of their own.
  await server.background.stop();
  const writes = server.routes
    .filter(({ audience, method }) => audience === 'owner' && !['GET', 'HEAD'].includes(method))
    .map(({ method, url }) => `${method} ${url.replace(/^\/api/, '')}`);
  const schedules = fc.sample(faults, writes.length);
  expect(writes).toContain('POST /assets');

  for (const [index, route] of writes.entries()) {
    const control = await prepareWrite(server, route);
    expect.soft(await control.send(), `${route}, sent once`).toBe('done');
    const addedOnce = await control.addedRows();

    const { copies, waits } = schedules[index]!;
    const write = await prepareWrite(server, route);
    const outcomes = await Promise.all(Array.from({ length: copies }, write.send));
    // A copy that meets the provider's rate limit is told to retry, which is true.
    expect.soft(new Set(outcomes.filter((code) => code !== 'provider_unavailable')), route).toEqual(new Set(['done']));
    const view = await write.view();
    for (const wait of waits) {
      server.advance(wait);
      expect.soft(await write.send(), `${route}, retried`).toBe('done');
    }
    expect.soft(await write.addedRows(), `${route}, rows added`).toEqual(addedOnce);
    expect.soft(await write.view(), `${route}, after its retries`).toEqual(view);
  }
});

test('a refused link to a car gives the same reason when its reply is lost', async () => {
  const server = await serverWithCars();
  const { car } = await server.connectedAsset();
  const owner = await server.newOwner();
  const { id } = await addAsset(owner);
  const callback = new URL(await server.consent(owner, id));
  callback.searchParams.set('user_id', car.userId);
  const send = sender(owner, 'POST', [`/assets/${id}/connect/finish`, await server.appQuery(callback.href)]);
  expect([await send(), await send()]).toEqual(['connect_unconfirmed', 'connect_unconfirmed']);
});
