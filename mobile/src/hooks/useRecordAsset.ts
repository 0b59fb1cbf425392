import { type Href, router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useActiveAsset, useSetActiveAsset } from './useActiveAsset';

/**
 * Ties a detail screen to the asset of its record: arriving makes that asset active, and a later switch returns to
 * the list. Says whether the record may be drawn, which is never under another asset's name.
 */
export function useRecordAsset(assetId: string | undefined, list: Href = '/'): boolean {
  const activeId = useActiveAsset()?.id;
  const setActiveAsset = useSetActiveAsset();
  const focused = useIsFocused();
  const arrivedAt = useRef<string>(undefined);

  useEffect(() => {
    if (assetId === undefined || !focused) return;
    if (activeId === assetId) arrivedAt.current = assetId;
    else if (arrivedAt.current === assetId) router.dismissTo(list);
    else setActiveAsset(assetId);
  }, [assetId, activeId, focused, list, setActiveAsset]);

  return assetId === undefined || assetId === activeId;
}
