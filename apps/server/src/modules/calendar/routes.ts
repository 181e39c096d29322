import { idSchema } from '@eightcount/contracts/primitives';
import { routes } from '@eightcount/contracts/routes';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createCalendarFeed } from './createCalendarFeed.ts';
import { deleteCalendarFeed } from './deleteCalendarFeed.ts';
import { getCalendarFeed } from './getCalendarFeed.ts';
import { getFeedContent } from './getFeedContent.ts';
import { listUpcomingLessons } from './listUpcomingLessons.ts';

export function registerCalendarRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.listUpcomingLessons, ({ actorId }) => listUpcomingLessons(dependencies, { actorId }));
  router.add(routes.getCalendarFeed, ({ actorId }) => getCalendarFeed(dependencies, { actorId }));
  router.add(routes.createCalendarFeed, ({ actorId }) => createCalendarFeed(dependencies, { actorId }));
  router.add(routes.deleteCalendarFeed, ({ actorId }) => deleteCalendarFeed(dependencies, { actorId }));

  // Calendar apps send no credentials, so the token in the path is the only access check.
  router.app.get<{ Params: { token: string } }>(
    '/calendars/:token.ics',
    { schema: { hide: true, params: z.object({ token: idSchema }) } },
    async (request, reply) => {
      const content = await getFeedContent(dependencies, request.params);
      return reply
        .type('text/calendar; charset=utf-8')
        .headers({ 'Cache-Control': 'private, no-store', 'X-Robots-Tag': 'noindex' })
        .send(content);
    },
  );
}
