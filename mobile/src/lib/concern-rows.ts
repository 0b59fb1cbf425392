import type { Concern, OutdatedOdometer } from '@warranty-garage/domain';
import type { Href } from 'expo-router';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';

import { leftText, noticeText, reasonText } from './contract-text';
import { coverageTitle } from './coverage-text';
import type { Format } from './format';
import { amountsLeft, lastReadingText } from './limit-text';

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

const withAge = (left: string, outdated: OutdatedOdometer | null) =>
  outdated ? `${left} · ${t.limits.outdated.age(outdated.ageDays)}` : left;

function contractRow(id: string, title: string, detail: string): AttentionRow {
  return { key: id, title, detail, icon: 'contract', tone: 'warning', href: `/contracts/${id}` };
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
    case 'outdated_odometer':
      return {
        key,
        title: words.probablyEnded,
        detail: lastReadingText(concern.outdated, format),
        icon: 'odometer',
        tone: 'warning',
        href: '/dashboard',
      };
    case 'coverage_ending': {
      const { coverage } = concern;
      const title = words.ending(coverageTitle(coverage));
      return {
        key: coverage.id,
        title,
        detail: withAge(t.warranty.left(amountsLeft(coverage.limits, format)[0] ?? ''), concern.outdated),
        icon: 'warranty',
        tone: 'warning',
        href: '/warranty',
      };
    }
    case 'contract_ending': {
      const { contract, standing, outdated } = concern;
      const detail = withAge(leftText(contract, standing, format), outdated);
      return contractRow(contract.id, words.ending(contract.productName), detail);
    }
    case 'contract_cancelled': {
      const { contract, standing } = concern;
      return contractRow(contract.id, contract.productName, reasonText(contract, standing, format));
    }
    case 'contract_notice':
      return contractRow(concern.notice.contractId, concern.notice.productName, noticeText(concern.notice, format));
  }
}
