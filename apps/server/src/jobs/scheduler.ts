import type { Dependencies } from '../dependencies.ts';

/** Work that finds what is due by reading the injected clock. It must be safe on several instances at once. */
export interface PeriodicJob {
  name: string;
  intervalMs: number;
  run(dependencies: Dependencies): Promise<void>;
}

export interface Scheduler {
  /** Runs each job now, and then at its interval. */
  start(): void;
  /** Runs each job once, in order. */
  runOnce(): Promise<void>;
  /** Cancels the timers and waits for the running jobs. */
  stop(): Promise<void>;
}

export function createScheduler(dependencies: Dependencies, jobs: PeriodicJob[]): Scheduler {
  const runningJobs = new Map<PeriodicJob, Promise<void>>();
  let timers: NodeJS.Timeout[] = [];

  function runUnlessRunning(job: PeriodicJob): Promise<void> {
    const run =
      runningJobs.get(job) ??
      job
        .run(dependencies)
        .catch((error: unknown) => dependencies.errorReporter.report(error, { jobName: job.name }))
        .finally(() => runningJobs.delete(job));
    runningJobs.set(job, run);
    return run;
  }

  return {
    start() {
      timers.forEach(clearInterval);
      timers = jobs.map((job) => setInterval(() => void runUnlessRunning(job), job.intervalMs));
      for (const job of jobs) void runUnlessRunning(job);
    },
    async runOnce() {
      await Promise.all(runningJobs.values());
      for (const job of jobs) await runUnlessRunning(job);
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(runningJobs.values());
    },
  };
}
