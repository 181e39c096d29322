import NetInfo from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from '../../src/adapters/netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps the state %j to isOnline %s', (state, expectedIsOnline) => {
  const connectivity = createNetInfoConnectivity('https://eightcount.example');
  const [notifyListener] = NetInfo.addEventListener.mock.lastCall;

  notifyListener(state);

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

test('tests reachability against the server’s health route', () => {
  createNetInfoConnectivity('https://eightcount.example');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://eightcount.example/health');
});

test('does not take a captive portal’s page for the server', async () => {
  createNetInfoConnectivity('https://eightcount.example');
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest(new Response('<html>', { status: 200 }))).toBe(false);
});
