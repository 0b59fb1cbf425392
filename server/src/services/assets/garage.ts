import type { Asset, Reading } from '@warranty-garage/domain';

import { found } from '../../core/problems';
import type { Db } from '../../models/tables';

type Scope = { ownerId: string; assetId?: string };

const assetsIn = (db: Db, { ownerId, assetId }: Scope) => {
  const owned = db.selectFrom('assets').where('assets.userId', '=', ownerId);
  return assetId === undefined ? owned : owned.where('assets.id', '=', assetId);
};

/** Two queries, however many assets there are. */
async function readAssets(db: Db, scope: Scope): Promise<Asset[]> {
  const [rows, coverages] = await Promise.all([
    assetsIn(db, scope)
      .leftJoin('readings', 'readings.assetId', 'assets.id')
      .selectAll('assets')
      .select(['readings.connectionId', 'readings.json as reading'])
      .orderBy('assets.createdAt')
      .orderBy('assets.id')
      .execute(),
    assetsIn(db, scope).innerJoin('coverages', 'coverages.assetId', 'assets.id').selectAll('coverages').execute(),
  ]);

  const assets = new Map<string, Asset>();
  for (const row of rows) {
    const boughtNew = row.boughtNew === null ? null : row.boughtNew === 1;
    const reading = row.reading === null ? null : (JSON.parse(row.reading) as Reading);
    assets.set(row.id, { ...row, boughtNew, reading, coverages: [] });
  }
  for (const coverage of coverages) assets.get(coverage.assetId)?.coverages.push(coverage);
  return [...assets.values()];
}

export const listAssets = (db: Db, ownerId: string) => readAssets(db, { ownerId });

export async function getAsset(db: Db, ownerId: string, assetId: string): Promise<Asset> {
  return found((await readAssets(db, { ownerId, assetId }))[0], 'asset');
}
