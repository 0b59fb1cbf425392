import type { Command } from 'commander';
import { describe, expect, it } from 'vitest';

import { adminCommandFor, runAdmin, scratchFiles } from '../../../../test/admin-command';
import { testServer } from '../../../../test/harness';
import { adminCommand } from '..';

const leaves = (command: Command, words: string[] = []): string[][] =>
  command.commands.length === 0
    ? [words]
    : command.commands.flatMap((child) => leaves(child, [...words, child.name()]));

describe('the admin command', () => {
  it('has help with an example for every command', async () => {
    for (const words of leaves(adminCommand())) {
      const { exitCode, stdout } = await runAdmin({}, [...words, '--help']);
      expect(exitCode).toBe(0);
      expect(stdout).toContain(`  warranty-garage admin ${words.join(' ')}`);
    }
  });

  it('tells failures apart by exit code, and gives scripts the reason as JSON', async () => {
    const run = await adminCommandFor(await testServer());
    const missing = await run('claims', 'show', 'CL-1', '--json');
    expect([missing.exitCode, missing.json().code]).toEqual([3, 'not_found']);
    expect((await run('claims', 'approve', 'CL-1', '--amount', '1.234')).exitCode).toBe(2);
    const empty = await scratchFiles();
    expect((await run('contracts', 'import', empty('absent.csv'))).exitCode).toBe(2);
    expect((await run('contracts', 'import', empty())).exitCode).toBe(2);
    expect((await runAdmin({ DATA_DIR: empty() }, ['keys', 'list'])).exitCode).toBe(5);
  });

  it('says so when the server is down', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    await server.app.close();
    expect(await run('keys', 'list')).toMatchObject({
      exitCode: 6,
      stderr: expect.stringContaining('Could not reach'),
    });
  });

  it('never sends the local key to an address that was typed, and takes no owner’s token', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const typed = await run('keys', 'list', '--url', server.ctx.settings.localUrl);
    expect(typed).toMatchObject({ exitCode: 5, stderr: expect.stringContaining('Give your admin key') });
    const { token } = await server.newOwner();
    expect((await run('claims', 'list', `--key=${token}`)).exitCode).toBe(5);
  });

  it('makes a password reset link', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const { email } = (await (await server.newOwner()).get('/me')).body;
    expect((await run('accounts', 'reset-password', email)).stdout).toContain(server.ctx.settings.publicUrl);
    expect((await run('accounts', 'reset-password', 'nobody@example.com')).exitCode).toBe(3);
  });
});
