import { PHOTOS_MISSING } from '@warranty-garage/domain';

import { draftOperations } from './drafts';
import type { OnAcknowledged, QueuePorts } from './ports';
import {
  draftOf,
  isBlankMessage,
  isItem,
  isSendable,
  type NewItem,
  type QueueItem,
  type QueueRecord,
  type RecordOf,
} from './records';
import { createSender } from './sender';
import { createStore } from './store';

export type QueueEntry = QueueItem & {
  state: 'queued' | 'sending' | 'editing' | 'needs_attention';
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
  record === undefined || record.kind === 'draft' || (isItem(record) && !isSendable(record));

/** Refusals that sending for the right asset can mend. */
const WRONG_ASSET_CODES = ['not_found', PHOTOS_MISSING];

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
    return { ...item, state: item.edit ? 'editing' : state, progress: progress ?? 0 };
  }

  const timestamp = () => new Date(ports.now()).toISOString();
  const discard = async (id: string) => void (await store.change(id, () => undefined));

  /** Odometers are ordered by this time, so it follows those that wait even if the phone's clock was set back. */
  function odometerTimestamp(): string {
    const last = store.all().findLast(({ kind }) => kind === 'odometer');
    return new Date(Math.max(ports.now(), last ? Date.parse(last.savedAt) + 1 : 0)).toISOString();
  }

  async function enqueue(id: string, itemFor: (current: QueueRecord | undefined) => NewItem): Promise<string> {
    await store.change(id, (current) => {
      if (!isEditable(current)) return current;
      const item = itemFor(current);
      const savedAt = item.kind === 'odometer' ? odometerTimestamp() : timestamp();
      return { ...item, id, files: item.files.map((file) => ({ ...file, uploadedAs: null })), savedAt, refusal: null };
    });
    sender?.drain();
    return id;
  }

  async function changeItem(id: string, change: (item: QueueItem) => QueueItem): Promise<void> {
    await store.change(id, (current) => (current && isItem(current) ? change(current) : current));
    sender?.wake();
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
      const records = store.all().filter((record) => !isBlankMessage(record));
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

    /** Resolves once the item is on disk. It replaces a refused item with that id. */
    add: (item: NewItem, id = ports.newId()) => enqueue(id, () => item),

    /** Queues a claim with the photos that its draft has on disk, after any change that is still being written. */
    submitClaim: ({ id, ...claim }: Pick<RecordOf<'claim'>, 'id' | 'assetId' | 'contractId' | 'report'>) =>
      enqueue(id, (current) => ({ ...claim, kind: 'claim', files: (draftOf(current) ?? current)?.files ?? [] })),

    /** The same for a message. */
    submitMessage: ({ id, ...message }: Omit<RecordOf<'claim_message'>, 'kind' | 'files' | 'savedAt' | 'refusal'>) =>
      enqueue(id, (current) => ({ ...message, kind: 'claim_message', files: current?.files ?? [] })),

    ...draftOperations(store, timestamp),

    /** Holds a claim back until its changes are submitted with `submitClaim`, or dropped with `cancelEdit`. */
    beginEdit: (id: string) =>
      changeItem(id, (item) => ({ ...item, edit: item.edit ?? { typed: {}, files: item.files } })),
    cancelEdit: (id: string) => changeItem(id, (item) => (item.edit ? { ...item, edit: undefined } : item)),

    /** Sends a refused item again, as it is or without one of its files. */
    retry: (id: string, withoutFileId?: string) =>
      changeItem(id, (item) => ({
        ...item,
        files: item.files.filter((file) => file.id !== withoutFileId),
        refusal: null,
      })),

    /** For a record whose contract has been linked to another asset. */
    async moveToAsset(id: string, assetId: string): Promise<void> {
      await store.change(id, (current) => {
        const isMended = current && isItem(current) && WRONG_ASSET_CODES.includes(current.refusal?.code ?? '');
        return current && { ...current, assetId, ...(isMended && { refusal: null }) };
      });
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
