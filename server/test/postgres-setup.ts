import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { TestProject } from 'vitest/node';

import { migrate } from '../src/core/migrate';
import { freshPostgresDatabase, startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
    /** A migrated database. Copying it is quicker than migrating each test's own. */
    postgresTemplate?: string;
  }
}

export default async function setup(project: TestProject) {
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  const connectionString = await freshPostgresDatabase(postgres.url);
  const db = new Kysely<any>({ dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString }) }) });
  await migrate(db).finally(() => db.destroy());
  project.provide('postgresTemplate', new URL(connectionString).pathname.slice(1));
  return postgres.remove;
}
