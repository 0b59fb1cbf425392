import { DAY_MS, HOUR_MS } from '@warranty-garage/domain';
import { describe, expect, test } from 'vitest';

import { clientFor } from '../../../test/client';
import { claimant } from '../../../test/claimant';
import { fileClaim, REPORT, uploadPhoto } from '../../../test/claims';
import { samplePdf, samplePhoto, storedFileIds, uploadDocument } from '../../../test/documents';
import { addAsset, testServer } from '../../../test/harness';
import { enterPhonedClaim } from '../../services/claims/filing';

const wrongFields = ({ body }: { body: any }) => body.errors.map(({ field }: any) => field);

describe('submitting', () => {
  test('a claim gets a number, shows in each list, and keeps its photos in order', async () => {
    const { owner, asset, contract } = await claimant();
    const photoIds = [await uploadPhoto(owner, asset.id), await uploadPhoto(owner, asset.id)].reverse();
    const { status, body } = await fileClaim(owner, contract.id, { photoIds });

    expect(status).toBe(201);
    expect(body).toMatchObject({ ...REPORT, photoIds, claimNumber: 'CL-100001', status: 'submitted', late: false });
    expect((await owner.get(`/claims/${body.id}`)).body).toEqual(body);
    expect((await owner.get('/claims')).body).toEqual([body]);
    expect((await owner.get(`/assets/${asset.id}/claims`)).body).toEqual([body]);
    expect((await owner.get(`/assets/${(await addAsset(owner)).id}/claims`)).body).toEqual([]);
    expect((await owner.get(`/documents/${photoIds[0]}/file`)).bytes).toEqual(await samplePhoto());
  });

  test('bad input names its field and makes nothing', async () => {
    const { owner, contract } = await claimant({ startDate: '2026-01-01', maxOdometerKm: 100_000 });
    const cases = [
      ['description', 'Too short'],
      ['description', 'x'.repeat(1001)],
      ['lossDate', '2025-12-31'],
      ['lossDate', '2027-01-08'],
      ['lossDate', '2026-02-30'],
      ['odometerKm', -1],
      ['odometerKm', null],
      ['odometerKm', 100_001],
      ['facility', ' '],
      ['photoIds', Array.from({ length: 11 }, (_, at) => `photo-${at}`)],
      ['photoIds', ['same', 'same']],
    ] as const;
    for (const [field, value] of cases) {
      const reply = await fileClaim(owner, contract.id, { [field]: value });
      expect([reply.status, wrongFields(reply)]).toEqual([400, [field]]);
    }
    expect((await owner.get('/claims')).body).toEqual([]);
    expect((await fileClaim(owner, contract.id, { lossDate: '2027-01-07' })).status).toBe(201);
  });

  test.each(['pending', 'cancelled', 'expired'])('a %s contract takes no claim', async (status) => {
    const { owner, contract } = await claimant({ status });
    expect(await fileClaim(owner, contract.id)).toMatchObject({ status: 409, body: { code: 'contract_not_active' } });
  });

  test('a loss within the term is accepted as late for 30 days after the end date', async () => {
    const { server, owner, contract } = await claimant({ endDate: '2027-01-05' });
    expect(wrongFields(await fileClaim(owner, contract.id, { lossDate: '2027-01-06' }))).toEqual(['lossDate']);
    server.advance(29 * DAY_MS);
    expect((await fileClaim(owner, contract.id)).body.late).toBe(true);
    server.advance(DAY_MS);
    expect((await fileClaim(owner, contract.id)).body.code).toBe('contract_not_active');
  });

  test('and for 30 days after the odometer passed the limit', async () => {
    const { server, owner, asset, contract } = await claimant({ maxOdometerKm: 48_300 });
    await owner.post(`/assets/${asset.id}/odometer`, { odometerKm: 48_400 });
    expect((await fileClaim(owner, contract.id)).body.late).toBe(true);
    server.advance(31 * DAY_MS);
    expect((await fileClaim(owner, contract.id)).body.code).toBe('contract_not_active');
  });

  test('a boat needs no odometer, and a GAP claim no shop', async () => {
    const { server, owner, contract } = await claimant({ vin: null }, { type: 'boat', vin: null });
    expect((await fileClaim(owner, contract.id, { odometerKm: undefined })).body.odometerKm).toBeNull();
    await server.admin.put('/admin/products/GAP', { name: 'GAP', kind: 'gap' });
    await server.admin.put(`/admin/contracts/${contract.contractNumber}`, { productCode: 'GAP' });
    expect((await fileClaim(owner, contract.id, { facility: undefined })).body.facility).toBe('');
  });
});

