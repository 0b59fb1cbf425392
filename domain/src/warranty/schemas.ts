import * as z from 'zod';

/** Broadest first. `other` goes by the owner's own label, such as "Hull". */
export const COVERAGE_KINDS = ['basic', 'powertrain', 'ev_battery', 'corrosion', 'other'] as const;

export const coverageSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  kind: z.enum(COVERAGE_KINDS),
  label: z.string().nullable(),
  months: z.number().int(),
  distanceKm: z.number().int().nullable(),
  source: z.enum(['decoded', 'manual']),
});

export type CoverageKind = (typeof COVERAGE_KINDS)[number];
export type Coverage = z.infer<typeof coverageSchema>;
