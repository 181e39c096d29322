import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getInstructorAccount } from './getInstructorAccount.ts';
import { savePayoutAccount } from './savePayoutAccount.ts';
import { updateScheduleSettings } from './updateScheduleSettings.ts';

export function registerInstructorRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.getInstructorAccount, ({ actorId }) => getInstructorAccount(dependencies, { actorId }));
  router.add(routes.updateScheduleSettings, ({ actorId, body }) =>
    updateScheduleSettings(dependencies, { ...body, actorId }),
  );
  router.add(routes.savePayoutAccount, ({ actorId, body }) =>
    savePayoutAccount(dependencies, { ...body, actorId }),
  );
}
