import { documentFileName } from '@warranty-garage/domain';

import { createStore } from '@/lib/store';

import { type FileShelf, fileShelf } from '../device/file-shelf';
import type { SharedFile } from '../device/share';
import type { Account } from '../session/account';
import { type KeptKind, keptName, keptTextName, parseKeptName, type RemoteFile, routeOf } from './remote-file';

export type KeptState = { status: 'absent' | 'kept' | 'failed' } | { status: 'downloading'; progress: number };

const KEPT: KeptState = { status: 'kept' };
const PROGRESS_STEPS = 100;

function createKeptFiles(shelf: FileShelf) {
  /** By name. A file that isn't here has no entry. */
  const states = createStore<Record<string, KeptState>>({});
  const downloads = new Map<string, { done: Promise<void>; abort: () => void }>();
  const report = (name: string, state: KeptState) => states.set({ ...states.get(), [name]: state });
  const listed = shelf.names().then(
    (names) => states.set({ ...Object.fromEntries(names.map((name) => [name, KEPT])), ...states.get() }),
    () => undefined,
  );
  let closed = false;

  async function has(name: string): Promise<boolean> {
    await listed;
    return states.get()[name] === KEPT;
  }

  async function remove(name: string): Promise<void> {
    const download = downloads.get(name);
    download?.abort();
    await download?.done.catch(() => undefined);
    await shelf.remove(name);
    const { [name]: _removed, ...rest } = states.get();
    states.set(rest);
  }

  async function removeWhere(isUnwanted: (kept: ReturnType<typeof parseKeptName>) => boolean): Promise<void> {
    await listed;
    const unwanted = Object.keys(states.get()).filter((name) => isUnwanted(parseKeptName(name)));
    await Promise.allSettled(unwanted.map(remove));
  }

  async function download(name: string, file: RemoteFile, signal: AbortSignal): Promise<void> {
    let shown = 0;
    const onBytes = (received: number) => {
      const progress = Math.floor((received / file.sizeBytes) * PROGRESS_STEPS) / PROGRESS_STEPS;
      if (progress > shown && states.get()[name]?.status === 'downloading')
        report(name, { status: 'downloading', progress: (shown = progress) });
    };
    report(name, { status: 'downloading', progress: 0 });
    try {
      await shelf.download(name, { path: routeOf(file), sizeBytes: file.sizeBytes, signal, onBytes });
      report(name, KEPT);
    } catch (error) {
      if (!signal.aborted) report(name, { status: 'failed' });
      throw error;
    } finally {
      downloads.delete(name);
    }
  }

  /** Downloads the file unless it is here already. Rejects if that fails or is canceled. */
  async function keep(file: RemoteFile): Promise<void> {
    const name = keptName(file);
    if ((await has(name)) || closed) return;
    if (!downloads.has(name)) {
      const controller = new AbortController();
      downloads.set(name, { done: download(name, file, controller.signal), abort: () => controller.abort() });
    }
    await downloads.get(name)?.done;
  }

  return {
    states,
    keep,
    has: (file: RemoteFile) => has(keptName(file)),
    /** Also cancels its download. */
    remove: (file: RemoteFile) => remove(keptName(file)),
    /** The kept file, downloaded first if need be, as `shareFile` and `view` take it. */
    async local(file: RemoteFile): Promise<SharedFile> {
      await keep(file);
      const { title, mimeType } = file;
      return { uri: await shelf.uri(keptName(file)), fileName: documentFileName(title, mimeType), mimeType };
    },
    hasText: (file: RemoteFile) => has(keptTextName(file)),
    /** Answers at once, for a tap that must open a browser tab. */
    hasOnlyText: (file: RemoteFile) =>
      states.get()[keptTextName(file)] === KEPT && states.get()[keptName(file)] !== KEPT,
    readText: (file: RemoteFile) => shelf.readText(keptTextName(file)),
    async writeText(file: RemoteFile, text: string) {
      if (closed) return;
      await shelf.writeText(keptTextName(file), text);
      report(keptTextName(file), KEPT);
    },
    /** Removes an asset's files of one kind, other than the versions that the server still lists. */
    retain: (assetId: string, kind: KeptKind, versions: string[]) =>
      removeWhere((kept) => kept.assetId === assetId && kept.kind === kind && !versions.includes(kept.version)),
    retainAssets: (assetIds: string[]) => removeWhere(({ assetId }) => !assetIds.includes(assetId)),
    /** When the session ends: removes every other kind, and keeps nothing that is still on its way. */
    erase(spared?: KeptKind) {
      closed = true;
      return removeWhere(({ kind }) => kind !== spared);
    },
  };
}

export type KeptFiles = ReturnType<typeof createKeptFiles>;

const byAccount = new WeakMap<Account, KeptFiles>();

/** The files that an account keeps on this phone for use without a signal. */
export function keptFilesOf(account: Account): KeptFiles {
  const kept = byAccount.get(account) ?? createKeptFiles(fileShelf(account.id));
  byAccount.set(account, kept);
  return kept;
}
