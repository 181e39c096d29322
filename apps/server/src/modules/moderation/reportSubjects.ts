import type { ReportSubject } from '@eightcount/contracts/moderation';
import { throwNotFound } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import { selectUserBookings } from '../bookings/queries.ts';

/** The current content of a reported subject. `userId` is its author or, for a booking, the other party. */
export interface SubjectContent {
  userId: string;
  [field: string]: unknown;
}

type FindContent = (
  database: Database,
  subjectId: string,
  reporterId: string,
) => Promise<SubjectContent | undefined>;

/** A message or a booking is found only for its two parties. */
const FIND_CONTENT_BY_TYPE: Record<ReportSubject['type'], FindContent> = {
  profile: (database, userId) =>
    database
      .selectFrom('users')
      .leftJoin('instructors', 'instructors.userId', 'users.id')
      .select(['id as userId', 'displayName', 'studioName', 'bio', 'photoId'])
      .where('id', '=', userId)
      .executeTakeFirst(),
  class: (database, classId) =>
    database
      .selectFrom('classes')
      .select(['instructorId as userId', 'title', 'description', 'coverPhotoId'])
      .where('id', '=', classId)
      .executeTakeFirst(),
  review: (database, reviewId) =>
    database
      .selectFrom('reviews')
      .select(['dancerId as userId', 'stars', 'text', 'instructorId', 'reply'])
      .where('id', '=', reviewId)
      .executeTakeFirst(),
  message: (database, messageId, reporterId) =>
    database
      .selectFrom('messages')
      .innerJoin('conversationMembers as member', 'member.conversationId', 'messages.conversationId')
      .select(['senderId as userId', 'text', 'sentAt'])
      .where('id', '=', messageId)
      .where('member.userId', '=', reporterId)
      .executeTakeFirst(),
  booking: (database, bookingId, reporterId) =>
    selectUserBookings(database, reporterId)
      .select((eb) =>
        eb
          .case()
          .when('dancerId', '=', reporterId)
          .then(eb.ref('instructorId'))
          .else(eb.ref('dancerId'))
          .end()
          .as('userId'),
      )
      .select(['classTitle', 'startUtc', 'status', 'paymentStatus', 'dancerNote', 'instructorNote'])
      .where('id', '=', bookingId)
      .executeTakeFirst(),
};

export async function getSubjectContent(
  database: Database,
  { type, id }: ReportSubject,
  reporterId: string,
): Promise<SubjectContent> {
  return (await FIND_CONTENT_BY_TYPE[type](database, id, reporterId)) ?? throwNotFound(`The ${type}`, id);
}
