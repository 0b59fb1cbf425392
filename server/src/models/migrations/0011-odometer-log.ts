import { usualKmPerDay } from '@warranty-garage/domain/readings/history';
import { type Kysely, sql } from 'kysely';

interface Tables {
  odometerPoints: { assetId: string; id: string; source: string; odometerKm: number; at: string };
  readings: { assetId: string; json: string; state: string };
}

async function addPaces(db: Kysely<Tables>) {
  const assets = await db
    .selectFrom('odometerPoints')
    .select('assetId')
    .groupBy('assetId')
    .having(sql<boolean>`count(*) > 1`)
    .execute();
  for (const { assetId } of assets) {
    const points = db.selectFrom('odometerPoints').select(['odometerKm as value', 'at']).where('assetId', '=', assetId);
    const kmPerDay = usualKmPerDay(await points.orderBy('at').orderBy('source').execute());
    const row = await db
      .selectFrom('readings')
      .select(['json', 'state'])
      .where('assetId', '=', assetId)
      .executeTakeFirst();
    if (!row || kmPerDay === undefined) continue;
    const withPace = (json: string) => JSON.stringify({ ...(JSON.parse(json) as object), kmPerDay });
    await db
      .updateTable('readings')
      .set({ json: withPace(row.json), state: withPace(row.state) })
      .where('assetId', '=', assetId)
      .execute();
  }
}

/** Every typed odometer gets a row of its own, where a day had one. */
export async function up(db: Kysely<Tables>): Promise<void> {
  const points = db.schema.alterTable('odometerPoints');
  await points.renameColumn('day', 'id').execute();
  await points.addColumn('typedAt', 'text').execute();
  for (const name of ['position', 'removed']) {
    await points.addColumn(name, 'integer', (column) => column.notNull().defaultTo(0)).execute();
  }
  await db
    .updateTable('odometerPoints')
    .set({ id: sql`'typed-' || id` })
    .where('source', '=', 'typed')
    .execute();
  await addPaces(db);
}
