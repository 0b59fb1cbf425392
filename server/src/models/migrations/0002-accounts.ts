import type { Kysely } from 'kysely';

import { ownedBy, primary, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('authSubject', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('distanceUnit', 'text', required)
    .addColumn('pressureUnit', 'text', required)
    .addColumn('assetCount', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('signInCodes')
    .addColumn('codeHash', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('challenge', 'text', required)
    .addColumn('redirectUri', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('signInCodesByUser').on('signInCodes').column('userId').execute();

  await schema
    .createTable('passwordResets')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('passwordResetsByUser').on('passwordResets').column('userId').execute();
}
