import { execFileSync } from 'node:child_process';

import { MINUTE_MS } from '@warranty-garage/domain';
import { beforeEach, expect, inject, it, vi } from 'vitest';

import { adminCommandFor } from '../../../test/admin-command';
import { claimant } from '../../../test/claimant';
import { fileClaim } from '../../../test/claims';
import { clientFor } from '../../../test/client';
import { emptyStores, testFolder, testServer } from '../../../test/harness';
import { signedIn } from '../../../test/owners';
import { postgresProgram } from '../../../test/postgres';
import { readSettings } from '../../core/settings';
import { backup, restore, restored } from '../data';

beforeEach(() => {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  return () => log.mockRestore();
});

async function backedUp() {
  const { server, owner, contract } = await claimant();
  const { key } = (await server.admin.post('/admin/keys', { name: 'dana' })).body;
  const folder = testFolder();
  await backup(server.ctx.settings, folder);
  return {
    server,
    folder,
    owner,
    asDana: ({ app }) => clientFor(app, key).get('/admin/keys'),
    nextNumber: async ({ ctx, app }) =>
      (await fileClaim(await signedIn(ctx, app, owner.id), contract.id)).body.claimNumber,
  };
}

async function restoredServer(folder: string, options = {}) {
  const env = await emptyStores();
  await restore(readSettings(env, 'production'), folder);
  return testServer({ env, ...options });
}

it('never reuses a claim number, even when one backup is restored twice', async () => {
  const { server, folder, nextNumber } = await backedUp();
  const startAt = server.ctx.now().getTime() + MINUTE_MS;
  const numbers = [];
  for (const each of [server, await restoredServer(folder), await restoredServer(folder, { startAt })]) {
    numbers.push(await nextNumber(each), await nextNumber(each));
  }
  expect(new Set(numbers).size).toBe(6);
});

it('applies no row of an export from before the restore to a new claim', async () => {
  const { server, folder, nextNumber } = await backedUp();
  const approval = { status: 'approved', approvedAmount: 900 };
  await server.admin.post(`/admin/claims/${await nextNumber(server)}/events`, approval);
  const exported = `${testFolder()}/claims.csv`;
  await (
    await adminCommandFor(server)
  )('claims', 'export', '--out', exported);

  const after = await restoredServer(folder);
  const [number, run] = [await nextNumber(after), await adminCommandFor(after)];
  expect((await run('claims', 'import', exported)).exitCode).toBe(1);
  expect((await run('claims', 'show', number, '--json')).json().status).toBe('submitted');
});

it('keeps restored keys off until they are confirmed, and on from then', async () => {
  const { server, folder, asDana } = await backedUp();
  const after = await restoredServer(folder);
  const run = await adminCommandFor(after);
  expect((await asDana(after)).body).toMatchObject({ status: 401, detail: expect.stringContaining('confirm dana') });
  expect((await run('keys', 'list')).stdout).toMatch(/^dana .* unconfirmed$/m);

  await run('keys', 'confirm', 'dana');
  expect((await asDana(await testServer({ env: after.env }))).status).toBe(200);
  expect((await clientFor(after.app, server.admin.token).get('/admin/keys')).status).toBe(401);
  await run('keys', 'revoke', 'dana');
  expect((await run('keys', 'confirm', 'dana')).exitCode).toBe(4);
});

it('does not bring back a session that ended after the backup', async () => {
  const { server, folder, owner } = await backedUp();
  await server.admin.post(`/admin/accounts/${owner.id}/suspend`);
  expect((await owner.get('/assets')).status).toBe(401);
  expect((await clientFor((await restoredServer(folder)).app, owner.token).get('/assets')).status).toBe(401);
});

it('does the same for a backup that is served in place, and for data that the operator calls restored', async () => {
  const { server, folder, asDana, nextNumber } = await backedUp();
  await restored(server.ctx.settings);
  for (const env of [{ DATA_DIR: folder }, server.env]) {
    const after = await testServer({ env });
    expect([(await asDana(after)).status, await nextNumber(after)]).toEqual([401, expect.stringMatching(/^CL-\d{9}$/)]);
  }
});

it.runIf(inject('postgresUrl'))('backs up a database loaded by pg_restore, and knows it as restored', async () => {
  const { server, asDana } = await backedUp();
  const env = { ...server.env, DATABASE_URL: (await emptyStores()).DATABASE_URL! };
  const input = execFileSync(postgresProgram('pg_dump'), ['--format=custom', server.env.DATABASE_URL!]);
  execFileSync(postgresProgram('pg_restore'), ['--dbname', env.DATABASE_URL], { input });

  const folder = testFolder();
  await backup(readSettings(env, 'production'), folder);
  expect(await (await restoredServer(folder)).ctx.db.selectFrom('contractLinks').selectAll().execute()).toHaveLength(1);
  expect((await asDana(await testServer({ env }))).status).toBe(401);
});
