import { Migrator } from 'kysely';

import { untyped } from '../models/any-table';
import { migrations } from '../models/migrations';
import type { Db } from '../models/tables';
import { tableNames } from './database';

/** The last migration that was applied, if any. Throws for data of a newer release. */
export async function schemaVersion(db: Db): Promise<string | undefined> {
  if (!(await tableNames(db)).includes('deployment')) return undefined;
  const rows = await untyped(db).selectFrom('kysely_migration').select('name').orderBy('name').execute();
  const applied = rows.map(({ name }) => String(name));
  if (applied.some((name) => !(name in migrations))) {
    throw new Error('This data is from a newer release of Warranty Garage. It is unchanged: upgrade to use it.');
  }
  return applied.at(-1);
}

/** In one transaction. On PostgreSQL, a lock serializes servers that start together. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  await schemaVersion(db);
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw new Error('The database could not be brought up to date, and is unchanged.', { cause: error });
}
