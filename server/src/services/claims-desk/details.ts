import { capBalances, documentFileName, ledgerTotals } from '@warranty-garage/domain';
import { balanceSchema, instantSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';
import { auditTrail } from '../admin/audit';
import { readLedgers } from '../claims/ledger';
import { hasNumber } from '../claims/records';
import type { StoredFile } from '../stored-files';
import { deskClaims, deskClaimSchema, selectDeskClaims } from './search';

export const claimDetailsSchema = deskClaimSchema.extend({
  balances: z.array(balanceSchema).describe('The contract’s caps, in the year of this claim’s loss.'),
  privateNotes: z.array(z.object({ at: instantSchema, actor: z.string(), text: z.string() })),
  files: z.array(z.object({ id: z.string(), fileName: z.string(), mimeType: z.string(), sizeBytes: z.int() })),
});

export type ClaimDetails = z.infer<typeof claimDetailsSchema>;

/** Photos and attached documents. A name starts with the claim and the file's place, so that a folder sorts well. */
async function filesOf({ db }: Context, claimNumber: string): Promise<(StoredFile & { id: string })[]> {
  const rows = await db
    .selectFrom('claims')
    .innerJoin('claimFiles', 'claimFiles.claimId', 'claims.id')
    .innerJoin('documents', 'documents.id', 'claimFiles.documentId')
    .select(['claimNumber', 'documents.id', 'title', 'mimeType', 'sizeBytes', 'storageId'])
    .where(hasNumber(claimNumber))
    .orderBy('position')
    .$narrowType<Omit<StoredFile, 'fileName'>>()
    .execute();
  return rows.map(({ claimNumber: number, title, ...file }, at) => ({
    ...file,
    fileName: documentFileName(`${number} ${String(at + 1).padStart(2, '0')} ${title}`, file.mimeType),
  }));
}

export async function claimDetails(ctx: Context, claimNumber: string): Promise<ClaimDetails> {
  const matches = await deskClaims(ctx, selectDeskClaims(ctx.db).where(hasNumber(claimNumber)));
  const claim = found(matches[0], 'claim');
  const files = await filesOf(ctx, claimNumber);
  const { terms, entries } = found((await readLedgers(ctx.db, [claim.contractId])).get(claim.contractId), 'contract');
  const trail = await auditTrail(ctx.db, 'claim', [claim.claimNumber]);
  return {
    ...claim,
    balances: capBalances({ ...terms, ...ledgerTotals(terms.startDate, entries) }, claim.lossDate),
    privateNotes: trail.flatMap(({ at, actor, details: { privateNote: text } }) =>
      text ? { at, actor, text: text as string } : [],
    ),
    files: files.map(({ id, fileName, mimeType, sizeBytes }) => ({ id, fileName, mimeType, sizeBytes })),
  };
}

/** Staff reach an owner's file only through a claim that it is on. */
export async function claimFile(ctx: Context, claimNumber: string, fileId: string): Promise<StoredFile> {
  return found(
    (await filesOf(ctx, claimNumber)).find(({ id }) => id === fileId),
    'file',
  );
}
