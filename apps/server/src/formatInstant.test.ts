import { expect, test } from 'vitest';
import { formatInstant } from './formatInstant.ts';

test.each([
  '2027-03-01T00:00:00.000Z',
  '2027-03-01T23:59:00.000Z',
  '2028-02-29T09:05:00.000Z',
  '2027-03-01T09:05:30.000Z',
  '2027-03-01T09:05:00.001Z',
  '1969-12-31T23:30:00.000Z',
])('formats %s', (instant) => {
  expect(formatInstant(Date.parse(instant))).toBe(instant);
});
