import { useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { queueOf } from '@/services/sync/device/account-queue';
import type { EntryOf, Queue, QueueEntry, QueueSnapshot } from '@/services/sync/queue';

/** The signed-in account's queue, for adding to it and discarding from it. */
export const useQueue = (): Queue => queueOf(useAccount());

export function useQueueSnapshot(): QueueSnapshot {
  const { subscribe, getSnapshot } = useQueue();
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** Everything that waits to be sent, oldest first. */
export const useQueueEntries = (): QueueEntry[] => useQueueSnapshot().entries;

/** The waiting items of one kind, oldest first. Changes to other kinds don't draw the screen again. */
export function useQueued<Kind extends QueueEntry['kind']>(kind: Kind, assetId?: string): EntryOf<Kind>[] {
  const { subscribe, getSnapshot } = useQueue();
  const wanted = (entry: QueueEntry) => entry.kind === kind && (assetId === undefined || entry.assetId === assetId);
  const json = useSyncExternalStore(subscribe, () => JSON.stringify(getSnapshot().entries.filter(wanted)));
  return useMemo(() => JSON.parse(json) as EntryOf<Kind>[], [json]);
}
