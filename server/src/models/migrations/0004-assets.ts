import type { Kysely } from 'kysely';

import { ownedBy, primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('assets')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('type', 'text', required)
    .addColumn('vin', 'text')
    .addColumn('hullNumber', 'text')
    .addColumn('nickname', 'text', required)
    .addColumn('year', 'integer', required)
    .addColumn('make', 'text', required)
    .addColumn('model', 'text', required)
    .addColumn('purchaseDate', 'text')
    .addColumn('inServiceDate', 'text')
    .addColumn('boughtNew', 'integer')
    .addColumn('fuel', 'text')
    .addColumn('color', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await schema.createIndex('assetsByUser').on('assets').columns(['userId', 'createdAt', 'id']).execute();
}
