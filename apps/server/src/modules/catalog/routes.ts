import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addSavedClass } from './addSavedClass.ts';
import { countClasses } from './countClasses.ts';
import { getClass } from './getClass.ts';
import { getInstructor } from './getInstructor.ts';
import { getPriceHistogram } from './getPriceHistogram.ts';
import { listClasses } from './listClasses.ts';
import { listSavedClasses } from './listSavedClasses.ts';
import { listSavedClassIds } from './listSavedClassIds.ts';
import { registerPageRoutes } from './pages/routes.ts';
import { removeSavedClass } from './removeSavedClass.ts';

export function registerCatalogRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.listClasses, ({ query }) => listClasses(dependencies, query));
  router.add(routes.countClasses, ({ query }) => countClasses(dependencies, query));
  router.add(routes.getPriceHistogram, ({ query }) => getPriceHistogram(dependencies, query));
  router.add(routes.getClass, ({ actorId, params }) =>
    getClass(dependencies, { actorId, classId: params.id }),
  );
  router.add(routes.getInstructor, ({ params }) => getInstructor(dependencies, { instructorId: params.id }));
  router.add(routes.listSavedClasses, ({ actorId, query }) =>
    listSavedClasses(dependencies, { ...query, actorId }),
  );
  router.add(routes.listSavedClassIds, ({ actorId }) => listSavedClassIds(dependencies, { actorId }));
  router.add(routes.addSavedClass, ({ actorId, params }) =>
    addSavedClass(dependencies, { actorId, classId: params.id }),
  );
  router.add(routes.removeSavedClass, ({ actorId, params }) =>
    removeSavedClass(dependencies, { actorId, classId: params.id }),
  );
  registerPageRoutes(router.app, dependencies);
}
