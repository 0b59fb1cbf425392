import { useQueryClient } from '@tanstack/react-query';
import type { Manual } from '@warranty-garage/domain';
import { useState } from 'react';

import { useDocumentChanges } from '@/hooks/useDocuments';
import { manualsQuery } from '@/hooks/useManuals';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';

const words = t.manuals.damaged;

/** For a manual in the owner's glovebox. */
export function RemoveDamagedCopy({ assetId, manual: { id, title } }: { assetId: string; manual: Manual }) {
  const [isAsking, setAsking] = useState(false);
  const { remove } = useDocumentChanges({ id, assetId });
  const client = useQueryClient();

  async function confirm() {
    await remove();
    showToast(words.removed);
    client.setQueryData(manualsQuery(assetId).queryKey, (list) => list?.filter((manual) => manual.id !== id));
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="delete"
        label={words.remove}
        aria-label={t.manuals.files.about(words.remove, title)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={words.confirm(title)}
        message={words.confirmBody}
        confirmLabel={t.manuals.files.remove}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
