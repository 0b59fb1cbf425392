import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type DehydratedState, hydrate, type QueryClient } from '@tanstack/react-query';

import type { JsonStorage } from './json-storage';

/** Raise the number when a cached reply changes shape. */
const KEY = 'cache/1/';

/** Android can't read an entry over 2 MB, and a character takes up to three bytes. */
const PIECE_LENGTH = 500_000;
/** Android holds 6 MB in all and a browser 5. The rest is left for the queue and drafts. */
const MAX_PIECES = 7;
const SAVE_DELAY_MS = 200;

const pieceKeys = (storage: JsonStorage) =>
  Array.from({ length: MAX_PIECES }, (_, index) => storage.prefix + KEY + index);

/** The queries as JSON, freshest first, leaving out those that don't fit. */
function serialize(client: QueryClient): string {
  const { queries } = dehydrate(client, {
    // A query whose last refresh failed still holds good data.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  });
  let room = PIECE_LENGTH * MAX_PIECES - 2;
  const kept: string[] = [];
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const text = JSON.stringify({ ...query, state });
    if (text.length >= room) continue;
    room -= text.length + 1;
    kept.push(text);
  }
  return `[${kept.join(',')}]`;
}

/** Cuts between characters, never inside an emoji's surrogate pair. */
function cut(text: string, index: number): number {
  const at = index * PIECE_LENGTH;
  return (text.codePointAt(at - 1) ?? 0) > 0xffff ? at + 1 : at;
}

async function saveQueries(client: QueryClient, storage: JsonStorage): Promise<void> {
  const text = serialize(client);
  await AsyncStorage.multiSet(
    pieceKeys(storage).map((key, index) => [key, text.slice(cut(text, index), cut(text, index + 1))]),
  );
}

export const forgetQueries = (storage: JsonStorage): Promise<void> => AsyncStorage.multiRemove(pieceKeys(storage));

/** Fills the client with what was saved, however long ago. A cache that can't be read is simply fetched again. */
export async function restoreQueries(client: QueryClient, storage: JsonStorage): Promise<void> {
  try {
    const pieces = await AsyncStorage.multiGet(pieceKeys(storage));
    const queries = JSON.parse(pieces.map(([, piece]) => piece ?? '').join('') || '[]') as DehydratedState['queries'];
    hydrate(client, { queries, mutations: [] });
    await client.invalidateQueries({ refetchType: 'none' });
  } catch {
    client.clear();
  }
}

/** Saves the cache shortly after each change. */
export function keepQueriesSaved(client: QueryClient, storage: JsonStorage) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    // On a full disk the app carries on from memory.
    saveQueries(client, storage).catch(() => undefined);
  }

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    const changed = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed) timer ??= setTimeout(flush, SAVE_DELAY_MS);
  });

  function stop() {
    unsubscribe();
    clearTimeout(timer);
    timer = undefined;
  }

  return { flush, stop };
}
