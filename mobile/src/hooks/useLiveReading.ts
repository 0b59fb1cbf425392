import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { type Asset, MINUTE_MS } from '@warranty-garage/domain';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { askCarForReading, fetchReading } from '@/services/api/readings';
import { checkConnection } from '@/services/connection';

import { assetsQuery, patchCachedAsset } from './useAssets';

const POLL_MS = MINUTE_MS;

const cachedReading = (queryClient: QueryClient, assetId: string) =>
  queryClient.getQueryData(assetsQuery.queryKey)?.find(({ id }) => id === assetId)?.reading;

/** Polls the whole garage while its screen is in view and a car in it is connected. */
export function useLiveGarage(): void {
  useQuery({
    ...assetsQuery,
    enabled: useIsFocused(),
    refetchOnMount: false,
    refetchInterval: ({ state }) => (state.data?.some(({ reading }) => reading?.status) ? POLL_MS : false),
    notifyOnChangeProps: [],
  });
}

export type LiveReading = ReturnType<typeof useLiveReading>;

/**
 * Polls one asset's reading while its screen is in view, the app is in front and the server can be reached.
 * The reading goes onto the asset in the cached garage, so that every screen shows the same one.
 */
export function useLiveReading({ id, reading }: Asset) {
  const queryClient = useQueryClient();
  const [asking, setAsking] = useState(false);
  const query = useQuery({
    queryKey: ['reading', id],
    async queryFn({ signal }) {
      const before = cachedReading(queryClient, id);
      const fetched = await fetchReading(id, signal);
      // A typed odometer that was acknowledged meanwhile may be newer than this answer.
      if (cachedReading(queryClient, id) === before) patchCachedAsset(queryClient, id, () => ({ reading: fetched }));
      return fetched;
    },
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_MS,
    meta: { persist: false },
  });

  /** Asks the server to read the car first. */
  async function refresh() {
    setAsking(true);
    if (await checkConnection()) {
      if (reading?.status) await askCarForReading(id).catch(() => undefined);
      await query.refetch();
    }
    setAsking(false);
  }

  return { failed: query.isError, asking, refresh };
}
