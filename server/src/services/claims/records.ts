import {
  type BenefitUse,
  type ClaimBenefit,
  type ClaimEvent,
  type ClaimRecord,
  billedAmount,
  countedUses,
  fromMinorUnits,
  isPhoto,
  type LedgerEntry,
  type ProductKind,
} from '@warranty-garage/domain';
import { groupBy } from '@warranty-garage/domain/common/group-by';
import { isExtraBenefit } from '@warranty-garage/domain/products/extra-benefits';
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
    repairTotal: toAmount(row.repairTotalMinor),
    deductible: toAmount(row.deductibleMinor),
    payee: row.payee,
    benefits: [],
    waitingOn: row.status === 'closed' ? null : row.waitingOnOwner ? 'owner' : 'staff',
    followUpOf: row.followUpOf,
    followUp: row.followUp,
  };
}

export const selectEvents = (db: Db) =>
  db.selectFrom('claimEvents').select(['claimId', 'status', 'at', 'note', 'details']).orderBy('position');

export const selectFiles = (db: Db) =>
  db
    .selectFrom('claimFiles')
    .innerJoin('documents', 'documents.id', 'claimFiles.documentId')
    .select(['claimId', 'copiedFrom', 'id', 'title', 'mimeType', 'sizeBytes', 'serviceDate', 'odometerKm'])
    .orderBy('position')
    .$narrowType<{ mimeType: string; sizeBytes: number }>();

export const selectUses = (db: Db) =>
  db
    .selectFrom('benefitUses')
    .innerJoin('claims', 'claims.id', 'benefitUses.claimId')
    .innerJoin('contracts', 'contracts.id', 'claims.contractId')
    .leftJoin('products', 'products.id', 'contracts.productId')
    .selectAll('benefitUses')
    .select('products.kind')
    .orderBy('benefit');

export const toBenefitUse = ({ benefit, amountMinor, days, visits, tires }: Tables['benefitUses']): BenefitUse => ({
  benefit,
  amount: fromMinorUnits(amountMinor),
  days,
  visits,
  ...(tires !== null && { tires }),
});

export const toClaimBenefits = (
  entry: Pick<LedgerEntry, 'amount' | 'uses'>,
  kind: ProductKind | null,
): ClaimBenefit[] => countedUses(entry).map((use) => (isExtraBenefit(use, kind) ? { ...use, extra: true } : use));

interface ClaimParts {
  events: InferResult<ReturnType<typeof selectEvents>>;
  files: InferResult<ReturnType<typeof selectFiles>>;
  uses: InferResult<ReturnType<typeof selectUses>>;
}

/** In the order of the rows. */
export function assembleClaims(rows: ClaimWithContract[], { events, files, uses }: ClaimParts): ClaimRecord[] {
  const records = rows.map(toBareRecord);
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const { claimId, status, at, note, details } of events) {
    byId.get(claimId)?.events.push({ status, at, note, ...(details && (JSON.parse(details) as Partial<ClaimEvent>)) });
  }
  for (const { claimId, copiedFrom, id, title, mimeType, sizeBytes, serviceDate, odometerKm } of files) {
    const service = { ...(serviceDate !== null && { serviceDate }), ...(odometerKm !== null && { odometerKm }) };
    const list = copiedFrom || !isPhoto(mimeType) ? 'documents' : 'photos';
    byId.get(claimId)?.[list].push({ id, title, mimeType, sizeBytes, ...service });
  }
  const usesByClaim = groupBy(uses, ({ claimId }) => claimId);
  for (const record of records) {
    record.photoIds = record.photos.map(({ id }) => id);
    const used = usesByClaim.get(record.id);
    const kind = used?.[0]?.kind ?? null;
    if (used) record.benefits = toClaimBenefits({ amount: billedAmount(record), uses: used.map(toBenefitUse) }, kind);
  }
  return records;
}

/** In the order of the rows. */
export async function toClaimRecords(db: Db, rows: ClaimWithContract[]): Promise<ClaimRecord[]> {
  const records: ClaimRecord[] = [];
  for (let from = 0; from < rows.length; from += CLAIMS_PER_QUERY) {
    const batch = rows.slice(from, from + CLAIMS_PER_QUERY);
    const ids = batch.map(({ id }) => id);
    const events = await selectEvents(db).where('claimId', 'in', ids).execute();
    const files = await selectFiles(db).where('claimId', 'in', ids).execute();
    const uses = await selectUses(db).where('claimId', 'in', ids).execute();
    records.push(...assembleClaims(batch, { events, files, uses }));
  }
  return records;
}

export async function claimByNumber(db: Db, claimNumber: string): Promise<ClaimRecord> {
  const rows = await selectClaims(db).where(hasNumber(claimNumber)).execute();
  return found((await toClaimRecords(db, rows))[0], 'claim');
}

/** Holds the claim until the transaction ends, so that whoever changes it next sees this change. */
export async function lockClaim(trx: Db, claimNumber: string): Promise<ClaimRecord> {
  await trx.updateTable('claims').set({ changeSeq: null }).where(hasNumber(claimNumber)).execute();
  return claimByNumber(trx, claimNumber);
}

/** Adds to the timeline of a claim that `lockClaim` returned. */
export async function appendEvents(trx: Db, claim: ClaimRecord, events: ClaimEvent[]): Promise<void> {
  const updatedAt = events.at(-1)?.at;
  if (!updatedAt) return;
  const rows = events.map(({ status, at, note, ...details }, index) => ({
    claimId: claim.id,
    position: claim.events.length + index,
    status,
    at,
    note,
    details: Object.keys(details).length > 0 ? JSON.stringify(details) : null,
  }));
  await trx.insertInto('claimEvents').values(rows).execute();
  await trx.updateTable('claims').set({ updatedAt }).where('id', '=', claim.id).execute();
}
