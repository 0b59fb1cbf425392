import { queryOptions, useQuery } from '@tanstack/react-query';
import { type Claim, isFromOwner, readEventCount } from '@warranty-garage/domain';
import { useCallback, useEffect } from 'react';

import { fetchClaims, markClaimRead } from '@/services/api/claims';

import { useToday } from './useClock';
import { useOnline } from './useOnline';
import { useStored } from './useStored';

export const claimsQuery = queryOptions({ queryKey: ['claims'], queryFn: ({ signal }) => fetchClaims(signal) });

/** The whole garage's claims, newest first, in one request. */
export const useAllClaims = () => useQuery(claimsQuery);

export function useClaims(assetId: string) {
  const select = useCallback((claims: Claim[]) => claims.filter((claim) => claim.assetId === assetId), [assetId]);
  return useQuery({ ...claimsQuery, select });
}

/** From the cache alone. */
export const useKnownClaim = (claimId: string | null): Claim | undefined =>
  useQuery({ ...claimsQuery, enabled: false }).data?.find(({ id }) => id === claimId);

/** By claim id, how many events were read on this phone. It works offline, and may be ahead of the server's count. */
const useReadMarks = () => useStored<Record<string, number>>('claim-events-seen');

/** Tracks which of each claim's events the owner has read, on this phone or another. */
export function useUnreadEvents() {
  const [marks, save] = useReadMarks();
  const today = useToday();

  const eventsSeen = useCallback(
    (claim: Claim) =>
      marks === undefined ? claim.events.length : Math.max(marks?.[claim.id] ?? 0, readEventCount(claim, today)),
    [marks, today],
  );
  const hasUnread = useCallback(
    (claim: Claim) => !claim.events.slice(eventsSeen(claim)).every(isFromOwner),
    [eventsSeen],
  );
  const markSeen = useCallback(
    (claim: Claim) => void (hasUnread(claim) && save({ ...marks, [claim.id]: claim.events.length })),
    [hasUnread, save, marks],
  );

  return { isLoaded: marks !== undefined, eventsSeen, hasUnread, markSeen };
}

/** Sends the read marks that the server lacks. One that fails goes again after the next refresh of the claims. */
export function useSyncReadMarks(): void {
  const [marks] = useReadMarks();
  const { data: claims, dataUpdatedAt } = useAllClaims();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    for (const { id, eventsRead = 0 } of claims ?? []) {
      const readHere = marks?.[id] ?? 0;
      if (readHere > eventsRead) markClaimRead(id, readHere).catch(() => undefined);
    }
  }, [marks, claims, dataUpdatedAt, online]);
}
