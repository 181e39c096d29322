import { EXPIRY_INTERVAL_MS } from '@eightcount/domain/bookingDeadlines';
import { MINUTE_MS, SECOND_MS } from '@eightcount/domain/durations';
import type { PeriodicJob } from '../../jobs/scheduler.ts';
import { completeBookings } from './completeBookings.ts';
import { expireReschedules } from './expireReschedules.ts';
import { expireRequests } from './expireRequests.ts';
import { reconcilePayments } from './reconcilePayments.ts';

export const bookingJobs: PeriodicJob[] = [
  { name: 'reconcilePayments', intervalMs: 15 * SECOND_MS, run: reconcilePayments },
  { name: 'expireRequests', intervalMs: EXPIRY_INTERVAL_MS, run: expireRequests },
  { name: 'expireReschedules', intervalMs: MINUTE_MS, run: expireReschedules },
  { name: 'completeBookings', intervalMs: MINUTE_MS, run: completeBookings },
];
