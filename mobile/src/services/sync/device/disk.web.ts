import { onlineManager } from '@tanstack/react-query';
import { createStore, del, get, keys, set, values } from 'idb-keyval';

import type { FileStorage, RecordStorage } from '@/services/sync/ports';
import type { QueuedFile } from '@/services/sync/records';

/** IndexedDB, since a browser writes `localStorage` to disk only some seconds later. */
export function recordStorage(accountId: string): RecordStorage {
  const name = `queue/${accountId}`;
  const store = createStore(name, 'records');
  const otherTabs = new BroadcastChannel(name);
  const tellOtherTabs = () => otherTabs.postMessage(null);
  return {
    readAll: () => values<string>(store),
    read: async (id) => (await get<string>(id, store)) ?? null,
    write(id, json) {
      // Work that has to wait shouldn't be evicted meanwhile. Firefox asks the owner, so it isn't asked for sooner.
      if (!onlineManager.isOnline()) void navigator.storage.persist();
      return set(id, json, store).then(tellOtherTabs);
    },
    remove: (id) => del(id, store).then(tellOtherTabs),
    lock: (work) => navigator.locks.request(name, work),
    watch(onChange) {
      otherTabs.addEventListener('message', onChange);
      return () => otherTabs.removeEventListener('message', onChange);
    },
  };
}

const filesOf = (accountId: string) => createStore(`queue-files/${accountId}`, 'files');

async function readBlob(store: ReturnType<typeof filesOf>, { id, mimeType }: QueuedFile): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(id, store);
  return bytes ? new Blob([bytes], { type: mimeType }) : null;
}

export async function queuedFileUri(accountId: string, file: QueuedFile): Promise<string | null> {
  const blob = await readBlob(filesOf(accountId), file);
  return blob && URL.createObjectURL(blob);
}

export function fileStorage(accountId: string): FileStorage {
  const store = filesOf(accountId);
  return {
    // As bytes, since Safari refuses to store a Blob in a private window.
    keep: async (id, uri) => set(id, await (await fetch(uri)).arrayBuffer(), store),
    formPart: (file) => readBlob(store, file),
    remove: (id) => del(id, store),
    list: () => keys<string>(store),
  };
}
