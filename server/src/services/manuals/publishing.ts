import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import {
  catalogErrors,
  catalogInputSchema,
  type PublishedEntry,
  settledEntry,
} from '@warranty-garage/domain/manuals/catalog';

import type { Context } from '../../core/context';
import { defer } from '../../core/outbox';
import { conflict, found, Problem, refuseIfAny } from '../../core/problems';
import type { Upload, UploadedFile } from '../../core/upload';
import type { ManualRow } from '../../models/manuals';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { documentTypeOf } from '../document-type';
import { removeFiles } from '../stored-files';
import { catalogEntry, catalogRow } from './catalog';
import { deferTextExtraction } from './texts';

type Pdf = Pick<ManualRow, 'storageId' | 'sizeBytes' | 'sha256'>;
type Description = ReturnType<typeof describe>;

const NO_PDF: Pdf = { storageId: null, sizeBytes: null, sha256: null };

function describe(fields: object, hasFile: boolean) {
  const input = catalogInputSchema.parse(fields);
  refuseIfAny(catalogErrors(input, hasFile));
  return settledEntry(input);
}

const pdfOf = ({ storageId, sizeBytes, sha256 }: Pdf): Pdf => ({ storageId, sizeBytes, sha256 });

/** The same bytes again keep their stored file, so phones needn't fetch it anew. */
async function storePdf({ files }: Context, file: UploadedFile, before: ManualRow | undefined): Promise<Pdf> {
  if ((await documentTypeOf(file.path)) !== 'application/pdf') {
    throw new Problem(415, 'unsupported_type', 'That file is not a PDF.');
  }
  const { sha256 } = file;
  if (before?.sha256 === sha256) return pdfOf(before);
  const storageId = randomUUID();
  await files.put(storageId, createReadStream(file.path));
  return { storageId, sizeBytes: file.sizeBytes, sha256 };
}

const withIdentity = (db: Db, identity: string) =>
  db.selectFrom('manuals').selectAll().where('identity', '=', identity).executeTakeFirst();

/** False if another request changed the entry first. */
async function write(trx: Db, row: ManualRow, before: ManualRow | undefined): Promise<boolean> {
  const written = before
    ? trx
        .updateTable('manuals')
        .set(row)
        .where('id', '=', before.id)
        .where('storageId', before.storageId === null ? 'is' : '=', before.storageId)
        .returning('id')
    : trx
        .insertInto('manuals')
        .values(row)
        .onConflict((clash) => clash.doNothing())
        .returning('id');
  return (await written.executeTakeFirst()) !== undefined;
}

const auditDetails = ({ make, model, yearFrom, yearTo, title, kind, language, url, sha256 }: ManualRow) => ({
  details: { make, model, yearFrom, yearTo, title, kind, language, url, sha256 },
});

/** A file stored for a save that fails is left to the sweep of stray files. */
async function save(ctx: Context, actor: string, next: Description & Pdf, before?: ManualRow): Promise<PublishedEntry> {
  if (before && Object.entries(next).every(([column, value]) => before[column as keyof ManualRow] === value)) {
    return { ...(await catalogEntry(ctx.db, before.id)), outcome: 'unchanged' };
  }
  const outcome = before ? 'updated' : 'added';
  const row = { ...next, id: before?.id ?? randomUUID(), updatedAt: ctx.now().toISOString() };
  const entry = await ctx.db.transaction().execute(async (trx) => {
    if (!(await write(trx, row, before))) throw conflict('changed_meanwhile', 'This manual just changed. Try again.');
    if (row.storageId) await deferTextExtraction(ctx, trx, row.storageId);
    if (before?.storageId && before.storageId !== row.storageId) {
      await defer(trx, removeFiles, { storageIds: [before.storageId] }, ctx.now());
    }
    await recordAudit(trx, ctx.now(), { actor, action: `manual.${outcome}`, target: row.id, ...auditDetails(row) });
    return catalogEntry(trx, row.id);
  });
  ctx.wakeOutbox();
  return { ...entry, outcome };
}

/** Adds a manual, or updates the one with the same make, model, years, language and title. */
export async function publishManual(ctx: Context, actor: string, { fields, file }: Upload): Promise<PublishedEntry> {
  const description = describe(fields, file !== null);
  const before = await withIdentity(ctx.db, description.identity);
  return save(ctx, actor, { ...description, ...(file ? await storePdf(ctx, file, before) : NO_PDF) }, before);
}

/** Omitted fields stay. A link replaces a PDF, and a PDF a link. */
export async function correctManual(ctx: Context, actor: string, manualId: string, { fields, file }: Upload) {
  const before = await catalogRow(ctx.db, manualId);
  const keptPdf = before.storageId !== null && !fields.url ? pdfOf(before) : NO_PDF;
  const description = describe({ ...before, ...(file && { url: null }), ...fields }, !!(file ?? keptPdf.storageId));
  const twin = await withIdentity(ctx.db, description.identity);
  if (twin && twin.id !== manualId) throw conflict('duplicate_manual', `The catalog has that manual as ${twin.id}.`);
  return save(ctx, actor, { ...description, ...(file ? await storePdf(ctx, file, before) : keptPdf) }, before);
}

export async function removeManual(ctx: Context, actor: string, manualId: string): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    const gone = await trx.deleteFrom('manuals').where('id', '=', manualId).returningAll().executeTakeFirst();
    const row = found(gone, 'manual');
    if (row.storageId) await defer(trx, removeFiles, { storageIds: [row.storageId] }, ctx.now());
    await recordAudit(trx, ctx.now(), { actor, action: 'manual.removed', target: row.id, ...auditDetails(row) });
  });
  ctx.wakeOutbox();
}
