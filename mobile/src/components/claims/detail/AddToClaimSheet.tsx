import { type Claim, MAX_PHOTOS_AT_ONCE } from '@warranty-garage/domain';
import { useState } from 'react';

import { CATEGORY_ICONS } from '@/components/documents/categories';
import { FileSources } from '@/components/documents/FileSources';
import { RowsCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useDocuments } from '@/hooks/useDocuments';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';
import type { PickedFile } from '@/services/device/pickers';

const words = t.claims.detail;

/** New photos, or a file from the glovebox such as a service record. `room` is how many more the claim takes. */
export function AddToClaimSheet({ claim, room, onClose }: { claim: Claim; room: number; onClose: () => void }) {
  const queue = useQueue();
  const documents = useDocuments(claim.assetId).data?.filter(({ storageId }) => storageId !== null) ?? [];
  const [chosen, setChosen] = useState<(typeof documents)[number] | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function add(picked: PickedFile[], documentIds: string[]) {
    const files = await queue.keepFiles(picked);
    await queue.add({ kind: 'claim_photos', assetId: claim.assetId, claimId: claim.id, files, documentIds });
  }

  const addPhotos = (picked: PickedFile[], isClean: boolean) =>
    add(picked, []).then(
      () => isClean && onClose(),
      (error: unknown) => setFailure(errorMessage(error)),
    );

  if (chosen) {
    return (
      <ConfirmSheet
        visible
        title={words.attachTitle(chosen.title)}
        message={words.attachBody}
        confirmLabel={words.attach}
        onConfirm={() => add([], [chosen.id])}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={words.addTitle} onClose={onClose}>
      <FileSources photosOnly limit={Math.min(room, MAX_PHOTOS_AT_ONCE)} onPicked={addPhotos} />
      {failure && <Notice tone="bad" message={failure} />}
      {documents.length > 0 && (
        <Section title={words.fromGlovebox}>
          <RowsCard>
            {documents.map((document) => (
              <ListRow
                key={document.id}
                title={document.title}
                icon={document.category === 'claim_photo' ? 'photo' : CATEGORY_ICONS[document.category]}
                onPress={() => setChosen(document)}
              />
            ))}
          </RowsCard>
        </Section>
      )}
    </Sheet>
  );
}
