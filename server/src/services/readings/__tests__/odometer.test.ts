import { coverageStanding, DAY_MS, HOUR_MS } from '@warranty-garage/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addAsset, TEST_START, testServer } from '../../../../test/harness';
import { serverWithCars } from '../../../../test/readings';
import { resetFutureWaits } from '../direct-reads';
import { currentOdometerKm } from '../odometer';

async function typing(fields = {}) {
  const server = await testServer();
  const owner = await server.newOwner();
  const { id } = await addAsset(owner, fields);
  return {
    server,
    type: (odometerKm: unknown, typedAt?: string, sentAt?: string) =>
      owner.post(`/assets/${id}/odometer`, { odometerKm, typedAt, sentAt }),
    reading: async () => (await owner.get(`/assets/${id}/reading`)).body,
    entries: async () => (await owner.get(`/assets/${id}/odometer-entries`)).body,
    remove: (entryId: string) => owner.delete(`/assets/${id}/odometer-entries/${entryId}`),
    history: async () => (await owner.get(`/assets/${id}/odometer-history`)).body.map(Object.values),
  };
}

const statusAt = (odometerKm: number | null, distanceKm: number) =>
  coverageStanding({ inServiceDate: '2026-01-01', months: 60, distanceKm, odometerKm, today: '2027-01-06' }).status;

describe('a typed odometer', () => {
  test('shows in the reading, with its source and time', async () => {
    const { type, reading } = await typing();
    expect(await reading()).toMatchObject({ status: null, odometerKm: null, recordedAt: null });
    await type(48_210.5);
    expect(await reading()).toMatchObject({ odometerKm: 48_210.5, odometerSource: 'typed', recordedAt: TEST_START });
  });

  test('301,464 corrected to 154,754 restores the status and the history, even if the typo is sent again', async () => {
    const { server, type, reading, history } = await typing();
    await type(154_000);
    server.advance(10 * DAY_MS);
    const typoAt = server.ctx.now().toISOString();
    expect(statusAt((await type(301_464, typoAt)).body.odometerKm, 160_000)).toBe('expired');
    server.advance(DAY_MS);
    await type(154_754);
    await type(301_464, typoAt);
    expect(statusAt((await reading()).odometerKm, 160_000)).toBe('active');
    expect(await history()).toEqual([
      ['2027-01-06', 154_000],
      ['2027-01-17', 154_754],
    ]);
  });

  test('one that waited in the queue is dated when it was typed, and never in the future', async () => {
    const { type, history } = await typing();
    expect((await type(900, '2027-01-04T20:00:00-06:00')).body.recordedAt).toBe('2027-01-05T02:00:00.000Z');
    expect((await type(950, '2030-01-01T00:00:00Z')).body.recordedAt).toBe(TEST_START);
    expect((await type(920, '2027-01-06T08:00:00Z')).body.odometerKm).toBe(950);
    expect(await history()).toEqual([
      ['2027-01-05', 900],
      ['2027-01-06', 950],
    ]);
  });

  test('a phone’s clock counts only for how long the figure waited', async () => {
    const { type } = await typing();
    const slowClock = (time: string) => `2020-01-01T${time}Z`;
    const waited = await type(800, slowClock('07:00:00'), slowClock('09:00:00'));
    expect(waited.body.recordedAt).toBe('2027-01-06T10:00:00.000Z');
    await type(9000, slowClock('08:59:50'), slowClock('08:59:50'));
    const correction = await type(900, slowClock('09:00:00'), slowClock('09:00:20'));
    expect(correction.body).toMatchObject({ odometerKm: 900, recordedAt: TEST_START });
    expect((await type(850, slowClock('08:00:00'), slowClock('09:01:00'))).body.odometerKm).toBe(900);
  });

  test('the figure typed last wins in any order of arrival, with retries', async () => {
    const { server, type, reading, entries } = await typing();
    const typed = [258_000, 2580, 25_800];
    const arrivals = fc.shuffledSubarray([0, 1, 2, 0, 1, 2], { minLength: 6 });
    await fc.assert(
      fc.asyncProperty(arrivals, fc.nat(40_000), async (order, transitMs) => {
        server.advance(DAY_MS);
        const now = server.ctx.now().getTime();
        const phone = (secondsAgo: number) => new Date(now + HOUR_MS - secondsAgo * 1000).toISOString();
        for (const nth of order) {
          server.advance(transitMs);
          await type(typed[nth], phone(600 - nth * 20), phone(0));
        }
        expect((await reading()).odometerKm).toBe(25_800);
        expect((await entries()).slice(0, 3).map(({ odometerKm }) => odometerKm)).toEqual(typed.toReversed());
      }),
      { numRuns: 12 },
    );
  });

  test('one typed while the server’s clock was 30 days fast gives way to the next', async () => {
    const { server, type, entries } = await typing();
    server.advance(30 * DAY_MS);
    await type(50_000);
    server.advance(-30 * DAY_MS);
    expect((await type(61_000)).body).toMatchObject({ odometerKm: 61_000, recordedAt: TEST_START });
    expect(await entries()).toMatchObject([{ odometerKm: 61_000 }, { odometerKm: 50_000, recordedAt: TEST_START }]);
  });

  test('past readings are listed with the typo marked, and one that is removed stays removed', async () => {
    const { type, reading, entries, remove, history } = await typing();
    const monthly = [20_000, 2150, 23_000, 24_500].map((km, month) => {
      const typedAt = new Date(Date.parse(TEST_START) - (3 - month) * 30 * DAY_MS).toISOString();
      return () => type(km, typedAt);
    });
    for (const send of monthly) await send();
    expect((await reading()).kmPerDay).toBe(50);
    const listed = await entries();
    expect(listed.filter(({ outlier }) => outlier)).toMatchObject([{ odometerKm: 2150, source: 'typed' }]);

    expect([(await remove(listed[0].id)).status, (await remove(listed[0].id)).status]).toEqual([204, 204]);
    await monthly[3]!();
    expect(await reading()).toMatchObject({ odometerKm: 23_000, recordedAt: listed[1].recordedAt, kmPerDay: 50 });
    expect((await history()).map(([, km]) => km)).toEqual([20_000, 23_000]);

    for (const { id } of listed) await remove(id);
    expect([(await reading()).odometerKm, await entries(), (await remove('other')).status]).toEqual([null, [], 404]);
  });

  test('bad input is refused by field, and a boat has no odometer', async () => {
    const { type } = await typing();
    for (const km of [-1, 1e7, '48210', null]) expect((await type(km)).body.errors[0].field).toBe('odometerKm');
    for (const at of ['yesterday', '0001-01-01T00:00:00Z'])
      expect((await type(1, at)).body.errors[0].field).toBe('typedAt');
    expect((await (await typing({ type: 'boat', vin: null })).type(5)).body.code).toBe('no_odometer');
  });
});

