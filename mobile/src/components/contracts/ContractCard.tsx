import { type Asset, type Contract, outdatedContractOdometer } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useContractStanding } from '@/hooks/useContracts';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { leftText, reasonText } from '@/lib/contract-text';

import { OutdatedOdometerLine } from '@/components/limits/OutdatedOdometer';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { ContractChip } from './ContractChip';
import { contractIcon, standingTone } from './status-styles';

export const openContract = ({ id }: Contract) => router.push(`/contracts/${id}`);

/** "VSC-1042", or "VSC-1042 · Sample" in the sandbox. */
export const numberLine = ({ contractNumber, sample }: Contract): string =>
  sample ? `${contractNumber} · ${t.contracts.sample}` : contractNumber;

export function ContractCard({ contract, asset }: { contract: Contract; asset: Asset }) {
  const format = useFormat();
  const standing = useContractStanding(contract, asset);
  const outdated = outdatedContractOdometer(asset, standing, useToday());
  const tone = standingTone(standing);
  const omitsEndDate = ['running', 'past_end_date', 'cancelled', 'ended_early'].includes(standing.reason.kind);
  return (
    <ListCard
      icon={contractIcon(contract)}
      tone={tone === 'good' || tone === 'warning' ? 'accent' : 'neutral'}
      title={contract.productName}
      subtitle={numberLine(contract)}
      trailing={<ContractChip standing={standing} outdated={outdated} />}
      onPress={() => openContract(contract)}
    >
      <Row between wrap gap="xs">
        <Text variant="label" tone={tone === 'warning' ? tone : 'muted'} style={styles.reason}>
          {reasonText(contract, standing, format)}
        </Text>
        {standing.endingSoon && !outdated?.probablyPassed && (
          <Chip tone="warning" icon="time" label={leftText(contract, standing, format)} />
        )}
        {!omitsEndDate && <Text variant="caption">{t.contracts.endDate(format.day(contract.endDate))}</Text>}
      </Row>
      {outdated && <OutdatedOdometerLine outdated={outdated} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ reason: { flexShrink: 1 } });
