import { type Asset, leadingCoverage } from '@warranty-garage/domain';

import { Chip } from '@/components/ui/Chip';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { coverageName } from '@/lib/coverage-text';

import { STATUS_STYLES } from './status-styles';

export function WarrantyBadge({ asset }: { asset: Asset }) {
  const coverage = leadingCoverage(asset, useToday());
  if (!coverage) return <Chip label={t.warranty.badge.none} />;
  return <Chip label={t.warranty.badge[coverage.status](coverageName(coverage))} {...STATUS_STYLES[coverage.status]} />;
}
