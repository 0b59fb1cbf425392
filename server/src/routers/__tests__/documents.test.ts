import { DAY_MS, MAX_DOCUMENT_BYTES } from '@warranty-garage/domain';
import { MAX_DOCUMENTS_PER_ASSET } from '@warranty-garage/domain/schemas';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { locatedPhoto, PLACE, samplePdf, samplePhoto, storedFileIds, uploadDocument } from '../../../test/documents';
import { addAsset, testServer } from '../../../test/harness';
import { attachPhotos } from '../../services/documents/claim-photos';

/** EXIF tag 0x8825, of type long, points to the GPS block. */
const GPS_TAG = Buffer.from([0x25, 0x88, 0x04, 0x00]);
const LINK = { category: 'manual', url: 'https://example.com/manual' };

async function glovebox() {
  const server = await testServer();
  const owner = await server.newOwner();
  const asset = await addAsset(owner, { type: 'other', vin: null });
  return {
    server,
    owner,
    asset,
    upload: (parts = {}, headers = {}) => uploadDocument(owner, asset.id, parts, headers),
    list: async () => (await owner.get(`/assets/${asset.id}/documents`)).body,
    download: (id: string) => owner.get(`/documents/${id}/file`),
    async storedFiles() {
      await server.background.runJobs();
      return storedFileIds(server.ctx);
    },
  };
}

test('a document is uploaded, renamed, downloaded and deleted', async () => {
  const { owner, upload, list, download, storedFiles } = await glovebox();
  const file = samplePdf(3_000_000);
  const { status, body: added } = await upload({ title: 'TÜV Prüfung', file });
  expect(status).toBe(201);
  expect(added).toMatchObject({ title: 'TÜV Prüfung', mimeType: 'application/pdf', sizeBytes: file.length });

  await owner.patch(`/documents/${added.id}`, { title: 'TÜV Prüfung 2027' });
  expect(await list()).toEqual([{ ...added, title: 'TÜV Prüfung 2027' }]);
  const { bytes, headers } = await download(added.id);
  expect(bytes.equals(file)).toBe(true);
  expect(headers['content-disposition']).toContain(encodeURIComponent('TÜV Prüfung 2027.pdf'));

  expect((await owner.delete(`/documents/${added.id}`)).status).toBe(204);
  expect([await list(), await storedFiles()]).toEqual([[], []]);
});

test('a manual may be a link, and stays a manual', async () => {
  const { owner, upload, download } = await glovebox();
  const { body: link } = await upload(LINK);
  expect(link).toMatchObject({ ...LINK, storageId: null });
  expect((await download(link.id)).status).toBe(404);
  expect((await owner.patch(`/documents/${link.id}`, { category: 'receipt' })).status).toBe(400);
});

test('each refusal names its cause and leaves no file', async () => {
  const { upload, list, storedFiles } = await glovebox();
  const field = (name: string) => ({ status: 400, body: { errors: [{ field: name }] } });
  const problem = (status: number, code: string) => ({ status, body: { code } });

  expect(await upload({ file: samplePdf(MAX_DOCUMENT_BYTES + 1) })).toMatchObject(problem(413, 'too_large'));
  expect(await upload({ file: Buffer.from('<html>') })).toMatchObject(problem(415, 'unsupported_type'));
  expect(await upload({ file: Buffer.alloc(0) })).toMatchObject(problem(415, 'unsupported_type'));
  expect(await upload({ file: (await samplePhoto()).subarray(0, 40) })).toMatchObject(problem(422, 'unreadable_photo'));
  expect(await upload({ file: null })).toMatchObject(field('file'));
  expect(await upload({ title: ' ' })).toMatchObject(field('title'));
  expect(await upload({ ...LINK, category: 'receipt' })).toMatchObject(field('category'));
  expect(await upload({ ...LINK, url: 'javascript:alert(1)' })).toMatchObject(field('url'));
  expect(await upload({ ...LINK, file: samplePdf() })).toMatchObject(field('url'));
  expect([await list(), await storedFiles()]).toEqual([[], []]);

  expect((await upload({ file: samplePdf(MAX_DOCUMENT_BYTES) })).status).toBe(201);
});

test('uploads that race for the last places fill the glovebox exactly', async () => {
  const { owner, upload, list, storedFiles } = await glovebox();
  for (let count = 2; count < MAX_DOCUMENTS_PER_ASSET; count++) await upload(LINK);
  const replies = await Promise.all(Array.from({ length: 8 }, () => upload()));
  expect(replies.filter(({ body }) => body.code === 'document_limit')).toHaveLength(6);
  expect(await storedFiles()).toHaveLength(2);

  expect((await upload({ category: 'claim_photo', file: await samplePhoto() })).status).toBe(201);
  await owner.delete(`/documents/${(await list())[0].id}`);
  expect((await upload()).status).toBe(201);
  expect(await list()).toHaveLength(MAX_DOCUMENTS_PER_ASSET);
});

test('retries with one key store one document', async () => {
  const { upload, list, storedFiles } = await glovebox();
  const replies = await Promise.all([1, 2, 3].map(() => upload({}, { 'idempotency-key': 'once' })));
  const [only, ...others] = await list();
  expect(others).toEqual([]);
  expect(replies.map(({ body }) => body)).toEqual([only, only, only]);
  expect(await storedFiles()).toEqual([only.storageId]);
});

test.each(['jpeg', 'png', 'heic'] as const)(
  'a %s photo is known by its content and loses its location',
  async (format) => {
    const { upload, download } = await glovebox();
    const file = await locatedPhoto(format);
    const before = await sharp(file).metadata();
    expect(before.xmpAsString).toContain(PLACE);

    const { headers, bytes } = await download((await upload({ file })).body.id);
    const after = await sharp(bytes).metadata();
    expect(headers['content-type']).toBe(`image/${format}`);
    expect(after.xmpAsString?.trim() ?? '').toBe('');
    expect([before, after].map(({ exif }) => exif?.includes(GPS_TAG) ?? false)).toEqual([true, false]);
    expect(bytes.includes(PLACE)).toBe(false);
    expect(after.autoOrient).toEqual(before.autoOrient);
  },
);

describe('a claim’s photo', () => {
  test('is swept if no claim takes it, and can then be sent again', async () => {
    const { server, upload, list, download } = await glovebox();
    const file = await samplePhoto();
    const send = async () => (await upload({ category: 'claim_photo', file }, { 'idempotency-key': 'photo' })).body.id;
    const first = await send();
    await server.background.runSweeps();
    expect([await list(), (await download(first)).status]).toEqual([[], 200]);

    server.advance(DAY_MS + 1);
    await server.background.runSweeps();
    expect((await download(first)).status).toBe(404);
    expect((await download(await send())).bytes).toEqual(file);
  });

  test('once on a claim, outlives the sweep and the asset', async () => {
    const { server, owner, asset, upload, storedFiles } = await glovebox();
    await upload();
    const { body: photo } = await upload({ category: 'claim_photo', file: await samplePhoto() });
    expect(await attachPhotos(server.ctx.db, asset.id, [photo.id, 'unknown'])).toEqual(['unknown']);
    expect((await owner.delete(`/documents/${photo.id}`)).status).toBe(409);

    server.advance(DAY_MS + 1);
    await server.background.runSweeps();
    await owner.delete(`/assets/${asset.id}`);
    expect(await storedFiles()).toEqual([photo.storageId]);
  });
});
