import { type Asset, benefitBalances, type Contract, type ContractStanding, type Day } from '@warranty-garage/domain';

import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { reasonText, showsMileage } from '@/lib/contract-text';
import { spanOfDays } from '@/lib/coverage-words';
import type { Format } from '@/lib/format';

import { HeroCard } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { ContractBars } from './ContractBars';
import { numberLine } from './ContractCard';
import { ContractChip } from './ContractChip';
import { contractIcon, standingTone } from './looks';

/** A maintenance plan is bought by the visit, and its first counted benefit is its main one. */
function visitsLeft(contract: Contract, today: Day) {
  if (contract.product?.kind !== 'prepaid_maintenance') return undefined;
  return benefitBalances(contract, today)
    .flatMap(({ name, caps }) => caps.map((cap) => ({ ...cap, name })))
    .find(({ unit, per }) => unit === 'visits' && per !== 'claim');
}

function headline(contract: Contract, standing: ContractStanding, today: Day, format: Format): string {
  const words = t.contracts.headline;
  const { reason, daysLeft, kmLeft, nearer } = standing;
  if (reason.kind === 'waiting') return words.waiting;
  if (reason.kind === 'pending' || reason.kind === 'not_started') return words.pending;
  if (reason.kind !== 'running') return words.ended;
  const visits = visitsLeft(contract, today);
  if (visits) return words.left(t.products.benefits.visits(visits.left));
  if (daysLeft === 0) return words.lastDay;
  const byDistance = nearer === 'distance' && kmLeft !== null && showsMileage(contract);
  return words.left(byDistance ? format.distance(kmLeft) : spanOfDays(daysLeft));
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
  const glow = tone === 'good' ? 'accent' : tone;
  return (
    <HeroCard tone={glow} style={{ paddingTop: 10 }}>
      <ListRow
        icon={contractIcon(contract)}
        title={contract.productName}
        subtitle={numberLine(contract)}
        trailing={<ContractChip standing={standing} />}
      />
      <Column gap="none">
        <Text variant="display">{headline(contract, standing, today, format)}</Text>
        <Text tone={glow === 'accent' || glow === 'neutral' ? 'muted' : glow}>
          {reasonText(contract, standing, format)}
        </Text>
      </Column>
      {standing.status !== 'cancelled' && standing.reason.kind !== 'ended_early' && (
        <ContractBars contract={contract} asset={asset} standing={standing} tone={glow} />
      )}
    </HeroCard>
  );
}
