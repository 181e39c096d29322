import { SECOND_MS } from '@eightcount/domain/durations';
import type { PeriodicJob } from '../../jobs/scheduler.ts';
import { cleanUpCalls } from './cleanUpCalls.ts';

export const videoJobs: PeriodicJob[] = [
  { name: 'cleanUpCalls', intervalMs: 30 * SECOND_MS, run: cleanUpCalls },
];
