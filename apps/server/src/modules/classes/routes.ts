import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createClass } from './createClass.ts';
import { createStyle } from './createStyle.ts';
import { listMyStyles } from './listMyStyles.ts';
import { listStyles } from './listStyles.ts';
import { saveInstructorProfile } from './saveInstructorProfile.ts';
import { updateClass } from './updateClass.ts';

export function registerClassRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.saveInstructorProfile, ({ actorId, body }) =>
    saveInstructorProfile(dependencies, { ...body, actorId }),
  );
  router.add(routes.listStyles, () => listStyles(dependencies));
  router.add(routes.listMyStyles, ({ actorId }) => listMyStyles(dependencies, { actorId }));
  router.add(routes.createStyle, ({ actorId, body }) => createStyle(dependencies, { ...body, actorId }));
  router.add(routes.createClass, ({ actorId, body }) => createClass(dependencies, { ...body, actorId }));
  router.add(routes.updateClass, ({ actorId, params, body }) =>
    updateClass(dependencies, { ...body, actorId, classId: params.id }),
  );
}
