import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getEarnings } from './getEarnings.ts';
import { listLessonEarnings } from './listLessonEarnings.ts';

export function registerPaymentRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.getEarnings, ({ actorId }) => getEarnings(dependencies, { actorId }));
  router.add(routes.listLessonEarnings, ({ actorId, query }) =>
    listLessonEarnings(dependencies, { ...query, actorId }),
  );
}
