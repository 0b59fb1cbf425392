import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';

import { type Mode, readSettings } from '../src/core/settings';
import { openServer, type ServerOptions } from '../src/server';
import { startSession } from '../src/services/accounts/sessions';
import { createUser } from '../src/services/accounts/users';
import { createAdminKey } from '../src/services/admin/keys';
import { type Client, clientFor } from './client';

export const TEST_START = '2027-01-06T12:00:00.000Z';

export const CAMRY = {
  type: 'vehicle',
  vin: '4T1BF1FK5GU000001',
  nickname: 'Camry',
  year: 2016,
  make: 'Toyota',
  model: 'Camry',
};

async function freshPostgresDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, serverUrl).href;
}

interface TestServerOptions extends Pick<ServerOptions, 'extraSubjects'> {
  /** Pass another test server's `env` to share its database and files. */
  env?: Record<string, string>;
  mode?: Mode;
}

/** The real server on an empty database, SQLite or PostgreSQL as the Vitest project says. It closes with the test. */
export async function testServer({ env: given = {}, mode = 'production', extraSubjects }: TestServerOptions = {}) {
  const env: Record<string, string> = { LOG_LEVEL: 'error', ...given, PORT: String(await getPort()) };
  const postgresUrl = inject('postgresUrl');
  if (!env.DATA_DIR) {
    const dataDir = (env.DATA_DIR = await mkdtemp(path.join(tmpdir(), 'warranty-garage-test-')));
    onTestFinished(() => rm(dataDir, { recursive: true, force: true }));
    if (postgresUrl) env.DATABASE_URL = await freshPostgresDatabase(postgresUrl);
  }

  let time = Date.parse(TEST_START);
  const server = await openServer(readSettings(env, mode), {
    now: () => new Date(time),
    checkReplies: true,
    extraSubjects,
  });
  onTestFinished(server.close);
  const { app, ctx } = server;

  return {
    ...server,
    env,
    anonymous: clientFor(app, null),
    admin: clientFor(app, await createAdminKey(ctx, `clerk-${randomUUID().slice(0, 8)}`)),
    async newOwner() {
      const id = await createUser(ctx, { name: 'Test Owner', email: `${randomUUID()}@example.com`, passwordHash: '' });
      return { id, ...clientFor(app, await startSession(ctx, id)) };
    },
    /** Moves the server's clock, which otherwise stands at `TEST_START`. */
    advance: (ms: number) => void (time += ms),
    /** Listens on loopback at `ctx.settings.publicUrl`, for tests that need real HTTP. */
    listen: () => app.listen({ host: '127.0.0.1', port: ctx.settings.port }),
  };
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;

export async function addAsset(owner: Client, fields: object = {}) {
  const { status, body } = await owner.post('/assets', { ...CAMRY, ...fields });
  if (status !== 201) throw new Error(`The asset was refused: ${body.detail}`);
  return body;
}
