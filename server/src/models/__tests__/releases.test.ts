import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { fileClaim } from '../../../test/claims';
import { clientFor } from '../../../test/client';
import { ownersView } from '../../../test/furnished';
import { emptyStores, testFolder, testServer, type TestServer } from '../../../test/harness';
import { enterThrough } from '../../../test/sign-in';
import { restore } from '../../cli/data';
import { SQLITE_FILE } from '../../core/database';
import { readSettings } from '../../core/settings';
import { diskStore } from '../../providers/files/disk-store';

const RELEASES = new URL('../../../test/releases/', import.meta.url);
const versions = readdirSync(RELEASES).filter((name) => /^\d/.test(name));

async function unpack(version: string) {
  const read = (name: string) => readFileSync(new URL(`${version}/${name}`, RELEASES));
  const recorded = JSON.parse(String(read('recorded.json')));
  const folder = testFolder();
  writeFileSync(path.join(folder, SQLITE_FILE), brotliDecompressSync(read('database.sqlite.br')));
  const files = await diskStore(path.join(folder, 'files'));
  for (const [id, bytes] of Object.entries<string>(recorded.files)) await files.put(id, Buffer.from(bytes, 'base64'));
  return { ...recorded, folder };
}

const schemaOf = ({ ctx }: TestServer) => ctx.db.introspection.getTables();

it.each(versions)('a backup made by %s restores, and its owner signs in to the same garage', async (version) => {
  const { folder, garage, view } = await unpack(version);
  const env = await emptyStores();
  await restore(readSettings(env, 'production'), folder);
  const { app } = await testServer({ env });
  const owner = clientFor(app, (await enterThrough(app, 'sign-in')).token);
  expect(await ownersView(owner, garage)).toMatchObject(view);
  expect((await fileClaim(owner, garage.contract.id)).status).toBe(201);
});

it.each(versions)('the database of %s migrates to the tables of a new one', async (version) => {
  const upgraded = await testServer({ env: { DATA_DIR: (await unpack(version)).folder } });
  expect(await schemaOf(upgraded)).toEqual(await schemaOf(await testServer({ env: { DATA_DIR: testFolder() } })));
});
