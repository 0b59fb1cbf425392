import type { Claim } from '@warranty-garage/domain';
import { useState } from 'react';

import { GloveboxPicker } from '@/components/claims/message/GloveboxPicker';
import { FileSources } from '@/components/documents/FileSources';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { FilePicker } from '@/hooks/useFilePicker';
import { t } from '@/i18n';
import type { Message } from '@/services/sync/records';

interface Props {
  claim: Claim;
  picker: FilePicker;
  room: number;
  onAttach: (documents: Message['documents']) => unknown;
  onClose: () => void;
}

/** New photos or PDFs, or files from the glovebox such as service records. */
export function AddToClaimSheet({ claim, picker, room, onAttach, onClose }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  if (isChoosing) return <GloveboxPicker assetId={claim.assetId} limit={room} onAttach={onAttach} onClose={onClose} />;
  return (
    <Sheet visible title={t.claims.detail.addTitle} onClose={onClose}>
      <FileSources picker={picker} />
      <Button
        variant="secondary"
        icon="glovebox"
        label={t.claims.message.fromGlovebox}
        onPress={() => setChoosing(true)}
      />
    </Sheet>
  );
}
