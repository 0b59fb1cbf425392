import type { PersistedQuery } from '@tanstack/query-persist-client-core';

import { isDiskFull } from './json-storage';
import type { queryStorage } from './query-storage';

const SAVE_DELAY_MS = 200;

/** Collects writes for a moment, skips data that is saved already, and retries a failed write with the next one. */
export function writeBehind(storage: ReturnType<typeof queryStorage>) {
  const unsaved = new Map<string, PersistedQuery>();
  /** React Query keeps the same object while a reply is unchanged. */
  const latestData = new Map<string, unknown>();
  let writing = Promise.resolve(true);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function writeUnsaved(): Promise<boolean> {
    const queries = [...unsaved];
    if (queries.length === 0 || isClosed) return true;
    const isSaved = await storage.write(queries).then(
      () => true,
      () => false,
    );
    isDiskFull.setState(!isSaved);
    for (const [key, query] of queries) if (isSaved && unsaved.get(key) === query) unsaved.delete(key);
    return isSaved;
  }

  /** Resolves to whether everything was saved. */
  function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    return (writing = writing.then(writeUnsaved));
  }

  /** Removes the saved queries whose keys contain any of these texts; with none given, all of them. */
  async function forget(parts = ['']): Promise<void> {
    for (const key of latestData.keys()) {
      if (!parts.some((part) => key.includes(part))) continue;
      latestData.delete(key);
      unsaved.delete(key);
    }
    await writing;
    await storage.remove(parts);
  }

  return {
    async getItem(key: string) {
      const saved = unsaved.get(key) ?? (await storage.read(key));
      // A change made during the read is newer.
      const query = unsaved.get(key) ?? saved;
      if (query && !latestData.has(key)) latestData.set(key, query.state.data);
      return query;
    },
    setItem(key: string, query: PersistedQuery) {
      if (latestData.get(key) !== query.state.data) {
        latestData.set(key, query.state.data);
        // Writes keep the order of the changes.
        unsaved.delete(key);
        unsaved.set(key, query);
      }
      if (unsaved.size > 0 && !isClosed) timer ??= setTimeout(() => void flush(), SAVE_DELAY_MS);
    },
    removeItem: (key: string) => forget([key]),
    flush,
    forget,
    close() {
      isClosed = true;
      clearTimeout(timer);
    },
  };
}
