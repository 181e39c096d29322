import { expect, onTestFinished, test } from 'vitest';
import { createDevServer } from '../../dev/devServer.ts';
import {
  attachAuthorization,
  authorizePayment,
  voidUnattachedAuthorization,
} from '../../src/modules/payments/authorizations.ts';
import {
  createBookableClass,
  createRequestedBooking,
  listPaymentStatuses,
  requestSlot,
} from '../support/bookingFactories.ts';
import { runJobsAt } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

/** Authorizes a payment as a request does, then stops, as if the process had died. */
async function abandonAuthorization() {
  const { instructor, dancer } = await createBookableClass(server);
  const terms = {
    payerId: dancer.id,
    payeeId: instructor.id,
    amountMinor: 4800,
    feeMinor: 720,
    currency: 'USD',
  };
  return { dancer, authorization: await authorizePayment(server, 'abandoned-booking', terms) };
}

test('a restarted server voids the authorization of a request that lost its slot', async () => {
  const { danceClass } = await createRequestedBooking(server);
  const dancer = await createDancer(server);
  server.paymentGateway.failNextCall('void', 'timeout_before_commit');
  await requestSlot(dancer, danceClass);
  const restartedServer = await createDevServer(server.databaseUrl, { logger: server.logger });
  onTestFinished(() => restartedServer.stop());
  restartedServer.clock.freeze(server.clock.now());

  await restartedServer.runJobs();

  expect(await listPaymentStatuses(server, dancer)).toEqual(['voided']);
});

test.each([
  ['2027-01-12T14:00:59.999Z', 'authorized'],
  ['2027-01-12T14:01:00.000Z', 'voided'],
])(
  'at %s, around a minute later, the jobs leave an abandoned authorization %s',
  async (now, expectedStatus) => {
    const { dancer } = await abandonAuthorization();

    await runJobsAt(server, now);

    expect(await listPaymentStatuses(server, dancer)).toEqual([expectedStatus]);
  },
);

test('refuses to attach an authorization whose void has started', async () => {
  const { authorization } = await abandonAuthorization();
  server.paymentGateway.failNextCall('void', 'timeout_after_commit');
  await voidUnattachedAuthorization(server, authorization);

  const attachment = server.database
    .transaction()
    .execute((transaction) => attachAuthorization(transaction, authorization));

  await expect(attachment).rejects.toMatchObject({ code: 'payment_failed' });
});

test('voids an authorization that reaches the gateway after the jobs have looked for it', async () => {
  const { dancer, danceClass } = await createBookableClass(server);
  server.paymentGateway.failNextCall('authorize', 'timeout_before_commit');
  await requestSlot(dancer, danceClass);
  await runJobsAt(server, '2027-01-12T14:30:00Z');
  await server.paymentGateway.deliverTimedOutCall();

  await server.runJobs();

  expect(await listPaymentStatuses(server, dancer)).toEqual(['voided']);
});

test('stops looking for an authorization that has not arrived within an hour', async () => {
  const { dancer, danceClass } = await createBookableClass(server);
  server.paymentGateway.failNextCall('authorize', 'timeout_before_commit');
  await requestSlot(dancer, danceClass);

  await runJobsAt(server, '2027-01-12T15:00:00Z');

  expect(await server.database.selectFrom('unattachedAuthorizations').selectAll().execute()).toEqual([]);
});
