import { HOUR_MS } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import type { PeriodicJob } from '../../jobs/scheduler.ts';
import { deleteReplacedEntries } from './deleteReplacedEntries.ts';
import { enqueueDueRefreshes } from './enqueueDueRefreshes.ts';
import { refreshCatalog } from './refreshCatalog.ts';
import { REFRESH_CHECK_INTERVAL_MS } from './refreshSchedule.ts';

export const catalogJobs: PeriodicJob[] = [
  { name: 'enqueueDueRefreshes', intervalMs: REFRESH_CHECK_INTERVAL_MS, run: enqueueDueRefreshes },
  { name: 'deleteReplacedEntries', intervalMs: HOUR_MS, run: deleteReplacedEntries },
];

/** Runs one refresh at a time: they share a lock, so a batch of them would fill the connection pool with waiters. */
export function startCatalogWorkers(dependencies: Dependencies): Promise<void> {
  // Jobs for the same instructor share a refresh that has not started yet.
  const waitingRefreshes = new Map<string, Promise<void>>();
  let lastRefresh = Promise.resolve();

  function appendRefresh(instructorId: string): Promise<void> {
    lastRefresh = Promise.allSettled([lastRefresh]).then(() => {
      waitingRefreshes.delete(instructorId);
      return refreshCatalog(dependencies, { instructorId });
    });
    waitingRefreshes.set(instructorId, lastRefresh);
    return lastRefresh;
  }

  return dependencies.jobQueue.startWorker(
    'refreshCatalog',
    ({ instructorId }) => waitingRefreshes.get(instructorId) ?? appendRefresh(instructorId),
  );
}
