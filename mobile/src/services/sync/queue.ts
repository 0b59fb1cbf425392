import type { OnAcknowledged, QueuePorts } from './ports';
import { isItem, type NewDraft, type NewItem, type QueuedFile, type QueueItem, type QueueRecord } from './records';
import { createSender } from './sender';
import { createStore, type FileToKeep } from './store';

export type QueueEntry = QueueItem & {
  state: 'queued' | 'sending' | 'needs_attention';
  /** From 0 to 1 while sending. */
  progress: number;
};

export type EntryOf<Kind extends QueueEntry['kind']> = Extract<QueueEntry, { kind: Kind }>;

export interface QueueSnapshot {
  /** False until the disk has been read. */
  loaded: boolean;
  /** What waits to be sent, oldest first. */
  entries: QueueEntry[];
  /** Drafts and receipts too. */
  records: QueueRecord[];
}

export type Queue = ReturnType<typeof createQueue>;

/** What is on its way, or has arrived, can't be written over. That makes a second tap on Submit harmless. */
const isEditable = (record: QueueRecord | undefined) =>
  record === undefined || record.kind === 'draft' || (isItem(record) && record.refusal !== null);

/** One account's unsent work. An item leaves only when the server acknowledges it or the owner discards it. */
export function createQueue(ports: QueuePorts) {
  const listeners = new Set<() => void>();
  const store = createStore(ports, publish);
  let sender: ReturnType<typeof createSender> | undefined;
  let loaded = false;
  let snapshot: QueueSnapshot | undefined;

  function publish() {
    snapshot = undefined;
    listeners.forEach((listener) => listener());
  }

  function toEntry(item: QueueItem): QueueEntry {
    // Offline, a request that still hangs is getting nowhere.
    const progress = ports.isOnline() ? sender?.progressOf(item.id) : undefined;
    const state = item.refusal ? 'needs_attention' : progress === undefined ? 'queued' : 'sending';
    return { ...item, state, progress: progress ?? 0 };
  }

  const timestamp = () => new Date(ports.now()).toISOString();
  const discard = async (id: string) => void (await store.change(id, () => undefined));

  /** Only a draft's or a refused item's. */
  async function changeFiles(id: string, change: (files: QueuedFile[]) => QueuedFile[]): Promise<void> {
    await store.change(id, (current) =>
      current && isEditable(current) ? { ...current, files: change(current.files) } : current,
    );
  }

  /** A disk that can't be read now is read again at the next wake. */
  async function reload(): Promise<boolean> {
    const readAll = await store.load().catch(() => false);
    loaded = true;
    publish();
    return readAll;
  }

  return {
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    getSnapshot(): QueueSnapshot {
      if (snapshot) return snapshot;
      const records = store.all();
      return (snapshot = { loaded, records, entries: records.filter(isItem).map(toEntry) });
    },

    /** Reads the disk and starts sending. Returns the way to stop, which deletes nothing. */
    open(onAcknowledged: OnAcknowledged): () => void {
      const closed = new AbortController();
      const { drain } = (sender = createSender(ports, store, {
        signal: closed.signal,
        onChange: publish,
        onAcknowledged,
      }));
      const unwatch = ports.records.watch?.(() => void reload());
      void reload().then(async (readAll) => {
        drain();
        // A record that can't be read may name any of the files.
        if (readAll) await store.tidy().catch(() => undefined);
      });
      return () => {
        unwatch?.();
        closed.abort();
      };
    },

    /** Call it when the connection comes or goes, and on returning to the foreground. */
    async wake(): Promise<void> {
      await reload();
      sender?.wake();
    },

    newId: ports.newId,
    keepFiles: store.keepFiles,

    /** Resolves once the item is on disk. Given the id of a draft or a refused item, it takes that one's place. */
    async add(item: NewItem, id = ports.newId()): Promise<string> {
      const files = item.files.map((file) => ({ ...file, uploadedAs: null }));
      const record = { ...item, id, files, savedAt: timestamp(), refusal: null };
      await store.change(id, (current) => (isEditable(current) ? record : current));
      sender?.drain();
      return id;
    },

    /** The draft keeps the photos that it has, which another tab may have added. */
    async saveDraft(draft: NewDraft): Promise<void> {
      const record = { ...draft, kind: 'draft' as const, savedAt: timestamp() };
      await store.change(draft.id, (current) =>
        current && current.kind !== 'draft' ? current : { ...record, files: current?.files ?? [] },
      );
    },

    async addFiles(id: string, picked: FileToKeep[]): Promise<void> {
      const kept = await store.keepFiles(picked);
      await changeFiles(id, (files) => [...files, ...kept]);
    },

    removeFile: (id: string, fileId: string) => changeFiles(id, (files) => files.filter((file) => file.id !== fileId)),

    /** Sends a refused item again as it is. */
    async retry(id: string): Promise<void> {
      await store.change(id, (current) => (current && isItem(current) ? { ...current, refusal: null } : current));
      sender?.wake();
    },

    discard,

    /** For a deleted asset or, without one, a deleted account. Drafts go too. */
    async discardAll(assetId?: string): Promise<void> {
      await store.load();
      for (const record of store.all())
        if (assetId === undefined || record.assetId === assetId) await discard(record.id);
    },
  };
}
