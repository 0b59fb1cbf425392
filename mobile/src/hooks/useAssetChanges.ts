import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { Asset, AssetInput } from '@warranty-garage/domain';
import { useState } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { type AssetChanges, createAssetOnce, deleteAsset, updateAsset } from '@/services/api/assets';

import { assetsQuery } from './useAssets';
import { useQueue } from './useQueue';

/** Cancels any fetch in flight, writes the change to the cached garage, and invalidates every query. */
async function changeGarage(queryClient: QueryClient, change: (assets: Asset[]) => Asset[]) {
  await queryClient.cancelQueries({ queryKey: assetsQuery.queryKey });
  queryClient.setQueryData(assetsQuery.queryKey, (assets = []) => change(assets));
  void queryClient.invalidateQueries();
}

/** For one asset's form: however often it saves, one asset is made. */
export function useAddAsset(): (input: AssetInput) => Promise<Asset> {
  const queryClient = useQueryClient();
  const [create] = useState(createAssetOnce);
  return async (input) => {
    const added = await create(input);
    await changeGarage(queryClient, (assets) => [...assets.filter(({ id }) => id !== added.id), added]);
    return added;
  };
}

export function useAssetChanges() {
  const queryClient = useQueryClient();
  const queue = useQueue();
  const { queryCache } = useAccount();
  return {
    async change(assetId: string, changes: AssetChanges): Promise<Asset> {
      const changed = await updateAsset(assetId, changes);
      await changeGarage(queryClient, (assets) => assets.map((asset) => (asset.id === assetId ? changed : asset)));
      return changed;
    },

    async remove(assetId: string): Promise<void> {
      await deleteAsset(assetId);
      await queue.discardAll(assetId);
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(assetId) });
      queryCache.forget([assetId]).catch(() => undefined);
      await changeGarage(queryClient, (assets) => assets.filter(({ id }) => id !== assetId));
    },
  };
}
