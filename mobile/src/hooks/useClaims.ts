import { queryOptions, useQuery } from '@tanstack/react-query';
import { type Claim, eventsKnownAtFirst } from '@warranty-garage/domain';
import { useCallback } from 'react';

import { fetchClaims } from '@/services/api/claims';

import { useToday } from './useClock';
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

/** Tracks what the owner has read of each claim on this phone. */
export function useUnreadEvents() {
  const [seen, save] = useStored<Record<string, number>>('claim-events-seen');
  const today = useToday();

  /** How many of a claim's events are not news. */
  const eventsSeen = useCallback(
    (claim: Claim) =>
      seen === undefined ? claim.events.length : (seen?.[claim.id] ?? eventsKnownAtFirst(claim, today)),
    [seen, today],
  );
  const hasUnread = useCallback((claim: Claim) => claim.events.length > eventsSeen(claim), [eventsSeen]);
  const markSeen = useCallback(
    (claim: Claim) => void (hasUnread(claim) && save({ ...seen, [claim.id]: claim.events.length })),
    [hasUnread, save, seen],
  );

  return { isLoaded: seen !== undefined, eventsSeen, hasUnread, markSeen };
}
