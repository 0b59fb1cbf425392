import { found } from '../../core/problems';
import type { AssetRow } from '../../models/assets';
import type { Db } from '../../models/tables';

/** The first step of every service that acts on an asset. Another owner's asset is a 404. */
export async function ownedAsset(db: Db, ownerId: string, assetId: string): Promise<AssetRow> {
  return found(
    await db
      .selectFrom('assets')
      .selectAll()
      .where('id', '=', assetId)
      .where('userId', '=', ownerId)
      .executeTakeFirst(),
    'asset',
  );
}
