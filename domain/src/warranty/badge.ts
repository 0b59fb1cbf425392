import type { Asset } from '../assets/schemas';
import type { Day } from '../common';
import { type Coverage, COVERAGE_KINDS } from './schemas';
import { coverageStanding, type CoverageStanding, type CoverageStatus } from './standing';

export type RatedCoverage = Coverage & CoverageStanding;

type Warranted = Pick<Asset, 'coverages' | 'inServiceDate' | 'reading'>;

export const broadestFirst = (a: Coverage, b: Coverage): number =>
  COVERAGE_KINDS.indexOf(a.kind) - COVERAGE_KINDS.indexOf(b.kind) || (a.label ?? '').localeCompare(b.label ?? '');

/** An asset's coverages with what is left of each, broadest first. */
export function rateCoverages({ coverages, inServiceDate, reading }: Warranted, today: Day): RatedCoverage[] {
  const odometerKm = reading?.odometerKm ?? null;
  return coverages
    .map((coverage) => ({ ...coverage, ...coverageStanding({ ...coverage, inServiceDate, odometerKm, today }) }))
    .sort(broadestFirst);
}

const BADGE_ORDER: CoverageStatus[] = ['expiring', 'active', 'unknown', 'expired'];

/** The coverage that speaks for the asset: one that is expiring, else the broadest active one. Null with none on file. */
export function leadingCoverage(asset: Warranted, today: Day): RatedCoverage | null {
  const rank = ({ status }: RatedCoverage) => BADGE_ORDER.indexOf(status);
  return rateCoverages(asset, today).sort((a, b) => rank(a) - rank(b))[0] ?? null;
}
