import { type Asset, leadingCoverage, rateCoverages } from '@warranty-garage/domain';
import { drivingPace } from '@warranty-garage/domain/warranty/forecast';
import { router } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';

import { CoverageSections } from '@/components/coverage/CoverageSections';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { ListCard } from '@/components/ui/ListCard';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { openCoverageForm } from '@/components/warranty/coverage-route';
import { CoverageCard } from '@/components/warranty/CoverageCard';
import { Forecast } from '@/components/warranty/Forecast';
import { InServiceCard } from '@/components/warranty/InServiceCard';
import { NoCoverages } from '@/components/warranty/NoCoverages';
import { RevisitTerms } from '@/components/warranty/RevisitTerms';
import { TermsQuestion } from '@/components/warranty/TermsQuestion';
import { WarrantyHero } from '@/components/warranty/WarrantyHero';
import { useAssets } from '@/hooks/useAssets';
import { useToday } from '@/hooks/useClock';
import { useRefresh } from '@/hooks/useRefresh';
import { useOdometerHistory, useTypicalTerms } from '@/hooks/useWarranty';
import { t } from '@/i18n';

function Warranty({ asset }: { asset: Asset }) {
  const today = useToday();
  const terms = useTypicalTerms(asset.id);
  const history = useOdometerHistory(asset);
  const onRefresh = useRefresh(useAssets(), terms, history);
  // The chart lies below the screen's first view, so it is drawn after it.
  const isWhole = useDeferredValue(true, false);

  const typical = terms.data;
  const coverages = rateCoverages(asset, today);
  const leading = leadingCoverage(asset, today);
  const pace = useMemo(
    () => drivingPace(history.points, asset.inServiceDate, today),
    [history.points, asset.inServiceDate, today],
  );
  const add = {
    label: t.warranty.addShort,
    'aria-label': t.warranty.add,
    icon: 'add',
    onPress: () => openCoverageForm(asset.id),
  } as const;

  return (
    <ScrollBody onRefresh={onRefresh}>
      <CoverageSections current="warranty" />
      {leading ? (
        <>
          <WarrantyHero asset={asset} coverage={leading} pace={pace} />
          <InServiceCard asset={asset} />
          {typical?.applied && leading.status !== 'unknown' && <TermsQuestion assetId={asset.id} typical={typical} />}
          <Section title={t.warranty.section} action={add}>
            {coverages.some(({ source }) => source === 'decoded') && (
              <Text variant="caption">{t.warranty.typicalNote}</Text>
            )}
            {typical && <RevisitTerms assetId={asset.id} typical={typical} />}
            {coverages.map((coverage) => (
              <CoverageCard
                key={coverage.id}
                asset={asset}
                coverage={coverage}
                note={
                  coverage.source === 'decoded' ? typical?.terms.find(({ kind }) => kind === coverage.kind)?.note : null
                }
              />
            ))}
          </Section>
          {isWhole && <Forecast asset={asset} coverages={coverages} history={history.points} pace={pace} />}
        </>
      ) : terms.isLoading ? (
        <LoadingState />
      ) : (
        <NoCoverages asset={asset} typical={typical} />
      )}
      <ListCard icon="timeline" {...t.warranty.timelineLink} onPress={() => router.push('/timeline')} />
    </ScrollBody>
  );
}

export const WarrantyScreen = () => (
  <AssetScreen title={t.common.tabs.coverage}>{(asset) => <Warranty asset={asset} />}</AssetScreen>
);
