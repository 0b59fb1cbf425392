import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { type AdminContract, documentFileName } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { defer } from '../../core/outbox';
import { found, Problem } from '../../core/problems';
import type { UploadedFile } from '../../core/upload';
import type { ContractRow } from '../../models/contracts';
import { recordAudit } from '../admin/audit';
import { documentTypeOf } from '../document-type';
import { removeFiles, type StoredFile } from '../stored-files';
import { contractByNumber } from './records';
import { getAdminContract } from './views';

const PDF = 'application/pdf';

/** A contract's copy as a file to send. A contract without one gives a 404. */
export function copyFile({ contractNumber, copyStorageId, copySizeBytes }: ContractRow): StoredFile {
  return {
    storageId: found(copyStorageId, 'copy'),
    sizeBytes: found(copySizeBytes, 'copy'),
    mimeType: PDF,
    fileName: documentFileName(`Contract ${contractNumber}`, PDF),
  };
}

/** Makes a stored file the contract's copy, in place of any earlier one. */
export async function setCopy(ctx: Context, actor: string, contractId: string, storageId: string, sizeBytes: number) {
  await ctx.db.transaction().execute(async (trx) => {
    const contract = trx.updateTable('contracts').where('id', '=', contractId);
    // Writing first locks the row, so two uploads at once each remove the right predecessor.
    const before = await contract
      .set({ updatedAt: ctx.now().toISOString(), changeSeq: null })
      .returning(['contractNumber', 'copyStorageId', 'lastName'])
      .executeTakeFirstOrThrow();
    await contract
      .set({
        copyStorageId: storageId,
        copySizeBytes: sizeBytes,
        copyLastName: before.lastName,
        copyPredatesTransfer: 0,
      })
      .execute();
    if (before.copyStorageId) await defer(trx, removeFiles, { storageIds: [before.copyStorageId] }, ctx.now());
    await recordAudit(trx, ctx.now(), { actor, action: 'contract.copy_attached', target: before.contractNumber });
  });
  ctx.wakeOutbox();
}

export async function attachCopy(
  ctx: Context,
  actor: string,
  contractNumber: string,
  file: UploadedFile,
): Promise<AdminContract> {
  const { id } = await contractByNumber(ctx.db, contractNumber);
  if ((await documentTypeOf(file.path)) !== PDF) {
    throw new Problem(415, 'unsupported_type', 'A contract’s copy must be a PDF.');
  }
  const storageId = randomUUID();
  await ctx.files.put(storageId, createReadStream(file.path));
  await setCopy(ctx, actor, id, storageId, file.sizeBytes);
  return getAdminContract(ctx, contractNumber);
}
