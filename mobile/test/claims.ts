import type { Claim, ClaimStatus } from '@warranty-garage/domain';

import { NOW } from './fixtures';

/** A claim that has passed through these statuses after being submitted. Each may carry a note and other fields. */
export function aClaim(changes: Partial<Claim> = {}, ...moves: [ClaimStatus, string?, object?][]): Claim {
  const at = NOW.toISOString();
  const events = [['submitted'] as const, ...moves].map(([status, note = '', details]) => ({
    status,
    at,
    note,
    ...details,
  }));
  return {
    id: 'cl1',
    assetId: 'a1',
    contractId: 'c1',
    contractNumber: 'VSC-1',
    productName: 'Gold',
    claimNumber: 'CL-100001',
    status: events.at(-1)!.status,
    source: 'app',
    late: false,
    lossDate: '2026-06-12',
    odometerKm: 48_210,
    description: 'The transmission slips between second and third gear.',
    facility: 'Hill Street Motors',
    photoIds: [],
    photos: [],
    documents: [],
    currency: 'USD',
    approvedAmount: null,
    paidAmount: null,
    authorizationNumber: null,
    submittedAt: at,
    updatedAt: at,
    events,
    ...changes,
  };
}
