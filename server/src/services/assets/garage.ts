import type { Asset, Coverage, Reading } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { prepared } from '../../core/prepared';
import { found } from '../../core/problems';
import { ASSET_COLUMNS, type AssetRow } from '../../models/assets';
import type { Db } from '../../models/tables';
import { COVERAGE_COLUMNS } from '../../models/warranty';
import { ownedAssets } from '../ownership';

type RowWithReading = AssetRow & { connectionId: string | null; reading: string | null };

const selectAssets = (db: Db, ownerId: string) =>
  ownedAssets(db, ownerId)
    .leftJoin('readings', 'readings.assetId', 'assets.id')
    .select(ASSET_COLUMNS)
    .select(['readings.connectionId', 'readings.json as reading'])
    .orderBy('assets.createdAt')
    .orderBy('assets.id');

const selectCoverages = (db: Db, ownerId: string) =>
  ownedAssets(db, ownerId).innerJoin('coverages', 'coverages.assetId', 'assets.id').select(COVERAGE_COLUMNS);

function assemble(rows: RowWithReading[], coverages: Coverage[]): Asset[] {
  const assets = new Map<string, Asset>();
  for (const row of rows) {
    const boughtNew = row.boughtNew === null ? null : row.boughtNew === 1;
    const reading = row.reading === null ? null : (JSON.parse(row.reading) as Reading);
    // In place: under load, spread copies fill V8's old space.
    assets.set(row.id, Object.assign(row, { boughtNew, reading, coverages: [] }));
  }
  for (const coverage of coverages) assets.get(coverage.assetId)?.coverages.push(coverage);
  return [...assets.values()];
}

const allAssets = prepared(['ownerId'], (db, { ownerId }) => selectAssets(db, ownerId));
const allCoverages = prepared(['ownerId'], (db, { ownerId }) => selectCoverages(db, ownerId));

/** Two queries, however many assets there are. */
export async function listAssets(ctx: Context, ownerId: string): Promise<Asset[]> {
  return assemble(await allAssets(ctx, { ownerId }), await allCoverages(ctx, { ownerId }));
}

export async function getAsset(db: Db, ownerId: string, assetId: string): Promise<Asset> {
  const rows = await selectAssets(db, ownerId).where('assets.id', '=', assetId).execute();
  const coverages = await selectCoverages(db, ownerId).where('assets.id', '=', assetId).execute();
  return found(assemble(rows, coverages)[0], 'asset');
}
