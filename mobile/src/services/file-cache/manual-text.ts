import type { Manual, ManualText } from '@warranty-garage/domain';

import { fetchManualText } from '@/services/api/manuals';
import type { FileCache } from './file-cache';
import { manualFile, type RemoteFile } from './remote-file';

export interface SearchableFile extends RemoteFile {
  /** Rises when the server has read the same file again. */
  textVersion?: number;
}

export const searchableFiles = (assetId: string, manuals: Manual[]): SearchableFile[] =>
  manuals.flatMap((manual) => {
    const file = manual.file?.textState === 'ready' && manualFile(assetId, manual);
    return file ? { ...file, textVersion: manual.file?.textVersion } : [];
  });

/** An empty file beside a text names its version, so that a launch can check it without reading megabytes. */
const versionMarker = (file: SearchableFile): RemoteFile => ({
  ...file,
  version: `${file.version}.${file.textVersion}`,
});
const needsMarker = ({ textVersion = 1 }: SearchableFile) => textVersion > 1;

export async function cachedTextState(fileCache: FileCache, file: SearchableFile) {
  if (!(await fileCache.hasText(file))) return 'absent';
  return !needsMarker(file) || (await fileCache.hasText(versionMarker(file))) ? 'current' : 'outdated';
}

export async function downloadManualText(fileCache: FileCache, file: SearchableFile): Promise<ManualText> {
  const text = await fetchManualText(file);
  try {
    await fileCache.writeText(file, JSON.stringify(text));
    if (needsMarker(file)) await fileCache.writeText(versionMarker(file), '');
  } catch {
    // On a full disk, search still works for as long as the app is open.
  }
  return text;
}

async function cachedText(fileCache: FileCache, file: RemoteFile): Promise<ManualText | null> {
  return (await fileCache.hasText(file)) ? (JSON.parse(await fileCache.readText(file)) as ManualText) : null;
}

/** From the phone if any version is there; otherwise from the server. */
export const loadManualText = async (fileCache: FileCache, file: SearchableFile): Promise<ManualText> =>
  (await cachedText(fileCache, file).catch(() => null)) ?? downloadManualText(fileCache, file);
