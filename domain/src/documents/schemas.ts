import * as z from 'zod';

import { instantSchema } from '../common';

export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;
export const MAX_DOCUMENTS_PER_ASSET = 200;

export const GLOVEBOX_CATEGORIES = [
  'registration',
  'insurance',
  'service_record',
  'receipt',
  'manual',
  'other',
] as const;
/** A claim's photos use the same upload route, but are not in the glovebox or its count. */
export const DOCUMENT_CATEGORIES = [...GLOVEBOX_CATEGORIES, 'claim_photo'] as const;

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
});

export type GloveboxCategory = (typeof GLOVEBOX_CATEGORIES)[number];
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];
export type AssetDocument = z.infer<typeof documentSchema>;
