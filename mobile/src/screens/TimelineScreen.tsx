import { type Asset, type Contract, firstOutdated, type OdometerPoint } from '@warranty-garage/domain';
import { coverSpans, periodsFrom, repairPeriods } from '@warranty-garage/domain/warranty/timeline';
import { router } from 'expo-router';

import { OutdatedOdometerNotice } from '@/components/limits/OutdatedOdometer';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { PeriodList } from '@/components/timeline/PeriodList';
import { TimelineChart } from '@/components/timeline/TimelineChart';
import { TimelineHero } from '@/components/timeline/TimelineHero';
import { spanName } from '@/components/timeline/words';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { EmptyState, QueryState } from '@/components/ui/States';
import { useAssets } from '@/hooks/useAssets';
import { useToday } from '@/hooks/useClock';
import { useContracts } from '@/hooks/useContracts';
import { useRefresh } from '@/hooks/useRefresh';
import { useOdometerHistory } from '@/hooks/useWarranty';
import { t } from '@/i18n';

const toWarranty = () => router.dismissTo('/warranty');

function Timeline({ asset, contracts, history }: { asset: Asset; contracts: Contract[]; history: OdometerPoint[] }) {
  const today = useToday();
  const spans = coverSpans(asset, contracts, history, today);
  const periods = repairPeriods(spans);
  const ahead = periodsFrom(periods, today);
  const outdated = firstOutdated(
    asset,
    spans.filter(({ end }) => end > today),
    today,
  );
  const outdatedNotice = outdated && (
    <OutdatedOdometerNotice outdated={outdated} name={spanName(outdated.cover)} assetId={asset.id} />
  );
  const { needsDate, needsTerms, empty } = t.timeline;
  const lacksTerms = asset.coverages.length === 0;
  const uncounted = spans.filter(({ contract, end }) => contract?.product === null && end > today).map(spanName);

  // With the factory's cover missing, any word on gaps could be wrong.
  if (asset.inServiceDate === null && asset.coverages.length > 0) {
    return (
      <>
        <Notice message={needsDate.message} action={{ label: needsDate.action, onPress: toWarranty }} />
        {outdatedNotice}
        {spans.length > 0 && <TimelineChart spans={spans} periods={[]} today={today} />}
      </>
    );
  }
  if (spans.length === 0) {
    return (
      <EmptyState
        icon="timeline"
        title={empty.title}
        message={empty.body}
        action={{ label: empty.action, onPress: toWarranty }}
      />
    );
  }
  return (
    <>
      {lacksTerms && <Notice message={needsTerms.message} action={{ label: needsTerms.action, onPress: toWarranty }} />}
      {!(lacksTerms && ahead[0]?.kind === 'gap') && <TimelineHero spans={spans} ahead={ahead} />}
      {uncounted.length > 0 && <Notice tone="neutral" message={t.timeline.uncounted(uncounted)} />}
      {outdatedNotice}
      <TimelineChart spans={spans} periods={periods} today={today} />
      <PeriodList spans={spans} ahead={ahead} />
    </>
  );
}

function AssetTimeline({ asset }: { asset: Asset }) {
  const contracts = useContracts(asset.id);
  const history = useOdometerHistory(asset);
  return (
    <ScrollBody onRefresh={useRefresh(useAssets(), contracts, history)}>
      <QueryState query={contracts}>
        {(list) => <Timeline asset={asset} contracts={list} history={history.points} />}
      </QueryState>
    </ScrollBody>
  );
}

export const TimelineScreen = () => (
  <AssetScreen title={t.timeline.title} back="/warranty">
    {(asset) => <AssetTimeline asset={asset} />}
  </AssetScreen>
);
