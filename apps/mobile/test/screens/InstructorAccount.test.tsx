import { screen } from '@testing-library/react-native';
import { createBookableClass } from '../../../server/test/support/bookingFactories';
import {
  createNewInstructor,
  createPayoutAccountOwner,
  getInstructorAccount,
} from '../../../server/test/support/teachingFactories';
import { createInstructor, PASSWORD } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderProfileRow } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function saveForm(instructor, buttonName) {
  await pressButton(buttonName);
  await screen.findByText('Sign out');
  return getInstructorAccount(instructor);
}

describe('the instructor profile', () => {
  test('starts with the device’s zone and currency', async () => {
    const instructor = await createNewInstructor(server);
    await renderProfileRow(server, instructor, 'Instructor profile');

    const { profile } = await saveForm(instructor, 'Save profile');

    expect(profile).toMatchObject({ timeZone: 'America/New_York', currency: 'EUR' });
  });

  test('saves a studio’s details', async () => {
    const instructor = await createInstructor(server);
    await renderProfileRow(server, instructor, 'Instructor profile');
    await pressControl('radio', 'Studio');
    await fillField('Studio name', 'Casa Clave');
    await pressButton('Add a style');
    await fillField('Search, or name your own', 'forro');
    await pressControl('radio', 'Forró');
    await pressButton('Add a language');
    await pressControl('radio', 'Spanish');

    const { profile } = await saveForm(instructor, 'Save profile');

    expect(profile).toMatchObject({
      studioName: 'Casa Clave',
      styleIds: ['salsa', 'forro'],
      languages: ['en', 'es'],
    });
  });

  test('asks a studio for its name', async () => {
    await renderProfileRow(server, await createNewInstructor(server), 'Instructor profile');
    await pressControl('radio', 'Studio');

    await pressButton('Save profile');

    expect(await screen.findByText('Enter your studio’s name')).toBeOnTheScreen();
  });

  test('drops the studio name of an instructor who becomes independent', async () => {
    const instructor = await createInstructor(server, { studioName: 'Casa Clave' });
    await renderProfileRow(server, instructor, 'Instructor profile');
    await pressControl('radio', 'Independent');

    const { profile } = await saveForm(instructor, 'Save profile');

    expect(profile.studioName).toBeNull();
  });

  test('disables the currency once a class exists', async () => {
    const { instructor } = await createBookableClass(server);

    await renderProfileRow(server, instructor, 'Instructor profile');

    expect(await screen.findByRole('button', { name: 'Currency: US dollar (USD)' })).toBeDisabled();
  });

  test('opens the public page', async () => {
    const { instructor } = await createBookableClass(server);
    await renderProfileRow(server, instructor, 'Instructor profile');

    await pressButton('View your public page');

    expect(await screen.findByText('Salsa On2 from step one')).toBeOnTheScreen();
  });

  test('shares the public page', async () => {
    const instructor = await createInstructor(server);
    const device = await renderProfileRow(server, instructor, 'Instructor profile');

    await pressButton('Share');

    expect(device.links.sharedUrls).toEqual([`${server.url}/instructors/${instructor.id}`]);
  });
});

describe('payout setup', () => {
  async function fillAccount() {
    await fillField('Account holder', 'Casa Clave');
    await fillField('IBAN or account number', 'ES91 2100 0418 4502 0005 1332');
  }

  async function renderReplacementForm() {
    await renderProfileRow(server, await createPayoutAccountOwner(server), 'Payout account');
    await pressButton('Replace account');
    await fillAccount();
  }

  test('links the first account without a password', async () => {
    const instructor = await createNewInstructor(server);
    await renderProfileRow(server, instructor, 'Payout account');
    await fillAccount();

    const { payoutAccount } = await saveForm(instructor, 'Link account');

    expect(payoutAccount).toEqual({ holderName: 'Casa Clave', accountReferenceSuffix: '1332' });
  });

  test('replaces the account with the password', async () => {
    await renderReplacementForm();
    await fillField('Your Eightcount password', PASSWORD);

    await pressButton('Save new account');

    expect(await screen.findByText('Ending in 1332')).toBeOnTheScreen();
  });

  test('refuses a wrong password', async () => {
    await renderReplacementForm();
    await fillField('Your Eightcount password', 'not the password');

    await pressButton('Save new account');

    expect(await screen.findByText('That isn’t your password. Try again.')).toBeOnTheScreen();
  });
});
