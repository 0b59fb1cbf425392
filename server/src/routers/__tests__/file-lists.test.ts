import { expect, test } from 'vitest';

import { uploadDocument } from '../../../test/documents';
import { addAsset, testServer } from '../../../test/harness';
import { MANUAL_LINK, publishManual } from '../../../test/manuals';

test('one request has each asset’s own lists, and a change moves only that asset’s version', async () => {
  const server = await testServer();
  const owner = await server.newOwner();
  await publishManual(server.admin);
  const [camry, twin] = [await addAsset(owner), await addAsset(owner), await addAsset(owner, { model: 'Corolla' })];
  await uploadDocument(owner, camry.id, { category: 'manual', url: MANUAL_LINK });

  const before = (await owner.get('/file-lists')).body;
  expect(before.map(({ manuals }) => manuals.length).sort()).toEqual([0, 1, 2]);
  for (const { assetId, documents, manuals } of before) {
    expect(documents).toEqual((await owner.get(`/assets/${assetId}/documents`)).body);
    expect(manuals).toEqual((await owner.get(`/assets/${assetId}/manuals`)).body);
  }

  await uploadDocument(owner, twin.id);
  const changed = (await owner.get('/file-lists')).body.filter(({ version }, at) => version !== before[at].version);
  expect(changed.map(({ assetId }) => assetId)).toEqual([twin.id]);
  expect((await (await server.newOwner()).get('/file-lists')).body).toEqual([]);
});
