import * as z from 'zod';

import { daySchema, instantSchema } from '../common';

export const CLAIM_STATUSES = ['submitted', 'in_review', 'approved', 'denied', 'paid', 'closed'] as const;

export const claimEventSchema = z.object({ status: z.enum(CLAIM_STATUSES), at: instantSchema, note: z.string() });

export const claimSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  contractId: z.string(),
  claimNumber: z.string(),
  status: z.enum(CLAIM_STATUSES),
  lossDate: daySchema,
  odometerKm: z.number().nullable(),
  description: z.string(),
  facility: z.string(),
  photoIds: z.array(z.string()),
  approvedAmount: z.number().nullable(),
  paidAmount: z.number().nullable(),
  events: z.array(claimEventSchema),
});

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];
export type ClaimEvent = z.infer<typeof claimEventSchema>;
export type Claim = z.infer<typeof claimSchema>;
