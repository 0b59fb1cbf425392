import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MINUTE_MS } from '@warranty-garage/domain';
import { sql } from 'kysely';
import { beforeEach, expect, inject, it, onTestFinished, vi } from 'vitest';

import { simulator } from '../../../sandbox/readings';
import { fileClaim } from '../../../test/claims';
import { clientFor } from '../../../test/client';
import { storedFileIds } from '../../../test/documents';
import { everyRow, furnish, ownersView } from '../../../test/furnished';
import { emptyStores, testFolder, testServer } from '../../../test/harness';
import { signedIn } from '../../../test/owners';
import { openDatabase } from '../../core/database';
import { readSettings } from '../../core/settings';
import { migrations } from '../../models/migrations';
import { backup, move, restore } from '../data';

const settingsOf = (env: Record<string, string>) => readSettings(env, 'production');

beforeEach(() => {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  return () => log.mockRestore();
});

async function furnishedServer(options = {}) {
  const server = await testServer(options);
  const owner = await server.newOwner();
  const garage = await furnish(server.admin, owner);
  await server.background.runJobs();
  return { ...server, owner, garage, folder: testFolder() };
}

it('restores every row and file, and carries on from there', async () => {
  const { ctx, owner, garage, folder } = await furnishedServer();
  await backup(ctx.settings, folder);
  const env = await emptyStores();
  await restore(settingsOf(env), folder);

  const db = await openDatabase(settingsOf(env), ctx.log);
  expect(await everyRow({ db }, ['deployment']).finally(() => db.destroy())).toEqual(
    await everyRow(ctx, ['deployment']),
  );
  const restored = await testServer({ env });
  const sameOwner = await signedIn(restored.ctx, restored.app, owner.id);
  expect(await ownersView(sameOwner, garage)).toEqual(await ownersView(owner, garage));
  const next = await fileClaim(sameOwner, garage.contract.id);
  expect([next.status, next.body.claimNumber === garage.claim.claimNumber]).toEqual([201, false]);
});

it('copies an old table that refers to a newer one, and leaves out a table that isn’t ours', async () => {
  migrations['9999-later'] = {
    async up(db) {
      await sql`create table regions (id text primary key)`.execute(db);
      await sql`alter table users add column region text references regions (id)`.execute(db);
    },
  };
  onTestFinished(() => void delete migrations['9999-later']);
  const { ctx, folder } = await furnishedServer();
  await sql`insert into regions values ('west')`.execute(ctx.db);
  await sql`update users set region = 'west'`.execute(ctx.db);
  await sql`create table reporting as select 'elsewhere' as "storageId"`.execute(ctx.db);

  await backup(ctx.settings, folder);
  const env = await emptyStores();
  await restore(settingsOf(env), folder);
  const { users, reporting } = await everyRow((await testServer({ env })).ctx);
  expect([users, reporting]).toEqual([[expect.stringContaining('"region":"west"')], undefined]);
});

it('says that data is from a newer release, and changes nothing', async () => {
  const { env, ctx } = await testServer();
  await sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(ctx.db);
  const folder = testFolder();
  await expect(testServer({ env })).rejects.toThrow('from a newer release');
  await expect(backup(ctx.settings, folder)).rejects.toThrow('from a newer release');
  expect(readdirSync(folder)).toEqual([]);
});

it('keeps a sandbox a sandbox, with its simulated cars', async () => {
  const { ctx, folder } = await furnishedServer({ mode: 'sandbox', extraModules: [simulator()] });
  await backup(ctx.settings, folder);
  const env = await emptyStores();
  await restore(settingsOf(env), folder);
  await expect(testServer({ env })).rejects.toThrow('This is sandbox data');
  expect(await everyRow((await testServer({ env, mode: 'sandbox' })).ctx)).toHaveProperty('simulatedCars');
});

it('overwrites nothing', async () => {
  const { ctx, folder } = await furnishedServer();
  await backup(ctx.settings, folder);
  const before = await everyRow(ctx);
  await expect(backup(ctx.settings, folder)).rejects.toThrow('is not empty');
  await expect(restore(ctx.settings, folder)).rejects.toThrow('already holds data');
  expect(await everyRow(ctx)).toEqual(before);
});

it('refuses a folder that is no backup, and leaves it as it was', async () => {
  const folder = testFolder();
  await expect(restore(settingsOf(await emptyStores()), folder)).rejects.toThrow('no complete Warranty Garage data');
  expect(readdirSync(folder)).toEqual([]);
});

it('can be run again after a restore that failed half way', async () => {
  const { ctx, owner, garage, folder } = await furnishedServer();
  await backup(ctx.settings, folder);
  const env = await emptyStores();
  const inTheWay = path.join(env.DATA_DIR, 'files', garage.document.storageId.slice(0, 2));
  mkdirSync(path.dirname(inTheWay));
  writeFileSync(inTheWay, '');
  await expect(restore(settingsOf(env), folder)).rejects.toThrow('EEXIST');

  rmSync(inTheWay);
  await restore(settingsOf(env), folder);
  const restored = await testServer({ env });
  const sameOwner = await signedIn(restored.ctx, restored.app, owner.id);
  expect(await ownersView(sameOwner, garage)).toEqual(await ownersView(owner, garage));
});

it('names a file that is lost, and still copies all the rest', async () => {
  const { ctx, garage, folder } = await furnishedServer();
  await ctx.files.remove(garage.document.storageId);
  await expect(backup(ctx.settings, folder)).rejects.toThrow(garage.document.storageId);
  const copy = await testServer({ env: { DATA_DIR: folder } });
  expect((await storedFileIds(copy.ctx)).sort()).toEqual((await storedFileIds(ctx)).sort());
});

it('keeps a deleted file until a running backup is done', async () => {
  const { ctx, owner, garage, background, advance } = await furnishedServer();
  const expiresAt = new Date(ctx.now().getTime() + 10 * MINUTE_MS).toISOString();
  await ctx.db.insertInto('backupHolds').values({ id: 'running', expiresAt }).execute();
  await owner.delete(`/documents/${garage.document.id}`);
  await background.runJobs();
  expect(await storedFileIds(ctx)).toContain(garage.document.storageId);
  advance(10 * MINUTE_MS);
  await background.runJobs();
  expect(await storedFileIds(ctx)).not.toContain(garage.document.storageId);
});

it.runIf(inject('postgresUrl'))('moves SQLite to PostgreSQL, but not from under a running server', async () => {
  const { DATA_DIR, DATABASE_URL } = await emptyStores();
  const env = { DATA_DIR, DATABASE_URL: DATABASE_URL! };
  const { admin, owner, garage, close } = await furnishedServer({ env: { DATA_DIR } });
  const before = await ownersView(owner, garage);
  await expect(move(settingsOf(env))).rejects.toThrow('Stop it first');

  await close();
  await move(settingsOf(env));
  const { app } = await testServer({ env });
  expect(await ownersView(clientFor(app, owner.token), garage)).toEqual(before);
  expect((await clientFor(app, admin.token).get('/admin/keys')).status).toBe(200);
  await expect(backup(settingsOf({ DATA_DIR }), testFolder())).rejects.toThrow('moved to PostgreSQL');
  await expect(testServer({ env: { DATA_DIR } })).rejects.toThrow('moved to PostgreSQL');
});
