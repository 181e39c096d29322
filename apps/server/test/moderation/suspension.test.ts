import { describe, expect, test } from 'vitest';
import { runAdminCommand } from '../support/adminCommands.ts';
import { requestNextCode, signInWithPassword } from '../support/authRequests.ts';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  listPaymentStatuses,
  requestSlot,
} from '../support/bookingFactories.ts';
import { addConfirmedBooking, reloadBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, signUpUser, verifyCode } from '../support/userFactories.ts';

const server = await startTestServer();

function suspendUser(user) {
  return runAdminCommand(server, 'suspend-user', user.id);
}

describe('suspend-user', () => {
  test('ends the sessions at once', async () => {
    const dancer = await createDancer(server);

    await suspendUser(dancer);

    const response = await dancer.get('/v1/me');
    expect(response.status).toBe(401);
  });

  test.each([
    ['password', (email) => signInWithPassword(server, email)],
    ['code', async (email) => verifyCode(server, await requestNextCode(server, email))],
  ])('prevents a sign-in by %s', async (_method, signIn) => {
    const user = await signUpUser(server);

    await suspendUser(user);

    const response = await signIn(user.email);
    expect(response.body.error.code).toBe('account_suspended');
  });

  test('makes an instructor’s class unbookable', async () => {
    const { instructor, dancer, danceClass } = await createBookableClass(server);

    await suspendUser(instructor);

    const response = await requestSlot(dancer, danceClass);
    expect(response.status).toBe(404);
  });

  test('voids a request', async () => {
    const { instructor, dancer } = await createRequestedBooking(server);

    await suspendUser(instructor);

    expect(await listPaymentStatuses(server, dancer)).toEqual(['voided']);
  });

  test.each([
    ['dancer', 'instructor'],
    ['instructor', 'dancer'],
  ])('cancels the %s’s lesson an hour before its start with a full refund', async (role, otherRole) => {
    const fixture = await createConfirmedBooking(server);
    server.clock.freeze('2027-01-18T22:00:00Z');

    await suspendUser(fixture[role]);

    expect(await reloadBooking(fixture[otherRole], fixture.booking)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
    });
  });

  test('does not refund a lesson that has ended', async () => {
    const { dancer, booking } = await createConfirmedBooking(server);
    server.clock.freeze(booking.endUtc);

    await suspendUser(dancer);

    expect(await listPaymentStatuses(server, dancer)).toEqual(['captured']);
  });

  test('refunds the other lessons when one refund times out', async () => {
    const fixture = await createConfirmedBooking(server);
    await addConfirmedBooking(fixture, '2027-01-20T23:00:00Z');
    server.paymentGateway.failNextCall('refund', 'timeout_before_commit');

    await expect(suspendUser(fixture.instructor)).rejects.toThrow(fixture.booking.id);

    expect(await listPaymentStatuses(server, fixture.dancer)).toEqual(['captured', 'refunded']);
  });
});

describe('restore-user', () => {
  test('allows a sign-in again', async () => {
    const user = await signUpUser(server);
    await suspendUser(user);

    await runAdminCommand(server, 'restore-user', user.id);

    const response = await signInWithPassword(server, user.email);
    expect(response.status).toBe(200);
  });

  test('makes an instructor’s class bookable again', async () => {
    const { instructor, dancer, danceClass } = await createBookableClass(server);
    await suspendUser(instructor);

    await runAdminCommand(server, 'restore-user', instructor.id);

    const response = await requestSlot(dancer, danceClass);
    expect(response.status).toBe(200);
  });
});
