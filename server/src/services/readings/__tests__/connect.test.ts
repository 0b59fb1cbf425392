import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import { describe, expect, test } from 'vitest';

import { newCar } from '../../../../sandbox/readings/car';
import { addAsset, CAMRY, testServer } from '../../../../test/harness';
import { serverWithCars } from '../../../../test/readings';

const OTHER_VIN = '1HGCM82633A004352';

async function ownerWithAsset() {
  const server = await serverWithCars();
  const owner = await server.newOwner();
  const { id } = await addAsset(owner);
  const finish = async (callback: string) =>
    owner.post(`/assets/${id}/connect/finish`, await server.appQuery(callback));
  return { server, owner, id, finish };
}

const editQuery = (link: string, name: string, value: string) => {
  const url = new URL(link);
  url.searchParams.set(name, value);
  return url.href;
};

describe('connecting', () => {
  test.each([
    ['petrol', { fuelPct: 62, batteryPct: null, missing: { battery: 'unsupported', charging: 'unsupported' } }],
    ['electric', { fuelPct: null, batteryPct: 78, charging: 'unplugged', missing: { fuel: 'unsupported' } }],
    ['hybrid', { fuelPct: 48, batteryPct: 64, charging: 'charging' }],
  ])('a %s car gives its first reading at once, in the Garage too', async (car, expected) => {
    const { server, owner, id } = await ownerWithAsset();
    const { body } = await server.connect(owner, id, { car });
    expect(body).toMatchObject({ status: 'active', tires: { fl: 234, fr: 232, rl: 230, rr: 228 }, ...expected });
    expect((await owner.get('/assets')).body[0]).toMatchObject({ connectionId: expect.any(String), reading: body });
  });

  test('without the provider’s keys it says so, and a boat can never be connected', async () => {
    const owner = await (await testServer()).newOwner();
    const start = async (fields: object) =>
      (await owner.post(`/assets/${(await addAsset(owner, fields)).id}/connect`)).body.code;
    expect([await start({}), await start({ type: 'boat', vin: null })]).toEqual([
      'connect_not_set_up',
      'not_connectable',
    ]);
  });

  test('the browser returns only to the app', async () => {
    const { server, owner, id } = await ownerWithAsset();
    const start = (returnTo: string) => owner.post(`/assets/${id}/connect`, { returnTo });
    expect((await start('https://example.com/asset')).status).toBe(400);
    const { authorizationUrl } = (await start(`warrantygarage://asset/${id}/connect`)).body;
    expect((await server.visit(authorizationUrl)).headers['content-security-policy']).toContain('warrantygarage:');
    const callback = (await server.visit(authorizationUrl, { car: 'petrol' })).headers.location as string;
    expect((await server.visit(callback)).headers.location).toContain(`warrantygarage://asset/${id}/connect?code=`);
  });

  test.each([
    ['access_denied', 'declined'],
    ['user_manually_returned_to_application', 'cancelled'],
    ['vehicle_incompatible', 'incompatible'],
    ['invalid_subscription', 'no_subscription'],
    ['no_vehicles', 'no_vehicles'],
    ['configuration_error', 'misconfigured'],
    ['server_error', 'provider_down'],
    ['<something new>', 'provider_down'],
  ])('the callback error %s reaches the app as %s', async (error, expected) => {
    const { server, owner, id } = await ownerWithAsset();
    expect(await server.appQuery(await server.consent(owner, id, { error }))).toEqual({ error: expected });
  });

  test('a state and a code each work once, and not after half an hour', async () => {
    const { server, owner, id } = await ownerWithAsset();
    const callback = await server.consent(owner, id);
    const query = await server.appQuery(callback);
    expect((await server.visit(callback)).statusCode).toBe(400);
    expect((await server.visit(editQuery(callback, 'state', 'made-up'))).statusCode).toBe(400);
    const finish = () => owner.post(`/assets/${id}/connect/finish`, query);
    expect([(await finish()).status, (await finish()).status]).toEqual([200, 200]);
    await owner.delete(`/assets/${id}/connect`);
    expect((await finish()).body.code).toBe('connect_expired');

    const late = await server.consent(owner, id);
    server.advance(31 * MINUTE_MS);
    expect(await server.appQuery(late)).toEqual({ error: 'expired' });
  });

  test('an edited user id links nothing, even when that user’s car has the same VIN', async () => {
    const { server, owner, id, finish } = await ownerWithAsset();
    const { car } = await server.connectedAsset();
    const { body } = await finish(editQuery(await server.consent(owner, id), 'user_id', car.userId));
    expect(body.code).toBe('connect_unconfirmed');
    expect((await owner.get(`/assets/${id}/reading`)).body.status).toBeNull();
  });

  test('consent given in someone else’s browser links nothing, and is handed back later', async () => {
    const { server, owner, id } = await ownerWithAsset();
    const callback = await server.consent(owner, id);
    const query = await server.appQuery(callback);
    const other = await server.newOwner();
    const state = new URL(callback).searchParams.get('state');
    expect((await other.post(`/assets/${id}/connect/finish`, query)).status).toBe(404);
    expect((await owner.post(`/assets/${id}/connect/finish`, { code: state })).body.code).toBe('connect_expired');

    server.advance(HOUR_MS);
    await server.background.runSweeps();
    await server.background.runJobs();
    expect(server.calls.at(-1)).toEqual({ call: 'DELETE /v3/connections/:id', status: 204 });
  });

  test('a car with another VIN is refused and handed back', async () => {
    const { server, owner, id } = await ownerWithAsset();
    expect((await server.connect(owner, id, { stranger: 'yes' })).body.code).toBe('different_car');
    await server.background.runJobs();
    expect(server.calls.at(-1)).toEqual({ call: 'DELETE /v3/connections/:id', status: 204 });
    expect((await owner.get(`/assets/${id}/reading`)).body.odometerKm).toBeNull();
  });

  test('a car that gives no data before it is subscribed is linked, and its first webhook fills it in', async () => {
    const { server, owner, id } = await ownerWithAsset();
    server.answers.set('/signals', (_request, reply) => reply.send({ data: [] }));
    expect((await server.connect(owner, id)).body).toMatchObject({ status: 'active', odometerKm: null });
    await server.background.runJobs();
    expect((await owner.get(`/assets/${id}/reading`)).body.odometerKm).toBe(33_905);
  });

  test('a car linked without its VIN is dropped, with all it reported, when the VIN turns out to differ', async () => {
    const { server, owner, id } = await ownerWithAsset();
    await owner.post(`/assets/${id}/odometer`, { odometerKm: 1200 });
    server.advance(1000);
    const odometer = { attributes: { code: 'odometer-traveleddistance', body: { value: 90_000, unit: 'km' } } };
    server.answers.set('/signals', (_request, reply) => reply.send({ data: [odometer] }));
    await server.connect(owner, id, { stranger: 'yes' });
    await server.background.runJobs();
    const { body } = await owner.get(`/assets/${id}/reading`);
    expect(body).toMatchObject({ status: 'error', trouble: 'different_car', odometerKm: 1200, fuelPct: null });
  });

  test('when the provider is down, the same code works on a retry', async () => {
    const { server, owner, id } = await ownerWithAsset();
    const query = await server.appQuery(await server.consent(owner, id));
    server.answers.set('/connections', (_request, reply) => reply.status(502).send('Bad Gateway'));
    expect((await owner.post(`/assets/${id}/connect/finish`, query)).body.code).toBe('provider_unavailable');
    server.answers.clear();
    expect((await owner.post(`/assets/${id}/connect/finish`, query)).body.status).toBe('active');
  });

  test('one owner’s second car is linked beside the first', async () => {
    const server = await serverWithCars();
    const first = await server.connectedAsset({ car: 'petrol' });
    const second = await addAsset(first.owner, { vin: OTHER_VIN });
    expect((await server.connect(first.owner, second.id, { car: 'electric' })).body.batteryPct).toBe(78);
    await server.background.runJobs();

    await server.simulation.setFault(await server.carOf(second.id), {
      status: 400,
      type: 'CONNECTED_SERVICES_ACCOUNT',
      code: 'AUTHENTICATION_FAILED',
    });
    expect(await first.pull()).toMatchObject({ status: 'active', fuelPct: 62 });
  });

  test('the car is found on the last page of a long list', async () => {
    const { server, owner, id, finish } = await ownerWithAsset();
    const callback = await server.consent(owner, id);
    const { user_id, external_id } = Object.fromEntries(new URL(callback).searchParams);
    for (let n = 10; n < 35; n++) {
      const car = { ...newCar(user_id, `1HGCM82633A0043${n}`, 'petrol'), id: `00000000-${n}`, externalId: external_id };
      await server.simulation.fleet.save({ ...car, make: 'HONDA' });
    }
    expect((await finish(callback)).body.status).toBe('active');
    expect(server.calls.filter(({ call }) => call === 'GET /v3/connections')).toHaveLength(3);
    expect((await server.carOf(id)).vin).toBe(CAMRY.vin);
  });

  test('a simulated car outlives a restart', async () => {
    const server = await serverWithCars();
    const { owner, id, car } = await server.connectedAsset();
    const restarted = await serverWithCars({ env: server.env });
    await restarted.simulation.report(car.id, () => ({ fuelPct: 7 }));
    expect((await owner.get(`/assets/${id}/reading`)).body).toMatchObject({ fuelPct: 7, batteryPct: 64 });
  });
});
