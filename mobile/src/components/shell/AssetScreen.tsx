import type { Asset } from '@warranty-garage/domain';
import { router, useIsFocused } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';

import { useActiveAsset } from '@/hooks/useActiveAsset';
import { useAssets } from '@/hooks/useAssets';
import { useRecordAsset } from '@/hooks/useRecordAsset';
import { t } from '@/i18n';

import { AssetSwitcher } from '@/components/garage/AssetSwitcher';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { EmptyState, QueryState } from '@/components/ui/States';
import { FallBack } from './FallBack';
import { MissingAsset } from './MissingAsset';
import { ProfileButton } from './ProfileButton';

interface Props extends Pick<ScreenProps, 'back' | 'actions'> {
  title: string;
  /**
   * For a detail screen: the asset that its record belongs to, once known.
   * That asset becomes active, and a switch to another falls back to `back`.
   */
  recordOf?: string;
  children: (asset: Asset) => ReactNode;
}

function NoAsset() {
  const { title, body, action } = t.common.noAsset;
  const add = { label: action, icon: 'add', onPress: () => router.push('/asset/new') } as const;
  return (
    <ScrollBody>
      <QueryState query={useAssets()}>
        {() => <EmptyState icon="vehicle" title={title} message={body} action={add} />}
      </QueryState>
    </ScrollBody>
  );
}

/** A switch draws only the screen in view. The others draw the new asset when they next come into view. */
function useSeenWith(assetId: string | undefined): boolean {
  const [seenId, setSeenId] = useState<string>();
  if (useIsFocused() && seenId !== assetId) setSeenId(assetId);
  return seenId === assetId;
}

/** A tab's page about the active asset. Its content remounts on a switch, so no state carries over. */
export function AssetScreen({ title, back, actions, recordOf, children }: Props) {
  const asset = useActiveAsset();
  const isSeen = useSeenWith(asset?.id);
  const record = useRecordAsset(recordOf);
  const isShown = record === 'shown' && isSeen;
  const buttons = (
    <>
      {asset && isShown && actions}
      {!back && <ProfileButton />}
    </>
  );
  return (
    <Screen
      eyebrow={asset && title}
      title={asset ? <AssetSwitcher active={asset} compact={!!back} /> : title}
      back={back}
      actions={buttons}
    >
      {asset ? isShown && <Fragment key={asset.id}>{children(asset)}</Fragment> : <NoAsset />}
      {asset && record === 'missing' && <MissingAsset />}
      {record === 'left' && <FallBack to={back ?? '/'} />}
    </Screen>
  );
}
