import { migrate } from '../../core/migrate';
import type { Stores } from '../../core/stores';
import { referencedFiles, untyped } from '../../models/any-table';
import type { Db } from '../../models/tables';
import { type FileStore, MissingFile } from '../../providers/files/file-store';
import { withBackupLease } from './lease';
import { copyRows, tableNames } from './rows';

const FILES_AT_ONCE = 8;

export interface Copied {
  rows: number;
  files: number;
  /** Files that a row names and the source lacks. */
  missing: string[];
}

interface CopyOptions {
  /** Whether servers may be writing to the source. */
  live?: boolean;
  /** Both sides use one file store. */
  rowsOnly?: boolean;
  /** Makes the tables that the migrations don't. */
  addTables?: (target: Db) => Promise<unknown>;
}

/** `production` or `sandbox`; undefined for a database that no server has used, or that a copy didn't finish. */
export async function modeOf(db: Db): Promise<string | undefined> {
  if (!(await tableNames(db)).includes('deployment')) return undefined;
  return (await db.selectFrom('deployment').select('value').where('name', '=', 'mode').executeTakeFirst())?.value;
}

async function lastMigration(db: Db): Promise<string> {
  const applied = untyped(db).selectFrom('kysely_migration').select('name').orderBy('name', 'desc');
  return String((await applied.executeTakeFirstOrThrow()).name);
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
  await migrate(target.db, await lastMigration(source.db));
  await options.addTables?.(target.db);

  const copy = () =>
    target.db.transaction().execute(async (trx) => {
      const rows = await copyRows(source.db, trx);
      await trx.deleteFrom('backupHolds').execute();
      const storageIds = options.rowsOnly ? new Set<string>() : await referencedFiles(trx);
      const missing = await copyFiles(source.files, target.files, storageIds);
      return { rows, files: storageIds.size - missing.length, missing };
    });
  return options.live ? withBackupLease(source.db, copy) : copy();
}
