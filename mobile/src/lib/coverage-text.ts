import { type Coverage, limitAsWrittenKm, toKm } from '@warranty-garage/domain';

import { t } from '@/i18n';

import type { Format } from './format';

export const DAYS_PER_MONTH = 365.25 / 12;
const COUNT_DAYS_UP_TO = 90;
const COUNT_MONTHS_UP_TO = 23;

export const coverageName = ({ kind, label }: Pick<Coverage, 'kind' | 'label'>): string =>
  label ?? t.warranty.kinds[kind];

/** "Basic warranty". */
export const coverageTitle = (coverage: Pick<Coverage, 'kind' | 'label'>): string =>
  t.warranty.coverageNamed(coverageName(coverage));

/** Rounded down, so that it never promises more than is left: "31 days", "14 months", "3 yr 2 mo". */
export function spanOfDays(days: number): string {
  if (days <= COUNT_DAYS_UP_TO) return t.warranty.days(days);
  const months = Math.floor((days + 1) / DAYS_PER_MONTH);
  if (months <= COUNT_MONTHS_UP_TO) return t.warranty.months(months);
  const years = Math.floor(months / 12);
  return months % 12 === 0 ? t.warranty.years(years) : t.warranty.yearsAndMonths(years, months % 12);
}

export const distanceLimit = (distanceKm: number, format: Format): string =>
  format.distance(limitAsWrittenKm(distanceKm, format.distanceUnit));

/** "36 months or 36,000 mi". */
export function limitsInWords(
  { months, distanceKm }: Pick<Coverage, 'months' | 'distanceKm'>,
  format: Format,
  hasOdometer: boolean,
): string {
  const time = t.warranty.months(months);
  if (distanceKm !== null) return t.warranty.limits(time, distanceLimit(distanceKm, format));
  return hasOdometer ? t.warranty.unlimited(time) : time;
}

/** Notes on typical terms are written in miles, as US booklets are. */
export const noteInUnits = (note: string, format: Format): string =>
  note.replace(/\b(\d+(?:,\d{3})*)[\s-]mi(?:les?)?\b/gi, (_, miles: string) =>
    format.distance(toKm(Number(miles.replaceAll(',', '')), 'mi')),
  );
