import type { ContractStanding } from '@warranty-garage/domain';

import { t } from '@/i18n';

import { Chip } from '../ui/Chip';
import { standingTone } from './looks';

export function ContractChip({ standing }: { standing: ContractStanding }) {
  return <Chip label={t.contracts.status[standing.status]} tone={standingTone(standing)} />;
}
