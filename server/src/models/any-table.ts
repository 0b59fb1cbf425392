import type { Kysely } from 'kysely';

import type { Db } from './tables';

export type AnyRow = Record<string, unknown>;

/** For work that treats every table alike, whichever tables there are. */
export const untyped = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;

/** Its rows describe a file without keeping it. */
const DERIVED_FROM_FILES = 'pdfTexts';

/** A column keeps a stored file if it is named `storageId` or `…StorageId`. */
async function fileColumns(db: Db): Promise<{ table: string; column: string }[]> {
  const tables = (await db.introspection.getTables()).filter(({ name }) => name !== DERIVED_FROM_FILES);
  return tables.flatMap(({ name: table, columns }) =>
    columns.filter(({ name }) => /storageId$/i.test(name)).map(({ name: column }) => ({ table, column })),
  );
}

/** The stored files that rows keep: all of them, or those among `candidates`. */
export async function referencedFiles(db: Db, candidates?: string[]): Promise<Set<string>> {
  const kept = new Set<string>();
  for (const { table, column } of await fileColumns(db)) {
    const all = untyped(db).selectFrom(table).select(column).where(column, 'is not', null);
    for (const row of await (candidates ? all.where(column, 'in', candidates) : all).execute())
      kept.add(String(row[column]));
  }
  return kept;
}
