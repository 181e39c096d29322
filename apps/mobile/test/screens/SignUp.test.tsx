import { screen } from '@testing-library/react-native';
import { listDeliveredMails } from '../../../server/test/support/notificationFactories';
import { createEmail, getLatestCode, PASSWORD } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { advanceClocks } from '../support/clocks';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderAccountForm(email, password = PASSWORD) {
  const device = await renderApp(server);
  await pressButton('Create free account');
  await fillField('E-mail', email);
  await fillField('Password', password);
  return device;
}

async function renderCodeScreen(email) {
  await renderAccountForm(email);
  await pressButton('Continue');
  await screen.findByText('Check your e-mail');
}

test.each([
  ['hanna.weber@example', PASSWORD, 'This address needs an ending, like .com'],
  ['hanna@example.test', 'too short', 'Use at least 10 characters'],
])('shows the field error for %s with the password "%s"', async (email, password, expectedError) => {
  await renderAccountForm(email, password);

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

test('keeps the typed address when the device is offline', async () => {
  const device = await renderAccountForm('hanna@example.test');
  device.network.setOnline(false);

  await pressButton('Continue');

  await screen.findByText(/Can’t reach Eightcount/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('hanna@example.test');
});

test('opens the operator’s terms', async () => {
  const device = await renderAccountForm('hanna@example.test');

  await pressControl('link', 'Terms');

  expect(device.links.openedUrls).toEqual([`${server.url}/terms`]);
});

test('asks for a role after the e-mailed code', async () => {
  await renderCodeScreen('hanna@example.test');
  await fillField('Code', await getLatestCode(server, 'hanna@example.test'));

  await pressButton('Verify');

  expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
});

test.each([
  ['older', 0],
  ['newer', 1],
])('accepts the %s code after "Send a new code"', async (_description, mailIndex) => {
  const email = createEmail();
  await renderCodeScreen(email);
  await advanceClocks(server, 1);
  await pressButton('Send a new code');
  await screen.findByText(/^Send a new code in/);
  const mails = await listDeliveredMails(server, { email });
  await fillField('Code', mails[mailIndex].text.match(/\d{6}/)[0]);

  await pressButton('Verify');

  expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
});

test('says that a code has expired', async () => {
  await renderCodeScreen('hanna@example.test');
  await fillField('Code', await getLatestCode(server, 'hanna@example.test'));
  await server.freezeClock('2027-01-12T14:10:00Z');

  await pressButton('Verify');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
});

test.each([
  [/I want to learn/, 'Start dancing', 'Browse'],
  [/I want to teach/, 'Start teaching', 'Dashboard'],
])('choosing %s opens the first tab of that role', async (roleOption, submitLabel, expectedTab) => {
  await renderApp(server, { email: createEmail() });
  await pressControl('radio', roleOption);
  await fillField('Your name', 'Hanna Weber');

  await pressButton(submitLabel);

  expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
});

test('requires a name', async () => {
  await renderApp(server, { email: createEmail() });

  await pressButton('Start dancing');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name');
});
