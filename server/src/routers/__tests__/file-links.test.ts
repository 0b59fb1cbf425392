import { HOUR_MS } from '@warranty-garage/domain';
import { describe, expect, it } from 'vitest';

import { clientFor } from '../../../test/client';
import { linkedContract } from '../../../test/contracts';
import { samplePdf, uploadDocument } from '../../../test/documents';
import { testServer } from '../../../test/harness';
import { linkToken, manualForm } from '../../../test/manuals';
import { addAsset } from '../../../test/owners';

async function linkedDocument() {
  const server = await testServer();
  const owner = await server.newOwner();
  const { body: document } = await uploadDocument(owner, (await addAsset(owner)).id, { title: 'TÜV Prüfung' });
  const ref = { kind: 'document', id: document.id };
  const { url } = (await owner.post('/file-links', ref)).body;
  const reader = clientFor(server.app, linkToken(url));
  return { ...server, owner, ref, url, reader, content: (headers?) => reader.get('/linked-file/content', headers) };
}

describe('a file link', () => {
  it('opens its one file, by a token that no request’s address holds', async () => {
    const { url, reader, content, owner } = await linkedDocument();
    expect(new URL(url)).toMatchObject({ pathname: '/reader', search: '' });
    expect((await reader.get('/linked-file')).body).toMatchObject({ title: 'TÜV Prüfung', sizeBytes: 1024 });
    const { bytes, headers } = await content();
    expect(bytes).toEqual(samplePdf());
    expect(headers).toMatchObject({ 'content-type': 'application/pdf', 'x-content-type-options': 'nosniff' });
    expect(headers['content-disposition']).toContain("filename*=UTF-8''T%C3%9CV%20Pr%C3%BCfung.pdf");
    expect((await reader.get('/assets')).status).toBe(401);
    expect((await owner.get('/linked-file')).status).toBe(401);
  });

  it.each([
    [{ range: 'bytes=0-3' }, 206, 'bytes 0-3/1024', 4],
    [{ range: 'bytes=-24' }, 206, 'bytes 1000-1023/1024', 24],
    [{ range: 'bytes=1000-9999' }, 206, 'bytes 1000-1023/1024', 24],
    [{ range: 'bytes=0-1,9-10' }, 200, undefined, 1024],
    [{ range: 'nonsense' }, 200, undefined, 1024],
    [{ range: 'bytes=0-3', 'if-range': '"older"' }, 200, undefined, 1024],
  ])('answers %o', async (headers, status, range, length) => {
    const reply = await (await linkedDocument()).content(headers);
    expect([reply.status, reply.headers['content-range'], reply.bytes.length]).toEqual([status, range, length]);
  });

  it('refuses a range outside the file', async () => {
    const { status, headers } = await (await linkedDocument()).content({ range: 'bytes=1024-' });
    expect([status, headers['content-range']]).toEqual([416, 'bytes */1024']);
  });

  it('ends after 12 hours, and is then swept', async () => {
    const { advance, content, background, ctx } = await linkedDocument();
    advance(12 * HOUR_MS - 1);
    expect((await content()).status).toBe(200);
    advance(1);
    expect((await content()).body.code).toBe('link_ended');
    await background.runSweeps();
    expect(await ctx.db.selectFrom('fileLinks').selectAll().execute()).toEqual([]);
  });

  it('ends with the session', async () => {
    const { owner, content } = await linkedDocument();
    await owner.delete('/auth/session');
    expect((await content()).status).toBe(401);
  });

  it('is not made for another owner, and stops when the file goes', async () => {
    const { owner, ref, content, newOwner } = await linkedDocument();
    expect((await (await newOwner()).post('/file-links', ref)).status).toBe(404);
    await owner.delete(`/documents/${ref.id}`);
    expect((await content()).status).toBe(404);
  });

  it('to a contract’s copy stops when the owner no longer holds the contract', async () => {
    const server = await linkedDocument();
    const { owner, admin, app } = server;
    const asset = await addAsset(owner);
    const { id, contractNumber } = await linkedContract(server, owner, asset);
    await admin.put(`/admin/contracts/${contractNumber}/copy`, manualForm({}, samplePdf()));
    const reader = clientFor(app, linkToken((await owner.post('/file-links', { kind: 'contract', id })).body.url));
    expect((await reader.get('/linked-file')).body.title).toBe(`Contract ${contractNumber}`);
    await owner.delete(`/assets/${asset.id}`);
    expect((await reader.get('/linked-file/content')).status).toBe(404);
  });
});
