import type { Asset } from '@warranty-garage/domain';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';

import { useAssets } from '@/hooks/useAssets';
import { t } from '@/i18n';

import { Screen } from '@/components/ui/Screen';
import { FallBack } from './FallBack';
import { MissingAsset } from './MissingAsset';

/** Gives a screen under `/asset/[id]` the asset in its address, and closes the screen if that asset is deleted. */
export function RouteAsset({ children }: { children: (asset: Asset) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const asset = useAssets().data?.find((candidate) => candidate.id === id);
  const [shownId, setShownId] = useState<string>();
  if (asset && shownId !== id) setShownId(id);

  if (asset) return <Fragment key={id}>{children(asset)}</Fragment>;
  if (shownId === id) return <FallBack to="/" />;
  return (
    <Screen title={t.common.tabs.garage} back="/">
      <MissingAsset />
    </Screen>
  );
}
