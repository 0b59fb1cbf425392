import { router } from 'expo-router';
import { lazy, Suspense } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { space } from '@/constants/theme';
import { useKnownClaim } from '@/hooks/useClaims';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';
import type { QueueEntry } from '@/services/sync/queue';

import { DiscardButton } from './DiscardButton';
import { describeEntry, refusalReason, STATE_STYLES } from './status-styles';

interface Props {
  entry: QueueEntry;
  /** Stands in for going to the item's form. */
  onEdit?: () => void;
}

const words = t.queue;

/** The Garage draws this card too, and its first download shouldn't carry the image library. */
const PhotoGrid = lazy(async () => {
  // A browser that went offline on its first visit can't fetch it, and the card must still show.
  const loaded = await import('@/components/claims/photos/PhotoGrid').catch(() => undefined);
  return { default: loaded?.PhotoGrid ?? (() => <></>) };
});

const showFailure = (error: unknown) => showToast(errorMessage(error), 'bad');

function Remedies({ entry: { id, files, refusal }, onEdit }: Props) {
  const queue = useQueue();
  const retry = () => queue.retry(id).catch(showFailure);

  function mend(): ButtonProps | null {
    if (onEdit) return { label: t.common.edit, onPress: onEdit };
    const photoId = refusal?.photoId;
    if (photoId === undefined || files.length === 1) return null;
    return { label: words.sendOthers, onPress: () => queue.removeFile(id, photoId).then(retry, showFailure) };
  }

  const first = mend();
  return (
    <Row wrap gap="xs">
      {first && <Button compact {...first} />}
      <Button compact variant={first ? 'plain' : 'primary'} label={words.tryAgain} onPress={retry} />
      <DiscardButton id={id} warning={words.confirmDiscard.refused} />
    </Row>
  );
}

/** Something that the server doesn't have yet: queued, sending, or refused with what to do about it. */
export function QueuedItemCard({ entry, onEdit }: Props) {
  const online = useOnline();
  const claim = useKnownClaim(entry.kind === 'claim_photos' ? entry.claimId : null);
  const { edit, ...summary } = describeEntry(entry, useFormat());
  const { id, kind, state, files } = entry;
  const look = STATE_STYLES[state];
  const reason = refusalReason(entry);

  return (
    <ListCard
      subtitle={claim && words.forClaim(claim.claimNumber)}
      {...summary}
      tone={look.tone}
      trailing={<Chip label={words.states[state]} {...look} />}
    >
      {entry.kind === 'claim' && (
        // A refused claim may have to be made by phone, so all of it shows.
        <Text selectable={reason !== null} numberOfLines={reason ? undefined : 2}>
          {entry.report.description}
        </Text>
      )}
      {kind !== 'document' && files.length > 0 && (
        <Suspense>
          <PhotoGrid small photos={files} />
        </Suspense>
      )}
      {state === 'sending' && <ProgressBar value={entry.progress} label={words.progress(summary.title)} />}
      {state === 'queued' && (
        <Row style={styles.footnote}>
          <Column grow>
            <Text variant="caption">{online ? words.willRetry : words.whenOnline}</Text>
          </Column>
          <DiscardButton id={id} warning={words.confirmDiscard.waiting} />
        </Row>
      )}
      {reason !== null && (
        <>
          <Text role="alert" variant="label" tone="bad">
            {reason}
          </Text>
          <Remedies entry={entry} onEdit={onEdit ?? (edit ? () => router.push(edit) : undefined)} />
        </>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: -space.xs, marginBottom: -space.sm } });
