import { type Asset, type Claim, concernsOf, DUE_IN_DAYS } from '@warranty-garage/domain';
import { groupBy } from '@warranty-garage/domain/common/group-by';
import { useMemo } from 'react';

import { t } from '@/i18n';
import { shownStatus } from '@/lib/claim-text';
import { type AttentionRow, concernRow } from '@/lib/concern-rows';
import type { QueueEntry } from '@/services/sync/queue';

import { unansweredRequest } from './useClaimReplies';
import { useAllClaims, useUnreadEvents } from './useClaims';
import { useToday } from './useClock';
import { useAllContracts, useContractNotices } from './useContracts';
import { useFormat } from './useFormat';
import { useOnline } from './useOnline';
import { useQueueEntries } from './useQueue';

type RankedRow = AttentionRow & { dueInDays: number };

export type AttentionItem = RankedRow & { asset: Asset };

const QUEUE_SCREENS = {
  claim: '/claims',
  claim_photos: '/claims',
  claim_message: '/claims',
  document: '/glovebox',
  odometer: '/dashboard',
} as const;

/** Whatever was refused, and any claim or reply that the server doesn't have yet. */
function queueRows({ id, kind, state }: QueueEntry, online: boolean): RankedRow[] {
  const { refused, unsent } = t.garage.attention;
  const row = { key: id, href: QUEUE_SCREENS[kind] };
  if (state === 'needs_attention') {
    return [{ ...row, title: refused[kind], icon: 'error', tone: 'bad', dueInDays: DUE_IN_DAYS.refused }];
  }
  if (kind === 'document' || kind === 'odometer') return [];
  const detail = state === 'queued' ? (online ? t.queue.willRetry : t.queue.whenOnline) : t.queue.states[state];
  return [{ ...row, title: unsent[kind], detail, icon: 'upload', tone: 'warning', dueInDays: DUE_IN_DAYS.unsentClaim }];
}

/** A request waits until it is answered, and other news until it is read. */
function claimRows(claim: Claim, isUnread: boolean, entries: QueueEntry[]): RankedRow[] {
  const { claimUpdated, claimWaiting } = t.garage.attention;
  const { id, claimNumber } = claim;
  const row = { key: id, href: `/claims/${id}`, dueInDays: DUE_IN_DAYS.claimUpdate } as const;
  if (unansweredRequest(claim, entries)) {
    const urgency = { tone: 'warning', dueInDays: DUE_IN_DAYS.unsentClaim } as const;
    return [{ ...row, ...urgency, title: t.claims.waitingForYou, detail: claimWaiting(claimNumber), icon: 'message' }];
  }
  const detail = t.claims.statuses[shownStatus(claim)];
  return isUnread ? [{ ...row, title: claimUpdated(claimNumber), detail, icon: 'news', tone: 'accent' }] : [];
}

function byAsset<Each extends { assetId: string }>(records: Each[] = []): (assetId: string) => Each[] {
  const groups = groupBy(records, ({ assetId }) => assetId);
  return (assetId) => groups.get(assetId) ?? [];
}

/** What needs the owner across the whole garage, most urgent first. It is worked out from the cache, so offline too. */
export function useAttention(assets: Asset[]): AttentionItem[] {
  const { data: contracts } = useAllContracts();
  const notices = useContractNotices();
  const { data: claims } = useAllClaims();
  const { hasUnread } = useUnreadEvents();
  const entries = useQueueEntries();
  const online = useOnline();
  const format = useFormat();
  const today = useToday();

  return useMemo(() => {
    const noticesOf = byAsset(notices);
    const contractsOf = byAsset(contracts);
    const claimsOf = byAsset(claims);
    const entriesOf = byAsset(entries);
    const items = assets.flatMap((asset) =>
      [
        ...entriesOf(asset.id).flatMap((entry) => queueRows(entry, online)),
        ...claimsOf(asset.id).flatMap((claim) => claimRows(claim, hasUnread(claim), entries)),
        ...concernsOf(asset, contractsOf(asset.id), today, noticesOf(asset.id)).map((concern) => ({
          ...concernRow(concern, format),
          dueInDays: concern.dueInDays,
        })),
      ].map((row) => ({ ...row, key: `${asset.id}/${row.key}`, asset })),
    );
    return items.sort((a, b) => a.dueInDays - b.dueInDays);
  }, [assets, contracts, notices, claims, hasUnread, entries, online, format, today]);
}
