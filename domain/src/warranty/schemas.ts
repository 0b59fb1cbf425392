import * as z from 'zod';

import type { FieldError } from '../common';
import { MAX_ODOMETER_KM, optional, requiredText } from '../common/fields';
import { COVERAGE_KINDS } from './kinds';

export const MAX_COVERAGES_PER_ASSET = 20;
const MAX_COVERAGE_MONTHS = 600;

const MONTHS_MESSAGE = `Enter whole months, from 1 to ${MAX_COVERAGE_MONTHS}.`;
const DISTANCE_MESSAGE = 'Enter a distance above zero, or leave it blank.';

export const coverageInputSchema = z.object({
  kind: z.enum(COVERAGE_KINDS, 'Choose a kind.'),
  label: optional(requiredText(40)),
  months: z.number(MONTHS_MESSAGE).int(MONTHS_MESSAGE).min(1, MONTHS_MESSAGE).max(MAX_COVERAGE_MONTHS, MONTHS_MESSAGE),
  /** Rounded down, so that cover is never shown to last longer than it does. */
  distanceKm: optional(
    z
      .number(DISTANCE_MESSAGE)
      .min(1, DISTANCE_MESSAGE)
      .max(MAX_ODOMETER_KM, 'That is more than an odometer can show.')
      .overwrite(Math.floor),
  ),
});

export const coverageSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  kind: z.enum(COVERAGE_KINDS),
  label: z.string().nullable(),
  months: z.number().int(),
  distanceKm: z.number().int().nullable(),
  source: z.enum(['decoded', 'manual']).describe('`decoded` rows are typical terms that the owner has not edited.'),
});

export const TERMS_QUESTIONS = ['fuel', 'boughtNew', 'trim'] as const;

const typicalTermSchema = coverageSchema
  .omit({ id: true, assetId: true, source: true })
  .extend({ note: z.string().nullable() });

export const typicalTermsSchema = z.object({
  applied: z.boolean().describe('Whether the asset’s coverages follow these terms. If not, they are an offer.'),
  terms: z.array(typicalTermSchema),
  restorable: z.array(typicalTermSchema).optional().describe('Terms that the owner removed, and can restore.'),
  questions: z.array(z.enum(TERMS_QUESTIONS)).describe('Unanswered facts that could lengthen a term.'),
  trims: z.array(z.string()).describe('The answers to the `trim` question.'),
  trim: z.string().nullable(),
});

export type CoverageKind = (typeof COVERAGE_KINDS)[number];
export type CoverageInput = z.infer<typeof coverageInputSchema>;
export type Coverage = z.infer<typeof coverageSchema>;
export type TypicalTerms = z.infer<typeof typicalTermsSchema>;

/** The rules that span fields. The form and the server both run them. */
export function coverageErrors({ kind, label, distanceKm }: CoverageInput, hasOdometer: boolean): FieldError[] {
  const errors: FieldError[] = [];
  if (kind === 'other' && label === null) errors.push({ field: 'label', message: 'Name this coverage.' });
  if (!hasOdometer && distanceKm !== null) errors.push({ field: 'distanceKm', message: 'This asset has no odometer.' });
  return errors;
}
