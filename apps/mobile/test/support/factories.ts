import { readFileSync } from 'node:fs';
import { getSuccessBody } from '../../../server/test/support/httpClient';
import { signUpUser } from '../../../server/test/support/userFactories';

/** Creates a dancer who can sign in with `PASSWORD`. */
export async function createDancerWithPassword(server) {
  const dancer = await signUpUser(server);
  await getSuccessBody(dancer.patch('/v1/me', { displayName: 'Tom Ellis', roles: ['dancer'] }));
  return dancer;
}

export function readSamplePhoto() {
  return new Blob([readFileSync(require.resolve('../../assets/logo.webp'))], { type: 'image/webp' });
}
