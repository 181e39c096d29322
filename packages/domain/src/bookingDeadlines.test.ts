import { expect, test } from 'vitest';
import { getExpiresAt, getProposalDeadline } from './bookingDeadlines.ts';

test.each([
  ['12 h', '2027-01-13T02:00:00Z', '2027-01-13T00:00:00Z'],
  ['73 h', '2027-01-15T15:00:00Z', '2027-01-15T13:00:00Z'],
  ['75 h', '2027-01-15T17:00:00Z', '2027-01-15T14:00:00Z'],
])('a request made %s before a start of %s expires at %s', (_notice, startUtc, expectedExpiresAt) => {
  expect(getExpiresAt(new Date('2027-01-12T14:00:00Z'), new Date(startUtc))).toEqual(
    new Date(expectedExpiresAt),
  );
});

test.each([
  ['24 h before the booking', '2027-01-20T23:00:00Z', '2027-01-17T23:00:00Z'],
  ['12 h before an earlier slot', '2027-01-15T23:00:00Z', '2027-01-15T11:00:00Z'],
])('a proposal lasts until %s', (_description, newStartUtc, expectedDeadline) => {
  expect(getProposalDeadline(new Date('2027-01-18T23:00:00Z'), new Date(newStartUtc))).toEqual(
    new Date(expectedDeadline),
  );
});
