import { GLOVEBOX_CATEGORIES } from '@warranty-garage/domain';
import * as z from 'zod';

// This is the format on the phone's disk. A later release must still read it, so only add optional fields.

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  /** The server's id for a photo that it already has. */
  uploadedAs: z.string().nullable(),
});

const refusalSchema = z.object({
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })),
  /** The file at fault, when it is one of a claim's photos. */
  photoId: z.string().optional(),
});

const reportSchema = z.object({
  lossDate: z.string(),
  odometerKm: z.number().nullable(),
  description: z.string(),
  facility: z.string().nullable(),
});

/** `id` is also the idempotency key. A claim keeps one id from draft to receipt, so it can only be made once. */
const common = { id: z.string(), assetId: z.string(), savedAt: z.string(), files: z.array(fileSchema) };
const sendable = { ...common, refusal: refusalSchema.nullable() };

export const recordSchema = z.discriminatedUnion('kind', [
  z.object({
    ...sendable,
    kind: z.literal('claim'),
    contractId: z.string(),
    report: reportSchema,
  }),
  z.object({ ...sendable, kind: z.literal('claim_photos'), claimId: z.string(), documentIds: z.array(z.string()) }),
  z.object({
    ...sendable,
    kind: z.literal('document'),
    title: z.string(),
    category: z.enum(GLOVEBOX_CATEGORIES),
    url: z.string().nullable(),
  }),
  z.object({ ...sendable, kind: z.literal('odometer'), odometerKm: z.number() }),
  z.object({
    ...common,
    kind: z.literal('draft'),
    contractId: z.string(),
    typed: reportSchema.extend({ lossDate: z.string().nullable() }).partial(),
  }),
  z.object({ ...common, kind: z.literal('receipt'), claimId: z.string(), claimNumber: z.string() }),
]);

export type QueuedFile = z.infer<typeof fileSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type QueueRecord = z.infer<typeof recordSchema>;
export type RecordOf<Kind extends QueueRecord['kind']> = Extract<QueueRecord, { kind: Kind }>;

/** A record that is waiting to be sent. */
export type QueueItem = Extract<QueueRecord, { refusal: unknown }>;

type WithoutBookkeeping<Each> = Each extends unknown ? Omit<Each, 'id' | 'savedAt' | 'refusal'> : never;
export type NewItem = WithoutBookkeeping<QueueItem>;
export type NewDraft = Omit<RecordOf<'draft'>, 'kind' | 'savedAt' | 'files'>;

export const isItem = (record: QueueRecord): record is QueueItem => 'refusal' in record;

/** The refusal's code when the phone no longer has a file that an item names. */
export const FILE_LOST = 'file_lost';
