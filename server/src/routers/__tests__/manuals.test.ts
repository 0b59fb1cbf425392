import { TEXT_VERSION } from '@warranty-garage/domain/manuals/text';
import { describe, expect, it, vi } from 'vitest';

import { samplePdf, samplePhoto, storedFileIds, uploadDocument } from '../../../test/documents';
import { testServer } from '../../../test/harness';
import { CAMRY_MANUAL, lockedPdf, MANUAL_LINK, manualForm, pdfOf, publishManual } from '../../../test/manuals';
import { addAsset } from '../../../test/owners';
import { createBackground } from '../../core/background';
import { runDueJobs } from '../../core/outbox';
import { extractText, rereadOutdatedTexts } from '../../services/manuals/texts';

async function garage() {
  const server = await testServer();
  const owner = await server.newOwner();
  const asset = await addAsset(owner);
  const get = async (path) => (await owner.get(`/assets/${asset.id}/manuals${path}`)).body;
  return { ...server, owner, asset, manuals: () => get(''), suggestions: () => get('/suggestions') };
}

const texts = ({ db }) => db.selectFrom('pdfTexts').select('storageId').execute();
const TOWING = ['Towing\nUse a flatbed truck.'];

describe('the catalog', () => {
  it('shows an owner true matches only, the owner’s manual first, and near misses apart', async () => {
    const { admin, manuals, suggestions } = await garage();
    await publishManual(admin, { title: 'A radio guide', kind: 'Infotainment' });
    await publishManual(admin, { make: 'TOYOTA' });
    await publishManual(admin, { yearFrom: 2018, yearTo: null, title: 'Next generation' });

    expect(await manuals()).toMatchObject([
      { title: 'Owner’s Manual', year: 2016, url: MANUAL_LINK, kind: 'owners_manual', language: 'en', file: null },
      { kind: 'infotainment' },
    ]);
    expect(await suggestions()).toMatchObject({
      nearMisses: [{ title: 'Next generation', year: 2018, differs: 'year' }],
      makerPage: { make: 'Toyota', url: expect.stringContaining('toyota.com') },
    });
  });

  it.each([
    ['url', { url: 'javascript:alert(1)' }],
    ['url', { url: 'ftp://example.com/a.pdf' }],
    ['url', { url: undefined }],
    ['yearTo', { yearTo: 2014 }],
    ['yearFrom', { yearFrom: 16 }],
    ['model', { model: '--' }],
    ['title', { title: ' ' }],
    ['kind', { kind: 'novel' }],
    ['language', { language: 'English' }],
  ])('refuses a bad %s: %o', async (field, fields) => {
    const { admin } = await testServer();
    const { status, body } = await admin.post('/admin/manuals', { ...CAMRY_MANUAL, url: MANUAL_LINK, ...fields });
    expect([status, body.errors[0].field]).toEqual([400, field]);
  });

  it('refuses a file that is not a PDF, and keeps nothing', async () => {
    const { admin, ctx } = await testServer();
    expect((await admin.post('/admin/manuals', manualForm(CAMRY_MANUAL, await samplePhoto()))).status).toBe(415);
    expect(await storedFileIds(ctx)).toEqual([]);
  });

  it('serves a PDF and its text, changes nothing for the same again, and forgets a replaced one', async () => {
    const { admin, owner, ctx, background, manuals } = await garage();
    const pdf = await pdfOf(TOWING);
    const { id, outcome, textState } = await publishManual(admin, {}, pdf);
    expect([outcome, textState]).toEqual(['added', 'pending']);
    await background.runJobs();
    const [{ file }] = await manuals();
    expect(file).toMatchObject({ textState: 'ready', pageCount: 1, sizeBytes: pdf.length });
    expect((await owner.get(`/manuals/${id}/file`)).bytes).toEqual(pdf);
    expect((await owner.get(`/manuals/${id}/text`)).body.pages[0]).toContain('flatbed');

    expect(await publishManual(admin, {}, pdf)).toMatchObject({ id, outcome: 'unchanged' });
    expect(await storedFileIds(ctx)).toEqual([file.storageId]);

    expect(await publishManual(admin, {}, await lockedPdf())).toMatchObject({ id, outcome: 'updated' });
    await background.runJobs();
    expect((await owner.get(`/manuals/${id}/text`)).body).toMatchObject({ status: 409, code: 'text_locked' });
    expect(await storedFileIds(ctx)).not.toContain(file.storageId);

    expect((await admin.delete(`/admin/manuals/${id}`)).status).toBe(204);
    await background.runJobs();
    expect([await manuals(), await storedFileIds(ctx), await texts(ctx)]).toEqual([[], [], []]);
  });

  it('reads a manual again after an upgrade, and serves its old text meanwhile', async () => {
    const { admin, owner, ctx, background, manuals } = await garage();
    const { id } = await publishManual(admin, {}, await pdfOf(TOWING));
    await background.runJobs();
    const old = { pages: ['Towing'], outline: [] };
    await ctx.db
      .updateTable('pdfTexts')
      .set({ textVersion: 1, content: JSON.stringify(old) })
      .execute();

    const quiet = { ...ctx, wakeOutbox() {} };
    await rereadOutdatedTexts.run(quiet);
    await rereadOutdatedTexts.run(quiet);
    expect(await ctx.db.selectFrom('outbox').select('kind').execute()).toHaveLength(1);
    expect((await owner.get(`/manuals/${id}/text`)).body).toEqual(old);

    await background.runJobs();
    expect((await manuals())[0].file).toMatchObject({ textState: 'ready', textVersion: TEXT_VERSION });
    expect((await owner.get(`/manuals/${id}/text`)).body.index.terms).toContain('truck');
  });

  it('corrects some fields and keeps the rest, but not into a twin of another entry', async () => {
    const { admin } = await testServer();
    const { id } = await publishManual(admin, {}, samplePdf());
    await publishManual(admin, { title: 'Quick guide' });
    const correct = async (fields) => (await admin.patch(`/admin/manuals/${id}`, fields)).body;

    expect((await correct({ title: 'QUICK GUIDE' })).code).toBe('duplicate_manual');
    expect(await correct({ yearTo: 2019 })).toMatchObject({ yearFrom: 2015, yearTo: 2019, sizeBytes: 1024, url: null });
    expect(await correct({ url: MANUAL_LINK })).toMatchObject({ sizeBytes: null, url: MANUAL_LINK });
    expect(await correct(manualForm({}, samplePdf(2048)))).toMatchObject({ sizeBytes: 2048, url: null });
  });

  it('makes one entry of the same manual published at once', async () => {
    const { admin } = await testServer();
    await Promise.allSettled([1, 2, 3].map(() => publishManual(admin)));
    expect((await admin.get('/admin/manuals?make=toyota')).body).toHaveLength(1);
  });

  it('lets the operator correct, hide and restore a maker’s page', async () => {
    const { admin, suggestions } = await garage();
    const bundled = (await suggestions()).makerPage;
    await admin.put('/admin/maker-pages/toyota', { url: MANUAL_LINK });
    expect((await suggestions()).makerPage).toEqual({ make: 'Toyota', url: MANUAL_LINK });
    await admin.put('/admin/maker-pages/toyota', { url: null });
    expect((await suggestions()).makerPage).toBeNull();
    await admin.delete('/admin/maker-pages/Toyota');
    expect((await suggestions()).makerPage).toEqual(bundled);
  });
});

