import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const table = db.schema.alterTable('pdfTexts');
  await table.addColumn('textVersion', 'integer', (column) => column.notNull().defaultTo(1)).execute();
  await table.addColumn('scannedPages', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await table.addColumn('damagedPages', 'text', (column) => column.notNull().defaultTo('[]')).execute();

  // SQLite reads through a row to reach a column, so the megabytes of `content` move behind the new ones.
  await table.renameColumn('content', 'oldContent').execute();
  await table.addColumn('content', 'text').execute();
  await sql`update "pdfTexts" set content = "oldContent"`.execute(db);
  await table.dropColumn('oldContent').execute();
}
