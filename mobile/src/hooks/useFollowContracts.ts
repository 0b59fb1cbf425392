import { useEffect } from 'react';

import type { QueueRecord } from '@/services/sync/records';

import { useAllClaims } from './useClaims';
import { useAllContracts } from './useContracts';
import { useIsQueueLoaded, useQueue } from './useQueue';

/** Moves drafts, unsent claims and their photos to the asset that their contract is linked to now. */
export function useFollowContracts(): void {
  const queue = useQueue();
  const isLoaded = useIsQueueLoaded();
  const { data: contracts } = useAllContracts();
  const { data: claims } = useAllClaims();

  // Not run when records change: two tabs with different cached contracts would move one back and forth.
  useEffect(() => {
    function parentOf(record: QueueRecord) {
      if ('contractId' in record) return contracts?.find(({ id }) => id === record.contractId);
      return 'claimId' in record ? claims?.find(({ id }) => id === record.claimId) : undefined;
    }
    for (const record of queue.getSnapshot().records) {
      const { assetId } = parentOf(record) ?? record;
      if (assetId !== record.assetId) queue.moveToAsset(record.id, assetId).catch(() => undefined);
    }
  }, [queue, isLoaded, contracts, claims]);
}
