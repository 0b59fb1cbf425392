import { hash } from 'node:crypto';

import type { FileLists } from '@warranty-garage/domain/documents/file-lists';

import type { Context } from '../core/context';
import { documentsByAsset } from './documents/glovebox';
import { manualsByAsset } from './manuals/asset-manuals';
import { ownedAssets } from './ownership';

/** Every asset's glovebox and manuals. */
export async function listFiles(ctx: Context, ownerId: string): Promise<FileLists[]> {
  const assets = await ownedAssets(ctx.db, ownerId).selectAll().orderBy('createdAt').orderBy('id').execute();
  const assetIds = assets.map(({ id }) => id);
  if (assetIds.length === 0) return [];
  const documents = await documentsByAsset(ctx.db, assetIds);
  const manuals = await manualsByAsset(ctx, assets);
  return assetIds.map((assetId) => {
    const lists = { documents: documents.get(assetId) ?? [], manuals: manuals.get(assetId) ?? [] };
    return { assetId, version: hash('sha256', JSON.stringify(lists), 'base64url').slice(0, 12), ...lists };
  });
}
