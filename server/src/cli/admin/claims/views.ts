import { movesFrom } from '@warranty-garage/domain';

import type { ClaimDetails } from '../../../services/claims-desk/details';
import type { DeskClaim } from '../../../services/claims-desk/search';
import { record, table } from '../frame';
import { distance, moment, money } from '../frame/values';

const GIST_LENGTH = 40;

function gist(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.length > GIST_LENGTH ? `${letters.slice(0, GIST_LENGTH - 1).join('')}…` : letters.join('');
}

export const claimList = (claims: DeskClaim[]): string =>
  table(
    claims,
    {
      claim: ({ claimNumber, externalNumber }) => claimNumber + (externalNumber ? ` (${externalNumber})` : ''),
      status: (claim) => claim.status + (claim.late ? ' (late)' : ''),
      days: (claim) => claim.ageDays,
      contract: (claim) => claim.contractNumber,
      holder: (claim) => claim.lastName,
      files: (claim) => claim.photoIds.length + claim.documents.length,
      description: (claim) => gist(claim.description),
    },
    'No claims match.',
  );

export function claimSheet(claim: ClaimDetails): string {
  const used = claim.benefits.map(
    ({ benefit, amount, days }) => `${benefit}: ${money(amount, claim.currency)}${days ? `, ${days} days` : ''}`,
  );
  const facts = record({
    Claim: claim.claimNumber + (claim.source === 'phone' ? ', phoned in' : ''),
    'External number': claim.externalNumber,
    Status: claim.status,
    'Can move to': movesFrom(claim.status).join(' or '),
    Late: claim.late ? 'It arrived after the contract ran out, for a loss within the term' : null,
    Contract: `${claim.contractNumber}, ${claim.productName}`,
    Holder: claim.lastName,
    VIN: claim.vin,
    'Date of loss': claim.lossDate,
    Odometer: distance(claim.odometerKm),
    Shop: claim.facility,
    Approved: money(claim.approvedAmount, claim.currency),
    Paid: money(claim.paidAmount, claim.currency),
    Authorization: claim.authorizationNumber,
    'Benefits used': used.join('\n'),
    Files: claim.files.map(({ fileName }) => fileName).join('\n'),
  });
  // Quoted, so that an owner's text can't pass for lines of the record.
  const description = claim.description.replace(/^/gm, '> ');
  const timeline = table(claim.events, { when: (e) => moment(e.at), status: (e) => e.status, message: (e) => e.note });
  return [facts, description, timeline].join('\n\n');
}
