import type { Asset } from '@warranty-garage/domain';

import { useQueueEntries } from '@/hooks/useQueue';
import { t } from '@/i18n';

import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { Section } from '@/components/ui/Section';

/** Unsent work for an asset that was deleted on another phone. No other screen would show it. */
export function StrandedItems({ assets }: { assets: Asset[] }) {
  const stranded = useQueueEntries().filter(({ assetId }) => !assets.some(({ id }) => id === assetId));
  if (stranded.length === 0) return null;
  return (
    <Section title={t.garage.attention.stranded}>
      {stranded.map((entry) => (
        <QueuedItemCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
