import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DehydratedState } from '@tanstack/react-query';

import type { JsonStorage } from './json-storage';
import type { QueryCache } from './query-cache';

/** 0.1.0 saved all its queries as one JSON array, cut into these entries. */
const PIECES = Array.from({ length: 7 }, (_, index) => `cache/1/${index}`);
const ENTRIES = [...PIECES, 'launch-picture'];

/** By a query key's first part: gives a reply that 0.1.0 saved the fields that today's has. Undefined drops it. */
const UPGRADES: Record<string, (data: never) => unknown> = {};

function parse(text: string): DehydratedState['queries'] {
  try {
    return JSON.parse(text);
  } catch {
    // A cache that can't be read is fetched again.
    return [];
  }
}

export const removeLegacyCache = ({ prefix }: JsonStorage): Promise<void> =>
  AsyncStorage.multiRemove(ENTRIES.map((key) => prefix + key));

/** Moves 0.1.0's cache into today's. The old entries go only once the new ones are saved. */
export async function migrateLegacyCache(cache: QueryCache, storage: JsonStorage): Promise<void> {
  const pieces = await AsyncStorage.multiGet(PIECES.map((key) => storage.prefix + key));
  const text = pieces.map(([, piece]) => piece ?? '').join('');
  if (!text) return;
  for (const { queryKey, state } of parse(text)) {
    // After a migration that failed, newer replies may have been saved.
    await cache.preload(queryKey);
    if (cache.client.getQueryData(queryKey) !== undefined) continue;
    const upgrade = UPGRADES[String(queryKey[0])] ?? ((data) => data);
    cache.client.setQueryData(queryKey, upgrade(state.data as never), { updatedAt: state.dataUpdatedAt });
  }
  await cache.client.invalidateQueries({ refetchType: 'none' });
  if (await cache.flush()) await removeLegacyCache(storage);
}
