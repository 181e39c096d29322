import { getSuccessBody } from './httpClient.ts';
import { getLatestCode, PASSWORD } from './userFactories.ts';

export const NEW_PASSWORD = 'a new long password';

const CODE_INTERVAL_MS = 60_000;

export function signInWithPassword(server, email, password = PASSWORD) {
  return server.anonymous.post('/v1/auth/sign-in', { email, password });
}

export function refreshSession(server, { refreshToken }) {
  return server.anonymous.post('/v1/auth/refresh', { refreshToken });
}

export function signOut(server, { refreshToken }) {
  return server.anonymous.post('/v1/auth/sign-out', { refreshToken });
}

export function resetPassword(server, verification, password = NEW_PASSWORD) {
  return server.anonymous.post('/v1/auth/reset-password', { ...verification, password });
}

export function changePassword(user, fields = {}) {
  return user.put('/v1/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...fields });
}

export function requestCode(server, email) {
  return server.anonymous.post('/v1/auth/codes', { email });
}

/** Advances the clock until the next code is allowed, requests one, and returns its `challengeId` and `code`. */
export async function requestNextCode(server, email) {
  server.clock.advance(CODE_INTERVAL_MS);
  const { challengeId } = await getSuccessBody(requestCode(server, email));
  return { challengeId, code: await getLatestCode(server, email) };
}

export async function requestCodeEachMinute(server, email, codeCount) {
  for (let index = 0; index < codeCount; index++) await requestNextCode(server, email);
}

export function createWrongVerification({ challengeId, code }) {
  return { challengeId, code: code === '000000' ? '000001' : '000000' };
}

/** Calls `sendRequest` `count` times at once, and returns the sorted statuses. */
export async function listConcurrentStatuses(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, () => sendRequest()));
  return responses.map((response) => response.status).sort();
}
