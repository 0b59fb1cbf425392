import type { Claim, ClaimEvent, ClaimStatus, Payee } from '@warranty-garage/domain';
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
  repairTotalMinor: number | null;
  /** The deductible that staff applied, which need not be the contract's. */
  deductibleMinor: number | null;
  payee: Payee | null;
  authorizationNumber: string | null;
  waitingOnOwner: 0 | 1;
  /** The numbers of the claims before and after it, where staff opened a follow-up. */
  followUpOf: string | null;
  followUp: string | null;
  /** For a follow-up, when the first claim of its chain was submitted. */
  firstSubmittedAt: string | null;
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
  /** `details` holds the event's other fields, as JSON. */
  claimEvents: Pick<ClaimEvent, 'status' | 'at' | 'note'> & {
    claimId: string;
    position: number;
    details: string | null;
  };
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
