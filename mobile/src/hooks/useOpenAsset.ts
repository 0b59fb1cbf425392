import { type Href, router } from 'expo-router';
import { useCallback } from 'react';

import { useSetActiveAsset } from './useActiveAsset';

/** Makes an asset active and shows one of its tabs, closing any form that is open above them. */
export function useOpenAsset(): (assetId: string, href?: Href) => void {
  const setActiveAsset = useSetActiveAsset();
  return useCallback(
    (assetId, href = '/dashboard') => {
      setActiveAsset(assetId);
      router.dismissTo(href);
    },
    [setActiveAsset],
  );
}
