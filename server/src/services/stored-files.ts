import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { Job } from '../core/outbox';
import { paced } from '../core/paced';
import { backupIsRunning } from './backup/lease';

export interface StoredFile {
  storageId: string;
  mimeType: string;
  sizeBytes: number;
  /** With its extension. */
  fileName: string;
}

export async function contentHash(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of paced(createReadStream(path))) hash.update(chunk);
  return hash.digest('hex');
}

/** Defer it in the transaction that deletes the files' rows. The text read from a PDF goes with it. */
export const removeFiles: Job<{ storageIds: string[] }> = {
  kind: 'remove_files',
  async run({ db, files, now }, { storageIds }) {
    if (await backupIsRunning(db, now())) throw new Error('A backup may still need these files.');
    for (const storageId of storageIds) {
      await db.deleteFrom('pdfTexts').where('storageId', '=', storageId).execute();
      await files.remove(storageId);
    }
  },
};
