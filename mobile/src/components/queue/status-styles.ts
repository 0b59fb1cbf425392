import { isPhoto } from '@warranty-garage/domain';
import type { Href } from 'expo-router';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import type { Format } from '@/lib/format';
import type { QueueEntry } from '@/services/sync/queue';
import { ALREADY_RECEIVED, type QueueItem } from '@/services/sync/records';

export const STATE_STYLES: Record<QueueEntry['state'], { tone: Tone; icon: IconName }> = {
  queued: { tone: 'warning', icon: 'time' },
  sending: { tone: 'accent', icon: 'upload' },
  editing: { tone: 'warning', icon: 'edit' },
  needs_attention: { tone: 'bad', icon: 'error' },
};

interface EntryWords {
  title: string;
  icon: IconName;
}

/** The form on which a claim or a message is written. */
export const formOf = ({ id, contractId, claimId }: { id: string; contractId: string; claimId?: string }): Href =>
  claimId ? `/claim-message/${claimId}?item=${id}` : `/claim-form/${contractId}?item=${id}`;

export function describeEntry(entry: QueueEntry, format: Format): EntryWords {
  switch (entry.kind) {
    case 'claim':
      return { title: t.queue.claim, icon: 'claim' };
    case 'claim_photos': {
      if (entry.documentTitle) return { title: entry.documentTitle, icon: 'attach' };
      const photos = entry.files.filter(({ mimeType }) => isPhoto(mimeType)).length;
      return {
        title: t.queue.additions(photos, entry.files.length - photos + entry.documentIds.length),
        icon: 'photos',
      };
    }
    case 'claim_message':
      return { title: t.queue.message, icon: 'message' };
    case 'document':
      return { title: entry.title, icon: 'document' };
    case 'odometer':
      return { title: t.queue.odometer(format.distance(entry.odometerKm)), icon: 'odometer' };
  }
}

/** Null for an item that wasn't refused. */
export function refusalReason({ kind, files, refusal }: QueueItem): string | null {
  if (!refusal) return null;
  const { code, detail, errors, photoId } = refusal;
  if (code === 'not_found' && errors.length === 0) return t.queue.parentGone[kind] ?? t.queue.assetGone;
  if (code === ALREADY_RECEIVED && kind === 'claim') return t.queue.claimAlreadyReceived;
  const reason = t.queue.reasons[code] ?? ([...new Set(errors.map(({ message }) => message))].join(' ') || detail);
  const file = files.find(({ id }) => id === photoId);
  if (!file) return reason;
  const place = files.filter(({ mimeType }) => isPhoto(mimeType)).indexOf(file);
  return place < 0 ? `${file.name}: ${reason}` : t.queue.aboutPhoto(place + 1, reason);
}
