import {
  type Asset,
  ASSET_TRAITS,
  type Contract,
  localDay,
  outdatedContractOdometer,
  timeOf,
} from '@warranty-garage/domain';
import { useState } from 'react';

import { useToday } from '@/hooks/useClock';
import { useAuthorizationPhone, useContractStanding } from '@/hooks/useContracts';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { describeAsset } from '@/lib/asset-text';
import { deductibleText, isWaivedAtSeller, reasonText } from '@/lib/contract-text';
import type { Format } from '@/lib/format';
import { shareText } from '@/services/device/share-text';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ContractChip } from './ContractChip';

const words = t.contracts.shopCard;

/** With its date, since the shop may be reading it weeks later. */
function odometerText({ reading, type }: Asset, format: Format): string | null {
  const at = reading && timeOf(reading, 'odometer');
  if (!at || reading.odometerKm === null) return ASSET_TRAITS[type].hasOdometer ? t.common.unknown : null;
  return words.odometerOn(format.distance(reading.odometerKm), format.day(localDay(new Date(at))));
}

/** What a repair shop asks for, large enough to read across a counter. */
export function ShopCard({ contract, asset, onClose }: { contract: Contract; asset: Asset; onClose: () => void }) {
  const format = useFormat();
  const standing = useContractStanding(contract, asset);
  const outdated = outdatedContractOdometer(asset, standing, useToday());
  const phone = useAuthorizationPhone(contract);
  const [copied, setCopied] = useState(false);

  const name = contract.sample ? `${contract.productName} (${t.contracts.sample})` : contract.productName;
  const deductible = deductibleText(contract, format);
  const waived = isWaivedAtSeller(contract);
  const facts = [
    { label: t.contracts.terms.number, value: contract.contractNumber, large: true },
    { label: words.phone, value: phone, large: true },
    { label: words.vin, value: asset.vin },
    { label: words.hullNumber, value: asset.hullNumber },
    { label: words.odometer, value: odometerText(asset, format) },
    { label: t.contracts.deductible.label, value: waived ? words.waivedAt(deductible) : deductible },
    {
      label: standing.reason.kind === 'running' ? t.contracts.status.active : words.status,
      value: reasonText(contract, standing, format),
    },
  ].filter(({ value }) => value !== null);

  async function share() {
    const lines = [
      name,
      describeAsset(asset),
      ...facts.map(({ label, value }) => `${label}: ${value}`),
      words.callFirst,
    ];
    setCopied((await shareText(words.title, lines.join('\n'))) === 'copied');
  }

  return (
    <Sheet visible title={words.title} onClose={onClose}>
      <HeroCard>
        <Row align="flex-start">
          <Column grow gap="none">
            <Text variant="strong">{name}</Text>
            <Text variant="caption">{describeAsset(asset)}</Text>
          </Column>
          <ContractChip standing={standing} outdated={outdated} />
        </Row>
        {facts.map(({ label, value, large }) => (
          <Column key={label} gap="none">
            <Text variant="caption">{label}</Text>
            <Text selectable variant={large ? 'title' : 'strong'}>
              {value}
            </Text>
          </Column>
        ))}
      </HeroCard>
      <Text variant="label" tone="muted" center>
        {words.callFirst}
      </Text>
      <Button icon={copied ? 'check' : 'share'} label={copied ? words.copied : words.share} onPress={share} />
    </Sheet>
  );
}
