import type { Kysely, SchemaModule } from 'kysely';

import { ownedBy, primary, required } from './columns';

async function createConnections(schema: SchemaModule) {
  await schema
    .createTable('connections')
    .addColumn('id', 'text', primary)
    .addColumn('assetId', 'text', (column) => ownedBy('assets.id')(column).unique())
    .addColumn('providerConnectionId', 'text', required)
    .addColumn('providerVehicleId', 'text', required)
    .addColumn('providerUserId', 'text', required)
    .addColumn('vin', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('trouble', 'text')
    .addColumn('statusAt', 'text', required)
    .addColumn('linkedAt', 'text', required)
    .addColumn('checkedAt', 'text', required)
    .addColumn('readAfter', 'text', required)
    .addColumn('wanted', 'integer', required)
    .execute();
  await schema.createIndex('connectionsByProviderId').on('connections').column('providerConnectionId').execute();
  await schema.createIndex('connectionsByVehicle').on('connections').column('providerVehicleId').execute();
  await schema.createIndex('connectionsWanted').on('connections').columns(['wanted', 'checkedAt']).execute();

  await schema
    .createTable('connectAttempts')
    .addColumn('stateHash', 'text', primary)
    .addColumn('assetId', 'text', ownedBy('assets.id'))
    .addColumn('externalId', 'text', required)
    .addColumn('returnTo', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('providerUserId', 'text')
    .execute();
  await schema.createIndex('connectAttemptsByAsset').on('connectAttempts').column('assetId').execute();
}

async function createReadings(schema: SchemaModule) {
  await schema
    .createTable('readings')
    .addColumn('assetId', 'text', (column) => ownedBy('assets.id')(column).primaryKey())
    .addColumn('connectionId', 'text')
    .addColumn('json', 'text', required)
    .addColumn('state', 'text', required)
    .execute();
  await schema
    .createTable('odometerPoints')
    .addColumn('assetId', 'text', ownedBy('assets.id'))
    .addColumn('day', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('odometerKm', 'double precision', required)
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('odometerPointsKey', ['assetId', 'day', 'source'])
    .execute();
}

async function createProviderRecords(schema: SchemaModule) {
  await schema
    .createTable('webhookEvents')
    .addColumn('id', 'text', primary)
    .addColumn('receivedAt', 'text', required)
    .execute();
  await schema
    .createTable('providerRation')
    .addColumn('id', 'text', primary)
    .addColumn('fullAt', 'double precision', required)
    .execute();
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await createConnections(schema);
  await createReadings(schema);
  await createProviderRecords(schema);
}
