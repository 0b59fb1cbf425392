import { QueryClient } from '@tanstack/react-query';
import type { User } from '@warranty-garage/domain';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { isApiError } from '@/services/api/errors';
import { accountStorage, type JsonStorage } from '@/services/storage/json-storage';
import { keepQueriesSaved, restoreQueries } from '@/services/storage/query-cache';

const RECENT_ASSETS = 'recent-assets';

/** All that the app holds for one signed-in account. Nothing in it is shared with the next. */
export interface Account {
  id: string;
  /** As of sign-in; `useMe` has the latest. */
  user: User;
  storage: JsonStorage;
  queryClient: QueryClient;
  /** Asset ids, the active one first and then by latest use. */
  recentAssets: StoreApi<string[]>;
  close: () => void;
}

const newQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 5000,
        retry: (failures, error) => failures < 1 && isApiError(error) && error.isTemporary,
      },
      // Offline, a change fails at once and its form keeps the input. What must wait goes through the queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export async function openAccount(user: User): Promise<Account> {
  const storage = accountStorage(user.id);
  const queryClient = newQueryClient();
  const [recent] = await Promise.all([
    storage.read<string[]>(RECENT_ASSETS).catch(() => null),
    restoreQueries(queryClient, storage),
  ]);

  const recentAssets = createStore(() => recent ?? []);
  const stopSavingRecent = recentAssets.subscribe(() => {
    storage.write(RECENT_ASSETS, recentAssets.getState()).catch(() => undefined);
  });
  const saving = keepQueriesSaved(queryClient, storage);
  const appState = AppState.addEventListener('change', saving.flush);

  function close() {
    appState.remove();
    stopSavingRecent();
    saving.stop();
  }

  return { id: user.id, user, storage, queryClient, recentAssets, close };
}
