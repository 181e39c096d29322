import { screen } from '@testing-library/react-native';
import { createInstructor } from '../../../server/test/support/userFactories';
import { pressButton } from '../support/actions';
import { renderTab } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

describe.each([
  ['My classes', 'Dashboard', 'My classes', /me\/classes/, 'What will you teach first?'],
  ['the class editor', 'Dashboard', /Create a class/, /me\/styles/, 'You earn'],
  ['the availability editor', 'Dashboard', 'Availability', /me\/blackouts/, 'Blocked dates'],
  ['the instructor profile', 'Profile', 'Instructor profile', /me\/styles/, 'About you'],
  ['payout setup', 'Profile', /Payout account/, /me\/instructor/, 'Ending in 5678'],
])('%s', (_screenName, tabName, buttonName, requestPattern, contentText) => {
  async function renderScreenWithFault(mode) {
    const device = await renderTab(server, await createInstructor(server), tabName, ({ network }) =>
      network.injectFault(requestPattern, mode),
    );
    await pressButton(buttonName);
    return device;
  }

  test('shows a skeleton while it loads', async () => {
    await renderScreenWithFault('stall');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const device = await renderScreenWithFault('fail');
    await screen.findByText('This didn’t load');
    device.network.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText(contentText)).toBeOnTheScreen();
  });

  test('asks for a connection when it is offline with nothing cached', async () => {
    const device = await renderScreenWithFault('fail');

    device.network.setOnline(false);

    expect(await screen.findByText('Connect to the internet to see this.')).toBeOnTheScreen();
  });
});
