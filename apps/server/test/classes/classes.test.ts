import { describe, expect, test } from 'vitest';
import {
  CLASS_FIELDS,
  createBookableClass,
  createClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import { insertClasses } from '../support/catalogFactories.ts';
import { reloadBooking } from '../support/lifecycleFactories.ts';
import { createPhoto } from '../support/photoFactories.ts';
import {
  createNewInstructor,
  createUnpublishedInstructor,
  listMyClasses,
  MONDAY_RULE,
} from '../support/teachingFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

function postClass(instructor, fields = {}) {
  return instructor.post('/v1/classes', { ...CLASS_FIELDS, ...fields });
}

describe('creating', () => {
  test('takes the currency from the profile', async () => {
    const response = await postClass(await createInstructor(server, { currency: 'JPY' }));

    expect(response.body.currency).toBe('JPY');
  });

  test('requires a profile', async () => {
    const response = await postClass(await createNewInstructor(server));

    expect(response.body.error.code).toBe('instructor_profile_required');
  });

  test('saves an unlisted class without a payout account', async () => {
    const instructor = await createUnpublishedInstructor(server);

    await postClass(instructor);

    expect(await listMyClasses(instructor)).toMatchObject([{ active: true, isListed: false }]);
  });

  test.each([
    ['a title of 2 characters', 400, { title: ' ab ' }],
    ['a title of 80 emoji', 200, { title: '💃'.repeat(80) }],
    ['a title of 81 characters', 400, { title: 'a'.repeat(81) }],
    ['a description of 2001 characters', 400, { description: 'a'.repeat(2001) }],
    ['a duration of 50 minutes', 400, { durationMin: 50 }],
    ['a price of zero', 400, { priceMinor: 0 }],
    ['a fractional price', 400, { priceMinor: 48.5 }],
    ['a price beyond the integer column', 400, { priceMinor: 2 ** 31 }],
    ['an unknown style', 400, { styleId: 'unknown' }],
  ])('with %s answers %i', async (_description, expectedStatus, fields) => {
    const response = await postClass(await createInstructor(server), fields);

    expect(response.status).toBe(expectedStatus);
  });

  test('refuses the 101st class', async () => {
    const instructor = await createInstructor(server);
    await insertClasses(server, instructor, Array(99).fill({}));

    const responses = await Promise.all([postClass(instructor), postClass(instructor)]);

    expect(responses.flatMap((response) => response.body.error?.code ?? [])).toEqual(['limit_reached']);
  });
});

describe('listing one’s own', () => {
  test('includes the weekly rules', async () => {
    const { instructor } = await createBookableClass(server, { rules: [MONDAY_RULE] });

    expect(await listMyClasses(instructor)).toMatchObject([
      { isListed: true, rules: [{ weekday: 1, startLocal: '18:00', endLocal: '20:00' }] },
    ]);
  });

  test('marks a class that the operator has hidden', async () => {
    const { instructor, danceClass } = await createBookableClass(server);
    await server.database
      .updateTable('classes')
      .set({ hiddenAt: server.clock.now() })
      .where('id', '=', danceClass.id)
      .execute();

    expect(await listMyClasses(instructor)).toMatchObject([{ isListed: false, isHidden: true }]);
  });
});

describe('updating', () => {
  test('changes only the given fields', async () => {
    const instructor = await createInstructor(server);
    const photo = await createPhoto(server, instructor);
    const danceClass = await createClass(instructor, { coverPhotoId: photo.id });

    const response = await instructor.patch(`/v1/classes/${danceClass.id}`, { priceMinor: 5200 });

    expect(response.body).toEqual({ ...danceClass, priceMinor: 5200 });
  });

  test('refuses another user’s photo as the cover', async () => {
    const { instructor, dancer, danceClass } = await createBookableClass(server);
    const photo = await createPhoto(server, dancer);

    const response = await instructor.patch(`/v1/classes/${danceClass.id}`, { coverPhotoId: photo.id });

    expect(response.status).toBe(404);
  });

  test('removes the cover photo', async () => {
    const instructor = await createInstructor(server);
    const photo = await createPhoto(server, instructor);
    const danceClass = await createClass(instructor, { coverPhotoId: photo.id });

    const response = await instructor.patch(`/v1/classes/${danceClass.id}`, { coverPhotoId: null });

    expect(response.body.coverUrl).toBeNull();
  });

  test('stops requests for a deactivated class at once', async () => {
    const { instructor, dancer, danceClass } = await createBookableClass(server);

    await instructor.patch(`/v1/classes/${danceClass.id}`, { active: false });

    expect((await requestSlot(dancer, danceClass)).status).toBe(404);
  });
});

describe('deleting', () => {
  test('removes a class without bookings', async () => {
    const { instructor, danceClass } = await createBookableClass(server);

    await instructor.delete(`/v1/classes/${danceClass.id}`);

    expect(await listMyClasses(instructor)).toEqual([]);
  });

  test.each([
    ['request', createRequestedBooking],
    ['confirmed booking', createConfirmedBooking],
  ])('deactivates a class with a %s', async (_description, createBooking) => {
    const { instructor, danceClass } = await createBooking(server);

    await instructor.delete(`/v1/classes/${danceClass.id}`);

    expect(await listMyClasses(instructor)).toMatchObject([{ active: false }]);
  });

  test.each([
    ['2027-01-18T23:59:59.999Z', false],
    ['2027-01-19T00:00:00.000Z', true],
  ])('at %s, around the end of the last lesson, returns isDeleted %s', async (now, isDeleted) => {
    const { instructor, danceClass } = await createConfirmedBooking(server);
    server.clock.freeze(now);

    const response = await instructor.delete(`/v1/classes/${danceClass.id}`);

    expect(response.body.isDeleted).toBe(isDeleted);
  });

  test('ignores a request that has reached expiresAt', async () => {
    const { instructor, danceClass, booking } = await createRequestedBooking(server);
    server.clock.freeze(booking.expiresAt);

    const response = await instructor.delete(`/v1/classes/${danceClass.id}`);

    expect(response.body.isDeleted).toBe(true);
  });

  test('leaves an upcoming booking confirmed', async () => {
    const { instructor, dancer, danceClass, booking } = await createConfirmedBooking(server);

    await instructor.delete(`/v1/classes/${danceClass.id}`);

    expect((await reloadBooking(dancer, booking)).status).toBe('confirmed');
  });

  test('leaves a past booking its class title', async () => {
    const { instructor, dancer, danceClass, booking } = await createConfirmedBooking(server);
    server.clock.freeze('2027-01-20T00:00:00Z');

    await instructor.delete(`/v1/classes/${danceClass.id}`);

    expect((await reloadBooking(dancer, booking)).classTitle).toBe('Salsa On2 from step one');
  });
});
