import type { Contract, ContractStanding, ProductKind } from '@warranty-garage/domain';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

const KIND_ICONS: Record<ProductKind, IconName> = {
  service_contract: 'repair',
  gap: 'money',
  tire_and_wheel: 'tire',
  key: 'key',
  prepaid_maintenance: 'date',
  appearance: 'paint',
  dent: 'dent',
  windshield: 'windshield',
  theft: 'locked',
  roadside: 'roadside',
  other: 'product',
};

export const contractIcon = ({ product }: Contract): IconName => (product ? KIND_ICONS[product.kind] : 'contract');

export function standingTone({ status, reason }: ContractStanding): Tone {
  if (status === 'cancelled') return 'bad';
  if (status === 'expired') return 'neutral';
  return reason.kind === 'running' ? 'good' : 'warning';
}
