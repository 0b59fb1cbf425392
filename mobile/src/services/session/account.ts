import type { QueryClient } from '@tanstack/react-query';
import type { User } from '@warranty-garage/domain';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { accountStorage, type JsonStorage } from '@/services/storage/json-storage';
import { migrateLegacyCache } from '@/services/storage/legacy-cache';
import { openQueryCache, type QueryCache } from '@/services/storage/query-cache';

const RECENT_ASSETS = 'recent-assets';
/** The queries that every screen needs. */
const PRELOADED = [['me'], ['assets']];

/** All that the app holds for one signed-in account. Nothing in it is shared with the next. */
export interface Account {
  id: string;
  /** As of sign-in; `useMe` has the latest. */
  user: User;
  storage: JsonStorage;
  queryCache: QueryCache;
  queryClient: QueryClient;
  /** Asset ids, the active one first and then by latest use. */
  recentAssets: StoreApi<string[]>;
  close: () => void;
}

export async function openAccount(user: User): Promise<Account> {
  const storage = accountStorage(user.id);
  const queryCache = openQueryCache(user.id);
  const [recent] = await Promise.all([
    storage.read<string[]>(RECENT_ASSETS).catch(() => null),
    migrateLegacyCache(queryCache, storage)
      .catch(() => undefined)
      .then(() => Promise.all(PRELOADED.map(queryCache.preload))),
  ]);

  const recentAssets = createStore(() => recent ?? []);
  const stopSavingRecent = recentAssets.subscribe(() => {
    storage.write(RECENT_ASSETS, recentAssets.getState()).catch(() => undefined);
  });
  const appState = AppState.addEventListener('change', () => void queryCache.flush());

  function close() {
    appState.remove();
    stopSavingRecent();
    queryCache.close();
  }

  return { id: user.id, user, storage, queryCache, queryClient: queryCache.client, recentAssets, close };
}
