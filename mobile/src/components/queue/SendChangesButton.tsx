import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useAllClaims } from '@/hooks/useClaims';
import { useFormat } from '@/hooks/useFormat';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';
import { editedLines } from '@/lib/claim-text';
import { errorMessage } from '@/services/api/errors';
import type { EntryOf } from '@/services/sync/queue';

/** For an edit to a claim whose first version had arrived: sends what differs as a message on that claim. */
export function SendChangesButton({ entry }: { entry: EntryOf<'claim'> }) {
  const queue = useQueue();
  const format = useFormat();
  const { data: claims, refetch } = useAllClaims();
  const claim = claims?.find(({ id }) => id === entry.refusal?.recordId);
  const isKnown = claim !== undefined;
  useEffect(() => void (isKnown || refetch()), [isKnown, refetch]);
  if (!claim) return null;

  const lines = editedLines(claim, entry.report, format);
  const files = entry.files.filter(({ uploadedAs }) => !claim.photoIds.includes(uploadedAs ?? ''));
  if (lines.length + files.length === 0) return null;

  const { assetId, contractId, id: claimId } = claim;
  const text = lines.length > 0 ? [t.claims.message.corrections, ...lines].join('\n') : '';
  const send = () =>
    queue
      .add({ kind: 'claim_message', assetId, contractId, claimId, text, files, documents: [], eventsSeen: 0 }, entry.id)
      .then(
        () => showToast(t.queue.changesQueued(claim.claimNumber)),
        (error: unknown) => showToast(errorMessage(error), 'bad'),
      );
  return <Button compact label={t.queue.sendChanges} onPress={send} />;
}
