import { expect, test } from 'vitest';
import { groupBlackouts, WHOLE_DAY } from './blackouts.ts';

test('joins consecutive dates across the end of a month', () => {
  const ranges = groupBlackouts([
    { ...WHOLE_DAY, date: '2027-01-31' },
    { ...WHOLE_DAY, date: '2027-02-01' },
  ]);

  expect(ranges).toEqual([{ date: '2027-01-31', dayCount: 2, startLocal: '00:00', endLocal: '24:00' }]);
});

test.each([
  ['a gap', { ...WHOLE_DAY, date: '2027-02-02' }],
  ['other times', { date: '2027-02-01', startLocal: '09:00', endLocal: '12:00' }],
])('starts a new range for %s', (_cause, blackout) => {
  expect(groupBlackouts([{ ...WHOLE_DAY, date: '2027-01-31' }, blackout])).toHaveLength(2);
});
