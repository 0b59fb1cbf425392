import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { hashKey, onlineManager, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError, isApiError } from '@/services/api/errors';

import { queryStorage } from './query-storage';
import { writeBehind } from './write-behind';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const isPersisted = ({ meta }: Query) => meta?.persist !== false;

const failOffline = () => Promise.reject(new ApiError(0));

/** An account's query client. Each query is saved by itself, and read back when a screen first asks for it. */
export function openQueryCache(accountId: string) {
  const storage = writeBehind(queryStorage(accountId));
  const persister = experimental_createQueryPersister<PersistedQuery>({
    storage,
    serialize: (query) => query,
    deserialize: (query) => query,
    prefix: 'v2',
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: isPersisted },
  });

  const client = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 5000,
        // Offline, a query still starts, to read what was saved. Its request fails unsent, and its retry pauses.
        persister(fetch, context, query) {
          const canFetch = onlineManager.isOnline() || query.options.networkMode === 'always';
          return persister.persisterFn(canFetch ? fetch : failOffline, context, query);
        },
        retry: (failures, error) => failures < 1 && isApiError(error) && error.isTemporary,
        retryDelay: (failures) =>
          onlineManager.isOnline() ? Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) : 0,
      },
      // Offline, a change fails at once and its form keeps the input. What must wait goes through the queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  // The persister saves what is fetched, but not what `setQueryData` writes.
  client.getQueryCache().subscribe((event) => {
    const isManual = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (isManual && isPersisted(event.query)) void persister.persistQuery(event.query);
  });

  /**
   * Reads a saved query ahead of its first use. It is then fetched again as usual.
   * Call it before adding to a query that no screen may have read, or the addition replaces what was saved.
   */
  async function preload(queryKey: QueryKey): Promise<void> {
    if (client.getQueryData(queryKey) !== undefined) return;
    const saved = await persister.retrieveQuery(hashKey(queryKey));
    client.setQueryData(queryKey, (loadedMeanwhile: unknown) => loadedMeanwhile ?? saved);
    await client.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  const { flush, forget, close } = storage;
  return { client, preload, flush, forget, close };
}

export type QueryCache = ReturnType<typeof openQueryCache>;
