import type { Conversation } from '@eightcount/contracts/messaging';
import { sql, type Expression, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { batchQuery, type SqlTypes } from '../../db/batchQuery.ts';
import type { Database } from '../../db/database.ts';
import type { Placeholders, PrecompiledQuery } from '../../db/precompileQuery.ts';
import type { BookingStatus, DB, Messages } from '../../db/schema.ts';
import { formatInstant } from '../../formatInstant.ts';
import { getPhotoUrl } from '../users/photos.ts';
import { toMessage } from './messageResponses.ts';

type MemberQuery = SelectQueryBuilder<DB, 'conversationMembers', object>;

interface ConversationDetails {
  id: string;
  dancerId: string;
  instructorId: string;
  instructorTimeZone: string | null;
  lastMessage: Omit<Selectable<Messages>, 'conversationId' | 'sentAt'> | null;
  lastMessageAt: Date | null;
  lastReadSequence: number;
  unreadCount: number;
  styleName: string | null;
  // The other member.
  otherUserId: string;
  displayName: string;
  photoId: string | null;
  timeZone: string;
  deletedAt: Date | null;
  otherLastReadSequence: number | null;
  isBlocked: boolean;
  // The nearest booking.
  status: BookingStatus | null;
  startUtc: Date | null;
  hasPendingReschedule: boolean;
}

function toConversation(row: ConversationDetails): Conversation {
  return {
    id: row.id,
    dancerId: row.dancerId,
    instructorId: row.instructorId,
    memberIds: [row.dancerId, row.instructorId],
    otherMember: {
      id: row.otherUserId,
      displayName: row.displayName,
      photoUrl: getPhotoUrl(row.photoId),
      timeZone:
        row.otherUserId === row.instructorId ? (row.instructorTimeZone ?? row.timeZone) : row.timeZone,
      lastReadSequence: row.otherLastReadSequence ?? 0,
      isBlocked: row.isBlocked,
      isDeleted: row.deletedAt !== null,
    },
    lastMessage:
      row.lastMessage &&
      row.lastMessageAt &&
      toMessage({ conversationId: row.id, sentAt: row.lastMessageAt, ...row.lastMessage }),
    lastMessageAt: row.lastMessageAt && formatInstant(row.lastMessageAt),
    lastReadSequence: row.lastReadSequence,
    unreadCount: row.unreadCount,
    styleName: row.styleName,
    nearestBooking: row.status &&
      row.startUtc && {
        status: row.status,
        startUtc: formatInstant(row.startUtc),
        hasPendingReschedule: row.hasPendingReschedule,
      },
  };
}

/** Selects the members' next open booking, or else the one that starts nearest to `now`. */
function selectNearestBooking(now: Expression<Date>): RawBuilder<{ status: BookingStatus; startUtc: Date }> {
  const bookings = sql`
    select id, class_id, status, start_utc, end_utc from bookings
    where dancer_id = conversations.dancer_id and instructor_id = conversations.instructor_id
  `;
  // No lesson lasts a day, so of the earlier ones only the latest can be the nearest.
  const dayAgo = sql`${now}::timestamptz - interval '24 hours'`;
  return sql`(
    select * from (
      (${bookings} and start_utc > ${dayAgo})
      union all (${bookings} and start_utc <= ${dayAgo} order by start_utc desc limit 1)
    ) as candidates
    order by status in ('requested', 'confirmed') and end_utc > ${now} desc, abs(date_part('epoch', start_utc - ${now}))
    limit 1
  )`;
}

/** Precompiles the query of `selectMembers` with the joins that the API's form of a conversation needs. */
export function precompileConversationQuery<Input extends { now: Date }>(
  sqlTypes: SqlTypes<NoInfer<Input>>,
  selectMembers: (database: Database, input: Placeholders<Input>) => MemberQuery,
): PrecompiledQuery<Input, Conversation> {
  const queryRows = batchQuery(sqlTypes, (database, input: Placeholders<Input>) =>
    selectMembers(database, input)
      .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
      .innerJoin('users as otherUser', 'otherUser.id', 'conversationMembers.otherUserId')
      .leftJoin('instructors', 'instructors.userId', 'conversations.instructorId')
      .leftJoinLateral(selectNearestBooking(input.now).as('booking'), (join) => join.onTrue())
      .select((eb) => [
        'conversations.id',
        'conversations.dancerId',
        'conversations.instructorId',
        'conversationMembers.otherUserId',
        'conversationMembers.lastMessageAt',
        'conversationMembers.lastReadSequence',
        'conversationMembers.unreadCount',
        'otherUser.displayName',
        'otherUser.photoId',
        'otherUser.timeZone',
        'otherUser.deletedAt',
        'instructors.timeZone as instructorTimeZone',
        'booking.status',
        'booking.startUtc',
        eb
          .selectFrom('conversationMembers as otherMember')
          .select('otherMember.lastReadSequence')
          .whereRef('otherMember.conversationId', '=', 'conversations.id')
          .whereRef('otherMember.userId', '=', 'otherUser.id')
          .as('otherLastReadSequence'),
        eb
          .selectFrom('messages')
          .select(({ ref }) =>
            jsonBuildObject({
              id: ref('messages.id'),
              sequence: ref('messages.sequence'),
              senderId: ref('messages.senderId'),
              clientMessageId: ref('messages.clientMessageId'),
              text: ref('messages.text'),
              bookingId: ref('messages.bookingId'),
            }).as('message'),
          )
          .whereRef('messages.conversationId', '=', 'conversations.id')
          .whereRef('messages.sequence', '=', 'conversations.lastSequence')
          .as('lastMessage'),
        sql<boolean>`exists (
          select from blocks where blocker_id = conversation_members.user_id and blocked_id = other_user.id
        )`.as('isBlocked'),
        sql<boolean>`exists (
          select from reschedules
          where booking.status = 'confirmed' and booking_id = booking.id and reschedules.status = 'pending'
        )`.as('hasPendingReschedule'),
        sql<string | null>`(
          select name from styles
          where id = coalesce((select style_id from classes where id = booking.class_id), instructors.style_ids[1])
          limit 1
        )`.as('styleName'),
      ]),
  );

  return async (database, input) => (await queryRows(database, input)).map(toConversation);
}
