import type { LimitKind } from '@warranty-garage/domain';

import { plural } from '@/i18n/plural';

interface LimitWords {
  name: string;
  used: string;
  unknown: string;
  ends: (end: string) => string;
  ended: (end: string) => string;
}

export const limits = {
  kinds: {
    time: {
      name: 'Time',
      used: 'Time used',
      unknown: 'Time unknown',
      ends: (day) => `Ends ${day}`,
      ended: (day) => `Ended ${day}`,
    },
    distance: {
      name: 'Distance',
      used: 'Distance used',
      unknown: 'Distance unknown',
      ends: (distance) => `Ends at ${distance}`,
      ended: (distance) => `Passed ${distance}`,
    },
  } satisfies Record<LimitKind, LimitWords>,
  usedOf: (name: string, used: string) => `${name}: ${used.toLowerCase()}`,
  span: (start: string, end: string) => `${start} – ${end}`,
  now: (reading: string) => `Now ${reading}`,
  outdated: {
    chip: 'Check odometer',
    headline: 'Probably ended',
    badge: (name: string) => `${name} probably ended`,
    lastReading: (distance: string, age: string) => `The odometer was ${distance}, ${age}.`,
    estimate: (distance: string) => `At your pace it is now about ${distance}.`,
    probablyPast: (limit: string) => `Probably past ${limit}`,
    probablyPastOf: (name: string, limit: string) => `${name} is probably past ${limit}`,
    age: (days: number) => `Odometer ${plural(days, 'day')} old`,
  },
};
