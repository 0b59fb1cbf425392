import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import { CommanderError } from 'commander';
import { onTestFinished } from 'vitest';

import { adminCommand } from '../src/cli/admin';
import { writeLocalAccess } from '../src/services/admin/local-access';
import type { TestServer } from './harness';

export async function runAdmin(env: Record<string, string>, args: string[]) {
  const terminal = { env, stdout: new PassThrough(), stderr: new PassThrough(), exitCode: 0 };
  const printed = Promise.all([text(terminal.stdout), text(terminal.stderr)]);
  try {
    await adminCommand(terminal).parseAsync(args, { from: 'user' });
  } catch (error) {
    if (!(error instanceof CommanderError)) throw error;
    terminal.exitCode = error.exitCode;
  }
  terminal.stdout.end();
  terminal.stderr.end();
  const [stdout, stderr] = await printed;
  return { exitCode: terminal.exitCode, stdout, stderr, json: (): any => JSON.parse(stdout) };
}

/** Runs `warranty-garage admin …` over HTTP, as on the test server's own machine: `await run('keys', 'list')`. */
export async function adminCommandFor(server: TestServer) {
  if (!server.app.server.listening) await server.listen();
  await writeLocalAccess(server.ctx);
  return (...args: string[]) => runAdmin({ DATA_DIR: server.ctx.settings.dataDir }, args);
}

/** A folder that holds the given files until the test ends. Returns a function from a name to its path. */
export async function scratchFiles(files: Record<string, string | Uint8Array> = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'warranty-garage-files-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const pathOf = (name = '') => path.join(folder, name);
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(pathOf(name)), { recursive: true });
    await writeFile(pathOf(name), content);
  }
  return pathOf;
}
