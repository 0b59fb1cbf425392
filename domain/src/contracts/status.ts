import type { Day } from '../common';
import type { Contract, ContractStatus } from './schemas';

export type ContractFacts = Pick<Contract, 'status' | 'endDate' | 'maxOdometerKm'> & {
  odometerKm: number | null;
  today: Day;
};

/** A contract is good through its end date and up to its limit. Cancelled outranks expired. */
export function contractStatus({ status, endDate, maxOdometerKm, odometerKm, today }: ContractFacts): ContractStatus {
  if (status === 'cancelled') return status;
  const pastLimit = maxOdometerKm !== null && odometerKm !== null && odometerKm > maxOdometerKm;
  return today > endDate || pastLimit ? 'expired' : status;
}
