import { coverageStanding, DAY_MS, HOUR_MS } from '@warranty-garage/domain';
import { describe, expect, test } from 'vitest';

import { addAsset, TEST_START, testServer } from '../../../../test/harness';
import { serverWithCars } from '../../../../test/readings';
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
    await type(9000);
    const correction = await type(900, slowClock('09:00:00'), slowClock('09:00:20'));
    expect(correction.body).toMatchObject({ odometerKm: 900, recordedAt: TEST_START });
    expect((await type(850, slowClock('08:00:00'), slowClock('09:01:00'))).body.odometerKm).toBe(900);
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
