import {
  type Claim,
  type ClaimAdditions,
  type ClaimEvent,
  type ClaimMessage,
  type ClaimRecord,
  isClaimOpen,
  isFromOwner,
  lastRequestPosition,
  MAX_CLAIM_REPLIES,
  refusalOf,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict } from '../../core/problems';
import type { Db } from '../../models/tables';
import { type KeepReply, oncePerKey } from '../idempotency';
import { attachFiles, newFiles, withCopies } from './files';
import { ownedClaim } from './owned';
import { appendEvents, lockClaim } from './records';

type Reply = ClaimAdditions & Partial<ClaimMessage>;

/** Returns the files that the reply adds, or null if it only repeats files that the claim has. */
async function checkReply(db: Db, claim: ClaimRecord, reply: Reply) {
  const files = await newFiles(db, claim.id, reply);
  if (reply.text === undefined && files.count === 0) return null;
  if (!isClaimOpen(claim)) throw conflict('claim_closed', 'This claim is closed, so nothing can be added.');
  if (claim.events.filter(isFromOwner).length >= MAX_CLAIM_REPLIES) {
    throw conflict('reply_limit', `A claim takes up to ${MAX_CLAIM_REPLIES} messages. Call the administrator instead.`);
  }
  return files;
}

async function recordReply(trx: Db, now: Date, claim: ClaimRecord, reply: Reply, fileIds: string[]): Promise<void> {
  const event: ClaimEvent = {
    status: claim.status,
    at: now.toISOString(),
    note: reply.text ?? '',
    kind: reply.asksReview && refusalOf(claim) ? 'review_request' : 'reply',
    ...(fileIds.length > 0 && { fileIds }),
  };
  await appendEvents(trx, claim, [event]);
  // A reply that waited in the phone's queue doesn't answer a request made meanwhile.
  if ((reply.eventsSeen ?? Infinity) <= lastRequestPosition(claim)) return;
  await trx.updateTable('claims').set({ waitingOnOwner: 0 }).where('id', '=', claim.id).execute();
}

async function addReply(ctx: Context, ownerId: string, claimId: string, reply: Reply, keepReply?: KeepReply<Claim>) {
  const claim = await ownedClaim(ctx.db, ownerId, claimId);
  const expected = await checkReply(ctx.db, claim, reply);
  if (!expected) return ownedClaim(ctx.db, ownerId, claimId);
  return withCopies(ctx, ownerId, claim, expected.documentIds, async (trx, copies) => {
    const locked = await lockClaim(trx, claim.claimNumber);
    const files = await checkReply(trx, locked, reply);
    if (files) await recordReply(trx, ctx.now(), locked, reply, await attachFiles(trx, claim, files, copies));
    const updated = await ownedClaim(trx, ownerId, claimId);
    return keepReply ? keepReply(trx, updated) : updated;
  });
}

/** Safe to repeat without a key: what the claim already has is skipped. */
export const addClaimFiles = (ctx: Context, ownerId: string, claimId: string, files: ClaimAdditions): Promise<Claim> =>
  addReply(ctx, ownerId, claimId, files);

export function sendClaimMessage(
  ctx: Context,
  ownerId: string,
  claimId: string,
  message: ClaimMessage,
  key: string | undefined,
): Promise<Claim> {
  return oncePerKey<Claim>(ctx.db, { ownerId, key, identity: ['message', claimId, message] }, (keepReply) =>
    addReply(ctx, ownerId, claimId, message, keepReply),
  );
}
