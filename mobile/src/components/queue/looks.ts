import type { Href } from 'expo-router';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import type { Format } from '@/lib/format';
import type { QueueEntry } from '@/services/sync/queue';
import type { Refusal } from '@/services/sync/records';

export const STATE_LOOKS: Record<QueueEntry['state'], { tone: Tone; icon: IconName }> = {
  queued: { tone: 'warning', icon: 'time' },
  sending: { tone: 'accent', icon: 'upload' },
  needs_attention: { tone: 'bad', icon: 'error' },
};

interface EntryWords {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** The form that takes the item back. */
  edit?: Href;
}

export function describeEntry(entry: QueueEntry, format: Format): EntryWords {
  switch (entry.kind) {
    case 'claim':
      return {
        title: t.queue.claim,
        subtitle: t.claims.lossOn(format.day(entry.report.lossDate)),
        icon: 'claim',
        edit: `/claim-form/${entry.contractId}?item=${entry.id}`,
      };
    case 'claim_photos':
      return { title: t.queue.additions(entry.files.length, entry.documentIds.length), icon: 'photos' };
    case 'document':
      return { title: entry.title, icon: 'document', edit: `/asset/${entry.assetId}/add-document?item=${entry.id}` };
    case 'odometer':
      return { title: t.queue.odometer(format.distance(entry.odometerKm)), icon: 'odometer' };
  }
}

export const refusalReason = ({ code, detail, errors }: Refusal): string =>
  t.queue.reasons[code] ?? ([...new Set(errors.map(({ message }) => message))].join(' ') || detail);
