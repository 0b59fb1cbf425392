import type { Context } from './context';
import { type Job, runDueJobs, type Sweep } from './outbox';

const OUTBOX_POLL_MS = 5000;

export type Background = ReturnType<typeof createBackground>;

/** Runs deferred jobs and sweeps. Each kind has its own lane, so a slow PDF never holds up an unlink. */
export function createBackground(ctx: Context, jobs: Job[], sweeps: Sweep[]) {
  const stop = new AbortController();
  const timers: NodeJS.Timeout[] = [];

  /** One run at a time, and at most one waiting behind it. */
  function lane(name: string, work: () => Promise<void>) {
    let last = Promise.resolve();
    let waiting = false;
    return () => {
      if (waiting || stop.signal.aborted) return last;
      waiting = true;
      last = last.then(async () => {
        waiting = false;
        await work().catch((err: unknown) => ctx.log.error({ err, name }, 'background work failed'));
      });
      return last;
    };
  }

  const jobLanes = jobs.flatMap((job) => {
    const busyGroups = new Set<string>();
    const work = () => runDueJobs(ctx, job, stop.signal, busyGroups);
    return Array.from({ length: job.concurrency ?? 1 }, () => lane(job.kind, work));
  });
  const sweepLanes = sweeps.map(({ name, everyMs, run }) => ({ everyMs, run: lane(name, () => run(ctx)) }));

  const runJobs = async () => void (await Promise.all(jobLanes.map((run) => run())));
  const runSweeps = async () => void (await Promise.all(sweepLanes.map(({ run }) => run())));

  return {
    runJobs,
    runSweeps,
    start() {
      for (const { everyMs, run } of [{ everyMs: OUTBOX_POLL_MS, run: runJobs }, ...sweepLanes]) {
        void run();
        timers.push(setInterval(() => void run(), everyMs));
      }
    },
    /** Resolves once the work in hand has finished. */
    async stop() {
      stop.abort();
      timers.forEach(clearInterval);
      await Promise.all([runJobs(), runSweeps()]);
    },
  };
}
