import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createDatabase } from '../../src/db/database.ts';
import { confirmBooking, createClass, requestSlot } from '../support/bookingFactories.ts';
import { holdLock, waitForBlockedQueries } from '../support/databaseLocks.ts';
import { connectEventSocket } from '../support/eventSockets.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { REQUIRED_VARIABLES, spawnEntryPoint, startProductionServer } from '../support/productionProcess.ts';
import { startSentryServer } from '../support/sentryServer.ts';
import { REJECTED_RECIPIENT, startSmtpServer } from '../support/smtpServer.ts';
import { createDancer, createEmail, createInstructor, PASSWORD } from '../support/userFactories.ts';

const smtpServer = await startSmtpServer();
const sentryServer = await startSentryServer();
const databaseUrl = await createTemporaryDatabase();
const database = createDatabase(databaseUrl, 1, pino({ level: 'silent' }));
const env = {
  ...REQUIRED_VARIABLES,
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpServer.url,
  SENTRY_DSN: sentryServer.dsn,
};
let server;
let secondServer;

beforeAll(async () => {
  [server, secondServer] = await Promise.all([startProductionServer(env), startProductionServer(env)]);
});

afterAll(async () => {
  await Promise.all([server?.stop(), secondServer?.stop(), database.destroy()]);
  await dropDatabase(databaseUrl);
});

async function signUpWithDeliveredCode(email) {
  const { challengeId } = await getSuccessBody(
    server.anonymous.post('/v1/auth/sign-up', { email, password: PASSWORD }),
  );
  const [code] = smtpServer.listMails(email)[0].text.match(/\d{6}/);
  return server.createClient(
    await getSuccessBody(server.anonymous.post('/v1/auth/verify', { challengeId, code })),
  );
}

async function bookLesson() {
  const instructor = await createInstructor({ signIn: signUpWithDeliveredCode });
  const dancer = await createDancer({ signIn: signUpWithDeliveredCode });
  const startUtc = new Date();
  startUtc.setUTCHours(72, 0, 0, 0);
  const request = await getSuccessBody(requestSlot(dancer, await createClass(instructor), { startUtc }));
  return { dancer, booking: await getSuccessBody(confirmBooking(instructor, request)) };
}

async function startOwnServer(variables = {}) {
  const ownServer = await startProductionServer({ ...env, ...variables });
  onTestFinished(() => ownServer.stop());
  return ownServer;
}

describe('the production server', () => {
  test('books a lesson between users who signed up with delivered codes', async () => {
    const { booking } = await bookLesson();

    expect(booking).toMatchObject({ status: 'confirmed', paymentStatus: 'captured' });
  });

  test('e-mails the confirmation from its job queue', async () => {
    const { dancer } = await bookLesson();

    await expect.poll(() => smtpServer.listMails(dancer.email).at(-1).subject).toMatch(/confirmed/i);
  });

  test('migrates an empty database when two instances start together', async () => {
    const responses = [await server.anonymous.get('/health'), await secondServer.anonymous.get('/health')];

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  test.each([
    ['post', '/dev/sessions'],
    ['put', '/dev/clock'],
    ['get', '/dev/emails'],
  ])('has no route %s %s', async (method, path) => {
    const response = await server.anonymous[method](path);

    expect(response.status).toBe(404);
  });

  test('logs a failed delivery without its address or password', async () => {
    await server.anonymous.post('/v1/auth/sign-up', { email: REJECTED_RECIPIENT, password: PASSWORD });

    await server.waitForOutput(/SMTP delivery failed/);

    expect(server.getOutput()).not.toMatch(/example\.test|correct horse/);
  });

  test('closes a socket that sends a frame above 64 KiB', async () => {
    const { sendText, closeCode } = await connectEventSocket(
      server.url,
      await signUpWithDeliveredCode(createEmail()),
    );

    sendText('x'.repeat(65_537));

    expect(await closeCode).toBe(1009);
  });

  test('names each missing variable when it refuses to start', async () => {
    const { exitCode, output } = await spawnEntryPoint('main.ts', { ...env, TOKEN_SECRET: '', SMTP_URL: '' })
      .exited;

    expect({ exitCode, output }).toEqual({
      exitCode: 1,
      output: 'Invalid configuration (see .env.example):\n  TOKEN_SECRET: not set\n  SMTP_URL: not set\n',
    });
  });

  test('reports a crash to Sentry before it exits', async () => {
    const crashOnSignal = "process.on('SIGUSR2', () => Promise.reject(new Error('Injected crash')))";
    const ownServer = await startOwnServer({
      NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(crashOnSignal)}`,
    });

    ownServer.child.kill('SIGUSR2');

    await ownServer.exited;
    expect(sentryServer.events.at(-1)).toMatchObject({
      tags: { isFatal: 'true' },
      exception: { values: [{ value: 'Injected crash' }] },
    });
  });
});

describe('on SIGTERM, the server', () => {
  async function stopServerDuringRequest() {
    const ownServer = await startOwnServer();
    const user = ownServer.createClient((await signUpWithDeliveredCode(createEmail())).session);
    const { closeCode } = await connectEventSocket(ownServer.url, user);
    const releaseLock = await holdLock(databaseUrl, 'lock table calendar_feeds');
    const response = user.get('/v1/me/calendar-feed');
    await waitForBlockedQueries(database, 1, 'calendar_feeds');

    const exited = ownServer.stop();
    await closeCode;
    await releaseLock();
    return { closeCode: await closeCode, response: await response, ...(await exited) };
  }

  test('answers the request in progress', async () => {
    const { response } = await stopServerDuringRequest();

    expect(response.status).toBe(200);
  });

  test('closes its sockets as going away', async () => {
    const { closeCode } = await stopServerDuringRequest();

    expect(closeCode).toBe(1001);
  });

  test('exits with code 0', async () => {
    const { exitCode } = await stopServerDuringRequest();

    expect(exitCode).toBe(0);
  });
});

describe('the operator’s entry point', () => {
  test('prints its help without configuration', async () => {
    const result = await spawnEntryPoint('admin.ts', {}, ['--help']).exited;

    expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('suspend-user <user-id>') });
  });

  test('prints a refusal without a stack trace', async () => {
    const result = await spawnEntryPoint('admin.ts', env, ['hide-class', 'unknown']).exited;

    expect(result).toEqual({ exitCode: 1, output: 'Class unknown does not exist\n' });
  });

  test('closes the socket of a user whom it suspends', async () => {
    const user = await signUpWithDeliveredCode(createEmail());
    const { closeCode } = await connectEventSocket(secondServer.url, user);

    await spawnEntryPoint('admin.ts', env, ['suspend-user', user.id]).exited;

    expect(await closeCode).toBe(4401);
  });
});
