import { screen } from '@testing-library/react-native';
import { createInstructor } from '../../../server/test/support/userFactories';
import { pressButton, pressControl } from '../support/actions';
import { createDevice, launchApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

describe.each([
  ['My classes', 'Dashboard', 'My classes', /me\/classes/, 'What will you teach first?'],
  ['the class editor', 'Dashboard', /Create a class/, /me\/styles/, 'You earn'],
  ['the availability editor', 'Dashboard', 'Availability', /me\/blackouts/, 'Blocked dates'],
  ['the instructor profile', 'Profile', 'Instructor profile', /me\/styles/, 'About you'],
  ['payout setup', 'Profile', /Payout account/, /me\/instructor/, 'Ending in 5678'],
])('%s', (_screenName, tabName, buttonName, requestPattern, contentText) => {
  async function openScreenWithFault(mode) {
    const device = await createDevice(server, await createInstructor(server));
    const clearFault = device.network.injectFault(requestPattern, mode);
    await launchApp(device);
    await pressControl('tab', tabName);
    await pressButton(buttonName);
    return { device, clearFault };
  }

  test('shows a skeleton while it loads', async () => {
    await openScreenWithFault('stall');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const { clearFault } = await openScreenWithFault('fail');
    await screen.findByText('This didn’t load');
    clearFault();

    await pressButton('Retry');

    expect(await screen.findByText(contentText)).toBeOnTheScreen();
  });

  test('asks for a connection when it is offline with nothing cached', async () => {
    const { device } = await openScreenWithFault('fail');

    device.network.setOnline(false);

    expect(await screen.findByText('Connect to the internet to see this.')).toBeOnTheScreen();
  });
});
