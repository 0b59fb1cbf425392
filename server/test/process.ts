import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { builtFile } from '../src/core/package-files';
import { clientFor } from './client';
import { reservePort } from './ports';

const START_TIMEOUT_MS = 90_000;

/** The built `warranty-garage` command. */
export const CLI = builtFile('cli.js');

/** Only what is given: a developer's own database, store or provider settings never reach a test's server. */
export const cleanEnv = (env: Record<string, string>) => ({ PATH: process.env.PATH, ...env });

export const temporaryFolder = () => mkdtempSync(path.join(tmpdir(), 'warranty-garage-'));

export const removeFolder = (folder: string) => rmSync(folder, { recursive: true, force: true });

export async function until(what: string, isMet: () => unknown, timeoutMs = START_TIMEOUT_MS): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await delay(25);
  }
}

interface ProcessOptions {
  sandbox?: boolean;
  /** What stands for `warranty-garage`. */
  command?: string[];
  cwd?: string;
}

/** The built server in a process of its own, on loopback, without the general request limit. */
export async function startServer(
  given: Record<string, string> & { DATA_DIR: string },
  { sandbox = false, command = [process.execPath, CLI], cwd }: ProcessOptions = {},
) {
  const env = { PORT: String(await reservePort()), REQUESTS_PER_MINUTE: '0', ...given };
  const url = `http://127.0.0.1:${env.PORT}`;
  const logFolder = temporaryFolder();
  const logFile = path.join(logFolder, 'server.log');
  const log = openSync(logFile, 'w');
  const [program, ...args] = [...command, 'serve', ...(sandbox ? ['--sandbox'] : [])];
  const child = spawn(program!, args, {
    cwd,
    env: cleanEnv({ LOG_LEVEL: 'info', ...env }),
    stdio: ['ignore', log, log],
  });

  closeSync(log);

  const exited = once(child, 'exit');
  const killNow = () => child.kill('SIGKILL');
  process.on('exit', killNow);
  void exited.then(() => process.off('exit', killNow));

  const output = () => readFileSync(logFile, 'utf8');
  await until('the server to start', () => {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${output()}`);
    return output().includes('is running at');
  });

  return {
    url,
    env,
    pid: child.pid!,
    output,
    residentMb: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    admin: clientFor(url, JSON.parse(readFileSync(path.join(env.DATA_DIR, 'admin.json'), 'utf8')).key),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [code] = await exited;
      removeFolder(logFolder);
      return code;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;
