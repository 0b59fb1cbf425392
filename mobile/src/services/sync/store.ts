import { DAY_MS } from '@warranty-garage/domain';

import type { QueuePorts } from './ports';
import { fileIdsOf, isBlankMessage, parseRecord, type QueuedFile, type QueueRecord } from './records';

export type QueueStore = ReturnType<typeof createStore>;
export type FileToKeep = Omit<QueuedFile, 'id' | 'uploadedAs'> & { uri: string };

/** Gets the record as it is on disk. Returning that same record changes nothing, and undefined removes it. */
type Change = (current: QueueRecord | undefined) => QueueRecord | undefined;

/** The records on disk, and a copy of them in memory that never runs ahead of the disk. */
export function createStore({ records, files, now, newId }: QueuePorts, onChange: () => void) {
  let known = new Map<string, QueueRecord>();
  let last: Promise<unknown> = Promise.resolve();

  function withLock<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(() => records.lock?.(work) ?? work());
    last = result.catch(() => undefined);
    return result;
  }

  /** A file that stays behind is found by `tidy`. */
  const dropFiles = (ids: string[]) => Promise.allSettled(ids.map((id) => files.remove(id)));

  /** Resolves with whether every record could be read. One that can't is left as it is, for a later release. */
  const load = () =>
    withLock(async () => {
      const parsed = (await records.readAll()).map(parseRecord);
      known = new Map(parsed.flatMap((record) => (record ? [[record.id, record]] : [])));
      return known.size === parsed.length;
    });

  const change = (id: string, apply: Change) =>
    withLock(async () => {
      const before = parseRecord(await records.read(id));
      const after = apply(before);
      if (after !== before) await (after ? records.write(id, JSON.stringify(after)) : records.remove(id));
      if (after) known.set(id, after);
      else known.delete(id);
      onChange();
      const kept = fileIdsOf(after);
      await dropFiles(fileIdsOf(before).filter((fileId) => !kept.includes(fileId)));
      return after;
    });

  /** All or none. A file's id starts with the time, which `tidy` reads. */
  async function keepFiles(picked: FileToKeep[]): Promise<QueuedFile[]> {
    const kept: QueuedFile[] = [];
    try {
      for (const { uri, ...file } of picked) {
        const id = `${now()}-${newId()}`;
        kept.push({ ...file, id, uploadedAs: null });
        await files.keep(id, uri);
      }
      return kept;
    } catch (error) {
      await dropFiles(kept.map(({ id }) => id));
      throw error;
    }
  }

  /** Removes day-old receipts, blank messages and files that no record names. A newer one may be another tab's. */
  async function tidy(): Promise<void> {
    const isOld = (time: number) => time < now() - DAY_MS;
    const stale = [...known.values()].filter(
      (record) => (record.kind === 'receipt' || isBlankMessage(record)) && isOld(Date.parse(record.savedAt)),
    );
    for (const { id } of stale) await change(id, () => undefined);
    const stored = await files.list();
    const named = new Set([...known.values()].flatMap(fileIdsOf));
    await dropFiles(stored.filter((id) => !named.has(id) && isOld(Number.parseInt(id, 10))));
  }

  return {
    load,
    change,
    keepFiles,
    tidy,
    /** Oldest first. */
    all: () => [...known.values()].sort((a, b) => Date.parse(a.savedAt) - Date.parse(b.savedAt)),
  };
}
