import { type Day, type FieldError, plusDays } from '../common';
import type { Contract } from '../contracts/schemas';
import { contractStatus } from '../contracts/status';
import type { ProductKind } from '../products/schemas';
import type { OdometerPoint } from '../readings/schemas';
import type { ClaimReport } from './schemas';

/** A claim may have waited this long in a phone's queue after its contract ran out. */
export const LATE_CLAIM_DAYS = 30;

export type ClaimTerm = Pick<Contract, 'startDate' | 'endDate' | 'maxOdometerKm'>;

export interface ClaimFacts extends ClaimTerm {
  kind: ProductKind | null;
  hasOdometer: boolean;
  today: Day;
}

/** A stolen or written-off asset goes to no shop, and its odometer may be out of reach. */
export const isRepairClaim = (kind: ProductKind | null): boolean => kind !== 'gap' && kind !== 'theft';

/** Before a contract's start date no date of loss would be allowed. */
export const canStartClaim = (contract: Contract, odometerKm: number | null, today: Day): boolean =>
  today >= contract.startDate && contractStatus({ ...contract, odometerKm, today }) === 'active';

export const lastLossDay = ({ endDate }: ClaimTerm, today: Day): Day => (endDate < today ? endDate : today);

function lossDateProblem(lossDate: Day, { startDate, endDate, today }: ClaimFacts): string | null {
  if (lossDate > today) return 'The date of loss can’t be in the future.';
  if (lossDate < startDate) return 'The date of loss is before the contract began.';
  return lossDate > endDate ? 'The date of loss is after the contract ended.' : null;
}

function odometerProblem(odometerKm: number | null, { kind, hasOdometer, maxOdometerKm }: ClaimFacts): string | null {
  if (odometerKm === null) return hasOdometer && isRepairClaim(kind) ? 'Enter the odometer.' : null;
  return maxOdometerKm !== null && odometerKm > maxOdometerKm ? 'The odometer is past the contract’s limit.' : null;
}

/** The form and the server both run this. */
export function claimErrors(report: Omit<ClaimReport, 'description'>, facts: ClaimFacts): FieldError[] {
  const problems = {
    lossDate: lossDateProblem(report.lossDate, facts),
    odometerKm: odometerProblem(report.odometerKm, facts),
    facility: report.facility === null && isRepairClaim(facts.kind) ? 'Enter the repair shop’s name.' : null,
  };
  return Object.entries(problems).flatMap(([field, message]) => (message === null ? [] : [{ field, message }]));
}

/** The day since which the odometer has stayed over a limit. A typo that was corrected doesn't count. */
export function overLimitSince(history: OdometerPoint[], limitKm: number): Day | null {
  return history.reduce<Day | null>(
    (since, { day, odometerKm }) => (odometerKm > limitKm ? (since ?? day) : null),
    null,
  );
}

export type ClaimTiming = 'in_time' | 'late' | 'too_late' | 'not_in_force';

/** The last day on which a contract that has run out takes a claim, or null while it runs. */
export function lateClaimDeadline(
  { endDate }: Pick<Contract, 'endDate'>,
  passedLimitOn: Day | null,
  today: Day,
): Day | null {
  const endedOn = today > endDate ? endDate : null;
  const [ranOutOn] = [endedOn, passedLimitOn].filter((day) => day !== null).sort();
  return ranOutOn === undefined ? null : plusDays(ranOutOn, LATE_CLAIM_DAYS);
}

/** Whether a contract takes a claim that arrives today. `passedLimitOn` is null while it is within its distance. */
export function claimTiming(
  { status, endDate }: Pick<Contract, 'status' | 'endDate'>,
  passedLimitOn: Day | null,
  today: Day,
): ClaimTiming {
  if (status === 'cancelled' || status === 'pending') return 'not_in_force';
  const deadline = lateClaimDeadline({ endDate }, passedLimitOn, today);
  if (deadline === null) return status === 'active' ? 'in_time' : 'not_in_force';
  return today <= deadline ? 'late' : 'too_late';
}
