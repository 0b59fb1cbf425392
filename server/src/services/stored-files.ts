import type { Job } from '../core/outbox';
import { backupIsRunning } from './backup/lease';

export interface StoredFile {
  storageId: string;
  mimeType: string;
  sizeBytes: number;
  /** With its extension. */
  fileName: string;
}

/** Defer it in the transaction that deletes the files' rows. A PDF's text and page images go with it. */
export const removeFiles: Job<{ storageIds: string[] }> = {
  kind: 'remove_files',
  async run({ db, files, now }, { storageIds }) {
    if (await backupIsRunning(db, now())) throw new Error('A backup may still need these files.');
    for (const storageId of storageIds) {
      const pages = db.selectFrom('pdfPages').select(['page', 'imageStorageId']).where('pdfId', '=', storageId);
      for (const { page, imageStorageId } of await pages.execute()) {
        if (imageStorageId) await files.remove(imageStorageId);
        await db.deleteFrom('pdfPages').where('pdfId', '=', storageId).where('page', '=', page).execute();
      }
      // If a page was rendered meanwhile, its foreign key fails this, and the retry removes it.
      await db.deleteFrom('pdfTexts').where('storageId', '=', storageId).execute();
      await files.remove(storageId);
    }
  },
};
