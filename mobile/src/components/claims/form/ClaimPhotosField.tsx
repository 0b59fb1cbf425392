import { MAX_PHOTOS_AT_ONCE } from '@warranty-garage/domain';
import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS, PhotoGrid } from '@/components/claims/photos/PhotoGrid';
import { PhotoPickStatus } from '@/components/claims/photos/PhotoPickStatus';
import { FileSources } from '@/components/documents/FileSources';
import { Field } from '@/components/ui/form/Field';
import { Sheet } from '@/components/ui/Sheet';
import { dismissActionToast, showToast } from '@/components/ui/Toast';
import type { ClaimPhotos } from '@/hooks/useClaimPhotos';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

const words = t.claims.form;
const showFailure = (error: unknown) => showToast(errorMessage(error), 'bad');

export function ClaimPhotosField({ files, room, picker, isSheetOpen, setSheetOpen, remove, undoRemove }: ClaimPhotos) {
  const [removed, setRemoved] = useState<{ undo: () => Promise<void> } | null>(null);

  useEffect(() => {
    if (!removed) return;
    const undo = { label: t.common.undo, onPress: () => removed.undo().catch(showFailure) };
    // Shown any sooner, Undo could take the second tap of a double tap.
    const timer = setTimeout(() => showToast(t.claims.photos.removed, 'good', undo), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      dismissActionToast();
    };
  }, [removed]);

  function openSheet() {
    setRemoved(null);
    setSheetOpen(true);
  }

  return (
    <Field label={words.photos} note={words.photoCount(files.length, MAX_PHOTOS_AT_ONCE)}>
      {!isSheetOpen && <PhotoPickStatus picker={picker} />}
      <PhotoGrid
        photos={files}
        preparing={picker.preparing}
        onAdd={room > 0 ? openSheet : undefined}
        onRemove={({ id }) => void remove(id).then(() => setRemoved({ undo: undoRemove }), showFailure)}
      />
      <Sheet visible={isSheetOpen} title={t.documents.sources.title} onClose={() => setSheetOpen(false)}>
        <FileSources picker={picker} />
      </Sheet>
    </Field>
  );
}
