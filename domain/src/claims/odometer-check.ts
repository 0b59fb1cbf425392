import { type Day, daysBetween } from '../common';

/** A claim's odometer may differ from a reading by this much, and by a long day's drive for each day between them. */
const TOLERANCE_KM = 1000;
const MAX_KM_PER_DAY = 300;

export interface OdometerReference {
  source: 'reading' | 'contract_start';
  odometerKm: number;
}

/** The known figure that makes a claim's odometer look like a typo, or null. The owner may still confirm it. */
export function conflictingOdometer(
  { odometerKm, lossDate }: { odometerKm: number; lossDate: Day },
  reading: { odometerKm: number; day: Day } | null,
  contractStartKm: number | null,
): OdometerReference | null {
  if (reading) {
    const driven = odometerKm - reading.odometerKm;
    if (Math.abs(driven) <= TOLERANCE_KM) return null;
    const range = daysBetween(reading.day, lossDate) * MAX_KM_PER_DAY;
    if (driven < Math.min(0, range) - TOLERANCE_KM || driven > Math.max(0, range) + TOLERANCE_KM) {
      return { source: 'reading', odometerKm: reading.odometerKm };
    }
  }
  if (contractStartKm === null || odometerKm >= contractStartKm - TOLERANCE_KM) return null;
  return { source: 'contract_start', odometerKm: contractStartKm };
}
