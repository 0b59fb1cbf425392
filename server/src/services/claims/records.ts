import { type ClaimRecord, fromMinorUnits } from '@warranty-garage/domain';

import { found } from '../../core/problems';
import type { ClaimRow } from '../../models/claims';
import type { Db } from '../../models/tables';

type ClaimWithContract = ClaimRow & Pick<ClaimRecord, 'contractNumber' | 'productName' | 'currency'>;

/** Stays within both databases' limits on bound values. */
const CLAIMS_PER_QUERY = 1000;

/** Staff name a claim by its number in any case. */
export const claimKey = (claimNumber: string): string => claimNumber.trim().toUpperCase();

/** Narrow it, then pass its rows to `toClaimRecords`. */
export function selectClaims(db: Db) {
  return db
    .selectFrom('claims')
    .innerJoin('contracts', 'contracts.id', 'claims.contractId')
    .selectAll('claims')
    .select(['contracts.contractNumber', 'contracts.productName', 'contracts.currency']);
}

const toAmount = (minor: number | null) => (minor === null ? null : fromMinorUnits(minor));

function toBareRecord(row: ClaimWithContract): ClaimRecord {
  return {
    id: row.id,
    contractId: row.contractId,
    contractNumber: row.contractNumber,
    productName: row.productName,
    claimNumber: row.claimNumber,
    status: row.status,
    source: row.source,
    late: row.late === 1,
    lossDate: row.lossDate,
    odometerKm: row.odometerKm,
    description: row.description,
    facility: row.facility,
    photoIds: [],
    photos: [],
    documents: [],
    currency: row.currency,
    approvedAmount: toAmount(row.approvedMinor),
    paidAmount: toAmount(row.paidMinor),
    authorizationNumber: row.authorizationNumber,
    submittedAt: row.submittedAt,
    updatedAt: row.updatedAt,
    events: [],
  };
}

async function addEventsAndFiles(db: Db, records: ClaimRecord[]): Promise<void> {
  const byId = new Map(records.map((record) => [record.id, record]));
  const ids = [...byId.keys()];
  const events = await db
    .selectFrom('claimEvents')
    .selectAll()
    .where('claimId', 'in', ids)
    .orderBy('position')
    .execute();
  for (const { claimId, status, at, note } of events) byId.get(claimId)?.events.push({ status, at, note });

  const files = await db
    .selectFrom('claimFiles')
    .innerJoin('documents', 'documents.id', 'claimFiles.documentId')
    .select(['claimId', 'copiedFrom', 'id', 'title', 'mimeType', 'sizeBytes'])
    .where('claimId', 'in', ids)
    .orderBy('position')
    .$narrowType<{ mimeType: string; sizeBytes: number }>()
    .execute();
  for (const { claimId, copiedFrom, ...file } of files)
    byId.get(claimId)?.[copiedFrom ? 'documents' : 'photos'].push(file);
  for (const record of records) record.photoIds = record.photos.map(({ id }) => id);
}

/** In the order of the rows. */
export async function toClaimRecords(db: Db, rows: ClaimWithContract[]): Promise<ClaimRecord[]> {
  const records = rows.map(toBareRecord);
  for (let from = 0; from < records.length; from += CLAIMS_PER_QUERY) {
    await addEventsAndFiles(db, records.slice(from, from + CLAIMS_PER_QUERY));
  }
  return records;
}

export async function claimByNumber(db: Db, claimNumber: string): Promise<ClaimRecord> {
  const rows = await selectClaims(db).where('claimNumber', '=', claimKey(claimNumber)).execute();
  return found((await toClaimRecords(db, rows))[0], 'claim');
}

/** Holds the claim until the transaction ends, so that whoever changes it next sees this change. */
export async function lockClaim(trx: Db, claimNumber: string, now: Date): Promise<ClaimRecord> {
  await trx
    .updateTable('claims')
    .set({ updatedAt: now.toISOString() })
    .where('claimNumber', '=', claimKey(claimNumber))
    .execute();
  return claimByNumber(trx, claimNumber);
}
