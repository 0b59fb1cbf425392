import { type Asset, leadingCoverage, limitsUsed } from '@warranty-garage/domain';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { amountsLeft, coverageName } from '@/lib/coverage-text';

import { urgencyTone } from './status-styles';

/** One bar for the limit that the leading coverage is nearest to. Nothing when no coverage is running. */
export function NearestLimit({ asset }: { asset: Asset }) {
  const format = useFormat();
  const coverage = leadingCoverage(asset, useToday());
  if (coverage?.status !== 'active' && coverage?.status !== 'expiring') return null;
  const used = limitsUsed(coverage, asset.inServiceDate);
  const name = coverageName(coverage);
  const [nearest = ''] = amountsLeft(coverage, used, format);
  return (
    <ProgressBar
      value={used[used.nearer] ?? 0}
      label={used.nearer === 'time' ? t.warranty.timeUsed(name) : t.warranty.distanceUsed(name)}
      tone={urgencyTone(coverage.status)}
      start={t.warranty.coverageNamed(name)}
      end={t.warranty.left(nearest)}
    />
  );
}
