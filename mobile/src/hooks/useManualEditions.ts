// When staff replace a manual's file, the edition that is saved on the phone stays until the new one is saved.
import { useQuery } from '@tanstack/react-query';
import type { Manual } from '@warranty-garage/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { pageCacheOf } from '@/services/file-cache/page-cache';
import { cacheKey, manualFile } from '@/services/file-cache/remote-file';
import type { Account } from '@/services/session/account';

import { useFileCache } from './useFileCache';
import { BULKY } from './useManuals';
import { useOnline } from './useOnline';
import { imageCountOf, usePageCache } from './usePageImages';
import { useStored } from './useStored';

const KEY_PREFIX = 'manual-editions/';

/** The manuals as they were last listed, and the earlier editions that are still saved. */
const useKnownEditions = (assetId: string) => useStored<Manual[]>(KEY_PREFIX + assetId);

const versionsOf = (manuals: Manual[]): string => manuals.map(({ file }) => file?.storageId).join();

/** Undefined until the phone's files have been listed. */
export function useEarlierEditions(assetId: string, manuals: Manual[] | undefined): Manual[] | undefined {
  const [fileCache, pageCache] = [useFileCache(), usePageCache()];
  const [known] = useKnownEditions(assetId);
  const { isSuccess: isListed } = useQuery({
    queryKey: ['saved-files-listed'],
    queryFn: () => Promise.all([fileCache.listed, pageCache.listed]),
    ...BULKY,
  });

  function isSaved(manual: Manual): boolean {
    const file = manualFile(assetId, manual);
    if (!file) return false;
    return pageCache.hasAll(file, imageCountOf(manual)) || fileCache.isCached(cacheKey(file));
  }
  function isEarlier(edition: Manual): boolean {
    const current = manuals?.find(({ id }) => id === edition.id);
    return !!current && current.file?.storageId !== edition.file?.storageId && isSaved(edition) && !isSaved(current);
  }
  const selectVersions = () => versionsOf(known?.filter(isEarlier) ?? []);
  useStore(fileCache.states, selectVersions);
  const versions = useStore(pageCache.sizes, selectVersions);

  const earlier = useMemo(
    () => known?.filter(({ file }) => file && versions.includes(file.storageId)) ?? [],
    [known, versions],
  );
  return isListed && manuals && known !== undefined ? earlier : undefined;
}

/** Notes each listed edition, so that it can still be named once the server lists another. */
export function useRememberEditions(assetId: string, manuals: Manual[] | undefined): Manual[] | undefined {
  const [known, setKnown] = useKnownEditions(assetId);
  const earlier = useEarlierEditions(assetId, manuals);
  useEffect(() => {
    if (!manuals || !earlier) return;
    const editions = [...manuals.filter(({ file }) => file), ...earlier];
    if (JSON.stringify(editions) !== JSON.stringify(known ?? [])) setKnown(editions);
  }, [manuals, earlier, known, setKnown]);
  return earlier;
}

/** Offline, search uses a saved earlier edition in place of the new one, so that its hits have their pictures. */
export function useSearchedEditions(assetId: string, manuals: Manual[]): Manual[] {
  const earlier = useEarlierEditions(assetId, manuals);
  if (useOnline() || !earlier?.length) return manuals;
  return manuals.map((manual) => earlier.find(({ id }) => id === manual.id) ?? manual);
}

/** How many manuals, across all assets, have every page on the phone. */
export async function savedManualCount(account: Account): Promise<number> {
  const pageCache = pageCacheOf(account);
  await pageCache.listed;
  let count = 0;
  for (const key of (await account.storage.keys()).filter((each) => each.startsWith(KEY_PREFIX))) {
    for (const manual of (await account.storage.read<Manual[]>(key)) ?? []) {
      const file = manualFile(key.slice(KEY_PREFIX.length), manual);
      if (file && pageCache.hasAll(file, imageCountOf(manual))) count++;
    }
  }
  return count;
}
