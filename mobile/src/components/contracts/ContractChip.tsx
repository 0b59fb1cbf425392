import type { ContractStanding, OutdatedOdometer } from '@warranty-garage/domain';

import { t } from '@/i18n';

import { CheckOdometerChip } from '@/components/limits/OutdatedOdometer';
import { Chip } from '@/components/ui/Chip';
import { standingTone } from './status-styles';

export function ContractChip({
  standing,
  outdated,
}: {
  standing: ContractStanding;
  outdated?: OutdatedOdometer | null;
}) {
  if (outdated?.probablyPassed) return <CheckOdometerChip />;
  const tone = standingTone(standing);
  return (
    <Chip label={t.contracts.status[standing.status]} tone={tone} icon={tone === 'warning' ? 'waiting' : undefined} />
  );
}
