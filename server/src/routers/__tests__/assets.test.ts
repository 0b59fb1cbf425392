import { MAX_ASSETS } from '@warranty-garage/domain/schemas';
import { describe, expect, test } from 'vitest';

import { linkedContract } from '../../../test/contracts';
import { storedFileIds, uploadDocument } from '../../../test/documents';
import { testServer } from '../../../test/harness';
import { addAsset, CAMRY } from '../../../test/owners';
import { serverWithCars } from '../../../test/readings';

const OTHER_VIN = '4T1BF1FK7GU000002';
const BOAT = {
  type: 'boat',
  vin: null,
  nickname: null,
  make: 'Sea Ray',
  model: 'SPX 190',
  hullNumber: 'ser-v1234 a919',
};

test('a new owner has an empty garage, and an added asset appears in it', async () => {
  const owner = await (await testServer()).newOwner();
  expect((await owner.get('/assets')).body).toEqual([]);

  const asset = await addAsset(owner, { vin: ' 4t1bf1fk5-gu000001 ', inServiceDate: '2024-03-01' });
  expect(asset).toMatchObject({ ...CAMRY, inServiceDate: '2024-03-01', purchaseDate: null });
  expect((await owner.get('/assets')).body).toEqual([asset]);
  expect((await owner.patch(`/assets/${asset.id}`, { nickname: 'Blue' })).body).toMatchObject({
    nickname: 'Blue',
    vin: CAMRY.vin,
  });
  expect((await owner.delete(`/assets/${asset.id}`)).status).toBe(204);
});

test.each([
  [{ vin: '4T1BF1FK5GU00000' }, 'vin'],
  [{ vin: '4T1BF1FK5GU00000O' }, 'vin'],
  [{ vin: null }, 'vin'],
  [{ year: 2030 }, 'year'],
  [{ make: ' ' }, 'make'],
  [{ nickname: 'a\0b' }, 'nickname'],
  [{ inServiceDate: '2024-02-30' }, 'inServiceDate'],
  [{ purchaseDate: '2027-01-08' }, 'purchaseDate'],
])('%j is refused, naming %s', async (fields, field) => {
  const owner = await (await testServer()).newOwner();
  const { status, body } = await owner.post('/assets', { ...CAMRY, ...fields });
  expect([status, body.code, body.errors[0].field]).toEqual([400, 'invalid_input', field]);
});

test('a boat needs no VIN, and its model stands in for a nickname', async () => {
  const owner = await (await testServer()).newOwner();
  expect(await addAsset(owner, BOAT)).toMatchObject({ nickname: 'SPX 190', hullNumber: 'SERV1234A919', vin: null });
});

test('the list carries each asset’s own reading and coverages', async () => {
  const owner = await (await testServer()).newOwner();
  const [car, boat] = [await addAsset(owner), await addAsset(owner, BOAT)];
  await owner.post(`/assets/${car.id}/odometer`, { odometerKm: 48_210 });
  await owner.post(`/assets/${boat.id}/warranty`, { kind: 'other', label: 'Hull', months: 120 });

  const listed = (await owner.get('/assets')).body;
  expect(listed.find(({ id }) => id === car.id)).toMatchObject({ reading: { odometerKm: 48_210 } });
  expect(listed.find(({ id }) => id === boat.id)).toMatchObject({ reading: null, coverages: [{ label: 'Hull' }] });
});

test('two changes at once both stay, and a refused one changes nothing', async () => {
  const owner = await (await testServer()).newOwner();
  const path = `/assets/${(await addAsset(owner, BOAT)).id}`;
  await Promise.all([owner.patch(path, { nickname: 'Reel Time' }), owner.patch(path, { color: 'teal' })]);
  expect((await owner.patch(path, { nickname: 'Lost', year: 'soon' })).body.errors).toMatchObject([{ field: 'year' }]);
  expect((await owner.get(path)).body).toMatchObject({ nickname: 'Reel Time', color: 'teal' });
});

test('the limit holds when assets are added at once, and a delete makes room for one', async () => {
  const server = await testServer();
  const owner = await server.newOwner();
  await server.ctx.db
    .updateTable('users')
    .set({ assetCount: MAX_ASSETS - 2 })
    .execute();
  const add = () => owner.post('/assets', { ...CAMRY, ...BOAT });

  const replies = await Promise.all([add(), add(), add(), add()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409]);
  expect(replies.find(({ status }) => status === 409)!.body).toMatchObject({ code: 'asset_limit' });

  const path = `/assets/${replies.find(({ status }) => status === 201)!.body.id}`;
  const deletes = await Promise.all([owner.delete(path), owner.delete(path)]);
  expect(deletes.map(({ status }) => status).sort()).toEqual([204, 404]);
  expect([(await add()).status, (await add()).status]).toEqual([201, 409]);
});

test('a new VIN asks before dropping the car link and the contracts tied to the old one', async () => {
  const server = await serverWithCars();
  const { owner, id } = await server.connectedAsset();
  const tied = await linkedContract(server, owner, { id }, { vin: CAMRY.vin });
  const untied = await linkedContract(server, owner, { id });

  const asked = await owner.patch(`/assets/${id}`, { vin: OTHER_VIN });
  expect(asked.body).toMatchObject({
    code: 'links_would_drop',
    detail: `This change disconnects the vehicle, unlinks contract ${tied.contractNumber}, and erases the readings that the vehicle reported.`,
  });
  expect((await owner.get(`/assets/${id}`)).body).toMatchObject({ vin: CAMRY.vin, reading: { status: 'active' } });

  const changed = await owner.patch(`/assets/${id}`, { vin: OTHER_VIN, dropLinks: true });
  expect(changed.body).toMatchObject({ vin: OTHER_VIN, connectionId: null, reading: { odometerKm: null } });
  expect((await owner.get(`/assets/${id}/contracts`)).body).toMatchObject([{ id: untied.id }]);
});

