import { writeFile } from 'node:fs/promises';

import { DAY_MS, type ManualText, MINUTE_MS, type PageRange, type TextState } from '@warranty-garage/domain';
import { TEXT_VERSION } from '@warranty-garage/domain/manuals/text';

import type { Context } from '../../core/context';
import { defer, type Job, type Sweep } from '../../core/outbox';
import { builtFile } from '../../core/package-files';
import { conflict, found } from '../../core/problems';
import { withTempFile } from '../../core/upload';
import { type ProcessLimits, runIsolated, WorkerKilled } from '../../core/workers';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import type { PdfReading, PdfToRead } from '../../workers/pdf-text';

export interface ReadingLimits extends ProcessLimits {
  pages: number;
  characters: number;
}

/** Several times what a 1,000-page manual needs. */
export const READING_LIMITS: ReadingLimits = {
  cpuMs: 4 * MINUTE_MS,
  heapMb: 512,
  memoryMb: 1024,
  // Within the outbox's lease.
  timeoutMs: 9 * MINUTE_MS,
  pages: 5000,
  characters: 10_000_000,
};

/** About a day of retries. A PDF whose process is still killed then needs more than this machine has. */
const MAX_ATTEMPTS = 32;

/** Few enough that a newly published manual waits little behind them. */
const REREAD_BATCH = 6;

const TOO_LARGE: PdfReading = { state: 'too_large', pageCount: null, content: null };

/** Each PDF is read in a process of its own, so the server's other work doesn't count against its limits. */
export async function readPdf(file: string, limits: ReadingLimits): Promise<PdfReading> {
  const input = { file, cMapUrl: builtFile('reader/cmaps/'), limits };
  const result = await runIsolated<PdfToRead, PdfReading>('pdf-text', input, limits);
  return 'output' in result ? result.output : TOO_LARGE;
}

export const extractText: Job<{ storageId: string }> = {
  kind: 'extract_pdf_text',
  concurrency: 2,
  async run({ db, files, settings }, { storageId }, attempt) {
    const before = await db
      .selectFrom('pdfTexts')
      .select(['state', 'textVersion'])
      .where('storageId', '=', storageId)
      .executeTakeFirst();
    if (!before || (before.state !== 'pending' && before.textVersion >= TEXT_VERSION)) return;
    const reading = await withTempFile(settings, async (copy) => {
      await writeFile(copy, await files.read(storageId), { mode: 0o600 });
      return readPdf(copy, READING_LIMITS);
    }).catch((error: unknown) => {
      if (error instanceof WorkerKilled && attempt >= MAX_ATTEMPTS) return TOO_LARGE;
      throw error;
    });
    const { scannedPages = 0, damagedPages = [], ...text } = reading;
    // What an earlier release could read is kept if this one can't.
    const isWorse = before.state === 'ready' && reading.state === 'too_large';
    const columns = isWorse ? {} : { ...text, scannedPages, damagedPages: JSON.stringify(damagedPages) };
    // An update, so that the text of a file removed meanwhile is not stored.
    await db
      .updateTable('pdfTexts')
      .set({ ...columns, textVersion: TEXT_VERSION })
      .where('storageId', '=', storageId)
      .execute();
  },
};

/** After an upgrade, stored PDFs are read again a few at a time. Each keeps its old text until then. */
export const rereadOutdatedTexts: Sweep = {
  name: 'outdated PDF texts',
  everyMs: MINUTE_MS,
  async run(ctx) {
    const { db } = ctx;
    const jobs = await db
      .selectFrom('outbox')
      .select(['payload', 'attempts'])
      .where('kind', '=', extractText.kind)
      .execute();
    if (jobs.some(({ attempts }) => attempts === 0)) return;
    const outdated = await db
      .selectFrom('pdfTexts')
      .select('storageId')
      .where('state', '!=', 'pending')
      .where('textVersion', '<', TEXT_VERSION)
      .limit(jobs.length + REREAD_BATCH)
      .execute();
    const unqueued = outdated.filter(({ storageId }) => !jobs.some(({ payload }) => payload.includes(storageId)));
    for (const row of unqueued) await defer(db, extractText, row, ctx.now());
    if (unqueued.length > 0) ctx.wakeOutbox();
  },
};

