import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';

import type { Db } from '../models/tables';
import type { Settings } from './settings';

export const SQLITE_FILE = 'warranty-garage.db';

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
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) sqlite.pragma(pragma);
  // Kysely prepares every query afresh, which costs more than running most of them.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: CACHED_STATEMENTS,
    // Taking the write lock at once lets a transaction wait for another process, such as a backup, rather than fail.
    memoMethod: (sql) => sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql),
  });
  return new TransactionalSqliteDialect({
    database: { prepare: (sql) => statements.memo(sql), close: () => sqlite.close() },
  });
}

async function postgresDialect(connectionString: string, log: Logger): Promise<Dialect> {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  // A connection lost in mid-use fails its query, and also emits an error that would otherwise end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

export async function openDatabase({ databaseUrl, dataDir, mode }: Settings, log: Logger): Promise<Db> {
  const sqliteFile = mode === 'stand-in' ? ':memory:' : path.join(dataDir, SQLITE_FILE);
  return new Kysely({ dialect: databaseUrl ? await postgresDialect(databaseUrl, log) : sqliteDialect(sqliteFile) });
}
