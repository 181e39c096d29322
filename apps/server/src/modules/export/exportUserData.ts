import type { Database } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { classRules } from '../availability/queries.ts';
import { selectUserBookings } from '../bookings/queries.ts';
import { findInstructorProfile } from '../instructors/queries.ts';
import { getNotificationSettings } from '../notifications/queries.ts';
import { getUser } from '../users/queries.ts';

/** Top-level fields of the exported document. Queries name their columns, so that a new column is never exported by accident. */
type Sections = Record<string, unknown>;

async function getAccountSections(database: Database, userId: string): Promise<Sections> {
  return {
    account: await getUser(database, userId),
    notificationSettings: await getNotificationSettings(database, userId),
    devices: await database
      .selectFrom('deviceTokens')
      .select(['platform', 'registeredAt'])
      .where('userId', '=', userId)
      .execute(),
    savedClasses: await database
      .selectFrom('savedClasses')
      .innerJoin('classes', 'classes.id', 'savedClasses.classId')
      .select(['classId', 'title', 'savedAt'])
      .where('userId', '=', userId)
      .execute(),
    blockedUsers: await database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['id', 'displayName'])
      .where('blockerId', '=', userId)
      .execute(),
    reports: await database
      .selectFrom('reports')
      .select(['subjectType', 'subjectId', 'reason', 'details', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute(),
  };
}

async function getTeachingSections(database: Database, userId: string): Promise<Sections> {
  return {
    instructorProfile: await findInstructorProfile(database, userId),
    classes: await database
      .selectFrom('classes')
      .innerJoin('styles', 'styles.id', 'classes.styleId')
      .select(['classes.id', 'title', 'name as style', 'description', 'level', 'durationMin', 'priceMinor'])
      .select(['currency', 'active', 'coverPhotoId', 'createdAt', 'deletedAt', classRules.as('availability')])
      .where('instructorId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    blackouts: await database
      .selectFrom('blackouts')
      .select(['date', 'startLocal', 'endLocal'])
      .where('instructorId', '=', userId)
      .orderBy('date')
      .execute(),
    payoutAccount: await database
      .selectFrom('payoutAccounts')
      .select(['holderName', 'accountReference'])
      .where('userId', '=', userId)
      .executeTakeFirst(),
    payouts: await database
      .selectFrom('payouts')
      .select(['amountMinor', 'currency', 'reference', 'paidAt'])
      .where('instructorId', '=', userId)
      .orderBy('paidAt')
      .execute(),
  };
}

async function getActivitySections(database: Database, userId: string): Promise<Sections> {
  return {
    bookings: await selectUserBookings(database, userId)
      .select(['id', 'classTitle', 'dancerId', 'instructorId', 'requestedAt', 'startUtc', 'endUtc', 'status'])
      .select(['priceMinor', 'feeMinor', 'currency', 'paymentStatus', 'dancerNote', 'instructorNote'])
      .orderBy('startUtc')
      .execute(),
    attendances: await database
      .selectFrom('attendances')
      .innerJoin('bookings', 'bookings.id', 'attendances.bookingId')
      .select(['bookingId', 'joinedAt', 'leftAt'])
      .where((eb) =>
        eb.or([
          eb.and({ role: 'dancer', dancerId: userId }),
          eb.and({ role: 'instructor', instructorId: userId }),
        ]),
      )
      .orderBy('joinedAt')
      .execute(),
    reviews: await database
      .selectFrom('reviews')
      .select(['bookingId', 'stars', 'text', 'createdAt'])
      .where('dancerId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    reviewReplies: await database
      .selectFrom('reviews')
      .select(['bookingId', 'reply'])
      .where('instructorId', '=', userId)
      .where('reply', 'is not', null)
      .execute(),
    messages: await database
      .selectFrom('messages')
      .select(['conversationId', 'text', 'bookingId', 'sentAt'])
      .where('senderId', '=', userId)
      .orderBy('conversationId')
      .orderBy('sequence')
      .execute(),
  };
}

async function listPhotos(database: Database, userId: string): Promise<{ id: string; dataUrl: string }[]> {
  const photos = await database
    .selectFrom('photos')
    .select(['id', 'pageImage'])
    .where('ownerId', '=', userId)
    .execute();
  return photos.map(({ id, pageImage }) => ({
    id,
    dataUrl: `data:image/webp;base64,${pageImage.toString('base64')}`,
  }));
}

/** Returns the user's own data, read from one snapshot of the database. It holds no credential or token. */
export function exportUserData({ database, clock }: Dependencies, userId: string): Promise<Sections> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => ({
      exportedAt: clock.now(),
      ...(await getAccountSections(transaction, userId)),
      ...(await getTeachingSections(transaction, userId)),
      ...(await getActivitySections(transaction, userId)),
      photos: await listPhotos(transaction, userId),
    }));
}
