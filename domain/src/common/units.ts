export const DISTANCE_UNITS = ['mi', 'km'] as const;
export const PRESSURE_UNITS = ['psi', 'kPa'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

const KM_PER: Record<DistanceUnit, number> = { mi: 1.609344, km: 1 };
const KPA_PER: Record<PressureUnit, number> = { psi: 6.894757293168, kPa: 1 };

export const roundToMetre = (km: number): number => Math.round(km * 1000) / 1000;

/** Odometers and contract limits are kept to the metre, so that 100,000 mi equals 100,000 mi. */
export const toKm = (distance: number, unit: DistanceUnit): number => roundToMetre(distance * KM_PER[unit]);

export const fromKm = (km: number, unit: DistanceUnit): number => km / KM_PER[unit];

export const toKpa = (pressure: number, unit: PressureUnit): number => pressure * KPA_PER[unit];

export const fromKpa = (kPa: number, unit: PressureUnit): number => kPa / KPA_PER[unit];
