import type { Day } from '../common';

export type InServiceWarning = 'before_model_year' | 'after_purchase' | 'long_after_model_year';

export interface InServiceFacts {
  year: number | null;
  inServiceDate: Day | null;
  purchaseDate: Day | null;
}

/** A model year goes on sale in the calendar year before it, and is rarely still unsold three years after. */
const YEARS_EARLY = 1;
const YEARS_LATE = 2;

/** Why an in-service date is probably wrong. It is a warning, never an error. */
export function inServiceWarning({ year, inServiceDate, purchaseDate }: InServiceFacts): InServiceWarning | null {
  if (!inServiceDate) return null;
  const yearsAfter = year ? Number(inServiceDate.slice(0, 4)) - year : 0;
  if (yearsAfter < -YEARS_EARLY) return 'before_model_year';
  if (purchaseDate && inServiceDate > purchaseDate) return 'after_purchase';
  return yearsAfter > YEARS_LATE ? 'long_after_model_year' : null;
}
