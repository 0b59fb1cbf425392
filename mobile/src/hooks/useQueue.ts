import { useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { queueOf } from '@/services/sync/device/account-queue';
import type { EntryOf, Queue, QueueEntry, QueueSnapshot } from '@/services/sync/queue';
import type { RecordOf } from '@/services/sync/records';

/** The signed-in account's queue, for adding to it and discarding from it. */
export const useQueue = (): Queue => queueOf(useAccount());

export function useQueueSnapshot(): QueueSnapshot {
  const { subscribe, getSnapshot } = useQueue();
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useIsQueueLoaded(): boolean {
  const { subscribe, getSnapshot } = useQueue();
  return useSyncExternalStore(subscribe, () => getSnapshot().loaded);
}

/** Draws the screen again only when this part changes, and not at each keystroke of a draft. */
function useQueuePart<Part>(select: (snapshot: QueueSnapshot) => Part[]): Part[] {
  const { subscribe, getSnapshot } = useQueue();
  const json = useSyncExternalStore(subscribe, () => JSON.stringify(select(getSnapshot())));
  return useMemo(() => JSON.parse(json) as Part[], [json]);
}

/** Everything that waits to be sent, oldest first. */
export const useQueueEntries = (): QueueEntry[] => useQueuePart(({ entries }) => entries);

/** The waiting items of one kind, oldest first. */
export function useQueued<Kind extends QueueEntry['kind']>(kind: Kind, assetId?: string): EntryOf<Kind>[] {
  const wanted = (entry: QueueEntry): entry is EntryOf<Kind> =>
    entry.kind === kind && (assetId === undefined || entry.assetId === assetId);
  return useQueuePart(({ entries }) => entries.filter(wanted));
}

/** Claims that were begun and not submitted. */
export const useDrafts = (): RecordOf<'draft'>[] =>
  useQueuePart(({ records }) => records.filter((record) => record.kind === 'draft'));
