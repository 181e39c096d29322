import type { Settings } from '../src/dependencies.ts';

/** A dev server uses a TURN server only if `TURN_URLS` and `TURN_SECRET` name one. */
export function readTurnSettings(): Settings['turn'] {
  const { TURN_URLS: urlList, TURN_SECRET: secret } = process.env;
  return urlList && secret ? { urls: urlList.split(/\s*,\s*/), secret } : undefined;
}
