import { expect, test } from 'vitest';
import { getClassRank } from './ranking.ts';

const NOW = new Date('2027-01-31T00:00:00Z');

const UNREVIEWED_CLASS = {
  ratingSum: 0,
  ratingCount: 0,
  instructorCreatedAt: new Date('2026-01-01T00:00:00Z'),
  hasOpenSlot: true,
  earlierClassCount: 0,
};

test.each([
  ['no reviews', 4500, {}],
  ['one review of 5 stars', 4583, { ratingSum: 5, ratingCount: 1 }],
  ['100 reviews of 4.9 stars', 4881, { ratingSum: 490, ratingCount: 100 }],
  ['an instructor of just under 30 days', 4800, { instructorCreatedAt: new Date('2027-01-01T00:00:01Z') }],
  ['an instructor of 30 days', 4500, { instructorCreatedAt: new Date('2027-01-01T00:00:00Z') }],
  ['one earlier class', 4250, { earlierClassCount: 1 }],
  ['50 earlier classes', 3500, { earlierClassCount: 50 }],
  [
    'the lowest rating and the highest penalty',
    1,
    { ratingSum: 100_000, ratingCount: 100_000, earlierClassCount: 4 },
  ],
  ['no open slot', 0, { ratingSum: 500, ratingCount: 100, hasOpenSlot: false }],
])('a class with %s has the rank %i', (_description, expectedRank, fields) => {
  expect(getClassRank({ ...UNREVIEWED_CLASS, ...fields }, NOW)).toBe(expectedRank);
});
