import { rm } from 'node:fs/promises';

import { latestDayAnywhere } from '@warranty-garage/domain';

import { type Context, perContext } from '../../core/context';
import { Problem } from '../../core/problems';
import type { UploadedFile } from '../../core/upload';
import { workerPool } from '../../core/workers';
import type { CheckResult } from '../../workers/import-check';
import { recordAudit } from '../admin/audit';
import { applySpool, type Tally } from './apply-spool';
import type { CheckedFile, CheckRequest } from './checking/check-file';
import { claimWriter } from './claim-writer';
import { contractWriter } from './contract-writer';
import type { ImportKind, ImportOptions } from './options';
import { type ProgressCounter, startStep } from './progress';
import { type ImportReport, shortened } from './report';
import type { Writer } from './writer';

export interface ImportRequest {
  kind: ImportKind;
  actor: string;
  file: UploadedFile;
  options: ImportOptions;
  counter: ProgressCounter;
  isServerBusy: () => boolean;
  /** Stops the import between batches. What is written stays, and importing again finishes the rest. */
  signal?: AbortSignal;
}

/** A CSV needs little. The largest workbook needs most of it. */
const WORKER_MEMORY = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 };

const checkers = perContext((ctx) => {
  const pool = workerPool<CheckRequest, CheckResult>('import-check', {
    resourceLimits: WORKER_MEMORY,
  });
  ctx.onClose(() => pool.destroy());
  return pool;
});

function explainMemory(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  throw new Problem(413, 'too_large', 'The file needs too much memory to read. Save it as CSV, or split it.');
}

async function checkInWorker(ctx: Context, request: ImportRequest, spool: string): Promise<CheckedFile> {
  const { kind, file, options, counter, signal } = request;
  const result = await checkers(ctx)
    .run({ kind, file: file.path, spool, options, today: latestDayAnywhere(ctx.now()), counter }, { signal })
    .catch(explainMemory);
  if (!('unreadable' in result)) return result;
  throw result.tooLarge
    ? new Problem(413, 'too_large', result.unreadable)
    : new Problem(400, 'unreadable_file', result.unreadable);
}

function reportOf(outcome: ImportReport['outcome'], checked: CheckedFile, tally: Tally): ImportReport {
  const { rows, repeated, columns, ignoredColumns, ignoredRows } = checked;
  const nothingDone = outcome === 'refused' && { created: 0, changed: 0, unchanged: 0, linksSuspended: 0 };
  return { outcome, rows, repeated, columns, ignoredColumns, ignoredRows, ...tally, ...nothingDone };
}

async function importWith<Change>(ctx: Context, request: ImportRequest, spool: string, writer: Writer<Change>) {
  const { kind, actor, file, options, counter, signal, isServerBusy } = request;
  const checked = await checkInWorker(ctx, request, spool);
  const total = checked.rows - checked.skipped - checked.repeated;
  const pass = (step: 'comparing' | 'writing') =>
    applySpool(writer, {
      spool,
      checked,
      signal,
      isServerBusy,
      dryRun: step === 'comparing',
      onProgress: startStep(counter, step, total),
    });

  const forecast = await pass('comparing');
  const hasGoodRows = forecast.created + forecast.changed + forecast.unchanged > 0;
  if (checked.needsOption || !hasGoodRows || (forecast.skipped > 0 && !options.skipBadRows)) {
    return reportOf('refused', checked, forecast);
  }
  if (options.dryRun) return reportOf('dry_run', checked, forecast);

  const tally = forecast.created + forecast.changed > 0 ? await pass('writing') : forecast;
  const { created, changed, unchanged, skipped } = tally;
  await recordAudit(ctx.db, ctx.now(), {
    actor,
    action: `${kind}.imported`,
    target: shortened(file.name.replace(/\p{Cc}/gu, '')),
    details: { created, changed, unchanged, skipped },
  });
  return reportOf('imported', checked, tally);
}

/** Checks the whole file, by itself and then against what is stored, before it writes any row. */
export async function runImport(ctx: Context, request: ImportRequest): Promise<ImportReport> {
  const { kind, actor, file, options } = request;
  const spool = `${file.path}.checked`;
  try {
    return await (kind === 'contracts'
      ? importWith(ctx, request, spool, await contractWriter(ctx, actor, options))
      : importWith(ctx, request, spool, claimWriter(ctx, actor, options)));
  } finally {
    await rm(spool, { force: true });
  }
}
