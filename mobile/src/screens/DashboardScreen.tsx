import { type Asset, ASSET_TRAITS } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { useDeferredValue, useRef } from 'react';

import { AssetLinks } from '@/components/dashboard/AssetLinks';
import { IdentityHero } from '@/components/dashboard/IdentityHero';
import { OdometerHero } from '@/components/dashboard/OdometerHero';
import { Shortcuts } from '@/components/dashboard/Shortcuts';
import { ConnectInvite } from '@/components/readings/ConnectInvite';
import { LinkNotice } from '@/components/readings/LinkNotice';
import { LiveReadings } from '@/components/readings/LiveReadings';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLiveReading } from '@/hooks/useLiveReading';
import { t } from '@/i18n';

function Dashboard({ asset }: { asset: Asset }) {
  const live = useLiveReading(asset);
  const refreshShortcuts = useRef<() => Promise<unknown>>(null);
  const { reading } = asset;
  // A connected car's tiles fill the screen, so they are drawn first and what lies below them follows.
  const isWhole = useDeferredValue(true, !reading?.status);
  const { hasOdometer, connectable } = ASSET_TRAITS[asset.type];
  const openConnect = () => router.push(`/asset/${asset.id}/connect`);
  return (
    <ScrollBody onRefresh={() => Promise.all([live.refresh(), refreshShortcuts.current?.()])}>
      <LinkNotice reading={reading} onReconnect={openConnect} />
      {hasOdometer ? <OdometerHero asset={asset} /> : <IdentityHero asset={asset} />}
      {reading?.status ? (
        <LiveReadings reading={reading} fuel={asset.fuel} live={live} />
      ) : (
        connectable && <ConnectInvite onConnect={openConnect} />
      )}
      {isWhole && <Shortcuts asset={asset} refreshRef={refreshShortcuts} />}
      {isWhole && <AssetLinks asset={asset} onManage={openConnect} />}
    </ScrollBody>
  );
}

export const DashboardScreen = () => (
  <AssetScreen title={t.common.tabs.dashboard}>{(asset) => <Dashboard asset={asset} />}</AssetScreen>
);
