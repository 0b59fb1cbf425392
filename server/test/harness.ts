import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { expect, inject, onTestFinished } from 'vitest';

import { SQLITE_FILE } from '../src/core/database';
import { type Mode, readSettings } from '../src/core/settings';
import { openServer, type ServerOptions } from '../src/server';
import { createAdminKey } from '../src/services/admin/keys';
import { clientFor } from './client';
import { newOwner } from './owners';
import { reservePort } from './ports';
import { dropPostgresDatabase, freshPostgresDatabase } from './postgres';
import { removeFolder, temporaryFolder } from './process';
import { watchReplies } from './reply-check';

export { addAsset, CAMRY } from './owners';

export const TEST_START = '2027-01-06T12:00:00.000Z';

/** It goes when the test ends. */
export function testFolder(): string {
  const folder = temporaryFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

/** The settings of an unused data folder and database: SQLite, unless a PostgreSQL server is at hand. */
export async function emptyStores(postgresUrl = inject('postgresUrl'), template?: string) {
  const databaseUrl = postgresUrl && (await freshPostgresDatabase(postgresUrl, template));
  // The server that a whole run shares would otherwise grow by gigabytes.
  if (databaseUrl && postgresUrl === inject('postgresUrl'))
    onTestFinished(() => dropPostgresDatabase(postgresUrl, databaseUrl));
  return { DATA_DIR: testFolder(), ...(databaseUrl && { DATABASE_URL: databaseUrl }) };
}

async function migratedStores() {
  const env = await emptyStores(inject('postgresUrl'), inject('postgresTemplate'));
  const template = inject('sqliteTemplate');
  if (template) copyFileSync(template, path.join(env.DATA_DIR, SQLITE_FILE));
  return env;
}

interface TestServerOptions extends Pick<ServerOptions, 'extraModules'> {
  /** Pass another test server's `env` to share its database and files. */
  env?: Record<string, string>;
  mode?: Mode;
  /** Where the clock starts, if not at `TEST_START`. */
  startAt?: number;
}

/** The real server on an empty database, SQLite or PostgreSQL as the Vitest project says. It closes with the test. */
export async function testServer({
  env: given = {},
  mode = 'production',
  extraModules,
  startAt,
}: TestServerOptions = {}) {
  const env: Record<string, string> = {
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '0',
    ...given,
    PORT: String(await reservePort()),
  };
  if (!env.DATA_DIR) Object.assign(env, await migratedStores());

  let time = startAt ?? Date.parse(TEST_START);
  const server = await openServer(readSettings(env, mode), {
    now: () => new Date(time),
    extraModules,
  });
  onTestFinished(server.close);
  const { app, ctx } = server;
  const replyFaults = watchReplies(app);
  onTestFinished(() => expect(replyFaults, 'replies that differ from their schemas').toEqual([]));

  return {
    ...server,
    env,
    replyFaults,
    anonymous: clientFor(app, null),
    admin: clientFor(app, await createAdminKey(ctx, `clerk-${randomUUID().slice(0, 8)}`)),
    newOwner: () => newOwner(ctx, app),
    /** Moves the server's clock, which otherwise stands at `TEST_START`. */
    advance: (ms: number) => void (time += ms),
    /** Listens on loopback at `ctx.settings.publicUrl`, for tests that need real HTTP. */
    listen: () => app.listen({ host: '127.0.0.1', port: ctx.settings.port }),
  };
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;
