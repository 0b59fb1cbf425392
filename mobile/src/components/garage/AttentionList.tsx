import type { Asset } from '@warranty-garage/domain';
import { useState } from 'react';

import type { AttentionItem } from '@/hooks/useAttention';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';
import { uniqueName } from '@/lib/asset-text';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

const SHOWN_AT_FIRST = 3;

export function AttentionList({ items, assets }: { items: AttentionItem[]; assets: Asset[] }) {
  const [unfolded, setUnfolded] = useState(false);
  const openAsset = useOpenAsset();
  if (items.length === 0) return null;

  const words = t.garage.attention;
  const fold = {
    label: unfolded ? words.showFewer : words.showAll(items.length),
    onPress: () => setUnfolded(!unfolded),
  };
  return (
    <Section title={words.title} action={items.length > SHOWN_AT_FIRST ? fold : undefined}>
      <RowsCard>
        {items
          .slice(0, unfolded ? undefined : SHOWN_AT_FIRST)
          .map(({ key, asset, href, title, detail, icon, tone }) => {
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
    </Section>
  );
}
