import type { Kysely } from 'kysely';

import { primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('outbox')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'text', required)
    .addColumn('attempts', 'integer', required)
    .execute();
  await schema.createIndex('outboxDue').on('outbox').columns(['kind', 'runAt']).execute();

  await schema
    .createTable('throttles')
    .addColumn('keyHash', 'text', primary)
    .addColumn('tries', 'integer', required)
    .addColumn('resetAt', 'text', required)
    .execute();

  await schema
    .createTable('deployment')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('newFiles')
    .addColumn('id', 'text', primary)
    .addColumn('writtenAt', 'text', required)
    .execute();

  await schema
    .createTable('backupHolds')
    .addColumn('id', 'text', primary)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