describe('a near match', () => {
  it('can be adopted, stays labelled, and can be put back', async () => {
    const { admin, owner, asset, manuals, suggestions } = await garage();
    const near = await publishManual(admin, { yearFrom: 2018, yearTo: 2018 });
    const far = await publishManual(admin, { yearFrom: 2024, yearTo: 2024 });
    const path = ({ id }) => `/assets/${asset.id}/manuals/${id}`;
    expect((await owner.put(path(far))).body.code).toBe('not_near_match');

    await owner.put(path(near));
    expect([await manuals(), (await suggestions()).nearMisses]).toMatchObject([[{ id: near.id, differs: 'year' }], []]);
    await owner.delete(path(near));
    expect([await manuals(), (await suggestions()).nearMisses]).toMatchObject([[], [{ id: near.id }]]);
  });

  it('loses its label, or its place, when the asset is edited, and its row goes with the asset', async () => {
    const { admin, owner, asset, manuals, ctx } = await garage();
    await owner.put(`/assets/${asset.id}/manuals/${(await publishManual(admin, { yearFrom: 2018, yearTo: 2018 })).id}`);
    await owner.patch(`/assets/${asset.id}`, { year: 2018 });
    expect((await manuals()).map(({ differs }) => differs)).toEqual([undefined]);
    await owner.patch(`/assets/${asset.id}`, { year: 2012 });
    expect(await manuals()).toEqual([]);
    await owner.delete(`/assets/${asset.id}`);
    expect(await ctx.db.selectFrom('adoptedManuals').selectAll().execute()).toEqual([]);
  });

  it('is a true match when only its make is named the old way', async () => {
    const { admin, owner } = await garage();
    await publishManual(admin, { make: 'Ram', model: '1500' });
    const { id } = await addAsset(owner, { make: 'Dodge', model: 'Ram 1500', vin: '1C6RR7LT4GS123456' });
    expect((await owner.get(`/assets/${id}/manuals`)).body).toMatchObject([{ make: 'Ram' }]);
  });
});

