import type { Kysely } from 'kysely';

import { primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('adminKeys')
    .addColumn('name', 'text', primary)
    .addColumn('keyHash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .addColumn('revokedAt', 'text')
    .execute();

  await schema
    .createTable('auditEvents')
    .addColumn('id', 'text', primary)
    .addColumn('at', 'text', required)
    .addColumn('actor', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('target', 'text', required)
    .addColumn('details', 'text', required)
    .execute();
  await schema.createIndex('auditEventsByTarget').on('auditEvents').columns(['target', 'id']).execute();
  await schema.createIndex('auditEventsByActor').on('auditEvents').columns(['actor', 'id']).execute();
}
