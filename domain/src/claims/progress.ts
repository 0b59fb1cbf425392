import { type Day, daysBetween, type FieldError } from '../common';
import type { Claim, ClaimEvent, ClaimStatus, ClaimUpdate } from './schemas';

/** The first of each list is the usual way forward. */
const NEXT_STATUSES: Record<ClaimStatus, ClaimStatus[]> = {
  submitted: ['in_review'],
  in_review: ['approved', 'denied'],
  approved: ['paid'],
  denied: ['closed'],
  paid: ['closed'],
  closed: [],
};

export const isClaimOpen = ({ status }: Pick<Claim, 'status'>): boolean => status !== 'closed';

/** The statuses that a move records, or null if it isn't allowed. A decision on a new claim passes through review. */
export function stepsOfMove(from: ClaimStatus, to: ClaimStatus): ClaimStatus[] | null {
  if (NEXT_STATUSES[from].includes(to)) return [to];
  return from === 'submitted' && NEXT_STATUSES.in_review.includes(to) ? ['in_review', to] : null;
}

/** Where staff may move a claim. */
export const movesFrom = (status: ClaimStatus): ClaimStatus[] =>
  (Object.keys(NEXT_STATUSES) as ClaimStatus[]).filter((to) => stepsOfMove(status, to));

/** What is still to come if all goes well. After a denial that is only the close. */
export function stepsAhead(status: ClaimStatus): ClaimStatus[] {
  const [next] = NEXT_STATUSES[status];
  return next === undefined ? [] : [next, ...stepsAhead(next)];
}

/** The event that denied a claim, whose note is the reason. */
export const denialOf = ({ events }: Pick<Claim, 'events'>): ClaimEvent | undefined =>
  events.find(({ status }) => status === 'denied');

/** What a claim counts against a cap: what was paid, else what was approved. A zero before the payment is no payment. */
export function countedAmount(claim: Pick<Claim, 'status' | 'approvedAmount' | 'paidAmount'>): number | null {
  const paid = claim.status === 'approved' ? claim.paidAmount || null : claim.paidAmount;
  return paid ?? claim.approvedAmount;
}

const UNREAD_MAX_AGE_DAYS = 90;

/** How many of a claim's events count as read. The owner's own submission does, and so does a long-closed claim. */
export function readEventCount(claim: Pick<Claim, 'source' | 'events' | 'eventsRead'>, today: Day): number {
  const { source, events, eventsRead = 0 } = claim;
  const last = events.at(-1);
  if (last?.status === 'closed' && daysBetween(last.at.slice(0, 10), today) > UNREAD_MAX_AGE_DAYS) return events.length;
  return Math.max(eventsRead, source === 'app' ? 1 : 0);
}

const SETTLEMENT_FIELDS = ['approvedAmount', 'paidAmount', 'authorizationNumber', 'benefits'] as const;

const settledIn = (update: ClaimUpdate) => SETTLEMENT_FIELDS.filter((field) => (update[field] ?? null) !== null);

/** Whether an update adds to the owner's timeline. An external number alone doesn't. */
export const isShownToOwner = (update: ClaimUpdate): boolean =>
  !!update.status || !!update.note || settledIn(update).length > 0;

/** A claim that is paid without an amount was paid what was approved, unless a payment is recorded already. */
export function withPaidAmount(claim: Pick<Claim, 'approvedAmount' | 'paidAmount'>, update: ClaimUpdate): ClaimUpdate {
  if (update.status !== 'paid' || claim.paidAmount) return update;
  return { ...update, paidAmount: update.paidAmount ?? update.approvedAmount ?? claim.approvedAmount };
}

/** What is wrong with an update whose move, if it has one, is allowed. */
export function claimUpdateErrors(
  claim: Pick<Claim, 'events' | 'approvedAmount' | 'paidAmount'>,
  update: ClaimUpdate,
): FieldError[] {
  if (!isShownToOwner(update) && !update.externalNumber) {
    return [{ field: 'status', message: 'Give a status, a note or an amount.' }];
  }
  if (update.status === 'denied' && !update.note) return [{ field: 'note', message: 'A denial needs a reason.' }];
  if (update.status !== 'approved' && !claim.events.some(({ status }) => status === 'approved')) {
    // An office's spreadsheet holds 0 where nothing was approved.
    const given = settledIn(update).filter((field) => update[field] !== 0);
    return given.map((field) => ({ field, message: 'Only an approved claim has this.' }));
  }
  const approved = update.approvedAmount ?? claim.approvedAmount ?? Infinity;
  const overpaid = (update.paidAmount ?? claim.paidAmount ?? 0) > approved;
  return overpaid ? [{ field: 'paidAmount', message: `This is more than the ${approved} that is approved.` }] : [];
}

/** A step of the timeline: the move that reached it, then the messages sent while the claim was there. */
export interface ClaimStep {
  status: ClaimStatus;
  /** With their places in the claim's events. Empty for a step that is still to come. */
  events: (ClaimEvent & { position: number })[];
}

export function claimSteps({ status, events }: Pick<Claim, 'status' | 'events'>): ClaimStep[] {
  const numbered = events.map((event, position) => ({ ...event, position }));
  const reached = new Set(events.map((event) => event.status));
  return [...reached, ...stepsAhead(status)].map((step) => ({
    status: step,
    events: numbered.filter((event) => event.status === step),
  }));
}
