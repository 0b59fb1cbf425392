import { type Claim, denialOf, withdrawalOf } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useUnansweredRequest } from '@/hooks/useClaimReplies';
import { useUnreadEvents } from '@/hooks/useClaims';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { shownStatus } from '@/lib/claim-text';
import type { Format } from '@/lib/format';

import { CLAIM_STYLES } from './status-styles';

function outcomeSoFar(claim: Claim, format: Format): string | null {
  const { status, paidAmount, approvedAmount, currency } = claim;
  if (status === 'closed' && denialOf(claim)) return t.claims.statuses.denied;
  if (status !== 'approved' && withdrawalOf(claim)) return t.claims.detail.events.withdrawal;
  if (paidAmount) return t.claims.paidAmount(format.money(paidAmount, currency));
  return approvedAmount ? t.claims.approvedAmount(format.money(approvedAmount, currency)) : null;
}

export function ClaimCard({ claim }: { claim: Claim }) {
  const format = useFormat();
  const hasUnread = useUnreadEvents().hasUnread(claim);
  const isWaiting = useUnansweredRequest(claim) !== undefined;
  const status = shownStatus(claim);
  const look = CLAIM_STYLES[status];
  const outcome = outcomeSoFar(claim, format);
  return (
    <ListCard
      icon="claim"
      tone={look.tone}
      title={claim.claimNumber}
      subtitle={t.claims.summary(claim.productName, format.day(claim.lossDate))}
      trailing={<Chip label={t.claims.statuses[status]} {...look} />}
      onPress={() => router.push(`/claims/${claim.id}`)}
    >
      <Text numberOfLines={2}>{claim.description}</Text>
      {(outcome !== null || hasUnread || isWaiting) && (
        <Row wrap between>
          {outcome !== null && <Text variant="label">{outcome}</Text>}
          {isWaiting && <Chip label={t.claims.waitingForYou} tone="warning" icon="message" />}
          {hasUnread && !isWaiting && <Chip label={t.claims.news} tone="accent" icon="news" />}
        </Row>
      )}
    </ListCard>
  );
}
