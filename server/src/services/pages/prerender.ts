// Renders the catalog's pages ahead of time. One job does it, so that several servers don't repeat each other.
import { MINUTE_MS } from '@warranty-garage/domain';
import { TEXT_VERSION } from '@warranty-garage/domain/manuals/text';

import type { Context } from '../../core/context';
import { defer, type Job, type Sweep } from '../../core/outbox';
import { renderPage } from './renderer';

/** Few, since a server that is stopping waits for them. */
const BATCH_PAGES = 8;

/** Queues the next manual unless one is under way. One whose job is failing waits for its retry, and is passed over. */
async function queueNextManual(ctx: Context, ownJobs: number): Promise<void> {
  const { db } = ctx;
  const queued = db.selectFrom('outbox').where('kind', '=', prerenderPages.kind);
  if ((await queued.select('id').where('attempts', '<=', 1).execute()).length > ownJobs) return;
  const next = await db
    .selectFrom('manuals')
    .innerJoin('pdfTexts', 'pdfTexts.storageId', 'manuals.storageId')
    .select('pdfTexts.storageId')
    .whereRef('prerenderedPdfId', '!=', 'pdfTexts.storageId')
    .where('state', 'in', ['ready', 'scanned'])
    // Trimming needs a text without its running heads, and a page is rendered only once.
    .where('textVersion', '>=', TEXT_VERSION)
    .where('pdfTexts.storageId', 'not in', queued.select('groupId'))
    // Those that owners have opened come first.
    .orderBy(
      (eb) => eb.exists(eb.selectFrom('pdfPages').select('page').whereRef('pdfId', '=', 'pdfTexts.storageId')),
      'desc',
    )
    .limit(1)
    .executeTakeFirst();
  if (!next) return;
  await defer(db, prerenderPages, { pdfId: next.storageId, from: 1 }, ctx.now(), next.storageId);
  ctx.wakeOutbox();
}

export const prerenderPages: Job<{ pdfId: string; from: number }> = {
  kind: 'prerender_pdf_pages',
  async run(ctx, { pdfId, from }) {
    const { db } = ctx;
    const text = await db.selectFrom('pdfTexts').select('pageCount').where('storageId', '=', pdfId).executeTakeFirst();
    const pageCount = text?.pageCount ?? 0;
    const last = Math.min(from + BATCH_PAGES - 1, pageCount);
    for (let page = from; page <= last; page++) {
      await renderPage(ctx, { pdfId, page, kind: 'manual', client: 'catalog', priority: 'prerender' });
    }
    if (last < pageCount) return defer(db, prerenderPages, { pdfId, from: last + 1 }, ctx.now(), pdfId);
    await db.updateTable('manuals').set({ prerenderedPdfId: pdfId }).where('storageId', '=', pdfId).execute();
    await queueNextManual(ctx, 1);
  },
};

export const startPrerendering: Sweep = {
  name: 'unrendered catalog manuals',
  everyMs: MINUTE_MS,
  run: (ctx) => queueNextManual(ctx, 0),
};
