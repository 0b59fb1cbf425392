import type { Asset } from '@warranty-garage/domain';

import { useDrafts, useQueueEntries } from '@/hooks/useQueue';
import { t } from '@/i18n';
import type { QueueEntry } from '@/services/sync/queue';
import type { RecordOf } from '@/services/sync/records';

import { QueuedDocumentCard } from '@/components/documents/QueuedDocumentCard';
import { DraftCard } from '@/components/queue/DraftCard';
import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { Section } from '@/components/ui/Section';

function StrandedItem({ item }: { item: QueueEntry | RecordOf<'draft'> }) {
  if (item.kind === 'draft') return <DraftCard draft={item} />;
  return item.kind === 'document' ? <QueuedDocumentCard entry={item} /> : <QueuedItemCard entry={item} />;
}

/** Unsent work for an asset that was deleted on another phone. No other screen would show it. */
export function OrphanedQueueItems({ assets }: { assets: Asset[] }) {
  const stranded = [...useDrafts(), ...useQueueEntries()].filter(
    ({ assetId }) => !assets.some(({ id }) => id === assetId),
  );
  if (stranded.length === 0) return null;
  return (
    <Section title={t.garage.attention.stranded}>
      {stranded.map((item) => (
        <StrandedItem key={item.id} item={item} />
      ))}
    </Section>
  );
}
