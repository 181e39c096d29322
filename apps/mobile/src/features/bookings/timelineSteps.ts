import type { Booking, BookingEvent } from '@eightcount/contracts/bookings';
import { getJoinOpensAt } from '@eightcount/domain/bookingDeadlines';
import { formatDateTime, type TimeFormat } from '@eightcount/domain/timeLabels';
import type { Participants } from '../../data/participants';
import { formatPaymentLine, formatProposalTitle, formatTimeToConfirm } from './bookingLabels';

export interface TimelineStep {
  id: string;
  /** A `stopped` step is a past event that ended a request, a lesson or a proposal. */
  state: 'done' | 'stopped' | 'current' | 'future';
  title: string;
  detail?: string;
  instant?: Date;
}

type StepContent = Pick<TimelineStep, 'state' | 'title' | 'detail'>;

function getActorName({ actorRole }: BookingEvent, { role, otherFirstName }: Participants): string {
  if (actorRole === null) return 'Eightcount';
  return actorRole === role ? 'You' : otherFirstName;
}

/** Returns one step for each stored event. */
export function listPastSteps(
  booking: Booking,
  events: BookingEvent[],
  participants: Participants,
  timeFormat: TimeFormat,
): TimelineStep[] {
  const held = formatPaymentLine({ ...booking, paymentStatus: 'authorized' });
  const paid = formatPaymentLine({ ...booking, status: 'confirmed', paymentStatus: 'captured' });
  // The events can arrive before the booking that they changed.
  const isSettled = booking.status !== 'requested' && booking.status !== 'confirmed';
  const outcome = isSettled ? formatPaymentLine(booking) : undefined;
  // After the operator's refund, the payment's outcome belongs to that event and not to the cancellation.
  const hasRefundEvent = events.some((event) => event.type === 'refund');

  return events.map((event) => {
    const actor = getActorName(event, participants);
    const newTime = event.newStartUtc
      ? `${formatDateTime(new Date(event.newStartUtc), timeFormat)} your time`
      : undefined;
    const contentByType: Record<BookingEvent['type'], StepContent> = {
      request: { state: 'done', title: `${actor} requested`, detail: held },
      confirm: { state: 'done', title: `${actor} confirmed`, detail: paid },
      decline: { state: 'stopped', title: `${actor} declined`, detail: outcome },
      expire: { state: 'stopped', title: 'Request expired', detail: outcome },
      cancel: { state: 'stopped', title: `${actor} cancelled`, detail: hasRefundEvent ? undefined : outcome },
      claimNoShow: { state: 'stopped', title: `${actor} reported a no-show`, detail: outcome },
      complete: { state: 'done', title: 'Lesson completed' },
      refund: { state: 'done', title: `${actor} gave a refund`, detail: outcome },
      requirePaymentRenewal: { state: 'stopped', title: 'Payment failed' },
      renewPayment: { state: 'done', title: `${actor} renewed the payment`, detail: held },
      proposeReschedule: { state: 'done', title: formatProposalTitle(actor), detail: newTime },
      acceptReschedule: { state: 'done', title: `${actor} accepted`, detail: `Moved to ${newTime}` },
      rejectReschedule: { state: 'stopped', title: `${actor} kept the time` },
      withdrawReschedule: { state: 'stopped', title: `${actor} withdrew it` },
      expireReschedule: { state: 'stopped', title: 'Proposal expired' },
    };
    return { id: event.id, instant: new Date(event.occurredAt), ...contentByType[event.type] };
  });
}

function getLessonStep(booking: Booking, now: Date): TimelineStep {
  const step = { id: 'lesson', title: 'Your lesson', instant: new Date(booking.startUtc) };
  if (booking.status === 'requested') return { ...step, state: 'future' };
  if (now >= new Date(booking.endUtc)) return { ...step, state: 'done', detail: 'The lesson has ended' };
  const isRoomOpen = now >= getJoinOpensAt(step.instant);
  return {
    ...step,
    state: 'current',
    detail: isRoomOpen ? 'The room is open' : 'Join from 10 minutes before',
  };
}

function getAnswerStep(booking: Booking, participants: Participants, now: Date): TimelineStep {
  const { role, otherFirstName } = participants;
  const awaitedRole = booking.paymentRenewalRequired ? 'dancer' : 'instructor';
  return {
    id: 'answer',
    state: 'current',
    title: `Waiting for ${awaitedRole === role ? 'you' : otherFirstName}`,
    detail: formatTimeToConfirm(booking, participants, now),
  };
}

/** Returns the steps that follow the stored events of a requested or confirmed booking. */
export function listNextSteps(booking: Booking, participants: Participants, now: Date): TimelineStep[] {
  if (booking.status === 'requested')
    return [getAnswerStep(booking, participants, now), getLessonStep(booking, now)];
  return booking.status === 'confirmed' ? [getLessonStep(booking, now)] : [];
}
