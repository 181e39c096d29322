import { routes } from '@eightcount/contracts/routes';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createClass } from './createClass.ts';
import { createStyle } from './createStyle.ts';
import { saveInstructorProfile } from './saveInstructorProfile.ts';
import { listBrowsableStyles, listSelectableStyles } from './styleQueries.ts';
import { updateClass } from './updateClass.ts';

export function registerClassRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.add(routes.saveInstructorProfile, ({ actorId, body }) =>
    saveInstructorProfile(dependencies, { ...body, actorId }),
  );
  router.add(routes.listStyles, async () => createSinglePage(await listBrowsableStyles(database)));
  router.add(routes.listMyStyles, async ({ actorId }) =>
    createSinglePage(await listSelectableStyles(database, actorId)),
  );
  router.add(routes.createStyle, ({ body }) => createStyle(dependencies, body));
  router.add(routes.createClass, ({ actorId, body }) => createClass(dependencies, { ...body, actorId }));
  router.add(routes.updateClass, ({ actorId, params, body }) =>
    updateClass(dependencies, { ...body, actorId, classId: params.id }),
  );
}
