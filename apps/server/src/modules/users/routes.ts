import { idParamsSchema } from '@eightcount/contracts/primitives';
import { routes } from '@eightcount/contracts/routes';
import { MAX_PHOTO_BYTES } from '@eightcount/domain/photoLimits';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { EXPENSIVE_ROUTE_LIMITS } from '../../http/rateLimits.ts';
import type { Router } from '../../http/router.ts';
import { blockUser } from './blockUser.ts';
import { listBlockedUsers } from './listBlockedUsers.ts';
import { getPhotoImage } from './photos.ts';
import { getUser } from './queries.ts';
import { unblockUser } from './unblockUser.ts';
import { updateUser } from './updateUser.ts';
import { uploadPhoto } from './uploadPhoto.ts';

const photoQuerySchema = z.object({ size: z.enum(['list', 'page']).default('page') });

function registerPhotoRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.uploadPhoto, ({ actorId, body }) => uploadPhoto(dependencies, { actorId, image: body }), {
    ...EXPENSIVE_ROUTE_LIMITS,
    bodyLimit: MAX_PHOTO_BYTES,
  });

  router.app
    .withTypeProvider<ZodTypeProvider>()
    .get(
      '/photos/:id',
      { schema: { summary: 'Get a photo as WebP', params: idParamsSchema, querystring: photoQuerySchema } },
      async ({ params, query }, reply) => {
        const image = await getPhotoImage(dependencies.database, params.id, query.size);
        return reply
          .type('image/webp')
          .header('Cache-Control', 'public, max-age=31536000, immutable')
          .header('Cross-Origin-Resource-Policy', 'cross-origin')
          .send(image);
      },
    );
}

function registerOperatorRoutes(router: Router, { settings: { operator } }: Dependencies): void {
  const options = { schema: { hide: true } };
  router.add(routes.getOperator, async () => operator);
  router.app.get('/terms', options, (_request, reply) => reply.redirect(operator.termsUrl));
  router.app.get('/privacy', options, (_request, reply) => reply.redirect(operator.privacyUrl));
  router.app.get('/support', options, (_request, reply) => reply.redirect(`mailto:${operator.supportEmail}`));
}

export function registerUserRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.getMe, ({ actorId }) => getUser(dependencies.database, actorId));
  router.add(routes.updateMe, ({ actorId, body }) => updateUser(dependencies, { ...body, actorId }));
  router.add(routes.listBlockedUsers, ({ actorId, query }) =>
    listBlockedUsers(dependencies, { ...query, actorId }),
  );
  router.add(routes.blockUser, ({ actorId, params }) => blockUser(dependencies, { ...params, actorId }));
  router.add(routes.unblockUser, ({ actorId, params }) => unblockUser(dependencies, { ...params, actorId }));
  registerPhotoRoutes(router, dependencies);
  registerOperatorRoutes(router, dependencies);
}
