import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS, HOUR_MS } from '@warranty-garage/domain';
import { expect, it } from 'vitest';

import { storedFileIds, uploadDocument } from '../../../test/documents';
import { addAsset, testServer, type TestServer } from '../../../test/harness';
import { filesFolder } from '../../core/stores';
import { incomingFolder } from '../../core/upload';
import { diskStore } from '../../providers/files/disk-store';

async function sweep({ background }: TestServer) {
  await background.runSweeps();
  await background.runJobs();
}

it('removes a file whose row never came, after a day, and keeps the others', async () => {
  const server = await testServer();
  const owner = await server.newOwner();
  const { storageId } = (await uploadDocument(owner, (await addAsset(owner)).id)).body;
  await server.ctx.files.put('stray', Buffer.from('no row'));

  server.advance(23 * HOUR_MS);
  await sweep(server);
  expect(await storedFileIds(server.ctx)).toHaveLength(2);
  server.advance(2 * HOUR_MS);
  await sweep(server);
  expect(await storedFileIds(server.ctx)).toEqual([storageId]);
});

it('leaves alone the files of another database', async () => {
  const server = await testServer();
  await (await diskStore(filesFolder(server.ctx.settings))).put('theirs', Buffer.from('not ours to judge'));
  server.advance(30 * DAY_MS);
  await sweep(server);
  expect(await storedFileIds(server.ctx)).toEqual(['theirs']);
});

it('removes what a killed server was still writing, and not what is arriving now', async () => {
  const server = await testServer();
  const [incoming, files] = [incomingFolder(server.ctx.settings), filesFolder(server.ctx.settings)];
  async function leave(folder: string, name: string, ageMs: number) {
    const at = new Date(server.ctx.now().getTime() - ageMs);
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, name), 'half');
    await utimes(path.join(folder, name), at, at);
  }
  // On PostgreSQL the store already holds its marker.
  const before = await readdir(files).catch(() => []);
  await leave(incoming, 'old', 2 * DAY_MS);
  await leave(incoming, 'new', HOUR_MS);
  await leave(files, 'old.partial', 2 * DAY_MS);
  await sweep(server);
  expect([await readdir(incoming), await readdir(files)]).toEqual([['new'], before]);
});
