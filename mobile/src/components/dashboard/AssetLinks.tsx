import type { Asset } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { useDeployment } from '@/hooks/useMe';
import { t } from '@/i18n';
import { describeAsset } from '@/lib/asset-text';
import { serverUrl } from '@/services/api/address';

const words = t.readings;

export function AssetLinks({ asset, onManage }: { asset: Asset; onManage: () => void }) {
  const { id, connectionId } = asset;
  const simulated = useDeployment()?.sandbox;
  return (
    <RowsCard>
      {connectionId && simulated && (
        <ListRow
          icon="sandbox"
          tone="neutral"
          title={words.simulator.controls}
          subtitle={words.simulator.body}
          onPress={() => void openBrowserAsync(`${serverUrl}/simulator/cars/${connectionId}`)}
        />
      )}
      {asset.reading?.status && (
        <ListRow icon="connect" tone="neutral" title={words.connect.manage} onPress={onManage} />
      )}
      <ListRow
        icon="edit"
        tone="neutral"
        title={words.editAsset}
        subtitle={describeAsset(asset)}
        onPress={() => router.push(`/asset/${id}/edit`)}
      />
    </RowsCard>
  );
}