describe('idempotency keys', () => {
  test('retries that race across two servers make one claim', async () => {
    const { server, owner, asset, contract } = await claimant();
    const photoIds = [await uploadPhoto(owner, asset.id)];
    // Two SQLite connections in one process would block each other's thread.
    const second = server.env.DATABASE_URL ? await testServer({ env: server.env }) : server;
    const clients = [owner, clientFor(second.app, owner.token)];
    const replies = await Promise.all(
      Array.from({ length: 12 }, (_, at) => fileClaim(clients[at % 2]!, contract.id, { photoIds }, 'key')),
    );
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.claimNumber}`))).toEqual(
      new Set(['201 CL-100001']),
    );
    expect((await owner.get('/claims')).body).toHaveLength(1);
  });

  test('a replay is answered before any rule, and another body is refused', async () => {
    const { server, owner, asset, contract } = await claimant();
    const first = await fileClaim(owner, contract.id, {}, 'key');
    expect((await fileClaim(owner, contract.id, { facility: 'Other' }, 'key')).body.code).toBe(
      'idempotency_key_reused',
    );
    await owner.delete(`/assets/${asset.id}`);
    server.advance(100 * DAY_MS);
    await server.background.runSweeps();
    expect((await fileClaim(owner, contract.id, {}, 'key')).body).toEqual(first.body);
  });

  test('a refusal doesn’t use up its key, and a key belongs to its account', async () => {
    const { server, owner, contract } = await claimant();
    expect((await fileClaim(owner, contract.id, { photoIds: ['unknown'] }, 'key')).body.code).toBe('photos_missing');
    expect((await fileClaim(owner, contract.id, {}, 'key')).status).toBe(201);
    expect((await fileClaim(await server.newOwner(), contract.id, {}, 'key')).status).toBe(404);
  });
});

describe('adding to a claim', () => {
  async function openClaim() {
    const world = await claimant();
    const { body: claim } = await fileClaim(world.owner, world.contract.id);
    return { ...world, claim, add: (body: object) => world.owner.post(`/claims/${claim.id}/photos`, body) };
  }

  test('a repeat changes nothing, even once the claim is closed, but a new photo is refused then', async () => {
    const { server, owner, asset, claim, add } = await openClaim();
    const photoIds = [await uploadPhoto(owner, asset.id)];
    await Promise.all([add({ photoIds }), add({ photoIds })]);
    for (const status of ['denied', 'closed']) {
      await server.admin.post(`/admin/claims/${claim.claimNumber}/events`, { status, note: 'Wear.' });
    }
    expect((await add({ photoIds })).body.photoIds).toEqual(photoIds);
    expect((await add({ photoIds: [await uploadPhoto(owner, asset.id)] })).body.code).toBe('claim_closed');
  });

  test('requests that race stop at 30 photos', async () => {
    const { owner, asset, claim, add } = await openClaim();
    const ids = await Promise.all(Array.from({ length: 40 }, () => uploadPhoto(owner, asset.id)));
    const replies = await Promise.all([0, 10, 20, 30].map((from) => add({ photoIds: ids.slice(from, from + 10) })));
    expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['photo_limit']);
    expect((await owner.get(`/claims/${claim.id}`)).body.photoIds).toHaveLength(30);
  });

  test('a glovebox document is copied once, and the copy outlives it', async () => {
    const { server, owner, asset, add } = await openClaim();
    const { body: record } = await uploadDocument(owner, asset.id, { title: 'Oil change' });
    await Promise.all([add({ documentIds: [record.id] }), add({ documentIds: [record.id] })]);
    await owner.delete(`/documents/${record.id}`);
    await server.background.runJobs();

    const { documents } = (await add({ documentIds: [record.id] })).body;
    expect(documents).toMatchObject([{ title: 'Oil change', mimeType: 'application/pdf' }]);
    expect((await owner.get(`/documents/${documents[0].id}/file`)).bytes).toEqual(samplePdf());
    expect((await owner.get(`/assets/${asset.id}/documents`)).body).toEqual([]);
    expect(await storedFileIds(server.ctx)).toHaveLength(1);
  });

  test('another owner’s files and a link are refused, and leave no copy', async () => {
    const { server, owner, asset, add } = await openClaim();
    const stranger = await server.newOwner();
    const { id: theirAsset } = await addAsset(stranger);
    const theirs = (await uploadDocument(stranger, theirAsset)).body.id;
    const mine = (await uploadDocument(owner, asset.id)).body.id;
    const link = (await uploadDocument(owner, asset.id, { category: 'manual', url: 'https://example.com' })).body.id;

    expect((await add({ documentIds: [mine, theirs] })).status).toBe(404);
    expect((await add({ documentIds: [link] })).status).toBe(400);
    expect((await add({ photoIds: [await uploadPhoto(stranger, theirAsset)] })).body.code).toBe('photos_missing');
    expect(await storedFileIds(server.ctx)).toHaveLength(3);
  });
});

describe('who sees a claim', () => {
  const link = (owner: any, assetId: string, { contractNumber }: any, lastName: string) =>
    owner.post('/contracts/link', { assetId, contractNumber, lastName });

  test('deleting the asset hides it, the administrator keeps it, and only its maker gets it back', async () => {
    const { server, owner, asset, contract } = await claimant({ lastName: 'Okafor' });
    const photoIds = [await uploadPhoto(owner, asset.id)];
    const { body: claim } = await fileClaim(owner, contract.id, { photoIds });
    await owner.delete(`/assets/${asset.id}`);
    server.advance(DAY_MS + HOUR_MS);
    await server.background.runSweeps();
    await server.background.runJobs();
    expect((await owner.get(`/claims/${claim.id}`)).status).toBe(404);

    const buyer = await server.newOwner();
    const bought = await addAsset(buyer);
    expect((await link(buyer, bought.id, contract, 'Okafor')).body.id).toBe(contract.id);
    expect((await buyer.get('/claims')).body).toEqual([]);
    expect((await buyer.get(`/documents/${photoIds[0]}/file`)).status).toBe(404);
    await buyer.delete(`/assets/${bought.id}`);

    const again = await addAsset(owner);
    await link(owner, again.id, contract, 'Okafor');
    expect((await owner.get('/claims')).body).toEqual([{ ...claim, assetId: again.id }]);
    expect((await owner.get(`/documents/${photoIds[0]}/file`)).status).toBe(200);
  });

  test('a phoned-in claim shows to whoever holds the link, and to nobody while it is suspended', async () => {
    const { server, owner, contract } = await claimant();
    const phoneIn = () => enterPhonedClaim(server.ctx, 'clerk', contract.contractNumber, REPORT);
    const { id } = await phoneIn();
    await server.admin.put(`/admin/contracts/${contract.contractNumber}`, { lastName: 'Newholder' });
    await phoneIn();
    expect((await owner.get('/claims')).body).toMatchObject([{ id, source: 'phone' }]);
  });
});

test('the count of read events only grows, and never passes the events there are', async () => {
  const { server, owner, contract } = await claimant();
  const { id, claimNumber } = (await fileClaim(owner, contract.id)).body;
  await server.admin.post(`/admin/claims/${claimNumber}/events`, { note: 'We have it.' });
  for (const eventsRead of [99, 1]) expect((await owner.put(`/claims/${id}/read`, { eventsRead })).status).toBe(204);
  await server.admin.post(`/admin/claims/${claimNumber}/events`, { status: 'in_review' });
  expect((await owner.get('/claims')).body).toMatchObject([{ eventsRead: 2, events: { length: 3 } }]);
});

test('an attachment that was deleted is named as the cause, not the claim', async () => {
  const { owner, contract } = await claimant();
  const { id } = (await fileClaim(owner, contract.id)).body;
  const reply = await owner.post(`/claims/${id}/photos`, { documentIds: ['deleted'] });
  expect([reply.status, wrongFields(reply)]).toEqual([404, ['documentIds']]);
});
