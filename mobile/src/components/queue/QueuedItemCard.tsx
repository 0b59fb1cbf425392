import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';
import type { QueueEntry } from '@/services/sync/queue';

import { describeEntry, refusalReason, STATE_LOOKS } from './looks';

interface Props {
  entry: QueueEntry;
  /** Stands in for going to the item's form. */
  onEdit?: () => void;
}

const words = t.queue;

/** Something that the server doesn't have yet: queued, sending, or refused with what to do about it. */
export function QueuedItemCard({ entry, onEdit }: Props) {
  const queue = useQueue();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const { edit, ...summary } = describeEntry(entry, useFormat());
  const { id, state, refusal } = entry;
  const look = STATE_LOOKS[state];

  const retry = () => queue.retry(id).catch((error: unknown) => showToast(errorMessage(error), 'bad'));
  const discard = <Button compact variant="plainDanger" label={words.discard} onPress={() => setAsking(true)} />;

  return (
    <ListCard {...summary} tone={look.tone} trailing={<Chip label={words.states[state]} {...look} />}>
      {entry.kind === 'claim' && <Text numberOfLines={2}>{entry.report.description}</Text>}
      {state === 'sending' && <ProgressBar value={entry.progress} label={words.progress(summary.title)} />}
      {state === 'queued' && (
        <Row>
          <Column grow>
            <Text variant="caption">{online ? words.willRetry : words.whenOnline}</Text>
          </Column>
          {discard}
        </Row>
      )}
      {refusal && (
        <>
          <Text role="alert" variant="label" tone="bad">
            {refusalReason(refusal)}
          </Text>
          <Row wrap gap="xs">
            {edit && <Button compact icon="edit" label={t.common.edit} onPress={onEdit ?? (() => router.push(edit))} />}
            <Button compact variant={edit ? 'plain' : 'primary'} label={words.tryAgain} onPress={retry} />
            {discard}
          </Row>
        </>
      )}
      <ConfirmSheet
        destructive
        visible={asking}
        title={words.confirmDiscard.title}
        message={refusal ? words.confirmDiscard.refused : words.confirmDiscard.waiting}
        confirmLabel={words.discard}
        cancelLabel={words.confirmDiscard.keep}
        onConfirm={() => queue.discard(id)}
        onClose={() => setAsking(false)}
      />
    </ListCard>
  );
}
