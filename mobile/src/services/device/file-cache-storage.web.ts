import { createStore, del, get, keys, set } from 'idb-keyval';

import { api } from '@/services/api/client';
import type { FileCacheStorage } from './file-cache-storage';

export function fileCacheStorage(accountId: string): FileCacheStorage {
  const store = createStore(`kept-files/${accountId}`, 'files');
  const blobUrls = new Map<string, string>();

  async function read(name: string): Promise<Blob> {
    const blob = await get<Blob>(name, store);
    if (!blob) throw new Error('The file is no longer in this browser.');
    return blob;
  }

  return {
    names: () => keys<string>(store),
    async download(name, { path, sizeBytes, signal, onBytes }) {
      const blob = await api.get<Blob>(path, {
        responseType: 'blob',
        timeout: 0,
        signal,
        onDownloadProgress: ({ loaded }) => onBytes(loaded),
      });
      if (blob.size !== sizeBytes) throw new Error('The download is not the file that was asked for.');
      await set(name, blob, store);
    },
    copyFrom: async (name, uri) => set(name, await (await fetch(uri)).blob(), store),
    writeText: (name, text) => set(name, new Blob([text]), store),
    writeBase64: (name, base64, type) =>
      set(name, new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type }), store),
    readText: async (name) => (await read(name)).text(),
    async uri(name) {
      const url = blobUrls.get(name) ?? URL.createObjectURL(await read(name));
      blobUrls.set(name, url);
      return url;
    },
    async remove(name) {
      URL.revokeObjectURL(blobUrls.get(name) ?? '');
      blobUrls.delete(name);
      await del(name, store);
    },
  };
}
