import { type Claim, denialOf } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useUnreadEvents } from '@/hooks/useClaims';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { Format } from '@/lib/format';

import { CLAIM_STYLES } from './status-styles';

function outcomeSoFar(claim: Claim, format: Format): string | null {
  const { status, paidAmount, approvedAmount, currency } = claim;
  if (status === 'closed' && denialOf(claim)) return t.claims.statuses.denied;
  if (paidAmount) return t.claims.paidAmount(format.money(paidAmount, currency));
  return approvedAmount ? t.claims.approvedAmount(format.money(approvedAmount, currency)) : null;
}

export function ClaimCard({ claim }: { claim: Claim }) {
  const format = useFormat();
  const hasUnread = useUnreadEvents().hasUnread(claim);
  const look = CLAIM_STYLES[claim.status];
  const outcome = outcomeSoFar(claim, format);
  return (
    <ListCard
      icon="claim"
      tone={look.tone}
      title={claim.claimNumber}
      subtitle={t.claims.summary(claim.productName, format.day(claim.lossDate))}
      trailing={<Chip label={t.claims.statuses[claim.status]} {...look} />}
      onPress={() => router.push(`/claims/${claim.id}`)}
    >
      <Text numberOfLines={2}>{claim.description}</Text>
      {(outcome !== null || hasUnread) && (
        <Row wrap between>
          {outcome !== null && <Text variant="label">{outcome}</Text>}
          {hasUnread && <Chip label={t.claims.news} tone="accent" icon="news" />}
        </Row>
      )}
    </ListCard>
  );
}
