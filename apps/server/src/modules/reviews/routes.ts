import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createReview } from './createReview.ts';
import { getBookingReview } from './getBookingReview.ts';
import { listReviews } from './listReviews.ts';
import { replyToReview } from './replyToReview.ts';

export function registerReviewRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.createReview, ({ actorId, params, body }) =>
    createReview(dependencies, { ...body, actorId, bookingId: params.id }),
  );
  router.add(routes.getBookingReview, ({ actorId, params }) =>
    getBookingReview(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.listInstructorReviews, ({ actorId, params, query }) =>
    listReviews(dependencies, { ...query, actorId, instructorId: params.id }),
  );
  router.add(routes.listClassReviews, ({ actorId, params, query }) =>
    listReviews(dependencies, { ...query, actorId, classId: params.id }),
  );
  router.add(routes.replyToReview, ({ actorId, params, body }) =>
    replyToReview(dependencies, { ...body, actorId, reviewId: params.id }),
  );
}
