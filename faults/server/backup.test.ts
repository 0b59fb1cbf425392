import { expect, it } from 'vitest';

import { clientFor } from '../../server/test/client';
import { furnish, ownersView } from '../../server/test/furnished';
import { emptyStores, testFolder } from '../../server/test/harness';
import { startPostgres } from '../../server/test/postgres';
import { until } from '../../server/test/process';
import { ADA, enterThrough } from '../../server/test/sign-in';
import { forThisFile, missingFiles, runCommand, runningServer, signUp } from './deployment';
import { startSeaweed } from './seaweed';
import { expectKept, startWriter } from './writers';

const postgres = forThisFile(startPostgres);
const seaweed = forThisFile(startSeaweed);

const STORES = {
  'SQLite and disk': () => emptyStores(),
  'PostgreSQL and S3': async () => ({ ...(await emptyStores(postgres().url)), ...(await seaweed().newBucket()) }),
};

it.for([
  ['SQLite and disk', 'SQLite and disk'],
  ['PostgreSQL and S3', 'SQLite and disk'],
  ['SQLite and disk', 'PostgreSQL and S3'],
] as const)('a backup of %s, taken during writes and deletions, restores whole to %s', async ([from, to]) => {
  const { url, admin, env } = await runningServer(await STORES[from]());
  const writers = await Promise.all(
    [1, 2, 3].map(async () => startWriter(admin, await signUp(url), { deleting: true })),
  );
  await until('something to back up', () => writers.every(({ written }) => written.claims.size >= 20));

  const before = writers.map(({ written }) => ({
    ...written,
    claims: new Map(written.claims),
    documents: new Map(written.documents),
  }));
  const folder = testFolder();
  await runCommand(env, 'backup', folder);
  for (const [at, { written }] of writers.entries()) {
    expect([written.claims.size > before[at]!.claims.size, written.interrupted]).toEqual([true, 0]);
  }
  await Promise.all(writers.map((writer) => writer.stop()));

  const empty = await STORES[to]();
  await runCommand(empty, 'restore', folder);
  expect(await missingFiles(empty)).toEqual([]);
  const restored = await runningServer(empty);
  for (const [at, { owner }] of writers.entries()) {
    const { email } = (await owner.get('/me')).body;
    const { token } = await enterThrough(restored.url, 'sign-in', { ...ADA, email });
    await expectKept(clientFor(restored.url, token), before[at]!);
  }
});

it('one command moves SQLite and its files to PostgreSQL and S3', async () => {
  const small = await runningServer(await emptyStores());
  const owner = await signUp(small.url);
  const garage = await furnish(small.admin, owner);
  const before = await ownersView(owner, garage);
  expect(await small.stop()).toBe(0);

  const large = await STORES['PostgreSQL and S3']();
  const { stdout } = await runCommand({ ...large, DATA_DIR: small.env.DATA_DIR }, 'move');
  expect(stdout).toMatch(/Copied \d+ rows and 4 files/);
  expect(await ownersView(clientFor((await runningServer(large)).url, owner.token), garage)).toEqual(before);
});
