import type { CoverageKind, CoverageStatus } from '@warranty-garage/domain';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

export const STATUS_STYLES: Record<CoverageStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'good', icon: 'warranty' },
  expiring: { tone: 'warning', icon: 'time' },
  expired: { tone: 'neutral', icon: 'denied' },
  unknown: { tone: 'accent', icon: 'unknown' },
};

export const KIND_ICONS: Record<CoverageKind, IconName> = {
  basic: 'warranty',
  powertrain: 'powertrain',
  ev_battery: 'battery',
  corrosion: 'corrosion',
  other: 'shield',
};
