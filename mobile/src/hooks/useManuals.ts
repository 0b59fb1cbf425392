import { queryOptions, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@warranty-garage/domain';

import { fetchManuals, fetchManualSuggestions } from '@/services/api/manuals';
import type { FileCache } from '@/services/file-cache/file-cache';
import { loadManualText, type SearchableFile } from '@/services/file-cache/manual-text';

const WHILE_READING_MS = 2000;

export const manualsQuery = (assetId: string) =>
  queryOptions({
    queryKey: ['manuals', assetId],
    queryFn: () => fetchManuals(assetId),
    refetchInterval: ({ state }) => !!state.data?.some(({ file }) => file?.textState === 'pending') && WHILE_READING_MS,
  });

export const useManuals = (assetId: string) => useQuery(manualsQuery(assetId));

export const manualSuggestionsQuery = (assetId: string) =>
  queryOptions({ queryKey: ['manual-suggestions', assetId], queryFn: () => fetchManualSuggestions(assetId) });

export const useManualSuggestions = (assetId: string) => useQuery(manualSuggestionsQuery(assetId));

/** For megabytes that never change: held in memory briefly, and never in the saved cache. */
export const BULKY = {
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
  staleTime: Infinity,
  gcTime: 2 * MINUTE_MS,
  structuralSharing: false,
  meta: { persist: false },
} as const;

export const manualTextQuery = (fileCache: FileCache, file: SearchableFile) =>
  queryOptions({
    queryKey: ['manual-text', file.assetId, file.version],
    queryFn: () => loadManualText(fileCache, file),
    ...BULKY,
  });
