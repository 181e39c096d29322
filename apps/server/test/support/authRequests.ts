import { getSuccessBody } from './httpClient.ts';
import { getLatestCode, PASSWORD } from './userFactories.ts';

const CODE_INTERVAL_MS = 60_000;

export function signInWithPassword(server, email, password = PASSWORD) {
  return server.anonymous.post('/v1/auth/sign-in', { email, password });
}

/** Starts a sign-up, and returns its `challengeId` and `code`. */
export async function startSignUp(server, email, password = PASSWORD) {
  const { challengeId } = await getSuccessBody(
    server.anonymous.post('/v1/auth/sign-up', { email, password }),
  );
  return { challengeId, code: await getLatestCode(server, email) };
}

/** Advances the clock until the next code is allowed, requests one, and returns its `challengeId` and `code`. */
export async function requestNextCode(server, email) {
  server.clock.advance(CODE_INTERVAL_MS);
  const { challengeId } = await getSuccessBody(server.anonymous.post('/v1/auth/codes', { email }));
  return { challengeId, code: await getLatestCode(server, email) };
}

export function verifyCode(server, verification) {
  return server.anonymous.post('/v1/auth/verify', verification);
}

export function withWrongCode({ challengeId, code }) {
  return { challengeId, code: code === '000000' ? '000001' : '000000' };
}

/** Calls `sendRequest` `count` times at once, and returns the sorted statuses. */
export async function listConcurrentStatuses(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, () => sendRequest()));
  return responses.map((response) => response.status).sort();
}
