import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@warranty-garage/domain';
import { MAX_ASSETS } from '@warranty-garage/domain/schemas';
import { emptyTelemetry } from '@warranty-garage/domain/readings/link';
import { expect, test } from 'vitest';

import { newCar, reporting } from '../../../../sandbox/readings/car';
import { addAsset, CAMRY, TEST_START } from '../../../../test/harness';
import { serverWithCars } from '../../../../test/readings';
import { addLink } from '../connections';
import { detachedCalls } from '../provider';
import { readingJson, refreshedReadingJson } from '../reading';

type Server = Awaited<ReturnType<typeof serverWithCars>>;

const rateLimited = ({ calls }: Server) => calls.filter(({ call }) => call.includes('/v3/'));

/** Cars that were linked long ago, and whose webhooks have silently stopped. */
async function quietCars({ ctx, simulation, newOwner }: Server, count: number) {
  const linked = [];
  while (linked.length < count) {
    const { id: ownerId } = await newOwner();
    const cars = Array.from({ length: Math.min(MAX_ASSETS, count - linked.length) }, () => ({
      ownerId,
      assetId: randomUUID(),
      car: reporting(newCar(ownerId, CAMRY.vin, 'petrol'), { fuelPct: 50 }, ctx.now()),
    }));
    for (const { car } of cars) await simulation.fleet.save(car);
    await ctx.db.transaction().execute(async (trx) => {
      for (const { assetId: id, car } of cars) {
        const asset = { ...CAMRY, id, userId: ownerId, createdAt: TEST_START, updatedAt: TEST_START };
        await trx
          .insertInto('assets')
          .values(asset as never)
          .execute();
        const ids = { providerConnectionId: car.connectionId, providerVehicleId: car.id, providerUserId: ownerId };
        await addLink(
          ctx,
          trx,
          asset,
          { ...ids, make: null, year: null, missing: {} },
          emptyTelemetry(undefined, TEST_START),
        );
      }
      await trx.deleteFrom('outbox').execute();
    });
    linked.push(...cars);
  }
  return linked;
}

test('ten polls from each of three phones are answered from our database', async () => {
  const server = await serverWithCars();
  const { reading } = await server.connectedAsset();
  const before = server.calls.length;
  for (let minute = 0; minute < 10; minute++) {
    server.advance(MINUTE_MS);
    const seen = await Promise.all([reading(), reading(), reading()]);
    expect(seen.map(({ fuelPct }) => fuelPct)).toEqual([48, 48, 48]);
    await server.background.runSweeps();
  }
  expect(server.calls).toHaveLength(before);
});

test('a quiet car is read directly only while its Dashboard is open, and pulls in a row count once', async () => {
  const server = await serverWithCars();
  const [{ ownerId, assetId }] = await quietCars(server, 1);
  server.advance(16 * MINUTE_MS);
  await server.background.runSweeps();
  expect(rateLimited(server)).toHaveLength(0);

  await readingJson(server.ctx, ownerId, assetId);
  await server.background.runSweeps();
  expect(JSON.parse(await readingJson(server.ctx, ownerId, assetId))).toMatchObject({
    fuelPct: 50,
    recordedAt: TEST_START,
  });

  server.advance(MINUTE_MS);
  await Promise.all([1, 2, 3].map(() => refreshedReadingJson(server.ctx, ownerId, assetId)));
  await detachedCalls(server.ctx);
  expect(rateLimited(server)).toHaveLength(2);
});

test('1,000 open Dashboards on two servers stay within the rate limit, take turns, and leave room for a pull', async () => {
  const first = await serverWithCars();
  const servers = [first, await serverWithCars({ env: first.env })];
  const cars = await quietCars(first, 1000);
  const calls = () => servers.flatMap(rateLimited);
  const advance = (minutes: number) => servers.forEach((server) => server.advance(minutes * MINUTE_MS));
  const pollAll = () => Promise.all(cars.map((car, n) => readingJson(servers[n % 2].ctx, car.ownerId, car.assetId)));
  const sweepUntilIdle = async () => {
    for (let before = -1; before < calls().length;) {
      before = calls().length;
      await Promise.all(servers.map(({ background }) => background.runSweeps()));
    }
  };

  advance(16);
  for (const minutes of [0, 20, 40]) {
    await pollAll();
    await sweepUntilIdle();
    expect(calls()).toHaveLength(60 + 2 * minutes);
    if (minutes < 40) advance(20);
  }
  const served = (await pollAll()).filter((json) => JSON.parse(json).fuelPct === 50);
  expect(served).toHaveLength(calls().length);

  const pull = (car: (typeof cars)[0], n: number) => refreshedReadingJson(servers[n % 2].ctx, car.ownerId, car.assetId);
  const { ownerId, assetId } = cars[(await pollAll()).findIndex((json) => JSON.parse(json).fuelPct === null)];
  await refreshedReadingJson(first.ctx, ownerId, assetId);
  await detachedCalls(first.ctx);
  expect(await readingJson(first.ctx, ownerId, assetId)).toContain('"fuelPct":50');

  for (let from = 0; from < cars.length; from += 50) await Promise.all(cars.slice(from, from + 50).map(pull));
  for (const { ctx } of servers) await detachedCalls(ctx);
  const owner = await first.newOwner();
  expect((await first.connect(owner, (await addAsset(owner)).id)).status).toBe(200);
  expect(calls().length).toBeLessThanOrEqual(120 + 2 * 40);
  expect(calls().filter(({ status }) => status === 429)).toEqual([]);
});
