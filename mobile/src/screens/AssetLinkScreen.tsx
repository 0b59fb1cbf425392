import { useEffect } from 'react';

import { RouteAsset } from '@/components/shell/RouteAsset';
import { useOpenAsset } from '@/hooks/useOpenAsset';

function Open({ assetId }: { assetId: string }) {
  const openAsset = useOpenAsset();
  useEffect(() => openAsset(assetId), [openAsset, assetId]);
  return null;
}

/** A deep link to an asset: makes it active, and redirects to its Dashboard. */
export function AssetLinkScreen() {
  return <RouteAsset>{({ id }) => <Open assetId={id} />}</RouteAsset>;
}
