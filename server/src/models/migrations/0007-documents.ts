import type { Kysely } from 'kysely';

import { ownedBy, primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('documents')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('assetId', 'text', (column) => column.references('assets.id').onDelete('set null'))
    .addColumn('title', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('mimeType', 'text')
    .addColumn('sizeBytes', 'integer')
    .addColumn('storageId', 'text')
    .addColumn('url', 'text')
    .addColumn('uploadedAt', 'text', required)
    .addColumn('onClaim', 'integer', required)
    .execute();
  await schema.createIndex('documentsByUser').on('documents').column('userId').execute();
  await schema.createIndex('documentsByAsset').on('documents').columns(['assetId', 'uploadedAt']).execute();
  await schema.createIndex('documentsWaiting').on('documents').columns(['category', 'onClaim', 'uploadedAt']).execute();

  await schema
    .createTable('documentCounts')
    .addColumn('assetId', 'text', ownedBy('assets.id'))
    .addColumn('allowance', 'text', required)
    .addColumn('used', 'integer', required)
    .addPrimaryKeyConstraint('documentCountsKey', ['assetId', 'allowance'])
    .execute();
}
