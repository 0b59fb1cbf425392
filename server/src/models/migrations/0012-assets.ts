import type { Kysely } from 'kysely';

import { primary, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('deletedAccountTokens')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
