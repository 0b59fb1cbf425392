import type { Claim, ClaimEvent, ClaimStatus } from './schemas';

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

export const wasApproved = ({ events }: Pick<Claim, 'events'>): boolean =>
  events.some(({ status }) => status === 'approved');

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
