import { expect, test } from 'vitest';
import { getRefundMinor } from './refunds.ts';

const BOOKING = { paymentStatus: 'captured', priceMinor: 4800, startUtc: new Date('2027-01-18T23:00:00Z') };

test.each([
  ['dancer', '2027-01-17T22:59:59.999Z', 4800],
  ['dancer', '2027-01-17T23:00:00.000Z', 0],
  ['instructor', '2027-01-18T23:30:00.000Z', 4800],
])('a cancellation by the %s at %s refunds %i', (cancelledBy, now, expectedRefundMinor) => {
  expect(getRefundMinor(BOOKING, cancelledBy, new Date(now))).toBe(expectedRefundMinor);
});

test('refunds nothing when the payment is only authorized', () => {
  const request = { ...BOOKING, paymentStatus: 'authorized' };

  expect(getRefundMinor(request, 'dancer', new Date('2027-01-12T00:00:00Z'))).toBe(0);
});
