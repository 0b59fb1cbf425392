import { documentFileName } from '@warranty-garage/domain';
import { createStore } from 'zustand';

import { type FileCacheStorage, fileCacheStorage } from '@/services/device/file-cache-storage';
import type { SharedFile } from '@/services/device/share';
import { perAccount } from '@/services/session/per-account';
import { type CacheKind, cacheKey, textCacheKey, parseCacheKey, type RemoteFile, routeOf } from './remote-file';

export type CacheState = { status: 'absent' | 'cached' | 'failed' } | { status: 'downloading'; progress: number };

const CACHED: CacheState = { status: 'cached' };
const PROGRESS_STEPS = 100;

function createFileCache(storage: FileCacheStorage) {
  /** By name. A file that isn't here has no entry. */
  const states = createStore<Record<string, CacheState>>(() => ({}));
  const downloads = new Map<string, { done: Promise<void>; abort: () => void }>();
  const report = (name: string, state: CacheState) => states.setState({ [name]: state });
  const listed = storage.names().then(
    (names) => states.setState({ ...Object.fromEntries(names.map((name) => [name, CACHED])), ...states.getState() }),
    () => undefined,
  );
  let closed = false;

  async function has(name: string): Promise<boolean> {
    await listed;
    return states.getState()[name] === CACHED;
  }

  async function remove(name: string): Promise<void> {
    const download = downloads.get(name);
    download?.abort();
    await download?.done.catch(() => undefined);
    await storage.remove(name);
    const { [name]: _removed, ...rest } = states.getState();
    states.setState(rest, true);
  }

  async function removeWhere(isUnwanted: (cached: ReturnType<typeof parseCacheKey>) => boolean): Promise<void> {
    await listed;
    const unwanted = Object.keys(states.getState()).filter((name) => isUnwanted(parseCacheKey(name)));
    await Promise.allSettled(unwanted.map(remove));
  }

  async function download(name: string, file: RemoteFile, signal: AbortSignal): Promise<void> {
    let shown = 0;
    const onBytes = (received: number) => {
      const progress = Math.floor((received / file.sizeBytes) * PROGRESS_STEPS) / PROGRESS_STEPS;
      if (progress > shown && states.getState()[name]?.status === 'downloading')
        report(name, { status: 'downloading', progress: (shown = progress) });
    };
    report(name, { status: 'downloading', progress: 0 });
    try {
      await storage.download(name, { path: routeOf(file), sizeBytes: file.sizeBytes, signal, onBytes });
      report(name, CACHED);
    } catch (error) {
      if (!signal.aborted) report(name, { status: 'failed' });
      throw error;
    } finally {
      downloads.delete(name);
    }
  }

  /** Downloads the file unless it is here already. Rejects if that fails or is canceled. */
  async function save(file: RemoteFile): Promise<void> {
    const name = cacheKey(file);
    if ((await has(name)) || closed) return;
    if (!downloads.has(name)) {
      const controller = new AbortController();
      downloads.set(name, { done: download(name, file, controller.signal), abort: () => controller.abort() });
    }
    await downloads.get(name)?.done;
  }

  return {
    states,
    listed,
    save,
    /** Saves a file from a copy that is already on the phone. */
    async saveCopy(file: RemoteFile, uri: string): Promise<void> {
      if (closed) return;
      await storage.copyFrom(cacheKey(file), uri);
      report(cacheKey(file), CACHED);
    },
    /** How many files of this kind are saved. */
    async count(kind: CacheKind): Promise<number> {
      await listed;
      const saved = Object.entries(states.getState()).filter(([, state]) => state === CACHED);
      return saved.filter(([name]) => parseCacheKey(name).kind === kind).length;
    },
    has: (file: RemoteFile) => has(cacheKey(file)),
    /** Also cancels its download. */
    remove: (file: RemoteFile) => remove(cacheKey(file)),
    /** The kept file, downloaded first if need be, as `shareFile` and `view` take it. */
    async local(file: RemoteFile): Promise<SharedFile> {
      await save(file);
      const { title, mimeType } = file;
      return { uri: await storage.uri(cacheKey(file)), fileName: documentFileName(title, mimeType), mimeType };
    },
    hasText: (file: RemoteFile) => has(textCacheKey(file)),
    /** Answers at once, for a tap that must open a browser tab. */
    isCached: (name: string) => states.getState()[name] === CACHED,
    readText: (file: RemoteFile) => storage.readText(textCacheKey(file)),
    async writeText(file: RemoteFile, text: string) {
      if (closed) return;
      await storage.writeText(textCacheKey(file), text);
      report(textCacheKey(file), CACHED);
    },
    /** Removes an asset's files of one kind, other than the versions that the server still lists. */
    retain: (assetId: string, kind: CacheKind, versions: string[]) =>
      removeWhere((cached) => cached.assetId === assetId && cached.kind === kind && !versions.includes(cached.version)),
    retainAssets: (assetIds: string[]) => removeWhere(({ assetId }) => !assetIds.includes(assetId)),
    /** When the session ends: removes every other kind, and keeps nothing that is still on its way. */
    erase(spared?: CacheKind) {
      closed = true;
      return removeWhere(({ kind }) => kind !== spared);
    },
  };
}

export type FileCache = ReturnType<typeof createFileCache>;

/** The files that an account keeps on this phone for use without a signal. */
export const fileCacheOf = perAccount(({ id }) => createFileCache(fileCacheStorage(id)));
