import type { Dependencies } from './dependencies.ts';
import { createScheduler, type Scheduler } from './jobs/scheduler.ts';
import { authJobs } from './modules/auth/jobs.ts';
import { bookingJobs } from './modules/bookings/jobs.ts';
import { catalogJobs, startCatalogWorkers } from './modules/catalog/jobs.ts';
import { deletionJobs } from './modules/deletion/jobs.ts';
import { deliveryJobs, startDeliveryWorkers } from './modules/delivery/jobs.ts';
import { videoJobs } from './modules/video/jobs.ts';

/** Starts the queue workers. Returns the scheduler of the periodic jobs, which the entry point starts. */
export async function startJobs(dependencies: Dependencies): Promise<Scheduler> {
  await startCatalogWorkers(dependencies);
  await startDeliveryWorkers(dependencies);
  return createScheduler(dependencies, [
    ...authJobs,
    ...bookingJobs,
    ...videoJobs,
    ...catalogJobs,
    ...deliveryJobs,
    ...deletionJobs,
  ]);
}
