import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ManualPage, ManualPlace } from '@warranty-garage/domain';
import { isBookmarked, MAX_PLACE_CHANGES, mergePlaces, placeChange } from '@warranty-garage/domain/manuals/places';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountProvider';
import { isApiError } from '@/services/api/errors';
import { fetchPlaces, sendPlaces } from '@/services/api/manuals';
import type { Account } from '@/services/session/account';
import { currentAccount } from '@/services/session/session';
import { unsentPlacesOf } from '@/services/unsent-places';

import { useOnline } from './useOnline';

/** Turning several pages sends only the last. */
const SEND_AFTER_MS = 1000;
const RETRY_MS = 30_000;

export const placesQuery = queryOptions({
  queryKey: ['manual-places'],
  queryFn: ({ signal }) => fetchPlaces(signal),
  // The reader changes them while the app is out of view.
  refetchOnWindowFocus: 'always',
});

export function changePlace(account: Account, page: ManualPage, state: ManualPlace['state']): void {
  const unsent = unsentPlacesOf(account);
  const known = mergePlaces(account.queryClient.getQueryData(placesQuery.queryKey) ?? [], unsent.store.getState());
  unsent.add(placeChange(known, page, state, Date.now()));
}

/** The account's bookmarks and its position in each manual, with this phone's unsent changes. */
export function useManualPlaces() {
  const account = useAccount();
  const { data } = useQuery({ ...placesQuery, refetchOnMount: false });
  const unsent = useStore(unsentPlacesOf(account).store);
  const all = useMemo(() => mergePlaces(data ?? [], unsent), [data, unsent]);
  return {
    all,
    unsent,
    isBookmarked: (page: ManualPage) => isBookmarked(all, page),
    toggleBookmark: (page: ManualPage) =>
      changePlace(account, page, isBookmarked(all, page) ? 'unbookmarked' : 'bookmarked'),
  };
}

export type Places = ReturnType<typeof useManualPlaces>;

async function send(account: Account, changes: ManualPlace[], onRefused: (reason: string) => void): Promise<void> {
  const places = await sendPlaces(changes).catch((error: unknown) => {
    if (!isApiError(error, 'bookmark_limit')) throw error;
    onRefused(error.message);
    // The server has stored the changes that fit.
    return fetchPlaces();
  });
  if (currentAccount() !== account) return;
  // A fetch that began earlier would write over the reply.
  await account.queryClient.cancelQueries(placesQuery);
  account.queryClient.setQueryData(placesQuery.queryKey, (before = []) => mergePlaces(before, places));
  unsentPlacesOf(account).acknowledge(changes);
}

export function useSyncManualPlaces(onRefused: (reason: string) => void): void {
  const account = useAccount();
  const reportRefusal = useEffectEvent(onRefused);
  const online = useOnline();
  const unsent = useStore(unsentPlacesOf(account).store);
  useQuery(placesQuery);

  useEffect(() => {
    if (!online || unsent.length === 0) return;
    const batch = unsent.slice(0, MAX_PLACE_CHANGES);
    const attempt = () => void send(account, batch, (reason) => reportRefusal(reason)).catch(() => undefined);
    const [first, retries] = [setTimeout(attempt, SEND_AFTER_MS), setInterval(attempt, RETRY_MS)];
    return () => {
      clearTimeout(first);
      clearInterval(retries);
    };
  }, [account, online, unsent]);
}
