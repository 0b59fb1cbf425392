import { type ChildProcess, fork } from 'node:child_process';

import { Piscina } from 'piscina';

import { fromSource } from './package-files';

type PoolOptions = Omit<NonNullable<ConstructorParameters<typeof Piscina>[0]>, 'filename' | 'workerData'>;

const IDLE_MS = 5000;

/** The folder of bundled workers: the build's, or a test run's. Without one, a loader compiles each from source. */
const BUNDLES = fromSource ? process.env.WORKER_BUNDLES : new URL('workers/', import.meta.url);

const workerUrl = (name: string, source = `${name}.ts`) =>
  BUNDLES ? new URL(`${name}.js`, BUNDLES) : new URL(`../workers/${source}`, import.meta.url);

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
  /** For each task. */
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

/**
 * A child process that runs tasks of `src/workers/<name>.ts`, one at a time, so that the limits count only its own use.
 * It starts with the first task, and ends when one fails or passes a limit, or when it has been idle for a while.
 */
export function isolatedWorker<Input, Output>(name: string, limits: ProcessLimits, idleMs = IDLE_MS) {
  let child: ChildProcess | undefined;
  let timer: NodeJS.Timeout | undefined;

  function close() {
    clearTimeout(timer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function send(input: Input): Promise<IsolatedResult<Output>> {
    if (!child?.connected) {
      child = fork(workerUrl('supervisor'), {
        execArgv: BUNDLES ? [] : ['--import', 'tsx'],
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      });
    }
    return new Promise((resolve, reject) => {
      for (const event of ['message', 'error', 'exit']) child?.removeAllListeners(event);
      child
        ?.on('message', (reply: IsolatedReply<Output>) => ('error' in reply ? reject(reply.error) : resolve(reply)))
        .on('error', reject)
        .on('exit', (code, signal) => {
          const message = `The ${name} process ended early (${signal ?? code}).`;
          reject(signal ? new WorkerKilled(message) : new Error(message));
        })
        .send({ entry: threadEntry(name), input, limits } satisfies IsolatedTask);
    });
  }

  function closeAfter(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(close, ms);
  }

  async function run(input: Input): Promise<IsolatedResult<Output>> {
    closeAfter(limits.timeoutMs);
    const result = await send(input).catch((error: unknown) => {
      close();
      throw error;
    });
    if ('output' in result) closeAfter(idleMs);
    else close();
    return result;
  }

  return { run, close };
}

/** Runs one task in a process of its own. */
export function runIsolated<Input, Output>(name: string, input: Input, limits: ProcessLimits) {
  const worker = isolatedWorker<Input, Output>(name, limits);
  return worker.run(input).finally(worker.close);
}
