import * as z from 'zod';

import { normalizeIdentifier } from '../assets/vin';
import { looseKey } from '../common';
import {
  amountSchema,
  daySchema,
  idSchema,
  instantSchema,
  odometerKmSchema,
  requiredText,
  storable,
} from '../common/fields';
import { balanceSchema, benefitTotalSchema, claimTotalSchema } from '../products/benefit-schemas';
import { productCodeSchema, productSchema } from '../products/schemas';

export const CONTRACT_STATUSES = ['pending', 'active', 'expired', 'cancelled'] as const;

const MAX_ADD_ONS = 20;

const hasLetterOrDigit = (text: string) => looseKey(text) !== '';

export const contractNumberSchema = requiredText(64, 'Enter the contract number.').refine(
  (number) => number === '' || hasLetterOrDigit(number),
  'A contract number has letters or digits.',
);

export const lastNameSchema = requiredText(120, 'Enter the last name.').refine(
  (name) => name === '' || hasLetterOrDigit(name),
  'A last name has letters.',
);

const identifierSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .regex(/^[A-Z0-9]{6,20}$/, 'A VIN or hull number has 6 to 20 letters and digits.');

/** Staff name a contract by its number in any case. Punctuation counts: 12-345 and 123-45 are two contracts. */
export const contractKey = (contractNumber: string): string => contractNumber.trim().toUpperCase();

const refundBasisSchema = z.object({
  price: z.number(),
  lienholder: z.string().nullable(),
  claimsPaid: z.number(),
  hasClaims: z.boolean().describe('A claim has been made, and not denied.'),
});

/** A contract without its product's terms, which many contracts share. */
export const contractSummarySchema = z.object({
  id: z.string(),
  assetId: z.string(),
  contractNumber: z.string(),
  productName: z.string(),
  /** The administrator's status. `contractStatus` gives the one to show. */
  status: z.enum(CONTRACT_STATUSES),
  cancelDate: daySchema.nullish(),
  startDate: daySchema,
  endDate: daySchema,
  startOdometerKm: z.number().nullable(),
  maxOdometerKm: z.number().nullable(),
  /** Null when the administrator gave none, which is not the same as zero. */
  deductible: z.number().nullable(),
  currency: z.string(),
  benefits: z.array(z.string()),
  pdfUrl: z.string().nullable(),
  /** `id` changes when the administrator replaces the copy. */
  copy: z.object({ id: z.string(), sizeBytes: z.int() }).nullable(),
  productId: z.string().nullable(),
  productEdition: z.int().optional().describe('The product’s `edition`. Fetch the product again when it changes.'),
  addOnEditions: z
    .array(z.object({ id: z.string(), edition: z.int() }))
    .optional()
    .describe('The same for each add-on.'),
  refundBasis: refundBasisSchema.nullish().describe('Null without a price, and for a holder after the purchaser.'),
  benefitTotals: z.array(benefitTotalSchema),
  claimTotals: z.array(claimTotalSchema).optional(),
  sample: z.boolean(),
  syncedAt: instantSchema,
});

export const contractSchema = contractSummarySchema.extend({
  product: productSchema.nullable(),
  addOns: z.array(productSchema).optional(),
});

/** What the administrator publishes. An omitted field stays as it is, and null clears one. */
export const contractInputSchema = z
  .object({
    lastName: lastNameSchema,
    coBuyerLastName: lastNameSchema.nullable().describe('It links the contract too. A new `lastName` clears it.'),
    vin: identifierSchema.nullable(),
    productName: requiredText(120, 'Name the product.'),
    productCode: productCodeSchema.nullable(),
    addOnCodes: z
      .array(productCodeSchema)
      .max(MAX_ADD_ONS)
      .overwrite((codes) => [...new Set(codes)].sort())
      .describe('Further products that were sold with it.'),
    status: z.enum(CONTRACT_STATUSES),
    cancelDate: daySchema.nullable().describe('Without it, a cancellation is dated today.'),
    startDate: daySchema,
    endDate: daySchema,
    startOdometerKm: odometerKmSchema.nullable(),
    maxOdometerKm: odometerKmSchema.nullable(),
    deductible: amountSchema.nullable(),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as USD.'),
    benefits: z.array(requiredText(500)).max(200),
    sellingDealer: requiredText(200).nullable(),
    retailPrice: amountSchema.nullable().describe('What the customer paid for the contract.'),
    lienholder: requiredText(200).nullable(),
  })
  .partial();

export const adminContractSchema = contractSchema
  .omit({ assetId: true, sample: true, addOnEditions: true, refundBasis: true })
  .extend({
    lastName: z.string(),
    coBuyerLastName: z.string().nullable(),
    vin: z.string().nullable(),
    productCode: z.string().nullable(),
    addOnCodes: z.array(z.string()),
    sellingDealer: z.string().nullable(),
    retailPrice: z.number().nullable(),
    lienholder: z.string().nullable(),
    balances: z.array(balanceSchema),
    heldSince: instantSchema.nullable().describe('When a transfer or a new last name started its present holder.'),
    copyWithheld: z.boolean().describe('The copy is an earlier holder’s, so only staff get it.'),
    link: z.object({ status: z.enum(['active', 'suspended']), linkedAt: instantSchema, email: z.string() }).nullable(),
  });

/** A contract as staff list it: the published fields, without its product's terms, copy or link. */
export const contractListingSchema = adminContractSchema.pick({
  id: true,
  contractNumber: true,
  syncedAt: true,
  ...(Object.fromEntries(contractInputSchema.keyof().options.map((field) => [field, true])) as Record<
    keyof ContractInput,
    true
  >),
});

export const transferInputSchema = contractInputSchema.pick({ coBuyerLastName: true, lienholder: true }).extend({
  lastName: lastNameSchema,
  toFormerHolder: z.boolean().optional().describe('Lets the accounts that it was earlier transferred from link it.'),
});

/** Why a contract has left an owner's list. */
export const contractNoticeSchema = z.object({
  contractId: z.string(),
  assetId: z.string(),
  contractNumber: z.string(),
  productName: z.string().describe('As it was when the owner linked it.'),
  reason: z.enum(['on_hold', 'transferred', 'released']),
  at: instantSchema,
});

/** What the sandbox suggests on the Link contract form. */
export const sampleContractSchema = adminContractSchema.pick({
  contractNumber: true,
  lastName: true,
  productName: true,
  vin: true,
});

/** A name that can't match, an empty one included, is a miss like any other. */
export const linkInputSchema = z.object({
  assetId: idSchema,
  contractNumber: contractNumberSchema,
  lastName: z.string('Enter the last name.').max(120, 'Use at most 120 characters.').check(storable),
});

export type ContractStatus = (typeof CONTRACT_STATUSES)[number];
export type ContractSummary = z.infer<typeof contractSummarySchema>;
export type Contract = z.infer<typeof contractSchema>;
export type ContractInput = z.infer<typeof contractInputSchema>;
export type AdminContract = z.infer<typeof adminContractSchema>;
export type ContractListing = z.infer<typeof contractListingSchema>;
export type ContractNotice = z.infer<typeof contractNoticeSchema>;
export type TransferInput = z.infer<typeof transferInputSchema>;
export type LinkInput = z.infer<typeof linkInputSchema>;
export type SampleContract = z.infer<typeof sampleContractSchema>;
