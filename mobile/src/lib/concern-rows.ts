import { type Concern, EXPIRING_KM } from '@warranty-garage/domain';
import type { Href } from 'expo-router';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';

import { coverageName, spanOfDays } from './coverage-text';
import type { Format } from './format';

/** One thing that needs the owner, and the screen that deals with it. */
export interface AttentionRow {
  key: string;
  title: string;
  detail?: string;
  icon: IconName;
  tone: Extract<Tone, 'bad' | 'accent' | 'warning'>;
  href: Href;
}

const words = t.garage.attention;

function nearLimit({ daysLeft, kmLeft }: { daysLeft: number | null; kmLeft: number | null }, format: Format): string {
  const byDistance = kmLeft !== null && kmLeft <= EXPIRING_KM;
  return t.warranty.left(byDistance ? format.distance(kmLeft) : spanOfDays(daysLeft ?? 0));
}

export function concernRow(concern: Concern, format: Format): AttentionRow {
  const key = concern.kind;
  switch (concern.kind) {
    case 'low_tire': {
      const detail = concern.tires.map((tire) => t.readings.tires.names[tire]).join(', ');
      return {
        key,
        title: words.lowTires(concern.tires.length),
        detail,
        icon: 'tire',
        tone: 'bad',
        href: '/dashboard',
      };
    }
    case 'reconnect':
      return { key, title: words.reconnect, icon: 'connect', tone: 'warning', href: '/dashboard' };
    case 'coverage_ending': {
      const { coverage } = concern;
      const title = words.ending(t.warranty.coverageNamed(coverageName(coverage)));
      return {
        key: coverage.id,
        title,
        detail: nearLimit(coverage, format),
        icon: 'warranty',
        tone: 'warning',
        href: '/warranty',
      };
    }
    case 'contract_ending': {
      const { id, productName } = concern.contract;
      const detail = nearLimit(concern.standing, format);
      return {
        key: id,
        title: words.ending(productName),
        detail,
        icon: 'contract',
        tone: 'warning',
        href: `/contracts/${id}`,
      };
    }
  }
}
