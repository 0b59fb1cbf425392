import { type AssetDocument, documentFileName } from '@warranty-garage/domain';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { t } from '@/i18n';
import { ApiError } from '@/services/api/errors';
import { view, type Viewable } from '@/services/device/viewer';
import { documentFile, originalOf, type RemoteFile } from '@/services/file-cache/remote-file';
import { saveInBackground } from '@/services/file-cache/uploads';
import { queuedFileUri } from '@/services/sync/device/disk';
import { FILE_LOST, type QueuedFile, type RecordOf } from '@/services/sync/records';

import { useCacheState, useFileCache } from './useFileCache';
import { openLink, useOpenFile } from './useOpenFile';

/** Opens a file, or a stand-in for it, and saves it on the phone, so that it opens offline from then on. */
export function useOpenAndSaveFile(): (file: RemoteFile, standIn?: RemoteFile) => Promise<void> {
  const open = useOpenFile();
  const fileCache = useFileCache();
  return (file, standIn) => {
    saveInBackground(fileCache, file);
    return open(standIn ?? file);
  };
}

/** Opens a document or its link, and tells whether it opens offline. */
export function useOpenDocument(document: AssetDocument): { open: () => Promise<void>; isSaved: boolean } {
  const open = useOpenAndSaveFile();
  const file = documentFile(document);
  const isCached = useCacheState(file).status === 'cached';
  const hasOriginal = useCacheState(file && originalOf(file)).status === 'cached';
  return {
    open: () =>
      file ? open(file, hasOriginal && !isCached ? originalOf(file) : undefined) : openLink(document.url ?? ''),
    isSaved: isCached || hasOriginal,
  };
}

/** Opens a document that hasn't been sent yet, from the queue's copy. */
export function useOpenQueuedDocument(): (document: RecordOf<'document'>) => Promise<void> {
  const account = useAccount();
  async function locate(title: string, file: QueuedFile): Promise<Viewable> {
    const uri = await queuedFileUri(account.id, file);
    if (uri === null) throw new ApiError(0, { code: FILE_LOST, detail: t.queue.reasons[FILE_LOST] });
    return { uri, fileName: documentFileName(title, file.mimeType), mimeType: file.mimeType };
  }
  return ({ title, url, files: [file] }) => (file ? view(locate(title, file)) : openLink(url ?? ''));
}

/** Frees the phone's copies of documents that were deleted, here or on another phone. */
export function useDropDeletedFiles(assetId: string, documents: AssetDocument[] | undefined): void {
  const fileCache = useFileCache();
  useEffect(() => {
    if (!documents) return;
    const files = documents.flatMap((document) => documentFile(document) ?? []);
    const versions = [...files, ...files.map(originalOf)].map(({ version }) => version);
    void fileCache.retain(assetId, 'document', versions);
  }, [fileCache, assetId, documents]);
}
