import type { Asset } from '../assets/schemas';
import { type Day, daysBetween } from '../common';
import { COVERAGE_KINDS } from './kinds';
import type { Coverage } from './schemas';
import { coverageStanding, type CoverageStanding, type CoverageStatus, EXPIRING_DAYS, EXPIRING_KM } from './standing';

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

export interface LimitsUsed {
  /** From 0 to 1, or null when unknown or unlimited. */
  time: number | null;
  distance: number | null;
  /** The limit to speak of: one that is close, else the one that is more used up. */
  nearer: 'time' | 'distance';
}

export function limitsUsed(coverage: RatedCoverage, inServiceDate: Day | null): LimitsUsed {
  const { endDate, daysLeft, distanceKm, kmLeft } = coverage;
  const termDays = inServiceDate === null || endDate === null ? null : daysBetween(inServiceDate, endDate);
  const used = (left: number | null, whole: number | null) =>
    left === null || whole === null ? null : Math.min(1, 1 - left / whole);
  const time = used(daysLeft, termDays);
  const distance = used(kmLeft, distanceKm);
  const urgency = (share: number | null, left: number | null, closeAt: number) =>
    (share ?? -1) + Number(left !== null && left <= closeAt);
  const isDistance = urgency(distance, kmLeft, EXPIRING_KM) > urgency(time, daysLeft, EXPIRING_DAYS);
  return { time, distance, nearer: isDistance ? 'distance' : 'time' };
}
