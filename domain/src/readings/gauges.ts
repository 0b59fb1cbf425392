import type { Fuel } from '../assets/schemas';
import type { Reading } from './schemas';

export type Energy = 'fuel' | 'battery';

const RUNS_ON: Record<Fuel, Energy[]> = {
  gasoline: ['fuel'],
  diesel: ['fuel'],
  hybrid: ['fuel'],
  phev: ['fuel', 'battery'],
  bev: ['battery'],
};

const RESERVE_PERCENT = 15;

export const isLowLevel = (percent: number | null): boolean => percent !== null && percent <= RESERVE_PERCENT;

export const levelOf = (reading: Reading, energy: Energy): number | null =>
  energy === 'fuel' ? reading.fuelPct : reading.batteryPct;

/** The gauges to draw, at least one: those reported, those not shared, and those that the fuel type implies. */
export function gaugesFor(reading: Reading, fuel: Fuel | null): Energy[] {
  const expected = fuel === null ? [] : RUNS_ON[fuel];
  const shown = RUNS_ON.phev.filter((energy) => {
    const reason = reading.missing?.[energy];
    if (reason === 'unsupported') return fuel === 'phev';
    return reason === 'declined' || levelOf(reading, energy) !== null || expected.includes(energy);
  });
  if (shown.length > 0) return shown;
  return reading.missing?.fuel && !reading.missing.battery ? ['battery'] : RUNS_ON[fuel ?? 'gasoline'];
}
