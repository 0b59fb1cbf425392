import { type AssetDocument, type DocumentChanges, latestDayAnywhere } from '@warranty-garage/domain';
import { documentErrors, serviceDateErrors, serviceFieldsOf } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { conflict, found, refuseIfAny } from '../../core/problems';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import { ownedAsset } from '../ownership';
import { deferDocumentText } from '../manuals/texts';
import { ownedDocument } from '../ownership';
import { removeDocument } from './removal';

export function toDocument(row: DocumentRow): AssetDocument {
  const { id, title, category, mimeType, sizeBytes, storageId, url, uploadedAt, serviceDate, odometerKm } = row;
  return {
    id,
    assetId: found(row.assetId, 'document'),
    title,
    category,
    mimeType,
    sizeBytes,
    storageId,
    url,
    uploadedAt,
    serviceDate,
    odometerKm,
  };
}

/** Newest first, without claims' photos. */
export async function documentsByAsset(db: Db, assetIds: string[]): Promise<Map<string, AssetDocument[]>> {
  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .where('assetId', 'in', assetIds)
    .where('category', '!=', 'claim_photo')
    .orderBy('uploadedAt', 'desc')
    .orderBy('id')
    .execute();
  const byAsset = new Map(assetIds.map((id) => [id, [] as AssetDocument[]]));
  for (const document of rows.map(toDocument)) byAsset.get(document.assetId)?.push(document);
  return byAsset;
}

export async function listDocuments({ db }: Context, ownerId: string, assetId: string): Promise<AssetDocument[]> {
  await ownedAsset(db, ownerId, assetId);
  return (await documentsByAsset(db, [assetId])).get(assetId) ?? [];
}

export async function updateDocument(
  ctx: Context,
  ownerId: string,
  documentId: string,
  changes: DocumentChanges,
): Promise<AssetDocument> {
  return ctx.db.transaction().execute(async (trx) => {
    const before = await ownedDocument(trx, ownerId, documentId);
    if (before.category === 'claim_photo') throw conflict('claim_photo', 'A claim’s photo can’t be changed.');
    const { title = before.title, category = before.category } = changes;
    refuseIfAny(documentErrors({ category, url: before.url }, before.storageId !== null));
    refuseIfAny(serviceDateErrors(changes.serviceDate, latestDayAnywhere(ctx.now())));
    const fields = { title, category, ...serviceFieldsOf({ ...before, ...changes, category }) };
    await trx.updateTable('documents').set(fields).where('id', '=', documentId).execute();
    await deferDocumentText(ctx, trx, { ...before, category });
    return toDocument({ ...before, ...fields });
  });
}

export async function deleteDocument(ctx: Context, ownerId: string, documentId: string): Promise<void> {
  const { category } = await ownedDocument(ctx.db, ownerId, documentId);
  const removed = await removeDocument(ctx, documentId);
  if (!removed && category === 'claim_photo') throw conflict('claim_photo', 'A photo on a claim stays with the claim.');
}
