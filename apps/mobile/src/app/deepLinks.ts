import type { PushPayload } from '@eightcount/contracts/pushPayloads';
import type { Role } from '@eightcount/domain/roles';

export type DeepLink = {
  /** Absent if it depends on the booking or conversation. */
  role?: Role;
  /** Present if only this user may follow the link. */
  userId?: string;
} & (
  | { screen: 'Class'; params: { classId: string } }
  | { screen: 'Instructor'; params: { instructorId: string } }
  | { screen: 'Booking' | 'Lesson'; params: { bookingId: string } }
  | { screen: 'Conversation'; params: { conversationId: string } }
);

const URL_SCHEME_PREFIX = 'eightcount://';
const PATH_PATTERN = /^\/?(\w+)\/([\w-]{1,64})\/?(?:[?#]|$)/;

/** Returns undefined unless `url` has the app's scheme or the origin `serverUrl`, and names a screen. */
export function parseDeepLink(url: string, serverUrl: string): DeepLink | undefined {
  const prefix = [URL_SCHEME_PREFIX, `${serverUrl}/`].find((candidate) => url.startsWith(candidate));
  if (!prefix) return undefined;

  const [, resource, id = ''] = PATH_PATTERN.exec(url.slice(prefix.length)) ?? [];
  switch (resource) {
    case 'classes':
      return { screen: 'Class', params: { classId: id }, role: 'dancer' };
    case 'instructors':
      return { screen: 'Instructor', params: { instructorId: id }, role: 'dancer' };
    case 'bookings':
      return { screen: 'Booking', params: { bookingId: id } };
    case 'conversations':
      return { screen: 'Conversation', params: { conversationId: id } };
    default:
      return undefined;
  }
}

export function getNotificationLink(payload: PushPayload): DeepLink {
  const { role, userId } = payload;
  if (payload.type === 'message_received') {
    return { screen: 'Conversation', params: { conversationId: payload.conversationId }, role, userId };
  }
  const screen = payload.type === 'lesson_starting' ? 'Lesson' : 'Booking';
  return { screen, params: { bookingId: payload.bookingId }, role, userId };
}
