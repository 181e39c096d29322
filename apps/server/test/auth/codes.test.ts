import { describe, expect, test } from 'vitest';
import {
  createWrongVerification,
  listConcurrentStatuses,
  requestCode,
  requestCodeEachMinute,
  requestNextCode,
} from '../support/authRequests.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, createEmail, startSignUp, verifyCode } from '../support/userFactories.ts';

const server = await startTestServer();

describe('verifying a code', () => {
  test('signs in', async () => {
    const dancer = await createDancer(server);

    const response = await verifyCode(server, await requestNextCode(server, dancer.email));

    expect(response.body.user.id).toBe(dancer.id);
  });

  test('succeeds once, also when concurrent', async () => {
    const verification = await startSignUp(server, createEmail());

    const statuses = await listConcurrentStatuses(3, () => verifyCode(server, verification));

    expect(statuses).toEqual([200, 401, 401]);
  });

  test.each([
    [599_999, 200],
    [600_000, 401],
  ])('after %i ms answers %i', async (elapsedMs, expectedStatus) => {
    const verification = await startSignUp(server, createEmail());
    server.clock.advance(elapsedMs);

    const response = await verifyCode(server, verification);

    expect(response.status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts answers %i', async (attemptCount, expectedStatus) => {
    const verification = await startSignUp(server, createEmail());
    await listConcurrentStatuses(attemptCount, () =>
      verifyCode(server, createWrongVerification(verification)),
    );

    const response = await verifyCode(server, verification);

    expect(response.status).toBe(expectedStatus);
  });

  test('succeeds after a newer code was sent', async () => {
    const { email } = await createDancer(server);
    const olderVerification = await requestNextCode(server, email);
    await requestNextCode(server, email);

    const response = await verifyCode(server, olderVerification);

    expect(response.status).toBe(200);
  });

  test('refuses an unknown challenge like a wrong code', async () => {
    const response = await verifyCode(server, { challengeId: 'unknown', code: '123456' });

    expect(response.body.error.code).toBe('invalid_code');
  });
});

describe('requesting a code', () => {
  test('stores only its hash', async () => {
    const { challengeId, code } = await startSignUp(server, createEmail());

    const challenge = await server.database
      .selectFrom('challenges')
      .selectAll()
      .where('id', '=', challengeId)
      .executeTakeFirstOrThrow();

    expect(Object.values(challenge)).not.toContain(code);
  });

  test('answers for an unknown address as for a known one', async () => {
    const response = await requestCode(server, createEmail());

    expect(response.body).toEqual({ challengeId: expect.any(String) });
  });

  test('sends an unknown address an e-mail without a code', async () => {
    const email = createEmail();

    await requestCode(server, email);

    expect(server.mailSender.listMails(email)[0].text).not.toMatch(/\d{6}/);
  });

  test.each([
    [59_999, 429],
    [60_000, 200],
  ])('%i ms after the previous one answers %i', async (elapsedMs, expectedStatus) => {
    const email = createEmail();
    await requestCode(server, email);
    server.clock.advance(elapsedMs);

    const response = await requestCode(server, email);

    expect(response.status).toBe(expectedStatus);
  });

  test('succeeds after the clock is set back by a month', async () => {
    const email = createEmail();
    await requestCode(server, email);
    server.clock.freeze('2026-12-12T14:00:00Z');

    const response = await requestCode(server, email);

    expect(response.status).toBe(200);
  });

  test('sends one code for concurrent requests', async () => {
    const email = createEmail();

    const statuses = await listConcurrentStatuses(3, () => requestCode(server, email));

    expect(statuses).toEqual([200, 429, 429]);
  });

  test.each([
    ['2027-01-12T15:00:59.999Z', 429],
    ['2027-01-12T15:01:00.000Z', 200],
  ])('at %s, after five codes from 14:01, answers %i', async (now, expectedStatus) => {
    const { email } = await createDancer(server);
    await requestCodeEachMinute(server, email, 5);
    server.clock.freeze(now);

    const response = await requestCode(server, email);

    expect(response.status).toBe(expectedStatus);
  });
});

test('the clean-up job removes an unverified address after an hour', async () => {
  const email = createEmail();
  await startSignUp(server, email);
  server.clock.advance(3_600_000);

  await server.runJobs();

  const challenges = await server.database
    .selectFrom('challenges')
    .select('id')
    .where('email', '=', email)
    .execute();
  expect(challenges).toEqual([]);
});
