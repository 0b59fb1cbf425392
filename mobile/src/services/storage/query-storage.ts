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

  return {
    async read(key: string): Promise<PersistedQuery | null> {
      const name = nameOf(key);
      return (await inline.read<PersistedQuery>(name)) ?? JSON.parse((await files.read(name)) ?? 'null');
    },

    /** In order, stopping at the first that fails. Small ones are batched, since iOS rewrites them all each time. */
    async write(queries: [key: string, query: PersistedQuery][]): Promise<void> {
      const inFiles = new Set(await files.names());
      const batch: [string, string][] = [];
      async function writeBatch() {
        if (batch.length === 0) return;
        await AsyncStorage.multiSet(batch.map(([name, text]) => [inline.prefix + name, text]));
        for (const [name] of batch.splice(0)) if (inFiles.has(name)) await files.remove(name);
      }

      for (const [key, query] of queries) {
        const { data, dataUpdatedAt } = query.state;
        const text = JSON.stringify({ ...query, state: { data, dataUpdatedAt } });
        if (text.length <= inlineLimit(query)) {
          batch.push([nameOf(key), text]);
        } else {
          await writeBatch();
          await files.write(nameOf(key), text);
          await inline.remove(nameOf(key));
        }
      }
      await writeBatch();
    },

    /** Removes the queries whose keys contain any of these texts. */
    async remove(parts: string[]): Promise<void> {
      const wanted = parts.map(nameOf);
      const matches = (name: string) => wanted.some((part) => name.includes(part));
      await inline.clear(matches);
      await Promise.all((await files.names()).filter(matches).map(files.remove));
    },
  };
}
