import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createBookableClass, createRequestedBooking, requestSlot } from '../support/bookingFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { signUpUser } from '../support/userFactories.ts';

const server = await startTestServer();
const { anonymous } = server;

describe('POST /dev/sessions', () => {
  test('creates a user for a new address', async () => {
    const response = await anonymous.post('/dev/sessions', { email: ' Nora@Example.test' });

    expect(response.body.user.email).toBe('nora@example.test');
  });

  test('signs in to an existing account', async () => {
    const user = await signUpUser(server);

    const response = await anonymous.post('/dev/sessions', { email: user.email });

    expect(response.body.user.id).toBe(user.id);
  });
});

test('PUT /dev/clock freezes the clock', async () => {
  await anonymous.put('/dev/clock', { now: '2027-03-01T10:00:00+01:00' });

  const response = await anonymous.get('/health');
  expect(response.headers['x-server-time']).toBe('2027-03-01T09:00:00.000Z');
});

test('DELETE /dev/clock resumes the system time', async () => {
  vi.setSystemTime('2027-01-12T15:00:00Z');
  onTestFinished(() => server.scheduler.stop());
  onTestFinished(() => vi.useRealTimers());

  const response = await anonymous.delete('/dev/clock');

  expect(response.headers['x-server-time']).toBe('2027-01-12T15:00:00.000Z');
});

test('POST /dev/jobs/run runs the periodic jobs', async () => {
  const { dancer, booking } = await createRequestedBooking(server);
  await anonymous.put('/dev/clock', { now: booking.expiresAt });

  await anonymous.post('/dev/jobs/run');

  const response = await dancer.get(`/v1/bookings/${booking.id}`);
  expect(response.body.status).toBe('expired');
});

test('PUT /dev/payment-fault fails only the next call', async () => {
  const { dancer, danceClass } = await createBookableClass(server);

  await anonymous.put('/dev/payment-fault', { operation: 'authorize', mode: 'decline' });

  const responses = [await requestSlot(dancer, danceClass), await requestSlot(dancer, danceClass)];
  expect(responses).toMatchObject([{ status: 402 }, { status: 200 }]);
});

test('GET /dev/payments lists the gateway’s payments', async () => {
  const { booking } = await createRequestedBooking(server);

  const response = await anonymous.get('/dev/payments');

  expect(response.body.items).toContainEqual({ id: booking.paymentAuthId, status: 'authorized' });
});

test('GET /dev/emails lists the e-mails to one address, oldest first', async () => {
  await server.mailSender.send({ to: 'ada@example.test', subject: 'First', text: 'One' });
  await server.mailSender.send({ to: 'ben@example.test', subject: 'Other', text: 'Two' });
  await server.mailSender.send({ to: 'ada@example.test', subject: 'Second', text: 'Three' });

  const response = await anonymous.get('/dev/emails?to=ada@example.test');

  expect(response.body.items).toMatchObject([{ subject: 'First' }, { subject: 'Second' }]);
});

test('GET /dev/pushes lists the pushes that the queued jobs sent to one token', async () => {
  const { instructor, dancer, danceClass } = await createBookableClass(server);
  await instructor.put('/v1/me/device-token', { token: 'instructor-phone', platform: 'ios' });
  await requestSlot(dancer, danceClass);
  await anonymous.post('/dev/jobs/run');

  const response = await anonymous.get('/dev/pushes?token=instructor-phone');

  expect(response.body.items).toMatchObject([{ data: { type: 'booking_requested' } }]);
});

test.each([
  ['127.0.0.1', 200],
  ['::1', 200],
  ['::ffff:127.0.0.1', 200],
  ['192.0.2.7', 404],
])('answers a caller at %s with %i', async (remoteAddress, expectedStatus) => {
  const response = await server.app.inject({
    url: '/dev/emails',
    remoteAddress,
    headers: { 'x-forwarded-for': '127.0.0.1' },
  });

  expect(response.statusCode).toBe(expectedStatus);
});
