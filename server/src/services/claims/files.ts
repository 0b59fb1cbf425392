import { randomUUID } from 'node:crypto';

import {
  type Claim,
  type ClaimAdditions,
  isClaimOpen,
  MAX_CLAIM_PHOTOS,
  PHOTOS_MISSING,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, invalid, Problem } from '../../core/problems';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import { checkStorageQuota } from '../accounts/storage-quota';
import { attachPhotos } from '../documents/claim-photos';
import { ownedDocument } from '../ownership';
import { ownedClaim } from './owned';
import { lockClaim } from './records';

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

/** What the claim doesn't have yet. A request that brings nothing new succeeds whatever the rules now say. */
async function newTo(db: Db, claim: Pick<Claim, 'id' | 'status'>, additions: ClaimAdditions) {
  const files = await db.selectFrom('claimFiles').selectAll().where('claimId', '=', claim.id).execute();
  const present = new Set(files.map(({ documentId, copiedFrom }) => copiedFrom ?? documentId));
  const photoIds = additions.photoIds.filter((id) => !present.has(id));
  const documentIds = additions.documentIds.filter((id) => !present.has(id));
  const adding = photoIds.length + documentIds.length;
  if (adding > 0 && !isClaimOpen(claim))
    throw conflict('claim_closed', 'This claim is closed, so nothing can be added.');
  if (files.length + adding > MAX_CLAIM_PHOTOS) {
    throw conflict('photo_limit', `A claim holds up to ${MAX_CLAIM_PHOTOS} photos and documents.`);
  }
  return { photoIds, documentIds, next: files.length };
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

/** Returns the copies that it used: a request that raced this one may have added the others. */
function commitAdditions(
  ctx: Context,
  ownerId: string,
  claim: Claim,
  additions: ClaimAdditions,
  copies: Copy[],
): Promise<Copy[]> {
  return ctx.db.transaction().execute(async (trx) => {
    const sizeBytes = copies.reduce((sum, { row }) => sum + (row.sizeBytes ?? 0), 0);
    await checkStorageQuota(ctx, trx, ownerId, { category: 'claim_photo', sizeBytes });
    const { photoIds, documentIds, next } = await newTo(
      trx,
      await lockClaim(trx, claim.claimNumber, ctx.now()),
      additions,
    );
    await putPhotosOnClaim(trx, claim, photoIds, next);
    const needed = copies.filter(({ copiedFrom }) => documentIds.includes(copiedFrom));
    for (const [at, { copiedFrom, row }] of needed.entries()) {
      const position = next + photoIds.length + at;
      await trx.insertInto('documents').values(row).execute();
      await trx
        .insertInto('claimFiles')
        .values({ claimId: claim.id, position, documentId: row.id, copiedFrom })
        .execute();
    }
    return needed;
  });
}

/** Safe to repeat without a key: what the claim already has is skipped. */
export async function addToClaim(
  ctx: Context,
  ownerId: string,
  claimId: string,
  additions: ClaimAdditions,
): Promise<Claim> {
  const claim = await ownedClaim(ctx.db, ownerId, claimId);
  const { documentIds } = await newTo(ctx.db, claim, additions);
  const copies: Copy[] = [];
  const discard = (unused: Copy[]) => Promise.all(unused.map(({ row }) => ctx.files.remove(row.storageId)));
  try {
    for (const documentId of documentIds) copies.push(await copyForClaim(ctx, ownerId, claim, documentId));
    const used = await commitAdditions(ctx, ownerId, claim, additions, copies);
    await discard(copies.filter((copy) => !used.includes(copy)));
  } catch (error) {
    // Any other failure may have come after the commit, and a stray file is better than a row without one.
    if (error instanceof Problem) await discard(copies);
    throw error;
  }
  return ownedClaim(ctx.db, ownerId, claimId);
}
