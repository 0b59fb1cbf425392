import type { ClaimUpdate } from '@warranty-garage/domain';
import { claimUpdateSchema } from '@warranty-garage/domain/schemas';

import { claimKey } from '../../claims/records';
import { isDamaged, readIdentifier, readText, wordReader } from '../cells/text';
import type { Row, RowKind } from './row-reader';

const columns = {
  claimNumber: ['claim_number', 'claim', 'claim id'],
  externalNumber: ['external_number', 'external claim number', 'external id', 'external claim id'],
  status: ['status', 'claim status', 'new status'],
  // Not "notes" or "comments": offices keep private remarks there, and the owner sees this text.
  note: ['message', 'note', 'owner message', 'message to owner', 'customer message', 'note to owner'],
  denialReason: ['denial_reason', 'denied reason', 'reason denied', 'reason for denial'],
  approvedAmount: ['approved_amount', 'approved', 'amount approved', 'authorized amount', 'approved cents'],
  paidAmount: ['paid_amount', 'paid', 'amount paid', 'payment amount', 'paid cents'],
  authorizationNumber: [
    'authorization_number',
    'authorisation number',
    'authorization',
    'authorisation',
    'auth number',
    'auth code',
    'authorization code',
  ],
  // These change nothing, and are compared with the claim.
  contractNumber: ['contract_number', 'contract'],
  suffix: ['contract_suffix'],
  currency: ['currency', 'currency code', 'ccy'],
  version: ['export_version'],
} as const;

type ClaimField = keyof typeof columns;

export interface ClaimChange {
  /** Our number, or the external one. */
  claimNumber: string;
  update: ClaimUpdate;
  /** The currency signs or codes that the amounts were written with. */
  currencies: string[];
  contractNumber?: string;
  /** How many events the claim had when it was exported. */
  version?: number;
}

const readStatus = wordReader({
  submitted: ['new', 'received'],
  in_review: ['under review', 'review', 'reviewing'],
  approved: ['authorized', 'authorised'],
  denied: ['declined', 'rejected'],
  paid: [],
  closed: [],
});

/** An empty cell changes nothing: blank is not zero. */
function read(row: Row<ClaimField>): ClaimChange {
  const number = row.literal('claimNumber', readIdentifier);
  if (number === null) row.refuse('claimNumber', 'Each row needs a claim number.');
  const status = row.value('status', readStatus);
  const approved = row.value('approvedAmount', row.parsers.money);
  const paid = row.value('paidAmount', row.parsers.money);
  const message = row.value('note', readText);
  const reason = status === 'denied' ? row.value('denialReason', readText) : null;
  const update = row.checked(claimUpdateSchema, {
    status: status ?? undefined,
    note: [reason, message].filter(Boolean).join('\n') || undefined,
    approvedAmount: approved?.amount,
    paidAmount: paid?.amount,
    authorizationNumber: row.value('authorizationNumber', readIdentifier) ?? undefined,
    externalNumber: row.value('externalNumber', readIdentifier) ?? undefined,
  });
  const contract = row.value('contractNumber', (cell) => (isDamaged(cell) ? null : String(cell)));
  const suffix = row.value('suffix', readIdentifier);
  return {
    claimNumber: claimKey(number ?? ''),
    update,
    currencies: [approved?.currency, paid?.currency, row.value('currency', readText)?.toUpperCase()].flatMap(
      (mark) => mark ?? [],
    ),
    contractNumber: contract && suffix ? `${contract}-${suffix}` : (contract ?? undefined),
    version: row.value('version', row.parsers.number) ?? undefined,
  };
}

export const claimRows: RowKind<ClaimField, ClaimChange> = {
  layout: { columns, required: ['claimNumber'] },
  essentials: [
    {
      name: 'a status',
      fields: ['status'],
      heading: /\b(?:status|stat|sts|decision|disposition|outcome)(?: code)?$/,
      isTypical: (cell) => /^(?:approved|authori[sz]ed|denied|declined|rejected|paid|closed)$/i.test(cell),
    },
  ],
  dateFields: [],
  numberFields: ['approvedAmount', 'paidAmount'],
  keyField: 'claimNumber',
  keyOf: ({ claimNumber }) => claimNumber,
  read,
};
