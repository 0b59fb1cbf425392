import { useQuery } from '@tanstack/react-query';
import type { Manual } from '@warranty-garage/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountProvider';
import { editionKey, type PageCache, pageCacheOf } from '@/services/file-cache/page-cache';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { BULKY } from './useManuals';
import { useStored } from './useStored';

export const usePageCache = (): PageCache => pageCacheOf(useAccount());

/** How many page images a manual has. A link, a photo, and a PDF that is unread, locked or damaged have none. */
export const imageCountOf = ({ file }: Manual): number =>
  file?.textState === 'ready' || file?.textState === 'scanned' ? (file.pageCount ?? 0) : 0;

/** Once a page shows, the next one is fetched. */
export function usePageImage(file: RemoteFile, page: number, pageCount: number, enabled: boolean) {
  const pageCache = usePageCache();
  const image = useQuery({
    queryKey: ['page-image', editionKey(file), page],
    queryFn: () => pageCache.load(file, page),
    ...BULKY,
    // Its file may be removed from the phone.
    gcTime: 0,
    enabled,
  });
  const wantsNext = image.isSuccess && page < pageCount;
  useEffect(() => {
    if (wantsNext) pageCache.prefetch(file, page + 1).catch(() => undefined);
  }, [pageCache, file, page, wantsNext]);
  return image;
}

export function useSavedPages(file: RemoteFile) {
  const pageCache = usePageCache();
  const sizes = Object.values(useStore(pageCache.sizes, () => pageCache.sizesOf(file)));
  const save = useStore(pageCache.saves, (saves) => saves[editionKey(file)]);
  return {
    count: sizes.length,
    bytes: sizes.reduce((sum, bytes) => sum + bytes, 0),
    isSaving: save instanceof AbortController,
    hasFailed: save === 'failed',
  };
}

export const MAX_TOPIC_BYTES_PER_ASSET = 5_000_000;

export interface TopicPages {
  /** Names the texts that the pages were chosen from. */
  basis: string;
  pages: { manualId: string; page: number }[];
}

/** The pages that are kept unasked for an asset's topics. */
export const useTopicPages = (assetId: string) => useStored<TopicPages>(`topic-pages/${assetId}`);
