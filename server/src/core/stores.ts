import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Logger } from 'pino';

import type { Db } from '../models/tables';
import { diskStore } from '../providers/files/disk-store';
import type { FileStore } from '../providers/files/file-store';
import { type DatabaseOptions, openDatabase } from './database';
import type { Settings } from './settings';
import { incomingFolder } from './upload';

/** A deployment's persistent state, which all its servers share. */
export interface Stores {
  db: Db;
  files: FileStore;
}

export const filesFolder = ({ dataDir }: Settings) => path.join(dataDir, 'files');

/** Left by `move`, so that a command without DATABASE_URL doesn't serve or back up the old database. */
export const movedMarker = ({ dataDir }: Settings) => path.join(dataDir, 'moved-to-postgres');

async function openFiles(settings: Settings): Promise<FileStore> {
  if (!settings.s3) return diskStore(filesFolder(settings));
  const { s3Store } = await import('../providers/files/s3-store');
  return s3Store(settings.s3, incomingFolder(settings));
}

export async function openStores(settings: Settings, log: Logger, options?: DatabaseOptions): Promise<Stores> {
  if (!settings.databaseUrl && existsSync(movedMarker(settings))) {
    throw new Error(
      `This data was moved to PostgreSQL. Set DATABASE_URL, or delete ${movedMarker(settings)} to go back.`,
    );
  }
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch((cause: unknown) => {
    throw new Error(`Can’t keep data in the folder ${settings.dataDir}.`, { cause });
  });
  return { db: await openDatabase(settings, log, options), files: await openFiles(settings) };
}
