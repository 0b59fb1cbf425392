import type { FieldError, GloveboxCategory } from '@warranty-garage/domain';

// This is the format on the phone's disk. A later release must still read it, so only add optional fields.

export interface QueuedFile {
  id: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** The server's id for a photo that it already has. */
  uploadedAs: string | null;
  /** A photo that the phone encoded anew, which leaves out its location. */
  reencoded?: boolean;
}

export interface Refusal {
  code: string;
  detail: string;
  errors: FieldError[];
  /** The file at fault, when it is one of a claim's photos. */
  photoId?: string;
  /** With `ALREADY_RECEIVED`: the record that the earlier version made. */
  recordId?: string;
}

interface Report<LossDate = string> {
  lossDate: LossDate;
  odometerKm: number | null;
  description: string;
  facility: string | null;
}

export interface Message {
  text: string;
  /** Glovebox files. */
  documents: { id: string; title: string }[];
}

interface ForClaim {
  claimId: string;
  /** How many of the claim's events the phone had. A request made after those stays open. */
  eventsSeen?: number;
}

/** `id` is also the idempotency key. A claim keeps one id from draft to receipt, so it can only be made once. */
interface Saved {
  id: string;
  savedAt: string;
}

interface ForAsset {
  assetId: string;
  files: QueuedFile[];
}

/** The contents of a claim form or a message that hasn't been submitted. */
export interface ClaimDraft {
  typed: Partial<Report<string | null> & Message>;
  files: QueuedFile[];
  /** The photo that was removed last, kept for Undo. */
  removed?: { file: QueuedFile; index: number };
}

export type NewItem = ForAsset &
  (
    | { kind: 'claim'; contractId: string; report: Report }
    | (ForClaim & { kind: 'claim_photos'; documentIds: string[]; documentTitle?: string })
    | (ForClaim & Message & { kind: 'claim_message'; contractId: string; asksReview?: boolean })
    | {
        kind: 'document';
        title: string;
        category: GloveboxCategory;
        url: string | null;
        serviceDate?: string | null;
        odometerKm?: number | null;
      }
    | { kind: 'odometer'; odometerKm: number }
  );

/** A record that is waiting to be sent. */
export type QueueItem = Saved &
  NewItem & {
    refusal: Refusal | null;
    /** Changes to a claim, kept apart so that they can be discarded. The claim isn't sent while it has them. */
    edit?: ClaimDraft;
  };

export type QueueRecord =
  | QueueItem
  // With a `claimId`, it is the draft of a message on that claim.
  | (Saved & ForAsset & ClaimDraft & { kind: 'draft'; contractId: string; claimId?: string })
  | (Saved & ForAsset & { kind: 'receipt'; claimId: string; claimNumber: string });

export type RecordOf<Kind extends QueueRecord['kind']> = Extract<QueueRecord, { kind: Kind }>;
export type NewDraft = Pick<RecordOf<'draft'>, 'id' | 'assetId' | 'contractId' | 'claimId' | 'typed'>;

export const isItem = (record: QueueRecord): record is QueueItem => 'refusal' in record;

export const isSendable = (record: QueueRecord): record is QueueItem =>
  isItem(record) && !record.refusal && !record.edit;

/** What the claim form shows: a new claim's draft, or the changes to a submitted one. */
export function draftOf(record: QueueRecord | undefined): ClaimDraft | undefined {
  if (record?.kind === 'draft') return record;
  return record?.kind === 'claim' ? record.edit : undefined;
}

/** A message that was begun and then emptied. No screen lists it. */
export const isBlankMessage = (record: QueueRecord): boolean =>
  record.kind === 'draft' &&
  !!record.claimId &&
  !record.typed.text &&
  !record.typed.documents?.length &&
  record.files.length === 0;

/** Every file that must stay on disk for a record. */
export function fileIdsOf(record: QueueRecord | undefined): string[] {
  const draft = draftOf(record);
  return [record?.files, draft?.files, draft?.removed?.file].flat().flatMap((file) => file?.id ?? []);
}

const KNOWN_KINDS: Record<QueueRecord['kind'], true> = {
  claim: true,
  claim_photos: true,
  claim_message: true,
  document: true,
  odometer: true,
  draft: true,
  receipt: true,
};

/** Undefined for a record that is damaged, or of a kind that only a later release knows. */
export function parseRecord(json: string | null): QueueRecord | undefined {
  try {
    const record = JSON.parse(json ?? 'null') as QueueRecord | null;
    return record && KNOWN_KINDS[record.kind] ? record : undefined;
  } catch {
    return undefined;
  }
}

/** The refusal's code when the phone no longer has a file that an item names. */
export const FILE_LOST = 'file_lost';
/** The refusal's code for an edited item whose earlier version had reached the server. */
export const ALREADY_RECEIVED = 'idempotency_key_reused';
