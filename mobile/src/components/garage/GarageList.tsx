import type { Asset } from '@warranty-garage/domain';
import { memo } from 'react';

import { activeAmong } from '@/hooks/useActiveAsset';
import { useAttention } from '@/hooks/useAttention';
import { useGarageView } from '@/hooks/useGarageView';
import { suffixesOf } from '@/lib/asset-text';

import { ListBody } from '@/components/ui/ListBody';
import { AssetCard } from './AssetCard';
import { AttentionList } from './AttentionList';
import { GarageControls } from './GarageControls';
import { NoMatch } from './NoMatch';
import { OrphanedQueueItems } from './OrphanedQueueItems';

interface Props {
  assets: Asset[];
  recentIds: string[];
  onRefresh: () => Promise<unknown>;
}

export const GarageList = memo(function GarageList({ assets, recentIds, onRefresh }: Props) {
  const activeId = activeAmong(assets, recentIds)?.id;
  const attention = useAttention(assets);
  const view = useGarageView(assets, attention, recentIds);
  const suffixes = suffixesOf(assets).description;
  return (
    <ListBody
      data={view.shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AssetCard asset={item} suffix={suffixes.get(item.id)} active={item.id === activeId} />}
      ListEmptyComponent={NoMatch}
      onRefresh={onRefresh}
      header={
        <>
          <OrphanedQueueItems assets={assets} />
          <AttentionList items={attention} assets={assets} />
          <GarageControls view={view} total={assets.length} />
        </>
      }
    />
  );
});
