import { type Asset, ASSET_TYPES, type AssetType, recentFirst, searchAssets } from '@warranty-garage/domain';
import { useMemo, useState } from 'react';

import type { AttentionItem } from './useAttention';
import { useStored } from './useStored';

export const GARAGE_ORDERS = ['name', 'recent', 'attention'] as const;
export type GarageOrder = (typeof GARAGE_ORDERS)[number];

/** Past this many assets, a list gets a search box. */
export const SEARCH_ABOVE = 8;

/** "Van 2" comes before "Van 10". */
const byName = new Intl.Collator(undefined, { numeric: true });

/** The Garage's assets as its owner has searched, filtered and sorted them. The order is kept across launches. */
export function useGarageView(assets: Asset[], attention: AttentionItem[], recentIds: string[]) {
  const [query, setQuery] = useState('');
  const [chosenType, setType] = useState<AssetType | null>(null);
  const [storedOrder, setOrder] = useStored<GarageOrder>('garage-order');

  const order = storedOrder ?? 'name';
  const types = ASSET_TYPES.filter((type) => assets.some((asset) => asset.type === type));
  // A filter whose control has gone, after a delete, must not go on hiding assets.
  const type = types.find((each) => each === chosenType) ?? null;
  const searchable = assets.length > SEARCH_ABOVE;

  const named = useMemo(() => [...assets].sort((a, b) => byName.compare(a.nickname, b.nickname)), [assets]);
  const shown = useMemo(() => {
    const urgentIds = [...new Set(attention.map(({ asset }) => asset.id))];
    const sorted = order === 'name' ? named : recentFirst(named, order === 'recent' ? recentIds : urgentIds);
    return searchAssets(sorted, searchable ? query : '').filter((asset) => type === null || asset.type === type);
  }, [named, order, recentIds, attention, searchable, query, type]);

  return { shown, searchable, query, setQuery, types, type, setType, order, setOrder };
}

export type GarageView = ReturnType<typeof useGarageView>;
