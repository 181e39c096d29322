import { describe, expect, test } from 'vitest';
import { createLessonHistory } from '../support/accountFactories.ts';
import { runAdminCommand } from '../support/adminCommands.ts';
import {
  confirmBooking,
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  listPaymentStatuses,
  requestSlot,
} from '../support/bookingFactories.ts';
import { holdUserLock, waitForBlockedQueries } from '../support/databaseLocks.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { createCompletedBooking, reloadBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, signUpUser } from '../support/userFactories.ts';

const server = await startTestServer();

function deleteAccount(user) {
  return getSuccessBody(user.delete('/v1/me'));
}

function listPayoutAccounts(user) {
  return server.database
    .selectFrom('payoutAccounts')
    .select('holderName')
    .where('userId', '=', user.id)
    .execute();
}

describe.each([
  ['dancer', 'instructor'],
  ['instructor', 'dancer'],
])('deleting the %s', (role, otherRole) => {
  test('is refused after a lesson’s end, until it completes', async () => {
    const fixture = await createConfirmedBooking(server);
    server.clock.freeze(fixture.booking.endUtc);

    const response = await fixture[role].delete('/v1/me');

    expect(response.body.error.code).toBe('upcoming_bookings_exist');
  });

  test('is previewed with the confirmed bookings', async () => {
    const fixture = await createConfirmedBooking(server);

    const response = await fixture[role].get('/v1/me/deletion-preview');

    expect(response.body.confirmedBookings).toMatchObject([{ id: fixture.booking.id }]);
  });

  test('is previewed with the number of pending requests', async () => {
    const fixture = await createRequestedBooking(server);

    const response = await fixture[role].get('/v1/me/deletion-preview');

    expect(response.body).toEqual({ confirmedBookings: [], pendingRequestCount: 1, unpaidBalance: null });
  });

  test('cancels a pending request with a void', async () => {
    const fixture = await createRequestedBooking(server);

    await deleteAccount(fixture[role]);

    expect(await reloadBooking(fixture[otherRole], fixture.booking)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'voided',
    });
  });

  test('keeps the other party’s booking under "Deleted user"', async () => {
    const fixture = await createCompletedBooking(server);

    await deleteAccount(fixture[role]);

    expect(await reloadBooking(fixture[otherRole], fixture.booking)).toMatchObject({
      status: 'completed',
      [role]: { displayName: 'Deleted user' },
    });
  });

  test('keeps the other party’s thread with only their own text', async () => {
    const fixture = await createLessonHistory(server);

    await deleteAccount(fixture[role]);

    const response = await fixture[otherRole].get(`/v1/conversations/${fixture.conversation.id}/messages`);
    expect(response.body.items.map((message) => message.text).sort()).toEqual([
      '',
      `Message by the ${otherRole}`,
    ]);
  });

  test('keeps the thread in the other party’s list', async () => {
    const fixture = await createLessonHistory(server);

    await deleteAccount(fixture[role]);

    const response = await fixture[otherRole].get('/v1/conversations');
    expect(response.body.items).toMatchObject([{ id: fixture.conversation.id }]);
  });

  test.each([
    ['before', 'sendRequest', 'sendDeletion'],
    ['after', 'sendDeletion', 'sendRequest'],
  ])(
    'voids a concurrent request that gets the user’s lock %s it',
    async (_order, firstAction, secondAction) => {
      const fixture = await createBookableClass(server);
      const actions = {
        sendRequest: () => requestSlot(fixture.dancer, fixture.danceClass),
        sendDeletion: () => deleteAccount(fixture[role]),
      };
      await server.jobQueue.drain();
      const releaseLock = await holdUserLock(server, fixture[role]);
      const firstResponse = actions[firstAction]();
      await waitForBlockedQueries(server.database, 1);
      const secondResponse = actions[secondAction]();
      await waitForBlockedQueries(server.database, 2);

      await Promise.all([releaseLock(), firstResponse, secondResponse]);

      expect(await listPaymentStatuses(server, fixture.dancer)).toEqual(['voided']);
    },
  );
});

