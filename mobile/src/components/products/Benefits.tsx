import { benefitBalances, type Contract } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { BenefitCaps } from './BenefitCaps';

export function Benefits({ contract, ended }: { contract: Contract; ended: boolean }) {
  const balances = benefitBalances(contract, useToday());
  if (balances.length === 0) return null;
  return (
    <Section title={t.products.benefits.title} icon="benefit">
      <RowsCard>
        {balances.map((benefit) => (
          <Column key={benefit.name} style={styles.row}>
            <Column gap="none">
              <Text variant={benefit.caps.length > 0 || benefit.description ? 'strong' : 'body'}>{benefit.name}</Text>
              {benefit.description ? <Text variant="caption">{benefit.description}</Text> : null}
            </Column>
            <BenefitCaps benefit={benefit} currency={contract.currency} ended={ended} />
          </Column>
        ))}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.gap } });
