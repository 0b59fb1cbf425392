import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';

import type { Db } from '../models/tables';
import { postgresDialect } from './postgres';
import type { Settings } from './settings';

export const SQLITE_FILE = 'warranty-garage.db';

/** A 4 MB page cache. The operating system caches the rest of the file. */
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'cache_size = -4000'];
const CACHED_STATEMENTS = 300;
const LOCK_POLL_MS = 100;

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

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** Every table in the database, ours or not. */
export async function tableNames(db: Db): Promise<string[]> {
  const query = isSqlite(db)
    ? sql<{ name: string }>`select name from sqlite_master where type = 'table'`
    : sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  const { rows } = await query.execute(db);
  return rows.map(({ name }) => name).filter((name) => !/^(sqlite|kysely)_/.test(name));
}

/** Servers that start together on one PostgreSQL do this work one after another. */
export function withAdvisoryLock<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  if (isSqlite(db)) return work();
  return db.transaction().execute(async (trx) => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(trx);
    // Polled, because a wait could outlast the statement timeout.
    const tryLock = sql<{
      locked: boolean;
    }>`select pg_try_advisory_xact_lock(hashtext('warranty-garage start')) as locked`;
    while (!(await tryLock.execute(trx)).rows[0]?.locked) await delay(LOCK_POLL_MS);
    return work();
  });
}

export const openMemoryDatabase = (): Db => new Kysely({ dialect: sqliteDialect(':memory:') });

export interface DatabaseOptions {
  /** PostgreSQL's time limits on statements and transactions. Migrations and copies turn them off. */
  timeouts?: boolean;
}

export async function openDatabase(
  { databaseUrl, dataDir, mode }: Settings,
  log: Logger,
  { timeouts = true }: DatabaseOptions = {},
): Promise<Db> {
  if (databaseUrl) return new Kysely({ dialect: await postgresDialect(databaseUrl, log, timeouts) });
  if (mode === 'stand-in') return openMemoryDatabase();
  return new Kysely({ dialect: sqliteDialect(path.join(dataDir, SQLITE_FILE)) });
}
