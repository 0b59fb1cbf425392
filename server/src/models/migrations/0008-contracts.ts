import type { Kysely } from 'kysely';

import { ownedBy, primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('products')
    .addColumn('id', 'text', primary)
    .addColumn('code', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('terms', 'text', required)
    .addColumn('publishedAt', 'text', required)
    .addUniqueConstraint('productRevision', ['code', 'revision'])
    .execute();

  await schema
    .createTable('contracts')
    .addColumn('id', 'text', primary)
    .addColumn('contractNumber', 'text', required)
    .addColumn('numberKey', 'text', (column) => column.notNull().unique())
    .addColumn('matchKey', 'text', required)
    .addColumn('lastName', 'text', required)
    .addColumn('vin', 'text')
    .addColumn('productName', 'text', required)
    .addColumn('productCode', 'text')
    .addColumn('productId', 'text', (column) => column.references('products.id'))
    .addColumn('status', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('startOdometerKm', 'double precision')
    .addColumn('maxOdometerKm', 'double precision')
    .addColumn('deductibleMinor', 'integer')
    .addColumn('currency', 'text', required)
    .addColumn('benefits', 'text', required)
    .addColumn('copyStorageId', 'text')
    .addColumn('copySizeBytes', 'integer')
    .addColumn('copyLastName', 'text')
    .addColumn('version', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await schema.createIndex('contractsByMatchKey').on('contracts').column('matchKey').execute();
  await schema.createIndex('contractsByProduct').on('contracts').column('productId').execute();

  await schema
    .createTable('contractLinks')
    .addColumn('contractId', 'text', (column) => ownedBy('contracts.id')(column).primaryKey())
    .addColumn('assetId', 'text', ownedBy('assets.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('holderName', 'text', required)
    .addColumn('linkedAt', 'text', required)
    .addColumn('suspendedAt', 'text')
    .execute();
  await schema.createIndex('contractLinksByAsset').on('contractLinks').column('assetId').execute();
  await schema.createIndex('contractLinksByUser').on('contractLinks').column('userId').execute();

  await schema
    .createTable('benefitUses')
    .addColumn('claimId', 'text', required)
    .addColumn('benefit', 'text', required)
    .addColumn('contractId', 'text', ownedBy('contracts.id'))
    .addColumn('lossDate', 'text', required)
    .addColumn('amountMinor', 'integer', required)
    .addColumn('days', 'integer', required)
    .addColumn('visits', 'integer', required)
    .addPrimaryKeyConstraint('benefitUseOfClaim', ['claimId', 'benefit'])
    .execute();
  await schema.createIndex('benefitUsesByContract').on('benefitUses').column('contractId').execute();
}
