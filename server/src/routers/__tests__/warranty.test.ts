import { MAX_COVERAGES_PER_ASSET } from '@warranty-garage/domain/schemas';
import { describe, expect, test } from 'vitest';

import { addAsset, CAMRY, testServer } from '../../../test/harness';
import { copyPrefilled } from '../../../test/prefilled';

const BOAT = { type: 'boat', vin: null, make: 'Boston Whaler', model: 'Montauk' };
/** Its VIN is not a US one, so nothing confirms what was typed. */
const TYPED_KIA = { vin: 'KNAZZZZZZNZ000001', year: 2022, make: 'Kia', model: 'Forte', fuel: 'gasoline' };

async function garageWith(fields = {}) {
  const server = await testServer();
  const owner = await server.newOwner();
  const asset = await addAsset(owner, fields);
  const path = `/assets/${asset.id}`;
  const list = async () => (await owner.get(`${path}/warranty`)).body;
  const ofKind = async (wanted: string) => (await list()).find(({ kind }: any) => kind === wanted);
  return { server, owner, asset, path, list, ofKind };
}

describe('coverages', () => {
  test('are added, edited and removed under the owner’s label', async () => {
    const { owner, path, list } = await garageWith(BOAT);
    const added = await owner.post(`${path}/warranty`, { kind: 'other', label: 'Hull', months: 120 });
    expect(added).toMatchObject({ status: 201, body: { label: 'Hull', distanceKm: null, source: 'manual' } });

    await owner.patch(`${path}/warranty/${added.body.id}`, { months: 60 });
    expect((await owner.get(path)).body.coverages).toEqual([{ ...added.body, months: 60 }]);

    expect((await owner.delete(`${path}/warranty/${added.body.id}`)).status).toBe(204);
    expect(await list()).toEqual([]);
  });

  test('a refusal names its field and changes nothing', async () => {
    const { owner, path, list } = await garageWith(BOAT);
    const { body: kept } = await owner.post(`${path}/warranty`, { kind: 'basic', months: 12 });
    for (const [field, change] of Object.entries({
      months: { months: 0 },
      label: { kind: 'other' },
      distanceKm: { distanceKm: 500 },
    })) {
      const reply = await owner.patch(`${path}/warranty/${kept.id}`, change);
      expect(reply).toMatchObject({ status: 400, body: { errors: [{ field }] } });
    }
    expect(await list()).toEqual([kept]);
  });

  test('stop at the limit, even when added at once', async () => {
    const { owner, path, list } = await garageWith(BOAT);
    const add = () => owner.post(`${path}/warranty`, { kind: 'other', label: 'Pump', months: 12 });
    const replies = await Promise.all(Array.from({ length: MAX_COVERAGES_PER_ASSET + 3 }, add));
    expect(replies.filter(({ body }) => body.code === 'coverage_limit')).toHaveLength(3);
    expect(await list()).toHaveLength(MAX_COVERAGES_PER_ASSET);
  });

  test('can’t be reached through another asset', async () => {
    const { server, ofKind } = await garageWith();
    const stranger = await server.newOwner();
    const theirs = await addAsset(stranger, BOAT);
    expect((await stranger.delete(`/assets/${theirs.id}/warranty/${(await ofKind('basic')).id}`)).status).toBe(404);
  });
});

