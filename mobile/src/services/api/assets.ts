import type { Asset, AssetInput } from '@warranty-garage/domain';

import { api } from './client';

/** `dropLinks` confirms a change that the server refused with the code `links_would_drop`. */
export type AssetChanges = Partial<AssetInput> & { dropLinks?: boolean };

export const createAsset = (input: AssetInput) => api.post<Asset>('/assets', input);

export const updateAsset = (assetId: string, changes: AssetChanges) => api.patch<Asset>(`/assets/${assetId}`, changes);

export const deleteAsset = (assetId: string) => api.delete(`/assets/${assetId}`);
