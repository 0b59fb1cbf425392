import {
  claimErrors,
  type ClaimFacts,
  type ClaimReport,
  type Day,
  type DistanceUnit,
  fromKm,
  toKm,
} from '@warranty-garage/domain';
import { claimReportSchema } from '@warranty-garage/domain/schemas';

/** A report as it is being filled in. */
export type TypedReport = Omit<ClaimReport, 'lossDate'> & { lossDate: Day | null };

/** What the form's fields hold. `odometer` is in the owner's unit. */
export interface ClaimValues {
  lossDate: Day | null;
  odometer: number | null;
  description: string;
  facility: string;
}

const shown = (km: number | null, unit: DistanceUnit) => (km === null ? null : Math.round(fromKm(km, unit)));

export const toClaimValues = ({ odometerKm, facility, ...rest }: TypedReport, unit: DistanceUnit): ClaimValues => ({
  ...rest,
  odometer: shown(odometerKm, unit),
  facility: facility ?? '',
});

/** An odometer that was left as it was filled in keeps its exact value, so rounding can't push it past a limit. */
export function toTypedReport(values: ClaimValues, unit: DistanceUnit, filledInKm: number | null): TypedReport {
  const { lossDate, odometer, description, facility } = values;
  const typedKm = odometer === null ? null : toKm(odometer, unit);
  return { lossDate, description, facility, odometerKm: odometer === shown(filledInKm, unit) ? filledInKm : typedKm };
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
