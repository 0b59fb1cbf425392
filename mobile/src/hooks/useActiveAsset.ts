import type { Asset } from '@warranty-garage/domain';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountProvider';

import { useAssets } from './useAssets';

const MAX_RECENT = 20;

/** Asset ids by latest use, the active one first. Some may since have been deleted. */
export const useRecentAssetIds = (): string[] => useStore(useAccount().recentAssets);

/** The chosen asset, or the first remaining one if that is gone. Undefined in an empty garage. */
export const activeAmong = (assets: Asset[] | undefined, [chosenId]: string[]): Asset | undefined =>
  assets?.find(({ id }) => id === chosenId) ?? assets?.[0];

export const useActiveAsset = (): Asset | undefined => activeAmong(useAssets().data, useRecentAssetIds());

export function useSetActiveAsset(): (assetId: string) => void {
  const { recentAssets } = useAccount();
  return useCallback(
    (assetId) => {
      const recent = recentAssets.getState();
      if (recent[0] === assetId) return;
      recentAssets.setState([assetId, ...recent.filter((id) => id !== assetId)].slice(0, MAX_RECENT), true);
    },
    [recentAssets],
  );
}
