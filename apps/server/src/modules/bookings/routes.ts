import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { acceptReschedule } from './acceptReschedule.ts';
import { cancelBooking } from './cancelBooking.ts';
import { claimNoShow } from './claimNoShow.ts';
import { confirmBooking } from './confirmBooking.ts';
import { declineBooking } from './declineBooking.ts';
import { getBooking } from './getBooking.ts';
import { getLessonSummary } from './getLessonSummary.ts';
import { getNoShowOffer } from './getNoShowOffer.ts';
import { getPendingCounts } from './getPendingCounts.ts';
import { listBookingEvents } from './listBookingEvents.ts';
import { listBookings } from './listBookings.ts';
import { listClassSlots } from './listClassSlots.ts';
import { listConflictingBookings } from './listConflictingBookings.ts';
import { listRescheduleSlots } from './listRescheduleSlots.ts';
import { proposeReschedule } from './proposeReschedule.ts';
import { rejectReschedule } from './rejectReschedule.ts';
import { renewPayment } from './renewPayment.ts';
import { requestBooking } from './requestBooking.ts';
import { saveInstructorNote } from './saveInstructorNote.ts';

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
  router.add(routes.getNoShowOffer, ({ actorId, params }) =>
    getNoShowOffer(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.claimNoShow, ({ actorId, params }) =>
    claimNoShow(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.renewPayment, ({ actorId, params }) =>
    renewPayment(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.saveInstructorNote, ({ actorId, params, body }) =>
    saveInstructorNote(dependencies, { ...body, actorId, bookingId: params.id }),
  );
  router.add(routes.listBookingEvents, ({ actorId, params }) =>
    listBookingEvents(dependencies, { actorId, bookingId: params.id }),
  );

  router.add(routes.listRescheduleSlots, ({ actorId, params, query }) =>
    listRescheduleSlots(dependencies, { ...query, actorId, bookingId: params.id }),
  );
  router.add(routes.proposeReschedule, ({ actorId, params, body }) =>
    proposeReschedule(dependencies, { ...body, actorId, bookingId: params.id }),
  );
  router.add(routes.acceptReschedule, ({ actorId, params }) =>
    acceptReschedule(dependencies, { actorId, rescheduleId: params.id }),
  );
  router.add(routes.rejectReschedule, ({ actorId, params }) =>
    rejectReschedule(dependencies, { actorId, rescheduleId: params.id }),
  );

  router.add(routes.listConflictingBookings, ({ actorId }) =>
    listConflictingBookings(dependencies, { actorId }),
  );
  router.add(routes.getPendingCounts, ({ actorId }) => getPendingCounts(dependencies, { actorId }));
  router.add(routes.getLessonSummary, ({ actorId, query }) =>
    getLessonSummary(dependencies, { ...query, actorId }),
  );
}
