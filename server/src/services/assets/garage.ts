import type { Asset } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';

function selectAssets({ db }: Context, ownerId: string) {
  return db.selectFrom('assets').selectAll().where('userId', '=', ownerId).orderBy('createdAt').orderBy('id');
}

export async function listAssets(ctx: Context, ownerId: string): Promise<Asset[]> {
  const rows = await selectAssets(ctx, ownerId).execute();
  return rows.map((row) => ({
    ...row,
    boughtNew: row.boughtNew === null ? null : row.boughtNew === 1,
    connectionId: null,
    reading: null,
    coverages: [],
  }));
}

export async function getAsset(ctx: Context, ownerId: string, assetId: string): Promise<Asset> {
  return found(
    (await listAssets(ctx, ownerId)).find(({ id }) => id === assetId),
    'asset',
  );
}
