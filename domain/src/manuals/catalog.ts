import * as z from 'zod';

import { type FieldError, foldText, looseKey } from '../common';
import { instantSchema, optional, requiredText, webLinkSchema } from '../common/fields';
import { makeKey } from './makes';
import { modelKey } from './models';
import { MANUAL_KINDS, TEXT_STATES, unsearchablePagesShape } from './schemas';

const YEAR_MESSAGE = 'Enter a model year, such as 2022.';

/** Forms and spreadsheets give a year as text, and some exports as 2022.0. */
const yearSchema = z.preprocess(
  (value) => (typeof value === 'string' && /^\s*\d{4}(\.0+)?\s*$/.test(value) ? Number(value) : value),
  z.number(YEAR_MESSAGE).int(YEAR_MESSAGE).min(1885, YEAR_MESSAGE).max(2199, YEAR_MESSAGE),
);

/** "Owner’s Manual" is `owners_manual`. */
const kindSchema = z.preprocess(
  (value) => MANUAL_KINDS.find((kind) => typeof value === 'string' && looseKey(kind) === looseKey(value)) ?? value,
  z.enum(MANUAL_KINDS, `Use one of: ${MANUAL_KINDS.join(', ')}.`),
);

const languageSchema = z
  .string()
  .trim()
  .regex(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,2}$/i, 'Use a language code, such as en or fr-CA.')
  .overwrite((tag) => tag.replace(/^[a-z]+/i, (language) => language.toLowerCase()));

/** A cell pasted from a web page may hold line breaks and hard spaces. */
const lineSchema = (max: number, what: string) =>
  requiredText(max, `Enter the ${what}.`).overwrite((text) => text.replace(/\s+/g, ' '));

export const nameSchema = (what: string) =>
  lineSchema(60, what).refine((name) => !name || looseKey(name), 'Use letters or digits.');

export const catalogInputSchema = z.object({
  make: nameSchema('make'),
  model: nameSchema('model'),
  yearFrom: yearSchema,
  yearTo: optional(yearSchema).describe('Left out, the manual is for `yearFrom` alone.'),
  title: lineSchema(200, 'title'),
  kind: optional(kindSchema).describe('`owners_manual` if left out.'),
  language: optional(languageSchema).describe('`en` if left out.'),
  url: optional(webLinkSchema),
});

export const catalogEntrySchema = z.object({
  id: z.string(),
  make: z.string(),
  model: z.string(),
  yearFrom: z.number().int(),
  yearTo: z.number().int(),
  title: z.string(),
  kind: z.enum(MANUAL_KINDS),
  language: z.string(),
  /** Null for a PDF. The next three are null for a link. */
  url: z.string().nullable(),
  sizeBytes: z.number().int().nullable(),
  textState: z.enum(TEXT_STATES).nullable(),
  pageCount: z.number().int().nullable(),
  textVersion: z.number().int().nullable(),
  ...unsearchablePagesShape,
  updatedAt: instantSchema,
});

export const publishedEntrySchema = catalogEntrySchema.extend({ outcome: z.enum(['added', 'updated', 'unchanged']) });

export const makerPageSchema = z.object({
  make: z.string(),
  /** Null where the operator has hidden the page. */
  url: z.string().nullable(),
  source: z.enum(['bundled', 'operator']),
});

export type CatalogInput = z.infer<typeof catalogInputSchema>;
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
export type PublishedEntry = z.infer<typeof publishedEntrySchema>;
export type MakerPage = z.infer<typeof makerPageSchema>;

/** An input with its defaults, and the `identity` that every spelling of the same manual shares. */
export function settledEntry(input: CatalogInput) {
  const { make, model, yearFrom, title } = input;
  const [yearTo, language] = [input.yearTo ?? yearFrom, input.language ?? 'en'];
  const identity = [makeKey(make), modelKey(make, model), yearFrom, yearTo, foldText(language), looseKey(title)];
  const kind = input.kind ?? 'owners_manual';
  return { ...input, yearTo, language, kind, makeKey: makeKey(make), identity: identity.join(' ') };
}

export function catalogErrors({ yearFrom, yearTo, url }: CatalogInput, hasFile: boolean): FieldError[] {
  const errors: FieldError[] = [];
  if (yearTo !== null && yearTo < yearFrom) errors.push({ field: 'yearTo', message: 'This is before the first year.' });
  if (hasFile === (url !== null)) errors.push({ field: 'url', message: 'Give either a link or a PDF.' });
  return errors;
}
