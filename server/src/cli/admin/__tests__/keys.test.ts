import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { adminCommandFor, runAdmin } from '../../../../test/admin-command';
import { testServer } from '../../../../test/harness';
import { writeLocalAccess } from '../../../services/admin/local-access';

describe('admin keys', () => {
  it('makes a key that works from another machine until it is revoked', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const { key } = (await run('keys', 'create', 'Dana', '--json')).json();
    const asDana = () =>
      runAdmin({ ADMIN_URL: `http://127.0.0.1:${server.env.PORT}/`, ADMIN_KEY: key }, ['keys', 'list']);

    expect(await asDana()).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/^dana +2027-01-06/m) });
    expect(JSON.stringify(await server.ctx.db.selectFrom('adminKeys').selectAll().execute())).not.toContain(key);

    await run('keys', 'revoke', 'dana');
    expect(await asDana()).toMatchObject({ exitCode: 5, stderr: expect.stringContaining('valid admin key') });
    expect((await run('keys', 'create', 'dana')).exitCode).toBe(4);
  });

  it('keeps the local key private and across starts, and replaces it once revoked', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const file = path.join(server.ctx.settings.dataDir, 'admin.json');
    const first = await readFile(file, 'utf8');
    expect((await stat(file)).mode & 0o777).toBe(0o600);

    await writeLocalAccess(server.ctx);
    expect(await readFile(file, 'utf8')).toBe(first);

    const { name } = (await run('keys', 'list', '--json')).json().find((key: any) => key.name.startsWith('local-'));
    await run('keys', 'revoke', name);
    expect((await run('keys', 'list')).exitCode).toBe(5);
    await writeLocalAccess(server.ctx);
    expect((await run('keys', 'list')).exitCode).toBe(0);
  });

  it('says that the local key’s file is lost, and revokes that key when it writes a new one', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const file = path.join(server.ctx.settings.dataDir, 'admin.json');
    const { key } = JSON.parse(await readFile(file, 'utf8'));
    await rm(file);
    expect(await run('keys', 'list')).toMatchObject({ exitCode: 5, stderr: expect.stringContaining('is missing') });

    await writeLocalAccess(server.ctx);
    const exitCodeWith = async (...options) => (await run('keys', 'list', ...options)).exitCode;
    expect([await exitCodeWith(), await exitCodeWith('--key', key)]).toEqual([0, 5]);
    expect(await exitCodeWith('--key', server.admin.token)).toBe(0);
  });

  it('leaves the local file to the first server on a folder, until that one stops', async () => {
    const first = await testServer();
    const second = await testServer({ env: first.env });
    const urlAfter = async ({ ctx }) => {
      await writeLocalAccess(ctx);
      return JSON.parse(await readFile(path.join(ctx.settings.dataDir, 'admin.json'), 'utf8')).url;
    };
    expect(await urlAfter(first)).toBe(await urlAfter(second));
    await first.close();
    expect(await urlAfter(second)).toBe(second.ctx.settings.localUrl);
  });
});
