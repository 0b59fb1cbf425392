import {
  type BenefitUse,
  claimBill,
  type ClaimEvent,
  type ClaimRecord,
  isFromOwner,
  movesFrom,
} from '@warranty-garage/domain';

import type { ClaimDetails } from '../../../services/claims-desk/details';
import type { DeskClaim } from '../../../services/claims-desk/search';
import { balanceTable } from '../balances';
import { record, table } from '../frame';
import { describeChange, distance, moment, money } from '../frame/values';

const GIST_LENGTH = 40;

function gist(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.length > GIST_LENGTH ? `${letters.slice(0, GIST_LENGTH - 1).join('')}…` : letters.join('');
}

function waitingOn({ waitingOn: party, events }: ClaimRecord) {
  const last = events.at(-1);
  if (party !== 'staff' || !last || !isFromOwner(last)) return party ?? null;
  return last.kind === 'review_request' ? 'staff (review asked)' : 'staff (new reply)';
}

/** What the owner is told, once the repair's total is known. */
export function billLine(claim: ClaimRecord): string | null {
  const bill = claimBill(claim);
  if (!bill || bill.ownerPays === null) return null;
  const [total, plan, owner] = [bill.repairTotal, bill.planPays, bill.ownerPays].map((amount) =>
    money(amount, claim.currency),
  );
  return `of the repair’s ${total}, the plan pays ${plan} and the owner ${owner}`;
}

export const claimList = (claims: DeskClaim[]): string =>
  table(
    claims,
    {
      claim: ({ claimNumber, externalNumber }) => claimNumber + (externalNumber ? ` (${externalNumber})` : ''),
      status: (claim) => claim.status + (claim.late ? ' (late)' : ''),
      'waiting on': waitingOn,
      days: (claim) => claim.ageDays,
      contract: (claim) => claim.contractNumber,
      holder: (claim) => claim.lastName,
      files: (claim) => claim.photoIds.length + claim.documents.length,
      description: (claim) => gist(claim.description),
    },
    'No claims match.',
  );

function describeUse({ benefit, amount, days, visits, tires }: BenefitUse, currency: string): string {
  const counts = [
    days > 0 && `${days} days`,
    visits !== 1 && `${visits} visits`,
    tires !== undefined && `${tires} tires`,
  ];
  return `${benefit}: ${[money(amount, currency), ...counts].filter(Boolean).join(', ')}`;
}

function describeFile({ files, documents }: ClaimDetails, fileId: string): string {
  const { serviceDate, odometerKm = null } = documents.find(({ id }) => id === fileId) ?? {};
  const name = files.find(({ id }) => id === fileId)?.fileName;
  return [name, serviceDate && `serviced ${serviceDate}`, distance(odometerKm)].filter(Boolean).join(', ');
}

/** So that an owner's text can't pass for lines of the record. */
const quoted = (text: string) => text && text.replace(/^/gm, '> ');

function describeEvent(claim: ClaimDetails, event: ClaimEvent): string {
  const { kind, note, asksOwner, changes = [], fileIds = [] } = event;
  return [
    kind === 'review_request' && 'Asks for a review',
    kind === 'withdrawal' && 'Approval withdrawn',
    kind === 'follow_up' && `Opened ${claim.followUp}`,
    isFromOwner(event) ? quoted(note) : note,
    asksOwner && '(asks for a reply)',
    ...changes.map((change) => describeChange({ ...change, field: change.benefit?.toLowerCase() ?? change.field })),
    ...fileIds.map((id) => `File: ${describeFile(claim, id)}`),
  ]
    .filter(Boolean)
    .join('\n');
}

export function claimSheet(claim: ClaimDetails): string {
  const { currency, benefits = [], repairTotal = null, deductible = null } = claim;
  const facts = record({
    Claim: claim.claimNumber + (claim.source === 'phone' ? ', phoned in' : ''),
    'External number': claim.externalNumber,
    Status: claim.status,
    'Waiting on': waitingOn(claim),
    'Follow-up of': claim.followUpOf,
    'Followed by': claim.followUp,
    'Can move to': movesFrom(claim.status).join(' or '),
    Late: claim.late ? 'It arrived after the contract ran out, for a loss within the term' : null,
    Contract: `${claim.contractNumber}, ${claim.productName}`,
    Holder: claim.lastName,
    VIN: claim.vin,
    'Date of loss': claim.lossDate,
    Odometer: distance(claim.odometerKm),
    Shop: claim.facility,
    Approved: money(claim.approvedAmount, currency),
    Paid: money(claim.paidAmount, currency),
    'Repair total': money(repairTotal, currency),
    Deductible: money(deductible, currency),
    Payee: claim.payee,
    Bill: billLine(claim),
    Authorization: claim.authorizationNumber,
    'Benefits used': benefits.map((use) => describeUse(use, currency)).join('\n'),
    Files: claim.files.map(({ id }) => describeFile(claim, id)).join('\n'),
  });
  const timeline = table(claim.events, {
    when: (event) => moment(event.at),
    from: (event) => (isFromOwner(event) ? 'owner' : null),
    status: (event) => event.status,
    message: (event) => describeEvent(claim, event),
  });
  const notes = table(
    claim.privateNotes,
    { when: ({ at }) => moment(at), by: ({ actor }) => actor, 'private note': ({ text }) => text },
    '',
  );
  return [facts, quoted(claim.description), timeline, notes, balanceTable(claim)].filter(Boolean).join('\n\n');
}
