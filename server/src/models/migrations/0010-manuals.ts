import type { Kysely } from 'kysely';

import { ownedBy, primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('manuals')
    .addColumn('id', 'text', primary)
    .addColumn('identity', 'text', (column) => column.notNull().unique())
    .addColumn('make', 'text', required)
    .addColumn('makeKey', 'text', required)
    .addColumn('model', 'text', required)
    .addColumn('yearFrom', 'integer', required)
    .addColumn('yearTo', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('url', 'text')
    .addColumn('storageId', 'text')
    .addColumn('sizeBytes', 'integer')
    .addColumn('sha256', 'text')
    .addColumn('updatedAt', 'text', required)
    .execute();
  await schema.createIndex('manualsByMake').on('manuals').columns(['makeKey', 'identity']).execute();

  await schema
    .createTable('pdfTexts')
    .addColumn('storageId', 'text', primary)
    .addColumn('state', 'text', required)
    .addColumn('pageCount', 'integer')
    .addColumn('content', 'text')
    .execute();

  await schema
    .createTable('makerPages')
    .addColumn('makeKey', 'text', primary)
    .addColumn('make', 'text', required)
    .addColumn('url', 'text')
    .execute();

  await schema
    .createTable('fileLinks')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('sessionId', 'text', ownedBy('sessions.id'))
    .addColumn('kind', 'text', required)
    .addColumn('fileId', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('fileLinksBySession').on('fileLinks').column('sessionId').execute();
}
