import { expect, test } from 'vitest';

import { addAsset, CAMRY, testServer } from '../../../test/harness';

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
