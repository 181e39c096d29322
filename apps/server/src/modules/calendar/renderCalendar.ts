import { HOUR_MS, SECOND_MS } from '@eightcount/domain/durations';
import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
  type ICalEventData,
} from 'ical-generator';
import type { Dependencies } from '../../dependencies.ts';
import type { MailAttachment } from '../../ports/MailSender.ts';
import type { CalendarLesson } from './lessons.ts';

const PRODUCT_ID = '//Eightcount//Lessons//EN';
const FEED_REFRESH_INTERVAL_SECONDS = HOUR_MS / SECOND_MS;

function toEventData({ settings, clock }: Dependencies, lesson: CalendarLesson): ICalEventData {
  const url = `${settings.publicUrl}/bookings/${lesson.bookingId}`;
  const summary = `${lesson.classTitle} with ${lesson.otherPartyName}`;
  const joinLine = `Join in Eightcount: ${url}`;
  return {
    id: `${lesson.bookingId}@eightcount`,
    sequence: lesson.sequence,
    stamp: clock.now(),
    start: new Date(lesson.startUtc),
    end: new Date(lesson.endUtc),
    status: lesson.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    // Some calendar apps show a subscribed event whatever its status.
    summary: lesson.isCancelled ? `Cancelled: ${summary}` : summary,
    description: lesson.dancerNote ? `To work on: ${lesson.dancerNote}\n\n${joinLine}` : joinLine,
    location: 'Eightcount video lesson',
    url,
  };
}

export function renderFeed(dependencies: Dependencies, lessons: CalendarLesson[]): string {
  return ical({
    prodId: PRODUCT_ID,
    name: 'Eightcount lessons',
    ttl: FEED_REFRESH_INTERVAL_SECONDS,
    events: lessons.map((lesson) => toEventData(dependencies, lesson)),
  }).toString();
}

/** Renders an iTIP message, with which a mail client adds, moves or removes the event in the attendee's calendar. */
export function renderInvitation(
  dependencies: Dependencies,
  lesson: CalendarLesson,
  attendeeEmail: string,
): MailAttachment {
  const method = lesson.isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const event: ICalEventData = {
    ...toEventData(dependencies, lesson),
    // The operator is the organizer, because neither party may learn the other's address.
    organizer: { name: 'Eightcount', email: dependencies.settings.operator.supportEmail },
    attendees: [{ email: attendeeEmail, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
  };
  return {
    filename: 'lesson.ics',
    contentType: `text/calendar; charset=utf-8; method=${method}`,
    content: ical({ prodId: PRODUCT_ID, method, events: [event] }).toString(),
  };
}
