import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { type AssetDocument, type DocumentInput, latestDayAnywhere } from '@warranty-garage/domain';
import { documentErrors, serviceDateErrors, serviceFieldsOf } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { Problem, refuseIfAny } from '../../core/problems';
import type { UploadedFile } from '../../core/upload';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import { checkStorageQuota } from '../accounts/storage-quota';
import { documentTypeOf } from '../document-type';
import { ownedAsset } from '../ownership';
import { oncePerKey } from '../idempotency';
import { deferDocumentText } from '../manuals/texts';
import { removeLocation } from '../photos/location';
import { quotaOf, reserveQuota } from './quota';
import { toDocument } from './glovebox';

export interface DocumentUpload extends DocumentInput {
  file: UploadedFile | null;
  idempotencyKey: string | undefined;
}

const NO_FILE = { storageId: null, mimeType: null, sizeBytes: null };

async function storeFile(ctx: Context, file: UploadedFile) {
  const mimeType = await documentTypeOf(file.path);
  if (mimeType === null) throw new Problem(415, 'unsupported_type', 'Choose a PDF, JPEG, PNG or HEIC file.');
  const sizeBytes = mimeType === 'application/pdf' ? file.sizeBytes : await removeLocation(ctx, file, mimeType);
  const storageId = randomUUID();
  await ctx.files.put(storageId, createReadStream(file.path));
  return { storageId, mimeType, sizeBytes };
}

async function insertDocument(trx: Db, ownerId: string, assetId: string, row: DocumentRow): Promise<void> {
  // The asset may have been deleted while the file was stored.
  await ownedAsset(trx, ownerId, assetId);
  await reserveQuota(trx, assetId, quotaOf(row.category));
  await trx.insertInto('documents').values(row).execute();
}

export async function addDocument(
  ctx: Context,
  ownerId: string,
  assetId: string,
  { file, idempotencyKey: key, ...input }: DocumentUpload,
): Promise<AssetDocument> {
  const identity = ['document', assetId, input, file && file.sha256];
  return oncePerKey<AssetDocument>(ctx.db, { ownerId, key, identity }, async (keepReply) => {
    await ownedAsset(ctx.db, ownerId, assetId);
    refuseIfAny(documentErrors(input, file !== null));
    refuseIfAny(serviceDateErrors(input.serviceDate, latestDayAnywhere(ctx.now())));
    const stored = file ? await storeFile(ctx, file) : NO_FILE;
    const uploadedAt = ctx.now().toISOString();
    const row: DocumentRow = {
      ...input,
      ...serviceFieldsOf(input),
      ...stored,
      id: randomUUID(),
      userId: ownerId,
      assetId,
      uploadedAt,
      onClaim: 0,
    };
    try {
      const document = await ctx.db.transaction().execute(async (trx) => {
        await checkStorageQuota(ctx, trx, ownerId, row);
        await insertDocument(trx, ownerId, assetId, row);
        await deferDocumentText(ctx, trx, row);
        return keepReply(trx, toDocument(row));
      });
      ctx.wakeOutbox();
      return document;
    } catch (error) {
      // A commit can land though its reply is lost, and then the file must stay.
      const landed = await ctx.db.selectFrom('documents').select('id').where('id', '=', row.id).executeTakeFirst();
      if (!landed && stored.storageId !== null) await ctx.files.remove(stored.storageId);
      throw error;
    }
  });
}
