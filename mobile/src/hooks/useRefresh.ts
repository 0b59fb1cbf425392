import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { checkConnection } from '@/services/connection';

interface Refetchable {
  refetch: (options?: { cancelRefetch?: boolean }) => Promise<unknown>;
}

/**
 * Refetches the queries whenever their screen comes into view, and gives the function for pull to refresh.
 * A return to the foreground and a reconnection refetch them anyway.
 */
export function useRefresh(...queries: Refetchable[]): () => Promise<unknown> {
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
  return useCallback(
    async () => (await checkConnection()) && Promise.all(latest.current.map((query) => query.refetch())),
    [],
  );
}
