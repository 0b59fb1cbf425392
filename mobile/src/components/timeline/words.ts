import { type Day, plusDays } from '@warranty-garage/domain';
import type { CoverPeriod, CoverSpan } from '@warranty-garage/domain/warranty/timeline';

import type { Tone } from '@/constants/theme';
import { coverageTitle } from '@/lib/coverage-text';

export const PERIOD_TONES: Record<CoverPeriod['kind'], Tone> = {
  covered: 'good',
  partial: 'neutral',
  overlap: 'accent',
  gap: 'warning',
};

export const spanName = ({ coverage, contract }: CoverSpan): string =>
  coverage ? coverageTitle(coverage) : contract.productName;

/** The date that its own screen shows: a contract runs through its end date, and a factory coverage up to it. */
export const shownEnd = ({ contract, end, endsBy }: CoverSpan): Day =>
  contract && endsBy === 'time' ? plusDays(end, -1) : end;

/** The odometer that a contract starting on this day still waits for. */
export const awaitedKm = (spans: CoverSpan[], day: Day | null): number | undefined =>
  spans.find(({ start, waitsUntilKm }) => start === day && waitsUntilKm !== undefined)?.waitsUntilKm;

export const isEstimate = (spans: CoverSpan[], day: Day): boolean =>
  spans.some(({ end, endsBy }) => end === day && endsBy === 'forecast');
