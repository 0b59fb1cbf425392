import {
  type Claim,
  type ClaimChange,
  type ClaimReport,
  type ClaimStatus,
  countedAmount,
  withdrawalOf,
} from '@warranty-garage/domain';

import { t } from '@/i18n';

import type { Format } from './format';

/** "Approved" and "Paid" would mislead where the approval was withdrawn, or nothing was paid. */
export type ShownStatus = ClaimStatus | 'withdrawn' | 'unpaid';

export function shownStatus(claim: Claim): ShownStatus {
  if (claim.status === 'approved' && withdrawalOf(claim)) return 'withdrawn';
  return claim.status === 'paid' && countedAmount(claim) === 0 ? 'unpaid' : claim.status;
}

/** Such as "Approved: $610, was $1,840". */
export function changeText({ field, benefit, from, to }: ClaimChange, currency: string, format: Format): string {
  const words = t.claims.changes;
  function shown(value: ClaimChange['to']): string {
    if (value === null) return words.none;
    if (typeof value === 'number')
      return field === 'odometerKm' ? format.distance(value) : format.money(value, currency);
    return field === 'lossDate' ? format.day(value) : (field === 'payee' && words.payees[value]) || value;
  }
  return words.line(benefit ?? words.fields[field], shown(to), from === null ? null : shown(from));
}

/** A line for each field that an edit changed in a claim that had already arrived. */
export function editedLines(claim: Claim, report: ClaimReport, format: Format): string[] {
  const { form, message } = t.claims;
  const { lossDate, odometerKm, facility, description } = report;
  return [
    lossDate === claim.lossDate ? [] : `${form.lossDate}: ${format.day(lossDate)}`,
    odometerKm === null || odometerKm === claim.odometerKm ? [] : `${form.odometer}: ${format.distance(odometerKm)}`,
    facility === null || facility === claim.facility ? [] : `${form.facility}: ${facility}`,
    description === claim.description ? [] : `${message.description}: ${description}`,
  ].flat();
}