describe('an owner’s own manuals', () => {
  it('are listed, and a PDF is read once it is filed as a manual, for its owner alone', async () => {
    const { owner, asset, ctx, background, manuals, newOwner } = await garage();
    await uploadDocument(owner, asset.id, { title: 'Forum guide', category: 'manual', url: MANUAL_LINK });
    const { body: pdf } = await uploadDocument(owner, asset.id, { category: 'other', file: await pdfOf(TOWING) });
    expect(await manuals()).toMatchObject([{ source: 'glovebox', url: MANUAL_LINK, file: null }]);
    expect(await texts(ctx)).toEqual([]);

    await owner.patch(`/documents/${pdf.id}`, { category: 'manual' });
    await background.runJobs();
    expect((await manuals()).find(({ id }) => id === pdf.id).file.textState).toBe('ready');
    expect((await owner.get(`/documents/${pdf.id}/text`)).body.outline[0].title).toBe('Towing');
    expect((await (await newOwner()).get(`/documents/${pdf.id}/text`)).status).toBe(404);
  });

  it('are read ahead of the catalog’s that were waiting', async () => {
    const { admin, owner, asset, ctx, background } = await garage();
    await background.stop();
    await publishManual(admin, {}, samplePdf());
    const { body: own } = await uploadDocument(owner, asset.id, { category: 'manual', file: samplePdf() });
    const read = vi.spyOn(ctx.files, 'read');
    await runDueJobs(ctx, extractText, new AbortController().signal);
    expect(read.mock.calls.map(([storageId]) => storageId === own.storageId)).toEqual([true, false]);
  });

  it('take turns with other owners’, and never wait for another’s slow one', async () => {
    const { owner, asset, ctx, background, newOwner } = await garage();
    await background.stop();
    const add = async (client, { id }) => (await uploadDocument(client, id, { category: 'manual' })).body.storageId;
    for (let count = 0; count < 12; count++) await add(owner, asset);
    const other = await newOwner();
    const others = await add(other, await addAsset(other));

    const started = [];
    let finish;
    const slow = new Promise((resolve) => (finish = resolve));
    const run = async (_ctx, { storageId }) => void (started.push(storageId) && storageId !== others && (await slow));
    const done = createBackground(ctx, [{ ...extractText, run }], []).runJobs();
    await vi.waitFor(() => expect(started).toContain(others));
    expect(started.length).toBeLessThanOrEqual(2);
    finish();
    await done;
    expect(started).toHaveLength(13);
  });

  it('leave no text behind when their asset is deleted while they are read', async () => {
    const { owner, asset, ctx, background } = await garage();
    await uploadDocument(owner, asset.id, { category: 'manual', file: await pdfOf(TOWING) });
    await owner.delete(`/assets/${asset.id}`);
    await background.runJobs();
    expect([await storedFileIds(ctx), await texts(ctx)]).toEqual([[], []]);
  });
});
