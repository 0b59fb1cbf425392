import { type Day, daysBetween } from '../common';
import { withdrawalOf } from './bill';
import { denialOf, isClaimOpen } from './progress';
import type { Claim, ClaimEvent } from './schemas';

const UNREAD_MAX_AGE_DAYS = 90;

export const isFromOwner = ({ kind }: ClaimEvent): boolean => kind === 'reply' || kind === 'review_request';

/** The position of staff's last request, or -1. */
export const lastRequestPosition = ({ events }: Pick<Claim, 'events'>): number =>
  events.map(({ asksOwner }) => asksOwner).lastIndexOf(true);

/** The request that the owner has yet to answer. */
export const openRequestOf = (claim: Pick<Claim, 'events' | 'waitingOn'>): ClaimEvent | undefined =>
  claim.waitingOn === 'owner' ? claim.events[lastRequestPosition(claim)] : undefined;

/** The denial or withdrawn approval that an owner may ask staff to review. */
export const refusalOf = (claim: Pick<Claim, 'events' | 'approvedAmount'>): ClaimEvent | undefined =>
  denialOf(claim) ?? withdrawalOf(claim);

/** Whether the owner's next message asks for a review: the claim was refused, and no second look has begun. */
export const mayAskReview = (claim: Claim): boolean =>
  isClaimOpen(claim) &&
  !!refusalOf(claim) &&
  !claim.followUp &&
  !openRequestOf(claim) &&
  !claim.events.some(({ kind }) => kind === 'review_request');

/** How many of a claim's events count as read. The owner's own submission does, and so does a long-closed claim. */
export function readEventCount(
  claim: Pick<Claim, 'source' | 'events' | 'eventsRead' | 'followUpOf'>,
  today: Day,
): number {
  const { source, events, eventsRead = 0 } = claim;
  const last = events.at(-1);
  if (last?.status === 'closed' && daysBetween(last.at.slice(0, 10), today) > UNREAD_MAX_AGE_DAYS) return events.length;
  return Math.max(eventsRead, source === 'app' && !claim.followUpOf ? 1 : 0);
}
