import { buffer } from 'node:stream/consumers';

import {
  type FileRef,
  type PageLayout,
  type PageRange,
  type PagesEstimate,
  type RenderedPage,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, notFound } from '../../core/problems';
import type { Db } from '../../models/tables';
import { MissingFile } from '../../providers/files/file-store';
import { accessibleFile } from '../file-links/access';
import { ownedBy } from '../ownership';
import { type PageRequest, renderPage, storedPage } from './renderer';

type Asked = FileRef & Pick<PageRequest, 'page' | 'priority'> & { version?: string };

/** For all of an account's own PDFs, since a small PDF can have thousands of pages. About 5,000 pages of a maker's. */
export const MAX_ACCOUNT_IMAGE_BYTES = 500 * 1024 * 1024;
const SAMPLE_PAGES = 10;

/** Only a PDF whose text has been read has page images: that reading counts its pages, and finds what can't open. */
async function renderablePdf(db: Db, ownerId: string, ref: FileRef) {
  const { storageId } = await accessibleFile(db, ownerId, ref);
  const texts = db.selectFrom('pdfTexts').select(['state', 'pageCount', 'damagedPages']);
  const {
    state,
    pageCount,
    damagedPages = '[]',
  } = (await texts.where('storageId', '=', storageId).executeTakeFirst()) ?? {};
  if (state === 'pending') throw conflict('text_pending', 'This PDF is still being read.');
  if (!pageCount || (state !== 'ready' && state !== 'scanned')) {
    throw conflict('no_page_images', 'This file’s pages can’t be shown in the app.');
  }
  const damaged = JSON.parse(damagedPages) as PageRange[];
  return { pdfId: storageId, kind: ref.kind, pageCount, damaged, client: ownerId };
}

const storedSizes = (db: Db, pdfId: string) =>
  db.selectFrom('pdfPages').select('sizeBytes').where('pdfId', '=', pdfId).execute();

const totalBytes = (pages: { sizeBytes: number }[]) => pages.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

async function accountImageBytes(db: Db, ownerId: string): Promise<number> {
  const { used } = await db
    .selectFrom('documents')
    .innerJoin('pdfPages', 'pdfPages.pdfId', 'documents.storageId')
    .select((eb) => eb.fn.sum('pdfPages.sizeBytes').as('used'))
    .where(ownedBy('documents', ownerId))
    .executeTakeFirstOrThrow();
  return Number(used);
}

async function storedOrRendered(ctx: Context, request: PageRequest) {
  const stored = await storedPage(ctx.db, request);
  if (stored) return stored;
  if (request.kind === 'document' && (await accountImageBytes(ctx.db, request.client)) >= MAX_ACCOUNT_IMAGE_BYTES) {
    throw conflict('page_image_limit', 'Your account has no room for more pages. Remove a manual that you added.');
  }
  return renderPage(ctx, request);
}

export async function pageImage(ctx: Context, ownerId: string, asked: Asked): Promise<RenderedPage> {
  const pdf = await renderablePdf(ctx.db, ownerId, asked);
  const { page, priority } = asked;
  if (page > pdf.pageCount) throw notFound('page');
  if (pdf.damaged.some(({ from, to }) => page >= from && page <= to))
    throw conflict('page_unavailable', 'This page is damaged.');

  async function read(): Promise<RenderedPage> {
    const { imageStorageId, layout, sizeBytes } = await storedOrRendered(ctx, { ...pdf, page, priority });
    if (!imageStorageId || !layout) throw conflict('page_unavailable', 'This page is damaged or too complex to show.');
    const image = (await buffer(await ctx.files.read(imageStorageId))).toString('base64');
    return { ...(JSON.parse(layout) as PageLayout), sizeBytes, image };
  }
  return read().catch(async (error: unknown) => {
    if (!(error instanceof MissingFile)) throw error;
    // A lost image can be rendered again.
    await ctx.db.deleteFrom('pdfPages').where('pdfId', '=', pdf.pdfId).where('page', '=', page).execute();
    return read();
  });
}

/** Pages that are not rendered yet count as the mean of an evenly spaced sample. */
export async function estimatePages(ctx: Context, ownerId: string, ref: FileRef): Promise<PagesEstimate> {
  const pdf = await renderablePdf(ctx.db, ownerId, ref);
  const { pageCount } = pdf;
  const length = Math.min(SAMPLE_PAGES, pageCount);
  const pages = Array.from({ length }, (_, at) => Math.ceil(((at + 0.5) * pageCount) / length));
  const sample = await Promise.all(pages.map((page) => storedOrRendered(ctx, { ...pdf, page, priority: 'view' })));
  const stored = await storedSizes(ctx.db, pdf.pdfId);
  return {
    pageCount,
    sizeBytes: Math.round(totalBytes(stored) + ((pageCount - stored.length) * totalBytes(sample)) / length),
  };
}
