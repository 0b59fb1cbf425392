import { type Reading, TIRE_POSITIONS, type TirePosition } from './schemas';

export const LOW_TIRE_KPA = 200;

/** A missing value is unknown, never low; a reported zero is a flat tire. */
export const isLowTire = (kPa: number | null): boolean => kPa !== null && kPa < LOW_TIRE_KPA;

export const lowTires = (reading: Reading): TirePosition[] =>
  TIRE_POSITIONS.filter((at) => isLowTire(reading.tires[at]));
