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
import { benefitUseSchema, benefitUsesSchema } from '../products/benefit-schemas';
import { TRACKED_FIELDS } from './fields';
import {
  MAX_CLAIM_PHOTOS,
  MAX_DESCRIPTION_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_PHOTOS_AT_ONCE,
  MIN_DESCRIPTION_LENGTH,
} from './limits';

export const CLAIM_STATUSES = ['submitted', 'in_review', 'approved', 'denied', 'paid', 'closed'] as const;
export const PAYEES = ['shop', 'owner', 'lender'] as const;
export const CLAIM_PARTIES = ['owner', 'staff'] as const;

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

const messageTextSchema = z
  .string()
  .trim()
  .refine((text) => characterCount(text) <= MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters.`)
  .check(storable);

const additionsShape = {
  photoIds: idsSchema(MAX_CLAIM_PHOTOS).describe('Photos or PDFs that were uploaded as `claim_photo` documents.'),
  documentIds: idsSchema(MAX_CLAIM_PHOTOS).describe('Glovebox files. The claim keeps its own copy of each.'),
  eventsSeen: z.int().min(0).optional().describe('How many events the sender had seen. A later request stays open.'),
};

export const claimAdditionsSchema = z
  .object(additionsShape)
  .refine(({ photoIds, documentIds }) => photoIds.length + documentIds.length > 0, {
    path: ['photoIds'],
    error: 'Name a photo or a document.',
  });

export const claimMessageSchema = z
  .object({
    text: messageTextSchema.default(''),
    ...additionsShape,
    asksReview: z.boolean().optional().describe('Asks staff to review a denial or a withdrawn approval.'),
  })
  .refine(({ text, photoIds, documentIds }) => text !== '' || photoIds.length + documentIds.length > 0, {
    path: ['text'],
    error: 'Write a message, or add a file.',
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
  note: messageTextSchema.nullish(),
  waitingOn: z.enum(CLAIM_PARTIES).nullish().describe('`owner` asks for a reply. `staff` ends the request.'),
  privateNote: messageTextSchema.nullish().describe('Only staff ever see it.'),
  approvedAmount: amountSchema.nullish().describe('All that the plan pays: after the deductible, with any benefits.'),
  paidAmount: amountSchema.nullish(),
  repairTotal: amountSchema.nullish().describe('The shop’s whole bill, without rental or towing.'),
  deductible: amountSchema.nullish().describe('The deductible that was applied.'),
  payee: z.enum(PAYEES).nullish(),
  overLimit: z.boolean().nullish().describe('Allows this update to go past a cap.'),
  lossDate: daySchema.nullish().describe('A correction.'),
  odometerKm: odometerKmSchema.nullish().describe('A correction.'),
  authorizationNumber: requiredText(64).nullish(),
  externalNumber: externalNumberSchema,
  benefits: benefitUsesSchema.nullish().describe('Replaces the benefits that this claim used.'),
});

export const followUpSchema = z.strictObject({ note: messageTextSchema.default('').describe('The owner sees it.') });

const changedValueSchema = z.union([z.number(), z.string()]).nullable();

const claimChangeSchema = z.object({
  field: z.enum([...TRACKED_FIELDS, 'benefit']),
  benefit: z.string().optional().describe('The benefit whose amount changed.'),
  from: changedValueSchema,
  to: changedValueSchema,
});

/** An event with the same status as the one before it is a message or a changed detail. */
export const claimEventSchema = z.object({
  status: z.enum(CLAIM_STATUSES),
  at: instantSchema,
  note: z.string(),
  kind: z
    .enum(['reply', 'review_request', 'withdrawal', 'follow_up'])
    .optional()
    .describe('`reply` and `review_request` are the owner’s.'),
  asksOwner: z.literal(true).optional(),
  fileIds: z.array(z.string()).optional().describe('The photos and documents that came with it.'),
  changes: z.array(claimChangeSchema).optional(),
});

const claimFileSchema = z.object({
  id: z.string(),
  title: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  serviceDate: daySchema.optional(),
  odometerKm: z.number().optional(),
});

const claimBenefitSchema = benefitUseSchema.extend({
  extra: z.literal(true).optional().describe('It is paid beside the repair, as rental and towing are.'),
});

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
  documents: z.array(claimFileSchema).describe('PDFs, and copies of glovebox documents.'),
  currency: z.string(),
  approvedAmount: z.number().nullable(),
  paidAmount: z.number().nullable(),
  authorizationNumber: z.string().nullable(),
  submittedAt: instantSchema,
  updatedAt: instantSchema,
  events: z.array(claimEventSchema),
  eventsRead: z.int().optional().describe('How many of the events the owner has read.'),
  // A claim that 0.1.0 cached has none of these.
  repairTotal: z.number().nullish(),
  deductible: z.number().nullish(),
  payee: z.enum(PAYEES).nullish(),
  benefits: z.array(claimBenefitSchema).optional().describe('The part of its amount that each benefit took.'),
  waitingOn: z.enum(CLAIM_PARTIES).nullish().describe('Null once it is closed.'),
  followUpOf: z.string().nullish().describe('The number of the claim that this one follows.'),
  followUp: z.string().nullish().describe('The number of the claim that follows this one.'),
});

/** The administrator's record, which outlives the owner's asset and account. */
export const claimRecordSchema = claimSchema.omit({ assetId: true, eventsRead: true });

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];
export type ClaimReport = z.infer<typeof claimReportSchema>;
export type PhonedClaim = z.infer<typeof phonedClaimSchema>;
export type ClaimInput = z.infer<typeof claimInputSchema>;
export type ClaimAdditions = z.infer<typeof claimAdditionsSchema>;
export type ClaimMessage = z.infer<typeof claimMessageSchema>;
export type ClaimChange = z.infer<typeof claimChangeSchema>;
export type ClaimBenefit = z.infer<typeof claimBenefitSchema>;
export type Payee = (typeof PAYEES)[number];
export type ClaimUpdate = z.infer<typeof claimUpdateSchema>;
export type ClaimFile = z.infer<typeof claimFileSchema>;
export type ClaimEvent = z.infer<typeof claimEventSchema>;
export type Claim = z.infer<typeof claimSchema>;
export type ClaimRecord = z.infer<typeof claimRecordSchema>;
