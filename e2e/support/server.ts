import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

export type ServerMode = 'stand-in' | 'sandbox';

const ROOT = path.resolve(import.meta.dirname, '../..');

const COMMANDS = {
  'stand-in': ['--import', 'tsx', 'server/stand-in/main.ts'],
  sandbox: ['dist/cli.js', 'serve', '--sandbox'],
};

/** Runs the real server with the built web app, on a free loopback port and with data of its own. */
export async function startServer(mode: ServerMode, settings: Record<string, string> = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'warranty-garage-e2e-'));
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    DATA_DIR: dataDir,
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '0',
    ADMINISTRATOR_NAME: 'Example Protection',
    ADMINISTRATOR_PHONE: '800-555-0100',
    ...settings,
  };
  const child = spawn(process.execPath, COMMANDS[mode], { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /is running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else if (line.startsWith('{')) console.error(line);
    });
    void exited.then(() => reject(new Error(`The ${mode} server stopped before it was ready.`)));
  });

  async function stop() {
    child.kill();
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  }

  return { url, stop, adminKey: mode === 'stand-in' ? 'admin' : ADMINKEY };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
