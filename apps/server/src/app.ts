import type { FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies.ts';
import { createHttpServer } from './http/createHttpServer.ts';
import { createRouter } from './http/router.ts';
import { createAuthenticator } from './modules/auth/createAuthenticator.ts';
import { registerAuthRoutes } from './modules/auth/routes.ts';
import { registerAvailabilityRoutes } from './modules/availability/routes.ts';
import { registerBookingRoutes } from './modules/bookings/routes.ts';
import { registerCalendarRoutes } from './modules/calendar/routes.ts';
import { registerCatalogRoutes } from './modules/catalog/routes.ts';
import { registerClassRoutes } from './modules/classes/routes.ts';
import { registerDeletionRoutes } from './modules/deletion/routes.ts';
import { registerExportRoutes } from './modules/export/routes.ts';
import { registerInstructorRoutes } from './modules/instructors/routes.ts';
import { registerMessagingRoutes } from './modules/messaging/routes.ts';
import { registerModerationRoutes } from './modules/moderation/routes.ts';
import { registerNotificationRoutes } from './modules/notifications/routes.ts';
import { registerPaymentRoutes } from './modules/payments/routes.ts';
import { registerReviewRoutes } from './modules/reviews/routes.ts';
import { registerUserRoutes } from './modules/users/routes.ts';
import { registerVideoRoutes } from './modules/video/routes.ts';
import { registerEventSocket } from './realtime/eventSocket.ts';

/** Builds the HTTP application. The entry point makes it listen. */
export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const app = await createHttpServer(dependencies);
  const router = createRouter(app, createAuthenticator(dependencies));

  registerUserRoutes(router, dependencies);
  registerAuthRoutes(router, dependencies);
  registerInstructorRoutes(router, dependencies);
  registerClassRoutes(router, dependencies);
  registerAvailabilityRoutes(router, dependencies);
  registerBookingRoutes(router, dependencies);
  registerCatalogRoutes(router, dependencies);
  registerPaymentRoutes(router, dependencies);
  registerNotificationRoutes(router, dependencies);
  registerReviewRoutes(router, dependencies);
  registerMessagingRoutes(router, dependencies);
  registerVideoRoutes(router, dependencies);
  registerCalendarRoutes(router, dependencies);
  registerModerationRoutes(router, dependencies);
  registerDeletionRoutes(router, dependencies);
  registerExportRoutes(router, dependencies);
  registerEventSocket(router, dependencies);
  return app;
}
