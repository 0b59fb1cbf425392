import { DAY_MS } from '@warranty-garage/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { linkedContract } from '../../../test/contracts';
import { storedFileIds, uploadDocument } from '../../../test/documents';
import { testServer } from '../../../test/harness';
import { manualForm, partlyDamagedPdf, pdfOf, publishManual } from '../../../test/manuals';
import { addAsset } from '../../../test/owners';
import { referencedFiles } from '../../core/schema';
import { MAX_ACCOUNT_IMAGE_BYTES } from '../../services/pages/page-images';

const manualOf = (length) => pdfOf(Array.from({ length }, (_, at) => `Topic ${at + 1}\nUse a flatbed truck.`));

async function garage() {
  const server = await testServer();
  const owner = await server.newOwner();
  const rows = () => server.ctx.db.selectFrom('pdfPages').selectAll().orderBy('page').execute();
  return { ...server, owner, asset: await addAsset(owner), rows };
}

describe('page images', () => {
  it('are rendered once for a catalog manual, the rest ahead of time, and go when its file is replaced', async () => {
    const { admin, owner, newOwner, ctx, background, advance, rows } = await garage();
    const { id } = await publishManual(admin, {}, await manualOf(10));
    await background.runJobs();
    const [{ body }, again] = await Promise.all(
      [owner, await newOwner()].map((each) => each.get(`/manuals/${id}/pages/2`)),
    );
    expect(again.body).toEqual(body);
    expect(body.words.map(([text]) => text)).toContain('flatbed');
    const { width, height } = body;
    expect(await sharp(Buffer.from(body.image, 'base64')).metadata()).toMatchObject({ format: 'webp', width, height });
    expect((await owner.get(`/manuals/${id}/pages/11`)).status).toBe(404);
    const [first] = await rows();

    await background.runSweeps();
    await background.runJobs();
    const all = await rows();
    expect([all.length, all[1]]).toEqual([10, first]);
    const sizeBytes = all.reduce((sum, row) => sum + row.sizeBytes, 0);
    expect((await owner.get(`/manuals/${id}/pages`)).body).toEqual({ pageCount: 10, sizeBytes });

    // Backups copy the referenced files, and the orphan sweep spares them.
    advance(2 * DAY_MS);
    await background.runSweeps();
    await background.runJobs();
    const stored = await storedFileIds(ctx);
    expect([stored.length, new Set(stored)]).toEqual([11, await referencedFiles(ctx.db)]);

    await ctx.files.remove(first.imageStorageId);
    expect((await owner.get(`/manuals/${id}/pages/2`)).body).toEqual(body);

    await publishManual(admin, {}, await manualOf(1));
    await background.runJobs();
    expect([await rows(), (await storedFileIds(ctx)).length]).toEqual([[], 1]);
    for (const part of ['pages/1', 'text'])
      expect((await owner.get(`/manuals/${id}/${part}?version=${first.pdfId}`)).body.code).toBe('file_replaced');
  });

  it('of an owner’s PDF are rendered only when asked, within a limit, and go with the account', async () => {
    const { owner, asset, ctx, background, rows } = await garage();
    const { body: manual } = await uploadDocument(owner, asset.id, {
      category: 'manual',
      file: await partlyDamagedPdf(),
    });
    const page = async (number) => (await owner.get(`/documents/${manual.id}/pages/${number}`)).body;
    await background.runJobs();
    expect((await page(20)).words.map(([text]) => text)).toContain('20');
    expect((await page(8)).detail).toBe('This page is damaged.');
    await background.runSweeps();
    await background.runJobs();
    expect(await rows()).toHaveLength(1);

    await ctx.db.updateTable('pdfPages').set({ sizeBytes: MAX_ACCOUNT_IMAGE_BYTES }).execute();
    const { body: second } = await uploadDocument(owner, asset.id, { category: 'manual', file: await manualOf(1) });
    await background.runJobs();
    expect((await owner.get(`/documents/${second.id}/pages/1`)).body.code).toBe('page_image_limit');
    expect((await page(20)).code).toBeUndefined();

    await owner.delete('/me');
    await background.runJobs();
    expect([await rows(), await storedFileIds(ctx)]).toEqual([[], []]);
  });

  it('of a signed copy are for the contract’s holder alone', async () => {
    const server = await garage();
    const { admin, owner, asset, background } = server;
    const { id, contractNumber } = await linkedContract(server, owner, asset);
    await admin.put(`/admin/contracts/${contractNumber}/copy`, manualForm({}, await manualOf(1)));
    await owner.get(`/contracts/${id}/text`);
    await background.runJobs();
    expect((await owner.get(`/contracts/${id}/pages/1`)).status).toBe(200);
    await owner.delete(`/contracts/${id}/link`);
    expect((await owner.get(`/contracts/${id}/pages/1`)).status).toBe(404);
  });
});
