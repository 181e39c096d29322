import { accountRoutes } from './account.ts';
import { authRoutes } from './auth.ts';
import { availabilityRoutes } from './availability.ts';
import { bookingRoutes } from './bookings.ts';
import { calendarRoutes } from './calendar.ts';
import { catalogRoutes } from './catalog.ts';
import { classRoutes } from './classes.ts';
import { earningsRoutes } from './earnings.ts';
import { instructorRoutes } from './instructors.ts';
import { messagingRoutes } from './messaging.ts';
import { moderationRoutes } from './moderation.ts';
import { notificationRoutes } from './notifications.ts';
import { rescheduleRoutes } from './reschedules.ts';
import { reviewRoutes } from './reviews.ts';
import { slotRoutes } from './slots.ts';
import { userRoutes } from './users.ts';
import { videoRoutes } from './video.ts';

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
  ...rescheduleRoutes,
  ...earningsRoutes,
  ...reviewRoutes,
  ...messagingRoutes,
  ...notificationRoutes,
  ...videoRoutes,
  ...calendarRoutes,
  ...moderationRoutes,
  ...accountRoutes,
};
