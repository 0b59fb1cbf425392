import { tableNames } from '../../core/database';
import { migrate, schemaVersion } from '../../core/migrate';
import { describeSchema, referencedFiles } from '../../core/schema';
import type { Stores } from '../../core/stores';
import type { Db } from '../../models/tables';
import { type FileStore, MissingFile } from '../../providers/files/file-store';
import { getDeploymentValue } from '../deployment';
import { withBackupLease } from './lease';
import { markMoved, markRestored } from './restored';
import { copyRows } from './rows';

const FILES_AT_ONCE = 8;

export interface Copied {
  rows: number;
  files: number;
  /** Files that a row names and the source lacks. */
  missing: string[];
}

export interface CopyOptions {
  /** Whether servers may be writing to the source. */
  live?: boolean;
  /** The source is retired after the copy, so the target lacks nothing that happened later. */
  move?: boolean;
  /** Both sides use one file store. */
  rowsOnly?: boolean;
  /** Makes the tables that the migrations don't. */
  addTables?: (target: Db) => Promise<unknown>;
}

/** `production` or `sandbox`; undefined for a database that no server has used, or that a copy didn't finish. */
export async function modeOf(db: Db): Promise<string | undefined> {
  if (!(await tableNames(db)).includes('deployment')) return undefined;
  return getDeploymentValue(db, 'mode');
}

/** Returns those that were missing. One lost file must not stop the backup of all the others. */
async function copyFiles(source: FileStore, target: FileStore, storageIds: Set<string>): Promise<string[]> {
  const waiting = storageIds.values();
  const missing: string[] = [];
  async function copyRemaining() {
    for (const storageId of waiting) {
      try {
        await target.put(storageId, await source.read(storageId));
      } catch (error) {
        if (!(error instanceof MissingFile)) throw error;
        missing.push(storageId);
      }
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, copyRemaining));
  return missing;
}

/**
 * Copies one instant of a deployment into empty stores of either kind, at the source's own schema version.
 * The rows commit last, so a copy that fails leaves the target unused, and can be run again.
 */
export async function copyDeployment(source: Stores, target: Stores, options: CopyOptions): Promise<Copied> {
  if (await modeOf(target.db)) throw new Error('The destination already holds data. Use an empty one.');
  const version = await schemaVersion(source.db);
  const createTables = (db: Db) => migrate(db, version).then(() => options.addTables?.(db));
  const schema = await describeSchema(createTables);
  await createTables(target.db);

  const copy = () =>
    target.db.transaction().execute(async (trx) => {
      const rows = await copyRows(source.db, trx, schema);
      await trx.deleteFrom('backupHolds').execute();
      await trx.deleteFrom('deployment').where('name', '=', 'fileStoreMarker').execute();
      await (options.move ? markMoved : markRestored)(trx);
      const storageIds = options.rowsOnly ? new Set<string>() : await referencedFiles(trx, { schema });
      const missing = await copyFiles(source.files, target.files, storageIds);
      return { rows, files: storageIds.size - missing.length, missing };
    });
  return options.live ? withBackupLease(source.db, copy) : copy();
}
