import { Piscina } from 'piscina';

import { fromSource } from './package-files';

type PoolOptions = Omit<NonNullable<ConstructorParameters<typeof Piscina>[0]>, 'filename' | 'workerData'>;

const IDLE_MS = 5000;

/**
 * Threads that run the default export of `src/workers/<name>.ts`. Idle threads end, which gives their memory back.
 * The build puts each worker in `workers/` beside the bundle; from source, a loader compiles it.
 */
export function workerPool<Input, Output>(name: string, options: PoolOptions = {}): Piscina<Input, Output> {
  const entry = new URL(fromSource ? '../workers/from-source.mjs' : `./workers/${name}.js`, import.meta.url);
  const pool = new Piscina<Input, Output>({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    ...options,
    filename: entry.href,
    workerData: { name },
  });
  // A thread that fails outside a task is reported here, and would otherwise end the process.
  return pool.on('error', (error: Error) => process.emitWarning(error));
}
