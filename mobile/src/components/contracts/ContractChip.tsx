import type { ContractStanding } from '@warranty-garage/domain';

import { t } from '@/i18n';

import { Chip } from '@/components/ui/Chip';
import { standingTone } from './status-styles';

export function ContractChip({ standing }: { standing: ContractStanding }) {
  const tone = standingTone(standing);
  return (
    <Chip label={t.contracts.status[standing.status]} tone={tone} icon={tone === 'warning' ? 'waiting' : undefined} />
  );
}
