import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import Database from 'better-sqlite3';
import { expect, test } from 'vitest';

import { clientFor } from '../../../test/client';
import { testFolder, testServer } from '../../../test/harness';
import { enterThrough } from '../../../test/sign-in';
import { SQLITE_FILE } from '../../core/database';

const RELEASED = new URL('../../../test/releases/0.1.0/database.sqlite.br', import.meta.url);

test('odometers stored by 0.1.0 are listed, give a pace, and can be removed one by one', async () => {
  const folder = testFolder();
  const file = path.join(folder, SQLITE_FILE);
  writeFileSync(file, brotliDecompressSync(readFileSync(RELEASED)));
  const earlier = (source: string) => `insert into odometerPoints
    select assetId, date(day, '-40 days'), '${source}', odometerKm - 2000, strftime('%Y-%m-%dT%H:%M:%fZ', at, '-40 days')
    from odometerPoints where odometerKm = 48210;`;
  new Database(file).exec(earlier('car') + earlier('typed')).close();

  const { app } = await testServer({ env: { DATA_DIR: folder } });
  const owner = clientFor(app, (await enterThrough(app, 'sign-in')).token);
  const [{ id, reading }] = (await owner.get('/assets')).body;
  expect(reading).toMatchObject({ odometerKm: 48_210, kmPerDay: 50 });

  const entries = `/assets/${id}/odometer-entries`;
  await owner.delete(`${entries}/${(await owner.get(entries)).body[1].id}`);
  expect((await owner.get(entries)).body).toMatchObject([
    { odometerKm: 48_210, source: 'typed' },
    { odometerKm: 46_210, source: 'car' },
  ]);
});