test('decoded values follow a corrected VIN, and typed ones stay', async () => {
  const owner = await (await testServer()).newOwner();
  const path = `/assets/${(await addAsset(owner, { vin: '4T1G31AK7NU000123', year: 2022, fuel: 'hybrid' })).id}`;
  const { body: gasoline } = await owner.patch(path, { vin: '4T1G11AK7NU000123' });
  expect(gasoline.fuel).toBe('gasoline');
  expect(gasoline.coverages.map(({ kind }) => kind).sort()).toEqual(['basic', 'corrosion', 'powertrain']);

  const { body: prius } = await owner.patch(path, { vin: 'JTDKARFU0H3000001' });
  expect(prius).toMatchObject({ year: 2017, model: 'Prius', nickname: 'Prius', fuel: 'hybrid' });

  await owner.patch(path, { model: 'Prius Four' });
  const { body: typed } = await owner.patch(path, { vin: CAMRY.vin, year: 2017 });
  expect(typed).toMatchObject({ year: 2017, model: 'Prius Four', fuel: 'gasoline' });
});

test('a blank nickname follows the model, and a typed one stays', async () => {
  const owner = await (await testServer()).newOwner();
  const path = `/assets/${(await addAsset(owner, { nickname: '', make: 'Ford', model: 'F-350' })).id}`;
  expect((await owner.patch(path, { model: 'F-250' })).body.nickname).toBe('F-250');
  await owner.patch(path, { nickname: 'Hauler' });
  expect((await owner.patch(path, { model: 'F-350' })).body.nickname).toBe('Hauler');
});

describe('a change of type', () => {
  /** Checks that the unconfirmed change alters nothing, then confirms it. */
  async function confirmChange(owner, id, changes) {
    const state = () =>
      Promise.all(['', '/odometer-history'].map(async (rest) => (await owner.get(`/assets/${id}${rest}`)).body));
    const [before, history] = await state();
    const { body: refusal } = await owner.patch(`/assets/${id}`, changes);
    expect(await state()).toEqual([before, history]);
    await owner.patch(`/assets/${id}`, { ...changes, dropLinks: true });
    const [after, historyAfter] = await state();
    return { losses: refusal.errors.map(({ message }) => message), before, history, after, historyAfter };
  }

  test('to RV disconnects, and keeps the odometer history and the chassis’s warranty', async () => {
    const { owner, id } = await (await serverWithCars()).connectedAsset();
    const { losses, before, history, after, historyAfter } = await confirmChange(owner, id, {
      type: 'rv',
      make: 'Winnebago',
    });
    expect(losses).toEqual(['disconnects the vehicle']);
    expect(after).toMatchObject({ connectionId: null, reading: { odometerKm: before.reading.odometerKm } });
    expect([history.length, historyAfter]).toEqual([1, history]);
    expect(after.coverages).toHaveLength(3);
    expect((await owner.patch(`/assets/${id}`, CAMRY)).body.coverages).toHaveLength(3);
  });

  test('to Boat lists all that goes, and keeps the owner’s own coverages', async () => {
    const { owner, id } = await (await serverWithCars()).connectedAsset();
    await owner.post(`/assets/${id}/warranty`, { kind: 'other', label: 'Stereo', months: 24 });
    const { losses, after } = await confirmChange(owner, id, { type: 'boat', vin: null });
    expect(losses).toEqual([
      `removes the VIN ${CAMRY.vin}`,
      'disconnects the vehicle',
      'erases the odometer history',
      'removes 3 typical car coverages',
    ]);
    expect(after).toMatchObject({ reading: { odometerKm: null }, coverages: [{ label: 'Stereo' }] });
  });

  test('to one with no odometer leaves no distance limit to pass', async () => {
    const owner = await (await testServer()).newOwner();
    const { id } = await addAsset(owner, { type: 'motorcycle' });
    await owner.post(`/assets/${id}/warranty`, { kind: 'basic', months: 24, distanceKm: 8046 });
    await owner.post(`/assets/${id}/odometer`, { odometerKm: 9000 });
    const { losses, after, historyAfter } = await confirmChange(owner, id, { type: 'other' });
    expect(losses).toEqual(['erases the odometer history', 'removes the distance limit of 1 coverage']);
    expect(after).toMatchObject({ vin: CAMRY.vin, coverages: [{ months: 24, distanceKm: null }] });
    expect(historyAfter).toEqual([]);
  });
});

test('deleting an asset unlinks its car and removes its files, and the administrator keeps its contract', async () => {
  const server = await serverWithCars();
  const { owner, id } = await server.connectedAsset();
  const contract = await linkedContract(server, owner, { id });
  await uploadDocument(owner, id);

  await owner.delete(`/assets/${id}`);
  await server.background.runJobs();

  expect(server.calls.filter(({ call }) => call.startsWith('DELETE'))).toMatchObject([{ status: 204 }]);
  expect(await storedFileIds(server.ctx)).toEqual([]);
  expect((await owner.get(`/contracts/${contract.id}`)).status).toBe(404);
  expect((await server.admin.get(`/admin/contracts/${contract.contractNumber}`)).body.status).toBe('active');
});
