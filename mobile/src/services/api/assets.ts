import type { Asset, AssetInput } from '@warranty-garage/domain';

import { api } from './client';
import { createOnce } from './create-once';

/** `dropLinks` confirms a change that the server refused with the code `links_would_drop`. */
export type AssetChanges = Partial<AssetInput> & { dropLinks?: boolean };

export const updateAsset = (assetId: string, changes: AssetChanges) => api.patch<Asset>(`/assets/${assetId}`, changes);

/** An asset that this form just created has no links to lose, so no confirmation is needed. */
export const createAssetOnce = () =>
  createOnce<AssetInput, Asset>('/assets', ({ id }, input) => updateAsset(id, { ...input, dropLinks: true }));

export const deleteAsset = (assetId: string) => api.delete(`/assets/${assetId}`);
