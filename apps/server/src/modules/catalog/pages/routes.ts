import { idParamsSchema } from '@eightcount/contracts/primitives';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../../dependencies.ts';
import { listClassListingsById } from '../classListings.ts';
import { findInstructor } from '../getInstructor.ts';
import { registerAppLinkFiles } from './appLinks.ts';
import { renderClassPage } from './classPage.ts';
import { renderInstructorPage } from './instructorPage.ts';
import { sendPage, type PageContent } from './layout.ts';
import { renderNotFoundPage, renderPrivatePage } from './noticePages.ts';
import { registerSitemap } from './sitemap.ts';
import { registerStaticFiles } from './staticFiles.ts';

export function registerPageRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { publicUrl } = dependencies.settings;

  function addPage(path: string, findPage: (id: string) => Promise<PageContent | undefined>): void {
    app.get(path, { schema: { hide: true } }, async (request, reply) => {
      const params = idParamsSchema.safeParse(request.params).data;
      const page = params && (await findPage(params.id));
      return sendPage(reply.status(page ? 200 : 404), page ?? renderNotFoundPage());
    });
  }

  addPage('/classes/:id', async (id) => {
    const [listing] = await listClassListingsById(dependencies, [id]);
    return listing && renderClassPage(listing, publicUrl);
  });
  addPage('/instructors/:id', async (id) => {
    const instructor = await findInstructor(dependencies, id);
    return instructor && renderInstructorPage(instructor, publicUrl);
  });
  addPage('/bookings/:id', async (id) => renderPrivatePage('booking', `/bookings/${id}`));
  addPage('/conversations/:id', async (id) => renderPrivatePage('conversation', `/conversations/${id}`));

  registerSitemap(app, dependencies);
  registerAppLinkFiles(app, dependencies.settings);
  registerStaticFiles(app);
}
