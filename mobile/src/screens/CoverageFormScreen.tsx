import type { Asset } from '@warranty-garage/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Unavailable } from '@/components/shell/Unavailable';
import { FallBack } from '@/components/shell/FallBack';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { CoverageForm } from '@/components/warranty/CoverageForm';
import { useAssetName } from '@/hooks/useAssetName';
import { useGarageRefetched } from '@/hooks/useGarageRefetched';
import { t } from '@/i18n';

function CoverageOf({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const { coverageId } = useLocalSearchParams<{ coverageId?: string }>();
  // Read once, so that the form doesn't turn into a dead end while it closes after a removal.
  const [coverage] = useState(() => asset.coverages.find(({ id }) => id === coverageId));
  const [isRemoved, setRemoved] = useState(false);

  useGarageRefetched((before, after) => {
    const isIn = (garage: Asset[]) =>
      garage.find(({ id }) => id === asset.id)?.coverages.some(({ id }) => id === coverageId);
    if (!isIn(before) || isIn(after) !== false) return;
    showToast(t.common.coverageRemoved, 'accent');
    setRemoved(true);
  });

  if (isRemoved) return <FallBack to="/warranty" />;
  if (coverage || coverageId === undefined) return <CoverageForm asset={asset} coverage={coverage} />;
  return (
    <Screen eyebrow={nameOf(asset)} title={t.warranty.form.editTitle} back="/warranty">
      <Unavailable {...t.warranty.form.gone} />
    </Screen>
  );
}

export const CoverageFormScreen = () => <RouteAsset>{(asset) => <CoverageOf asset={asset} />}</RouteAsset>;
