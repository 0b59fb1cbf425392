import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, PostgresDialect, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';

import type { Db } from '../models/tables';
import type { Settings } from './settings';

export const SQLITE_FILE = 'warranty-garage.db';

/** The cache is 4 MB of our own; the system's holds the rest of the file. */
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'cache_size = -4000'];
const CACHED_STATEMENTS = 300;
const CONNECT_TIMEOUT_MS = 5000;

/** SQLite can roll back schema changes, but Kysely migrates in a transaction only where the adapter says so. */
class TransactionalSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  // Kysely prepares every query afresh, which costs more than running most of them.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => sqlite.prepare(text),
  });
  function adjusted(text: string): string {
    // Taking the write lock at once lets a transaction wait for another process, such as a backup, rather than fail.
    if (text === 'begin') return 'begin immediate';
    // A commit that fails, on a full disk say, has rolled back already. A second rollback would hide the reason.
    return text === 'rollback' && !sqlite.inTransaction ? 'select 1' : text;
  }
  return new TransactionalSqliteDialect({
    database: { prepare: (text) => statements.memo(adjusted(text)), close: () => sqlite.close() },
  });
}

async function postgresDialect(connectionString: string, log: Logger): Promise<Dialect> {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  // A connection lost in mid-use fails its query, and also emits an error that would otherwise end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  await pool.query('select 1').catch((cause: unknown) => {
    throw new Error('Can’t use the database at DATABASE_URL.', { cause });
  });
  return new PostgresDialect({ pool });
}

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** Servers that start together on one PostgreSQL do this work one after another. */
export function withAdvisoryLock<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  if (isSqlite(db)) return work();
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('warranty-garage start'))`.execute(trx);
    return work();
  });
}

export async function openDatabase({ databaseUrl, dataDir, mode }: Settings, log: Logger): Promise<Db> {
  const sqliteFile = mode === 'stand-in' ? ':memory:' : path.join(dataDir, SQLITE_FILE);
  return new Kysely({ dialect: databaseUrl ? await postgresDialect(databaseUrl, log) : sqliteDialect(sqliteFile) });
}
