import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/Toast';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';
import type { EntryOf, QueueEntry } from '@/services/sync/queue';
import { ALREADY_RECEIVED } from '@/services/sync/records';

import { DiscardButton } from './DiscardButton';
import { LinkContractButton } from './LinkContractButton';
import { SendChangesButton } from './SendChangesButton';
import { formOf } from './status-styles';

interface Props {
  entry: QueueEntry;
  isUnlinked: boolean;
  isOnItsForm?: boolean;
}

const words = t.queue;
const showFailure = (error: unknown) => showToast(errorMessage(error), 'bad');

/** What the owner can do about an item that isn't being sent right now. */
export function QueuedItemActions({ entry, isUnlinked, isOnItsForm }: Props) {
  const queue = useQueue();
  const { id, assetId, state, files, refusal } = entry;
  // A claim's refusal that 0.1.0 stored doesn't name the claim that arrived. Trying again gets its id.
  const isFinal = refusal?.code === ALREADY_RECEIVED && (entry.kind !== 'claim' || !!refusal.recordId);
  const retry = (withoutFileId?: string) => queue.retry(id, withoutFileId).catch(showFailure);

  async function editClaim(claim: EntryOf<'claim'>) {
    await queue.beginEdit(id);
    if (!isOnItsForm) router.navigate(formOf(claim));
  }

  function mainAction() {
    if (isFinal) return entry.kind === 'claim' && <SendChangesButton entry={entry} />;
    if (isUnlinked) return <LinkContractButton assetId={assetId} />;
    if (entry.kind === 'claim') {
      const label = state === 'editing' ? words.draft.resume : t.common.edit;
      const variant = state === 'queued' ? 'secondary' : 'primary';
      return <Button compact variant={variant} label={label} onPress={() => editClaim(entry).catch(showFailure)} />;
    }
    if (entry.kind === 'claim_message') {
      if (refusal?.code === 'claim_closed') return null;
      const edit = () => queue.reopenMessage(id).then(() => router.navigate(formOf(entry)), showFailure);
      return <Button compact label={t.common.edit} onPress={edit} />;
    }
    if (entry.kind === 'document' && refusal?.code !== 'not_found') {
      const edit = () => router.push(`/asset/${assetId}/add-document?item=${id}`);
      return <Button compact label={t.common.edit} onPress={edit} />;
    }
    if (!refusal?.photoId || files.length === 1) return null;
    return <Button compact label={words.sendOthers} onPress={() => retry(refusal.photoId)} />;
  }

  const main = mainAction();
  return (
    <Row wrap gap="xs">
      {main}
      {state === 'needs_attention' && !isFinal && (
        <Button compact variant={main ? 'plain' : 'primary'} label={words.tryAgain} onPress={() => retry()} />
      )}
      <DiscardButton
        id={id}
        warning={words.confirmDiscard[state === 'editing' ? 'editing' : refusal ? 'refused' : 'waiting']}
      />
    </Row>
  );
}
