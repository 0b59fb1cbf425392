import type { Manual, ManualText } from '@warranty-garage/domain';

import { fetchManualText } from '../api/manuals';
import type { KeptFiles } from './kept-files';
import { manualFile, type RemoteFile } from './remote-file';

export const searchableFiles = (assetId: string, manuals: Manual[]): RemoteFile[] =>
  manuals.flatMap((manual) => (manual.file?.textState === 'ready' && manualFile(assetId, manual)) || []);

async function keptText(kept: KeptFiles, file: RemoteFile): Promise<ManualText | null> {
  return (await kept.hasText(file)) ? (JSON.parse(await kept.readText(file)) as ManualText) : null;
}

/** From the phone if it is there; otherwise from the server, and then kept. */
export async function loadManualText(kept: KeptFiles, file: RemoteFile): Promise<ManualText> {
  const here = await keptText(kept, file).catch(() => null);
  if (here) return here;
  const text = await fetchManualText(file);
  // On a full disk, search still works for as long as the app is open.
  await kept.writeText(file, JSON.stringify(text)).catch(() => undefined);
  return text;
}
