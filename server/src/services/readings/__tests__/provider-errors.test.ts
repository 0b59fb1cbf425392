import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import { expect, test, vi } from 'vitest';

import { errorsBody } from '../../../../sandbox/readings/wire';
import { serverWithCars } from '../../../../test/readings';
import { detachedCalls } from '../provider';

const FAULTS: [number, string, (string | null)[], string, string | undefined][] = [
  [400, 'CONNECTED_SERVICES_ACCOUNT', ['AUTHENTICATION_FAILED'], 'revoked', undefined],
  [
    400,
    'CONNECTED_SERVICES_ACCOUNT',
    ['ACCOUNT_ISSUE', 'SUBSCRIPTION', 'VEHICLE_MISSING', 'NO_VEHICLES'],
    'error',
    'maker_account',
  ],
  [400, 'VALIDATION', ['MISSING_PARAMETER'], 'active', 'provider'],
  [401, 'AUTHENTICATION', [null], 'active', 'provider'],
  [403, 'PERMISSION', [null], 'active', 'provider'],
  [404, 'RESOURCE_NOT_FOUND', [null], 'active', 'provider'],
  [409, 'VEHICLE_STATE', ['ASLEEP', 'UNREACHABLE'], 'active', 'asleep'],
  [409, 'VEHICLE_STATE', ['REMOTE_ACCESS_DISABLED'], 'error', 'remote_access_off'],
  [429, 'RATE_LIMIT', ['VEHICLE', 'SMARTCAR_API'], 'active', 'provider'],
  [
    430,
    'BILLING',
    ['VEHICLE_REQUEST_LIMIT', 'VEHICLE_LIMIT', 'INVALID_PLAN', 'ACCOUNT_SUSPENDED'],
    'active',
    'provider',
  ],
  [500, 'SERVER', ['INTERNAL'], 'active', 'provider'],
  [
    501,
    'COMPATIBILITY',
    ['VEHICLE_NOT_CAPABLE', 'SMARTCAR_NOT_CAPABLE', 'MAKE_NOT_COMPATIBLE'],
    'error',
    'unsupported',
  ],
  [
    502,
    'UPSTREAM',
    ['NO_RESPONSE', 'INVALID_DATA', 'KNOWN_ISSUE', 'UNKNOWN_ISSUE', 'RATE_LIMIT'],
    'active',
    'provider',
  ],
];

async function connected() {
  const server = await serverWithCars();
  const alerts = vi.spyOn(server.ctx.log, 'error').mockImplementation(() => {});
  const fail = (status: number, type: string, code: string | null, headers = {}) =>
    server.answers.set('/signals', (_request, reply) =>
      reply.status(status).headers(headers).send(errorsBody({ status, type, code })),
    );
  const reads = () => server.calls.filter(({ call }) => call.endsWith('/signals')).length;
  return { server, alerts, fail, reads, ...(await server.connectedAsset()) };
}

test.each(FAULTS)(
  '%i %s %j keeps the last values, as %s with trouble %s',
  async (http, type, codes, status, trouble) => {
    const { server, alerts, fail, pull, report, reading } = await connected();
    for (const code of codes) {
      fail(http, type, code);
      server.advance(HOUR_MS);
      const failed = await pull();
      expect([failed.status, failed.trouble, failed.fuelPct]).toEqual([status, trouble, 48]);

      await report({ fuelPct: 48 });
      const recovered = await reading();
      expect([recovered.status, recovered.trouble]).toEqual(['active', undefined]);
    }
    expect(alerts).toHaveBeenCalledTimes(type === 'BILLING' ? codes.length : 0);
  },
);

test.each([401, 403, 404])('%i means revoked once the provider no longer lists the car', async (http) => {
  const { server, car, fail, pull } = await connected();
  await server.simulation.fleet.save({ ...car, linked: false });
  fail(http, 'ANY', null);
  expect((await pull()).status).toBe('revoked');
});

test('the application token is kept for its hour, and renewed once on a 401', async () => {
  const { server, pull } = await connected();
  const tokens = () => server.calls.filter(({ call }) => call.endsWith('/token')).length;
  await pull();
  expect(tokens()).toBe(1);

  server.answers.set('/signals', (_request, reply) => {
    server.answers.clear();
    return reply.status(401).send();
  });
  expect((await pull()).trouble).toBeUndefined();
  expect(tokens()).toBe(2);

  server.advance(HOUR_MS);
  await pull();
  expect([tokens(), server.calls.filter(({ status }) => status === 401).length]).toEqual([3, 1]);
});

test.each([
  [400, 'invalid_request'],
  [401, 'invalid_client'],
])('a token refused with %i %s alerts the operator, and never asks the owner to reconnect', async (status, error) => {
  const { server, alerts, pull } = await connected();
  server.advance(HOUR_MS);
  server.answers.set('/token', (_request, reply) => reply.status(status).send({ error }));
  expect(await pull()).toMatchObject({ status: 'active', trouble: 'provider' });
  expect(alerts).toHaveBeenCalledOnce();
});

test('a car is left alone for as long as Retry-After says', async () => {
  const { server, fail, pull, reads } = await connected();
  fail(429, 'RATE_LIMIT', 'VEHICLE', { 'retry-after': '600' });
  await pull();
  const before = reads();
  await pull();
  expect(reads()).toBe(before);
  server.advance(10 * MINUTE_MS);
  await pull();
  expect(reads()).toBe(before + 1);
});

test('the application’s 429 pauses reads of every car', async () => {
  const { server, fail, pull, reads } = await connected();
  const other = await server.connectedAsset();
  fail(429, 'RATE_LIMIT', 'SMARTCAR_API');
  await pull();
  const before = reads();
  await other.pull();
  expect(reads()).toBe(before);
});

test.each([
  ['a page that is not JSON', (reply: any) => reply.type('text/html').send('<h1>Maintenance</h1>')],
  ['a dropped connection', (reply: any) => reply.hijack().raw.destroy()],
])('%s keeps the last values', async (_name, answer) => {
  const { server, pull } = await connected();
  server.answers.set('/signals', (_request, reply) => answer(reply));
  expect(await pull()).toMatchObject({ status: 'active', trouble: 'provider', fuelPct: 48 });
});

test('a provider that hangs holds up neither a poll nor a pull, and its late answer still lands', async () => {
  const { server, owner, id, car, reading } = await connected();
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  server.answers.set('/signals', () => held);
  await server.simulation.fleet.save({ ...car, subscribed: false });
  await server.simulation.report(car.id, () => ({ fuelPct: 9 }));

  const pulled = await owner.post(`/assets/${id}/reading/refresh`);
  expect([pulled.body.fuelPct, (await reading()).fuelPct]).toEqual([48, 48]);
  answer();
  await detachedCalls(server.ctx);
  expect((await reading()).fuelPct).toBe(9);
});
