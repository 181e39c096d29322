import { BOOKING_STATUSES } from '@eightcount/domain/bookingTransitions';
import { MAX_QUERY_LENGTH } from '@eightcount/domain/catalogLimits';
import { MAX_MESSAGE_LENGTH } from '@eightcount/domain/messageLimits';
import { z } from 'zod';
import { bookingSchema } from './bookings.ts';
import {
  createLineSchema,
  createPageSchema,
  createTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';
import { publicUserSchema } from './users.ts';

/** A message's position in its conversation. The first message has 1, and there are no gaps. */
export const sequenceSchema = z.int32().min(1);

const attachmentSchema = z.object({ type: z.literal('booking'), bookingId: idSchema });

const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  sequence: sequenceSchema,
  senderId: idSchema,
  clientMessageId: z.string(),
  /** Empty after the sender's account is deleted. */
  text: z.string(),
  bookingId: idSchema.nullable(),
  attachment: attachmentSchema.nullable(),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message');

const messageInputSchema = z.object({
  clientMessageId: idempotencyKeySchema,
  text: messageTextSchema,
  attachment: attachmentSchema.nullish(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

const memberPairSchema = z.object({ dancerId: idSchema, instructorId: idSchema });
export type MemberPair = z.infer<typeof memberPairSchema>;

/** A conversation as one of its members sees it. */
const conversationSchema = memberPairSchema.extend({
  id: idSchema,
  /** `[dancerId, instructorId]` */
  memberIds: z.array(idSchema),
  otherMember: publicUserSchema.extend({
    /** An instructor's is the teaching zone. */
    timeZone: z.string(),
    lastReadSequence: z.int(),
    /** Whether the signed-in user has blocked this member. */
    isBlocked: z.boolean(),
    isDeleted: z.boolean(),
  }),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: instantSchema.nullable(),
  lastReadSequence: z.int(),
  unreadCount: z.int(),
  /** The style of `nearestBooking`, or else the instructor's first style. */
  styleName: z.string().nullable(),
  /** The members' next requested or confirmed booking, or else the one that starts nearest to now. */
  nearestBooking: z
    .object({ status: z.enum(BOOKING_STATUSES), startUtc: instantSchema, hasPendingReschedule: z.boolean() })
    .nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const conversationListQuerySchema = pageQuerySchema.extend({
  /** Part of the other member's name. */
  query: createLineSchema(MAX_QUERY_LENGTH).optional(),
});
export type ConversationListQuery = z.infer<typeof conversationListQuerySchema>;

const conversationPageSchema = z.object({
  items: z.array(conversationSchema),
  nextCursor: z.string().nullable(),
  /** The unread messages of all the user's conversations. */
  totalUnreadCount: z.int(),
});
export type ConversationPage = z.infer<typeof conversationPageSchema>;

const messageListQuerySchema = pageQuerySchema.extend({
  beforeSequence: z.coerce.number<number>().pipe(sequenceSchema).optional(),
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

const messagePageSchema = z.object({
  items: z.array(messageSchema),
  nextCursor: z.string().nullable(),
  /** The bookings that are attached to `items`, each once. */
  bookings: z.array(bookingSchema),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const blockParamsSchema = z.object({ userId: idSchema });

export const messagingRoutes = {
  listConversations: {
    method: 'GET',
    path: '/v1/conversations',
    summary: 'List the conversations that have a message, latest first',
    query: conversationListQuerySchema,
    response: conversationPageSchema,
  },
  startConversation: {
    method: 'POST',
    path: '/v1/conversations',
    summary: 'Get the conversation of a dancer and an instructor, creating it if there is none',
    body: memberPairSchema,
    response: conversationSchema,
  },
  getConversation: {
    method: 'GET',
    path: '/v1/conversations/:id',
    summary: 'Get a conversation',
    params: idParamsSchema,
    response: conversationSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/v1/conversations/:id/messages',
    summary: 'List a conversation’s messages, newest first',
    params: idParamsSchema,
    query: messageListQuerySchema,
    response: messagePageSchema,
  },
  sendMessage: {
    method: 'POST',
    path: '/v1/conversations/:id/messages',
    summary: 'Send a message. A repeated clientMessageId returns the stored message',
    params: idParamsSchema,
    body: messageInputSchema,
    response: messageSchema,
  },
  markConversationRead: {
    method: 'PUT',
    path: '/v1/conversations/:id/read-position',
    summary: 'Mark the messages up to a sequence as read',
    params: idParamsSchema,
    body: z.object({ sequence: sequenceSchema }),
  },
  listConversationBookings: {
    method: 'GET',
    path: '/v1/conversations/:id/bookings',
    summary: 'List the bookings between a conversation’s members, latest start first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(bookingSchema),
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/v1/me/blocks',
    summary: 'List the users whom the signed-in user has blocked',
    query: pageQuerySchema,
    response: createPageSchema(publicUserSchema),
  },
  blockUser: {
    method: 'PUT',
    path: '/v1/me/blocks/:userId',
    summary: 'Stop messages and new requests between the signed-in user and another',
    params: blockParamsSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/v1/me/blocks/:userId',
    summary: 'Remove a block',
    params: blockParamsSchema,
  },
} satisfies RouteTable;
