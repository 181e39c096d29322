import type { Conversation } from '@eightcount/contracts/messaging';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { DB } from '../../db/schema.ts';
import { getPhotoUrl } from '../users/photos.ts';
import { toMessage } from './messageResponses.ts';

type MemberQuery = SelectQueryBuilder<DB, 'conversationMembers', object>;

/** Runs `query` with the joins that the API's form of a conversation needs. */
export async function loadConversations(query: MemberQuery, now: Date): Promise<Conversation[]> {
  const rows = await query
    .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
    .innerJoin('users as otherUser', 'otherUser.id', 'conversationMembers.otherUserId')
    .leftJoin('instructors', 'instructors.userId', 'conversations.instructorId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('bookings')
          .select(['bookings.id', 'bookings.classId', 'bookings.status', 'bookings.startUtc'])
          .whereRef('bookings.dancerId', '=', 'conversations.dancerId')
          .whereRef('bookings.instructorId', '=', 'conversations.instructorId')
          .orderBy(sql`bookings.status in ('requested', 'confirmed') and bookings.end_utc > ${now}`, 'desc')
          .orderBy(sql`abs(extract(epoch from bookings.start_utc - ${now}))`)
          .limit(1)
          .as('booking'),
      (join) => join.onTrue(),
    )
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
      'instructors.timeZone as teachingTimeZone',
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
            conversationId: ref('messages.conversationId'),
            sequence: ref('messages.sequence'),
            senderId: ref('messages.senderId'),
            clientMessageId: ref('messages.clientMessageId'),
            text: ref('messages.text'),
            bookingId: ref('messages.bookingId'),
            sentAt: ref('messages.sentAt'),
          }).as('message'),
        )
        .whereRef('messages.conversationId', '=', 'conversations.id')
        .whereRef('messages.sequence', '=', 'conversations.lastSequence')
        .as('lastMessage'),
      sql<boolean>`exists (
        select from blocks where blocker_id = conversation_members.user_id and blocked_id = other_user.id
      )`.as('isBlocked'),
      sql<boolean>`exists (
        select from reschedules where booking_id = booking.id and reschedules.status = 'pending'
      )`.as('hasPendingReschedule'),
      sql<string | null>`(
        select name from styles
        where styles.id = coalesce(
          (select style_id from classes where classes.id = booking.class_id),
          instructors.style_ids[1]
        )
      )`.as('styleName'),
    ])
    .execute();

  return rows.map((row) => ({
    id: row.id,
    dancerId: row.dancerId,
    instructorId: row.instructorId,
    memberIds: [row.dancerId, row.instructorId],
    otherMember: {
      id: row.otherUserId,
      displayName: row.displayName,
      photoUrl: getPhotoUrl(row.photoId),
      timeZone: row.otherUserId === row.instructorId ? (row.teachingTimeZone ?? row.timeZone) : row.timeZone,
      lastReadSequence: row.otherLastReadSequence ?? 0,
      isBlocked: row.isBlocked,
      isDeleted: row.deletedAt !== null,
    },
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    lastReadSequence: row.lastReadSequence,
    unreadCount: row.unreadCount,
    styleName: row.styleName,
    nearestBooking: row.status &&
      row.startUtc && {
        status: row.status,
        startUtc: row.startUtc.toISOString(),
        hasPendingReschedule: row.hasPendingReschedule,
      },
  }));
}
