import type { Asset } from '@warranty-garage/domain';

import { uniqueName } from '@/lib/asset-text';

import { useAssets } from './useAssets';

/** Returns a function that gives an asset a name that is unique in the garage. */
export function useAssetName(): (asset: Asset) => string {
  const { data: assets = [] } = useAssets();
  return (asset) => uniqueName(asset, assets);
}
