import type { FieldError, GloveboxCategory } from '@warranty-garage/domain';

// This is the format on the phone's disk. A later release must still read it, so only add optional fields.

export interface QueuedFile {
  id: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** The server's id for a photo that it already has. */
  uploadedAs: string | null;
}

export interface Refusal {
  code: string;
  detail: string;
  errors: FieldError[];
  /** The file at fault, when it is one of a claim's photos. */
  photoId?: string;
}

interface Report<LossDate = string> {
  lossDate: LossDate;
  odometerKm: number | null;
  description: string;
  facility: string | null;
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

export type NewItem = ForAsset &
  (
    | { kind: 'claim'; contractId: string; report: Report }
    | { kind: 'claim_photos'; claimId: string; documentIds: string[] }
    | { kind: 'document'; title: string; category: GloveboxCategory; url: string | null }
    | { kind: 'odometer'; odometerKm: number }
  );

/** A record that is waiting to be sent. */
export type QueueItem = Saved & NewItem & { refusal: Refusal | null };

export type QueueRecord =
  | QueueItem
  | (Saved & ForAsset & { kind: 'draft'; contractId: string; typed: Partial<Report<string | null>> })
  | (Saved & ForAsset & { kind: 'receipt'; claimId: string; claimNumber: string });

export type RecordOf<Kind extends QueueRecord['kind']> = Extract<QueueRecord, { kind: Kind }>;
export type NewDraft = Omit<RecordOf<'draft'>, 'kind' | 'savedAt' | 'files'>;

export const isItem = (record: QueueRecord): record is QueueItem => 'refusal' in record;

const KNOWN_KINDS: Record<QueueRecord['kind'], true> = {
  claim: true,
  claim_photos: true,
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
