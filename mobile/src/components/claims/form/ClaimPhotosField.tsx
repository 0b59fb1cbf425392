import { MAX_PHOTOS_AT_ONCE } from '@warranty-garage/domain';
import { useEffect } from 'react';

import { PhotoGrid } from '@/components/claims/photos/PhotoGrid';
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
  useEffect(() => dismissActionToast, []);

  function openSheet() {
    dismissActionToast();
    setSheetOpen(true);
  }

  const offerUndo = () =>
    showToast(t.claims.photos.removed, 'good', {
      label: t.common.undo,
      onPress: () => undoRemove().catch(showFailure),
    });

  return (
    <Field label={words.photos} note={words.photoCount(files.length, MAX_PHOTOS_AT_ONCE)}>
      {!isSheetOpen && <PhotoPickStatus picker={picker} />}
      <PhotoGrid
        photos={files}
        preparing={picker.preparing}
        onAdd={room > 0 ? openSheet : undefined}
        onRemove={({ id }) => void remove(id).then(offerUndo, showFailure)}
      />
      <Sheet visible={isSheetOpen} title={t.documents.sources.title} onClose={() => setSheetOpen(false)}>
        <FileSources picker={picker} />
      </Sheet>
    </Field>
  );
}
