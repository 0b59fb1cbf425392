import { type Claim, refusalOf } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider, HeroCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useUnansweredRequest } from '@/hooks/useClaimReplies';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { shownStatus } from '@/lib/claim-text';

import { CLAIM_STYLES } from '@/components/claims/status-styles';

const words = t.claims.detail;

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none" style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text variant="title" selectable>
        {value}
      </Text>
    </Column>
  );
}

function nextStepText(claim: Claim): string {
  const hasBill = (claim.repairTotal ?? claim.deductible ?? null) !== null;
  return claim.status === 'approved' && hasBill ? t.claims.approvedWithBill : t.claims.next[shownStatus(claim)];
}

/** Answers "where is my claim?": its status, what happens next, and the money or the reason. */
export function ClaimHero({ claim }: { claim: Claim }) {
  const format = useFormat();
  const status = shownStatus(claim);
  const { tone, icon } = CLAIM_STYLES[status];
  const refusal = refusalOf(claim);
  const request = useUnansweredRequest(claim);
  const money = (amount: number | null) => (amount === null ? null : format.money(amount, claim.currency));
  const figures = [
    { label: words.approved, value: money(claim.approvedAmount) },
    { label: words.paid, value: money(claim.paidAmount) },
    { label: words.authorization, value: claim.authorizationNumber },
  ].flatMap(({ label, value }) => (value === null ? [] : <Figure key={label} label={label} value={value} />));

  return (
    <HeroCard tone={request ? 'warning' : tone}>
      <Row gap="gap">
        <IconTile name={icon} tone={tone} size={56} />
        <Column grow gap="none">
          <Text variant="label" tone="muted" selectable>
            {claim.claimNumber}
          </Text>
          <Text variant="display" role="heading" aria-level={2}>
            {t.claims.statuses[status]}
          </Text>
        </Column>
      </Row>
      {refusal && (
        <Column gap="none">
          <Text variant="caption">{refusal.kind === 'withdrawal' ? words.withdrawalReason : words.reason}</Text>
          <Text selectable>{refusal.note}</Text>
        </Column>
      )}
      {request && (
        <>
          <Column gap="none">
            <Text variant="strong" tone="warning">
              {t.claims.waitingForYou}
            </Text>
            {request !== refusal && request.note !== '' && <Text selectable>{request.note}</Text>}
          </Column>
          <Button
            icon="message"
            label={t.claims.message.reply}
            onPress={() => router.push(`/claim-message/${claim.id}`)}
          />
        </>
      )}
      {!refusal && !request && <Text tone="muted">{nextStepText(claim)}</Text>}
      {!refusal && figures.length > 0 && (
        <>
          <Divider />
          <Row wrap gap="gap" align="flex-start">
            {figures}
          </Row>
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
