// Random steps that act on the server and on the model of bookingModel.ts, and check that the two agree.
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { FAULT_MODES, GATEWAY_OPERATIONS } from '../../dev/fakes/faultInjectingGateway.ts';
import { confirmBooking, createClass, declineBooking, requestSlot } from './bookingFactories.ts';
import { getModelRefundMinor, modelActions, runModelJobs } from './bookingModel.ts';
import {
  acceptReschedule,
  cancelBooking,
  proposeReschedule,
  rejectReschedule,
  renewPayment,
} from './lifecycleFactories.ts';
import { createDancer, createInstructor } from './userFactories.ts';

const HOUR_MS = 3_600_000;

/** Marcus both teaches and dances, and Lucía's two classes have overlapping slots. */
const LESSONS = [
  { dancer: 'hanna', instructor: 'lucia', className: 'salsa', durationHours: 1 },
  { dancer: 'tom', instructor: 'lucia', className: 'bachata', durationHours: 1.5 },
  { dancer: 'marcus', instructor: 'lucia', className: 'bachata', durationHours: 1.5 },
  { dancer: 'hanna', instructor: 'marcus', className: 'house', durationHours: 1 },
];

const WEIGHT_BY_ACTION = {
  request: 7,
  confirm: 7,
  decline: 1,
  cancel: 2,
  renewPayment: 2,
  propose: 4,
  accept: 4,
  reject: 1,
  advanceClock: 3,
  runJobs: 1,
};

/** The bookings on which each action can succeed. Without this preference, most steps would be refusals. */
const TARGET_FILTER_BY_ACTION = {
  confirm: ({ status }) => status === 'requested',
  decline: ({ status }) => status === 'requested',
  cancel: ({ status }) => status === 'requested' || status === 'confirmed',
  renewPayment: ({ paymentRenewalRequired }) => paymentRenewalRequired,
  propose: ({ status }) => status === 'confirmed',
  accept: ({ proposal }) => proposal,
  reject: ({ proposal }) => proposal,
};

const faultArbitrary = fc.constantFrom(null, null, null, null, ...FAULT_MODES);

/** Each action reads only the fields that it needs. */
export const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHT_BY_ACTION).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  lesson: fc.constantFrom(...LESSONS),
  /** Counts back from the latest booking. */
  bookingOffset: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
  targetsAnyBooking: fc.constantFrom(false, false, false, true),
  role: fc.constantFrom('dancer', 'instructor'),
  dayOffset: fc.constantFrom(1, 2, 3, 5),
  slotIndex: fc.nat(3),
  hourCount: fc.constantFrom(0.5, 1, 2, 10, 12, 24, 72),
  faults: fc.record(Object.fromEntries(GATEWAY_OPERATIONS.map((operation) => [operation, faultArbitrary]))),
});

export async function createMarketplace(server) {
  const lucia = await createInstructor(server, { timeZone: 'UTC' });
  const marcus = await createInstructor(server, { timeZone: 'UTC' });
  return {
    server,
    users: { lucia, marcus, hanna: await createDancer(server), tom: await createDancer(server) },
    classes: {
      salsa: await createClass(lucia),
      bachata: await createClass(lucia, { durationMin: 90 }),
      house: await createClass(marcus),
    },
  };
}

function toDate(hours) {
  return new Date(hours * HOUR_MS);
}

function getSlotStart(model, { dayOffset, slotIndex }, durationHours) {
  return (Math.floor(model.nowHour / 24) + dayOffset) * 24 + slotIndex * durationHours;
}

async function runRequestStep({ users, classes }, model, step, faults) {
  const lesson = { ...step.lesson, startHour: getSlotStart(model, step, step.lesson.durationHours) };
  const response = await requestSlot(users[lesson.dancer], classes[lesson.className], {
    startUtc: toDate(lesson.startHour),
  });

  expect(response.status).toBe(modelActions.request(model, lesson, faults));
  if (response.status === 200) model.bookings.at(-1).id = response.body.id;
}

async function runBookingStep({ users }, model, step, faults) {
  const { action, role } = step;
  const needsProposal = action === 'accept' || action === 'reject';
  const candidates =
    step.targetsAnyBooking && !needsProposal
      ? model.bookings
      : model.bookings.filter(TARGET_FILTER_BY_ACTION[action]);
  if (candidates.length === 0) return;

  const booking = candidates.at(-1 - (step.bookingOffset % candidates.length));
  const actor = users[booking[role]];
  const recipient = role === 'dancer' ? booking.instructor : booking.dancer;
  const proposal = { recipient, startHour: getSlotStart(model, step, booking.durationHours) };
  const response = await {
    confirm: () => confirmBooking(users[booking.instructor], booking),
    decline: () => declineBooking(users[booking.instructor], booking),
    cancel: () => cancelBooking(actor, booking, getModelRefundMinor(model, booking, role)),
    renewPayment: () => renewPayment(users[booking.dancer], booking),
    propose: () => proposeReschedule(actor, booking, toDate(proposal.startHour)),
    accept: () => acceptReschedule(users[booking.proposal.recipient], booking.proposal),
    reject: () => rejectReschedule(actor, booking.proposal),
  }[action]();

  const argument = action === 'propose' ? { ...proposal, id: response.body.id } : role;
  expect(response.status).toBe(modelActions[action](model, booking, faults, argument));
}

async function runUserStep(marketplace, model, step) {
  const { paymentGateway } = marketplace.server;
  const faults = new Map(Object.entries(step.faults).filter(([, mode]) => mode));
  for (const [operation, mode] of faults) paymentGateway.failNextCall(operation, mode);
  try {
    await (step.action === 'request' ? runRequestStep : runBookingStep)(marketplace, model, step, faults);
  } finally {
    paymentGateway.clearFaults();
  }
}

async function expectBookingsToMatch(server, model) {
  const rows = await server.database
    .selectFrom('bookings')
    .select(['id', 'status', 'paymentStatus', 'paymentRenewalRequired', 'startUtc', 'rescheduleCount'])
    .execute();
  const expectedRows = model.bookings.map(
    ({ id, status, paymentStatus, paymentRenewalRequired, startHour, rescheduleCount }) => ({
      id,
      status,
      paymentStatus,
      paymentRenewalRequired,
      startUtc: toDate(startHour),
      rescheduleCount,
    }),
  );
  expect(new Set(rows)).toEqual(new Set(expectedRows));
}

/** Runs `steps` from the clock's time, on a database without bookings. */
export async function runSteps(marketplace, steps) {
  const { server } = marketplace;
  const model = { nowHour: server.clock.now().getTime() / HOUR_MS, bookings: [] };
  for (const step of steps) {
    if (step.action === 'advanceClock') {
      model.nowHour += step.hourCount;
      server.clock.freeze(toDate(model.nowHour));
    } else if (step.action === 'runJobs') {
      runModelJobs(model);
      await server.runJobs();
    } else {
      await runUserStep(marketplace, model, step);
    }
    await expectBookingsToMatch(server, model);
  }
}
