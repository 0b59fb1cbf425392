import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { checkConnection } from '@/services/connection';

import { assetsQuery } from './useAssets';

interface Refetchable {
  refetch: (options?: { cancelRefetch?: boolean }) => Promise<unknown>;
}

/**
 * Refetches the queries whenever their screen comes into view, and gives the function for pull to refresh.
 * A pull also fetches the garage, which another phone may have changed.
 * A return to the foreground and a reconnection refetch them anyway.
 */
export function useRefresh(...queries: Refetchable[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const latest = useRef(queries);
  useEffect(() => {
    latest.current = queries;
  });

  useFocusEffect(
    useCallback(() => {
      latest.current.forEach((query) => void query.refetch({ cancelRefetch: false }));
    }, []),
  );

  // Offline, a refetch would wait for the network, and the spinner with it.
  return useCallback(async () => {
    if (!(await checkConnection())) return;
    await Promise.all([
      ...latest.current.map((query) => query.refetch()),
      queryClient.refetchQueries({ queryKey: assetsQuery.queryKey }, { cancelRefetch: false }),
    ]);
  }, [queryClient]);
}
