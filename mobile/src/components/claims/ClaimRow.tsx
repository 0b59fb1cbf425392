import type { Claim } from '@warranty-garage/domain';

import { DraftCard } from '@/components/queue/DraftCard';
import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import type { QueueEntry } from '@/services/sync/queue';
import type { RecordOf } from '@/services/sync/records';

import { ClaimCard } from './ClaimCard';

/** A claim in a list, wherever it is: a draft, in the queue, or with the administrator. */
export function ClaimRow({ row }: { row: Claim | QueueEntry | RecordOf<'draft'> }) {
  if (!('kind' in row)) return <ClaimCard claim={row} />;
  // A list reuses its rows, and an open "Discard this?" must not pass to another item.
  return row.kind === 'draft' ? <DraftCard key={row.id} draft={row} /> : <QueuedItemCard key={row.id} entry={row} />;
}