describe('a car’s odometer', () => {
  test('60,000 then 0: 60,000 stays, and an expired warranty stays expired', async () => {
    const server = await serverWithCars();
    const { report, reading } = await server.connectedAsset();
    server.advance(30 * DAY_MS);
    await report({ odometerKm: 60_000 });
    await report({ odometerKm: 0 });
    const { odometerKm } = await reading();
    expect([odometerKm, statusAt(odometerKm, 58_000)]).toEqual([60_000, 'expired']);
  });

  test('counts again, and sets the pace, after the server’s clock was 30 days fast', async () => {
    const server = await serverWithCars();
    const { owner, id, report, reading } = await server.connectedAsset();
    server.advance(60 * DAY_MS);
    await report({ odometerKm: 35_000, fuelPct: 50 });
    await owner.post(`/assets/${id}/odometer`, { odometerKm: 35_010 });
    server.advance(-30 * DAY_MS);
    await report({ odometerKm: 35_105, fuelPct: 40 });
    expect(await reading()).toMatchObject({ odometerKm: 35_105, fuelPct: 40, kmPerDay: 40 });
  });

  test('can be pulled again after the server’s clock was 30 days fast', async () => {
    const server = await serverWithCars();
    const { pull } = await server.connectedAsset();
    const checkedAt = async () =>
      (await server.ctx.db.selectFrom('connections').select('checkedAt').execute())[0].checkedAt;
    server.advance(30 * DAY_MS);
    await pull();
    server.advance(-30 * DAY_MS);
    await resetFutureWaits.run(server.ctx);
    await pull();
    expect(await checkedAt()).toBe(server.ctx.now().toISOString());
  });

  test('a report of nothing but zeros leaves the last values', async () => {
    const server = await serverWithCars();
    const { report, reading } = await server.connectedAsset();
    const before = await reading();
    server.advance(HOUR_MS);
    await report({ odometerKm: 0, fuelPct: 0, tires: { fl: 0, fr: 0, rl: 0, rr: 0 } });
    expect([before.fuelPct > 0, await reading()]).toEqual([true, before]);
  });

  test('a single spike reaches neither the figure that claims use nor the history', async () => {
    const server = await serverWithCars();
    const { owner, id, report, reading } = await server.connectedAsset();
    server.advance(DAY_MS);
    await report({ odometerKm: 999_999 });
    expect(await reading()).toMatchObject({ odometerKm: 33_905, heldOdometerKm: 999_999 });
    expect(await currentOdometerKm(server.ctx.db, id)).toBe(33_905);

    for (const odometerKm of [33_950, 33_990]) {
      server.advance(HOUR_MS);
      await report({ odometerKm });
    }
    expect((await reading()).heldOdometerKm).toBeUndefined();
    expect((await owner.get(`/assets/${id}/odometer-history`)).body).toEqual([
      { day: '2027-01-06', odometerKm: 33_905 },
      { day: '2027-01-07', odometerKm: 33_990 },
    ]);
  });
});
