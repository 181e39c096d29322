// An in-memory model of the booking rules, which shares no code with the server.
// Each action changes the model and returns the HTTP status that the server must answer.
// Times are in hours since the epoch. `faults` maps a gateway operation to the fault of its next call.

const PAYMENT_STATUS_BY_OPERATION = { capture: 'captured', void: 'voided', refund: 'refunded' };

function isSlotOpen(model, lesson, startHour, ignoredBooking) {
  const userNames = [lesson.dancer, lesson.instructor];
  const hasOverlap = model.bookings.some(
    (other) =>
      other !== ignoredBooking &&
      ['requested', 'confirmed'].includes(other.status) &&
      (userNames.includes(other.dancer) || userNames.includes(other.instructor)) &&
      other.startHour < startHour + lesson.durationHours &&
      startHour < other.startHour + other.durationHours,
  );
  return !hasOverlap && startHour - model.nowHour >= 12;
}

function isPending(model, booking) {
  return booking.status === 'requested' && model.nowHour < booking.expiryHour;
}

function finishAttempt(booking) {
  const { status, operation } = booking.attempt;
  const paymentStatus = PAYMENT_STATUS_BY_OPERATION[operation] ?? booking.paymentStatus;
  Object.assign(booking, {
    status,
    paymentStatus,
    attempt: null,
    proposal: null,
    paymentRenewalRequired: false,
  });
  return 200;
}

function sendAttempt(booking, faults) {
  const { attempt } = booking;
  const mode = faults.get(attempt.operation);
  faults.delete(attempt.operation);
  if (!mode || (mode === 'decline' && attempt.isApplied)) return finishAttempt(booking);

  attempt.isApplied ||= mode === 'timeout_after_commit';
  if (mode === 'decline' && attempt.operation === 'capture')
    Object.assign(booking, { attempt: null, paymentRenewalRequired: true });
  return 402;
}

function startAttempt(booking, faults, attempt) {
  booking.attempt = attempt;
  return sendAttempt(booking, faults);
}

/** Returns whether the booking is left without an unfinished attempt. */
function settleAttempt(booking, faults) {
  if (!booking.attempt) return true;
  if (booking.attempt.operation !== 'capture') sendAttempt(booking, faults);
  else if (booking.attempt.isApplied) finishAttempt(booking);
  else booking.attempt = null;
  return !booking.attempt;
}

/** `runAction` decides the action once the booking is settled, unless settling has already done what `role` asks. */
function runActionWhenSettled(booking, faults, { status, role }, runAction) {
  const isRetry = booking.attempt && booking.attempt.status === status && booking.attempt.role === role;
  if (!settleAttempt(booking, faults)) return 402;
  return isRetry && booking.status === status ? 200 : runAction();
}

function expireRequest(booking, faults) {
  return runActionWhenSettled(booking, faults, {}, () =>
    booking.status === 'requested'
      ? startAttempt(booking, faults, { status: 'expired', operation: 'void' })
      : 200,
  );
}

function answerRequest(model, booking, faults, attempt) {
  const isOverdue = booking.status === 'requested' && !isPending(model, booking);
  if (isOverdue && expireRequest(booking, faults) === 402) return 402;
  return runActionWhenSettled(booking, faults, attempt, () => {
    const awaitsRenewal = attempt.operation === 'capture' && booking.paymentRenewalRequired;
    return isPending(model, booking) && !awaitsRenewal ? startAttempt(booking, faults, attempt) : 409;
  });
}

export function getModelRefundMinor(model, booking, role) {
  const isRefundable = role === 'instructor' || booking.startHour - model.nowHour > 24;
  return booking.paymentStatus === 'captured' && isRefundable ? 4800 : 0;
}

function canReschedule(model, booking, startHour) {
  const isAllowed =
    booking.status === 'confirmed' && booking.rescheduleCount < 2 && booking.startHour - model.nowHour >= 24;
  return isAllowed && startHour !== booking.startHour && isSlotOpen(model, booking, startHour, booking);
}

export const modelActions = {
  request(model, lesson, faults) {
    if (faults.has('authorize')) return 402;
    const pendingRequests = model.bookings.filter(
      (other) =>
        other.dancer === lesson.dancer && other.instructor === lesson.instructor && isPending(model, other),
    );
    if (!isSlotOpen(model, lesson, lesson.startHour) || pendingRequests.length >= 3) return 409;

    model.bookings.push({
      ...lesson,
      status: 'requested',
      paymentStatus: 'authorized',
      expiryHour: Math.min(model.nowHour + 72, lesson.startHour - 2),
      rescheduleCount: 0,
      paymentRenewalRequired: false,
    });
    return 200;
  },

  confirm: (model, booking, faults) =>
    answerRequest(model, booking, faults, { status: 'confirmed', role: 'instructor', operation: 'capture' }),

  decline: (model, booking, faults) =>
    answerRequest(model, booking, faults, { status: 'declined', role: 'instructor', operation: 'void' }),

  cancel(model, booking, faults, role) {
    const displayedStatus = booking.status;
    const attempt = { status: 'cancelled', role };
    return runActionWhenSettled(booking, faults, attempt, () => {
      if (booking.status === 'requested' && role === 'instructor') return 403;
      const deadline = role === 'dancer' ? booking.startHour : booking.startHour + booking.durationHours + 1;
      const isActive = ['requested', 'confirmed'].includes(booking.status);
      if (!isActive || model.nowHour >= deadline || booking.status !== displayedStatus) return 409;

      if (booking.status === 'requested') attempt.operation = 'void';
      if (getModelRefundMinor(model, booking, role) > 0) attempt.operation = 'refund';
      return startAttempt(booking, faults, attempt);
    });
  },

  renewPayment(model, booking, faults) {
    if (!booking.paymentRenewalRequired || !isPending(model, booking)) return 409;
    if (faults.has('authorize')) return 402;
    return runActionWhenSettled(booking, faults, {}, () => {
      if (!booking.paymentRenewalRequired) return 409;
      booking.paymentRenewalRequired = false;
      return 200;
    });
  },

  propose: (model, booking, faults, proposal) =>
    runActionWhenSettled(expireProposal(model, booking), faults, {}, () => {
      if (booking.proposal || !canReschedule(model, booking, proposal.startHour)) return 409;
      booking.proposal = proposal;
      return 200;
    }),

  accept: (model, booking, faults) =>
    runActionWhenSettled(booking, faults, {}, () => {
      if (!booking.proposal || !canReschedule(model, booking, booking.proposal.startHour)) return 409;
      Object.assign(booking, { startHour: booking.proposal.startHour, proposal: null });
      booking.rescheduleCount++;
      return 200;
    }),

  reject(_model, booking) {
    booking.proposal = null;
    return 200;
  },
};

function expireProposal(model, booking) {
  if (booking.startHour - model.nowHour < 24 || booking.proposal?.startHour - model.nowHour < 12)
    booking.proposal = null;
  return booking;
}

export function runModelJobs(model) {
  for (const booking of model.bookings) {
    settleAttempt(booking, new Map());
    expireProposal(model, booking);
    if (model.nowHour >= booking.expiryHour) expireRequest(booking, new Map());
    if (booking.status === 'confirmed' && model.nowHour >= booking.startHour + booking.durationHours + 1)
      booking.status = 'completed';
  }
}
