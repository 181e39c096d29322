import { expect, test } from 'vitest';
import { addMonths, listMonthWeeks, listWeekdays } from './months.ts';

test('adds months across the end of a year', () => {
  expect(addMonths('2027-12', 2)).toBe('2028-02');
});

test.each([
  [1, ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']],
  [0, ['2027-01-31', '2027-02-07', '2027-02-14', '2027-02-21', '2027-02-28']],
])('with first weekday %i, the weeks of February 2027 start on %j', (firstWeekday, expectedDates) => {
  expect(listMonthWeeks('2027-02', firstWeekday).map((week) => week[0])).toEqual(expectedDates);
});

test('lists the weekdays from the first weekday on', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
