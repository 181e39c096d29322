// SCAFFOLD
import type { Dependencies } from '../../dependencies.ts';
import type { PeriodicJob } from '../../jobs/scheduler.ts';

export const deliveryJobs: PeriodicJob[] = [];

export async function startDeliveryWorkers(_dependencies: Dependencies): Promise<void> {}
