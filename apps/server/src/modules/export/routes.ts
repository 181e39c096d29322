import { routes } from '@eightcount/contracts/routes';
import { EXPORT_LINK_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { MINUTE_MS } from '@eightcount/domain/durations';
import { html } from 'hono/html';
import type { Dependencies } from '../../dependencies.ts';
import { EXPENSIVE_ROUTE_LIMITS } from '../../http/rateLimits.ts';
import type { Router } from '../../http/router.ts';
import { renderNarrowPage, sendPage } from '../catalog/pages/layout.ts';
import { consumeExportLink } from './consumeExportLink.ts';
import { createExportLink, EXPORT_PATH } from './createExportLink.ts';
import { exportUserData } from './exportUserData.ts';

const EXPIRED_LINK_PAGE = renderNarrowPage(
  'This link has expired',
  html`<p class="secondary">
    To keep your data private, a download link works once and for ${EXPORT_LINK_LIFETIME_MS / MINUTE_MS}
    minutes. Go back to the app and ask for your data again.
  </p>`,
);

export function registerExportRoutes(router: Router, dependencies: Dependencies): void {
  router.add(
    routes.createExportLink,
    ({ sessionId }) => createExportLink(dependencies, { sessionId }),
    EXPENSIVE_ROUTE_LIMITS,
  );

  // A browser's HEAD request must not consume the link.
  const options = { exposeHeadRoute: false, schema: { hide: true } };
  router.app.get<{ Params: { token: string } }>(
    `${EXPORT_PATH}/:token`,
    options,
    async ({ params }, reply) => {
      const userId = await consumeExportLink(dependencies, params.token);
      if (!userId) return sendPage(reply.status(404), EXPIRED_LINK_PAGE);

      const data = await exportUserData(dependencies, userId);
      return reply
        .type('application/json')
        .header('Content-Disposition', 'attachment; filename="eightcount-data.json"')
        .header('Cache-Control', 'no-store')
        .send(JSON.stringify(data, null, 2));
    },
  );
}
