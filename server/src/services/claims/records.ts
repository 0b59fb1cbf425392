import { type ClaimRecord, fromMinorUnits } from '@warranty-garage/domain';
import type { ExpressionBuilder, InferResult } from 'kysely';

import { found } from '../../core/problems';
import type { ClaimRow } from '../../models/claims';
import type { Db, Tables } from '../../models/tables';

type ClaimWithContract = ClaimRow & Pick<ClaimRecord, 'contractNumber' | 'productName' | 'currency'>;

/** Stays within both databases' limits on bound values. */
const CLAIMS_PER_QUERY = 1000;

/** Staff name a claim by its number in any case. */
export const claimKey = (claimNumber: string): string => claimNumber.trim().toUpperCase();

/** Matches a claim by our number, or by its number in the office's other claims system. */
export const hasNumber = (claimNumber: string) => (eb: ExpressionBuilder<Tables, 'claims'>) =>
  eb('claims.claimNumber', '=', claimKey(claimNumber)).or('claims.externalKey', '=', claimKey(claimNumber));

/** Narrow it, then pass its rows to `toClaimRecords`. */
export function selectClaims(db: Db) {
  return db
    .selectFrom('claims')
    .innerJoin('contracts', 'contracts.id', 'claims.contractId')
    .selectAll('claims')
    .select(['contracts.contractNumber', 'contracts.productName', 'contracts.currency']);
}

export const toAmount = (minor: number | null) => (minor === null ? null : fromMinorUnits(minor));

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

export const selectEvents = (db: Db) =>
  db.selectFrom('claimEvents').select(['claimId', 'status', 'at', 'note']).orderBy('position');

export const selectFiles = (db: Db) =>
  db
    .selectFrom('claimFiles')
    .innerJoin('documents', 'documents.id', 'claimFiles.documentId')
    .select(['claimId', 'copiedFrom', 'id', 'title', 'mimeType', 'sizeBytes'])
    .orderBy('position')
    .$narrowType<{ mimeType: string; sizeBytes: number }>();

/** In the order of the rows. */
export function assembleClaims(
  rows: ClaimWithContract[],
  events: InferResult<ReturnType<typeof selectEvents>>,
  files: InferResult<ReturnType<typeof selectFiles>>,
): ClaimRecord[] {
  const records = rows.map(toBareRecord);
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const { claimId, status, at, note } of events) byId.get(claimId)?.events.push({ status, at, note });
  for (const { claimId, copiedFrom, id, title, mimeType, sizeBytes } of files)
    byId.get(claimId)?.[copiedFrom ? 'documents' : 'photos'].push({ id, title, mimeType, sizeBytes });
  for (const record of records) record.photoIds = record.photos.map(({ id }) => id);
  return records;
}

/** In the order of the rows. */
export async function toClaimRecords(db: Db, rows: ClaimWithContract[]): Promise<ClaimRecord[]> {
  const records: ClaimRecord[] = [];
  for (let from = 0; from < rows.length; from += CLAIMS_PER_QUERY) {
    const batch = rows.slice(from, from + CLAIMS_PER_QUERY);
    const ids = batch.map(({ id }) => id);
    const events = await selectEvents(db).where('claimId', 'in', ids).execute();
    records.push(...assembleClaims(batch, events, await selectFiles(db).where('claimId', 'in', ids).execute()));
  }
  return records;
}

export async function claimByNumber(db: Db, claimNumber: string): Promise<ClaimRecord> {
  const rows = await selectClaims(db).where(hasNumber(claimNumber)).execute();
  return found((await toClaimRecords(db, rows))[0], 'claim');
}

/** Holds the claim until the transaction ends, so that whoever changes it next sees this change. */
export async function lockClaim(trx: Db, claimNumber: string, now: Date): Promise<ClaimRecord> {
  await trx
    .updateTable('claims')
    .set({ updatedAt: now.toISOString(), changeSeq: null })
    .where(hasNumber(claimNumber))
    .execute();
  return claimByNumber(trx, claimNumber);
}
