import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import type { Asset } from '@warranty-garage/domain';

import { api } from '@/services/api/client';

import { useQueuedOdometers } from './useQueuedOdometers';

export const assetsQuery = queryOptions({
  queryKey: ['assets'],
  queryFn: ({ signal }) => api.get<Asset[]>('/assets', { signal }),
});

/** The whole garage, oldest first, each asset with its reading and coverages. Mounting it again asks for nothing. */
export const useAssets = () =>
  useQuery({ ...assetsQuery, select: useQueuedOdometers(), refetchOnMount: (query) => query.state.isInvalidated });

/** Writes a saved change into the cached garage, so that every screen shows it at once. */
export function patchCachedAsset(queryClient: QueryClient, id: string, change: (asset: Asset) => Partial<Asset>): void {
  queryClient.setQueryData(assetsQuery.queryKey, (assets) =>
    assets?.map((asset) => (asset.id === id ? { ...asset, ...change(asset) } : asset)),
  );
}
