// SCAFFOLD
import type { Dependencies } from '../../dependencies.ts';
import type { PeriodicJob } from '../../jobs/scheduler.ts';

export const catalogJobs: PeriodicJob[] = [];

export async function startCatalogWorkers(_dependencies: Dependencies): Promise<void> {}
