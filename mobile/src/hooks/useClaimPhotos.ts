import { MAX_PHOTOS_AT_ONCE } from '@warranty-garage/domain';
import { useState } from 'react';

import type { QueuedFile } from '@/services/sync/records';

import { useFilePicker } from './useFilePicker';
import { useQueue } from './useQueue';

/** The photos on a claim form. `saveDraft` makes sure that the draft exists before any are added. */
export function useClaimPhotos(id: string, files: QueuedFile[], saveDraft: () => Promise<void>) {
  const queue = useQueue();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const room = MAX_PHOTOS_AT_ONCE - files.length;
  const picker = useFilePicker(id, {
    photosOnly: true,
    limit: room,
    onChosen() {
      setSheetOpen(false);
      return saveDraft();
    },
    onPicked: (picked) => queue.addDraftFiles(id, picked),
  });
  return {
    files,
    room,
    picker,
    isSheetOpen,
    setSheetOpen,
    remove: (fileId: string) => queue.removeDraftFile(id, fileId),
    undoRemove: () => queue.restoreDraftFile(id),
  };
}

export type ClaimPhotos = ReturnType<typeof useClaimPhotos>;
