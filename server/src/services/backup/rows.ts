import { sql } from 'kysely';

import { isSqlite } from '../../core/database';
import { type AnyRow, untyped } from '../../models/any-table';
import type { Db } from '../../models/tables';

/** Few enough that a batch of manuals' texts fits in memory, and a batch of wide rows in one statement. */
const BATCH_ROWS = 100;

/** Oldest first, which puts each table after those that it refers to. */
export async function tableNames(db: Db): Promise<string[]> {
  const query = isSqlite(db)
    ? sql<{ name: string }>`select name from sqlite_master where type = 'table' order by rowid`
    : sql<{ name: string }>`select relname as name from pg_class
        where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`;
  const { rows } = await query.execute(db);
  return rows.map(({ name }) => name).filter((name) => !/^(sqlite|kysely)_/.test(name));
}

async function* sqliteBatches(snapshot: Db, table: string): AsyncGenerator<AnyRow[]> {
  const batch: AnyRow[] = [];
  for await (const row of untyped(snapshot).selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === BATCH_ROWS) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function* postgresBatches(snapshot: Db, table: string): AsyncGenerator<AnyRow[]> {
  await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(BATCH_ROWS)} from copying`.execute(snapshot);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(snapshot);
}

/** Every read inside sees the same instant, and no writer waits for it. */
function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.connection().execute(async (snapshot) => {
    await (isSqlite(db) ? sql`begin deferred` : sql`begin isolation level repeatable read read only`).execute(snapshot);
    return read(snapshot).finally(() => sql`rollback`.execute(snapshot));
  });
}

/** Replaces the rows in `trx`, which has the same tables, with those of `source`. Returns how many it copied. */
export function copyRows(source: Db, trx: Db): Promise<number> {
  return inSnapshot(source, async (snapshot) => {
    let copied = 0;
    for (const table of await tableNames(snapshot)) {
      // A migration may have put in a first row, such as a counter's.
      await untyped(trx).deleteFrom(table).execute();
      for await (const rows of (isSqlite(source) ? sqliteBatches : postgresBatches)(snapshot, table)) {
        await untyped(trx).insertInto(table).values(rows).execute();
        copied += rows.length;
      }
    }
    return copied;
  });
}
