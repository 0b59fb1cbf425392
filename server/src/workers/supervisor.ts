// The child process of `runIsolated`. The task runs in a thread, so that this one stays free to watch the limits.
import { Piscina } from 'piscina';

import type { IsolatedReply, IsolatedTask, ProcessLimits } from '../core/workers';

const CHECK_EVERY_MS = 50;
const BYTES_PER_MB = 1024 * 1024;

/** The parent takes the first reply, and kills this process. */
const reply = (message: IsolatedReply<unknown>) => void process.send?.(message);

function isOverLimit({ cpuMs, memoryMb }: ProcessLimits): boolean {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000 > cpuMs || process.memoryUsage.rss() > memoryMb * BYTES_PER_MB;
}

const fail = (error: NodeJS.ErrnoException) =>
  reply(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? { overLimit: true } : { error });

process.on('message', ({ entry, input, limits }: IsolatedTask) => {
  const watch = setInterval(() => isOverLimit(limits) && reply({ overLimit: true }), CHECK_EVERY_MS);
  new Piscina({ ...entry, minThreads: 0, maxThreads: 1, resourceLimits: { maxOldGenerationSizeMb: limits.heapMb } })
    .on('error', fail)
    .run(input)
    .finally(() => clearInterval(watch))
    .then((output: unknown) => reply({ output }), fail);
});

// The server has gone.
process.on('disconnect', () => process.exit(1));
