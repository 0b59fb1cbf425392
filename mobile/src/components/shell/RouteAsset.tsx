import type { Asset } from '@warranty-garage/domain';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { useAssets } from '@/hooks/useAssets';
import { t } from '@/i18n';

import { Screen } from '@/components/ui/Screen';
import { LoadingState, QueryState } from '@/components/ui/States';
import { DeadEnd } from './DeadEnd';

/** Gives a screen under `/asset/[id]` the asset in its address, whichever one is active. */
export function RouteAsset({ children }: { children: (asset: Asset) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const assets = useAssets();
  const asset = assets.data?.find((candidate) => candidate.id === id);
  if (asset) return <Fragment key={id}>{children(asset)}</Fragment>;
  return (
    <Screen title={t.common.tabs.garage} back="/">
      <QueryState query={assets}>
        {() => (assets.isFetching ? <LoadingState /> : <DeadEnd {...t.common.assetGone} />)}
      </QueryState>
    </Screen>
  );
}
