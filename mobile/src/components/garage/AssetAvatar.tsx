import type { Asset } from '@warranty-garage/domain';

import { assetColors } from '@/constants/asset-colors';

import { IconTile } from '@/components/ui/IconTile';

/** The asset's type, on its own color if it has one. */
export function AssetAvatar({ asset, size }: { asset: Pick<Asset, 'type' | 'color'>; size?: number }) {
  return <IconTile name={asset.type} size={size} solid={asset.color ? assetColors[asset.color] : undefined} />;
}
