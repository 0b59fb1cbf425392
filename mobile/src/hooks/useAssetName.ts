import type { Asset } from '@warranty-garage/domain';

import { uniqueName } from '@/lib/asset-text';

import { useAssets } from './useAssets';

/** Gives an asset's name for where it stands alone, which is never the same as another's. */
export function useAssetName(): (asset: Asset) => string {
  const { data: assets = [] } = useAssets();
  return (asset) => uniqueName(asset, assets);
}
