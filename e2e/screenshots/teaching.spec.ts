import { join } from 'node:path';
import {
  createBookableClass,
  createClass,
  createConfirmedBooking,
} from '../../apps/server/test/support/bookingFactories.ts';
import {
  createNewInstructor,
  createUnpublishedInstructor,
  MONDAY_RULE,
} from '../../apps/server/test/support/teachingFactories.ts';
import { createInstructor } from '../../apps/server/test/support/userFactories.ts';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  selectOption,
  restartWithoutCache,
} from '../support/actions.ts';
import { captureLoadingAndError, captureOffline } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test.use({ hasDemoData: false });

const PHOTO_PATH = join(import.meta.dirname, '../../apps/mobile/assets/covers/tango.webp');
const WEEKLY_RULES = [
  { weekday: 1, startLocal: '12:00', endLocal: '14:00' },
  MONDAY_RULE,
  { weekday: 3, startLocal: '12:00', endLocal: '15:00' },
  { weekday: 6, startLocal: '10:00', endLocal: '13:00' },
];

test('setting up', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server));
  await findText(page, 'Get ready to teach').waitFor();
  await captureScreen(page, 'teaching/checklist-new');
  await pressButton(page, 'Availability');
  await findText(page, 'Start with a class').waitFor();
  await captureScreen(page, 'teaching/availability-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'My classes');
  await captureScreen(page, 'teaching/my-classes-empty');

  await pressButton(page, 'Create class');
  await findText(page, 'Introduce yourself').waitFor();
  await captureScreen(page, 'teaching/instructor-profile-new');
  await pressButton(page, 'Add a style');
  await captureScreen(page, 'teaching/style-sheet');
  await fillField(page, 'Search, or name your own', 'Pachanga');
  await captureScreen(page, 'teaching/style-sheet-custom');
  await pressButton(page, 'Add “Pachanga”');
  await pressButton(page, 'Save and continue');

  await findText(page, 'Pachanga artwork').waitFor();
  await captureScreen(page, 'teaching/class-editor-new');
  await fillField(page, 'Price', '1,250');
  await pressButton(page, 'Save and set hours');
  await captureScreen(page, 'teaching/class-editor-field-errors');
});

test('classes', async ({ server, openApp }) => {
  const { instructor } = await createConfirmedBooking(server);
  await createClass(instructor, {
    title: 'Bachata body movement',
    styleId: 'bachata',
    priceMinor: 4000,
    rules: [],
  });
  await createClass(instructor, {
    title: 'Flamenco footwork',
    styleId: 'flamenco',
    durationMin: 45,
    active: false,
  });
  const page = await openApp(instructor);
  await pressButton(page, 'My classes');
  await findText(page, 'Live').waitFor();
  await captureScreen(page, 'teaching/my-classes');

  await pressButton(page, /^Salsa On2/);
  await findText(page, 'Salsa artwork').waitFor();
  await captureScreen(page, 'teaching/class-editor');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await findText(page, 'Remove photo').waitFor();
  await captureScreen(page, 'teaching/class-editor-photo');
  await pressButton(page, 'Delete this class');
  await captureScreen(page, 'teaching/delete-class-sheet');
  await pressButton(page, 'Delete class');
  await findText(page, 'Closed instead of deleted').waitFor();
  await captureScreen(page, 'teaching/class-editor-deactivated');
});

