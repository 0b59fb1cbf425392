import { type Claim, lastRequestPosition, openRequestOf } from '@warranty-garage/domain';

import type { EntryOf, QueueEntry } from '@/services/sync/queue';

import { useQueueEntries } from './useQueue';

type QueuedReply = EntryOf<'claim_message' | 'claim_photos'>;

const repliesTo = (claim: Claim, entries: QueueEntry[]) =>
  entries.filter((entry): entry is QueuedReply => 'claimId' in entry && entry.claimId === claim.id);

/** The messages and files for a claim that are still on the phone. */
export const useQueuedReplies = (claim: Claim): QueuedReply[] => repliesTo(claim, useQueueEntries());

/** Staff's open request, unless its answer is on its way. */
export function unansweredRequest(claim: Claim, entries: QueueEntry[]) {
  const request = openRequestOf(claim);
  const answers = ({ refusal, eventsSeen = 0 }: QueuedReply) => !refusal && eventsSeen > lastRequestPosition(claim);
  return request && !repliesTo(claim, entries).some(answers) ? request : undefined;
}

export const useUnansweredRequest = (claim: Claim) => unansweredRequest(claim, useQueueEntries());

/** How many files a claim will hold once the queue is sent. */
export const useClaimFileCount = (claim: Claim): number =>
  useQueuedReplies(claim).reduce(
    (sum, reply) => sum + reply.files.length + ('documents' in reply ? reply.documents : reply.documentIds).length,
    claim.photos.length + claim.documents.length,
  );
