import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { claimNoShow } from '../bookings/claimNoShow.ts';
import { getNoShowOffer } from '../bookings/getNoShowOffer.ts';
import { joinLesson } from './joinLesson.ts';
import { registerSignalingSocket } from './signalingSocket.ts';

export function registerVideoRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.joinLesson, ({ actorId, sessionId, params }) =>
    joinLesson(dependencies, { actorId, sessionId, bookingId: params.id }),
  );
  router.add(routes.getNoShowOffer, ({ actorId, params }) =>
    getNoShowOffer(dependencies, { actorId, bookingId: params.id }),
  );
  router.add(routes.claimNoShow, ({ actorId, params }) =>
    claimNoShow(dependencies, { actorId, bookingId: params.id }),
  );
  registerSignalingSocket(router, dependencies);
}
