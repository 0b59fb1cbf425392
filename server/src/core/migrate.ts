import { Migrator } from 'kysely';

import { migrations } from '../models/migrations';
import type { Db } from '../models/tables';

/** All or nothing, in one transaction. On PostgreSQL, servers that start together take turns. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw new Error('The database could not be brought up to date, and is unchanged.', { cause: error });
}
