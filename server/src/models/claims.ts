import type { Claim, ClaimEvent, ClaimStatus } from '@warranty-garage/domain';
import type { Generated } from 'kysely';

export interface ClaimRow {
  id: string;
  claimNumber: string;
  /** Its number in the office's other claims system, and that number's `claimKey`. */
  externalNumber: string | null;
  externalKey: string | null;
  contractId: string;
  /** The contract's last name when the claim was made. */
  holderName: string;
  /** Who may see it: the account that made it, or that held the link when staff entered it. */
  userId: string | null;
  assetId: string | null;
  status: ClaimStatus;
  source: Claim['source'];
  late: 0 | 1;
  lossDate: string;
  odometerKm: number | null;
  description: string;
  facility: string;
  approvedMinor: number | null;
  paidMinor: number | null;
  authorizationNumber: string | null;
  submittedAt: string;
  updatedAt: string;
  /** Its place in the change feed. `lockClaim` sets it to null. */
  changeSeq: number | null;
}

export interface ClaimTables {
  idempotencyKeys: { userId: string; key: string; fingerprint: string; recordId: string; reply: string };
  claimCounter: { last: number };
  /** `eventsRead` is how many of the claim's events its owner has read. */
  claims: ClaimRow & { eventsRead: Generated<number> };
  claimEvents: ClaimEvent & { claimId: string; position: number };
  benefitUses: {
    claimId: string;
    benefit: string;
    amountMinor: number;
    days: number;
    visits: number;
    tires: number | null;
  };
  /** `copiedFrom` is the glovebox document that this one is a copy of, which may be gone. */
  claimFiles: { claimId: string; position: number; documentId: string; copiedFrom: string | null };
}
