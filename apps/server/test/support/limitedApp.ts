import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';

const HIGH_LIMITS = {
  userRequestsPerMinute: 1000,
  ipRequestsPerMinute: 1000,
  credentialRequestsPerMinute: 1000,
  maxActiveRequestCount: 1000,
};

/** Builds, for the calling test, an app on the database of `server` that has request limits as in production. */
export async function createLimitedApp(server, { trustedProxies = undefined, ...limits } = {}) {
  const settings = { ...server.settings, trustedProxies, limits: { ...HIGH_LIMITS, ...limits } };
  const app = await createApp({ ...server, settings });
  onTestFinished(() => app.close());
  return app;
}

export function getAuthorizationHeaders(user) {
  return { authorization: `Bearer ${user.session.accessToken}` };
}
