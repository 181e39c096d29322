import { routes } from '@eightcount/contracts/routes';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { deleteBlackout, listBlackouts, saveBlackout } from './blackouts.ts';
import { getAvailability } from './getAvailability.ts';
import { saveAvailability } from './saveAvailability.ts';

export function registerAvailabilityRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.getAvailability, ({ actorId, params }) =>
    getAvailability(dependencies, { actorId, classId: params.id }),
  );
  router.add(routes.saveAvailability, ({ actorId, params, body }) =>
    saveAvailability(dependencies, { ...body, actorId, classId: params.id }),
  );
  router.add(routes.listBlackouts, async ({ actorId }) =>
    createSinglePage(await listBlackouts(dependencies, { actorId })),
  );
  router.add(routes.saveBlackout, ({ actorId, params }) =>
    saveBlackout(dependencies, { actorId, date: params.date }),
  );
  router.add(routes.deleteBlackout, ({ actorId, params }) =>
    deleteBlackout(dependencies, { actorId, date: params.date }),
  );
}
