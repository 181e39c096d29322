import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getNotificationSettings } from './queries.ts';
import { saveDeviceToken } from './saveDeviceToken.ts';
import { updateNotificationSetting } from './updateNotificationSetting.ts';

export function registerNotificationRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.saveDeviceToken, ({ actorId, sessionId, body }) =>
    saveDeviceToken(dependencies, { ...body, actorId, sessionId }),
  );
  router.add(routes.getNotificationSettings, ({ actorId }) =>
    getNotificationSettings(dependencies.database, actorId),
  );
  router.add(routes.updateNotificationSetting, ({ actorId, body }) =>
    updateNotificationSetting(dependencies, { ...body, actorId }),
  );
}
