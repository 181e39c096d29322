import { getFirstName } from '@eightcount/domain/names';
import { getOtherRole } from '@eightcount/domain/roles';
import {
  formatCity,
  formatDateTime,
  formatShortDate,
  formatTime,
  type TimeFormat,
} from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { Settings } from '../../dependencies.ts';
import { getStyleCoverUrl } from '../catalog/pages/staticFiles.ts';
import type { LessonBlock, MailBlock, MailTemplate, MailTime } from '../notifications/mailTemplate.ts';
import type { BookingContext, BookingCopy } from './bookingCopy.ts';

function createMailTime(zoneLabel: string, instant: Date, format: TimeFormat): MailTime {
  return {
    zoneLabel,
    time: formatTime(instant, format),
    date: formatShortDate(toLocalDateTime(instant, format.timeZone).date),
  };
}

function createLessonBlock(
  publicUrl: string,
  { booking, startUtc, role, timeFormat }: BookingContext,
): LessonBlock {
  const { displayName, timeZone } = booking[getOtherRole(role)];
  const readerTime = createMailTime(`Your time · ${formatCity(timeFormat.timeZone)}`, startUtc, timeFormat);
  const otherTime = createMailTime(formatCity(timeZone), startUtc, { ...timeFormat, timeZone });
  return {
    type: 'lesson',
    coverUrl: publicUrl + getStyleCoverUrl(booking.styleId),
    title: booking.classTitle,
    subtitle: `${displayName} · ${booking.durationMin} min`,
    times: timeZone === timeFormat.timeZone ? [readerTime] : [readerTime, otherTime],
    isCancelled: ['declined', 'expired', 'cancelled'].includes(booking.status),
  };
}

function createNoteBlocks({ type, booking }: BookingContext): MailBlock[] {
  if (type !== 'booking_requested' || !booking.dancerNote) return [];
  const label = `${getFirstName(booking.dancer.displayName)} wants to work on`;
  return [{ type: 'quote', label, text: booking.dancerNote }];
}

export function createBookingMail(
  { publicUrl }: Settings,
  context: BookingContext,
  { title, detail, buttonLabel = 'View booking' }: BookingCopy,
): Omit<MailTemplate, 'footer'> {
  return {
    subject: `${title}: ${formatDateTime(context.startUtc, context.timeFormat)}`,
    heading: title,
    blocks: [
      { type: 'paragraph', text: detail },
      createLessonBlock(publicUrl, context),
      ...createNoteBlocks(context),
      { type: 'button', label: buttonLabel, url: `${publicUrl}/bookings/${context.booking.id}` },
    ],
  };
}
