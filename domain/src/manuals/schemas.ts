import * as z from 'zod';

import { idSchema, instantSchema, storable } from '../common/fields';
import { type ManualPlace, MAX_PLACE_CHANGES } from './places';

export const MAX_MANUAL_BYTES = 200 * 1024 * 1024;

/** In the order that an owner's list shows them. */
export const MANUAL_KINDS = [
  'owners_manual',
  'quick_guide',
  'maintenance',
  'warranty_booklet',
  'infotainment',
] as const;

/** `pending` until the server has read the PDF. Only `ready` can be searched. */
export const TEXT_STATES = ['pending', 'ready', 'scanned', 'locked', 'damaged', 'too_large'] as const;

/** The pages that search leaves out. */
export const unsearchablePagesShape = {
  scannedPages: z.number().int().optional(),
  damagedPages: z.array(z.object({ from: z.number().int(), to: z.number().int() })).optional(),
};

const differsSchema = z.enum(['year', 'model']);

export const manualSchema = z.object({
  id: z.string(),
  /** `glovebox` is a document that the owner added, and `id` is then that document's. */
  source: z.enum(['catalog', 'glovebox']),
  make: z.string(),
  model: z.string(),
  /** The covered year nearest to the asset's. */
  year: z.number().int(),
  yearFrom: z.number().int(),
  yearTo: z.number().int(),
  title: z.string(),
  kind: z.enum(MANUAL_KINDS).nullable(),
  language: z.string().nullable(),
  /** An outside link, or for a stored file the route that sends it to a bearer token. */
  url: z.string(),
  /** Set on a near match. */
  differs: differsSchema.optional(),
  /** Null for a link. */
  file: z
    .object({
      /** Changes when the file is replaced. */
      storageId: z.string(),
      mimeType: z.string(),
      sizeBytes: z.number().int(),
      textState: z.enum(TEXT_STATES),
      pageCount: z.number().int().nullable(),
      /** Rises when the server has read the same file again. */
      textVersion: z.number().int().optional(),
      ...unsearchablePagesShape,
    })
    .nullable(),
});

export const manualSuggestionsSchema = z.object({
  nearMisses: z.array(manualSchema.extend({ differs: differsSchema })),
  makerPage: z.object({ make: z.string(), url: z.string() }).nullable(),
});

/** A claim's photo is a `document`. */
export const fileRefSchema = z.object({ kind: z.enum(['manual', 'document', 'contract']), id: idSchema });

export const fileLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });

export const manualPlaceSchema = z.object({
  manualId: idSchema,
  version: idSchema.describe('The `storageId` of the manual’s file.'),
  page: z.number().int().min(1).max(100_000),
  section: z.string().max(400).check(storable).nullable(),
  state: z.enum(['bookmarked', 'position', 'unbookmarked']),
  changedAt: z.iso.datetime({ precision: 3 }),
}) satisfies z.ZodType<ManualPlace>;

export const placeChangesSchema = z.object({ places: z.array(manualPlaceSchema).max(MAX_PLACE_CHANGES) });

export const linkedFileSchema = z.object({
  title: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number().int(),
  /** Null unless it is a manual. */
  textState: z.enum(TEXT_STATES).nullable(),
  /** Null unless its text has been read. */
  outline: z.array(z.object({ title: z.string(), page: z.number().int(), depth: z.number().int() })).nullable(),
  /** Null unless it is a manual. */
  manual: z.object({ manualId: z.string(), version: z.string(), places: z.array(manualPlaceSchema) }).nullable(),
});

export type LinkedFile = z.infer<typeof linkedFileSchema>;
export type ManualKind = (typeof MANUAL_KINDS)[number];
export type TextState = (typeof TEXT_STATES)[number];
export type Manual = z.infer<typeof manualSchema>;
export type ManualSuggestions = z.infer<typeof manualSuggestionsSchema>;
export type FileRef = z.infer<typeof fileRefSchema>;
export type FileLink = z.infer<typeof fileLinkSchema>;
