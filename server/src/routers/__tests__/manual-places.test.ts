import fc from 'fast-check';
import { expect, it } from 'vitest';

import { clientFor } from '../../../test/client';
import { uploadDocument } from '../../../test/documents';
import { testServer } from '../../../test/harness';
import { bookmarkIn, linkToken } from '../../../test/manuals';
import { addAsset } from '../../../test/owners';
import { MAX_BOOKMARKS } from '../../services/manuals/places';

const at = (second) => ({ changedAt: `2027-01-06T12:00:0${second}.000Z` });

async function ownerWithManual(server) {
  const owner = await server.newOwner();
  const { body: manual } = await uploadDocument(owner, (await addAsset(owner)).id, { category: 'manual' });
  const send = (...places) => owner.patch('/manual-places', { places });
  return { owner, manual, send, places: async () => (await owner.get('/manual-places')).body };
}

async function quietServer() {
  const server = await testServer();
  await server.background.stop();
  return server;
}

it('keeps the latest change of each bookmark and of the position, in any order of arrival', async () => {
  const server = await quietServer();
  const changes = [
    { page: 3, ...at(1) },
    { page: 3, state: 'unbookmarked', ...at(2) },
    { page: 5, ...at(3) },
    { page: 9, state: 'position', ...at(4) },
    { page: 7, state: 'position', ...at(5) },
  ];
  for (const order of fc.sample(fc.shuffledSubarray(changes, { minLength: changes.length }), 5)) {
    const { manual, send, places } = await ownerWithManual(server);
    await Promise.all(order.map((change) => send(bookmarkIn(manual, change))));
    expect((await places()).map(({ state, page }) => `${state} ${page}`)).toEqual([
      'position 7',
      'bookmarked 5',
      'unbookmarked 3',
    ]);
  }
});

it('drops a change to a manual that is deleted or another owner’s, and takes the rest', async () => {
  const server = await quietServer();
  const [{ owner, manual, send, places }, other] = [await ownerWithManual(server), await ownerWithManual(server)];
  expect((await send(bookmarkIn(other.manual), bookmarkIn(manual))).body).toEqual([bookmarkIn(manual)]);
  await owner.delete(`/documents/${manual.id}`);
  await send(bookmarkIn(manual, at(9)));
  expect([await places(), await other.places()]).toEqual([[], []]);
});

it('refuses only the bookmarks past the limit, and removing one makes room', async () => {
  const server = await quietServer();
  const { owner, manual, send, places } = await ownerWithManual(server);
  const userId = (await owner.get('/me')).body.id;
  const rows = Array.from({ length: 2 * MAX_BOOKMARKS }, (_, index) => {
    const place = bookmarkIn(manual, { page: 10 + index, state: index % 2 ? 'unbookmarked' : 'bookmarked' });
    return { ...place, userId, key: `${manual.id}/${manual.storageId}/${place.page}` } as any;
  });
  while (rows.length > 0) await server.ctx.db.insertInto('manualPlaces').values(rows.splice(0, 1000)).execute();

  const added = bookmarkIn(manual, at(2));
  const position = bookmarkIn(manual, { state: 'position', ...at(1) });
  expect((await send(added, position)).body.code).toBe('bookmark_limit');
  expect((await places())[0]).toEqual(position);

  const { body } = await send(added, bookmarkIn(manual, { page: 10, state: 'unbookmarked', ...at(1) }));
  expect([body[0], body.length]).toEqual([added, 2 * MAX_BOOKMARKS + 1]);
});

it('shares them with the reader, whose link reaches one manual’s', async () => {
  const server = await quietServer();
  const { owner, manual, send, places } = await ownerWithManual(server);
  const { body: second } = await uploadDocument(owner, manual.assetId, { category: 'manual' });
  await send(bookmarkIn(manual), bookmarkIn(second));
  const link = await owner.post('/file-links', { kind: 'document', id: manual.id });
  const reader = clientFor(server.app, linkToken(link.body.url));
  expect((await reader.get('/linked-file')).body.manual.places).toEqual([bookmarkIn(manual)]);

  const position = bookmarkIn(manual, { state: 'position', page: 4 });
  await reader.patch('/linked-file/places', { places: [position] });
  expect(await places()).toContainEqual(position);
  expect((await reader.patch('/linked-file/places', { places: [bookmarkIn(second, at(9))] })).status).toBe(404);
});
