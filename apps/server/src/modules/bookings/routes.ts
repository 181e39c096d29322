import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { cancelBooking } from './cancelBooking.ts';
import { confirmBooking } from './confirmBooking.ts';
import { declineBooking } from './declineBooking.ts';
import { getBooking } from './getBooking.ts';
import { listBookings } from './listBookings.ts';
import { listClassSlots } from './listClassSlots.ts';
import { requestBooking } from './requestBooking.ts';

export function registerBookingRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.listClassSlots, ({ actorId, params, query }) =>
    listClassSlots(dependencies, { ...query, actorId, classId: params.id }),
  );
  router.add(routes.listBookings, ({ actorId, query }) => listBookings(dependencies, { ...query, actorId }));
  router.add(routes.requestBooking, ({ actorId, body }) =>
    requestBooking(dependencies, { ...body, actorId }),
  );
  router.add(routes.getBooking, ({ actorId, params }) =>
    getBooking(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.confirmBooking, ({ actorId, params }) =>
    confirmBooking(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.declineBooking, ({ actorId, params }) =>
    declineBooking(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.cancelBooking, ({ actorId, params, body }) =>
    cancelBooking(dependencies, { ...body, actorId, bookingId: params.id }),
  );
}
