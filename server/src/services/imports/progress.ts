import type { ImportReport } from './report';

export const PROGRESS_TYPE = 'application/x-ndjson';

const STEPS = ['reading', 'checking', 'comparing', 'writing'] as const;

export interface Progress {
  step: (typeof STEPS)[number];
  done: number;
  /** Zero while the rows are still being counted. */
  total: number;
}

/** One line of a streamed reply. */
export type ImportEvent =
  { progress: Progress } | { report: ImportReport } | { problem: { status: number; code: string; detail: string } };

/** Shared memory, so that the worker reports without sending messages. */
export type ProgressCounter = Int32Array;

export const newProgressCounter = (): ProgressCounter =>
  new Int32Array(new SharedArrayBuffer(3 * Int32Array.BYTES_PER_ELEMENT));

/** Returns a function that sets how many rows are done. */
export function startStep(counter: ProgressCounter, step: Progress['step'], total: number): (done: number) => void {
  counter.set([STEPS.indexOf(step), 0, total]);
  return (done) => void (counter[1] = done);
}

export const readProgress = ([step = 0, done = 0, total = 0]: ProgressCounter): Progress => ({
  step: STEPS[step] ?? 'reading',
  done,
  total,
});
