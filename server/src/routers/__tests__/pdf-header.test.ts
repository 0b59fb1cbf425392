import { describe, expect, it } from 'vitest';

import { linkedContract } from '../../../test/contracts';
import { uploadDocument } from '../../../test/documents';
import { testServer } from '../../../test/harness';
import { manualForm, pdfOf, publishManual } from '../../../test/manuals';
import { addAsset } from '../../../test/owners';

const pdfAfter = async (prefix) => Buffer.concat([Buffer.from(prefix), await pdfOf(['Towing\nUse a flatbed truck.'])]);

describe('a PDF with bytes before its header', () => {
  it.each([
    ['two line breaks', '\r\n\r\n', 201],
    ['bytes that start like an MP3', Buffer.alloc(128, 0xff), 201],
    ['more than readers skip', ' '.repeat(1024), 415],
  ])('after %s, as a document and a contract’s copy', async (_, prefix, status) => {
    const server = await testServer();
    const owner = await server.newOwner();
    const asset = await addAsset(owner);
    await linkedContract(server, owner, asset, { contractNumber: 'A1' });
    const file = await pdfAfter(prefix);

    const uploaded = await uploadDocument(owner, asset.id, { file });
    const copy = await server.admin.put('/admin/contracts/A1/copy', manualForm({}, file));

    expect([uploaded.status, uploaded.body.mimeType, copy.status]).toEqual(
      status === 201 ? [201, 'application/pdf', 200] : [415, undefined, 415],
    );
  });

  it('is published in the catalog unchanged, and its text is read', async () => {
    const { admin, background, newOwner } = await testServer();
    const owner = await newOwner();
    await addAsset(owner);
    const pdf = await pdfAfter(Buffer.alloc(128, 'scan\0'));

    const { id } = await publishManual(admin, {}, pdf);
    await background.runJobs();

    expect((await owner.get(`/manuals/${id}/file`)).bytes).toEqual(pdf);
    expect(JSON.stringify((await owner.get(`/manuals/${id}/text`)).body)).toContain('flatbed');
  });
});
