import { routes } from '@eightcount/contracts/routes';
import { createDancer } from '../../../server/test/support/userFactories';
import { createAccountApi } from '../../src/data/api';
import { loadServices } from '../../src/data/services';
import { createDevice } from '../support/device';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function createApiWithExpiredToken() {
  const dancer = await createDancer(server);
  const device = await createDevice(server);
  const services = await loadServices(device);
  services.sessionStore.setState({ session: dancer.session });
  await server.freezeClock('2027-01-12T14:15:00Z');
  const api = createAccountApi(services, dancer.id);
  return {
    dancer,
    network: device.network,
    sessionStore: services.sessionStore,
    getMe: () => api.request(routes.getMe, {}),
  };
}

test('refreshes once when three requests get 401 together', async () => {
  const { network, getMe } = await createApiWithExpiredToken();

  await Promise.all([getMe(), getMe(), getMe()]);

  expect(network.requestLines.sort()).toEqual([...Array(6).fill('GET /v1/me'), 'POST /v1/auth/refresh']);
});

test('stays signed in when a refresh response is lost', async () => {
  const { network, getMe } = await createApiWithExpiredToken();
  network.injectFault(/refresh/, 'lose_response');
  await Promise.allSettled([getMe()]);
  network.clearFaults();
  await server.freezeClock('2027-01-12T14:16:30Z');

  const user = await getMe();

  expect(user.displayName).toBe('Hanna Weber');
});

test('signs out when the server rejects the refresh token', async () => {
  const { dancer, sessionStore, getMe } = await createApiWithExpiredToken();
  await server.anonymous.post('/v1/auth/sign-out', { refreshToken: dancer.session.refreshToken });

  await Promise.allSettled([getMe()]);

  expect(sessionStore.getState().session).toBeNull();
});

test('does not retry a request with the token of the next account', async () => {
  const { sessionStore, getMe } = await createApiWithExpiredToken();
  const nextUser = await createDancer(server);
  const request = getMe();

  sessionStore.setState({ session: nextUser.session });

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
});