test('a refusal leaves the pending requests', async () => {
  const { dancer, danceClass } = await createConfirmedBooking(server);
  const request = await getSuccessBody(requestSlot(dancer, danceClass, { startUtc: '2027-01-20T23:00:00Z' }));

  await dancer.delete('/v1/me');

  expect((await reloadBooking(dancer, request)).status).toBe('requested');
});

test('is refused when a capture that timed out was applied', async () => {
  const { dancer, instructor, booking } = await createRequestedBooking(server);
  server.paymentGateway.failNextCall('capture', 'timeout_after_commit');
  await confirmBooking(instructor, booking);

  const response = await dancer.delete('/v1/me');

  expect(response.body.error.code).toBe('upcoming_bookings_exist');
});

test('succeeds on a retry after a void timed out', async () => {
  const { dancer } = await createRequestedBooking(server);
  server.paymentGateway.failNextCall('void', 'timeout_before_commit');

  const responses = [await dancer.delete('/v1/me'), await dancer.delete('/v1/me')];

  expect(responses).toMatchObject([{ status: 402 }, { status: 200 }]);
});

test('ends the session of another device', async () => {
  const dancer = await createDancer(server);
  const otherDevice = await server.signIn(dancer.email);

  await deleteAccount(dancer);

  const response = await otherDevice.get('/v1/me');
  expect(response.status).toBe(401);
});

test('lets the address sign up again as a new user', async () => {
  const user = await signUpUser(server);
  await deleteAccount(user);

  const newUser = await signUpUser(server, user.email);

  expect(newUser.id).not.toBe(user.id);
});

test('keeps the stars of the dancer’s review', async () => {
  const { dancer, instructor } = await createLessonHistory(server);

  await deleteAccount(dancer);

  const response = await instructor.get(`/v1/instructors/${instructor.id}/reviews`);
  expect(response.body.items).toMatchObject([{ stars: 4, text: null }]);
});

test.each([
  ['/v1/classes', 'danceClass'],
  ['/classes', 'danceClass'],
  ['/v1/instructors', 'instructor'],
  ['/instructors', 'instructor'],
])('removes the instructor from %s/:id at once', async (path, subject) => {
  const fixture = await createBookableClass(server);

  await deleteAccount(fixture.instructor);

  const response = await fixture.dancer.get(`${path}/${fixture[subject].id}`);
  expect(response.status).toBe(404);
});

test('a job erases text that a request in progress wrote after the deletion', async () => {
  const { dancer, instructor, booking } = await createCompletedBooking(server);
  await deleteAccount(instructor);
  await server.database
    .updateTable('bookings')
    .set({ instructorNote: 'Late note' })
    .where('id', '=', booking.id)
    .execute();

  await server.runJobs();

  expect((await reloadBooking(dancer, booking)).instructorNote).toBeNull();
});

describe('with unpaid earnings', () => {
  test('is previewed with the amount', async () => {
    const { instructor } = await createCompletedBooking(server);

    const response = await instructor.get('/v1/me/deletion-preview');

    expect(response.body.unpaidBalance).toEqual({ amountMinor: 4080, currency: 'USD' });
  });

  test.each([
    ['4079', [{ holderName: 'Lucía Reyes' }]],
    ['4080', []],
  ])('after a payout of %s of 4080, leaves the payout accounts %j', async (amountMinor, expectedAccounts) => {
    const { instructor } = await createCompletedBooking(server);
    await deleteAccount(instructor);

    await runAdminCommand(server, 'record-payout', instructor.id, amountMinor, 'TRANSFER-1');

    expect(await listPayoutAccounts(instructor)).toEqual(expectedAccounts);
  });

  test('a job removes the payout account once the earnings are refunded', async () => {
    const { instructor, booking } = await createCompletedBooking(server);
    await deleteAccount(instructor);
    await runAdminCommand(server, 'refund-booking', booking.id);

    await server.runJobs();

    expect(await listPayoutAccounts(instructor)).toEqual([]);
  });
});
