import { type Asset, namesakeMark } from '@warranty-garage/domain';

import { useAssets } from './useAssets';

/** Gives an asset's nickname, for where it stands alone. One that two assets share gets what tells them apart. */
export function useAssetName(): (asset: Asset) => string {
  const { data: assets = [] } = useAssets();
  return (asset) => [asset.nickname, namesakeMark(asset, assets)].filter(Boolean).join(' ');
}
