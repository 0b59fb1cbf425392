import { createHmac } from 'node:crypto';

import { expect, test } from 'vitest';

import { reporting } from '../../../../sandbox/readings/car';
import { FAULTS } from '../../../../sandbox/readings/simulation';
import { errorEvent, stateEvent } from '../../../../sandbox/readings/wire';
import { serverWithCars } from '../../../../test/readings';

async function connected() {
  const server = await serverWithCars();
  const asset = await server.connectedAsset();
  const moment = () => (server.advance(1000), server.ctx.now());
  return {
    ...asset,
    server,
    moment,
    deliver: server.simulation.deliver,
    fuelEvent: (fuelPct: number, at = moment()) => stateEvent(reporting(asset.car, { fuelPct }, at), at),
    hmac: (text: string) => createHmac('sha256', server.simulation.keys.managementToken).update(text).digest('hex'),
    post: (body: string, headers = {}) =>
      server.anonymous.post('/webhooks/smartcar', body, { 'content-type': 'application/json', ...headers }),
  };
}

test('an event counts only with the signature of its exact bytes', async () => {
  const { fuelEvent, hmac, post, reading } = await connected();
  const body = JSON.stringify(fuelEvent(11), null, 1);
  for (const headers of [{}, { 'sc-signature': 'short' }, { 'sc-signature': hmac(`${body} `) }]) {
    expect((await post(body, headers)).status).toBe(401);
  }
  expect([(await post('')).status, (await reading()).fuelPct]).toEqual([401, 48]);
  expect([(await post(body, { 'sc-signature': hmac(body) })).status, (await reading()).fuelPct]).toEqual([200, 11]);
});

test('the challenge is answered, but never for text that could be an event', async () => {
  const { fuelEvent, hmac, post } = await connected();
  const verify = (challenge: string) => post(JSON.stringify({ eventType: 'VERIFY', data: { challenge } }));
  expect((await verify('challenge_5f2a-77')).body).toEqual({ challenge: hmac('challenge_5f2a-77') });
  for (const trap of [JSON.stringify(fuelEvent(1)), '{}', 'a'.repeat(201)])
    expect((await verify(trap)).status).toBe(401);
});

test('events that arrive late or twice change nothing', async () => {
  const { car, deliver, fuelEvent, moment, reading } = await connected();
  const [older, newer] = [fuelEvent(30), fuelEvent(20)];
  for (const event of [newer, older, newer]) await deliver(event);
  expect((await reading()).fuelPct).toBe(20);

  const signedOut = errorEvent(car, moment(), FAULTS.signedOut, 'ERROR');
  await deliver(signedOut);
  await deliver(older);
  expect((await reading()).status).toBe('revoked');
  await deliver(errorEvent(car, moment(), FAULTS.signedOut, 'RESOLVED'));
  await deliver({ ...signedOut, meta: { deliveredAt: moment().getTime() } });
  expect((await reading()).status).toBe('active');
});

test('events at the same moment are all kept', async () => {
  const { car, deliver, moment, reading } = await connected();
  const changes = [{ fuelPct: 1 }, { batteryPct: 2 }, { odometerKm: 34_000 }, { charging: 'plugged' as const }];
  const at = moment();
  await Promise.all(changes.map((values) => deliver(stateEvent(reporting(car, values, at), at))));
  expect(await reading()).toMatchObject(Object.assign({}, ...changes));
});

test('test data, another user’s car and unknown kinds of event are acknowledged and ignored', async () => {
  const { deliver, fuelEvent, reading } = await connected();
  await deliver({ ...fuelEvent(1), meta: { mode: 'TEST' } });
  await deliver({ ...fuelEvent(2), eventType: 'VEHICLE_PAINTED' });
  const event = fuelEvent(3);
  await deliver({ ...event, data: { ...event.data, user: { id: 'someone-else' } } });
  expect((await reading()).fuelPct).toBe(48);
});

test('one signal’s permission error marks that value as declined, with no Reconnect', async () => {
  const { server, car, deliver, moment, reading } = await connected();
  const event = stateEvent(car, moment());
  const signals = ['wheel-tires', { code: 'internalcombustionengine-fuellevel' }];
  const errors = [{ type: 'PERMISSION', code: null, state: 'ERROR', resolution: { type: 'REAUTHENTICATE' }, signals }];
  await deliver({ ...event, eventType: 'VEHICLE_ERROR', data: { ...event.data, errors } });
  await server.background.runSweeps();
  expect(await reading()).toMatchObject({
    status: 'active',
    batteryPct: 64,
    missing: { tires: 'declined', fuel: 'declined' },
  });
});

test('a permission error for the whole car is checked with the provider before it is believed', async () => {
  const { server, car, deliver, moment, reading } = await connected();
  await deliver(errorEvent(car, moment(), FAULTS.withdrawn, 'ERROR'));
  await server.background.runSweeps();
  expect([(await reading()).status, server.calls.at(-1)?.call]).toEqual(['active', 'GET /v3/vehicles/:id/signals']);
});
