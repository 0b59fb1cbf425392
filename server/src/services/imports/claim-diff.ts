import {
  type ClaimRecord,
  type ClaimUpdate,
  claimUpdateErrors,
  denialOf,
  type FieldError,
  looseKey,
  stepsOfMove,
} from '@warranty-garage/domain';

import { fitsCurrency } from './cells/units';
import type { ClaimChange } from './checking/claim-rows';

const RECORDED_FIELDS = ['approvedAmount', 'paidAmount', 'authorizationNumber'] as const;

/** A denied claim's row repeats the reason before any new message. */
function withoutKnownReason(note: ClaimUpdate['note'], claim: ClaimRecord): ClaimUpdate['note'] {
  const reason = denialOf(claim)?.note;
  return reason && note?.startsWith(`${reason}\n`) ? note.slice(reason.length + 1) : note;
}

/** What a row says that the claim doesn't yet. A row from before the claim's last move can only fill in blanks. */
export function changesIn(update: ClaimUpdate, claim: ClaimRecord): ClaimUpdate {
  const { status, approvedAmount, paidAmount, authorizationNumber } = update;
  const note = withoutKnownReason(update.note, claim);
  const isMove = !!status && status !== claim.status;
  // An office's spreadsheet holds 0 where there is no amount yet.
  const isNew = (amount: unknown, stored: number | null, step: string) =>
    amount !== stored && (amount !== 0 || stored !== null || status === step);
  const wasSaid = claim.events.some((event) => event.note === note) && !(isMove && status === 'denied');
  // An export that went through a spreadsheet has lost its leading zeros.
  const knownAs = [claim.authorizationNumber, claim.authorizationNumber?.replace(/^0+/, '')];
  const changes = Object.entries({
    status: isMove ? status : undefined,
    note: wasSaid ? undefined : note,
    approvedAmount: isNew(approvedAmount, claim.approvedAmount, 'approved') ? approvedAmount : undefined,
    paidAmount: isNew(paidAmount, claim.paidAmount, 'paid') ? paidAmount : undefined,
    authorizationNumber: knownAs.includes(authorizationNumber) ? undefined : authorizationNumber,
  });
  const isPast = isMove && claim.events.some((event) => event.status === status);
  const blanks: string[] = denialOf(claim) ? [] : RECORDED_FIELDS.filter((field) => claim[field] === null);
  // A claim that was paid without an amount took the approved one, which the payment's own row corrects.
  if (status === 'paid' && claim.paidAmount === claim.approvedAmount) blanks.push('paidAmount');
  return Object.fromEntries(
    changes.filter(([field, value]) => value !== undefined && (!isPast || blanks.includes(field))),
  );
}

/** An export that is sent back must not undo what the desk has recorded since. */
function undoneFields(changes: ClaimUpdate, claim: ClaimRecord, version = claim.events.length): FieldError[] {
  if (version === claim.events.length) return [];
  return RECORDED_FIELDS.filter((field) => field in changes && claim[field] !== null).map((field) => ({
    field,
    message: `The claim changed after this file was exported, and now has ${claim[field]}. Export it again.`,
  }));
}

export function errorsOf(changes: ClaimUpdate, claim: ClaimRecord, row: ClaimChange): FieldError[] {
  // A file may lack the number's leading zeros, or its suffix.
  if (!looseKey(claim.contractNumber).includes(looseKey(row.contractNumber ?? ''))) {
    return [{ field: 'contractNumber', message: `This claim is on contract ${claim.contractNumber}.` }];
  }
  if (changes.status && !stepsOfMove(claim.status, changes.status)) {
    return [{ field: 'status', message: `The claim is ${claim.status}, so it can’t move to ${changes.status}.` }];
  }
  if (!row.currencies.every((mark) => fitsCurrency(mark, claim.currency))) {
    return [{ field: 'claimNumber', message: `This claim’s amounts are in ${claim.currency}.` }];
  }
  const undone = undoneFields(changes, claim, row.version);
  return undone.length > 0 ? undone : claimUpdateErrors(claim, changes);
}
