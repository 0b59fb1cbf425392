import type { Kysely } from 'kysely';

import { ownedBy, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable('outbox')
    .addColumn('groupId', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await schema
    .alterTable('manuals')
    .addColumn('prerenderedPdfId', 'text', (column) => column.notNull().defaultTo(''))
    .execute();

  await schema
    .createTable('pdfPages')
    .addColumn('pdfId', 'text', (column) => column.notNull().references('pdfTexts.storageId'))
    .addColumn('page', 'integer', required)
    .addColumn('imageStorageId', 'text')
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('layout', 'text')
    .addPrimaryKeyConstraint('pdfPagesKey', ['pdfId', 'page'])
    .execute();
  await schema.createIndex('pdfPagesByImage').on('pdfPages').column('imageStorageId').execute();

  await schema
    .createTable('manualPlaces')
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('key', 'text', required)
    .addColumn('manualId', 'text', required)
    .addColumn('catalogId', 'text', (column) => column.references('manuals.id').onDelete('cascade'))
    .addColumn('documentId', 'text', (column) => column.references('documents.id').onDelete('cascade'))
    .addColumn('version', 'text', required)
    .addColumn('page', 'integer', required)
    .addColumn('section', 'text')
    .addColumn('state', 'text', required)
    .addColumn('changedAt', 'text', required)
    .addPrimaryKeyConstraint('manualPlacesKey', ['userId', 'key'])
    .execute();
  await schema.createIndex('manualPlacesByDocument').on('manualPlaces').column('documentId').execute();

  await schema
    .createTable('adoptedManuals')
    .addColumn('assetId', 'text', ownedBy('assets.id'))
    .addColumn('manualId', 'text', ownedBy('manuals.id'))
    .addPrimaryKeyConstraint('adoptedManualsKey', ['assetId', 'manualId'])
    .execute();
}
