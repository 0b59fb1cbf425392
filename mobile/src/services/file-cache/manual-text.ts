import type { Manual, ManualText } from '@warranty-garage/domain';

import { fetchManualText } from '@/services/api/manuals';
import type { FileCache } from './file-cache';
import { manualFile, type RemoteFile } from './remote-file';

export const searchableFiles = (assetId: string, manuals: Manual[]): RemoteFile[] =>
  manuals.flatMap((manual) => (manual.file?.textState === 'ready' && manualFile(assetId, manual)) || []);

async function cachedText(fileCache: FileCache, file: RemoteFile): Promise<ManualText | null> {
  return (await fileCache.hasText(file)) ? (JSON.parse(await fileCache.readText(file)) as ManualText) : null;
}

/** From the phone if it is there; otherwise from the server, and then kept. */
export async function loadManualText(fileCache: FileCache, file: RemoteFile): Promise<ManualText> {
  const here = await cachedText(fileCache, file).catch(() => null);
  if (here) return here;
  const text = await fetchManualText(file);
  // On a full disk, search still works for as long as the app is open.
  await fileCache.writeText(file, JSON.stringify(text)).catch(() => undefined);
  return text;
}
