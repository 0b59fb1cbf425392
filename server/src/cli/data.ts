import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { SQLITE_FILE } from '../core/database';
import { createLog } from '../core/log';
import type { Settings } from '../core/settings';
import { movedMarker, openStores, type Stores } from '../core/stores';
import type { Db } from '../models/tables';
import { copyDeployment, modeOf } from '../services/backup/copy';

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
  const stores = await openStores(settings, createLog(settings));
  return use(stores).finally(() => stores.db.destroy());
}

async function copy(from: Settings, to: Settings, how: { live?: boolean; exclusive?: boolean; rowsOnly?: boolean }) {
  const nothingThere = new Error(`There is no complete Warranty Garage data in ${placeOf(from)}.`);
  if (!from.databaseUrl && !existsSync(path.join(from.dataDir, SQLITE_FILE))) throw nothingThere;

  await withStores(from, async (source) => {
    const mode = await modeOf(source.db);
    if (!mode) throw nothingThere;
    if (how.exclusive) await takeExclusively(source.db);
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

export const restore = (settings: Settings, folder: string) => copy(inFolder(settings, folder), settings, {});

export async function move(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) throw new Error('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  await copy(inFolder(settings, settings.dataDir), settings, { exclusive: true, rowsOnly: !settings.s3 });
  writeFileSync(movedMarker(settings), '');
  console.log('Start the server with these same settings. The SQLite file is unchanged, and no longer used.');
}
