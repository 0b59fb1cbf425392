import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useContract } from '@/hooks/useContracts';
import { t } from '@/i18n';
import type { RecordOf } from '@/services/sync/records';

import { DiscardButton } from './DiscardButton';
import { LinkContractButton } from './LinkContractButton';
import { QueuedPhotos } from './QueuedPhotos';
import { claimFormOf } from './status-styles';

const words = t.queue.draft;

/** Listed with the claims, so that nobody takes a claim that they only began for one that was sent. */
export function DraftCard({ draft }: { draft: RecordOf<'draft'> }) {
  const { id, assetId, typed, files } = draft;
  const { data: contract } = useContract(draft.contractId);
  const isUnlinked = contract === null;
  return (
    <ListCard
      icon="claim"
      tone="neutral"
      title={t.queue.claim}
      subtitle={words.unfinished(contract?.productName)}
      trailing={<Chip label={words.chip} icon="edit" />}
    >
      {typed.description ? (
        <Text selectable={isUnlinked} numberOfLines={isUnlinked ? undefined : 2}>
          {typed.description}
        </Text>
      ) : null}
      <QueuedPhotos files={files} />
      {isUnlinked && (
        <Text variant="label" tone="warning">
          {t.queue.parentGone.claim}
        </Text>
      )}
      <Row wrap gap="xs">
        {isUnlinked ? (
          <LinkContractButton assetId={assetId} />
        ) : (
          <Button compact label={words.resume} onPress={() => router.push(claimFormOf(draft))} />
        )}
        <DiscardButton id={id} warning={t.claims.form.confirmStartOver.message} />
      </Row>
    </ListCard>
  );
}
