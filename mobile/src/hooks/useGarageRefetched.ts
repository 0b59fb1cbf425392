import { hashKey, useQueryClient } from '@tanstack/react-query';
import type { Asset } from '@warranty-garage/domain';
import { useEffect, useEffectEvent } from 'react';

import { assetsQuery } from './useAssets';

/**
 * Calls back with the garage before and after each fetch. This phone's own changes are written straight to the cache,
 * so any difference between the two was made elsewhere.
 */
export function useGarageRefetched(listener: (before: Asset[], after: Asset[]) => void): void {
  const queryClient = useQueryClient();
  const notify = useEffectEvent(listener);

  useEffect(() => {
    const { queryKey } = assetsQuery;
    const queryHash = hashKey(queryKey);
    let before = queryClient.getQueryData(queryKey);
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.query.queryHash !== queryHash) return;
      const after = queryClient.getQueryData(queryKey);
      if (before && after && event.action.type === 'success' && !event.action.manual) notify(before, after);
      before = after;
    });
  }, [queryClient]);
}
