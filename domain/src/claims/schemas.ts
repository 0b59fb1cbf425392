import * as z from 'zod';

import {
  amountSchema,
  daySchema,
  idSchema,
  instantSchema,
  odometerKmSchema,
  optional,
  requiredText,
  storable,
} from '../common/fields';
import { characterCount } from '../common/text';
import { benefitUsesSchema } from '../products/benefit-schemas';
import { MAX_CLAIM_PHOTOS, MAX_DESCRIPTION_LENGTH, MAX_PHOTOS_AT_ONCE, MIN_DESCRIPTION_LENGTH } from './limits';

export const CLAIM_STATUSES = ['submitted', 'in_review', 'approved', 'denied', 'paid', 'closed'] as const;

const TOO_SHORT = `Describe what happened in at least ${MIN_DESCRIPTION_LENGTH} characters.`;

const descriptionSchema = z
  .string(TOO_SHORT)
  .trim()
  .refine((text) => characterCount(text) >= MIN_DESCRIPTION_LENGTH, TOO_SHORT)
  .refine((text) => characterCount(text) <= MAX_DESCRIPTION_LENGTH, `Use at most ${MAX_DESCRIPTION_LENGTH} characters.`)
  .check(storable);

const idsSchema = (max: number) =>
  z
    .array(idSchema)
    .max(max, `Add at most ${max} at once.`)
    .refine((ids) => new Set(ids).size === ids.length, 'One of these is listed twice.')
    .default([]);

/** What happened, as the owner tells it. `claimErrors` holds the rules that depend on the contract. */
export const claimReportSchema = z.object({
  lossDate: daySchema,
  odometerKm: optional(odometerKmSchema),
  description: descriptionSchema,
  facility: optional(requiredText(120)),
});

export const claimInputSchema = claimReportSchema.extend({ photoIds: idsSchema(MAX_PHOTOS_AT_ONCE) });

export const claimAdditionsSchema = z
  .object({
    photoIds: idsSchema(MAX_CLAIM_PHOTOS),
    documentIds: idsSchema(MAX_PHOTOS_AT_ONCE).describe('Glovebox files. The claim keeps its own copy of each.'),
  })
  .refine(({ photoIds, documentIds }) => photoIds.length + documentIds.length > 0, {
    path: ['photoIds'],
    error: 'Name a photo or a document.',
  });

export const claimReadSchema = z.object({ eventsRead: z.int().min(0) });

const externalNumberSchema = requiredText(64)
  .refine((number) => !/^CL-[1-9]\d{5,}$/i.test(number), 'This looks like one of our own numbers. Give it a prefix.')
  .nullish()
  .describe('Its number in another claims system. Staff can then name the claim by it.');

export const phonedClaimSchema = claimReportSchema.extend({ externalNumber: externalNumberSchema });

/** What staff record. Strict, since a misspelled amount would otherwise be dropped without a word. */
export const claimUpdateSchema = z.strictObject({
  status: z.enum(CLAIM_STATUSES).nullish(),
  expectedStatus: z.enum(CLAIM_STATUSES).nullish().describe('Refuses the update unless the claim is still here.'),
  note: z.string().trim().max(2000, 'Use at most 2000 characters.').check(storable).nullish(),
  approvedAmount: amountSchema.nullish(),
  paidAmount: amountSchema.nullish(),
  authorizationNumber: requiredText(64).nullish(),
  externalNumber: externalNumberSchema,
  benefits: benefitUsesSchema.nullish().describe('Replaces the benefits that this claim used.'),
});

/** An event with the same status as the one before it is a message or a changed detail. */
export const claimEventSchema = z.object({ status: z.enum(CLAIM_STATUSES), at: instantSchema, note: z.string() });

const claimFileSchema = z.object({ id: z.string(), title: z.string(), mimeType: z.string(), sizeBytes: z.int() });

export const claimSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  contractId: z.string(),
  contractNumber: z.string(),
  productName: z.string(),
  claimNumber: z.string(),
  status: z.enum(CLAIM_STATUSES),
  source: z.enum(['app', 'phone']),
  late: z.boolean().describe('It arrived after the contract ran out, for a loss within the term.'),
  lossDate: daySchema,
  odometerKm: z.number().nullable(),
  description: z.string(),
  facility: z.string().describe('Empty for a claim that needs no repair shop.'),
  photoIds: z.array(z.string()),
  photos: z.array(claimFileSchema).describe('The files that `photoIds` names.'),
  documents: z.array(claimFileSchema).describe('Copies of glovebox documents.'),
  currency: z.string(),
  approvedAmount: z.number().nullable(),
  paidAmount: z.number().nullable(),
  authorizationNumber: z.string().nullable(),
  submittedAt: instantSchema,
  updatedAt: instantSchema,
  events: z.array(claimEventSchema),
  eventsRead: z.int().optional().describe('How many of the events the owner has read.'),
});

/** The administrator's record, which outlives the owner's asset and account. */
export const claimRecordSchema = claimSchema.omit({ assetId: true, eventsRead: true });

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];
export type ClaimReport = z.infer<typeof claimReportSchema>;
export type PhonedClaim = z.infer<typeof phonedClaimSchema>;
export type ClaimInput = z.infer<typeof claimInputSchema>;
export type ClaimAdditions = z.infer<typeof claimAdditionsSchema>;
export type ClaimUpdate = z.infer<typeof claimUpdateSchema>;
export type ClaimFile = z.infer<typeof claimFileSchema>;
export type ClaimEvent = z.infer<typeof claimEventSchema>;
export type Claim = z.infer<typeof claimSchema>;
export type ClaimRecord = z.infer<typeof claimRecordSchema>;
