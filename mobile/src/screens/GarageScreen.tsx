import { router } from 'expo-router';
import { useDeferredValue } from 'react';

import { AssetSwitcher } from '@/components/garage/AssetSwitcher';
import { GarageList } from '@/components/garage/GarageList';
import { OrphanedQueueItems } from '@/components/garage/OrphanedQueueItems';
import { ProfileButton } from '@/components/shell/ProfileButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { EmptyState, QueryState } from '@/components/ui/States';
import { useActiveAsset, useRecentAssetIds } from '@/hooks/useActiveAsset';
import { useAssets } from '@/hooks/useAssets';
import { useAllClaims } from '@/hooks/useClaims';
import { useAllContracts } from '@/hooks/useContracts';
import { useLiveGarage } from '@/hooks/useLiveReading';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

const add = { label: t.garage.add, icon: 'add', onPress: () => router.push('/asset/new') } as const;

export function GarageScreen() {
  const assets = useAssets();
  const active = useActiveAsset();
  // The list only marks the active asset, so a switch need not wait for it.
  const recentIds = useDeferredValue(useRecentAssetIds());
  const refresh = useRefresh(assets, useAllContracts(), useAllClaims());
  useLiveGarage();
  const title = t.common.tabs.garage;

  if (!assets.data || !active) {
    return (
      <Screen eyebrow={t.common.appName} title={title} actions={<ProfileButton />}>
        <ScrollBody onRefresh={refresh}>
          <QueryState query={assets}>
            {(none) => (
              <>
                <OrphanedQueueItems assets={none} />
                <EmptyState icon="vehicle" title={t.garage.empty.title} message={t.garage.empty.body} action={add} />
              </>
            )}
          </QueryState>
        </ScrollBody>
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton {...add} />
      <ProfileButton />
    </>
  );
  return (
    <Screen eyebrow={title} title={<AssetSwitcher active={active} />} actions={actions}>
      <GarageList assets={assets.data} recentIds={recentIds} onRefresh={refresh} />
    </Screen>
  );
}
