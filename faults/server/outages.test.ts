import { spawnSync } from 'node:child_process';
import { appendFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { fileClaim } from '../../server/test/claims';
import { accepted } from '../../server/test/contracts';
import { samplePdf, uploadDocument } from '../../server/test/documents';
import { furnish, ownersView } from '../../server/test/furnished';
import { emptyStores, testFolder } from '../../server/test/harness';
import { addAsset, CAMRY } from '../../server/test/owners';
import { startPostgres } from '../../server/test/postgres';
import { until } from '../../server/test/process';
import { serverWithCars } from '../../server/test/readings';
import { forThisFile, missingFiles, runningServer, signUp } from './deployment';
import { startSeaweed } from './seaweed';
import { startRelay } from './tcp-relay';
import { expectExactly, startWriter } from './writers';

const postgres = forThisFile(() => startPostgres({ durable: true }));
const seaweed = forThisFile(startSeaweed);

it('says that the database is away while it restarts, and carries on by itself', async () => {
  const { url, admin, env } = await runningServer(await emptyStores(postgres().url));
  const writers = await Promise.all([1, 2, 3].map(async () => startWriter(admin, await signUp(url))));
  const { owner, written } = writers[0]!;

  for (let restart = 0; restart < 3; restart++) {
    const before = written.claims.size;
    await until('claims to be filed', () => written.claims.size > before + 2);
    postgres().stop();
    for (const path of ['/assets', '/health']) {
      const { body, headers } = await owner.get(path);
      expect([body.status, body.code, headers['retry-after']]).toEqual([503, 'database_unavailable', '5']);
    }
    expect((await owner.get('/health/live')).status).toBe(200);
    postgres().start();
  }
  await Promise.all(writers.map((writer) => writer.stop()));
  for (const writer of writers) await expectExactly(writer);
  expect(await missingFiles(env)).toEqual([]);
});

it('replaces connections that go silent, and frees the locks that they held', async () => {
  const stores = await emptyStores(postgres().url);
  const relay = await startRelay(stores.DATABASE_URL!);
  const { url, admin } = await runningServer({ ...stores, DATABASE_URL: relay.url });
  const owner = await signUp(url);
  const { contract } = await furnish(admin, owner);
  const burst = async () => {
    const replies = await Promise.all(Array.from({ length: 30 }, () => owner.get('/assets')));
    return new Set(replies.map(({ status }) => status));
  };

  // The claim waits for the counter's lock, and gets it just after its connection has gone silent.
  const direct = new pg.Client(stores.DATABASE_URL);
  await direct.connect();
  await direct.query('begin; select * from "claimCounter" for update');
  const stranded = fileClaim(owner, contract.id, {}, 'stranded');
  await until('the claim to wait', async () => (await direct.query('select from pg_locks where not granted')).rowCount);
  await burst();
  relay.silence();
  await direct.end();

  expect(await burst()).toContain(503);
  expect((await stranded).body.code).toBe('database_unavailable');
  expect(await burst()).toEqual(new Set([200]));
  expect((await fileClaim(owner, contract.id, {}, 'stranded')).status).toBe(201);
}, 55_000);

function fillDisk(file: string) {
  expect(() => {
    for (;;) appendFileSync(file, Buffer.alloc(4096));
  }).toThrow('ENOSPC');
}

it('says that the disk is full, still answers reads, and saves again once there is room', async ({ skip }) => {
  const DATA_DIR = testFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', DATA_DIR]).status === 0;
  skip(!mounted, 'It needs the right to mount a small file system.');
  onTestFinished(() => void spawnSync('umount', [DATA_DIR]));
  const { url, admin } = await runningServer({ DATA_DIR });
  const owner = await signUp(url);
  const garage = await furnish(admin, owner);
  const assetsBefore = (await owner.get('/assets')).body;

  const ballast = path.join(DATA_DIR, 'ballast');
  fillDisk(ballast);
  const upload = () => uploadDocument(owner, garage.asset.id, { file: samplePdf(1024 * 1024) });
  for (const reply of [await upload(), await owner.post('/assets', CAMRY)]) {
    expect(reply.body).toMatchObject({ status: 507, code: 'storage_full' });
  }
  expect(await ownersView(owner, garage)).toHaveProperty(['/assets'], assetsBefore);
  expect(readdirSync(path.join(DATA_DIR, 'incoming'))).toEqual([]);

  rmSync(ballast);
  expect([(await upload()).status, (await owner.post('/assets', CAMRY)).status]).toEqual([201, 201]);
  expect(await missingFiles({ DATA_DIR })).toEqual([]);
});

it.for([
  ['is down', 'stop', 'start'],
  ['hangs', 'freeze', 'thaw'],
] as const)('says so when the file store %s, serves all else, and recovers', async ([, fail, recover]) => {
  const { url, env } = await runningServer({ ...(await emptyStores()), ...(await seaweed().newBucket()) });
  const owner = await signUp(url);
  const asset = await addAsset(owner);
  const earlier = accepted(await uploadDocument(owner, asset.id));
  const upload = () => uploadDocument(owner, asset.id, {}, { 'idempotency-key': 'same' });
  const download = () => owner.get(`/documents/${earlier.id}/file`);

  await seaweed()[fail]();
  const [uploaded, downloaded, listed] = await Promise.all([
    upload(),
    download(),
    owner.get(`/assets/${asset.id}/documents`),
  ]);
  await seaweed()[recover]();
  for (const { body } of [uploaded, downloaded])
    expect(body).toMatchObject({ status: 503, code: 'file_store_unavailable' });
  expect(listed.body).toHaveLength(1);

  expect([(await upload()).status, (await download()).bytes]).toEqual([201, samplePdf()]);
  expect((await owner.get(`/assets/${asset.id}/documents`)).body).toHaveLength(2);
  expect(await missingFiles(env)).toEqual([]);
});

it('keeps the last reading while the car’s provider hangs, and reads again once it answers', async () => {
  const { connectedAsset, answers, advance } = await serverWithCars();
  const { owner, id, reading, pull, report } = await connectedAsset();
  await report({ fuelPct: 32 });
  const before = await reading();

  const hanging: (() => void)[] = [];
  answers.set('/signals', () => new Promise<void>((answer) => hanging.push(answer)));
  advance(60_000);
  const during = await owner.post(`/assets/${id}/reading/refresh`);
  expect([during.status, during.body.fuelPct, hanging.length]).toEqual([200, 32, 1]);
  expect((await owner.get('/assets')).status).toBe(200);
  const givenUp = await pull();
  expect(givenUp).toMatchObject({ fuelPct: 32, status: before.status, trouble: expect.any(String) });

  answers.clear();
  for (const answer of hanging) answer();
  advance(10 * 60_000);
  expect((await pull()).trouble).toBeFalsy();
});
