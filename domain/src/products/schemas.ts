import * as z from 'zod';

import { looseKey } from '../common';
import { amountSchema, instantSchema, odometerKmSchema, requiredText, webLinkSchema } from '../common/fields';
import { benefitSchema, capsSchema, clauseSchema, countSchema, MAX_BENEFITS } from './benefit-schemas';
import { coverageTableSchema } from './table';

export const PRODUCT_KINDS = [
  'service_contract',
  'gap',
  'tire_and_wheel',
  'key',
  'prepaid_maintenance',
  'appearance',
  'dent',
  'windshield',
  'theft',
  'roadside',
  'other',
] as const;

const MAX_PRODUCT_TERMS = 5000;
const MAX_PLACEMENTS = 500;

export const productCodeSchema = requiredText(40, 'Give the product code.').toUpperCase();

/** Unlike `optional`, it also describes replies, which the same shapes serve. */
const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null as never);

const termsSchema = z.array(clauseSchema, 'Give a list of terms.').max(MAX_PRODUCT_TERMS);

const phoneSchema = z.strictObject({
  purpose: z.enum(['authorization', 'claims', 'roadside', 'service']),
  number: requiredText(40).regex(
    /^\+?[ ().-]*\d[\dA-Za-z ().,-]*$/,
    'Give a phone number, such as (800) 555-0142 or 1-800-555-PLAN.',
  ),
  hours: orNull(requiredText(120)),
});

const stepsSchema = z.array(clauseSchema).max(50);

const transferRuleSchema = z.strictObject({
  fee: amountSchema.optional(),
  withinDays: countSchema.positive().optional().describe('Counted from the sale.'),
  steps: stepsSchema.default([]),
});

/** price × (1 − the larger used share of days or distance) − claims paid − fee */
const refundRuleSchema = z.strictObject({
  fullRefundDays: countSchema
    .default(0)
    .describe('Days from the start in which, with no claims, the price comes back.'),
  byDistance: z.boolean().default(true),
  lessClaims: z.boolean().default(true),
  fee: amountSchema.default(0),
});

/** Staff's word on what a phrase of the wording means. With no parts, it names none. */
const placementSchema = z.strictObject({
  phrase: clauseSchema,
  parts: z.array(requiredText(120)).max(200).default([]),
  verdict: z.enum(['covered', 'excluded', 'conditional']).optional(),
});

const productShape = {
  name: requiredText(120, 'Name the product.'),
  kind: z.enum(PRODUCT_KINDS),
  basedOn: productCodeSchema.optional().describe('Makes it a tier, which adds to that product’s terms.'),
  drops: termsSchema.optional().describe('The base’s terms, systems and benefits that a tier leaves out.'),
  summary: orNull(clauseSchema),
  /** `listed` covers only what it names. `all_but_excluded` covers any part that it doesn't exclude. */
  scope: z.enum(['listed', 'all_but_excluded']).default('listed'),
  covered: termsSchema.default([]),
  /** More covered terms, grouped. A system without parts is covered as a whole. */
  systems: z
    .array(z.strictObject({ name: requiredText(120), parts: termsSchema.default([]), caps: capsSchema.optional() }))
    .max(200)
    .default([]),
  excluded: termsSchema.default([]),
  benefits: z.array(benefitSchema).max(MAX_BENEFITS).default([]),
  /** Both must pass. */
  waitingPeriod: orNull(z.strictObject({ days: countSchema.default(0), distanceKm: odometerKmSchema.default(0) })),
  /** The amount is the contract's own. */
  deductibleRule: orNull(
    z.strictObject({ per: z.enum(['visit', 'repair', 'claim']), waivedAtSeller: z.boolean().default(false) }),
  ),
  duties: stepsSchema.optional().describe('What the owner must do to stay covered.'),
  transfer: orNull(clauseSchema),
  transferRule: transferRuleSchema.optional(),
  cancellation: orNull(clauseSchema),
  refundRule: refundRuleSchema.optional(),
  // The rest is not sold wording: changing it adds no revision.
  claimSteps: stepsSchema.default([]),
  phones: z.array(phoneSchema).max(8).default([]),
  bookingUrl: webLinkSchema.optional(),
  placements: z.array(placementSchema).max(MAX_PLACEMENTS).optional(),
};

/** Strict, since a misspelled `excluded` would otherwise publish a product that excludes nothing. */
export const productInputSchema = z.strictObject(productShape).superRefine((product, context) => {
  const listed = product.systems.reduce((sum, { parts }) => sum + parts.length, product.covered.length);
  if (listed + product.excluded.length > MAX_PRODUCT_TERMS) {
    context.addIssue({ code: 'custom', path: ['covered'], message: `List at most ${MAX_PRODUCT_TERMS} terms in all.` });
  }
  if (product.drops && !product.basedOn) {
    context.addIssue({ code: 'custom', path: ['drops'], message: 'Only a tier drops terms. Give `basedOn` too.' });
  }
  const keys = product.benefits.map(({ name }) => looseKey(name));
  keys.forEach((key, at) => {
    if (keys.indexOf(key) === at) return;
    context.addIssue({ code: 'custom', path: ['benefits', at, 'name'], message: 'Another benefit has this name.' });
  });
});

/** One revision of a product. Its wording never changes, and `id` names it. */
export const productSchema = z.object({
  id: z.string(),
  code: z.string(),
  revision: z.int(),
  ...productShape,
  // A product that 0.1.0 cached on a phone has neither of these.
  edition: z.int().optional().describe('Rises when the revision’s table, placements or contact details change.'),
  table: coverageTableSchema.optional(),
});

export const productHeadingSchema = productSchema
  .pick({ code: true, name: true, kind: true, revision: true })
  .extend({ basedOn: z.string().nullable(), publishedAt: instantSchema });

export type ProductKind = (typeof PRODUCT_KINDS)[number];
export type ProductInput = z.infer<typeof productInputSchema>;
export type Product = z.infer<typeof productSchema>;
export type ProductHeading = z.infer<typeof productHeadingSchema>;
export type ProductPhone = Product['phones'][number];