/** How far each of an owner's waiting PDFs puts their next one behind other owners'. */
const TURN_MS = 5 * MINUTE_MS;

/** An owner is waiting, so their PDF passes a catalog import. Owners take turns. */
async function ownersTurn(ctx: Context, trx: Db, ownerId: string): Promise<Date> {
  const jobs = trx.selectFrom('outbox').select('id').where('kind', '=', extractText.kind);
  const waiting = await jobs.where('groupId', '=', ownerId).execute();
  return new Date(ctx.now().getTime() - Math.max(0, DAY_MS - waiting.length * TURN_MS));
}

/** Call it in the transaction that files a PDF as a manual, then `ctx.wakeOutbox()`. Asking twice is harmless. */
export async function deferTextExtraction(ctx: Context, trx: Db, storageId: string, ownerId?: string): Promise<void> {
  const added = await trx
    .insertInto('pdfTexts')
    .values({ storageId, state: 'pending', pageCount: null, content: null })
    .onConflict((conflict) => conflict.doNothing())
    .returning('storageId')
    .executeTakeFirst();
  if (!added) return;
  await defer(trx, extractText, { storageId }, ownerId ? await ownersTurn(ctx, trx, ownerId) : ctx.now(), ownerId);
}

/** Of an owner's documents, only PDFs filed as manuals are read. */
export async function deferDocumentText(ctx: Context, trx: Db, { category, mimeType, storageId, userId }: DocumentRow) {
  if (category === 'manual' && mimeType === 'application/pdf' && storageId)
    await deferTextExtraction(ctx, trx, storageId, userId ?? undefined);
}

/** What a list of manuals selects from a left join of `pdfTexts`. */
export const TEXT_COLUMNS = ['state as textState', 'pageCount', 'textVersion', 'scannedPages', 'damagedPages'] as const;

export interface TextColumns {
  textState: TextState | null;
  pageCount: number | null;
  textVersion: number | null;
  scannedPages: number | null;
  damagedPages: string | null;
}

export const unsearchablePages = ({ scannedPages, damagedPages }: TextColumns) => ({
  scannedPages: scannedPages ?? 0,
  damagedPages: JSON.parse(damagedPages ?? '[]') as PageRange[],
});

const WHY_NOT: Record<Exclude<TextState, 'ready'>, string> = {
  pending: 'The text of this PDF is still being read.',
  scanned: 'This PDF is a scan, with no text to search.',
  locked: 'This PDF is locked with a password.',
  damaged: 'This PDF is damaged.',
  too_large: 'This PDF is too long or complex to search.',
};

/** A `ManualText`, as JSON that is ready to send. */
export async function storedText(db: Db, storageId: string): Promise<string> {
  const row = await db.selectFrom('pdfTexts').selectAll().where('storageId', '=', storageId).executeTakeFirst();
  const { state, content } = found(row, 'text');
  if (state !== 'ready') throw conflict(`text_${state}`, WHY_NOT[state]);
  return found(content, 'text');
}

/** Null unless the text is ready. */
export async function parsedText(db: Db, storageId: string): Promise<ManualText | null> {
  const row = await db.selectFrom('pdfTexts').select('content').where('storageId', '=', storageId).executeTakeFirst();
  return JSON.parse(row?.content ?? 'null') as ManualText | null;
}

export async function textStateOf(db: Db, storageId: string): Promise<TextState | null> {
  const row = await db.selectFrom('pdfTexts').select('state').where('storageId', '=', storageId).executeTakeFirst();
  return row?.state ?? null;
}
