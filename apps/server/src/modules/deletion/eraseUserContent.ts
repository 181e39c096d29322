import type { Database } from '../../db/database.ts';
import { deleteCachedListings } from '../catalog/cachedListings.ts';

export const DELETED_CLASS_TITLE = 'Deleted class';

async function eraseText(database: Database, userId: string): Promise<void> {
  await database.updateTable('bookings').set({ dancerNote: null }).where('dancerId', '=', userId).execute();
  await database
    .updateTable('bookings')
    .set({ instructorNote: null, classTitle: DELETED_CLASS_TITLE })
    .where('instructorId', '=', userId)
    .execute();
  await database.updateTable('reviews').set({ text: null }).where('dancerId', '=', userId).execute();
  await database.updateTable('reviews').set({ reply: null }).where('instructorId', '=', userId).execute();
  await database.updateTable('messages').set({ text: '' }).where('senderId', '=', userId).execute();
  await database.updateTable('reports').set({ details: null }).where('reporterId', '=', userId).execute();
}

/** Removes the user's photos, settings and cached listings, and the text that they wrote to others. */
export async function eraseUserContent(database: Database, userId: string): Promise<void> {
  await eraseText(database, userId);
  await database.deleteFrom('photos').where('ownerId', '=', userId).execute();
  await database.deleteFrom('savedClasses').where('userId', '=', userId).execute();
  await database.deleteFrom('notificationOptOuts').where('userId', '=', userId).execute();
  await database
    .deleteFrom('blocks')
    .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
    .execute();
  await database.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
  await deleteCachedListings(database, userId);
}
