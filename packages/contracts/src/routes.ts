import { authRoutes } from './auth.ts';
import { availabilityRoutes } from './availability.ts';
import { bookingRoutes } from './bookings.ts';
import { catalogRoutes } from './catalog.ts';
import { classRoutes } from './classes.ts';
import { instructorRoutes } from './instructors.ts';
import { slotRoutes } from './slots.ts';
import { userRoutes } from './users.ts';

/** Every JSON route of the API, by operation name. */
export const routes = {
  ...authRoutes,
  ...userRoutes,
  ...instructorRoutes,
  ...classRoutes,
  ...availabilityRoutes,
  ...slotRoutes,
  ...bookingRoutes,
  ...catalogRoutes,
};
