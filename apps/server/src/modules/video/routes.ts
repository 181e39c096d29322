import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { joinLesson } from './joinLesson.ts';
import { registerSignalingSocket } from './signalingSocket.ts';

export function registerVideoRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.joinLesson, ({ actorId, sessionId, params }) =>
    joinLesson(dependencies, { actorId, sessionId, bookingId: params.id }),
  );
  registerSignalingSocket(router, dependencies);
}
