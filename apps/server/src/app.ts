import type { FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies.ts';
import { createHttpServer } from './http/createHttpServer.ts';
import { createRouter } from './http/router.ts';
import { authenticateToken } from './modules/auth/authenticateToken.ts';
import { registerAuthRoutes } from './modules/auth/routes.ts';
import { registerAvailabilityRoutes } from './modules/availability/routes.ts';
import { registerBookingRoutes } from './modules/bookings/routes.ts';
import { registerCatalogRoutes } from './modules/catalog/routes.ts';
import { registerClassRoutes } from './modules/classes/routes.ts';
import { registerInstructorRoutes } from './modules/instructors/routes.ts';
import { registerUserRoutes } from './modules/users/routes.ts';

/** Builds the HTTP application. The entry point makes it listen. */
export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const app = await createHttpServer(dependencies);
  const router = createRouter(app, (accessToken) => authenticateToken(dependencies, accessToken));

  registerUserRoutes(router, dependencies);
  registerAuthRoutes(router, dependencies);
  registerInstructorRoutes(router, dependencies);
  registerClassRoutes(router, dependencies);
  registerAvailabilityRoutes(router, dependencies);
  registerBookingRoutes(router, dependencies);
  registerCatalogRoutes(router, dependencies);
  return app;
}
