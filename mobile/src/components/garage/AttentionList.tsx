import { useState } from 'react';

import type { AttentionItem } from '@/hooks/useAttention';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

const SHOWN_AT_FIRST = 3;

export function AttentionList({ items, tails }: { items: AttentionItem[]; tails: Map<string, string> }) {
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
        {items.slice(0, unfolded ? undefined : SHOWN_AT_FIRST).map(({ key, asset, href, detail, ...look }) => {
          const tail = tails.get(asset.id);
          const subtitle = [asset.nickname, tail && t.garage.endingIn(tail), detail].filter(Boolean).join(' · ');
          return <ListRow key={key} {...look} subtitle={subtitle} onPress={() => openAsset(asset.id, href)} />;
        })}
      </RowsCard>
    </Section>
  );
}
