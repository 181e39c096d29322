import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { deleteBlackouts } from './deleteBlackouts.ts';
import { listBlackouts } from './listBlackouts.ts';
import { listMyClasses } from './listMyClasses.ts';
import { saveAvailability } from './saveAvailability.ts';
import { saveBlackouts } from './saveBlackouts.ts';

export function registerAvailabilityRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.listMyClasses, ({ actorId }) => listMyClasses(dependencies, { actorId }));
  router.add(routes.saveAvailability, ({ actorId, params, body }) =>
    saveAvailability(dependencies, { ...body, actorId, classId: params.id }),
  );
  router.add(routes.listBlackouts, ({ actorId }) => listBlackouts(dependencies, { actorId }));
  router.add(routes.saveBlackouts, ({ actorId, params, body }) =>
    saveBlackouts(dependencies, { ...body, actorId, date: params.date }),
  );
  router.add(routes.deleteBlackouts, ({ actorId, params, query }) =>
    deleteBlackouts(dependencies, { ...query, actorId, date: params.date }),
  );
}
