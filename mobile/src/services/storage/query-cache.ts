import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { hashKey, onlineManager, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError, isApiError } from '@/services/api/errors';

import { queryStorage } from './query-storage';
import { writeBehind } from './write-behind';

const RETRY_MS = 1000;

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
        retryDelay: () => (onlineManager.isOnline() ? RETRY_MS : 0),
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

  /** Reads a saved query ahead of its first use. It is then fetched again as usual. */
  async function preload(queryKey: QueryKey): Promise<void> {
    client.setQueryData(queryKey, await persister.retrieveQuery(hashKey(queryKey)));
    await client.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  const { flush, forget, close } = storage;
  return { client, preload, flush, forget, close };
}

export type QueryCache = ReturnType<typeof openQueryCache>;
