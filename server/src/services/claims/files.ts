import { randomUUID } from 'node:crypto';

import { type Claim, type ClaimAdditions, MAX_CLAIM_PHOTOS, PHOTOS_MISSING } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, invalid, Problem } from '../../core/problems';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import { checkStorageQuota } from '../accounts/storage-quota';
import { attachPhotos } from '../documents/claim-photos';
import { ownedDocument } from '../ownership';

type ClaimOnAsset = Pick<Claim, 'id' | 'assetId'>;

interface Copy {
  copiedFrom: string;
  row: DocumentRow & { storageId: string };
}

export async function putPhotosOnClaim(trx: Db, claim: ClaimOnAsset, photoIds: string[], first: number): Promise<void> {
  if (photoIds.length === 0) return;
  const missing = await attachPhotos(trx, claim.assetId, photoIds);
  if (missing.length > 0) {
    const message = 'The server has no such photo waiting for this asset. Upload it again.';
    const errors = missing.map((photoId) => ({ field: `photoIds.${photoIds.indexOf(photoId)}`, message }));
    throw new Problem(422, PHOTOS_MISSING, message, { errors });
  }
  const rows = photoIds.map((documentId, at) => ({ claimId: claim.id, documentId, position: first + at }));
  await trx.insertInto('claimFiles').values(rows).execute();
}

/** Splits the named files into those that the claim has and those that are new, which must fit. */
export async function newFiles(db: Db, claimId: string, additions: ClaimAdditions) {
  const files = await db.selectFrom('claimFiles').selectAll().where('claimId', '=', claimId).execute();
  const present = new Map(files.map(({ documentId, copiedFrom }) => [copiedFrom ?? documentId, documentId]));
  const photoIds = additions.photoIds.filter((id) => !present.has(id));
  const documentIds = additions.documentIds.filter((id) => !present.has(id));
  const count = photoIds.length + documentIds.length;
  if (files.length + count > MAX_CLAIM_PHOTOS) {
    throw conflict('photo_limit', `A claim holds up to ${MAX_CLAIM_PHOTOS} photos and documents.`);
  }
  const presentIds = [...additions.photoIds, ...additions.documentIds].flatMap((id) => present.get(id) ?? []);
  return { photoIds, documentIds, count, presentIds, nextPosition: files.length };
}

/** Names the field, so that a missing attachment can be told from a missing claim. */
function explainMissingDocument(error: unknown): never {
  if (!(error instanceof Problem)) throw error;
  const message = 'This document is no longer in the glovebox, so it can’t be attached.';
  throw new Problem(error.status, error.code, message, { errors: [{ field: 'documentIds', message }] });
}

/** The claim gets a file of its own, so that the owner can still rename or delete the one in the glovebox. */
async function copyForClaim(ctx: Context, ownerId: string, claim: ClaimOnAsset, documentId: string): Promise<Copy> {
  const source = await ownedDocument(ctx.db, ownerId, documentId).catch(explainMissingDocument);
  if (source.storageId === null || source.category === 'claim_photo' || source.assetId !== claim.assetId) {
    throw invalid([{ field: 'documentIds', message: 'Choose a file from this asset’s glovebox.' }]);
  }
  const storageId = randomUUID();
  await ctx.files.put(storageId, await ctx.files.read(source.storageId));
  const uploadedAt = ctx.now().toISOString();
  return {
    copiedFrom: documentId,
    row: { ...source, id: randomUUID(), storageId, uploadedAt, category: 'claim_photo', onClaim: 1 },
  };
}

/** Returns the claim's ids of all the files that were named, new or not. */
export async function attachFiles(
  trx: Db,
  claim: ClaimOnAsset,
  { photoIds, documentIds, presentIds, nextPosition }: Awaited<ReturnType<typeof newFiles>>,
  copies: Copy[],
): Promise<string[]> {
  await putPhotosOnClaim(trx, claim, photoIds, nextPosition);
  // A request that raced this one may have added some of the copies.
  const needed = copies.filter(({ copiedFrom }) => documentIds.includes(copiedFrom));
  for (const [at, { copiedFrom, row }] of needed.entries()) {
    const position = nextPosition + photoIds.length + at;
    await trx.insertInto('documents').values(row).execute();
    await trx
      .insertInto('claimFiles')
      .values({ claimId: claim.id, position, documentId: row.id, copiedFrom })
      .execute();
  }
  return [...presentIds, ...photoIds, ...needed.map(({ row }) => row.id)];
}

async function removeUnattached(ctx: Context, copies: Copy[]): Promise<void> {
  for (const { row } of copies) {
    const attached = await ctx.db.selectFrom('documents').select('id').where('id', '=', row.id).executeTakeFirst();
    if (!attached) await ctx.files.remove(row.storageId);
  }
}

/** Copies glovebox files, runs `attach` in a transaction, and removes the copies that it didn't use. */
export async function withCopies<Result>(
  ctx: Context,
  ownerId: string,
  claim: ClaimOnAsset,
  documentIds: string[],
  attach: (trx: Db, copies: Copy[]) => Promise<Result>,
): Promise<Result> {
  const copies: Copy[] = [];
  let isCommitting = false;
  try {
    for (const documentId of documentIds) copies.push(await copyForClaim(ctx, ownerId, claim, documentId));
    const sizeBytes = copies.reduce((sum, { row }) => sum + (row.sizeBytes ?? 0), 0);
    const result = await ctx.db.transaction().execute(async (trx) => {
      await checkStorageQuota(ctx, trx, ownerId, { category: 'claim_photo', sizeBytes });
      const attached = await attach(trx, copies);
      isCommitting = true;
      return attached;
    });
    isCommitting = false;
    return result;
  } finally {
    // A commit that reports a failure may still land, so its copies are left to the sweep for stray files.
    if (!isCommitting) await removeUnattached(ctx, copies);
  }
}
