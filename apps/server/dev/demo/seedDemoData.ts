import { DAY_MS } from '@eightcount/domain/durations';
import type { DevServer } from '../devServer.ts';
import { seedBookings } from './seedBookings.ts';
import { seedCatalog } from './seedCatalog.ts';
import { seedConversations } from './seedConversations.ts';
import { seedSavedClasses } from './seedSavedClasses.ts';

const MARKETPLACE_AGE_MS = 150 * DAY_MS;

/** Fills an empty database through the server's own use cases. Leaves the clock frozen. */
export async function seedDemoData(server: DevServer): Promise<void> {
  const existingUser = await server.database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) return;

  const now = server.clock.now();
  server.clock.advance(-MARKETPLACE_AGE_MS);
  const classes = await seedCatalog(server);
  await seedBookings(server, classes, now);
  server.clock.freeze(now);
  await seedConversations(server);
  await seedSavedClasses(server, classes);
  server.clock.freeze(now);
  await server.runJobs();
}
