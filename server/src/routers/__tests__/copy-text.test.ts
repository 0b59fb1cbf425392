import { expect, it } from 'vitest';

import { linkedContract } from '../../../test/contracts';
import { testServer } from '../../../test/harness';
import { pdfOf } from '../../../test/manuals';
import { addAsset } from '../../../test/owners';

it('reads a signed copy when its owner first asks, and forgets the text when the copy is replaced', async () => {
  const server = await testServer();
  const owner = await server.newOwner();
  const { id, contractNumber } = await linkedContract(server, owner, await addAsset(owner));
  const text = () => owner.get(`/contracts/${id}/text`);
  async function attach(pages: string[]) {
    const form = new FormData();
    form.append('file', new Blob([await pdfOf(pages)]), 'copy.pdf');
    await server.admin.put(`/admin/contracts/${contractNumber}/copy`, form);
  }
  expect((await text()).status).toBe(404);

  await attach(['Territory\nRepairs are paid in Canada.']);
  expect((await text()).body.code).toBe('text_pending');
  await server.background.runJobs();
  expect((await text()).body.pages).toEqual([expect.stringContaining('paid in Canada')]);

  await attach(['Territory\nRepairs are paid in Mexico.']);
  await server.background.runJobs();
  expect(await server.ctx.db.selectFrom('pdfTexts').selectAll().execute()).toEqual([]);
});
