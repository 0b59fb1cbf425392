import {
  type Asset,
  ASSET_TRAITS,
  benefitBalances,
  type Contract,
  type ContractStanding,
  type Day,
  outdatedContractOdometer,
} from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { leftText, reasonText, shownLimits } from '@/lib/contract-text';
import type { Format } from '@/lib/format';

import { LimitBars } from '@/components/limits/LimitBars';
import { MissingReadings } from '@/components/limits/MissingReadings';
import { OutdatedOdometerNotice } from '@/components/limits/OutdatedOdometer';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { numberLine } from './ContractCard';
import { ContractChip } from './ContractChip';
import { contractIcon, standingTone } from './status-styles';

/** A maintenance plan is bought by the visit, and its first counted benefit is its main one. */
function visitsLeft(contract: Contract, today: Day) {
  if (contract.product?.kind !== 'prepaid_maintenance') return undefined;
  return benefitBalances(contract, today)
    .flatMap(({ caps }) => caps)
    .find(({ unit, per }) => unit === 'visits' && per !== 'claim');
}

function headline(contract: Contract, standing: ContractStanding, today: Day, format: Format): string {
  const words = t.contracts.headline;
  const { reason } = standing;
  if (reason.kind === 'waiting') return words.waiting;
  if (reason.kind === 'pending' || reason.kind === 'not_started') return words.pending;
  if (reason.kind !== 'running') return words.ended;
  const visits = visitsLeft(contract, today);
  return visits ? words.left(t.products.benefits.visits(visits.left)) : leftText(contract, standing, format);
}

interface Props {
  contract: Contract;
  asset: Asset;
  standing: ContractStanding;
}

export function ContractHero({ contract, asset, standing }: Props) {
  const format = useFormat();
  const today = useToday();
  const tone = standingTone(standing);
  const outdated = outdatedContractOdometer(asset, standing, today);
  const glow = standing.endingSoon || outdated?.probablyPassed ? 'warning' : tone === 'good' ? 'accent' : tone;
  const answer = outdated?.probablyPassed ? t.limits.outdated.headline : headline(contract, standing, today, format);
  const limits = shownLimits(contract, standing.limits).filter(
    ({ kind }) => kind !== 'distance' || ASSET_TRAITS[asset.type].hasOdometer,
  );
  return (
    <HeroCard tone={glow} style={styles.card}>
      <ListRow
        icon={contractIcon(contract)}
        title={contract.productName}
        subtitle={numberLine(contract)}
        trailing={<ContractChip standing={standing} outdated={outdated} />}
      />
      <Column gap="none">
        <Text variant="display">{answer}</Text>
        <Text tone={glow === 'accent' || glow === 'neutral' ? 'muted' : glow}>
          {reasonText(contract, standing, format)}
        </Text>
      </Column>
      {outdated && <OutdatedOdometerNotice outdated={outdated} assetId={asset.id} />}
      {standing.status !== 'cancelled' && standing.reason.kind !== 'ended_early' && (
        <>
          <LimitBars
            limits={limits}
            tone={glow}
            captions={({ name, left, ends, progress }) => [
              standing.status === 'expired' || today < contract.startDate || outdated?.probablyPassed || left === answer
                ? name
                : left,
              outdated ? ends : progress,
            ]}
          />
          <MissingReadings assetId={asset.id} limits={limits} />
        </>
      )}
    </HeroCard>
  );
}

// The first row brings padding of its own.
const styles = StyleSheet.create({ card: { paddingTop: 10 } });
