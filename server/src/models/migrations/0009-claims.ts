import type { Kysely } from 'kysely';

import { ownedBy, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('idempotencyKeys')
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('reply', 'text', required)
    .addPrimaryKeyConstraint('idempotencyKeysPrimary', ['userId', 'key'])
    .execute();
  await schema.createIndex('idempotencyKeysByRecord').on('idempotencyKeys').column('recordId').execute();
}
