import { type Kysely, sql } from 'kysely';

import { ownedBy, primary, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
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

  await schema.createTable('claimCounter').addColumn('last', 'integer', primary).execute();
  await sql`insert into "claimCounter" ("last") values (100000)`.execute(db);

  await schema
    .createTable('claims')
    .addColumn('id', 'text', primary)
    .addColumn('claimNumber', 'text', (column) => column.notNull().unique())
    .addColumn('contractId', 'text', (column) => column.notNull().references('contracts.id'))
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('assetId', 'text', (column) => column.references('assets.id').onDelete('set null'))
    .addColumn('status', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('late', 'integer', required)
    .addColumn('lossDate', 'text', required)
    .addColumn('odometerKm', 'double precision')
    .addColumn('description', 'text', required)
    .addColumn('facility', 'text', required)
    .addColumn('approvedMinor', 'integer')
    .addColumn('paidMinor', 'integer')
    .addColumn('authorizationNumber', 'text')
    .addColumn('submittedAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await schema.createIndex('claimsByContract').on('claims').column('contractId').execute();
  await schema.createIndex('claimsByUser').on('claims').columns(['userId', 'submittedAt']).execute();
  await schema.createIndex('claimsByAsset').on('claims').column('assetId').execute();
  await schema.createIndex('claimsByStatus').on('claims').columns(['status', 'submittedAt']).execute();

  await schema
    .createTable('claimEvents')
    .addColumn('claimId', 'text', ownedBy('claims.id'))
    .addColumn('position', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('note', 'text', required)
    .addPrimaryKeyConstraint('claimEventsPrimary', ['claimId', 'position'])
    .execute();

  await schema
    .createTable('claimFiles')
    .addColumn('claimId', 'text', ownedBy('claims.id'))
    .addColumn('position', 'integer', required)
    .addColumn('documentId', 'text', (column) => column.notNull().unique().references('documents.id'))
    .addColumn('copiedFrom', 'text')
    .addPrimaryKeyConstraint('claimFilesPrimary', ['claimId', 'position'])
    .execute();
}
