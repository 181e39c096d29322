import { formatChangeHint } from './changeHints';

const BERLIN = { timeZone: 'Europe/Berlin', uses24HourClock: true };

const BOOKING = {
  status: 'confirmed',
  paymentStatus: 'captured',
  priceMinor: 4800,
  startUtc: new Date('2027-01-18T23:00:00Z'),
  endUtc: new Date('2027-01-19T00:00:00Z'),
  rescheduleCount: 0,
  hasPendingReschedule: false,
};

test.each([
  [
    'dancer',
    '2027-01-12T14:00:00Z',
    'Move it (2 changes left) or cancel for a full refund until Sun 17 Jan, 23:59 your time.',
  ],
  [
    'dancer',
    '2027-01-17T23:01:00Z',
    'Less than 24 hours to go: too late to reschedule. Cancelling gives no refund.',
  ],
  ['dancer', '2027-01-18T23:00:00Z', 'The lesson has started, so it can’t be moved or cancelled.'],
  [
    'instructor',
    '2027-01-12T14:00:00Z',
    'Move it (2 changes left) until Sun 17 Jan, 23:59 your time. If you cancel, the dancer gets a full refund.',
  ],
  [
    'instructor',
    '2027-01-18T23:00:00Z',
    'It’s too late to move this lesson. If you cancel, the dancer gets a full refund.',
  ],
])('states the %s’s terms at %s', (role, now, expected) => {
  expect(formatChangeHint(BOOKING, role, new Date(now), BERLIN)).toBe(expected);
});

test.each([
  [{ rescheduleCount: 1 }, 'Move it (1 change left)'],
  [{ rescheduleCount: 2 }, 'This lesson has been moved twice, which is the limit.'],
  [{ hasPendingReschedule: true }, 'A new time is already waiting for an answer.'],
])('explains the reschedule state of a booking with %j', (fields, expected) => {
  const hint = formatChangeHint(
    { ...BOOKING, ...fields },
    'dancer',
    new Date('2027-01-12T14:00:00Z'),
    BERLIN,
  );

  expect(hint).toContain(expected);
});
