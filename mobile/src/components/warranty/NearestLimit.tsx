import { type Asset, firstOutdated, leadingCoverage, nearestFirst, rateCoverages } from '@warranty-garage/domain';

import { LimitBars } from '@/components/limits/LimitBars';
import { OutdatedOdometerNotice } from '@/components/limits/OutdatedOdometer';
import { useToday } from '@/hooks/useClock';
import { coverageName, coverageTitle } from '@/lib/coverage-text';

/** The leading coverage's nearest limit, or a limit that has probably passed. Nothing when no coverage is running. */
export function NearestLimit({ asset }: { asset: Asset }) {
  const today = useToday();
  const outdated = firstOutdated(asset, rateCoverages(asset, today), today);
  if (outdated?.probablyPassed)
    return <OutdatedOdometerNotice outdated={outdated} name={coverageTitle(outdated.cover)} />;

  const coverage = leadingCoverage(asset, today);
  if (coverage?.status !== 'active' && coverage?.status !== 'expiring') return null;
  return (
    <LimitBars
      limits={nearestFirst(coverage.limits).slice(0, 1)}
      name={coverageName(coverage)}
      captions={({ left }) => [coverageTitle(coverage), left]}
    />
  );
}
