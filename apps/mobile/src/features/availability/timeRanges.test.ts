import { moveBoundary, suggestTimeRange } from './timeRanges';

const EVENING = { startLocal: '18:00', endLocal: '20:00' };

test.each([
  ['startLocal', 9 * 60, '09:00', '20:00'],
  ['startLocal', 20 * 60, '20:00', '22:00'],
  ['startLocal', 23 * 60, '23:00', '24:00'],
  ['endLocal', 24 * 60 + 30, '18:00', '24:00'],
])('moving %s of 18:00–20:00 to minute %i gives %s–%s', (boundary, minuteOfDay, startLocal, endLocal) => {
  expect(moveBoundary(EVENING, boundary, minuteOfDay)).toEqual({ startLocal, endLocal });
});

test.each([
  ['21:00', '22:00', '24:00'],
  ['21:15', '10:00', '12:00'],
])('after a window that ends at %s, suggests %s–%s', (lastEndLocal, startLocal, endLocal) => {
  expect(suggestTimeRange({ ...EVENING, endLocal: lastEndLocal })).toEqual({ startLocal, endLocal });
});
