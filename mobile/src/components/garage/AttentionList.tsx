import type { Asset } from '@warranty-garage/domain';
import { useState } from 'react';

import type { AttentionItem } from '@/hooks/useAttention';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';
import { uniqueName } from '@/lib/asset-text';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

const SHOWN_AT_FIRST = 3;
/** The rows are not virtualized, and a fleet can have a thousand. */
const PAGE_SIZE = 30;

export function AttentionList({ items, assets }: { items: AttentionItem[]; assets: Asset[] }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const openAsset = useOpenAsset();
  if (items.length === 0) return null;

  const words = t.garage.attention;
  const unfolded = shown > SHOWN_AT_FIRST;
  const fold = {
    label: unfolded ? words.showFewer : words.showAll(items.length),
    onPress: () => setShown(unfolded ? SHOWN_AT_FIRST : PAGE_SIZE),
  };
  return (
    <Section title={words.title} action={items.length > SHOWN_AT_FIRST ? fold : undefined}>
      <RowsCard>
        {items.slice(0, shown).map(({ key, asset, href, title, detail, icon, tone }) => {
          const subtitle = [uniqueName(asset, assets), detail].filter(Boolean).join(' · ');
          return (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={subtitle}
              onPress={() => openAsset(asset.id, href)}
            />
          );
        })}
      </RowsCard>
      {unfolded && items.length > shown && (
        <Button variant="plain" label={words.showMore} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
    </Section>
  );
}
