import { expect, test } from 'vitest';
import { BOOKING_TRANSITIONS, isTransitionLegal } from './bookingTransitions.ts';

test.each([
  ['requested', ['confirm', 'decline', 'expire', 'cancel']],
  ['confirmed', ['cancel', 'claimNoShow', 'complete']],
  ['declined', []],
  ['expired', []],
  ['cancelled', ['refund']],
  ['completed', ['refund']],
])('the status %s allows %j', (status, expectedTransitions) => {
  const transitions = Object.keys(BOOKING_TRANSITIONS).filter((transition) =>
    isTransitionLegal(status, transition),
  );

  expect(transitions).toEqual(expectedTransitions);
});
