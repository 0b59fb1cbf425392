import type { AssetDocument } from '@warranty-garage/domain';
import { useEffect } from 'react';

import { documentFile } from '@/services/file-cache/remote-file';

import { useFileCache } from './useFileCache';
import { openLink, useOpenFile } from './useOpenFile';

/** Opens a document or its link. A file is also kept, so that it opens offline from then on. */
export function useOpenDocument(): (document: AssetDocument) => Promise<void> {
  const open = useOpenFile();
  const fileCache = useFileCache();
  return (document) => {
    const file = documentFile(document);
    if (!file) return openLink(document.url ?? '');
    fileCache.save(file).catch(() => undefined);
    return open(file);
  };
}

/** Frees the phone's copies of documents that were deleted, here or on another phone. */
export function useDropDeletedFiles(assetId: string, documents: AssetDocument[] | undefined): void {
  const fileCache = useFileCache();
  useEffect(() => {
    if (documents)
      void fileCache.retain(
        assetId,
        'document',
        documents.flatMap(({ storageId }) => storageId ?? []),
      );
  }, [fileCache, assetId, documents]);
}
