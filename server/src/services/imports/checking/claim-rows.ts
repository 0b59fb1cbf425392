import type { BenefitUse, ClaimUpdate } from '@warranty-garage/domain';
import { claimUpdateSchema } from '@warranty-garage/domain/schemas';

import { BENEFIT_USE_HINT, parseBenefitUse } from '../../claims/benefit-text';
import { claimKey } from '../../claims/records';
import { isDamaged, readIdentifier, readText, wordReader } from '../cells/text';
import { Unreadable } from '../cells/unreadable';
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
  benefits: ['benefits', 'benefit', 'benefits used', 'benefit used'],
  repairTotal: ['repair_total', 'repair order total', 'ro total'],
  // Not "deductible" or "payee", which in other systems' reports hold the contract's deductible and a name.
  deductible: ['deductible_applied'],
  payee: ['payee_type'],
  // These change nothing, and are compared with the claim.
  contractNumber: ['contract_number', 'contract'],
  suffix: ['contract_suffix'],
  currency: ['currency', 'currency code', 'ccy'],
  version: ['export_version'],
} as const;

type ClaimField = keyof typeof columns;

export interface ClaimRowChange {
  /** Our number, or the external one. */
  claimNumber: string;
  update: ClaimUpdate;
  /** The currency signs or codes that the amounts were written with. */
  currencies: string[];
  contractNumber?: string;
  /** The claim's `exportVersion` when it was exported. */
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

const readPayee = wordReader({
  shop: ['repair shop', 'repair facility', 'facility', 'dealer'],
  owner: ['customer', 'holder', 'contract holder'],
  lender: ['lienholder'],
});

/** Uses with semicolons or line breaks between. Adds the currencies of their amounts to `currencies`. */
function readBenefits(row: Row<ClaimField>, text: string, currencies: (string | undefined)[]): BenefitUse[] {
  const written = text.split(/[;\n]/).filter((use) => use.trim() !== '');
  return written.map((typed) => {
    const use = parseBenefitUse(typed, (figure) => {
      const { amount, currency } = row.parsers.money(figure, 'benefits');
      currencies.push(currency);
      return amount;
    });
    if (!use) throw new Unreadable(`${BENEFIT_USE_HINT} Put a semicolon between two benefits.`);
    return use;
  });
}

/** An empty cell changes nothing: blank is not zero. */
function read(row: Row<ClaimField>): ClaimRowChange {
  const number = row.literal('claimNumber', readIdentifier);
  if (number === null) row.refuse('claimNumber', 'Each row needs a claim number.');
  const status = row.value('status', readStatus);
  const currencies = [row.value('currency', readText)?.toUpperCase()];
  function amountIn(field: ClaimField) {
    const money = row.value(field, row.parsers.money);
    currencies.push(money?.currency);
    return money?.amount;
  }
  const message = row.value('note', readText);
  const reason = status === 'denied' ? row.value('denialReason', readText) : null;
  const update = row.checked(claimUpdateSchema, {
    status: status ?? undefined,
    note: [reason, message].filter(Boolean).join('\n') || undefined,
    approvedAmount: amountIn('approvedAmount'),
    paidAmount: amountIn('paidAmount'),
    repairTotal: amountIn('repairTotal') || undefined,
    deductible: amountIn('deductible'),
    payee: row.value('payee', readPayee) ?? undefined,
    benefits: row.value('benefits', (cell) => readBenefits(row, readText(cell), currencies)) ?? undefined,
    authorizationNumber: row.value('authorizationNumber', readIdentifier) ?? undefined,
    externalNumber: row.value('externalNumber', readIdentifier) ?? undefined,
  });
  const contract = row.value('contractNumber', (cell) => (isDamaged(cell) ? null : String(cell)));
  const suffix = row.value('suffix', readIdentifier);
  return {
    claimNumber: claimKey(number ?? ''),
    update,
    currencies: currencies.flatMap((mark) => mark ?? []),
    contractNumber: contract && suffix ? `${contract}-${suffix}` : (contract ?? undefined),
    version: row.value('version', row.parsers.number) ?? undefined,
  };
}

export const claimRows: RowKind<ClaimField, ClaimRowChange> = {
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
  numberFields: ['approvedAmount', 'paidAmount', 'repairTotal', 'deductible'],
  keyField: 'claimNumber',
  keyOf: ({ claimNumber }) => claimNumber,
  read,
};
