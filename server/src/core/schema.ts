import { sql } from 'kysely';

import { untyped } from '../models/any-table';
import type { Db } from '../models/tables';
import { openMemoryDatabase } from './database';
import { migrate } from './migrate';

export interface TableSchema {
  name: string;
  columns: string[];
  /** The tables that its foreign keys refer to. */
  parents: string[];
}

/** Each table comes after those that it refers to. */
function inForeignKeyOrder(tables: TableSchema[]): TableSchema[] {
  if (tables.length === 0) return [];
  const names = tables.map(({ name }) => name);
  const roots = tables.filter(({ parents }) => !parents.some((parent) => names.includes(parent)));
  if (roots.length === 0) throw new Error(`Foreign keys form a cycle among ${names.join(', ')}.`);
  return [...roots, ...inForeignKeyOrder(tables.filter((table) => !roots.includes(table)))];
}

/** The tables that `create` makes in an empty database. A real one may also hold tables that aren't ours. */
export async function describeSchema(create: (db: Db) => Promise<unknown>): Promise<TableSchema[]> {
  const db = openMemoryDatabase();
  try {
    await create(db);
    const tables: TableSchema[] = [];
    for (const { name, columns, isView } of await db.introspection.getTables()) {
      if (isView) continue;
      const keys = await sql<{ table: string }>`select "table" from pragma_foreign_key_list(${name})`.execute(db);
      tables.push({
        name,
        columns: columns.map((column) => column.name),
        parents: keys.rows.map(({ table }) => table),
      });
    }
    return inForeignKeyOrder(tables);
  } finally {
    await db.destroy();
  }
}

let latestSchema: Promise<TableSchema[]> | undefined;

/** Its rows name a file but don't count as references to it. */
const DERIVED_FROM_FILES = 'pdfTexts';

/** The files named in a `storageId` or `…StorageId` column: all of them, or those among `candidates`. */
export async function referencedFiles(
  db: Db,
  { candidates, schema }: { candidates?: string[]; schema?: TableSchema[] } = {},
): Promise<Set<string>> {
  const tables = schema ?? (await (latestSchema ??= describeSchema(migrate)));
  const referenced = new Set<string>();
  for (const { name, columns } of tables.filter((table) => table.name !== DERIVED_FROM_FILES)) {
    for (const column of columns.filter((column) => /storageId$/i.test(column))) {
      const all = untyped(db).selectFrom(name).select(column).where(column, 'is not', null);
      for (const row of await (candidates ? all.where(column, 'in', candidates) : all).execute())
        referenced.add(String(row[column]));
    }
  }
  return referenced;
}
