import type { Asset } from '../assets/schemas';
import { ASSET_TRAITS } from '../assets/traits';
import type { Day } from '../common';
import { estimatedDaysLeft, type Limit } from '../limits/limits';
import { COVERAGE_KINDS } from './kinds';
import type { Coverage } from './schemas';
import { coverageLimits, type CoverageStanding, type CoverageStatus, standingFromLimits } from './standing';

export type RatedCoverage = Coverage & CoverageStanding & { limits: Limit[] };

type Warranted = Pick<Asset, 'type' | 'coverages' | 'inServiceDate' | 'reading'>;

const byKind = (a: Coverage, b: Coverage) => COVERAGE_KINDS.indexOf(a.kind) - COVERAGE_KINDS.indexOf(b.kind);

export const broadestFirst = (a: Coverage, b: Coverage): number =>
  byKind(a, b) || a.months - b.months || (a.label ?? '').localeCompare(b.label ?? '');

const nextToEndFirst = (a: RatedCoverage, b: RatedCoverage) =>
  Number(a.status === 'expired') - Number(b.status === 'expired') ||
  estimatedDaysLeft(a.limits) - estimatedDaysLeft(b.limits);

/** An asset's coverages with what is left of each: broadest first and, within a kind, the next to end first. */
export function rateCoverages({ type, coverages, inServiceDate, reading }: Warranted, today: Day): RatedCoverage[] {
  const odometerKm = reading?.odometerKm ?? null;
  return coverages
    .map((stored) => {
      // Release 0.1.0 kept distance limits when an asset became a type that has no odometer.
      const coverage = ASSET_TRAITS[type].hasOdometer ? stored : { ...stored, distanceKm: null };
      const limits = coverageLimits({ ...coverage, inServiceDate, odometerKm, today });
      return { ...coverage, ...standingFromLimits(limits), limits };
    })
    .sort((a, b) => byKind(a, b) || nextToEndFirst(a, b) || broadestFirst(a, b));
}

const BADGE_ORDER: CoverageStatus[] = ['expiring', 'active', 'unknown', 'expired'];

/** The coverage that the badge names: one that is expiring, else the broadest active one. Null with none on file. */
export function leadingCoverage(asset: Warranted, today: Day): RatedCoverage | null {
  const rank = ({ status }: RatedCoverage) => BADGE_ORDER.indexOf(status);
  return rateCoverages(asset, today).sort((a, b) => rank(a) - rank(b))[0] ?? null;
}
