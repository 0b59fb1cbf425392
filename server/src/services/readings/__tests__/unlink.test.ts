import { HOUR_MS } from '@warranty-garage/domain';
import { expect, test } from 'vitest';

import { addAsset } from '../../../../test/harness';
import { serverWithCars } from '../../../../test/readings';

async function connected() {
  const server = await serverWithCars();
  const asset = await server.connectedAsset();
  async function stillShared() {
    server.advance(HOUR_MS);
    await server.background.runJobs();
    return (await server.simulation.fleet.find(asset.car.id))!.linked;
  }
  return { server, stillShared, ...asset };
}

test('disconnecting keeps the odometer, and is retried until the provider confirms', async () => {
  const { server, owner, id, reading, report, stillShared } = await connected();
  server.answers.set('/connections/', (_request, reply) => reply.status(500).send());
  expect((await owner.delete(`/assets/${id}/connect`)).status).toBe(204);
  await report({ fuelPct: 5 });
  expect(await reading()).toMatchObject({ status: null, odometerKm: 33_905, fuelPct: null, tires: { fl: null } });
  expect(await stillShared()).toBe(true);

  server.answers.clear();
  expect(await stillShared()).toBe(false);
  expect((await owner.delete(`/assets/${id}/connect`)).status).toBe(204);
});

test('an unlink that is still waiting does not undo a reconnection', async () => {
  const { server, owner, id, stillShared } = await connected();
  server.answers.set('/connections/', (_request, reply) => reply.status(500).send());
  await owner.delete(`/assets/${id}/connect`);
  await server.connect(owner, id);
  await server.background.runJobs();
  server.answers.clear();
  expect(await stillShared()).toBe(true);
});

test('a car is unlinked only when the last asset that uses it goes', async () => {
  const { server, owner, id, stillShared } = await connected();
  const twin = await addAsset(owner);
  await server.connect(owner, twin.id);
  await owner.delete(`/assets/${id}`);
  expect(await stillShared()).toBe(true);
  await owner.delete(`/assets/${twin.id}`);
  expect(await stillShared()).toBe(false);
});

test('deleting the account revokes the link', async () => {
  const { owner, stillShared } = await connected();
  expect((await owner.delete('/me')).status).toBe(204);
  expect(await stillShared()).toBe(false);
});

test('a new VIN drops the link and the old car’s odometer', async () => {
  const { owner, id, reading, stillShared } = await connected();
  await owner.patch(`/assets/${id}`, { vin: '1HGCM82633A004352', dropLinks: true });
  expect(await reading()).toMatchObject({ status: null, odometerKm: null });
  expect((await owner.get(`/assets/${id}/odometer-history`)).body).toEqual([]);
  expect(await stillShared()).toBe(false);
});

test('a revoked car keeps its last values, and reconnects', async () => {
  const { server, owner, id, car, reading } = await connected();
  await server.simulation.revoke(car);
  await server.background.runSweeps();
  expect(await reading()).toMatchObject({ status: 'revoked', fuelPct: 48 });

  expect((await server.connect(owner, id)).body.status).toBe('active');
  await server.background.runJobs();
  expect(await server.carOf(id)).toMatchObject({ linked: true, subscribed: true });
});
