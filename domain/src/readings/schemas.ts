import * as z from 'zod';

import { daySchema, instantSchema, odometerKmSchema } from '../common/fields';
import { SIGNALS, type TIRE_POSITIONS } from './signals';

export const CHARGING_STATES = ['charging', 'plugged', 'unplugged'] as const;
export const CONNECTION_STATUSES = ['active', 'revoked', 'error'] as const;

const ODOMETER_SOURCES = ['car', 'typed'] as const;
const MISSING_REASONS = ['unsupported', 'declined'] as const;
const TROUBLES = ['asleep', 'provider', 'maker_account', 'remote_access_off', 'unsupported', 'different_car'] as const;

const measure = z.number().nullable();
const bySignal = <Value extends z.ZodType>(value: Value) => z.partialRecord(z.enum(SIGNALS), value);

/** Every asset in the Garage carries one, so empty optional fields are omitted. */
export const readingSchema = z.object({
  assetId: z.string(),
  status: z.enum(CONNECTION_STATUSES).nullable().describe('The car link’s status; null when the asset has no link.'),
  odometerKm: measure,
  fuelPct: measure,
  batteryPct: measure,
  charging: z.enum(CHARGING_STATES).nullable(),
  notCharging: z
    .literal(true)
    .optional()
    .describe('The car is not charging, and `charging` is null because it doesn’t report its cable.'),
  tires: z.object({ fl: measure, fr: measure, rl: measure, rr: measure }),
  recordedAt: instantSchema.nullable().describe('The time of the newest value.'),
  earlier: bySignal(instantSchema).optional().describe('The time of each value that is older than `recordedAt`.'),
  odometerSource: z.enum(ODOMETER_SOURCES).optional(),
  kmPerDay: z.number().optional().describe('The usual pace, over the six months up to the last odometer.'),
  heldOdometerKm: z.number().optional().describe('A doubtful report that does not count yet.'),
  missing: bySignal(z.enum(MISSING_REASONS)).optional().describe('A null value that is not listed here is unknown.'),
  trouble: z.enum(TROUBLES).optional().describe('Why the car is not reporting.'),
});

export const typedOdometerSchema = z.object({
  odometerKm: odometerKmSchema,
  typedAt: instantSchema
    .refine((at) => at >= '2000', 'Check the date on this phone.')
    .optional()
    .describe('When the owner typed it, if it waited in a queue. With it, sending twice changes nothing.'),
  sentAt: instantSchema.optional().describe('The same clock’s time at sending, which corrects a clock that is off.'),
});

export const odometerPointSchema = z.object({
  day: daySchema.describe('The day in UTC, so it can be one ahead of the phone’s.'),
  odometerKm: z.number(),
});

export const odometerEntrySchema = z.object({
  id: z.string(),
  odometerKm: z.number(),
  recordedAt: instantSchema,
  source: z.enum(ODOMETER_SOURCES),
  outlier: z.boolean().describe('It does not fit the later readings, so the history leaves it out.'),
});

export type OdometerSource = (typeof ODOMETER_SOURCES)[number];
export type TirePosition = (typeof TIRE_POSITIONS)[number];
export type ChargingState = (typeof CHARGING_STATES)[number];
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];
export type Signal = (typeof SIGNALS)[number];
export type MissingReason = (typeof MISSING_REASONS)[number];
export type Trouble = (typeof TROUBLES)[number];
export type Reading = z.infer<typeof readingSchema>;
export type TypedOdometer = z.infer<typeof typedOdometerSchema>;
export type OdometerEntry = z.infer<typeof odometerEntrySchema>;
export type OdometerPoint = z.infer<typeof odometerPointSchema>;
