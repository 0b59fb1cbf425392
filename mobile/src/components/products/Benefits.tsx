import { type BenefitBalance, benefitBalances, type Contract } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { ownDeductibleLine } from '@/lib/benefit-text';

import { BenefitCaps } from './BenefitCaps';

const words = t.products.benefits;

/** A product may cap a dozen systems. Those that no claim has used are folded away. */
const isUnusedSystem = ({ isSystem, caps }: BenefitBalance) => isSystem && caps.every(({ used }) => used === 0);

export function Benefits({ contract, ended }: { contract: Contract; ended: boolean }) {
  const format = useFormat();
  const balances = benefitBalances(contract, useToday());
  if (balances.length === 0) return null;
  const folded = balances.filter(isUnusedSystem);

  const row = (benefit: BenefitBalance) => (
    <Column key={benefit.name} style={styles.row}>
      <Column gap="none">
        <Text variant={benefit.caps.length > 0 || benefit.description ? 'strong' : 'body'}>{benefit.name}</Text>
        {benefit.description ? <Text variant="caption">{benefit.description}</Text> : null}
        {benefit.deductible !== undefined && (
          <Text variant="caption">{ownDeductibleLine(benefit.deductible, contract.currency, format)}</Text>
        )}
      </Column>
      <BenefitCaps benefit={benefit} currency={contract.currency} ended={ended} />
    </Column>
  );

  return (
    <Section title={words.title} icon="benefit">
      <RowsCard>
        {balances.filter((benefit) => !isUnusedSystem(benefit)).map(row)}
        {folded.length > 0 && (
          <Disclosure title={words.systemLimits} note={words.systems(folded.length)}>
            {folded.map(row)}
          </Disclosure>
        )}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.gap } });
