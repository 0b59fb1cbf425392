import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { Asset, AssetInput } from '@warranty-garage/domain';

import { type AssetChanges, createAsset, deleteAsset, updateAsset } from '@/services/api/assets';
import { isApiError } from '@/services/api/errors';

import { assetsQuery } from './useAssets';
import { useQueue } from './useQueue';

/** Shows a change at once, then checks all that hangs on it. A reply that left the server before the change is dropped. */
async function changeGarage(queryClient: QueryClient, change: (assets: Asset[]) => Asset[]) {
  await queryClient.cancelQueries({ queryKey: assetsQuery.queryKey });
  queryClient.setQueryData(assetsQuery.queryKey, (assets = []) => change(assets));
  void queryClient.invalidateQueries();
}

export function useAssetChanges() {
  const queryClient = useQueryClient();
  const queue = useQueue();
  return {
    async add(input: AssetInput): Promise<Asset> {
      const added = await createAsset(input);
      await changeGarage(queryClient, (assets) => [...assets.filter(({ id }) => id !== added.id), added]);
      return added;
    },

    async change(assetId: string, changes: AssetChanges): Promise<Asset> {
      const changed = await updateAsset(assetId, changes);
      await changeGarage(queryClient, (assets) => assets.map((asset) => (asset.id === assetId ? changed : asset)));
      return changed;
    },

    async remove(assetId: string): Promise<void> {
      await deleteAsset(assetId).catch((error: unknown) => {
        if (!isApiError(error, 'not_found')) throw error;
      });
      await queue.discardAll(assetId);
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(assetId) });
      await changeGarage(queryClient, (assets) => assets.filter(({ id }) => id !== assetId));
    },
  };
}
