import type { Contract } from '@warranty-garage/domain';
import { useEffect } from 'react';

import { t } from '@/i18n';
import type { FileCache } from '@/services/file-cache/file-cache';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { useAssets } from './useAssets';
import { useAllContracts } from './useContracts';
import { useFileCache } from './useFileCache';
import { useOnline } from './useOnline';
import { usePageCache } from './usePageImages';

export function copyOf({ id, assetId, contractNumber, copy }: Contract): RemoteFile | null {
  if (!copy) return null;
  const title = t.contracts.copy.name(contractNumber);
  return {
    kind: 'contract',
    id,
    assetId,
    title,
    version: copy.id,
    mimeType: 'application/pdf',
    sizeBytes: copy.sizeBytes,
  };
}

async function cacheOneByOne(fileCache: FileCache, copies: RemoteFile[], signal: AbortSignal): Promise<void> {
  for (const copy of copies) {
    // A failed download is tried again after the next refresh of the contracts.
    if (!signal.aborted) await fileCache.save(copy).catch(() => undefined);
  }
}

/** Keeps every linked contract's copy on the phone, and drops one that is replaced or no longer the owner's. */
export function useContractCopies(): void {
  const fileCache = useFileCache();
  const pageCache = usePageCache();
  const online = useOnline();
  const { data: contracts, dataUpdatedAt } = useAllContracts();
  const assetIds = useAssets()
    .data?.map(({ id }) => id)
    .join(' ');

  useEffect(() => {
    if (!contracts || !assetIds) return;
    const copies = contracts.flatMap((contract) => copyOf(contract) ?? []);
    for (const assetId of assetIds.split(' ')) {
      const versions = copies.filter((copy) => copy.assetId === assetId).map(({ version }) => version);
      for (const cache of [fileCache, pageCache]) void cache.retain(assetId, 'contract', versions);
    }
    const stop = new AbortController();
    if (online) void cacheOneByOne(fileCache, copies, stop.signal);
    return () => stop.abort();
  }, [fileCache, pageCache, contracts, assetIds, online, dataUpdatedAt]);
}
