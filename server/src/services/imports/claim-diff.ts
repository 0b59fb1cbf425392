import {
  type BenefitUse,
  type ClaimRecord,
  type ClaimUpdate,
  countedAmount,
  countedUses,
  denialOf,
  type FieldError,
  foldText,
  looseKey,
  stepsOfMove,
} from '@warranty-garage/domain';

import type { AuditEntry } from '../admin/audit';
import { type DeskClaim, exportVersion } from '../claims-desk/search';
import { formatBenefitUse } from '../claims/benefit-text';
import { fitsCurrency } from './cells/units';
import type { ClaimRowChange } from './checking/claim-rows';

const RECORDED_FIELDS = [
  'approvedAmount',
  'paidAmount',
  'repairTotal',
  'deductible',
  'payee',
  'authorizationNumber',
] as const;

const usesKey = (uses: BenefitUse[]) =>
  uses
    .map((use) => formatBenefitUse({ ...use, benefit: looseKey(use.benefit), tires: use.tires ?? use.visits }))
    .sort()
    .join();

/** Whether a row's uses are the claim's, or were before a lower payment cut them. */
function hasUses(claim: ClaimRecord, { benefits, approvedAmount, paidAmount }: ClaimUpdate): boolean {
  const uses = benefits ?? [];
  const amount = paidAmount || approvedAmount || countedAmount(claim);
  return [uses, countedUses({ amount, uses })].map(usesKey).includes(usesKey(claim.benefits ?? []));
}

/** A denied claim's row repeats the reason before any new message. */
function withoutKnownReason(note: ClaimUpdate['note'], claim: ClaimRecord): ClaimUpdate['note'] {
  const reason = denialOf(claim)?.note;
  return reason && note?.startsWith(`${reason}\n`) ? note.slice(reason.length + 1) : note;
}

/** What a row says that the claim doesn't yet. A row from before the claim's last move can only fill in blanks. */
export function changesIn(update: ClaimUpdate, claim: DeskClaim): ClaimUpdate {
  const { status, approvedAmount, paidAmount, authorizationNumber, externalNumber } = update;
  const { repairTotal, deductible, payee, benefits } = update;
  const note = withoutKnownReason(update.note, claim);
  const isMove = !!status && status !== claim.status;
  // An office's spreadsheet holds 0 where there is no amount yet.
  const isNew = (amount: unknown, stored: number | null, step: string) =>
    amount !== stored && (amount !== 0 || stored !== null || status === step);
  const wasSaid = claim.events.some((event) => event.note === note) && !(isMove && status === 'denied');
  // An export that went through a spreadsheet has lost its leading zeros.
  const ifNew = (number: string | null | undefined, stored: string | null) =>
    number === stored || number === stored?.replace(/^0+/, '') ? undefined : number;
  const changes = Object.entries({
    status: isMove ? status : undefined,
    note: wasSaid ? undefined : note,
    approvedAmount: isNew(approvedAmount, claim.approvedAmount, 'approved') ? approvedAmount : undefined,
    paidAmount: isNew(paidAmount, claim.paidAmount, 'paid') ? paidAmount : undefined,
    repairTotal: repairTotal === claim.repairTotal ? undefined : repairTotal,
    deductible: isNew(deductible, claim.deductible ?? null, 'approved') ? deductible : undefined,
    payee: payee === claim.payee ? undefined : payee,
    benefits: hasUses(claim, update) ? undefined : benefits,
    authorizationNumber: ifNew(authorizationNumber, claim.authorizationNumber),
    externalNumber: ifNew(externalNumber, claim.externalNumber),
  });
  const isPast = isMove && claim.events.some((event) => event.status === status);
  const blanks: string[] = denialOf(claim) ? [] : RECORDED_FIELDS.filter((field) => claim[field] === null);
  if (!denialOf(claim) && claim.approvedAmount !== 0 && !claim.benefits?.length) blanks.push('benefits');
  if (claim.externalNumber === null) blanks.push('externalNumber');
  // A claim that was paid without an amount took the approved one, which the payment's own row corrects.
  if (status === 'paid' && claim.paidAmount === claim.approvedAmount) blanks.push('paidAmount');
  return Object.fromEntries(
    changes.filter(([field, value]) => value !== undefined && (!isPast || blanks.includes(field))),
  );
}

/** What a row would undo: a change since its export, a value that was replaced, or another external number. */
export function undoneFields(
  changes: ClaimUpdate,
  claim: DeskClaim,
  row: ClaimRowChange,
  trail: AuditEntry[],
): FieldError[] {
  const isOldExport = row.version !== undefined && row.version !== exportVersion(claim);
  const stored = { ...claim, benefits: claim.benefits?.map(formatBenefitUse).join('; ') || null };
  const comparable = (value: unknown) => (Array.isArray(value) ? usesKey(value as BenefitUse[]) : value);
  const wasReplaced = (field: keyof ClaimUpdate) =>
    trail.some(
      ({ target, details }) =>
        target === claim.claimNumber && comparable(details[field]) === comparable(changes[field]),
    );
  return ([...RECORDED_FIELDS, 'benefits', 'externalNumber'] as const)
    .filter((field) => field in changes && stored[field] !== null)
    .filter((field) => isOldExport || field === 'externalNumber' || wasReplaced(field))
    .map((field) => ({
      field,
      message: `The claim now has ${stored[field]}, and this would undo that. If that is meant, give --overwrite.`,
    }));
}

const partsOf = (number: string) =>
  foldText(number)
    .replace(/^0+/, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whole numbers are compared. A file may lack the leading zeros or the punctuation, but 12-345 is not 123-45. */
export function isSameContract(stored: string, written: string): boolean {
  const [ours, theirs] = [partsOf(stored), partsOf(written)];
  const between = ours.length === theirs.length ? '-' : '';
  return ours.join(between) === theirs.join(between);
}

export function errorsOf(changes: ClaimUpdate, claim: ClaimRecord, row: ClaimRowChange): FieldError[] {
  if (changes.status && !stepsOfMove(claim.status, changes.status)) {
    return [{ field: 'status', message: `The claim is ${claim.status}, so it can’t move to ${changes.status}.` }];
  }
  if (!row.currencies.every((mark) => fitsCurrency(mark, claim.currency))) {
    return [{ field: 'claimNumber', message: `This claim’s amounts are in ${claim.currency}.` }];
  }
  return [];
}
