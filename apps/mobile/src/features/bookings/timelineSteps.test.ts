import { listPastSteps } from './timelineSteps';

const BERLIN = { timeZone: 'Europe/Berlin', uses24HourClock: true };
const PARTICIPANTS = { role: 'dancer', otherFirstName: 'Lucía' };

test('shows the operator’s refund on its own step, not on the late cancellation', () => {
  const booking = { status: 'cancelled', paymentStatus: 'refunded', priceMinor: 4800, currency: 'USD' };
  const events = [
    { type: 'cancel', actorRole: 'dancer', occurredAt: '2027-01-18T20:00:00Z' },
    { type: 'refund', actorRole: null, occurredAt: '2027-01-19T09:00:00Z' },
  ];

  expect(listPastSteps(booking, events, PARTICIPANTS, BERLIN)).toMatchObject([
    { title: 'You cancelled', detail: undefined },
    { title: 'Eightcount gave a refund', detail: '$48.00 refunded' },
  ]);
});
