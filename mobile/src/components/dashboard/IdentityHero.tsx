import type { Asset } from '@warranty-garage/domain';

import { AssetAvatar } from '@/components/garage/AssetAvatar';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { NearestLimit } from '@/components/warranty/NearestLimit';

/** The hero of an asset with no odometer. */
export function IdentityHero({ asset }: { asset: Asset }) {
  const identifier = asset.hullNumber ?? asset.vin;
  return (
    <HeroCard>
      <Row gap="md">
        <AssetAvatar asset={asset} size={64} />
        <Column grow gap="none">
          <Text variant="label" tone="muted">{`${asset.year} ${asset.make}`}</Text>
          <Text variant="title">{asset.model}</Text>
          {identifier && (
            <Text variant="caption" selectable>
              {identifier}
            </Text>
          )}
        </Column>
      </Row>
      <NearestLimit asset={asset} />
    </HeroCard>
  );
}
