// SCAFFOLD
import type { PeriodicJob } from '../../jobs/scheduler.ts';

export const deletionJobs: PeriodicJob[] = [];