describe('typical terms', () => {
  test('prefill a decoded US car', async () => {
    const { asset, list } = await garageWith();
    expect(asset.fuel).toBe('gasoline');
    expect(await list()).toMatchObject([
      { kind: 'basic', months: 36, distanceKm: 57_936, source: 'decoded' },
      { kind: 'powertrain', months: 60, distanceKm: 96_560 },
      { kind: 'corrosion', months: 60, distanceKm: null },
    ]);
  });

  test('are only offered for a car typed by hand, and follow the answers', async () => {
    const { owner, path, list, ofKind } = await garageWith(TYPED_KIA);
    expect(await list()).toEqual([]);
    expect((await owner.get(`${path}/typical-terms`)).body).toMatchObject({ applied: false, questions: ['boughtNew'] });

    await owner.put(`${path}/typical-terms`, {});
    const shorter = await ofKind('powertrain');
    expect(shorter.months).toBe(60);
    await owner.patch(path, { boughtNew: true });
    expect(await ofKind('powertrain')).toMatchObject({ id: shorter.id, months: 120 });
  });

  test('go back to an offer when another make is typed, and leave the owner’s own alone', async () => {
    const { owner, path, list, ofKind } = await garageWith();
    await owner.patch(`${path}/warranty/${(await ofKind('basic')).id}`, { months: 48 });
    await owner.delete(`${path}/warranty/${(await ofKind('corrosion')).id}`);
    await owner.patch(path, TYPED_KIA);
    expect(await list()).toMatchObject([{ kind: 'basic', months: 48 }]);
    expect((await owner.get(`${path}/typical-terms`)).body).toMatchObject({ applied: false, terms: [{ months: 60 }] });

    await owner.patch(path, CAMRY);
    expect(await list()).toMatchObject([{ kind: 'basic', months: 48 }, { kind: 'powertrain' }]);
  });

  test('ask whether a hybrid plugs in, where only a plug-in has a battery term', async () => {
    const { owner, path, ofKind } = await garageWith({
      vin: '5UXTA6C06M9100001',
      year: 2021,
      make: 'BMW',
      model: 'X5',
    });
    expect((await owner.get(`${path}/typical-terms`)).body).toMatchObject({ applied: true, questions: ['fuel'] });
    await owner.patch(path, { fuel: 'phev' });
    expect((await ofKind('ev_battery')).months).toBe(96);
  });

  test('take a listed trim', async () => {
    const { owner, path, ofKind } = await garageWith({ ...TYPED_KIA, make: 'Tesla', model: 'Model Y', fuel: 'bev' });
    expect((await owner.put(`${path}/typical-terms`, { trim: 'Plaid' })).status).toBe(400);
    await owner.put(`${path}/typical-terms`, { trim: 'Long Range or Performance' });
    expect((await ofKind('ev_battery')).distanceKm).toBe(193_121);
    expect((await owner.put(`${path}/typical-terms`, { trim: null })).body.questions).toEqual(['trim']);
    expect((await ofKind('ev_battery')).distanceKm).toBe(160_934);
  });

  test.each(['motorcycle', 'vehicle'])('never give a Honda motorcycle a car’s terms, saved as a %s', async (type) => {
    const { owner, path, list } = await garageWith({
      type,
      vin: 'JH2SC7900JK000001',
      year: 2018,
      make: 'Honda',
      model: 'Gold Wing',
    });
    expect((await owner.put(`${path}/typical-terms`, {})).body.code).toBe('no_typical_terms');
    expect(await list()).toEqual([]);
  });

  test('give way to a coverage that the owner adds', async () => {
    const { owner, path, list } = await garageWith();
    await owner.post(`${path}/warranty`, { kind: 'basic', months: 36, distanceKm: 58_000.9 });
    await owner.patch(path, { nickname: 'Ours' });
    expect((await list()).filter(({ kind }: any) => kind === 'basic')).toMatchObject([
      { distanceKm: 58_000, source: 'manual' },
    ]);
  });

  test('survive another coverage taking their kind, and can be restored', async () => {
    const { owner, path, list, ofKind } = await garageWith();
    const [basic, corrosion] = [await ofKind('basic'), await ofKind('corrosion')];
    await owner.patch(`${path}/warranty/${basic.id}`, { kind: 'corrosion' });
    await owner.patch(`${path}/warranty/${basic.id}`, { months: 40 });
    await owner.patch(`${path}/warranty/${(await ofKind('powertrain')).id}`, { months: 84 });
    await owner.patch(path, { boughtNew: true });
    expect(await list()).toContainEqual(corrosion);
    expect((await owner.get(`${path}/typical-terms`)).body.restorable).toMatchObject([{ kind: 'basic' }]);

    expect((await owner.put(`${path}/typical-terms`, { restore: true })).body.restorable).toEqual([]);
    expect((await list()).map(({ kind, months, source }) => `${kind} ${months} ${source}`).sort()).toEqual([
      'basic 36 decoded',
      'corrosion 40 manual',
      'corrosion 60 decoded',
      'powertrain 84 manual',
    ]);
  });

  test('can be restored after all were removed', async () => {
    const { owner, path, list } = await garageWith();
    for (const { id } of await list()) await owner.delete(`${path}/warranty/${id}`);
    await owner.put(`${path}/typical-terms`, { restore: true });
    expect(await list()).toHaveLength(3);
  });

  test('follow the operator’s rows, but never over an owner’s edit or removal', async () => {
    const { server, owner, path, list, ofKind } = await garageWith();
    await owner.patch(`${path}/warranty/${(await ofKind('basic')).id}`, { months: 48 });
    await owner.delete(`${path}/warranty/${(await ofKind('corrosion')).id}`);

    const terms = ['basic', 'powertrain', 'corrosion'].map((kind) => ({ kind, months: 99, from: 2010 }));
    expect((await server.admin.put('/admin/factory-terms/TOYOTA', { terms })).body).toEqual({
      source: 'operator',
      terms,
    });
    await server.background.runJobs();
    expect(await list()).toMatchObject([
      { kind: 'basic', months: 48 },
      { kind: 'powertrain', months: 99 },
    ]);

    await server.admin.delete('/admin/factory-terms/Toyota');
    await server.background.runJobs();
    expect(await list()).toMatchObject([{ months: 48 }, { months: 60 }]);
  });

  test('the operator’s rows reach more cars than one job takes', async () => {
    const { server, owner, asset } = await garageWith();
    await copyPrefilled(server.ctx.db, asset.id, 205);
    await server.admin.put('/admin/factory-terms/Toyota', { terms: [{ kind: 'basic', months: 99, from: 2010 }] });
    await server.background.runJobs();
    expect((await owner.get('/assets')).body).toMatchObject(Array(206).fill({ coverages: [{ months: 99 }] }));
  });

  test('the operator’s bad row is refused by name', async () => {
    const { admin } = await testServer();
    const reply = await admin.put('/admin/factory-terms/Kia', {
      terms: [{ kind: 'basic', months: 12, from: 2020, to: 2019 }],
    });
    expect(reply.body.errors).toMatchObject([{ field: 'terms.0.to' }]);
    expect((await admin.get('/admin/factory-terms/Kia')).body.source).toBe('bundled');
  });
});
