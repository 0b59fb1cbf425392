// The child process of `isolatedWorker`. The task runs in a thread, so that this one stays free to watch the limits.
import { Piscina } from 'piscina';

import type { IsolatedReply, IsolatedTask, ProcessLimits } from '../core/workers';

const CHECK_EVERY_MS = 50;
const BYTES_PER_MB = 1024 * 1024;

/** The parent takes a task's first reply, and kills this process unless that is its output. */
const reply = (message: IsolatedReply<unknown>) => void process.send?.(message);

function isOverLimit({ cpuMs, memoryMb }: ProcessLimits, start: NodeJS.CpuUsage): boolean {
  const { user, system } = process.cpuUsage(start);
  return (user + system) / 1000 > cpuMs || process.memoryUsage.rss() > memoryMb * BYTES_PER_MB;
}

const fail = (error: NodeJS.ErrnoException) =>
  reply(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? { overLimit: true } : { error });

let thread: Piscina | undefined;

process.on('message', ({ entry, input, limits }: IsolatedTask) => {
  const start = process.cpuUsage();
  const watch = setInterval(() => isOverLimit(limits, start) && reply({ overLimit: true }), CHECK_EVERY_MS);
  const resourceLimits = { maxOldGenerationSizeMb: limits.heapMb };
  thread ??= new Piscina({ ...entry, minThreads: 1, maxThreads: 1, resourceLimits }).on('error', fail);
  thread
    .run(input)
    .finally(() => clearInterval(watch))
    .then((output: unknown) => reply({ output }), fail);
});

// The server has gone.
process.on('disconnect', () => process.exit(1));
