import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import type { Manual } from '@warranty-garage/domain';
import { indexManuals } from '@warranty-garage/domain/manuals/search/manual-index';
import { useSyncExternalStore } from 'react';

import { searchableFiles } from '@/services/file-cache/manual-text';
import { textCacheKey } from '@/services/file-cache/remote-file';

import { useFileCache } from './useFileCache';
import { BULKY, manualTextQuery } from './useManuals';

/** Indexing hands the thread back after this long, so that typing and scrolling stay smooth. */
const SLICE_MS = 12;

function pauser(signal: AbortSignal): () => Promise<void> {
  let resumedAt = performance.now();
  return async () => {
    if (performance.now() - resumedAt < SLICE_MS) return;
    await new Promise((resume) => setTimeout(resume));
    if (signal.aborted) throw new Error('Nothing waits for this index any more.');
    resumedAt = performance.now();
  };
}

/** The search over those of an asset's manuals whose text is at hand. It is the same online and offline. */
export function useManualIndex(assetId: string, manuals: Manual[]) {
  const fileCache = useFileCache();
  const files = searchableFiles(assetId, manuals);
  const texts = useQueries({ queries: files.map((file) => manualTextQuery(fileCache, file)) });
  const loaded = files.flatMap((file, at) => {
    const text = texts[at]?.data;
    return text ? { file, text } : [];
  });

  const index = useQuery({
    queryKey: ['manual-index', loaded.map(({ file }) => file.version)],
    queryFn: ({ signal }) => indexManuals(new Map(loaded.map(({ file, text }) => [file.id, text])), pauser(signal)),
    enabled: loaded.length > 0,
    placeholderData: keepPreviousData,
    ...BULKY,
  });

  const isCached = () => files.every((file) => textCacheKey(file) in fileCache.states.getState());
  return {
    canSearch: files.length > 0,
    index: index.data,
    /** Why there is no text at all. */
    error: texts.every(({ isError }) => isError) ? texts[0]?.error : undefined,
    retry: () => Promise.all(texts.map((text) => text.refetch())),
    /** The manuals that the search doesn't cover. */
    leftOut: manuals.filter(({ id }) => !loaded.some(({ file }) => file.id === id)),
    worksOffline: useSyncExternalStore(fileCache.states.subscribe, isCached),
  };
}

export type ManualSearch = ReturnType<typeof useManualIndex>;
