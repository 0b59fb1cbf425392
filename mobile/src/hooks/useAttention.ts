import { type Asset, type Claim, concernsOf, DUE_IN_DAYS } from '@warranty-garage/domain';
import { groupBy } from '@warranty-garage/domain/common/group-by';
import { useMemo } from 'react';

import { t } from '@/i18n';
import { type AttentionRow, concernRow } from '@/lib/concern-rows';
import type { QueueEntry } from '@/services/sync/queue';

import { useAllClaims, useUnreadEvents } from './useClaims';
import { useToday } from './useClock';
import { useAllContracts } from './useContracts';
import { useFormat } from './useFormat';
import { useOnline } from './useOnline';
import { useQueueEntries } from './useQueue';

type RankedRow = AttentionRow & { dueInDays: number };

export type AttentionItem = RankedRow & { asset: Asset };

const QUEUE_SCREENS = {
  claim: '/claims',
  claim_photos: '/claims',
  document: '/glovebox',
  odometer: '/dashboard',
} as const;

/** Whatever was refused, and any claim or claim photo that the server doesn't have yet. */
function queueRows({ id, kind, state }: QueueEntry, online: boolean): RankedRow[] {
  const { refused, unsent } = t.garage.attention;
  const row = { key: id, href: QUEUE_SCREENS[kind] };
  if (state === 'needs_attention') {
    return [{ ...row, title: refused[kind], icon: 'error', tone: 'bad', dueInDays: DUE_IN_DAYS.refused }];
  }
  if (kind !== 'claim' && kind !== 'claim_photos') return [];
  const detail = state === 'queued' ? (online ? t.queue.willRetry : t.queue.whenOnline) : t.queue.states[state];
  return [{ ...row, title: unsent[kind], detail, icon: 'upload', tone: 'warning', dueInDays: DUE_IN_DAYS.unsentClaim }];
}

const unreadRow = ({ id, claimNumber, status }: Claim): RankedRow => ({
  key: id,
  title: t.garage.attention.claimNews(claimNumber),
  detail: t.claims.statuses[status],
  icon: 'news',
  tone: 'accent',
  href: `/claims/${id}`,
  dueInDays: DUE_IN_DAYS.claimUpdate,
});

function byAsset<Each extends { assetId: string }>(records: Each[] = []): (assetId: string) => Each[] {
  const groups = groupBy(records, ({ assetId }) => assetId);
  return (assetId) => groups.get(assetId) ?? [];
}

/** What needs the owner across the whole garage, most urgent first. It is worked out from the cache, so offline too. */
export function useAttention(assets: Asset[]): AttentionItem[] {
  const { data: contracts } = useAllContracts();
  const { data: claims } = useAllClaims();
  const { hasUnread } = useUnreadEvents();
  const entries = useQueueEntries();
  const online = useOnline();
  const format = useFormat();
  const today = useToday();

  return useMemo(() => {
    const contractsOf = byAsset(contracts);
    const unreadClaimsOf = byAsset(claims?.filter(hasUnread));
    const entriesOf = byAsset(entries);
    const items = assets.flatMap((asset) =>
      [
        ...entriesOf(asset.id).flatMap((entry) => queueRows(entry, online)),
        ...unreadClaimsOf(asset.id).map(unreadRow),
        ...concernsOf(asset, contractsOf(asset.id), today).map((concern) => ({
          ...concernRow(concern, format),
          dueInDays: concern.dueInDays,
        })),
      ].map((row) => ({ ...row, key: `${asset.id}/${row.key}`, asset })),
    );
    return items.sort((a, b) => a.dueInDays - b.dueInDays);
  }, [assets, contracts, claims, hasUnread, entries, online, format, today]);
}
