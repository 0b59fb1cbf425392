import * as z from 'zod';

import { FUELS } from '../assets/schemas';
import { ASSET_TYPES } from '../assets/traits';

/** A value that the decoder isn't sure of is null. */
export const decodedVinSchema = z.object({
  vin: z.string(),
  year: z.number().int().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  type: z.enum(ASSET_TYPES).nullable(),
  fuel: z.enum(FUELS).nullable().describe('A VIN seldom says whether a hybrid plugs in.'),
  usMarket: z.boolean().describe('The model is registered for sale in the US, and the check digit is right.'),
});

export type DecodedVin = z.infer<typeof decodedVinSchema>;
