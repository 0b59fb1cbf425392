import { type Kysely, sql } from 'kysely';

import { primary, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('deletedAccountTokens')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('expiresAt', 'text', required)
    .execute();

  // A change of type used to leave distance limits on assets that have no odometer.
  await sql`
    update "coverages" set "distanceKm" = null
    where "distanceKm" is not null and "assetId" in (select "id" from "assets" where "type" in ('boat', 'other'))
  `.execute(db);
}
