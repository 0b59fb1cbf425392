import { expect, test } from 'vitest';

import { addAsset, TEST_START, testServer } from '../../test/harness';
import { simulatedVehicles } from '../vehicle';

test('a stand-in car is connected on first use, keeps omitted fields, and is judged like any other', async () => {
  const server = await testServer({ extraModules: simulatedVehicles });
  const owner = await server.newOwner();
  const { id } = await addAsset(owner);
  async function report(fields: object) {
    expect((await owner.put(`/stand-in/assets/${id}/vehicle`, fields)).status).toBe(204);
    return (await owner.get(`/assets/${id}/reading`)).body;
  }

  const tires = { fl: 180, fr: 230, rl: 230, rr: 228 };
  const first = { assetId: id, odometerKm: 48_210, fuelPct: 32, tires, recordedAt: TEST_START };
  expect(await report(first)).toMatchObject({ ...first, status: 'active', batteryPct: null });
  expect(await report({ odometerKm: 0, fuelPct: 255, tires: { fl: 231 } })).toMatchObject({
    ...first,
    tires: { ...tires, fl: 231 },
  });
  for (const status of ['revoked', 'error', 'active']) expect((await report({ status })).status).toBe(status);
});

test('the car answers to its owner and to the admin key, and to nobody else', async () => {
  const server = await testServer({ extraModules: simulatedVehicles });
  const owner = await server.newOwner();
  const { id } = await addAsset(owner);
  const statuses = [];
  for (const client of [server.admin, owner, await server.newOwner(), server.anonymous]) {
    statuses.push((await client.put(`/stand-in/assets/${id}/vehicle`, { fuelPct: 5 })).status);
  }
  expect(statuses).toEqual([204, 204, 404, 401]);
});

test('first calls that arrive together connect one car', async () => {
  const owner = await (await testServer({ extraModules: simulatedVehicles })).newOwner();
  const { id } = await addAsset(owner);
  const reports = [{ odometerKm: 500 }, { fuelPct: 32 }, { batteryPct: 70 }];
  await Promise.all(reports.map((values) => owner.put(`/stand-in/assets/${id}/vehicle`, values)));
  expect((await owner.get(`/assets/${id}/reading`)).body).toMatchObject(Object.assign({}, ...reports));
});
