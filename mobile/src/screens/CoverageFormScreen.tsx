import type { Asset } from '@warranty-garage/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { Screen } from '@/components/ui/Screen';
import { CoverageForm } from '@/components/warranty/CoverageForm';
import { t } from '@/i18n';

function CoverageOf({ asset }: { asset: Asset }) {
  const { coverageId } = useLocalSearchParams<{ coverageId?: string }>();
  // Read once, so that the form doesn't turn into a dead end while it closes after a removal.
  const [coverage] = useState(() => asset.coverages.find(({ id }) => id === coverageId));
  if (coverage || coverageId === undefined) return <CoverageForm asset={asset} coverage={coverage} />;
  return (
    <Screen eyebrow={asset.nickname} title={t.warranty.form.editTitle} back="/warranty">
      <DeadEnd {...t.warranty.form.gone} />
    </Screen>
  );
}

export const CoverageFormScreen = () => <RouteAsset>{(asset) => <CoverageOf asset={asset} />}</RouteAsset>;
