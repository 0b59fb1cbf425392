import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import type { Manual } from '@warranty-garage/domain';
import { indexManuals } from '@warranty-garage/domain/manuals/search/manual-index';
import { useSyncExternalStore } from 'react';

import { type SearchableFile, searchableFiles } from '@/services/file-cache/manual-text';
import { textCacheKey } from '@/services/file-cache/remote-file';

import { useFileCache } from './useFileCache';
import { BULKY, manualTextQuery } from './useManuals';

/** Indexing a text that came without an index yields after this long, so that typing and scrolling stay smooth. */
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

/** The search over those of some PDFs whose text is at hand. It is the same online and offline. */
export function useFileSearch(files: SearchableFile[]) {
  const fileCache = useFileCache();
  const texts = useQueries({ queries: files.map((file) => manualTextQuery(fileCache, file)) });
  const loaded = files.flatMap((file, at) => {
    const { data: text, dataUpdatedAt } = texts[at] ?? {};
    return text ? { file, text, dataUpdatedAt } : [];
  });

  const isCached = (file: SearchableFile) => textCacheKey(file) in fileCache.states.getState();
  // Texts on the phone arrive within moments of each other. Waiting for them keeps the results from reshuffling.
  const isReading = files.some((file, at) => texts[at]?.isLoading && isCached(file));
  const index = useQuery({
    queryKey: ['manual-index', loaded.map(({ file, dataUpdatedAt }) => [file.id, file.version, dataUpdatedAt])],
    queryFn: ({ signal }) => indexManuals(new Map(loaded.map(({ file, text }) => [file.id, text])), pauser(signal)),
    enabled: loaded.length > 0 && !isReading,
    placeholderData: keepPreviousData,
    ...BULKY,
  });

  return {
    index: index.data,
    loaded,
    /** Whether the index covers every file. */
    isComplete: files.length > 0 && loaded.length === files.length && index.isSuccess && !index.isPlaceholderData,
    /** Why there is no text at all. */
    error: texts.every(({ isError }) => isError) ? texts[0]?.error : undefined,
    retry: () => Promise.all(texts.map((text) => text.refetch())),
    worksOffline: useSyncExternalStore(fileCache.states.subscribe, () => files.every(isCached)),
  };
}

export function useManualIndex(assetId: string, manuals: Manual[]) {
  const files = searchableFiles(assetId, manuals);
  const search = useFileSearch(files);
  return {
    ...search,
    canSearch: files.length > 0,
    /** The manuals that the search doesn't cover. */
    leftOut: manuals.filter(({ id }) => !search.loaded.some(({ file }) => file.id === id)),
  };
}

export type ManualSearch = ReturnType<typeof useManualIndex>;
