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
  const label = t.contracts.status[standing.reason.kind === 'not_started' ? 'notStarted' : standing.status];
  return <Chip label={label} tone={tone} icon={tone === 'warning' ? 'waiting' : undefined} />;
}
