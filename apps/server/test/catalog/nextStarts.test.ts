import { expect, test } from 'vitest';
import { createClass, declineBooking, requestSlot, saveRules } from '../support/bookingFactories.ts';
import { createIndexedClass } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { MONDAY_RULE } from '../support/teachingFactories.ts';
import { INSTRUCTOR_PROFILE } from '../support/userFactories.ts';

const { server, dancer } = await startCatalogServer();

/** The refresh job has stored this class's next start, so each test also checks that it is invalidated. */
function createMondayClass() {
  return createIndexedClass(server, { rules: [MONDAY_RULE] });
}

async function getNextStart(danceClass) {
  const { items } = await getSuccessBody(dancer.get('/v1/classes'));
  return items.find((listing) => listing.id === danceClass.id).nextStartUtc;
}

test.each([
  ['2027-01-18T11:00:00.000Z', '2027-01-18T23:00:00.000Z'],
  ['2027-01-18T11:00:00.001Z', '2027-01-19T00:00:00.000Z'],
])('at %s the next start is %s', async (now, expectedStart) => {
  const { danceClass } = await createMondayClass();

  server.clock.freeze(now);

  expect(await getNextStart(danceClass)).toBe(expectedStart);
});

test('skips a slot that was just requested', async () => {
  const { danceClass } = await createMondayClass();

  await requestSlot(dancer, danceClass);

  expect(await getNextStart(danceClass)).toBe('2027-01-19T00:00:00.000Z');
});

test('skips a time that was requested in another class of the instructor', async () => {
  const { instructor, danceClass } = await createMondayClass();
  const otherClass = await createClass(instructor);
  await server.runJobs();

  await requestSlot(dancer, otherClass);

  expect(await getNextStart(danceClass)).toBe('2027-01-19T00:00:00.000Z');
});

test('skips a time at which the instructor takes a lesson', async () => {
  const { instructor, danceClass } = await createMondayClass();
  await instructor.patch('/v1/me', { roles: ['instructor', 'dancer'] });
  const { danceClass: otherClass } = await createIndexedClass(server);

  await requestSlot(instructor, otherClass);

  expect(await getNextStart(danceClass)).toBe('2027-01-19T00:00:00.000Z');
});

test('offers a slot again once its request is declined', async () => {
  const { instructor, danceClass } = await createMondayClass();
  const booking = await getSuccessBody(requestSlot(dancer, danceClass));
  await getNextStart(danceClass);

  await declineBooking(instructor, booking);

  expect(await getNextStart(danceClass)).toBe('2027-01-18T23:00:00.000Z');
});

test('skips a date that was just blacked out', async () => {
  const { instructor, danceClass } = await createMondayClass();

  await instructor.put('/v1/me/blackouts/2027-01-18', {});

  expect(await getNextStart(danceClass)).toBe('2027-01-25T23:00:00.000Z');
});

test('follows a change of the teaching zone', async () => {
  const { instructor, danceClass } = await createMondayClass();

  await instructor.put('/v1/me/instructor', { ...INSTRUCTOR_PROFILE, timeZone: 'Europe/Berlin' });

  expect(await getNextStart(danceClass)).toBe('2027-01-18T17:00:00.000Z');
});

test('is null once the weekly rules are removed', async () => {
  const { instructor, danceClass } = await createMondayClass();

  await saveRules(instructor, danceClass, []);

  expect(await getNextStart(danceClass)).toBeNull();
});

test('is null once the lesson is longer than its window', async () => {
  const rules = [{ weekday: 1, startLocal: '18:00', endLocal: '19:00' }];
  const { instructor, danceClass } = await createIndexedClass(server, { rules });

  await instructor.patch(`/v1/classes/${danceClass.id}`, { durationMin: 90 });

  expect(await getNextStart(danceClass)).toBeNull();
});
