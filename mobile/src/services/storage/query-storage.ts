import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedQuery } from '@tanstack/query-persist-client-core';

import { textFiles } from '@/services/device/text-files';

import { jsonStorage } from './json-storage';

/**
 * The most characters that a query may take in AsyncStorage, which holds 6 MB on Android and 5 in a browser.
 * There are a few queries for the whole garage, and a few for each of up to 500 assets.
 */
const inlineLimit = ({ queryKey }: PersistedQuery) => (queryKey.length === 1 ? 100_000 : 500);

const nameOf = (key: string) => key.replace(/[^\w-]+/g, '_');

/** One account's saved queries: small ones in AsyncStorage, and each larger one in a file. */
export function queryStorage(accountId: string) {
  const inline = jsonStorage(`queries/${accountId}/`);
  const files = textFiles('queries', accountId);

  async function writeFile(name: string, text: string): Promise<void> {
    await files.write(name, text);
    await inline.remove(name);
  }

  /** In one call, since iOS rewrites all small entries each time. If AsyncStorage is full, they go to files. */
  async function writeInline(entries: [name: string, text: string][]): Promise<void> {
    if (entries.length === 0) return;
    try {
      await AsyncStorage.multiSet(entries.map(([name, text]) => [inline.prefix + name, text]));
    } catch {
      for (const [name, text] of entries) await writeFile(name, text);
      return;
    }
    await Promise.all(entries.map(([name]) => files.remove(name)));
  }

  return {
    async read(key: string): Promise<PersistedQuery | null> {
      const name = nameOf(key);
      return (await inline.read<PersistedQuery>(name)) ?? JSON.parse((await files.read(name)) ?? 'null');
    },

    /** In order, stopping at the first that fails. */
    async write(queries: [key: string, query: PersistedQuery][]): Promise<void> {
      const small: [string, string][] = [];
      for (const [key, query] of queries) {
        const { data, dataUpdatedAt } = query.state;
        const text = JSON.stringify({ ...query, state: { data, dataUpdatedAt } });
        if (text.length <= inlineLimit(query)) {
          small.push([nameOf(key), text]);
        } else {
          await writeInline(small.splice(0));
          await writeFile(nameOf(key), text);
        }
      }
      await writeInline(small);
    },

    /** Removes the queries whose keys contain any of these texts. */
    async remove(parts: string[]): Promise<void> {
      const wanted = parts.map(nameOf);
      const matches = (name: string) => wanted.some((part) => name.includes(part));
      // Files first: on a full disk, Android's AsyncStorage needs room even to delete.
      await files
        .names()
        .then((names) => Promise.all(names.filter(matches).map(files.remove)))
        .finally(() => inline.clear(matches));
    },
  };
}