test('availability', async ({ server, openApp }) => {
  const { instructor, danceClass } = await createConfirmedBooking(server);
  await instructor.put(`/v1/classes/${danceClass.id}/availability`, { rules: WEEKLY_RULES });
  await instructor.put('/v1/me/blackouts/2027-01-23', {});
  await instructor.put('/v1/me/blackouts/2027-01-27', {});
  const page = await openApp(instructor);
  await pressButton(page, 'Availability');
  await findText(page, 'Every week').waitFor();
  await captureScreen(page, 'teaching/availability');

  await pressButton(page, 'Monday 18:00–20:00');
  await captureScreen(page, 'teaching/hours-sheet');
  await selectOption(page, '13:00');
  await captureScreen(page, 'teaching/hours-sheet-overlap');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change');
  await captureScreen(page, 'teaching/time-zone-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'Block dates');
  await selectOption(page, 'Monday 18 January');
  await selectOption(page, 'Thursday 21 January');
  await page.getByRole('switch', { name: 'All day' }).click();
  await captureScreen(page, 'teaching/blackout-sheet-dates');
  await pressButton(page, 'Choose hours');
  await selectOption(page, '17:00');
  await captureScreen(page, 'teaching/blackout-sheet-hours');
  await pressButton(page, 'Block 18 Jan – 21 Jan');
  await findText(page, 'Keep this lesson').waitFor();
  await captureScreen(page, 'teaching/conflicts-sheet');
});

test('payout account', async ({ server, openApp }) => {
  const instructor = await createUnpublishedInstructor(server);
  await createClass(instructor, { rules: [] });
  const page = await openApp(instructor);
  await findText(page, '2 of 4').waitFor();
  await captureScreen(page, 'teaching/checklist-in-progress');
  await pressButton(page, 'My classes');
  await captureScreen(page, 'teaching/my-classes-incomplete');

  await pressButton(page, 'Set up');
  await fillField(page, 'Account holder', 'Lucía Reyes');
  await fillField(page, 'IBAN or account number', 'US00 1234 5678');
  await captureScreen(page, 'teaching/payout-setup');
  await pressButton(page, 'Link account');
  await findText(page, 'Needs hours').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Link a payout account, done');
  await captureScreen(page, 'teaching/payout-linked');
  await pressButton(page, 'Replace account');
  await pressButton(page, 'Save new account');
  await captureScreen(page, 'teaching/payout-replace-field-errors');
  await pressButton(page, 'Back');
  await pressButton(page, 'Set up your profile, done');
  await findText(page, 'View your public page').waitFor();
  await captureScreen(page, 'teaching/instructor-profile');
});

test('longest text, on a 12-hour clock', async ({ server, openApp }) => {
  const instructor = await createInstructor(server, {
    displayName: 'María de los Ángeles Fernández-Villaverde y Castellanos Ruiz',
    studioName: 'Escuela Internacional de Baile '.repeat(3).slice(0, 80),
    styleIds: ['salsa', 'west-coast-swing', 'bharatanatyam', 'contemporary', 'reggaeton'],
    currency: 'COP',
  });
  await createClass(instructor, {
    title: 'Salsa On2 partnerwork and shines '.repeat(3).slice(0, 80),
    priceMinor: 1_000_000_000,
    rules: WEEKLY_RULES,
  });
  // Classes are listed oldest first.
  await server.freezeClock('2027-01-12T14:01:00Z');
  await createClass(instructor);
  const page = await openApp(instructor, { locale: 'en-US' });
  await pressButton(page, 'Availability');
  await findText(page, 'Every week').waitFor();
  await captureScreen(page, 'teaching/availability-longest-text');
  await pressButton(page, 'Add hours on Friday');
  await captureScreen(page, 'teaching/hours-sheet-12-hour-clock');
  await pressButton(page, 'Close');
  await pressButton(page, 'Copy from another class');
  await captureScreen(page, 'teaching/copy-hours-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'My classes');
  await captureScreen(page, 'teaching/my-classes-longest-text');
  await pressButton(page, /^Salsa On2 partnerwork/);
  await findText(page, 'You earn').waitFor();
  await captureScreen(page, 'teaching/class-editor-longest-text');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await pressButton(page, 'Instructor profile');
  await captureScreen(page, 'teaching/instructor-profile-longest-text');
});

/** The Dashboard loads the account and the classes, so their screens wait for them only after a start without a cache. */
async function openAfterRestart(page, tabName, buttonName) {
  await restartWithoutCache(page);
  await openTab(page, tabName);
  await pressButton(page, buttonName);
}

test('loading and errors', async ({ server, openApp }) => {
  const page = await openApp(await createInstructor(server));
  await captureLoadingAndError(page, 'teaching/class-editor', '**/me/styles', () =>
    pressButton(page, /Create a class/),
  );
  await pressButton(page, 'Close');
  await captureLoadingAndError(page, 'teaching/availability', '**/me/blackouts', () =>
    pressButton(page, 'Availability'),
  );
  await captureLoadingAndError(page, 'teaching/my-classes', '**/me/classes', () =>
    openAfterRestart(page, 'Dashboard', 'My classes'),
  );
  await captureLoadingAndError(page, 'teaching/instructor-profile', '**/me/instructor', () =>
    openAfterRestart(page, 'Profile', 'Instructor profile'),
  );
  await captureLoadingAndError(page, 'teaching/payout', '**/me/instructor', () =>
    openAfterRestart(page, 'Profile', 'Payout account'),
  );
});

test('offline', async ({ server, openApp }) => {
  const { instructor } = await createBookableClass(server, { rules: WEEKLY_RULES });
  const page = await openApp(instructor);
  await pressButton(page, 'My classes');
  await findText(page, 'Live').waitFor();
  await captureOffline(page, 'teaching/my-classes');
  await pressButton(page, 'Edit hours');
  await findText(page, 'Every week').waitFor();
  await captureOffline(page, 'teaching/availability');
  await pressButton(page, 'Back');
  await pressButton(page, /^Salsa On2/);
  await findText(page, 'Salsa artwork').waitFor();
  await captureOffline(page, 'teaching/class-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openTab(page, 'Profile');
  await pressButton(page, 'Instructor profile');
  await captureOffline(page, 'teaching/instructor-profile');
  await pressButton(page, 'Back');
  await pressButton(page, 'Payout account');
  await captureOffline(page, 'teaching/payout');
});
