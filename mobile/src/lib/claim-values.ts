import { claimErrors, type ClaimFacts, type ClaimReport, type Day, type DistanceUnit } from '@warranty-garage/domain';
import { claimReportSchema } from '@warranty-garage/domain/schemas';

import { shownOdometer, typedOdometerKm } from './odometer-field';

/** A report as it is being filled in. */
export type TypedReport = Omit<ClaimReport, 'lossDate'> & { lossDate: Day | null };

/** What the form's fields hold. `odometer` is in the owner's unit. */
export interface ClaimValues {
  lossDate: Day | null;
  odometer: number | null;
  description: string;
  facility: string;
}

export const toClaimValues = ({ odometerKm, facility, ...rest }: TypedReport, unit: DistanceUnit): ClaimValues => ({
  ...rest,
  odometer: shownOdometer(odometerKm, unit),
  facility: facility ?? '',
});

export function toTypedReport(values: ClaimValues, unit: DistanceUnit, filledInKm: number | null): TypedReport {
  const { lossDate, odometer, description, facility } = values;
  return { lossDate, description, facility, odometerKm: typedOdometerKm(odometer, unit, filledInKm) };
}

/** Every mistake at once, by the form's field. */
export function mistakesIn(typed: TypedReport, facts: ClaimFacts): Partial<Record<keyof ClaimValues, string>> {
  const issues = claimReportSchema.safeParse(typed).error?.issues ?? [];
  const facility = typed.facility?.trim() || null;
  const errors = [
    ...claimErrors({ ...typed, facility, lossDate: typed.lossDate ?? facts.today }, facts),
    ...issues.map(({ path, message }) => ({ field: String(path[0]), message })),
  ];
  return Object.fromEntries(errors.map(({ field, message }) => [field === 'odometerKm' ? 'odometer' : field, message]));
}
