import { type Claim, type ClaimEvent, isFromOwner } from '@warranty-garage/domain';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { changeText } from '@/lib/claim-text';

const words = t.claims.detail;

interface Props {
  claim: Claim;
  event: ClaimEvent;
  /** The step's name, for the event that reached it. */
  stepName?: string;
  isUnread: boolean;
}

function headingOf(claim: Claim, { kind, asksOwner }: ClaimEvent): string | undefined {
  if (kind === 'follow_up') return words.followUp(claim.followUp ?? '');
  return kind ? words.events[kind] : asksOwner && words.events.request;
}

function fileNames({ photos, documents }: Claim, { fileIds = [] }: ClaimEvent): string[] {
  const photoCount = photos.filter(({ id }) => fileIds.includes(id)).length;
  const titles = documents.filter(({ id }) => fileIds.includes(id)).map(({ title }) => title);
  return photoCount > 0 ? [t.queue.additions(photoCount, 0), ...titles] : titles;
}

export function TimelineEvent({ claim, event, stepName, isUnread }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const isOwn = isFromOwner(event);
  const heading = stepName ?? headingOf(claim, event);
  // The figures that a move first sets are in the hero and the bill.
  const changes = event.changes?.filter(({ from }) => from !== null || !stepName) ?? [];

  return (
    <Column gap="xs" style={isOwn ? styles.own : !stepName && styles.later}>
      <Row between wrap gap="xs">
        <Column gap="none" style={styles.shrink}>
          {heading ? <Text variant={stepName ? 'strong' : 'label'}>{heading}</Text> : null}
          <Text variant="caption">{format.instant(event.at)}</Text>
        </Column>
        {isUnread && !isOwn && <Chip label={t.claims.news} tone="accent" icon="news" />}
      </Row>
      {event.note !== '' && <Text selectable>{event.note}</Text>}
      {changes.map((change, at) => (
        <Text key={at} variant="label">
          {changeText(change, claim.currency, format)}
        </Text>
      ))}
      {fileNames(claim, event).map((name, at) => (
        <Row key={at} gap="xs">
          <Icon name="attach" tone="muted" size={16} />
          <Text variant="label" style={styles.shrink}>
            {name}
          </Text>
        </Row>
      ))}
      {!heading && event.note === '' && changes.length === 0 && <Text tone="muted">{words.updated}</Text>}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  later: { paddingTop: space.gap, borderTopWidth: 1, borderColor: colors.hairline },
  own: { padding: space.gap, borderRadius: radius.control, backgroundColor: colors.accent.tint },
  shrink: { flexShrink: 1 },
}));
