import { MINUTE_MS } from '@eightcount/domain/durations';
import type { PeriodicJob } from '../../jobs/scheduler.ts';
import { reconcilePayments } from './reconcilePayments.ts';

export const bookingJobs: PeriodicJob[] = [
  { name: 'reconcilePayments', intervalMs: MINUTE_MS, run: reconcilePayments },
];
