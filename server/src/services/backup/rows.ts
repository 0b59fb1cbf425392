import { sql } from 'kysely';

import { isSqlite } from '../../core/database';
import type { TableSchema } from '../../core/schema';
import { type AnyRow, untyped } from '../../models/any-table';
import type { Db } from '../../models/tables';

/** Few enough that a batch of manuals' texts fits in memory, and a batch of wide rows in one statement. */
const BATCH_ROWS = 100;

const allRows = (db: Db, { name, columns }: TableSchema) => untyped(db).selectFrom(name).select(columns);

async function* sqliteBatches(snapshot: Db, table: TableSchema): AsyncGenerator<AnyRow[]> {
  const batch: AnyRow[] = [];
  for await (const row of allRows(snapshot, table).stream()) {
    if (batch.push(row) === BATCH_ROWS) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function* postgresBatches(snapshot: Db, table: TableSchema): AsyncGenerator<AnyRow[]> {
  await sql`declare copying no scroll cursor for ${allRows(snapshot, table)}`.execute(snapshot);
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

/** Replaces the rows of the schema's tables in `trx` with those of `source`. Returns how many it copied. */
export function copyRows(source: Db, trx: Db, schema: TableSchema[]): Promise<number> {
  return inSnapshot(source, async (snapshot) => {
    let copied = 0;
    for (const table of schema) {
      // A migration may have put in a first row, such as a counter's.
      await untyped(trx).deleteFrom(table.name).execute();
      for await (const rows of (isSqlite(source) ? sqliteBatches : postgresBatches)(snapshot, table)) {
        await untyped(trx).insertInto(table.name).values(rows).execute();
        copied += rows.length;
      }
    }
    return copied;
  });
}
