import * as z from 'zod';

import { daySchema, instantSchema } from '../common';

export const CONTRACT_STATUSES = ['pending', 'active', 'expired', 'cancelled'] as const;

export const contractSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  contractNumber: z.string(),
  productName: z.string(),
  /** The administrator's status. `contractStatus` gives the one to show. */
  status: z.enum(CONTRACT_STATUSES),
  startDate: daySchema,
  endDate: daySchema,
  startOdometerKm: z.number().nullable(),
  maxOdometerKm: z.number().nullable(),
  deductible: z.number(),
  currency: z.string(),
  benefits: z.array(z.string()),
  pdfUrl: z.string().nullable(),
  syncedAt: instantSchema,
});

export type ContractStatus = (typeof CONTRACT_STATUSES)[number];
export type Contract = z.infer<typeof contractSchema>;
