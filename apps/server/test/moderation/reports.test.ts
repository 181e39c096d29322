import { expect, test } from 'vitest';
import { createLessonHistory } from '../support/accountFactories.ts';
import { getAdminJson, runAdminCommand } from '../support/adminCommands.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

async function createProfileReporter() {
  const reporter = await createDancer(server);
  const { id } = await createDancer(server);
  return (fields = {}) =>
    reporter.post('/v1/reports', { subject: { type: 'profile', id }, reason: 'spam', ...fields });
}

async function findListedReport({ id }) {
  return (await getAdminJson(server, 'list-reports')).find((report) => report.id === id);
}

test.each([
  ['profile', 'instructor', { bio: 'Twelve years on stage.' }, 'instructor'],
  ['class', 'danceClass', { title: 'Salsa On2 from step one' }, 'instructor'],
  ['review', 'review', { text: 'Review by the dancer' }, 'dancer'],
  ['message', 'message', { text: 'Message by the instructor' }, 'instructor'],
  ['booking', 'booking', { status: 'completed' }, 'instructor'],
])('lists a reported %s with its content', async (type, subjectName, expectedContent, expectedRole) => {
  const fixture = await createLessonHistory(server);
  const subject = { type, id: fixture[subjectName].id };

  const report = await getSuccessBody(
    fixture.dancer.post('/v1/reports', { subject, reason: 'safety', details: 'Please check' }),
  );

  expect(await findListedReport(report)).toMatchObject({
    reporterId: fixture.dancer.id,
    reason: 'safety',
    details: 'Please check',
    content: { ...expectedContent, userId: fixture[expectedRole].id },
  });
});

test.each(['message', 'booking'])('answers not_found for a %s between other users', async (type) => {
  const fixture = await createLessonHistory(server);
  const unrelatedUser = await createDancer(server);

  const response = await unrelatedUser.post('/v1/reports', {
    subject: { type, id: fixture[type].id },
    reason: 'spam',
  });

  expect(response.body.error.code).toBe('not_found');
});

test.each([
  ['an unknown subject', { subject: { type: 'class', id: 'unknown' } }, 'not_found'],
  ['an unknown reason', { reason: 'boring' }, 'validation_failed'],
  ['1,001 characters of details', { details: 'x'.repeat(1001) }, 'validation_failed'],
])('refuses %s', async (_description, fields, expectedCode) => {
  const sendReport = await createProfileReporter();

  const response = await sendReport(fields);

  expect(response.body.error.code).toBe(expectedCode);
});

test('returns the same report for a retry', async () => {
  const sendReport = await createProfileReporter();
  const report = await getSuccessBody(sendReport());

  expect(await getSuccessBody(sendReport())).toEqual(report);
});

test('refuses a user’s 21st report in a day', async () => {
  const sendReport = await createProfileReporter();
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => getSuccessBody(sendReport({ details: `Report ${index}` }))),
  );

  const response = await sendReport();

  expect(response.body.error.code).toBe('rate_limited');
});

test('escapes terminal control characters in the list', async () => {
  const sendReport = await createProfileReporter();

  await sendReport({ details: 'a\u001b[2J\u009b\u202eb' });

  expect(await runAdminCommand(server, 'list-reports')).toContain(String.raw`a\u001b[2J\u009b\u202eb`);
});

test('no longer lists a resolved report', async () => {
  const sendReport = await createProfileReporter();
  const report = await getSuccessBody(sendReport());

  await runAdminCommand(server, 'resolve-report', report.id);

  expect(await findListedReport(report)).toBeUndefined();
});
