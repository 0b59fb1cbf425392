import { readFile } from 'node:fs/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import { expect, test, vi } from 'vitest';

import { fileClaim, REPORT } from '../../../server/test/claims';
import { samplePdf, samplePhoto } from '../../../server/test/documents';
import { problem } from '../bad-network';
import { offline, ownerWithPhone } from '../owner-with-phone';
import type { Network } from '../phone';

test('a claim made offline is sent after a restart, and leaves its number but no file', async () => {
  const { phone, app, http, addClaim, claims } = await ownerWithPhone();
  phone.online = false;
  const id = await addClaim(app);
  await phone.advance(HOUR_MS);
  expect(app.entries()).toMatchObject([{ id, state: 'queued' }]);
  expect(http).not.toHaveBeenCalled();

  app.kill();
  phone.online = true;
  const next = phone.launch();
  await phone.settle();
  expect(await claims()).toHaveLength(1);
  expect(next.getSnapshot()).toMatchObject({
    entries: [],
    records: [{ id, kind: 'receipt', claimNumber: 'CL-100001' }],
  });
  expect(phone.disk.files.size).toBe(0);
});

test.each([
  ['a portal’s page', { status: 200, body: '<html>', retryAfter: null }],
  ['a portal’s JSON', { status: 200, body: { id: 'guest' }, retryAfter: null }],
  ['a portal’s refusal', { status: 403, body: '<html>', retryAfter: null }],
  ['an ended sign-in', problem(401)],
  ['a server fault', problem(500)],
])('%s neither acknowledges nor refuses an item, however often', async (_name, reply) => {
  const { phone, app, addClaim } = await ownerWithPhone();
  phone.network = async () => reply;
  await addClaim(app);
  for (let tries = 0; tries < 30; tries++) await phone.advance(HOUR_MS);
  expect(app.entries()).toMatchObject([{ state: 'queued' }]);
});

test('waits double up to five minutes, and a wake ends one', async () => {
  const { phone, app, addClaim } = await ownerWithPhone();
  const tries = (phone.network = vi.fn(offline));
  await addClaim(app);
  await phone.settle();
  for (const [at, seconds] of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].entries()) {
    await phone.advance(seconds * 1000 - 1);
    expect(tries).toHaveBeenCalledTimes(at + 1);
    await phone.advance(1);
  }
  await app.wake();
  await phone.settle();
  expect(tries).toHaveBeenCalledTimes(12);
});

test('Retry-After holds even through a wake', async () => {
  const { phone, app, http, addClaim, claims } = await ownerWithPhone();
  http.mockResolvedValueOnce(problem(429, '120'));
  await addClaim(app);
  await phone.settle();
  await app.wake();
  await phone.advance(2 * MINUTE_MS - 1);
  expect(http).toHaveBeenCalledTimes(1);
  await phone.advance(1);
  expect(await claims()).toHaveLength(1);
});

test('a clock that is set back doesn’t stretch a wait', async () => {
  const { phone, app, http, addClaim, claims } = await ownerWithPhone();
  http.mockResolvedValueOnce(problem(429, '120'));
  await addClaim(app);
  await phone.settle();
  phone.clockErrorMs = -365 * DAY_MS;
  await phone.advance(2 * MINUTE_MS);
  expect(await claims()).toHaveLength(1);
});

test('a request that hangs holds up nothing else, and is given up after a minute', async () => {
  const { phone, app, asset, addClaim, divertClaims } = await ownerWithPhone();
  const hang = vi.fn<Network>(() => new Promise(() => {}));
  divertClaims(hang);
  await addClaim(app);
  await app.add({ kind: 'odometer', assetId: asset.id, odometerKm: 50_000, files: [] });
  await expect.poll(app.entries, { timeout: 20_000 }).toMatchObject([{ kind: 'claim', state: 'sending' }]);
  expect(phone.acknowledged).toMatchObject([{ reading: { odometerKm: 50_000 } }]);

  await vi.waitUntil(() => hang.mock.calls.length === 1, 20_000);
  await phone.advance(MINUTE_MS);
  expect(app.entries()).toMatchObject([{ state: 'queued' }]);
});

test('a refused claim keeps its reason and photo until it is edited', async () => {
  const { phone, app, http, addClaim, claims } = await ownerWithPhone();
  const id = await addClaim(app, { lossDate: '2030-01-01' });
  await phone.settle();
  app.kill();
  http.mockClear();
  const next = phone.launch();
  await phone.advance(DAY_MS);
  expect(next.entries()).toMatchObject([{ state: 'needs_attention', refusal: { errors: [{ field: 'lossDate' }] } }]);
  expect([http.mock.calls.length, phone.disk.files.size]).toEqual([0, 1]);

  await addClaim(next, {}, id);
  await phone.settle();
  expect(await claims()).toMatchObject([{ lossDate: REPORT.lossDate, photoIds: [expect.any(String)] }]);
  expect(phone.disk.files.size).toBe(0);
});

test('photos that the server swept are sent again', async () => {
  const { server, owner, phone, app, http, addClaim, divertClaims, claims } = await ownerWithPhone();
  divertClaims(offline);
  await addClaim(app);
  await phone.settle();
  server.advance(2 * DAY_MS);
  await server.background.runSweeps();
  expect(await server.ctx.db.selectFrom('documents').selectAll().execute()).toEqual([]);

  phone.network = http;
  await phone.advance(MINUTE_MS);
  const [{ photoIds }] = await claims();
  expect((await owner.get(`/documents/${photoIds[0]}/file`)).bytes).toEqual(await samplePhoto());
});

