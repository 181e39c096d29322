import { HOUR_MS } from '@eightcount/domain/durations';
import type { PeriodicJob } from '../../jobs/scheduler.ts';
import { deleteExpiredAuthRecords } from './deleteExpiredAuthRecords.ts';

export const authJobs: PeriodicJob[] = [
  { name: 'deleteExpiredAuthRecords', intervalMs: HOUR_MS, run: deleteExpiredAuthRecords },
];
