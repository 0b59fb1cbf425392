import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type FileRef, MINUTE_MS } from '@warranty-garage/domain';
import { LRUCache } from 'lru-cache';

import { type Context, perContext } from '../../core/context';
import { fairQueue } from '../../core/fair-queue';
import { defer } from '../../core/outbox';
import { found, Problem } from '../../core/problems';
import { incomingFolder } from '../../core/upload';
import { isolatedWorker, type ProcessLimits, WorkerKilled } from '../../core/workers';
import type { PdfPageRow } from '../../models/manuals';
import type { Db } from '../../models/tables';
import type { PageRendering, PageToRender } from '../../workers/pdf-page';
import { parsedText, textStateOf } from '../manuals/texts';
import { removeFiles } from '../stored-files';

/** The most urgent first. */
const PRIORITIES = ['view', 'prefetch', 'prerender'] as const;

export interface PageRequest {
  pdfId: string;
  kind: FileRef['kind'];
  page: number;
  /** Whose turn it uses: an owner's id, or the catalog's name. */
  client: string;
  priority: (typeof PRIORITIES)[number];
}

/** For one page. A maker's takes under a second and 500 MB. */
const LIMITS: ProcessLimits = { cpuMs: 20_000, heapMb: 256, memoryMb: 1024, timeoutMs: 2 * MINUTE_MS };
const WORKERS = 2;
const IDLE_MS = MINUTE_MS / 2;
const MAX_WAITING_PER_CLIENT = 32;

const startWorker = () => isolatedWorker<PageToRender, PageRendering | null>('pdf-page', LIMITS, IDLE_MS);
type Worker = ReturnType<typeof startWorker>;

/** A worker needs the PDF on this machine's disk, and the file store may be elsewhere. */
const localCopies = ({ db, files, settings }: Context) =>
  new LRUCache<string, { file: string; texts: string[] }>({
    max: 4 * WORKERS,
    ttl: IDLE_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose: ({ file }) => rmSync(file, { force: true }),
    async fetchMethod(pdfId) {
      const file = path.join(incomingFolder(settings), randomUUID());
      const texts = (await parsedText(db, pdfId))?.pages ?? [];
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, await files.read(pdfId), { mode: 0o600 }).catch((error: unknown) => {
        rmSync(file, { force: true });
        throw error;
      });
      return { file, texts };
    },
  });

const renderer = perContext((ctx) => {
  const workers = Array.from({ length: WORKERS }, startWorker);
  const copies = localCopies(ctx);
  ctx.onClose(() => {
    for (const worker of workers) worker.close();
    copies.clear();
  });
  return { copies, queue: fairQueue(workers), running: new Map<string, Promise<PdfPageRow>>() };
});

export const storedPage = (db: Db, { pdfId, page }: Pick<PageRequest, 'pdfId' | 'page'>) =>
  db.selectFrom('pdfPages').selectAll().where('pdfId', '=', pdfId).where('page', '=', page).executeTakeFirst();

/** Another server may have stored the page first, or the PDF may have been removed. The image then goes. */
async function store(ctx: Context, { pdfId, page }: PageRequest, rendering: PageRendering | null) {
  const row: PdfPageRow = { pdfId, page, imageStorageId: null, layout: null, sizeBytes: 0 };
  if (rendering) {
    row.imageStorageId = randomUUID();
    row.layout = JSON.stringify(rendering.layout);
    row.sizeBytes = rendering.image.length + Buffer.byteLength(row.layout);
    await ctx.files.put(row.imageStorageId, rendering.image);
  }
  const stored = await ctx.db.transaction().execute(async (trx) => {
    const insert = trx.insertInto('pdfPages').values(row);
    if (await textStateOf(trx, pdfId)) await insert.onConflict((clash) => clash.doNothing()).execute();
    const kept = await storedPage(trx, row);
    if (row.imageStorageId && kept?.imageStorageId !== row.imageStorageId) {
      await defer(trx, removeFiles, { storageIds: [row.imageStorageId] }, ctx.now());
    }
    return kept;
  });
  return found(stored, 'file');
}

/** Null for a page that is damaged or past the limits. Memory left over from earlier pages may be to blame once. */
async function renderWithinLimits(ctx: Context, worker: Worker, { pdfId, page, kind }: PageRequest) {
  for (let attempt = 1; attempt <= 2; attempt++) {
    // For each attempt, since a slow first one outlasts the copy.
    const { file, texts } = await renderer(ctx).copies.forceFetch(pdfId);
    // A signed copy's running heads may hold its number, a date or initials.
    const bodyText = kind === 'contract' ? null : (texts[page - 1] ?? null);
    const result = await worker.run({ file, page, bodyText }).catch((cause: unknown) => {
      if (!(cause instanceof WorkerKilled)) throw cause;
      throw new Problem(503, 'unavailable', 'The server is too busy to draw this page.', { cause });
    });
    if ('output' in result) return result.output;
  }
  return null;
}

async function render(ctx: Context, worker: Worker, request: PageRequest): Promise<PdfPageRow> {
  const stored = await storedPage(ctx.db, request);
  if (stored) return stored;
  found(await textStateOf(ctx.db, request.pdfId), 'file');
  return store(ctx, request, await renderWithinLimits(ctx, worker, request));
}

/** Renders a page in its client's turn, unless that has been done by then. */
export function renderPage(ctx: Context, request: PageRequest): Promise<PdfPageRow> {
  const { queue, running } = renderer(ctx);
  if (queue.waitingFor(request.client) >= MAX_WAITING_PER_CLIENT) {
    throw new Problem(429, 'rate_limited', 'Too many pages are waiting. Try again.', { retryAfterSeconds: 5 });
  }
  const key = `${request.pdfId}/${request.page}`;
  return queue.run(request.client, PRIORITIES.indexOf(request.priority), (worker) => {
    const rendering = running.get(key) ?? render(ctx, worker, request).finally(() => running.delete(key));
    running.set(key, rendering);
    return rendering;
  });
}
