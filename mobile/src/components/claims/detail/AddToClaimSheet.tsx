import type { AssetDocument, Claim } from '@warranty-garage/domain';
import { useState } from 'react';

import { CATEGORY_ICONS } from '@/components/documents/categories';
import { FileSources } from '@/components/documents/FileSources';
import { RowsCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useDocuments } from '@/hooks/useDocuments';
import type { FilePicker } from '@/hooks/useFilePicker';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';

const words = t.claims.detail;

interface Props {
  claim: Claim;
  picker: FilePicker;
  onClose: () => void;
}

/** New photos, or a file from the glovebox such as a service record. */
export function AddToClaimSheet({ claim: { id: claimId, assetId }, picker, onClose }: Props) {
  const queue = useQueue();
  const documents = useDocuments(assetId).data?.filter(({ storageId }) => storageId !== null) ?? [];
  const [chosen, setChosen] = useState<AssetDocument | null>(null);

  const attach = ({ id, title }: AssetDocument) =>
    queue.add({ kind: 'claim_photos', assetId, claimId, files: [], documentIds: [id], documentTitle: title });

  if (chosen) {
    return (
      <ConfirmSheet
        visible
        title={words.attachTitle(chosen.title)}
        message={words.attachBody}
        confirmLabel={words.attach}
        onConfirm={() => attach(chosen)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={words.addTitle} onClose={onClose}>
      <FileSources picker={picker} />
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
