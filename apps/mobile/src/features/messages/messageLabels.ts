import type { Conversation, Message } from '@eightcount/contracts/messaging';
import type { RequestErrorCode } from '@eightcount/contracts/requestError';
import { toEpochDay, type LocalDate } from '@eightcount/domain/localDates';
import {
  formatDayMonth,
  formatLongDate,
  formatShortDate,
  formatTime,
  formatWeekday,
  type TimeFormat,
} from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { ERROR_MESSAGES } from '../../format/errorMessages';

const WEEK_DAY_COUNT = 7;

const REFUSAL_MESSAGES: Record<RequestErrorCode, string> = {
  ...ERROR_MESSAGES,
  blocked: 'You can’t message this person.',
  not_found: 'This person is no longer available.',
};

function formatYearSuffix(date: LocalDate, today: LocalDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? '' : ` ${year}`;
}

/** `Today`, `Yesterday`, `Saturday 9 January` */
export function formatMessageDay(date: LocalDate, today: LocalDate): string {
  const ageInDays = toEpochDay(today) - toEpochDay(date);
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return formatLongDate(date) + formatYearSuffix(date, today);
}

/** `16:06`, `Yesterday`, `Sat`, `4 Jan` */
export function formatLastMessageTime(sentAt: Date, today: LocalDate, format: TimeFormat): string {
  const { date } = toLocalDateTime(sentAt, format.timeZone);
  const ageInDays = toEpochDay(today) - toEpochDay(date);
  if (ageInDays <= 0) return formatTime(sentAt, format);
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < WEEK_DAY_COUNT) return formatWeekday(date).slice(0, 3);
  return formatDayMonth(date) + formatYearSuffix(date, today);
}

function formatBookingStatus({ nearestBooking }: Conversation, timeZone: string): string {
  if (!nearestBooking) return 'No lesson booked';
  if (nearestBooking.hasPendingReschedule) return 'New time proposed';

  const { date } = toLocalDateTime(new Date(nearestBooking.startUtc), timeZone);
  return {
    requested: `Requested for ${formatShortDate(date)}`,
    confirmed: `Confirmed for ${formatShortDate(date)}`,
    declined: 'Request declined',
    expired: 'Request expired',
    cancelled: 'Lesson cancelled',
    completed: `Completed ${formatDayMonth(date)}`,
  }[nearestBooking.status];
}

/** `Salsa · Confirmed for Tue 19 Jan` */
export function formatLessonSummary(conversation: Conversation, timeZone: string): string {
  return [conversation.styleName, formatBookingStatus(conversation, timeZone)].filter(Boolean).join(' · ');
}

export function formatMessageText({ text }: Pick<Message, 'text'>): string {
  return text === '' ? 'Message deleted' : text;
}

export function formatRefusal(refusalCode: RequestErrorCode): string {
  return `Not sent. ${REFUSAL_MESSAGES[refusalCode]}`;
}
