import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { deleteAccount } from './deleteAccount.ts';
import { deleteClass } from './deleteClass.ts';
import { getDeletionPreview } from './getDeletionPreview.ts';
import { deletionPageRoutes } from './pageRoutes.ts';

export function registerDeletionRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.deleteClass, ({ actorId, params }) =>
    deleteClass(dependencies, { actorId, classId: params.id }),
  );
  router.add(routes.getDeletionPreview, ({ actorId }) => getDeletionPreview(dependencies, { actorId }));
  router.add(routes.deleteMe, ({ actorId }) => deleteAccount(dependencies, { actorId }));
  router.app.register(deletionPageRoutes, { dependencies });
}
