import type { Kysely } from 'kysely';

import { ownedBy, primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('coverages')
    .addColumn('id', 'text', primary)
    .addColumn('assetId', 'text', ownedBy('assets.id'))
    .addColumn('kind', 'text', required)
    .addColumn('label', 'text')
    .addColumn('months', 'integer', required)
    .addColumn('distanceKm', 'integer')
    .addColumn('source', 'text', required)
    .execute();
  await schema.createIndex('coveragesByAsset').on('coverages').column('assetId').execute();

  await schema
    .createTable('warrantyChoices')
    .addColumn('assetId', 'text', (column) => ownedBy('assets.id')(column).primaryKey())
    .addColumn('typicalTerms', 'integer')
    .addColumn('trim', 'text')
    .addColumn('ownedKinds', 'text', required)
    .execute();

  await schema
    .createTable('factoryTerms')
    .addColumn('makeKey', 'text', primary)
    .addColumn('terms', 'text', required)
    .execute();
}
