import { fork } from 'node:child_process';

import { Piscina } from 'piscina';

import { fromSource } from './package-files';

type PoolOptions = Omit<NonNullable<ConstructorParameters<typeof Piscina>[0]>, 'filename' | 'workerData'>;

const IDLE_MS = 5000;

/** The build puts each worker in `workers/` beside the bundle. From source, a loader compiles it. */
const workerUrl = (name: string, source = `${name}.ts`) =>
  new URL(fromSource ? `../workers/${source}` : `./workers/${name}.js`, import.meta.url);

const threadEntry = (name: string) => ({ filename: workerUrl(name, 'from-source.mjs').href, workerData: { name } });

/** Threads that run the default export of `src/workers/<name>.ts`. Idle threads end, which frees their memory. */
export function workerPool<Input, Output>(name: string, options: PoolOptions = {}): Piscina<Input, Output> {
  const pool = new Piscina<Input, Output>({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    ...options,
    ...threadEntry(name),
  });
  // A thread that fails outside a task is reported here, and would otherwise end the process.
  return pool.on('error', (error: Error) => process.emitWarning(error));
}

export interface ProcessLimits {
  cpuMs: number;
  heapMb: number;
  /** The process's resident memory, which includes buffers outside the heap. */
  memoryMb: number;
  /** Elapsed time. It depends on the machine's load, so passing it is an error and not `overLimit`. */
  timeoutMs: number;
}

export interface IsolatedTask {
  entry: ReturnType<typeof threadEntry>;
  input: unknown;
  limits: ProcessLimits;
}

export type IsolatedResult<Output> = { output: Output } | { overLimit: true };
export type IsolatedReply<Output> = IsolatedResult<Output> | { error: Error };

/** The child process timed out or was killed, for instance by a system that ran out of memory. */
export class WorkerKilled extends Error {}

/** Runs one task of `src/workers/<name>.ts` in a child process, so that the limits count only its own use. */
export function runIsolated<Input, Output>(
  name: string,
  input: Input,
  limits: ProcessLimits,
): Promise<IsolatedResult<Output>> {
  const child = fork(workerUrl('supervisor'), {
    execArgv: fromSource ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: limits.timeoutMs,
    killSignal: 'SIGKILL',
  });
  return new Promise<IsolatedResult<Output>>((resolve, reject) => {
    child
      .on('message', (reply: IsolatedReply<Output>) => ('error' in reply ? reject(reply.error) : resolve(reply)))
      .on('error', reject)
      .on('exit', (code, signal) => {
        const message = `The ${name} process ended early (${signal ?? code}).`;
        reject(signal ? new WorkerKilled(message) : new Error(message));
      })
      .send({ entry: threadEntry(name), input, limits } satisfies IsolatedTask);
  }).finally(() => child.kill('SIGKILL'));
}
