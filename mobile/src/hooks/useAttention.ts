import { type Asset, type Claim, concernsOf } from '@warranty-garage/domain';
import { useMemo } from 'react';

import { t } from '@/i18n';
import { type AttentionRow, concernRow } from '@/lib/concern-rows';
import type { QueueEntry } from '@/services/sync/queue';

import { useAllClaims, useUnreadEvents } from './useClaims';
import { useToday } from './useClock';
import { useAllContracts } from './useContracts';
import { useFormat } from './useFormat';
import { useQueueEntries } from './useQueue';

export type AttentionItem = AttentionRow & { asset: Asset };

const MOST_URGENT_FIRST: AttentionRow['tone'][] = ['bad', 'accent', 'warning'];

const QUEUE_SCREENS = {
  claim: '/claims',
  claim_photos: '/claims',
  document: '/glovebox',
  odometer: '/dashboard',
} as const;

const refusalRow = ({ id, kind }: QueueEntry): AttentionRow => ({
  key: id,
  title: t.garage.attention.refused[kind],
  icon: 'error',
  tone: 'bad',
  href: QUEUE_SCREENS[kind],
});

const unreadRow = ({ id, claimNumber, status }: Claim): AttentionRow => ({
  key: id,
  title: t.garage.attention.claimNews(claimNumber),
  detail: t.claims.statuses[status],
  icon: 'news',
  tone: 'accent',
  href: `/claims/${id}`,
});

function byAsset<Each extends { assetId: string }>(records: Each[] = []): (assetId: string) => Each[] {
  const groups = new Map<string, Each[]>();
  for (const record of records) groups.set(record.assetId, [...(groups.get(record.assetId) ?? []), record]);
  return (assetId) => groups.get(assetId) ?? [];
}

/** What needs the owner across the whole garage, most urgent first. It is worked out from the cache, so offline too. */
export function useAttention(assets: Asset[]): AttentionItem[] {
  const { data: contracts } = useAllContracts();
  const { data: claims } = useAllClaims();
  const { hasUnread } = useUnreadEvents();
  const entries = useQueueEntries();
  const format = useFormat();
  const today = useToday();

  return useMemo(() => {
    const contractsOf = byAsset(contracts);
    const emptyTelemetry = byAsset(claims?.filter(hasUnread));
    const refusalsOf = byAsset(entries.filter(({ refusal }) => refusal));
    const items = assets.flatMap((asset) =>
      [
        ...refusalsOf(asset.id).map(refusalRow),
        ...emptyTelemetry(asset.id).map(unreadRow),
        ...concernsOf(asset, contractsOf(asset.id), today).map((concern) => concernRow(concern, format)),
      ].map((row) => ({ ...row, key: `${asset.id}/${row.key}`, asset })),
    );
    return items.sort((a, b) => MOST_URGENT_FIRST.indexOf(a.tone) - MOST_URGENT_FIRST.indexOf(b.tone));
  }, [assets, contracts, claims, hasUnread, entries, format, today]);
}