test.each([1, 2])('a disk that fills at write %i is reported, and nothing is queued', async (failing) => {
  const { phone, app, addClaim } = await ownerWithPhone();
  let writes = 0;
  phone.isDiskFull = () => ++writes === failing;
  await expect(addClaim(app)).rejects.toThrow('No space');
  expect(app.entries()).toEqual([]);

  await phone.advance(DAY_MS + 1);
  phone.launch();
  await phone.settle();
  expect(phone.disk.files.size).toBe(0);
});

test('a file that has gone from the phone needs attention', async () => {
  const { phone, app, addClaim } = await ownerWithPhone();
  phone.online = false;
  await addClaim(app);
  phone.disk.files.clear();
  phone.online = true;
  await app.wake();
  await phone.settle();
  expect(app.entries()).toMatchObject([{ state: 'needs_attention', refusal: { code: 'file_lost' } }]);
});

test('a photo that the server refuses is named, and the others go once it is removed', async () => {
  const { owner, asset, contract, phone, app, claims } = await ownerWithPhone();
  const claimId = (await fileClaim(owner, contract.id)).body.id;
  const files = await app.keepFiles(
    [await samplePhoto(), Buffer.from('Not a photo')].map((bytes) => phone.pick(bytes)),
  );
  const id = await app.add({ kind: 'claim_photos', assetId: asset.id, claimId, files, documentIds: [] });
  await phone.settle();
  expect(app.entries()).toMatchObject([{ refusal: { code: 'unsupported_type', photoId: files[1]!.id } }]);

  await app.retry(id, files[1]!.id);
  await phone.settle();
  expect(await claims()).toMatchObject([{ photoIds: [expect.any(String)] }]);
  expect(phone.disk.files.size).toBe(0);
});

test('two tabs with one draft keep each other’s photos', async () => {
  const { phone, app, place } = await ownerWithPhone();
  const tab = phone.launch();
  await app.saveDraft({ ...place, id: 'one', typed: {} });
  await app.addDraftFiles('one', [phone.pick(await samplePhoto())]);
  await tab.saveDraft({ ...place, id: 'one', typed: { description: 'It' } });
  expect(tab.getSnapshot().records).toMatchObject([{ files: [{}], typed: { description: 'It' } }]);
  expect(phone.disk.files.size).toBe(1);
});

test('two tabs keep each other’s items, send each once, and don’t send what the other discarded', async () => {
  const { phone, app, addClaim, claims } = await ownerWithPhone();
  const tab = phone.launch();
  phone.online = false;
  const [discarded] = await Promise.all([addClaim(app), addClaim(tab), addClaim(app)]);
  await Promise.all([app.wake(), tab.wake()]);
  await tab.discard(discarded);
  phone.online = true;
  await addClaim(app);
  await tab.wake();
  await phone.settle();
  expect(await claims()).toHaveLength(3);
  expect([app.entries(), tab.entries()]).toEqual([[], []]);
});

test('a second Submit or a late draft can’t replace a claim that is on its way or has arrived', async () => {
  const { phone, app, place, addClaim, claims } = await ownerWithPhone();
  const draft = { ...place, id: 'one', typed: {} };
  await app.saveDraft(draft);
  for (let taps = 0; taps < 2; taps++) {
    await Promise.all([addClaim(app, {}, 'one'), addClaim(app, {}, 'one')]);
    await app.saveDraft(draft);
    await phone.settle();
  }
  expect(await claims()).toHaveLength(1);
  expect(app.getSnapshot().records).toMatchObject([{ kind: 'receipt' }]);
});

test('signing out mid-claim sends nothing more and deletes nothing', async () => {
  const { phone, app, http, addClaim } = await ownerWithPhone();
  phone.onStep = (step) => step === 'after an upload' && app.signOut();
  await addClaim(app);
  await phone.settle();
  await phone.advance(HOUR_MS);
  expect(http).toHaveBeenCalledTimes(1);
  expect([phone.disk.records.size, phone.disk.files.size]).toEqual([1, 1]);
});

test('a record from a later release is left alone, with its files', async () => {
  const { phone } = await ownerWithPhone();
  phone.disk.records.set('future', '{"kind":"hologram","id":"future"}');
  phone.disk.files.set('1-hologram', samplePdf());
  const app = phone.launch();
  await phone.settle();
  expect([app.entries(), phone.disk.records.size, phone.disk.files.size]).toEqual([[], 1, 1]);
});

test('the queue that release 0.1 left on a phone is opened and sent', async () => {
  const { owner, asset, contract, phone, claims } = await ownerWithPhone();
  const ids = { ASSET: asset.id, CONTRACT: contract.id, CLAIM: (await fileClaim(owner, contract.id)).body.id };
  const text = await readFile(new URL('queue-0.1.json', import.meta.url), 'utf8');
  for (const record of JSON.parse(text.replace(/ASSET|CONTRACT|CLAIM/g, (name) => ids[name as keyof typeof ids]))) {
    phone.disk.records.set(record.id, JSON.stringify(record));
    for (const { id, mimeType } of record.files) {
      phone.disk.files.set(id, mimeType === 'image/jpeg' ? await samplePhoto() : samplePdf());
    }
  }
  const app = phone.launch();
  await phone.settle();

  expect((await claims()).map(({ photoIds }) => photoIds.length)).toEqual([2, 1]);
  expect((await owner.get(`/assets/${asset.id}/documents`)).body).toHaveLength(2);
  expect((await owner.get(`/assets/${asset.id}/reading`)).body.odometerKm).toBe(48_300);
  expect(app.entries()).toMatchObject([{ id: 'refused', state: 'needs_attention' }]);
  expect(app.getSnapshot().records.map(({ kind }) => kind)).toEqual(['receipt', 'draft', 'document', 'receipt']);
});
