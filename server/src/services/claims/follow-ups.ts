import { randomUUID } from 'node:crypto';

import { denialOf, wasApproved } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict } from '../../core/problems';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { insertClaim } from './filing';
import { appendEvents, lockClaim } from './records';

/** The copies share the stored files, which is safe because a claim's file is never deleted. */
async function copyClaimFiles(trx: Db, fromClaimId: string, claimId: string): Promise<void> {
  const files = await trx
    .selectFrom('claimFiles')
    .innerJoin('documents', 'documents.id', 'claimFiles.documentId')
    .selectAll('documents')
    .select(['position', 'copiedFrom'])
    .where('claimId', '=', fromClaimId)
    .execute();
  for (const { position, copiedFrom, ...document } of files) {
    const documentId = randomUUID();
    await trx
      .insertInto('documents')
      .values({ ...document, id: documentId })
      .execute();
    await trx.insertInto('claimFiles').values({ claimId, position, documentId, copiedFrom }).execute();
  }
}

/**
 * Opens a new claim with a decided one's details and files, and returns its number.
 * It is the same loss, so it belongs to the same owner, and the contract may have ended meanwhile.
 */
export function openFollowUp(ctx: Context, actor: string, number: string, note: string): Promise<string> {
  return ctx.db.transaction().execute(async (trx) => {
    const earlier = await lockClaim(trx, number);
    const { id, claimNumber: followUpOf, status, lossDate, odometerKm, description, facility } = earlier;
    if (earlier.followUp)
      throw conflict('follow_up_exists', `${followUpOf} already has a follow-up, ${earlier.followUp}.`);
    if (!denialOf(earlier) && !wasApproved(earlier)) {
      throw conflict('claim_undecided', `${followUpOf} is ${status}. Only a decided claim can have a follow-up.`);
    }

    const row = await trx.selectFrom('claims').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const { contractId, userId, assetId, holderName, source, late } = row;
    const origin = { contractId, userId, assetId, holderName, source, late };
    const link = { followUpOf, firstSubmittedAt: row.firstSubmittedAt ?? row.submittedAt };
    const now = ctx.now();
    const opened = await insertClaim(
      trx,
      now,
      { ...origin, ...link, lossDate, odometerKm, description, facility },
      note,
    );
    await copyClaimFiles(trx, id, opened.id);
    await trx
      .updateTable('claims')
      .set({ followUp: opened.claimNumber, waitingOnOwner: 0 })
      .where('id', '=', id)
      .execute();
    await appendEvents(trx, earlier, [{ status, at: now.toISOString(), note: '', kind: 'follow_up' }]);

    const details = { contractNumber: earlier.contractNumber, followUpOf };
    await recordAudit(trx, now, { actor, action: 'claim.entered', target: opened.claimNumber, details });
    return opened.claimNumber;
  });
}
