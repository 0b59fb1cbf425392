import { useQueries, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isApiError } from '@/services/api/errors';
import type { FileCache } from '@/services/file-cache/file-cache';
import { downloadManualText } from '@/services/file-cache/manual-text';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { copyOf } from './useContractCopies';
import { useContracts } from './useContracts';
import { useFileCache } from './useFileCache';
import { manualTextQuery } from './useManuals';

/** About three minutes, for the server to read a PDF. */
const MAX_RETRIES = 10;

const prefetchQuery = (fileCache: FileCache, copy: RemoteFile): UseQueryOptions => ({
  queryKey: ['copy-text', copy.assetId, copy.version],
  async queryFn({ client }) {
    if (await fileCache.hasText(copy)) return true;
    await downloadManualText(fileCache, copy);
    await client.invalidateQueries({ queryKey: manualTextQuery(fileCache, copy).queryKey });
    return true;
  },
  retry: (count, error) =>
    count < MAX_RETRIES && isApiError(error) && (error.isTemporary || error.code === 'text_pending'),
  staleTime: Infinity,
  refetchOnWindowFocus: false,
  meta: { persist: false },
});

/** Keeps the text of an asset's signed copies on the phone, for "Is it covered?". Returns the copies, once known. */
export function useCopyTexts(assetId = ''): RemoteFile[] | undefined {
  const fileCache = useFileCache();
  const contracts = useContracts(assetId).data;
  const copies = useMemo(() => contracts?.flatMap((contract) => copyOf(contract) ?? []), [contracts]);
  useQueries({ queries: copies?.map((copy) => prefetchQuery(fileCache, copy)) ?? [] });
  return copies;
}
