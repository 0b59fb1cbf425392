import { isClaimOpen } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useKnownClaim } from '@/hooks/useClaims';
import { useContract } from '@/hooks/useContracts';
import { t } from '@/i18n';
import type { RecordOf } from '@/services/sync/records';

import { DiscardButton } from './DiscardButton';
import { LinkContractButton } from './LinkContractButton';
import { QueuedFiles } from './QueuedFiles';
import { formOf } from './status-styles';

const words = t.queue.draft;

/** Listed with the claims, so that nobody takes a claim or message that they only began for one that was sent. */
export function DraftCard({ draft }: { draft: RecordOf<'draft'> }) {
  const { id, assetId, typed, files } = draft;
  const { data: contract } = useContract(draft.contractId);
  const claim = useKnownClaim(draft.claimId ?? null);
  const isUnlinked = contract === null && !draft.claimId;
  const isClosed = !!draft.claimId && !(claim && isClaimOpen(claim));
  const text = typed.text ?? typed.description;
  return (
    <ListCard
      icon="claim"
      tone="neutral"
      title={draft.claimId ? t.queue.message : t.queue.claim}
      subtitle={words.unfinished(claim ? t.queue.forClaim(claim.claimNumber) : contract?.productName)}
      trailing={<Chip label={words.chip} icon="edit" />}
    >
      {text ? (
        <Text selectable={isUnlinked || isClosed} numberOfLines={isUnlinked || isClosed ? undefined : 2}>
          {text}
        </Text>
      ) : null}
      <QueuedFiles files={files} documents={typed.documents} />
      {isUnlinked && (
        <Text variant="label" tone="warning">
          {t.queue.parentGone.claim}
        </Text>
      )}
      <Row wrap gap="xs">
        {isUnlinked ? (
          <LinkContractButton assetId={assetId} />
        ) : (
          <Button compact label={words.resume} onPress={() => router.push(formOf(draft))} />
        )}
        <DiscardButton id={id} warning={t.claims.form.confirmStartOver.message} />
      </Row>
    </ListCard>
  );
}
