import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { cacheUploads } from '@/services/file-cache/uploads';
import type { QueryCache } from '@/services/storage/query-cache';
import type { Acknowledgement } from '@/services/sync/ports';

import { assetsQuery, patchCachedAsset } from './useAssets';
import { claimsQuery } from './useClaims';
import { documentsQuery } from './useDocuments';
import { useFollowContracts } from './useFollowContracts';
import { useQueue } from './useQueue';

async function putFirst({ client, preload }: QueryCache, queryKey: QueryKey, item: { id: string }): Promise<QueryKey> {
  await preload(queryKey);
  client.setQueryData<(typeof item)[]>(queryKey, (list = []) => [item, ...list.filter(({ id }) => id !== item.id)]);
  return queryKey;
}

/** Resolves to the key of the list that it changed. */
async function writeToCache(cache: QueryCache, reply: Acknowledgement): Promise<QueryKey> {
  switch (reply.kind) {
    case 'claim':
      return putFirst(cache, claimsQuery.queryKey, reply.claim);
    case 'document':
      return putFirst(cache, documentsQuery(reply.document.assetId).queryKey, reply.document);
    case 'odometer':
      patchCachedAsset(cache.client, reply.reading.assetId, () => ({ reading: reply.reading }));
      return assetsQuery.queryKey;
  }
}

/** Sends the queue for as long as the account is signed in: at launch, on reconnecting and in the foreground. */
export function useQueueSending(): void {
  const queue = useQueue();
  const account = useAccount();
  useFollowContracts();

  useEffect(() => {
    const stops = [
      queue.open(async (reply) => {
        await cacheUploads(account, reply);
        const queryKey = await writeToCache(account.queryCache, reply);
        // The reply may be a replay of an older one, and a fetch that began before it would write over it.
        void account.queryClient.invalidateQueries({ queryKey });
        // At once, since the item now leaves the queue.
        void account.queryCache.flush();
      }),
      onlineManager.subscribe(() => void queue.wake()),
      focusManager.subscribe((focused) => void (focused && queue.wake())),
    ];
    return () => stops.forEach((stop) => stop());
  }, [queue, account]);
}
