import type { Dependencies } from './dependencies.ts';
import { createScheduler, type Scheduler } from './jobs/scheduler.ts';
import { authJobs } from './modules/auth/jobs.ts';
import { bookingJobs } from './modules/bookings/jobs.ts';

/** Starts the queue workers. Returns the scheduler of the periodic jobs, which the entry point starts. */
export async function startJobs(dependencies: Dependencies): Promise<Scheduler> {
  return createScheduler(dependencies, [...authJobs, ...bookingJobs]);
}
