import { focusManager, onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { cacheUploads } from '@/services/file-cache/uploads';
import type { Acknowledgement } from '@/services/sync/ports';

import { assetsQuery, patchCachedAsset } from './useAssets';
import { claimsQuery } from './useClaims';
import { documentsQuery } from './useDocuments';
import { useFollowContracts } from './useFollowContracts';
import { useQueue } from './useQueue';

const putFirst =
  <Item extends { id: string }>(item: Item) =>
  (list: Item[] | undefined) => [item, ...(list ?? []).filter(({ id }) => id !== item.id)];

/** Returns the key of the list that it changed. */
function writeToCache(client: QueryClient, reply: Acknowledgement): readonly unknown[] {
  switch (reply.kind) {
    case 'claim':
      client.setQueryData(claimsQuery.queryKey, putFirst(reply.claim));
      return claimsQuery.queryKey;
    case 'document': {
      const { queryKey } = documentsQuery(reply.document.assetId);
      client.setQueryData(queryKey, putFirst(reply.document));
      return queryKey;
    }
    case 'odometer':
      patchCachedAsset(client, reply.reading.assetId, () => ({ reading: reply.reading }));
      return assetsQuery.queryKey;
  }
}

/** Sends the queue for as long as the account is signed in: at launch, on reconnecting and in the foreground. */
export function useQueueSending(): void {
  const queue = useQueue();
  const account = useAccount();
  const client = useQueryClient();
  useFollowContracts();

  useEffect(() => {
    const stops = [
      queue.open(async (reply) => {
        await cacheUploads(account, reply);
        // The reply may be a replay of an older one, and a fetch that began before it would write over it.
        void client.invalidateQueries({ queryKey: writeToCache(client, reply) });
      }),
      onlineManager.subscribe(() => void queue.wake()),
      focusManager.subscribe((focused) => void (focused && queue.wake())),
    ];
    return () => stops.forEach((stop) => stop());
  }, [queue, account, client]);
}
