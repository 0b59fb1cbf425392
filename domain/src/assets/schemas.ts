import * as z from 'zod';

import type { Day, FieldError } from '../common';
import { daySchema, instantSchema, optional, requiredText } from '../common/fields';
import { readingSchema } from '../readings/schemas';
import { coverageSchema } from '../warranty/schemas';
import { ASSET_TYPES } from './traits';
import { hullNumberSchema, vinSchema } from './vin';

export const MAX_ASSETS = 500;
export const FUELS = ['gasoline', 'diesel', 'hybrid', 'phev', 'bev'] as const;
export const ASSET_COLORS = ['indigo', 'sky', 'teal', 'green', 'amber', 'red', 'pink', 'slate'] as const;

const YEAR_MESSAGE = 'Enter the model year, such as 2022.';

export const assetInputSchema = z.object({
  type: z.enum(ASSET_TYPES, 'Choose a type.'),
  vin: optional(vinSchema),
  hullNumber: optional(hullNumberSchema),
  /** Defaults to the model. */
  nickname: optional(requiredText(60)),
  year: z.number(YEAR_MESSAGE).int(YEAR_MESSAGE).min(1885, YEAR_MESSAGE),
  make: requiredText(60, 'Enter the make.'),
  model: requiredText(60, 'Enter the model.'),
  purchaseDate: optional(daySchema),
  inServiceDate: optional(daySchema),
  /** Null until the owner says. */
  boughtNew: optional(z.boolean()),
  fuel: optional(z.enum(FUELS)),
  color: optional(z.enum(ASSET_COLORS)),
});

export const assetSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(ASSET_TYPES),
  vin: z.string().nullable(),
  hullNumber: z.string().nullable(),
  nickname: z.string(),
  year: z.number().int(),
  make: z.string(),
  model: z.string(),
  purchaseDate: daySchema.nullable(),
  inServiceDate: daySchema.nullable(),
  boughtNew: z.boolean().nullable(),
  fuel: z.enum(FUELS).nullable(),
  color: z.enum(ASSET_COLORS).nullable(),
  connectionId: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  reading: readingSchema.nullable(),
  coverages: z.array(coverageSchema),
});

export type Fuel = (typeof FUELS)[number];
export type AssetColor = (typeof ASSET_COLORS)[number];
export type AssetInput = z.infer<typeof assetInputSchema>;
export type Asset = z.infer<typeof assetSchema>;

/** Makers sell a model year up to two calendar years early. */
export const MODEL_YEARS_AHEAD = 2;

/** The rules that span fields or need today's date. The form and the server both run them. */
export function assetErrors(asset: AssetInput, today: Day): FieldError[] {
  const errors: FieldError[] = [];
  if (asset.type === 'vehicle' && asset.vin === null) errors.push({ field: 'vin', message: 'Enter the VIN.' });
  if (asset.year > Number(today.slice(0, 4)) + MODEL_YEARS_AHEAD) errors.push({ field: 'year', message: YEAR_MESSAGE });
  for (const field of ['purchaseDate', 'inServiceDate'] as const) {
    const day = asset[field];
    if (day !== null && day > today) errors.push({ field, message: 'Choose today or an earlier date.' });
  }
  return errors;
}
