import { ACCESS_TOKEN_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { decodeJwt } from 'jose';
import { pino } from 'pino';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDevSession } from '../../dev/createDevSession.ts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createDevServer } from '../../dev/devServer.ts';
import { signToken } from '../../src/signedTokens.ts';
import { createHttpClient, createUserClient } from './httpClient.ts';
import { START_TIME } from './startTime.ts';

/** Starts an in-process server on a database of its own for the calling test file. `LOG_LEVEL=error` prints its errors. */
export async function startTestServer(settings = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' });
  const server = await createDevServer(databaseUrl, { logger, settings });
  const sendRequest = (request) => server.app.inject(request);

  // Each request gets a new access token, so that tests can move the clock.
  function createClient(session) {
    const { sessionId } = decodeJwt(session.accessToken);
    return createUserClient(sendRequest, session, () =>
      signToken(server, 'access', { sessionId }, ACCESS_TOKEN_LIFETIME_MS),
    );
  }

  beforeEach(() => {
    server.clock.freeze(START_TIME);
    server.paymentGateway.clearFaults();
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return {
    ...server,
    databaseUrl,
    anonymous: createHttpClient(sendRequest),
    createClient,
    /** Opens a session, as on another device if `email` has an account. */
    signIn: async (email) => createClient(await createDevSession(server, email)),
  };
}
