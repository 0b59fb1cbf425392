import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS, MINUTE_MS, type TextState } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { defer, type Job } from '../../core/outbox';
import { builtFile } from '../../core/package-files';
import { conflict, found } from '../../core/problems';
import { incomingFolder } from '../../core/upload';
import { workerPool } from '../../core/workers';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import type { PdfReading, PdfToRead } from '../../workers/pdf-text';

export interface ReadingLimits {
  ms: number;
  heapMb: number;
  /** By how much the whole process may grow. A PDF's unpacked streams lie outside the heap. */
  growthMb: number;
  pages: number;
  characters: number;
}

/** Several times what a 1,000-page manual needs. */
export const READING_LIMITS: ReadingLimits = {
  ms: 4 * MINUTE_MS,
  heapMb: 512,
  growthMb: 1024,
  pages: 5000,
  characters: 10_000_000,
};

const MEMORY_CHECK_MS = 50;
const BYTES_PER_MB = 1024 * 1024;

function watchLimits({ ms, growthMb }: ReadingLimits) {
  const exceeded = new AbortController();
  let lowest = process.memoryUsage.rss();
  const deadline = setTimeout(() => exceeded.abort(), ms);
  const check = setInterval(() => {
    const now = process.memoryUsage.rss();
    lowest = Math.min(lowest, now);
    if (now - lowest > growthMb * BYTES_PER_MB) exceeded.abort();
  }, MEMORY_CHECK_MS);
  function stop() {
    clearTimeout(deadline);
    clearInterval(check);
  }
  return { signal: exceeded.signal, stop };
}

/** Each PDF gets a thread of its own, which ends with it and gives all of its memory back. */
export async function readPdf(file: string, limits: ReadingLimits): Promise<PdfReading> {
  const pool = workerPool<PdfToRead, PdfReading>('pdf-text', {
    resourceLimits: { maxOldGenerationSizeMb: limits.heapMb },
  });
  const { signal, stop } = watchLimits(limits);
  try {
    return await pool.run({ file, cMapUrl: builtFile('reader/cmaps/'), limits }, { signal });
  } catch (error) {
    const outOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    if (signal.aborted || outOfMemory) return { state: 'too_large', pageCount: null, content: null };
    throw error;
  } finally {
    stop();
    await pool.destroy();
  }
}

const pendingText = (db: Db, storageId: string) =>
  db.selectFrom('pdfTexts').select('storageId').where('storageId', '=', storageId).where('state', '=', 'pending');

export const extractText: Job<{ storageId: string }> = {
  kind: 'extract_pdf_text',
  async run({ db, files, settings }, { storageId }) {
    if (!(await pendingText(db, storageId).executeTakeFirst())) return;
    const copy = path.join(incomingFolder(settings), randomUUID());
    await mkdir(path.dirname(copy), { recursive: true });
    try {
      await writeFile(copy, await files.read(storageId), { mode: 0o600 });
      // An update, so that the text of a file removed meanwhile is not stored.
      await db
        .updateTable('pdfTexts')
        .set(await readPdf(copy, READING_LIMITS))
        .where('storageId', '=', storageId)
        .execute();
    } finally {
      await rm(copy, { force: true });
    }
  },
};

/** Call it in the transaction that files a PDF as a manual, then `ctx.wakeOutbox()`. Asking twice is harmless. */
export async function deferTextExtraction(ctx: Context, trx: Db, storageId: string, dueAt = ctx.now()): Promise<void> {
  const added = await trx
    .insertInto('pdfTexts')
    .values({ storageId, state: 'pending', pageCount: null, content: null })
    .onConflict((conflict) => conflict.doNothing())
    .returning('storageId')
    .executeTakeFirst();
  if (added) await defer(trx, extractText, { storageId }, dueAt);
}

/** Of an owner's documents, only PDFs filed as manuals are read. The owner waits, so they pass a catalog import. */
export async function deferDocumentText(ctx: Context, trx: Db, { category, mimeType, storageId }: DocumentRow) {
  if (category === 'manual' && mimeType === 'application/pdf' && storageId)
    await deferTextExtraction(ctx, trx, storageId, new Date(ctx.now().getTime() - DAY_MS));
}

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

export async function textStateOf(db: Db, storageId: string): Promise<TextState | null> {
  const row = await db.selectFrom('pdfTexts').select('state').where('storageId', '=', storageId).executeTakeFirst();
  return row?.state ?? null;
}
