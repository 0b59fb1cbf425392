import * as z from 'zod';

import { amountSchema, daySchema, requiredText } from '../common/fields';

/** Room for a whole section of a contract, pasted as one text. */
const MAX_CLAUSE_LENGTH = 20_000;
const MAX_COUNT = 10_000;
export const MAX_BENEFITS = 50;

export const clauseSchema = requiredText(MAX_CLAUSE_LENGTH);
export const countSchema = z.int('Give a whole number.').min(0).max(MAX_COUNT);

const benefitNameSchema = requiredText(120, 'Name the benefit.');

const capShape = {
  unit: z.enum(['money', 'days', 'visits', 'tires']),
  limit: amountSchema.positive('A cap is more than zero.'),
  /** A year runs from the contract's start date or its anniversary. */
  per: z.enum(['claim', 'year', 'term']),
};

const capSchema = z.strictObject(capShape).refine(({ unit, limit }) => unit === 'money' || Number.isInteger(limit), {
  path: ['limit'],
  error: 'Days, visits and tires are whole numbers.',
});

/** The caps of one benefit or system. */
export const capsSchema = z
  .array(capSchema)
  .max(12)
  .refine(
    (caps) => new Set(caps.map(({ unit, per }) => `${unit} ${per}`)).size === caps.length,
    'Two caps have the same unit and period.',
  );

export const benefitSchema = z.strictObject({
  name: benefitNameSchema,
  description: clauseSchema.nullable().default(null),
  caps: capsSchema.default([]),
  /** Its caps limit everything that the product pays, such as a key plan's yearly sum. */
  limitsAll: z.boolean().default(false),
  // These have no defaults, so that publishing an unchanged 0.1.0 file adds no revision.
  dailyRate: amountSchema.positive('A daily rate is more than zero.').optional(),
  deductible: amountSchema.optional().describe('Replaces the contract’s deductible for this benefit.'),
  formerNames: z.array(benefitNameSchema).max(20).optional().describe('Its names in earlier revisions.'),
});

/** What one claim used of one benefit or capped system. Strict, since a misspelled `amount` would count as nothing. */
export const benefitUseSchema = z.strictObject({
  benefit: benefitNameSchema,
  amount: amountSchema.default(0),
  days: countSchema.default(0),
  visits: countSchema.default(1),
  tires: countSchema.optional(),
});

export const benefitUsesSchema = z.array(benefitUseSchema).max(MAX_BENEFITS);

/** What a contract's claims add up to in one contract year, counted from 0. Each claim is one visit. */
export const claimTotalSchema = z.object({
  year: z.int(),
  amount: z.number(),
  days: z.int(),
  visits: z.int(),
  tires: z.int().optional(),
});

/** The same for one benefit or capped system. */
export const benefitTotalSchema = claimTotalSchema.extend({ benefit: z.string() });

/** One cap as staff see it today. */
export const balanceSchema = z.object({
  benefit: z.string(),
  ...capShape,
  used: z.number(),
  left: z.number(),
  renewsOn: daySchema.nullable(),
});

export type Benefit = z.infer<typeof benefitSchema>;
export type BenefitCap = z.infer<typeof capSchema>;
export type BenefitUse = z.infer<typeof benefitUseSchema>;
export type ClaimTotal = z.infer<typeof claimTotalSchema>;
export type BenefitTotal = z.infer<typeof benefitTotalSchema>;
export type Balance = z.infer<typeof balanceSchema>;
