import { HOUR_MS, MINUTE_MS } from '@eightcount/domain/durations';
import type { PeriodicJob } from '../../jobs/scheduler.ts';
import { deletePaidPayoutAccounts } from './deletePaidPayoutAccounts.ts';
import { deleteUnusedPhotos } from './deleteUnusedPhotos.ts';
import { eraseLateContent } from './eraseLateContent.ts';

export const deletionJobs: PeriodicJob[] = [
  { name: 'deleteUnusedPhotos', intervalMs: HOUR_MS, run: deleteUnusedPhotos },
  { name: 'deletePaidPayoutAccounts', intervalMs: 15 * MINUTE_MS, run: deletePaidPayoutAccounts },
  { name: 'eraseLateContent', intervalMs: 15 * MINUTE_MS, run: eraseLateContent },
];
