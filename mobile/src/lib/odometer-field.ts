import { type DistanceUnit, fromKm, toKm } from '@warranty-garage/domain';

/** A stored odometer as a form shows it: whole, and in the owner's unit. */
export const shownOdometer = (km: number | null, unit: DistanceUnit): number | null =>
  km === null ? null : Math.round(fromKm(km, unit));

/** An odometer that was left as it was filled in keeps its exact value, so rounding can't push it past a limit. */
export function typedOdometerKm(
  typed: number | null,
  unit: DistanceUnit,
  filledInKm: number | null = null,
): number | null {
  if (typed === shownOdometer(filledInKm, unit)) return filledInKm;
  return typed === null ? null : toKm(typed, unit);
}
