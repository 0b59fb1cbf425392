import { denialOf, fromKm } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { type CsvColumns, pagesAsCsv } from '../admin/paging';
import { formatBenefitUse } from '../claims/benefit-text';
import { type ClaimFilter, type DeskClaim, exportVersion, findClaims } from './search';

/** The claims import reads these headings, so an export can be filled in and sent back. */
const COLUMNS: CsvColumns<DeskClaim> = {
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
  export_version: exportVersion,
  external_number: (claim) => claim.externalNumber,
  benefits: (claim) => claim.benefits?.map(formatBenefitUse).join('; '),
  repair_total: (claim) => claim.repairTotal?.toFixed(2),
  deductible_applied: (claim) => claim.deductible?.toFixed(2),
  payee_type: (claim) => claim.payee,
  waiting_on: (claim) => claim.waitingOn,
};

export const claimsAsCsv = (ctx: Context, filter: ClaimFilter) =>
  pagesAsCsv(COLUMNS, (last, limit) =>
    findClaims(ctx, { ...filter, after: last?.claimNumber, limit }, { wholeList: true }),
  );
