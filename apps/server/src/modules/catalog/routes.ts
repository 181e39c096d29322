import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getClass } from './getClass.ts';
import { getInstructor } from './getInstructor.ts';
import { listClasses } from './listClasses.ts';
import { registerStaticFiles } from './pages/staticFiles.ts';

export function registerCatalogRoutes(router: Router, dependencies: Dependencies): void {
  registerStaticFiles(router.app);
  router.add(routes.listClasses, ({ query }) => listClasses(dependencies, query));
  router.add(routes.getClass, ({ actorId, params }) =>
    getClass(dependencies, { actorId, classId: params.id }),
  );
  router.add(routes.getInstructor, ({ params }) => getInstructor(dependencies, { instructorId: params.id }));
}
