import { createStore, del, get, keys, set } from 'idb-keyval';

import type { TextFiles } from './text-files';

export function textFiles(...path: string[]): TextFiles {
  const store = createStore(path.join('/'), 'files');
  return {
    names: () => keys<string>(store),
    read: async (name) => (await get<string>(name, store)) ?? null,
    write: (name, text) => set(name, text, store),
    remove: (name) => del(name, store),
  };
}
