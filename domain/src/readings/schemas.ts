import * as z from 'zod';

import { instantSchema } from '../common';

export const TIRE_POSITIONS = ['fl', 'fr', 'rl', 'rr'] as const;
export const CHARGING_STATES = ['charging', 'plugged', 'unplugged'] as const;
export const CONNECTION_STATUSES = ['active', 'revoked', 'error'] as const;

const measure = z.number().nullable();

export const readingSchema = z.object({
  assetId: z.string(),
  /** The car link's status; null when the asset has no link. */
  status: z.enum(CONNECTION_STATUSES).nullable(),
  odometerKm: measure,
  fuelPct: measure,
  batteryPct: measure,
  charging: z.enum(CHARGING_STATES).nullable(),
  tires: z.object({ fl: measure, fr: measure, rl: measure, rr: measure }),
  recordedAt: instantSchema.nullable(),
});

export type TirePosition = (typeof TIRE_POSITIONS)[number];
export type Reading = z.infer<typeof readingSchema>;
