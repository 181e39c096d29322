import { parseDeepLink } from './deepLinks';

const SERVER_URL = 'https://eightcount.example';

test.each([
  ['eightcount://classes/c-1', 'Class', { classId: 'c-1' }],
  ['eightcount:///instructors/u-1', 'Instructor', { instructorId: 'u-1' }],
  ['https://eightcount.example/bookings/b-1/', 'Booking', { bookingId: 'b-1' }],
  [
    'https://eightcount.example/conversations/c-1?utm_source=mail#top',
    'Conversation',
    { conversationId: 'c-1' },
  ],
])('reads %s as the %s screen', (url, screen, params) => {
  expect(parseDeepLink(url, SERVER_URL)).toMatchObject({ screen, params });
});

test.each([
  'https://eightcount.example.other.test/classes/c-1',
  'https://eightcount.example/account/delete',
  'eightcount://classes/',
  'eightcount://classes/../me',
  'eightcount://bookings/b-1/cancel',
])('ignores %s', (url) => {
  expect(parseDeepLink(url, SERVER_URL)).toBeUndefined();
});
