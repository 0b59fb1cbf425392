import { type ClaimDraft, draftOf, type NewDraft, type QueueRecord } from './records';
import type { FileToKeep, QueueStore } from './store';

type DraftChange = (draft: ClaimDraft) => Partial<ClaimDraft>;

/** A record without a draft stays as it is, so a late change can't alter a submitted claim. */
function withDraftChange(record: QueueRecord | undefined, change: DraftChange): QueueRecord | undefined {
  const draft = draftOf(record);
  if (!record || !draft) return record;
  return record.kind === 'claim'
    ? { ...record, edit: { ...draft, ...change(draft) } }
    : { ...record, ...change(draft) };
}

/** A form's changes, saved alike for a new claim, one that is being edited, and a message. */
export function draftOperations(store: QueueStore, timestamp: () => string) {
  async function changeDraft(id: string, change: DraftChange): Promise<void> {
    await store.change(id, (current) => withDraftChange(current, change));
  }

  return {
    /** Creates the draft if need be. It keeps the photos that it has, which another tab may have added. */
    async saveDraft(draft: NewDraft): Promise<void> {
      await store.change(draft.id, (current) =>
        current
          ? withDraftChange(current, () => ({ typed: draft.typed }))
          : { ...draft, kind: 'draft', savedAt: timestamp(), files: [] },
      );
    },

    /** Turns a refused message back into a draft. A refusal doesn't use up its key. */
    async reopenMessage(id: string): Promise<void> {
      await store.change(id, (current) => {
        if (current?.kind !== 'claim_message' || !current.refusal) return current;
        const { savedAt, assetId, contractId, claimId, files, text, documents } = current;
        return { kind: 'draft', id, savedAt, assetId, contractId, claimId, files, typed: { text, documents } };
      });
    },

    async addDraftFiles(id: string, picked: FileToKeep[]): Promise<void> {
      const kept = await store.keepFiles(picked);
      await changeDraft(id, ({ files }) => ({ files: [...files, ...kept], removed: undefined }));
    },

    removeDraftFile: (id: string, fileId: string) =>
      changeDraft(id, ({ files }) => {
        const index = files.findIndex((each) => each.id === fileId);
        const file = files[index];
        return file ? { files: files.filter((each) => each !== file), removed: { file, index } } : {};
      }),

    /** Undoes the last removal, unless a file has been added since. */
    restoreDraftFile: (id: string) =>
      changeDraft(id, ({ files, removed }) => {
        if (!removed) return {};
        const { file, index } = removed;
        return { files: [...files.slice(0, index), file, ...files.slice(index)], removed: undefined };
      }),
  };
}
