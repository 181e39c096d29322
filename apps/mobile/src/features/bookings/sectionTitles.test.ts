import { getSectionTitles } from './sectionTitles';

const TODAY = '2027-01-12';
const BERLIN = { timeZone: 'Europe/Berlin', firstWeekday: 1 };

test.each([
  ['upcoming', '2027-01-17T22:00:00Z', 'This week'],
  ['upcoming', '2027-01-17T23:00:00Z', 'Next week'],
  ['upcoming', '2027-01-27T12:00:00Z', 'Week of 25 Jan'],
  ['past', '2026-12-31T22:00:00Z', 'December 2026'],
  ['past', '2026-12-31T23:00:00Z', 'January 2027'],
  ['pending', '2027-01-14T12:00:00Z', undefined],
])('titles the %s section of %s as %s', (view, startUtc, expected) => {
  expect(getSectionTitles([{ id: 'first', startUtc }], view, TODAY, BERLIN).get('first')).toBe(expected);
});

test('starts the week on the device’s first weekday', () => {
  const bookings = [{ id: 'sunday', startUtc: '2027-01-17T12:00:00Z' }];

  const titles = getSectionTitles(bookings, 'upcoming', TODAY, { ...BERLIN, firstWeekday: 0 });

  expect(titles.get('sunday')).toBe('Next week');
});

test('titles only the first booking of a section', () => {
  const bookings = [
    { id: 'first', startUtc: '2027-01-13T12:00:00Z' },
    { id: 'second', startUtc: '2027-01-14T12:00:00Z' },
  ];

  expect([...getSectionTitles(bookings, 'upcoming', TODAY, BERLIN).keys()]).toEqual(['first']);
});
