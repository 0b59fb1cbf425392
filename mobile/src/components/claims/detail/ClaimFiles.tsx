import { type Claim, type ClaimFile, isClaimOpen, MAX_CLAIM_PHOTOS } from '@warranty-garage/domain';
import { useState } from 'react';

import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useClaimFileCount } from '@/hooks/useClaimReplies';
import { useOpenAndSaveFile } from '@/hooks/useDocumentFiles';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useFormat } from '@/hooks/useFormat';
import { useQueue, useQueued } from '@/hooks/useQueue';
import { t } from '@/i18n';
import { serviceFacts } from '@/lib/service-record';
import { errorMessage } from '@/services/api/errors';
import { claimFile } from '@/services/file-cache/remote-file';
import type { Message } from '@/services/sync/records';

import { PhotoGrid } from '@/components/claims/photos/PhotoGrid';
import { PhotoPickStatus } from '@/components/claims/photos/PhotoPickStatus';
import { AddToClaimSheet } from './AddToClaimSheet';

/** A claim's photos and documents, those still on the phone, and the way to add more while it is open. */
export function ClaimFiles({ claim }: { claim: Claim }) {
  const format = useFormat();
  const queue = useQueue();
  const openFile = useOpenAndSaveFile();
  const [adding, setAdding] = useState(false);
  const { assetId, photos, documents } = claim;
  const queued = useQueued('claim_photos').filter(({ claimId }) => claimId === claim.id);
  const held = useClaimFileCount(claim);
  const addition = { kind: 'claim_photos', assetId, claimId: claim.id, eventsSeen: claim.events.length } as const;
  const room = isClaimOpen(claim) ? MAX_CLAIM_PHOTOS - held : 0;
  const picker = useFilePicker(claim.id, {
    limit: room,
    onChosen: () => setAdding(false),
    async onPicked(picked) {
      const files = await queue.keepFiles(picked);
      await queue.add({ ...addition, files, documentIds: [] });
    },
  });
  if (held === 0 && room === 0) return null;

  const remote = (file: ClaimFile) => claimFile(assetId, file);
  const open = (file: ClaimFile) =>
    openFile(remote(file)).catch((error: unknown) => showToast(errorMessage(error), 'bad'));

  function attach(chosen: Message['documents']) {
    const documentTitle = chosen.map(({ title }) => title).join(', ');
    return queue.add({ ...addition, files: [], documentIds: chosen.map(({ id }) => id), documentTitle });
  }

  return (
    <Section title={t.claims.message.files} icon="photos">
      {!adding && <PhotoPickStatus picker={picker} />}
      <PhotoGrid
        photos={photos.map(remote)}
        preparing={picker.preparing}
        onAdd={room > 0 ? () => setAdding(true) : undefined}
      />
      {documents.length > 0 && (
        <RowsCard>
          {documents.map((file) => (
            <ListRow
              key={file.id}
              icon="attach"
              title={file.title}
              subtitle={[...serviceFacts(file, format), format.fileSize(file.sizeBytes)].join(' · ')}
              onPress={() => void open(file)}
            />
          ))}
        </RowsCard>
      )}
      {queued.map((entry) => (
        <QueuedItemCard key={entry.id} entry={entry} />
      ))}
      {isClaimOpen(claim) && room <= 0 && <Text variant="caption">{t.claims.detail.full(MAX_CLAIM_PHOTOS)}</Text>}
      {adding && room > 0 && (
        <AddToClaimSheet claim={claim} picker={picker} room={room} onAttach={attach} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}
