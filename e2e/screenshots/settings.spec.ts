import { DEMO_DANCER_EMAIL, DEMO_PASSWORD } from '../../apps/server/dev/demo/credentials.ts';
import { createRequestedBooking } from '../../apps/server/test/support/bookingFactories.ts';
import { fillField, findText, openTab, pressButton } from '../support/actions.ts';
import { captureLoadingAndError } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

const LONGEST_NAME = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff de la Crucé';

test('the demo dancer’s settings', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_DANCER_EMAIL });
  await openTab(page, 'Profile');
  await findText(page, 'Contact support').waitFor();
  await captureScreen(page, 'settings/profile');

  await pressButton(page, /Appearance/);
  await captureScreen(page, 'settings/appearance');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'settings/edit-profile');
  page.once('filechooser', (chooser) => chooser.setFiles('apps/mobile/assets/covers/tango.webp'));
  await Promise.all([page.waitForResponse('**/v1/photos'), pressButton(page, 'Change photo')]);
  await findText(page, 'Change photo').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'settings/discard-changes');
  await pressButton(page, 'Discard changes');

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', DEMO_PASSWORD);
  await fillField(page, 'New password', 'a brand new password');
  await captureScreen(page, 'settings/change-password');
  await pressButton(page, 'Save password');
  await findText(page, 'Password changed').waitFor();
  await captureScreen(page, 'settings/change-password-done');
  await pressButton(page, 'Back to profile');

  await pressButton(page, 'Delete account');
  await findText(page, 'You still have lessons').waitFor();
  await captureScreen(page, 'settings/delete-account-refused');
});

test('an instructor with a block and the longest name', async ({ server, openApp }) => {
  const { instructor, dancer } = await createRequestedBooking(server);
  await instructor.patch('/v1/me', { displayName: LONGEST_NAME });
  await dancer.patch('/v1/me', { displayName: LONGEST_NAME });
  await instructor.put(`/v1/me/blocks/${dancer.id}`);
  const page = await openApp(instructor);
  await openTab(page, 'Profile');
  await captureScreen(page, 'settings/profile-longest-text');

  await captureLoadingAndError(page, 'settings/privacy', '**/v1/me/blocks', () =>
    pressButton(page, 'Privacy and blocked people'),
  );
  await pressButton(page, 'Retry');
  await findText(page, 'Unblock').waitFor();
  await captureScreen(page, 'settings/privacy');
  await pressButton(page, 'Unblock');
  await findText(page, 'Nobody is blocked').waitFor();
  await captureScreen(page, 'settings/privacy-empty');
  await pressButton(page, 'Back');

  await captureLoadingAndError(page, 'settings/delete-account', '**/deletion-preview', () =>
    pressButton(page, 'Delete account'),
  );
  await pressButton(page, 'Retry');
  await findText(page, 'Delete your account').waitFor();
  await captureScreen(page, 'settings/delete-account');
  await page.context().setOffline(true);
  await captureScreen(page, 'settings/delete-account-offline');
});
