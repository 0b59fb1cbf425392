import { type Claim, denialOf } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { Divider, HeroCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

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

/** Answers "where is my claim?": its status, what happens next, and the money or the reason. */
export function ClaimHero({ claim }: { claim: Claim }) {
  const format = useFormat();
  const { tone, icon } = CLAIM_STYLES[claim.status];
  const denial = denialOf(claim);
  const money = (amount: number | null) => (amount === null || denial ? null : format.money(amount, claim.currency));
  const figures = [
    { label: words.approved, value: money(claim.approvedAmount) },
    { label: words.paid, value: money(claim.paidAmount) },
    { label: words.authorization, value: claim.authorizationNumber },
  ].flatMap(({ label, value }) => (value === null ? [] : <Figure key={label} label={label} value={value} />));

  return (
    <HeroCard tone={tone}>
      <Row gap="gap">
        <IconTile name={icon} tone={tone} size={56} />
        <Column grow gap="none">
          <Text variant="label" tone="muted" selectable>
            {claim.claimNumber}
          </Text>
          <Text variant="display" role="heading" aria-level={2}>
            {t.claims.statuses[claim.status]}
          </Text>
        </Column>
      </Row>
      {denial ? (
        <Column gap="none">
          <Text variant="caption">{words.reason}</Text>
          <Text selectable>{denial.note}</Text>
        </Column>
      ) : (
        <Text tone="muted">{t.claims.next[claim.status]}</Text>
      )}
      {figures.length > 0 && (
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
