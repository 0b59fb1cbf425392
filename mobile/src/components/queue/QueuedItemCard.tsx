import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useKnownClaim } from '@/hooks/useClaims';
import { useContract } from '@/hooks/useContracts';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import type { QueueEntry } from '@/services/sync/queue';

import { DiscardButton } from './DiscardButton';
import { QueuedFiles } from './QueuedFiles';
import { QueuedItemActions } from './QueuedItemActions';
import { describeEntry, refusalReason, STATE_STYLES } from './status-styles';

interface Props {
  entry: QueueEntry;
  /** A claim's own screen turns into its form, so Edit doesn't navigate there. */
  isOnItsForm?: boolean;
  onPress?: () => void;
}

const words = t.queue;

/** Something that the server doesn't have yet: queued, sending, being edited, or refused with what to do about it. */
export function QueuedItemCard({ entry, isOnItsForm, onPress }: Props) {
  const online = useOnline();
  const format = useFormat();
  const claim = useKnownClaim('claimId' in entry ? entry.claimId : null);
  const { data: contract } = useContract(entry.kind === 'claim' ? entry.contractId : '');
  const { id, kind, state, files } = entry;
  const summary = describeEntry(entry, format);
  const look = STATE_STYLES[state];
  const reason = refusalReason(entry);
  const subtitle =
    entry.kind === 'claim'
      ? t.claims.summary(contract?.productName, format.day(entry.report.lossDate))
      : claim && words.forClaim(claim.claimNumber);
  const message = entry.kind === 'claim_message' ? entry : undefined;
  const text = entry.kind === 'claim' ? (entry.edit?.typed.description ?? entry.report.description) : message?.text;
  const hasActions = state === 'queued' ? kind === 'claim' : state !== 'sending';

  return (
    <Card>
      <View style={styles.summary}>
        <ListRow
          {...summary}
          subtitle={subtitle}
          tone={look.tone}
          trailing={<Chip label={words.states[state]} {...look} />}
          onPress={onPress}
        />
      </View>
      {!!text && (
        // What was refused may have to be said by phone, so all of it shows.
        <Text selectable={reason !== null} numberOfLines={reason ? undefined : 2}>
          {text}
        </Text>
      )}
      {kind !== 'document' && <QueuedFiles files={entry.edit?.files ?? files} documents={message?.documents} />}
      {state === 'sending' && <ProgressBar value={entry.progress} label={words.progress(summary.title)} />}
      {state === 'editing' && <Text variant="caption">{words.heldForEdit}</Text>}
      {state === 'queued' && (
        <Row style={!hasActions && styles.footnote}>
          <Column grow>
            <Text variant="caption">{online ? words.willRetry : words.whenOnline}</Text>
          </Column>
          {!hasActions && <DiscardButton id={id} warning={words.confirmDiscard.waiting} />}
        </Row>
      )}
      {reason !== null && <ErrorText>{reason}</ErrorText>}
      {hasActions && (
        <QueuedItemActions entry={entry} isUnlinked={kind === 'claim' && contract === null} isOnItsForm={isOnItsForm} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding.
  summary: { marginVertical: -10 },
  footnote: { marginTop: -space.xs, marginBottom: -space.sm },
});
