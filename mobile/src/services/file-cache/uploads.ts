import { type AssetDocument, isPhoto } from '@warranty-garage/domain';

import { deleteTempFile } from '@/services/device/local-file';
import type { Account } from '@/services/session/account';
import { queuedFileUri } from '@/services/sync/device/disk';
import type { Acknowledgement } from '@/services/sync/ports';
import type { QueuedFile } from '@/services/sync/records';
import { type FileCache, fileCacheOf } from './file-cache';
import { claimFile, documentFile, originalOf, type RemoteFile } from './remote-file';

async function copyToCache(account: Account, file: RemoteFile, queued: QueuedFile | undefined): Promise<void> {
  const uri = queued && (await queuedFileUri(account.id, queued));
  if (!uri) return;
  await fileCacheOf(account)
    .saveCopy(file, uri)
    .finally(() => deleteTempFile(uri));
}

/** Saves the server's copy of a file, in place of any original. If the download fails, the original stays. */
export function saveInBackground(fileCache: FileCache, file: RemoteFile): void {
  fileCache
    .save(file)
    .then(async () => (await fileCache.has(originalOf(file))) && fileCache.remove(originalOf(file)))
    .catch(() => undefined);
}

async function cacheDocument(account: Account, document: AssetDocument, queued: QueuedFile | undefined) {
  const file = documentFile(document);
  if (!file) return;
  if (!isPhoto(file.mimeType) || queued?.reencoded) return copyToCache(account, file, queued);
  // A cached document can be shared, and only the server's copy of this photo is known to have no location.
  await copyToCache(account, originalOf(file), queued);
  saveInBackground(fileCacheOf(account), file);
}

/** Keeps the files that this phone has just uploaded, so that they open offline. A full disk only skips this. */
export async function cacheUploads(account: Account, reply: Acknowledgement): Promise<void> {
  if (reply.kind === 'document') await cacheDocument(account, reply.document, reply.files[0]).catch(() => undefined);
  if (reply.kind !== 'claim') return;
  for (const file of [...reply.claim.photos, ...reply.claim.documents]) {
    const queued = reply.files.find(({ uploadedAs }) => uploadedAs === file.id);
    await copyToCache(account, claimFile(reply.claim.assetId, file), queued).catch(() => undefined);
  }
}
