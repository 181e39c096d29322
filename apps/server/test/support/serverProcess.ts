import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createFetchSender, createHttpClient, createUserClient, getSuccessBody } from './httpClient.ts';
import { START_TIME } from './startTime.ts';

/** Runs dev/temporaryServer.ts, at `entryPath`, as a child process. The factories accept the result as `server`. */
export async function startServerProcess(entryPath, args = []) {
  const child = fork(entryPath, ['--now', START_TIME, ...args], {
    execArgv: [],
    env: { ...process.env, NODE_OPTIONS: '' },
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (child.exitCode !== null) throw new Error(`The dev server exited with code ${child.exitCode}`);

  const sendRequest = createFetchSender(url);
  const anonymous = createHttpClient(sendRequest);
  const createSession = (email) => getSuccessBody(anonymous.post('/dev/sessions', { email }));

  return {
    url,
    anonymous,
    // Each request gets a new access token, so that tests can move the clock.
    signIn: async (email) =>
      createUserClient(
        sendRequest,
        await createSession(email),
        async () => (await createSession(email)).accessToken,
      ),
    createClient: (session) => createUserClient(sendRequest, session, () => session.accessToken),
    freezeClock: (now) => getSuccessBody(anonymous.put('/dev/clock', { now })),
    /** Empties the database, and freezes the clock at `START_TIME`. */
    async reset() {
      await getSuccessBody(anonymous.put('/dev/clock', { now: START_TIME }));
      await getSuccessBody(anonymous.delete('/dev/data'));
    },
    runJobs: () => getSuccessBody(anonymous.post('/dev/jobs/run')),
    failNextPaymentCall: (operation, mode) =>
      getSuccessBody(anonymous.put('/dev/payment-fault', { operation, mode })),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
