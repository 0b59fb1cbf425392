import type { Day } from '../common';
import { type Limit, measureLimits } from '../limits/limits';
import type { Contract, ContractStatus } from './schemas';

export interface ContractFacts
  extends
    Pick<Contract, 'status' | 'endDate' | 'maxOdometerKm'>,
    Partial<Pick<Contract, 'startDate' | 'startOdometerKm'>> {
  odometerKm: number | null;
  today: Day;
}

/** A contract is good through its end date and up to its limit. Its start matters only to the share used. */
export function contractLimits(facts: ContractFacts): Limit[] {
  const { startDate, endDate, startOdometerKm, maxOdometerKm, odometerKm, today } = facts;
  return measureLimits(
    {
      time: { start: startDate ?? endDate, end: endDate, current: today },
      distance:
        maxOdometerKm === null ? null : { start: startOdometerKm ?? 0, end: maxOdometerKm, current: odometerKm },
    },
    'inclusive',
  );
}

/** The status to show. Cancelled outranks expired. */
export function contractStatus(facts: ContractFacts): ContractStatus {
  if (facts.status === 'cancelled') return facts.status;
  return contractLimits(facts).some(({ reached }) => reached) ? 'expired' : facts.status;
}
