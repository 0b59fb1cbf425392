import type { Job } from '../core/outbox';

/** Defer it in the transaction that deletes the files' rows. */
export const removeFiles: Job<{ storageIds: string[] }> = {
  kind: 'remove_files',
  async run({ files }, { storageIds }) {
    for (const storageId of storageIds) await files.remove(storageId);
  },
};
