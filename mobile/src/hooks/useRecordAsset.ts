import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useActiveAsset, useSetActiveAsset } from './useActiveAsset';
import { useAssets } from './useAssets';

/**
 * Ties a detail screen to the asset of its record, so that the record is never drawn under another asset's name.
 * `assetId` is undefined while the record loads, and once it is gone.
 *
 * - `waiting`: the asset is being made active.
 * - `missing`: the cached garage doesn't have it.
 * - `left`: the owner has since switched assets, or the asset was deleted.
 */
export function useRecordAsset(assetId: string | undefined): 'waiting' | 'missing' | 'shown' | 'left' {
  const { data: assets } = useAssets();
  const activeId = useActiveAsset()?.id;
  const setActiveAsset = useSetActiveAsset();
  const focused = useIsFocused();
  const [shownWith, setShownWith] = useState<string>();
  if (assetId !== undefined && assetId === activeId && shownWith !== assetId) setShownWith(assetId);

  const wanted = assetId ?? shownWith;
  const status = wanted === undefined || wanted === activeId ? 'shown' : wanted === shownWith ? 'left' : 'waiting';

  useEffect(() => {
    if (wanted && focused && status === 'waiting') setActiveAsset(wanted);
  }, [wanted, focused, status, setActiveAsset]);

  return status === 'waiting' && !assets?.some(({ id }) => id === wanted) ? 'missing' : status;
}
