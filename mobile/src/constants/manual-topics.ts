import type { Asset } from '@warranty-garage/domain';

import type { IconName } from './icons';

export const TOPIC_ICONS = {
  flatTire: 'tire',
  jumpStart: 'charging',
  warningLights: 'warning',
  fuses: 'fuse',
  towing: 'roadside',
  tirePressure: 'odometer',
  battery: 'battery',
  storage: 'garage',
  maintenance: 'repair',
  troubleshooting: 'unknown',
} satisfies Record<string, IconName>;

type Topic = keyof typeof TOPIC_ICONS;

const ROADSIDE: Topic[] = ['flatTire', 'jumpStart', 'warningLights', 'fuses', 'towing', 'tirePressure'];

export const MANUAL_TOPICS: Record<Asset['type'], Topic[]> = {
  vehicle: ROADSIDE,
  motorcycle: ROADSIDE,
  rv: ROADSIDE,
  boat: ['battery', 'warningLights', 'fuses', 'towing', 'storage', 'maintenance'],
  other: ['troubleshooting', 'maintenance', 'battery', 'storage'],
};
