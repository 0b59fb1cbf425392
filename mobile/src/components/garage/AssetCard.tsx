import { memo } from 'react';

import { space } from '@/constants/theme';
import { useOpenAsset } from '@/hooks/useOpenAsset';

import { Card, HeroCard } from '@/components/ui/Card';
import { AssetSummary, type AssetSummaryProps } from './AssetSummary';

export const AssetCard = memo(function AssetCard(props: AssetSummaryProps) {
  const openAsset = useOpenAsset();
  const Frame = props.active ? HeroCard : Card;
  return (
    <Frame testID="asset-card" style={{ padding: space.md }} onPress={() => openAsset(props.asset.id)}>
      <AssetSummary {...props} />
    </Frame>
  );
});
