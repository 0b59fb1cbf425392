import { setImmediate } from 'node:timers/promises';

import { denialOf, fromKm } from '@warranty-garage/domain';
import { stringify } from 'csv-stringify/sync';

import type { Context } from '../../core/context';
import { type ClaimFilter, type DeskClaim, findClaims } from './search';

const CLAIMS_PER_PAGE = 200;

/** The claims import reads these headings, so an export can be filled in and sent back. */
const COLUMNS: Record<string, (claim: DeskClaim) => string | number | null | undefined> = {
  claim_number: (claim) => claim.claimNumber,
  contract_number: (claim) => claim.contractNumber,
  last_name: (claim) => claim.lastName,
  vin: (claim) => claim.vin,
  product_name: (claim) => claim.productName,
  status: (claim) => claim.status,
  submitted_at: (claim) => claim.submittedAt,
  age_days: (claim) => claim.ageDays,
  source: (claim) => claim.source,
  late: (claim) => (claim.late ? 'yes' : 'no'),
  loss_date: (claim) => claim.lossDate,
  odometer_km: (claim) => claim.odometerKm,
  odometer_mi: ({ odometerKm }) => (odometerKm === null ? null : Math.round(fromKm(odometerKm, 'mi'))),
  facility: (claim) => claim.facility,
  description: (claim) => claim.description,
  files: (claim) => claim.photoIds.length + claim.documents.length,
  currency: (claim) => claim.currency,
  approved_amount: (claim) => claim.approvedAmount?.toFixed(2),
  paid_amount: (claim) => claim.paidAmount?.toFixed(2),
  authorization_number: (claim) => claim.authorizationNumber,
  denial_reason: (claim) => denialOf(claim)?.note,
  message: () => null,
  export_version: (claim) => claim.events.length,
};

/** A semicolon is quoted too, since some spreadsheets split at it and would find a formula after it. */
const CSV = { escape_formulas: true, quoted_match: /[;\t\r\n]/, record_delimiter: 'windows' } as const;

/** The matching claims as CSV, a page at a time. The byte-order mark makes Excel read it as UTF-8. */
export async function* claimsAsCsv(ctx: Context, filter: ClaimFilter): AsyncGenerator<string> {
  yield stringify([Object.keys(COLUMNS)], { ...CSV, bom: true });
  for (let after: string | undefined; ; await setImmediate()) {
    const page = await findClaims(ctx, { ...filter, after, limit: CLAIMS_PER_PAGE }, { wholeList: true });
    if (page.length === 0) return;
    yield stringify(
      page.map((claim) => Object.values(COLUMNS).map((cell) => cell(claim))),
      CSV,
    );
    after = page.at(-1)?.claimNumber;
  }
}
