import { type Asset, ASSET_TRAITS } from '@warranty-garage/domain';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { describeAsset } from '@/lib/asset-text';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WarrantyBadge } from '@/components/warranty/WarrantyBadge';
import { AssetAvatar } from './AssetAvatar';

export interface AssetSummaryProps {
  asset: Asset;
  /** What tells it from a twin, such as the end of its VIN. */
  suffix?: string;
  active: boolean;
}

/** An asset as the Garage and the switcher both list it. */
export function AssetSummary({ asset, suffix, active }: AssetSummaryProps) {
  const format = useFormat();
  const odometerKm = ASSET_TRAITS[asset.type].hasOdometer ? (asset.reading?.odometerKm ?? null) : null;
  return (
    <Row gap="gap" align="flex-start">
      <AssetAvatar asset={asset} size={48} />
      <Column grow>
        <Row align="flex-start">
          <Column grow gap="none">
            <Text variant="heading">{asset.nickname}</Text>
            <Text variant="caption">{describeAsset(asset, suffix)}</Text>
          </Column>
          {active && (
            <Row role="img" aria-label={t.garage.active}>
              <Icon name="good" tone="accent" size={22} filled />
            </Row>
          )}
        </Row>
        <Row between wrap>
          <WarrantyBadge asset={asset} />
          {odometerKm !== null && <Text variant="label">{format.distance(odometerKm)}</Text>}
        </Row>
      </Column>
    </Row>
  );
}
