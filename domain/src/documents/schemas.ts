import * as z from 'zod';

import type { Day, FieldError } from '../common';
import { daySchema, instantSchema, odometerKmSchema, optional, requiredText, webLinkSchema } from '../common/fields';

export const MAX_DOCUMENTS_PER_ASSET = 200;
const MAX_TITLE_LENGTH = 120;

export const GLOVEBOX_CATEGORIES = [
  'registration',
  'insurance',
  'service_record',
  'receipt',
  'manual',
  'other',
] as const;
/** A claim's photos use the same upload route, but are not in the glovebox or its count. */
const DOCUMENT_CATEGORIES = [...GLOVEBOX_CATEGORIES, 'claim_photo'] as const;

const CATEGORY_MESSAGE = 'Choose a category.';

export const documentTitleSchema = requiredText(MAX_TITLE_LENGTH, 'Enter a title.');

export const gloveboxCategorySchema = z.enum(GLOVEBOX_CATEGORIES, CATEGORY_MESSAGE);

/** When a service record's work was done. Other categories don't keep these. */
export const serviceRecordShape = { serviceDate: daySchema.nullish(), odometerKm: odometerKmSchema.nullish() };

/** The text parts of an upload. */
export const documentInputSchema = z.object({
  title: documentTitleSchema,
  category: z.enum(DOCUMENT_CATEGORIES, CATEGORY_MESSAGE),
  url: optional(webLinkSchema),
  // No defaults, which would change the fingerprint of an upload that 0.1.0 has already received.
  serviceDate: daySchema.optional(),
  odometerKm: z.string().min(1).pipe(z.coerce.number()).pipe(odometerKmSchema).optional(),
});

export const documentChangesSchema = z
  .object({ title: documentTitleSchema, category: gloveboxCategorySchema, ...serviceRecordShape })
  .partial();

export const documentSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  title: z.string(),
  category: z.enum(DOCUMENT_CATEGORIES),
  /** These three are null for a manual that is only a link. */
  mimeType: z.string().nullable(),
  sizeBytes: z.number().int().nullable(),
  storageId: z.string().nullable(),
  url: z.string().nullable(),
  uploadedAt: instantSchema,
  ...serviceRecordShape,
});

export type GloveboxCategory = (typeof GLOVEBOX_CATEGORIES)[number];
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];
export type AssetDocument = z.infer<typeof documentSchema>;
export type DocumentInput = z.infer<typeof documentInputSchema>;
export type DocumentChanges = z.infer<typeof documentChangesSchema>;

/** A document is a file or, for a manual only, a link. The form and the server both run this. */
export function documentErrors(
  { category, url }: Pick<DocumentInput, 'category' | 'url'>,
  hasFile: boolean,
): FieldError[] {
  if (url === null) return hasFile ? [] : [{ field: 'file', message: 'Choose a file.' }];
  if (hasFile) return [{ field: 'url', message: 'Give a file or a link, not both.' }];
  return category === 'manual' ? [] : [{ field: 'category', message: 'Only a manual can be a link.' }];
}

export const serviceDateErrors = (serviceDate: Day | null | undefined, today: Day): FieldError[] =>
  serviceDate && serviceDate > today
    ? [{ field: 'serviceDate', message: 'The service date can’t be in the future.' }]
    : [];

type ServiceFields = Pick<AssetDocument, 'category' | 'serviceDate' | 'odometerKm'>;

export const serviceFieldsOf = ({ category, serviceDate = null, odometerKm = null }: ServiceFields) =>
  category === 'service_record' ? { serviceDate, odometerKm } : { serviceDate: null, odometerKm: null };
