import { setImmediate } from 'node:timers/promises';

import type { CheckedFile } from './checking/check-file';
import { addErrors, type ImportReport, shortened } from './report';
import { spooledBatches } from './spool';
import type { Writer } from './writer';

export type Tally = Pick<ImportReport, 'created' | 'changed' | 'unchanged' | 'skipped' | 'linksSuspended' | 'errors'>;

export interface Pass {
  spool: string;
  checked: CheckedFile;
  dryRun: boolean;
  signal: AbortSignal | undefined;
  isServerBusy: () => boolean;
  onProgress: (done: number) => void;
}

const inWords = (field: string) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** Passes the valid rows to the writer in batches, yielding to the event loop between them. */
export async function applySpool<Change>(writer: Writer<Change>, pass: Pass): Promise<Tally> {
  const { skipped, errors, headings } = pass.checked;
  const tally: Tally = { created: 0, changed: 0, unchanged: 0, linksSuspended: 0, skipped, errors: [] };
  const nextSize = () => writer.batchSize[pass.isServerBusy() ? 'shared' : 'alone'];
  let done = 0;
  for (const batch of spooledBatches(pass.spool, nextSize)) {
    pass.signal?.throwIfAborted();
    const outcomes = await writer.apply(
      batch.map(({ json }) => JSON.parse(json) as Change),
      pass.dryRun,
    );
    for (const [at, outcome] of outcomes.entries()) {
      if (outcome.result !== 'refused') {
        tally[outcome.result] += 1;
        if (outcome.linkSuspended) tally.linksSuspended += 1;
        continue;
      }
      tally.skipped += 1;
      const row = batch[at]?.line ?? 0;
      addErrors(
        tally.errors,
        outcome.errors.map(({ field, value, message }) => ({
          row,
          column: headings[field] ?? inWords(field),
          value: shortened(String(value ?? '')),
          message,
        })),
      );
    }
    pass.onProgress((done += batch.length));
    await setImmediate();
  }
  return { ...tally, errors: [...errors, ...tally.errors].sort((a, b) => a.row - b.row) };
}
