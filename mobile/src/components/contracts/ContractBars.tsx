import { type Asset, ASSET_TRAITS, type Contract, type ContractStanding } from '@warranty-garage/domain';
import { router } from 'expo-router';

import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { showsMileage } from '@/lib/contract-text';
import { spanOfDays } from '@/lib/coverage-text';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

interface Props {
  contract: Contract;
  asset: Asset;
  standing: ContractStanding;
  tone: Tone;
  /** What the card already says in large type. */
  headline: string;
}

/** What is left, where that is news; otherwise just the bar's name. */
function caption({ standing, headline }: Props, amount: string, name: string): string {
  const left = t.contracts.headline.left(amount);
  return standing.status === 'expired' || left === headline ? name : left;
}

function DistanceBar(props: Props) {
  const { contract, asset, standing, tone } = props;
  const { kmLeft, distanceUsed } = standing;
  const format = useFormat();
  const words = t.contracts.bars;
  if (contract.maxOdometerKm === null || !showsMileage(contract) || !ASSET_TRAITS[asset.type].hasOdometer) return null;
  const limit = format.distance(contract.maxOdometerKm);
  if (kmLeft === null || distanceUsed === null) {
    const enterOdometer = () => router.push(`/asset/${asset.id}/odometer`);
    return (
      <Row between wrap>
        <Text variant="caption">{words.distanceUnknown(limit)}</Text>
        <Button compact variant="secondary" label={words.enterOdometer} onPress={enterOdometer} />
      </Row>
    );
  }
  const now = words.driven(format.distance(contract.maxOdometerKm - kmLeft));
  const left = caption(props, format.distance(kmLeft), words.distanceName);
  return <ProgressBar label={words.distance} value={distanceUsed} tone={tone} start={left} end={now} />;
}

/** How much of a contract's time and distance is gone. */
export function ContractBars(props: Props) {
  const { contract, standing, tone } = props;
  const format = useFormat();
  const words = t.contracts.bars;
  const left = caption(props, spanOfDays(standing.daysLeft), words.timeName);
  const span = words.span(format.month(contract.startDate), format.month(contract.endDate));
  return (
    <>
      <ProgressBar label={words.time} value={standing.timeUsed} tone={tone} start={left} end={span} />
      <DistanceBar {...props} />
    </>
  );
}
