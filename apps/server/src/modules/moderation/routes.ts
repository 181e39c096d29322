import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createReport } from './createReport.ts';

export function registerModerationRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.createReport, ({ actorId, body }) => createReport(dependencies, { ...body, actorId }));
}
