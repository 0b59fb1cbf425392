import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const products = schema.alterTable('products');
  await products.addColumn('coverageTable', 'text').execute();
  await products.addColumn('resolverVersion', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await products.addColumn('edition', 'integer', (column) => column.notNull().defaultTo(0)).execute();
}
