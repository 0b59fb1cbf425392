import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { SQLITE_FILE } from '../core/database';
import { createLog } from '../core/log';
import { schemaVersion } from '../core/migrate';
import type { Settings } from '../core/settings';
import { movedMarker, openStores, type Stores } from '../core/stores';
import type { Db } from '../models/tables';
import { copyDeployment, type CopyOptions, modeOf } from '../services/backup/copy';
import { markRestored } from '../services/backup/restored';

const AFTER_RESTORE =
  'Owners will have to sign in again, and the backup’s admin keys will be off.\n' +
  'Start the server, check `admin keys list`, and run `admin keys confirm NAME…`.';

/** A backup is laid out as a data folder: SQLite, with the files beside it. */
const inFolder = (settings: Settings, folder: string): Settings => ({
  ...settings,
  dataDir: path.resolve(folder),
  databaseUrl: null,
  s3: null,
});

const placeOf = ({ databaseUrl, dataDir }: Settings) => (databaseUrl ? 'the database at DATABASE_URL' : dataDir);

/** Fails if a server has the database open, and keeps one from opening it. */
async function takeExclusively(db: Db): Promise<void> {
  await sql`pragma locking_mode = exclusive`.execute(db);
  await db
    .transaction()
    .execute(() => Promise.resolve())
    .catch(() => {
      throw new Error('A server is using this database. Stop it first, or what it writes next would be left behind.');
    });
}

async function withStores<Result>(settings: Settings, use: (stores: Stores) => Promise<Result>): Promise<Result> {
  const stores = await openStores(settings, createLog(settings), { timeouts: false });
  return use(stores).finally(() => stores.db.destroy());
}

/** Opens a deployment that a server of this release, or an earlier one, has used. */
async function withDeployment(settings: Settings, use: (stores: Stores, mode: string) => Promise<void>) {
  const noData = new Error(`There is no complete Warranty Garage data in ${placeOf(settings)}.`);
  if (!settings.databaseUrl && !existsSync(path.join(settings.dataDir, SQLITE_FILE))) throw noData;
  await withStores(settings, async (stores) => {
    const mode = (await schemaVersion(stores.db)) && (await modeOf(stores.db));
    if (!mode) throw noData;
    await use(stores, mode);
  });
}

async function copy(from: Settings, to: Settings, how: CopyOptions) {
  await withDeployment(from, async (source, mode) => {
    if (how.move) await takeExclusively(source.db);
    const addTables = mode === 'sandbox' ? (await import('../../sandbox')).addSandboxTables : undefined;
    const { rows, files, missing } = await withStores(to, (target) =>
      copyDeployment(source, target, { ...how, addTables }),
    );
    console.log(`Copied ${rows} rows and ${files} files of ${mode} data to ${placeOf(to)}.`);
    if (missing.length > 0)
      throw new Error(`These files were missing, and are not in the copy:\n${missing.join('\n')}`);
  });
}

export async function backup(settings: Settings, folder: string): Promise<void> {
  if (existsSync(folder) && readdirSync(folder).length > 0)
    throw new Error(`${folder} is not empty. Name a new folder.`);
  await copy(settings, inFolder(settings, folder), { live: true });
}

export async function restore(settings: Settings, folder: string): Promise<void> {
  await copy(inFolder(settings, folder), settings, {});
  console.log(AFTER_RESTORE);
}

export async function restored(settings: Settings): Promise<void> {
  await withDeployment(settings, ({ db }) => markRestored(db));
  console.log(AFTER_RESTORE);
}

export async function move(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) throw new Error('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  await copy(inFolder(settings, settings.dataDir), settings, { move: true, rowsOnly: !settings.s3 });
  writeFileSync(movedMarker(settings), '');
  console.log('Start the server with these same settings. The SQLite file is unchanged, and no longer used.');
}
