import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';
import { reservePort } from './ports';

export const postgresProgram = (name: string) =>
  path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);

/** A throw-away PostgreSQL on loopback, from the programs that `pg_config` points to. */
export async function startPostgres({ durable = false } = {}) {
  const home = mkdtempSync(path.join(tmpdir(), 'warranty-garage-pg-'));
  const data = path.join(home, 'data');
  const port = await reservePort();
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  chmodSync(home, asUser.length > 0 ? 0o777 : 0o700);

  const run = (program: string, ...args: string[]) => {
    const [command, ...rest] = [...asUser, postgresProgram(program), '-D', data, ...args];
    execFileSync(command!, rest, { cwd: home, stdio: 'pipe' });
  };
  const options = `-h 127.0.0.1 -p ${port} -k ${home} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => run('pg_ctl', 'start', '--wait', '-l', path.join(home, 'log'), '-o', options);
  const stop = () => run('pg_ctl', 'stop', '-m', 'immediate');

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    /** It must not block: Vitest is timing its workers' exits meanwhile. */
    async remove() {
      stop();
      await rm(home, { recursive: true, force: true });
    },
  };
}

async function execute(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshPostgresDatabase(serverUrl: string, template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await execute(serverUrl, `create database ${name} template ${template}`);
  return new URL(`/${name}`, serverUrl).href;
}

export const dropPostgresDatabase = (serverUrl: string, databaseUrl: string) =>
  execute(serverUrl, `drop database ${new URL(databaseUrl).pathname.slice(1)} with (force)`);
