import type { Asset } from '@warranty-garage/domain';

import { useDrafts, useQueueEntries } from '@/hooks/useQueue';
import { t } from '@/i18n';

import { DraftCard } from '@/components/queue/DraftCard';
import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { Section } from '@/components/ui/Section';

/** Unsent work for an asset that was deleted on another phone. No other screen would show it. */
export function StrandedItems({ assets }: { assets: Asset[] }) {
  const stranded = [...useDrafts(), ...useQueueEntries()].filter(
    ({ assetId }) => !assets.some(({ id }) => id === assetId),
  );
  if (stranded.length === 0) return null;
  return (
    <Section title={t.garage.attention.stranded}>
      {stranded.map((item) =>
        item.kind === 'draft' ? (
          <DraftCard key={item.id} draft={item} />
        ) : (
          <QueuedItemCard key={item.id} entry={item} />
        ),
      )}
    </Section>
  );
}
