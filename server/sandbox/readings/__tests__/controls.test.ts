import { expect, test } from 'vitest';

import { serverWithCars } from '../../../test/readings';

test.each([
  [['trip'], { odometerKm: 34_305, fuelPct: 0, batteryPct: 0, charging: 'unplugged' }],
  [['errand', 'refuel', 'charge'], { odometerKm: 33_945, fuelPct: 100, batteryPct: 74, charging: 'charging' }],
  [['charge', 'charge'], { batteryPct: 100, charging: 'plugged' }],
  [['deflate'], { tires: { fl: 180, fr: 232 } }],
  [['spike', 'nonsense'], { odometerKm: 33_905, fuelPct: 48 }],
  [['late'], { odometerKm: 33_905, tires: { fl: 234 } }],
  [['decline'], { status: 'active', tires: { fl: null }, missing: { tires: 'declined' } }],
  [['outage'], { status: 'active', trouble: 'provider', fuelPct: 48 }],
  [['sleep'], { status: 'active', trouble: 'asleep' }],
  [['lapse'], { status: 'error', trouble: 'maker_account' }],
  [['lapse', 'recover'], { status: 'active' }],
  [['revoke'], { status: 'revoked' }],
])('pressing %j changes that owner’s car and no other with the same VIN', async (controls, expected) => {
  const server = await serverWithCars();
  const [mine, theirs] = [await server.connectedAsset(), await server.connectedAsset()];
  const untouched = await theirs.reading();
  const { connectionId } = (await mine.owner.get(`/assets/${mine.id}`)).body;
  const page = `${server.ctx.settings.publicUrl}/simulator/cars/${connectionId}`;
  for (const control of controls) {
    expect((await server.visit(page)).body).toContain(`value="${control}"`);
    server.advance(1000);
    expect((await server.visit(page, { control })).statusCode).toBe(303);
  }
  await server.background.runSweeps();
  expect(await mine.reading()).toMatchObject(expected);
  expect(await theirs.reading()).toEqual(untouched);
});
